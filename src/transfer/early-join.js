import { joinParts } from '../file/joiner.js'
import { lengthOf } from '../file/spans.js'

const ASSUMED_JOIN_BYTES_PER_MS = 600_000
const MIN_ROUND_TRIP_MS = 10
const STEPS_PER_CHUNK = 6
const TRAILING_CHUNK_FRACTION = 1 / 4

/**
 * Chunks that finish together leave the whole join until the download has ended. To avoid that, each chunk's tail is
 * deferred, and tails are fetched in file order, up to `stepBytes` a request. The trailing chunks have long tails, so their
 * connections become idle first and complete the leading chunks. Those are joined while every connection fetches one
 * step of the long tails. Returns `{ spans, stepBytes }`, or null if the extra requests would cost more than they save.
 */
export function planTails(chunks, roundTripMs) {
    const chunkBytes = lengthOf(chunks[0])
    const trailingCount = Math.ceil(chunks.length * TRAILING_CHUNK_FRACTION)
    const leadingCount = chunks.length - trailingCount
    const savedMs = leadingCount === 0 ? 0 : (leadingCount * chunkBytes) / ASSUMED_JOIN_BYTES_PER_MS
    if (savedMs <= Math.max(MIN_ROUND_TRIP_MS, roundTripMs)) {
        return null
    }
    const stepBytes = Math.floor(chunkBytes / STEPS_PER_CHUNK)
    const trailingTailBytes = stepBytes * Math.floor(chunks.length / trailingCount)
    const spans = chunks.map(({ end }, index) => ({
        start: end - (index < leadingCount ? stepBytes : trailingTailBytes),
        end,
    }))
    return { spans, stepBytes }
}

/** Folds finished pieces into the first while the rest download, whenever `isAllowed()`. */
export function createEarlyJoin({ device, signal }, { ledger, start, isAllowed }) {
    let joining = null

    async function joinFront() {
        const front = ledger.pieceHolding(start)
        for (;;) {
            const next = front && ledger.pieceHolding(front.end)
            if (!next || front.isBusy || next.isBusy || !isAllowed()) {
                return
            }
            front.isBusy = next.isBusy = true
            await joinParts({ device, parts: [next], whole: { start, end: next.end }, output: front.ref, signal })
            await device.files.remove(next.ref)
            ledger.pieces.splice(ledger.pieces.indexOf(next), 1)
            Object.assign(front, { end: next.end, isBusy: false })
        }
    }

    return {
        // After a failure the front stays busy, so nothing appends to it, and the final join meets the fault and reports it.
        advance: () =>
            void (joining ??= joinFront()
                .catch(() => {})
                .then(() => (joining = null))),
        settle: () => joining,
    }
}
