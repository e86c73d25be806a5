import { cannotConvert } from '../faults.js'
import { readSoundHeader, SOUND_HEADER_BYTES } from './sound-headers.js'
import { StampedBytes } from './stamped-bytes.js'

const LONGEST_FRAME_BYTES = 8192
/** Enough to fill a transport packet. */
const MOST_PADDING_BYTES = 184

const isPadding = (byte) => byte === 0 || byte === 0xff
const isSameFormat = (one, other) =>
    one.codec === other?.codec && one.sampleRate === other.sampleRate && one.layout === other.layout

/** A stream may open with the tail of an earlier frame, in which a lone header could be chance. */
function findFirstFrame(bytes, isLast) {
    for (let at = 0; at < Math.min(bytes.length, LONGEST_FRAME_BYTES); at++) {
        const header = readSoundHeader(bytes, at)
        const end = at + header?.size
        if (header && (readSoundHeader(bytes, end)?.sampleRate === header.sampleRate || (isLast && end === bytes.length))) {
            return at
        }
    }
    return null
}

function findFrameEnd(bytes, at, header) {
    let end = at + header.size
    let next = header.codec === 'eac3' ? readSoundHeader(bytes, end) : null
    while (next?.sampleCount === 0) {
        end += next.size
        next = readSoundHeader(bytes, end)
    }
    return end
}

/** The time of the frame at `start`, counted back from the first stamp. */
function findFirstTime({ bytes, stamps: [stamp] }, start) {
    let time = stamp?.time ?? null
    let at = start
    for (let header = readSoundHeader(bytes, at); header && at < stamp?.offset; header = readSoundHeader(bytes, at)) {
        time -= header.sampleCount / header.sampleRate
        at += header.size
    }
    return time
}

/** `cut` hands each whole frame in `queue` to `onFrame` and keeps the rest for later. */
export function createSoundCutter({ onFrame, onDamage, mayLackStamps = false }) {
    const queue = new StampedBytes()
    let format = null
    let nextTime = null
    let paddingBytes = 0

    function emit(bytes, at, end, header) {
        const { codec, sampleRate, layout } = header
        if (!isSameFormat(header, format)) {
            format = { id: `${codec} ${sampleRate} ${layout}`, codec, sampleRate, layout, sample: bytes.slice(at, end) }
        }
        const time = queue.takeTime(at) ?? nextTime
        const duration = header.sampleCount / sampleRate
        paddingBytes = 0
        nextTime = time === null ? null : time + duration
        onFrame({ format, time, duration, isKey: true, units: null, bytes: bytes.subarray(at + header.wrapperBytes, end) })
    }

    function cut(isLast) {
        const { bytes } = queue
        if (!format && queue.stamps.length === 0 && !mayLackStamps && !isLast) {
            return
        }
        let at = format ? 0 : findFirstFrame(bytes, isLast)
        if (at === null) {
            if (bytes.length > (isLast ? 0 : 3 * LONGEST_FRAME_BYTES)) {
                throw cannotConvert('unknown-codec')
            }
            return
        }
        nextTime ??= findFirstTime(queue, at)
        while (at + SOUND_HEADER_BYTES <= bytes.length) {
            const header = readSoundHeader(bytes, at)
            const end = header ? findFrameEnd(bytes, at, header) : at + 1
            // The next header says whether this frame goes on.
            if (end + (isLast ? 0 : SOUND_HEADER_BYTES) > bytes.length) {
                break
            }
            if (header) {
                emit(bytes, at, end, header)
            } else if (!isPadding(bytes[at]) || ++paddingBytes > MOST_PADDING_BYTES) {
                onDamage()
            }
            at = end
        }
        // A stream may end inside a frame, but whole frames in there mean that its length was wrong.
        if (isLast && findFirstFrame(bytes.subarray(at + 1), true) !== null) {
            onDamage()
        }
        queue.drop(at)
    }

    return { queue, cut }
}
