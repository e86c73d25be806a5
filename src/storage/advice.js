import { LIMIT } from '../constant.js'
import { resolvePortion } from '../file/portion.js'
import { readOrNull } from '../input/fields.js'
import { parsePortion } from '../input/portion.js'
import { wantedSpan } from '../transfer/chunk-plan.js'

// Room for the join, and for the phone to keep working.
const USABLE_SHARE = 0.8
const FAT32_PORTION_BYTES = 4e9

/** Why a download may not fit its volume, with a portion that would, or null. `freeBytes` is that volume's, or null. */
export function adviseOnSpace({ portion, totalBytes, folder: { volume }, freeBytes }) {
    const range = portion && readOrNull(() => resolvePortion(parsePortion(portion), totalBytes))
    const { start, end } = range ? wantedSpan(range) : { start: 0, end: totalBytes }
    const exceedsFreeSpace = freeBytes !== null && end - start > freeBytes
    const exceedsFat32Limit = volume === 'sd' && end - start > LIMIT.cardFileBytes
    if (!exceedsFreeSpace && !exceedsFat32Limit) {
        return null
    }
    const usableBytes = Math.floor((freeBytes ?? Infinity) * USABLE_SHARE)
    const fittingBytes = volume === 'sd' ? Math.min(usableBytes, FAT32_PORTION_BYTES) : usableBytes
    return {
        reason: exceedsFreeSpace ? 'space' : 'cardLimit',
        fittingBytes,
        portion: fittingBytes > 1 ? { unit: 'bytes', from: start, to: start + fittingBytes - 1 } : null,
    }
}
