import { concat } from '../bytes.js'
import { badSegment, cannotConvert } from '../faults.js'
import { TICKS_PER_SECOND } from '../mpeg-clock.js'
import { createPictureCutter } from './picture-cutter.js'
import { createProgramReader, readPid } from './program.js'
import { STEP_BYTES } from './resource.js'
import { createSoundCutter } from './sound-cutter.js'

const PACKET_BYTES = 188
const SYNC_BYTE = 0x47
const PACKETS_TO_CONVINCE = 5
const BLOCK_BYTES = STEP_BYTES - (STEP_BYTES % PACKET_BYTES)
const PES_HEADER_BYTES = 9
const CUTTERS = { video: createPictureCutter, audio: createSoundCutter }

const isPes = (payload) => payload[0] === 0 && payload[1] === 0 && payload[2] === 1
const isMediaPes = (payload) => payload[3] >= 0xc0 && payload[3] <= 0xef

/** Where the packets start, which is after the picture that some sites put in front of them, or -1. */
export function findFirstPacket(head) {
    for (let at = head.indexOf(SYNC_BYTE); at !== -1; at = head.indexOf(SYNC_BYTE, at + 1)) {
        let count = 1
        while (count < PACKETS_TO_CONVINCE && head[at + count * PACKET_BYTES] === SYNC_BYTE) {
            count++
        }
        const fillsShortFile = at + count * PACKET_BYTES === head.length && (count > 1 || at === 0)
        if (count === PACKETS_TO_CONVINCE || fillsShortFile) {
            return at
        }
    }
    return -1
}

function readPresentationTime(header) {
    const lowBits = (header[10] << 22) | ((header[11] >> 1) << 15) | (header[12] << 7) | (header[13] >> 1)
    return (((header[9] >> 1) & 7) * 2 ** 30 + lowBits) / TICKS_PER_SECOND
}

/**
 * Reads consecutive segments as the one stream that they were cut from, so a frame may straddle them. mediabunny's
 * reader takes each file alone, skips tracks that it does not know, and is several times slower.
 */
export function createTransportReader(openTrack) {
    const cutters = new Map()
    let streams = new Map()
    let unplaced = []
    let resourceIndex = null

    function onDamage() {
        throw badSegment(resourceIndex)
    }

    function cutterFor({ kind, codec }, number) {
        const name = `${kind} ${number} ${codec}`
        if (CUTTERS[kind] && !cutters.has(name)) {
            cutters.set(name, CUTTERS[kind]({ codec, onFrame: openTrack(kind, number), onDamage }))
        }
        return cutters.get(name)
    }

    const readTable = createProgramReader((listed) => {
        streams = new Map()
        for (const stream of listed) {
            const number = listed.filter(({ kind }) => kind === stream.kind).indexOf(stream)
            streams.set(stream.pid, { kind: stream.kind, queue: cutterFor(stream, number)?.queue, header: null })
        }
        const early = unplaced ?? []
        unplaced = null
        early.forEach((packet) => readPayload(...packet))
    })

    function readPesHeader(stream, header) {
        const size = PES_HEADER_BYTES + (header[8] ?? 0)
        stream.header = header.length < size ? header : null
        if (stream.header) {
            return
        }
        if (!isPes(header)) {
            onDamage()
        }
        if (header[7] & 0x80) {
            stream.queue.stamp(readPresentationTime(header))
        }
        stream.queue.push(header.subarray(size))
    }

    function readPayload(pid, isStart, payload) {
        const stream = streams.get(pid)
        if (!stream?.queue) {
            readOtherPayload(pid, isStart, payload)
        } else if (isStart || stream.header) {
            readPesHeader(stream, isStart ? payload : concat([stream.header, payload]))
        } else {
            stream.queue.push(payload)
        }
    }

    function readOtherPayload(pid, isStart, payload) {
        if (unplaced) {
            // Media may come before the table that says what it is.
            unplaced.push([pid, isStart, payload])
        } else if (isStart && isPes(payload) && (isMediaPes(payload) || streams.get(pid)?.kind === 'unknown')) {
            throw cannotConvert('unknown-codec')
        }
        readTable(pid, isStart, payload)
    }

    function readPackets(bytes) {
        for (let at = 0, end = PACKET_BYTES; end <= bytes.length; at = end, end += PACKET_BYTES) {
            if (bytes[at] !== SYNC_BYTE) {
                onDamage()
            }
            const contents = bytes[at + 3]
            const start = contents & 0x20 ? at + 5 + bytes[at + 4] : at + 4
            if (contents & 0x10 && start < end) {
                readPayload(readPid(bytes, at + 1), (bytes[at + 1] & 0x40) !== 0, bytes.subarray(start, end))
            }
        }
        // A disguise may end in a few bytes of its own, but part of a packet means that the file was cut short.
        if (bytes[bytes.length - (bytes.length % PACKET_BYTES)] === SYNC_BYTE) {
            onDamage()
        }
    }

    function cut(isLast) {
        if (unplaced && (isLast || unplaced.length * PACKET_BYTES > 16 * STEP_BYTES)) {
            onDamage()
        }
        cutters.forEach((cutter) => cutter.cut(isLast))
    }

    return {
        async *read({ resource, offset }) {
            resourceIndex = resource.index
            for (let at = offset; at < resource.size; at += BLOCK_BYTES) {
                const block = await resource.read(at, at + BLOCK_BYTES)
                readPackets(block)
                cut(false)
                yield (at + block.length) / resource.size
            }
        },
        finish: () => cut(true),
    }
}
