import { KIB } from '../constant.js'
import { lengthOf } from '../file/spans.js'
import { clamp } from '../util/list.js'

const SMALLEST_CHUNK_BYTES = 256 * KIB

/** Splits a span into one chunk a thread, or fewer where a chunk would not be worth its request. */
export function planChunks(whole, threads) {
    if (whole.end === Infinity) {
        return [whole]
    }
    const count = clamp(Math.floor(lengthOf(whole) / SMALLEST_CHUNK_BYTES), 1, threads)
    const chunkBytes = Math.ceil(lengthOf(whole) / count)
    return Array.from({ length: count }, (_, index) => {
        const start = whole.start + index * chunkBytes
        return { start, end: Math.min(start + chunkBytes, whole.end) }
    })
}

/** The bytes of the remote file that a task is for. */
export function wantedSpan({ rangeStart, rangeEnd, totalBytes }) {
    return { start: rangeStart, end: rangeEnd === null ? (totalBytes ?? Infinity) : rangeEnd + 1 }
}
