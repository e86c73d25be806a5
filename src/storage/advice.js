import { LIMIT } from '../constant.js'

// Room for the join, and for the phone to keep working.
const USABLE_SHARE = 0.8

/** Why `span` of a file may not fit where it is going, with a portion that would, or null. */
export function adviseOnSpace({ start, end }, { volume, freeBytes }) {
    const limitBytes = volume === 'sd' ? LIMIT.cardFileBytes : freeBytes
    if (limitBytes === null || end - start <= limitBytes) {
        return null
    }
    const fittingBytes = volume === 'sd' ? 4e9 : Math.floor(freeBytes * USABLE_SHARE)
    return {
        reason: volume === 'sd' ? 'cardLimit' : 'space',
        fittingBytes,
        portion: fittingBytes > 1 ? { unit: 'bytes', from: start, to: start + fittingBytes - 1 } : null,
    }
}
