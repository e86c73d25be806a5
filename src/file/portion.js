import { Failure } from '../failure.js'
import { fitName, splitName } from './names.js'

const PORTION_NAME = /^(.+)\.bytes-(\d+)-(\d+)-of-(\d+)(?: ?\(\d+\))?\.part(?: \(\d+\))?$/i
const COPY_NUMBER = /( \(\d+\))+$/
// As long as the longest UTF-8 character, which is the most that truncation can leave unused.
const PADDING = '____'
const PERCENT_STEPS = 1_000_000

// In floating point, 29% of 100 bytes is 28.999….
const byteAtPercent = (totalBytes, percent) =>
    Number((BigInt(totalBytes) * BigInt(Math.round(percent * PERCENT_STEPS))) / BigInt(100 * PERCENT_STEPS))

/** The first and last byte of a portion. A percent portion stops one short, so that 0–50% and 50–100% share no byte. */
export function resolvePortion({ unit, from, to }, totalBytes) {
    const rangeStart = unit === 'percent' ? byteAtPercent(totalBytes, from) : from
    const rangeEnd = unit === 'percent' ? byteAtPercent(totalBytes, to) - 1 : (to ?? totalBytes - 1)
    if (Math.max(rangeStart, rangeEnd) >= totalBytes) {
        throw new Failure('portion-outside', { lastByte: Math.max(0, totalBytes - 1) })
    }
    if (rangeEnd < rangeStart) {
        throw new Failure('portion-empty')
    }
    return { rangeStart, rangeEnd }
}

export function portionName(name, { rangeStart, rangeEnd, totalBytes }) {
    if (rangeStart === 0 && rangeEnd === totalBytes - 1) {
        return name
    }
    const { stem, extension } = splitName(name)
    return fitName(stem, `${extension}.bytes-${rangeStart}-${rangeEnd}-of-${totalBytes}.part`)
}

export function readPortionName(name) {
    const match = PORTION_NAME.exec(name)
    return (
        match && {
            wholeName: match[1],
            rangeStart: Number(match[2]),
            rangeEnd: Number(match[3]),
            totalBytes: Number(match[4]),
        }
    )
}

export const wholeNameOf = (name) => readPortionName(name)?.wholeName ?? name

/**
 * Whether two portions, `{ name, wholeName, totalBytes }`, name the same file. Their stems may differ by the number that a
 * taken name gets, or by the truncation that makes room for the offsets.
 */
export function isSameSourceFile(first, second) {
    const getExtension = ({ wholeName }) => splitName(wholeName).extension
    const getStem = ({ wholeName }) => splitName(wholeName).stem.replace(COPY_NUMBER, '')
    const isAtLengthLimit = ({ name }) => fitName(name, PADDING) !== name + PADDING
    const isTruncationOf = (shorter, longer) => getStem(longer).startsWith(getStem(shorter)) && isAtLengthLimit(shorter)
    return (
        first.totalBytes === second.totalBytes &&
        getExtension(first) === getExtension(second) &&
        (getStem(first) === getStem(second) || isTruncationOf(first, second) || isTruncationOf(second, first))
    )
}

/** The portion of the same size that follows, or null at the end of the file. */
export function nextPortion({ rangeStart, rangeEnd, totalBytes }) {
    if (rangeEnd === null || rangeEnd >= totalBytes - 1) {
        return null
    }
    const sizeBytes = rangeEnd - rangeStart + 1
    // Rounding leaves a few bytes over, which are not worth a part of their own.
    const isLast = totalBytes - 1 - (rangeEnd + sizeBytes) <= Math.max(1, sizeBytes / 100)
    return { unit: 'bytes', from: rangeEnd + 1, to: isLast ? null : rangeEnd + sizeBytes }
}
