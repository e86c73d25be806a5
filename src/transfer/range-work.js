import { KIB, MIB } from '../constant.js'
import { isOwnRef } from '../file/ref.js'
import { lengthOf } from '../file/spans.js'
import { stopIfAborted } from '../util/abort.js'
import { createChecks } from './checks.js'
import { planChunks, wantedSpan } from './chunk-plan.js'
import { createEarlyJoin, planTails } from './early-join.js'
import { chooseCut, createLedger } from './ledger.js'
import { versionFolder } from './pieces.js'
import { askForRange } from './range-request.js'
import { receive } from './receiver.js'
import { hasStrongValidator } from './reply.js'

// The phone's HTTP client has no backpressure and buffers unread bytes, so this bounds the requests of all tasks together.
const MAX_OUTSTANDING_BYTES = 256 * MIB
const MAX_REQUEST_BYTES = 32 * MIB

/**
 * The scheduler's jobs for the bytes in `window` of a file whose first reply is in: fetching what nobody has, helping
 * whoever is last, and checking held bytes against the server.
 */
export function createRangeWork(transfer, { link, habits, passedChecks, pieces, window, roundTripMs }) {
    const { files } = transfer.device
    const task = transfer.task()
    const { remote } = task
    const { threads } = transfer
    const wanted = wantedSpan(task)
    const chunks = planChunks(window, threads)
    const ledger = createLedger({ chunks, pieces })
    const { claims } = ledger
    const checks = createChecks(transfer, ledger, passedChecks)
    // In a picked folder the file would bear its final name for longer, and with no validator it may yet prove stale.
    const joinsEarly = isOwnRef(transfer.folder.ref) && hasStrongValidator(remote)
    const tails = joinsEarly ? planTails(chunks, roundTripMs) : null
    const earlyJoin = createEarlyJoin(transfer, {
        ledger,
        start: wanted.start,
        isAllowed: () => joinsEarly && isTrusted && checks.areDone(),
    })
    let isTrusted = false
    // Several pieces from this link show that it is not single-use, so the first response need not read past stored bytes.
    let isLinkReusable = pieces.length > 1 && !task.isLinkOnTrial
    let hasEnded = false
    let appConnectionCount = threads

    const getMaxRequestBytes = () =>
        Math.min(habits.largestRequestBytes, MAX_REQUEST_BYTES, Math.floor(MAX_OUTSTANDING_BYTES / appConnectionCount))
    const isReplaceable = () => remote.acceptsRanges && (isLinkReusable || threads === 1)

    /** The first request is for the whole file, and goes on past its claim until another request is known to work. */
    function renewClaim(claim) {
        const position = claim.start
        if (position >= wanted.end) {
            return false
        }
        if (position >= claim.reservedEnd) {
            const grantedBytes = isLinkReusable ? 0 : claim.flight.reserve(getMaxRequestBytes())
            if (grantedBytes === 0 && isReplaceable()) {
                return false
            }
            claim.reservedEnd = position + (grantedBytes || KIB)
        }
        if (position < claim.end) {
            return true
        }
        const held = ledger.pieceHolding(position)
        const rival = [...claims].find((other) => other.start === position && lengthOf(other) > 0)
        if ((held || rival) && isReplaceable()) {
            return false
        }
        if (rival) {
            rival.end = rival.start
            rival.flight.stop()
        }
        claim.start = held?.end ?? position
        claim.end = held?.end ?? ledger.findUnclaimed({ start: position, end: wanted.end }).end
        return true
    }

    /** Claims `span` for the flight, and stores the reply that `ask(claim)` gets for it. */
    async function carry(flight, span, ask) {
        const { piece = ledger.pieceEndingAt(span.start) } = span
        const reservedBytes = flight.reserve(Math.min(lengthOf(span), getMaxRequestBytes()))
        const claim = { ...span, flight, piece, reservedEnd: span.start + (reservedBytes || Math.min(lengthOf(span), KIB)) }
        claims.add(claim)
        if (lengthOf(span) > 0) {
            checks.invalidateSpotChecks()
        }
        if (piece) {
            piece.isBusy = true
        }
        try {
            const answer = await ask(claim)
            stopIfAborted(flight.signal)
            flight.isReplaceable = isReplaceable
            flight.accept()
            earlyJoin.advance()
            const doesRepeat = await receive({
                ...answer,
                files,
                folder: versionFolder(task),
                ledger,
                flight,
                claim,
                onVerified() {
                    isTrusted = true
                    checks.noteRepeated(piece, answer.overlap, claim)
                },
                isValidated: hasStrongValidator(remote),
                onDoubt: checks.doubt,
                renewClaim: () => renewClaim(claim),
            })
            if (doesRepeat) {
                stopIfAborted(flight.signal)
                hasEnded = wanted.end === Infinity
            } else {
                await checks.noteMismatch(piece)
            }
        } finally {
            if (claim.piece) {
                claim.piece.isBusy = false
            }
            claims.delete(claim)
        }
    }

    async function askAnother(claim) {
        const answer = await askForRange({ files, link, habits, remote, claim, isDoubted: checks.isDoubted(claim.piece) })
        isLinkReusable = true
        if (lengthOf(claim) > 0) {
            checks.noteAnotherReply()
        }
        stopEmptyClaims()
        return answer
    }

    function stopEmptyClaims() {
        for (const claim of claims) {
            if (claim.wasCut && lengthOf(claim) === 0 && claim.flight.isReplaceable()) {
                claim.flight.stop()
            }
        }
    }

    const offer = (span, prepare) => ({
        host: link.host(),
        // Until a second request has worked, the first cannot be held to a limit.
        isUrgent: !isLinkReusable && claims.size === 1,
        run(flight) {
            prepare?.()
            return carry(flight, span, askAnother)
        },
    })

    function offerCheck() {
        const isFetched = [...claims].every((claim) => claim.isSpotCheck)
        const piece = checks.findNextPiece({ isFetched })
        return piece && offer({ start: piece.end, end: piece.end, piece, isSpotCheck: isFetched })
    }

    function offerHelp({ idleCount, pace }) {
        const forecast = pace.forecast()
        const cut = forecast && chooseCut([...claims], idleCount, forecast)
        const makeCut = () => {
            Object.assign(cut.claim, { end: cut.start, wasCut: true })
            stopEmptyClaims()
        }
        return cut && offer({ start: cut.start, end: cut.claim.end }, makeCut)
    }

    return {
        carryFirst(flight, start, answer) {
            isTrusted = !answer.overlap
            const span = ledger.findNext({ start, end: wanted.end }, start === wanted.start ? tails : null) ?? {
                start,
                end: start,
            }
            return carry(flight, span, () => answer)
        },
        next(outlook) {
            if (!remote.acceptsRanges || (!isTrusted && claims.size > 0)) {
                return null
            }
            appConnectionCount = outlook.appOpenCount + outlook.idleCount
            // A few connections go through the chunks in file order as it is.
            const gap = ledger.findNext(window, outlook.connectionLimit > chunks.length / 2 ? tails : null)
            if (!gap) {
                earlyJoin.advance()
            }
            return gap ? offer(gap) : offerCheck() || offerHelp(outlook)
        },
        settle: earlyJoin.settle,
        isDone: () => hasEnded || (!ledger.findUnclaimed(window) && checks.areDone()),
    }
}
