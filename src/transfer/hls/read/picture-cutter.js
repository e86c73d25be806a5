import { concat, toText } from '../bytes.js'
import { cannotConvert } from '../faults.js'
import { UNIT_RULES } from './picture-units.js'
import { StampedBytes } from './stamped-bytes.js'

const START_CODE = Uint8Array.of(0, 0, 0, 1)
const USUAL_FRAME_SECONDS = 1 / 30
const LONGEST_FRAME_BYTES = 32 * 1024 * 1024

/** The offset just after the next 00 00 01, or -1. The engine's own search does the per-byte work. */
function findUnit(bytes, from) {
    let at = bytes.indexOf(1, from)
    while (at !== -1 && (bytes[at - 1] !== 0 || bytes[at - 2] !== 0)) {
        at = bytes.indexOf(1, at + 3)
    }
    return at === -1 ? -1 : at + 1
}

function unitBetween(bytes, start, nextStart) {
    let end = nextStart === -1 ? bytes.length : nextStart - 3
    while (end > start && bytes[end - 1] === 0) {
        end--
    }
    return bytes.subarray(start, end)
}

/** The last frame may be unfinished. */
function splitFrames(bytes, rules) {
    const frames = []
    let frame = null
    for (let start = findUnit(bytes, 2); start !== -1;) {
        const nextStart = findUnit(bytes, start + 2)
        const unit = unitBetween(bytes, start, nextStart)
        const type = rules.typeOf(unit)
        if (!frame || (frame.sliceOffset && rules.opensFrame(type, unit))) {
            frame = { offset: start - 3, sliceOffset: null, units: [], hasSetup: false, isKey: false }
            frames.push(frame)
        }
        if (unit.length > 0) {
            frame.units.push(unit)
            frame.sliceOffset ??= rules.isSlice(type) ? start : null
            frame.hasSetup ||= rules.setupTypes.includes(type)
            frame.isKey ||= rules.marksKey(type, unit, frame.hasSetup)
        }
        start = nextStart
    }
    return frames
}

/** A stream need not stamp every frame. The stamps that lie closest together show how long a frame lasts. */
function measureFrameSeconds(times) {
    const stamps = times.map((time, index) => ({ time, index })).filter(({ time }) => time !== null)
    const steps = stamps
        .slice(1)
        .map(({ time, index }, before) => Math.abs(time - stamps[before].time) / (index - stamps[before].index))
    return steps.some(Boolean) ? Math.min(...steps.filter(Boolean)) : null
}

/** `cut` hands each whole frame in `queue` to `onFrame`. A frame is known to be whole once the next one has begun. */
export function createPictureCutter({ codec, onFrame }) {
    const rules = UNIT_RULES[codec]
    const queue = new StampedBytes()
    let format = null
    let time = null
    let frameSeconds = USUAL_FRAME_SECONDS

    function noteFormat(units) {
        const setup = rules.setupTypes.map((type) => units.filter((unit) => rules.typeOf(unit) === type))
        const id = setup.flat().map(toText).join()
        if (id !== format?.id && setup.every((ofOneType) => ofOneType.length > 0)) {
            format = { id, codec, sample: concat(units.flatMap((unit) => [START_CODE, unit])) }
        }
    }

    function cut(isLast) {
        const frames = splitFrames(queue.bytes, rules)
        const unfinished = isLast && frames[frames.length - 1]?.sliceOffset ? null : frames.pop()
        const isAllNoise = frames.length === 0 && queue.length > (isLast && time === null ? 0 : LONGEST_FRAME_BYTES)
        if (isAllNoise) {
            throw cannotConvert('unknown-codec')
        }
        // Some muxers send the units that open a frame along with the frame before, ahead of its stamp.
        const times = frames.map(({ offset, sliceOffset }) => queue.takeTime(offset) ?? queue.takeTime(sliceOffset))
        if (times.includes(null)) {
            frameSeconds = measureFrameSeconds(times) ?? frameSeconds
        }
        frames.forEach(({ units, hasSetup, isKey }, index) => {
            if (hasSetup) {
                noteFormat(units)
            }
            time = times[index] ?? (time === null ? countBack(times) : time + frameSeconds)
            onFrame({ format, time, duration: null, isKey, units, bytes: null })
        })
        queue.drop(unfinished?.offset ?? 0)
    }

    function countBack(times) {
        const stamped = times.findIndex((stamp) => stamp !== null)
        return stamped === -1 ? 0 : times[stamped] - stamped * frameSeconds
    }

    return { queue, cut }
}
