import { concat, toText } from '../bytes.js'

const SOUND = { kind: 'audio' }
const DATA = { kind: 'data' }
const UNKNOWN = { kind: 'unknown' }
const PRIVATE_TYPE = 0x06
const STREAM_TYPES = {
    0x03: SOUND,
    0x04: SOUND,
    0x0d: DATA,
    0x0f: SOUND,
    0x15: DATA,
    0x1b: { kind: 'video', codec: 'avc' },
    0x24: { kind: 'video', codec: 'hevc' },
    0x81: SOUND,
    0x87: SOUND,
    0x90: DATA,
}
const REGISTRATION_TAG = 0x05
const DOLBY_TAGS = [0x6a, 0x7a]
const OTHER_SOUND_TAGS = [0x7b, 0x7c]
const MEDIA_REGISTRATION = /^(Opus|DTS|AC-4|AV01|BSSD|VC-1|HEVC)/
const ASSOCIATION_PID = 0
const MAP_TABLE = 2
const CHECKSUM_BYTES = 4

export const readPid = (bytes, at) => ((bytes[at] & 0x1f) << 8) | bytes[at + 1]
const readLength = (bytes, at) => ((bytes[at] & 0x0f) << 8) | bytes[at + 1]

function identifyPrivate(descriptors) {
    for (let at = 0; at < descriptors.length; at += 2 + descriptors[at + 1]) {
        const name = descriptors[at] === REGISTRATION_TAG ? toText(descriptors.subarray(at + 2, at + 6)) : ''
        if (DOLBY_TAGS.includes(descriptors[at]) || name === 'AC-3' || name === 'EAC3') {
            return SOUND
        }
        if (OTHER_SOUND_TAGS.includes(descriptors[at]) || MEDIA_REGISTRATION.test(name)) {
            return UNKNOWN
        }
    }
    return DATA
}

function listStreams(table) {
    const streams = []
    for (let at = 12 + readLength(table, 10); at + 5 <= table.length - CHECKSUM_BYTES;) {
        const end = at + 5 + readLength(table, at + 3)
        const identity = table[at] === PRIVATE_TYPE ? identifyPrivate(table.subarray(at + 5, end)) : STREAM_TYPES[table[at]]
        streams.push({ pid: readPid(table, at + 1), ...(identity ?? UNKNOWN) })
        at = end
    }
    return streams
}

function findMapPid(table) {
    // Program zero points at network information, not at a map.
    const at = table[8] === 0 && table[9] === 0 ? 12 : 8
    return readPid(table, at + 2)
}

/**
 * Gives the function that takes the packets of a transport stream that are not media. Whenever its program map changes,
 * `onStreams` gets `[{ pid, kind, codec }]`.
 */
export function createProgramReader(onStreams) {
    let mapPid = null
    let unfinished = null
    let lastMap = ''

    return (pid, isStart, payload) => {
        if (!isStart && unfinished?.pid !== pid) {
            return
        }
        const table = isStart ? payload.subarray(1 + payload[0]) : concat([unfinished.table, payload])
        if (pid === ASSOCIATION_PID && mapPid !== findMapPid(table)) {
            // A new program's map may use a number that the old one gave to a track.
            if (mapPid !== null) {
                lastMap = ''
                onStreams([])
            }
            mapPid = findMapPid(table)
        }
        if (table[0] !== MAP_TABLE || pid !== (mapPid ?? pid)) {
            return
        }
        const size = 3 + readLength(table, 1)
        unfinished = table.length < size ? { pid, table } : null
        const map = unfinished ? lastMap : toText(table.subarray(0, size))
        if (map !== lastMap) {
            lastMap = map
            onStreams(listStreams(table.subarray(0, size)))
        }
    }
}
