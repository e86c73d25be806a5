import { LIMIT } from '../constant.js'
import { resolvePortion } from '../file/portion.js'
import { readOrNull } from '../input/fields.js'
import { parsePortion } from '../input/portion.js'
import { wantedSpan } from '../transfer/chunk-plan.js'

// Room for the join, and for the phone to keep working.
const USABLE_SHARE = 0.8

/** Why a draft's file may not fit where it is going, with a portion that would, or null. */
export function adviseOnSpace({ portion, totalBytes, folder: { volume }, freeBytes }) {
    const range = portion && readOrNull(() => resolvePortion(parsePortion(portion), totalBytes))
    const { start, end } = range ? wantedSpan(range) : { start: 0, end: totalBytes }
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
