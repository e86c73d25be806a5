import { Failure } from '../failure.js'
import { isOwnRef } from '../file/ref.js'
import { lengthOf } from '../file/spans.js'
import { repeats } from './overlap.js'
import { createAppender } from './pieces.js'

// Connections of equal speed would otherwise fill their write buffers in step, and one kill could lose 16 full blocks.
const FIRST_BLOCK_FRACTIONS = [1, 0.75, 0.5, 0.25]

/**
 * Moves one reply's body into pieces. Bytes before `claim.start` are already held: they are passed over, and compared
 * where `overlap` has them. When the claim is used up, `renewClaim()` may give it more and returns whether it did.
 * Resolves, with everything written, to whether the overlap matched.
 */
export async function receive({
    files,
    folder,
    ledger,
    flight,
    claim,
    reply,
    span,
    overlap,
    isValidated,
    onVerified,
    onDoubt,
    renewClaim,
}) {
    const closings = []
    const touched = []
    let position = span.start
    let appender = null
    let failure = null
    let isVerified = false
    let isMismatch = false

    function fail(error) {
        failure ??= error
        flight.stop()
    }

    function openPiece() {
        // No overlap was compared with this piece, so only a validator shows that it is of the same version.
        claim.piece ??= isValidated ? ledger.pieceEndingAt(position) : null
        const opening = claim.piece ? Promise.resolve(claim.piece) : files.create(folder, String(position))
        if (!claim.piece) {
            claim.piece = { ref: `${folder}/${position}`, start: position, end: position }
            ledger.pieces.push(claim.piece)
        }
        claim.piece.isBusy = true
        touched.push(claim.piece)
        flight.hasNewBytes = true
        return createAppender({
            files,
            opening: opening.then(({ ref }) => ref),
            isPicked: !isOwnRef(claim.piece.ref),
            sizeBytes: lengthOf(claim.piece),
            firstBlockFraction: FIRST_BLOCK_FRACTIONS[ledger.pieces.indexOf(claim.piece) % FIRST_BLOCK_FRACTIONS.length],
            onError: fail,
        })
    }

    function closePiece() {
        if (appender) {
            closings.push(appender.close().catch(fail))
            appender = claim.piece = null
        }
    }

    function passOver(bytes) {
        closePiece()
        const passed = bytes.subarray(0, claim.start - position)
        if (!isVerified && !repeats(overlap, position, passed)) {
            isMismatch = true
            flight.stop()
        }
        return passed.length
    }

    function store(bytes) {
        const count = Math.min(bytes.length, claim.end - position)
        appender ??= openPiece()
        appender.write(count === bytes.length ? bytes : bytes.subarray(0, count))
        claim.start = claim.piece.end = position + count
        return count
    }

    function take(bytes) {
        const count = position < claim.start ? passOver(bytes) : position < claim.end ? store(bytes) : 0
        position += count
        if (!isVerified && !isMismatch && position >= claim.start) {
            isVerified = true
            onVerified()
        }
        const isUsedUp = position >= claim.start && (position >= claim.end || position >= claim.reservedEnd)
        if (isUsedUp && position < span.end && !flight.signal.aborted && !renewClaim()) {
            flight.stop()
        }
        if (count < bytes.length && !flight.signal.aborted) {
            take(bytes.subarray(count))
        }
    }

    function onBytes(bytes) {
        flight.receive(bytes.length)
        if (flight.signal.aborted || bytes.length === 0) {
            return
        }
        if (position + bytes.length <= span.end) {
            return take(bytes)
        }
        // The reply is longer than its headers said, so they may be wrong about its start too.
        if (position < span.end) {
            take(bytes.subarray(0, span.end - position))
        }
        touched.forEach(onDoubt)
        flight.stop()
    }

    const cut = await reply.read(onBytes).then(
        () => span.end !== Infinity && position < span.end && new Failure('connection-lost'),
        (error) => position < span.end && error,
    )
    closePiece()
    await Promise.all(closings)
    touched.forEach((piece) => (piece.isBusy = Boolean(failure)))
    if (failure || (cut && !isMismatch)) {
        throw failure ?? cut
    }
    return !isMismatch
}
