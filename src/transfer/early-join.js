import { joinParts } from '../file/joiner.js'
import { lengthOf } from '../file/spans.js'

const ASSUMED_JOIN_BYTES_PER_MS = 600_000
const SHORTEST_ROUND_TRIP_MS = 10
const TAIL_SHARE = 1 / 4

/**
 * Chunks that all finish together leave the whole join for the end. So the last quarter of each waits, and these tails are
 * then fetched in file order, in rounds, while the finished front is joined. A round costs one round trip and only the
 * last round's share of the join is left over, which makes the square root of their ratio the best number of rounds.
 */
export function planTails(chunks, roundTripMs) {
    const joinMs = (chunks.length * lengthOf(chunks[0])) / ASSUMED_JOIN_BYTES_PER_MS
    const rounds = Math.min(chunks.length, Math.round(Math.sqrt(joinMs / Math.max(SHORTEST_ROUND_TRIP_MS, roundTripMs))))
    const stepBytes = Math.ceil((lengthOf(chunks[0]) * TAIL_SHARE) / rounds)
    return rounds >= 2 ? { stepBytes, tailBytes: stepBytes * rounds } : null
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
