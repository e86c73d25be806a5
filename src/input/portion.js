import { Failure } from '../failure.js'
import { resolvePortion } from '../file/portion.js'
import { parseNumber, parseSize } from './number.js'

/** Reads typed bounds as `{ unit, from, to }`, or as null for the whole file. A bound left empty is that end of the file. */
export function parsePortion({ unit, from: fromText, to: toText }, totalBytes = null) {
    const isPercent = unit === 'percent'
    const read = (text) => (isPercent ? parseNumber(text.replace('%', ''), { isSmall: true }) : parseSize(text))
    const fileEnd = isPercent ? 100 : null
    const from = fromText.trim() === '' ? 0 : read(fromText)
    const to = toText.trim() === '' ? fileEnd : read(toText)
    if (isPercent && Math.max(from, to) > 100) {
        throw new Failure('portion-percent')
    }
    if (to !== null && from >= to) {
        throw new Failure('portion-order')
    }
    if (from === 0 && to === fileEnd) {
        return null
    }
    if (totalBytes !== null) {
        resolvePortion({ unit, from, to }, totalBytes)
    }
    return { unit, from, to }
}

export const toPortionInput = ({ unit, from, to }) => ({ unit, from: String(from), to: String(to ?? '') })
