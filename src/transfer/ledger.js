import { KIB } from '../constant.js'
import { findGaps, lengthOf } from '../file/spans.js'
import { clamp, maxBy, sumOf } from '../util/list.js'

const SMALLEST_SAVING_SECONDS = 0.04
const SMALLEST_CUT_BYTES = 16 * KIB
const MIN_TAIL_STEP_BYTES = 64 * KIB

/**
 * Where an idle connection should cut in, as `{ claim, start }`, or null if that would save nothing. It helps the claim
 * that will finish last, and leaves it what it can fetch while the helper starts up and fetches the rest. Where more
 * connections are about to be idle, it takes only its share.
 */
export function chooseCut(claims, idleCount, { helperRate, startSeconds, rateOf, waitOf }) {
    const estimates = claims.filter(lengthOf).map((claim) => {
        const [bytes, rate, waitSeconds] = [lengthOf(claim), rateOf(claim.flight), waitOf(claim.flight)]
        return { claim, bytes, rate, waitSeconds, seconds: waitSeconds + bytes / rate }
    })
    const last = maxBy(estimates, ({ seconds }) => seconds)
    if (!last) {
        return null
    }
    const secondsTogether = (workers, helperCount) =>
        (sumOf(workers, ({ bytes, rate, waitSeconds }) => bytes + rate * waitSeconds) +
            helperCount * helperRate * startSeconds) /
        (sumOf(workers, ({ rate }) => rate) + helperCount * helperRate)
    const pairedBytes = helperRate * (secondsTogether([last], 1) - startSeconds)
    const sharedBytes = helperRate * Math.max(startSeconds, secondsTogether(estimates, idleCount) - startSeconds)
    const fairBytes = Math.round(
        Math.min(last.bytes, pairedBytes, Math.max(sharedBytes, helperRate * 2 * SMALLEST_SAVING_SECONDS)),
    )
    const isHopeless = last.rate < helperRate / 4 && last.bytes - fairBytes < SMALLEST_CUT_BYTES
    const takenBytes = isHopeless ? last.bytes : fairBytes
    const savedSeconds =
        fairBytes === last.bytes ? last.seconds - startSeconds - fairBytes / helperRate : fairBytes / last.rate
    // Cutting a request short wastes what is already on its way, so a small saving is not worth it.
    const savesEnough = savedSeconds >= Math.max(SMALLEST_SAVING_SECONDS, startSeconds / 2)
    return savesEnough && (isHopeless || takenBytes >= SMALLEST_CUT_BYTES)
        ? { claim: last.claim, start: last.claim.end - takenBytes }
        : null
}

/**
 * Who has which bytes. `pieces` are the bytes held. A claim, `{ start, end, flight }`, is what one connection is still to
 * fetch: its start moves as bytes arrive, and its end when another connection helps.
 */
export function createLedger({ chunks, pieces }) {
    const claims = new Set()

    /** The first bytes of `span` that nobody holds or has claimed, up to the end of their chunk. */
    function findUnclaimed(span, setAside = []) {
        const [gap] = findGaps(span, [...pieces, ...claims, ...setAside])
        const chunk = gap && chunks.find(({ end }) => end > gap.start)
        return gap ? { start: gap.start, end: Math.min(gap.end, chunk?.end ?? Infinity) } : null
    }

    /** As `findUnclaimed`, but `tailSpans` come last, in steps that shrink so that all connections finish together. */
    function findWithTailsLast(span, { spans: tailSpans, stepBytes }) {
        const gapBeforeTails = findUnclaimed(span, tailSpans)
        const tailGap = gapBeforeTails ? null : findUnclaimed(span)
        if (!tailGap) {
            return gapBeforeTails
        }
        const evenShareBytes = Math.ceil(sumOf(findGaps(span, pieces), lengthOf) / chunks.length)
        const claimBytes = clamp(evenShareBytes, MIN_TAIL_STEP_BYTES, stepBytes)
        return { start: tailGap.start, end: Math.min(tailGap.end, tailGap.start + claimBytes) }
    }

    return {
        pieces,
        claims,
        findUnclaimed,
        findNext: (span, tails) => (tails ? findWithTailsLast(span, tails) : findUnclaimed(span)),
        pieceEndingAt: (position) => pieces.find((piece) => piece.end === position && !piece.isBusy),
        pieceHolding: (position) => pieces.find((piece) => piece.start <= position && position < piece.end),
    }
}
