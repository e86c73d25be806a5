import { viewOf } from '../bytes.js'

const RECOVERY_POINT = 6

/** The first byte of an H.264 slice that starts at the top of the picture and uses no other picture. */
const isIntraSlice = (byte) => byte === 0x88 || byte >> 4 === 0xb

/** Reads `count` units, each behind a 16-bit length, into `units`. Gives the offset after them. */
function readListedUnits(record, start, count, units) {
    let at = start
    for (let index = 0; index < count; index++) {
        const end = at + 2 + viewOf(record).getUint16(at)
        units.push(record.slice(at + 2, end))
        at = end
    }
    return at
}

const avc = {
    typeOf: (unit) => unit[0] & 0x1f,
    isSlice: (type) => type >= 1 && type <= 5,
    setupTypes: [7, 8],
    opensFrame: (type, unit) => (type >= 6 && type <= 9) || ((type <= 2 || type === 5) && unit[1] >= 0x80),
    marksKey: (type, unit, hasSetup) =>
        type === 5 || (type === 6 && unit[1] === RECOVERY_POINT) || (type === 1 && hasSetup && isIntraSlice(unit[1])),
    readRecord(record) {
        const setup = []
        const at = readListedUnits(record, 6, record[5] & 0x1f, setup)
        readListedUnits(record, at + 1, record[at], setup)
        return { setup, lengthBytes: (record[4] & 3) + 1 }
    },
}

const isBaseLayer = (unit) => (unit[0] & 1) === 0 && unit[1] >> 3 === 0

const hevc = {
    typeOf: (unit) => (unit[0] >> 1) & 0x3f,
    isSlice: (type) => type < 32,
    setupTypes: [32, 33, 34],
    opensFrame: (type, unit) => isBaseLayer(unit) && (type < 32 ? unit[2] >= 0x80 : type <= 35 || type === 39),
    marksKey: (type) => type >= 16 && type <= 23,
    readRecord(record) {
        const setup = []
        let at = 23
        for (let list = 0; list < record[22]; list++) {
            at = readListedUnits(record, at + 3, viewOf(record).getUint16(at + 1), setup)
        }
        return { setup, lengthBytes: (record[21] & 3) + 1 }
    },
}

/**
 * What the NAL units of H.264 and HEVC mean. The setup units are the parameter sets, which a transport stream carries
 * among its frames and an MP4 in a record of its own.
 */
export const UNIT_RULES = { avc, hevc }
