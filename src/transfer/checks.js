import { Failure } from '../failure.js'
import { lengthOf } from '../file/spans.js'
import { hasStrongValidator } from './reply.js'

const FORGIVEN_BAD_REPLIES = 3

/** The refs of the pieces that passed a check. It outlives an attempt, so that a flaky server cannot undo them. */
export const createPassedChecks = () => ({ confirmedRefs: new Set(), spotCheckedRefs: new Set() })

/**
 * Decides which stored bytes are fetched again and compared before the join. The tail of a doubted piece always is, and
 * every piece is doubted after an unclean stop. Bytes from more than one response are also spot-checked.
 */
export function createChecks(transfer, { pieces, pieceHolding }, { confirmedRefs, spotCheckedRefs }) {
    const { remote, needsCheck, rangeStart } = transfer.task()
    const isValidated = hasStrongValidator(remote)
    const doubted = new Set(pieces.filter((piece) => needsCheck && lengthOf(piece) > 1 && !confirmedRefs.has(piece.ref)))
    let discardsLeft = doubted.size + FORGIVEN_BAD_REPLIES
    let needsSpotChecks = pieces.length > 1 || rangeStart > 0
    let areRangesProven = false

    /**
     * With a strong validator, one comparison proves that the server labels its ranges correctly. Without one, any piece
     * may be of an older version, so each is compared.
     */
    function listPendingSpotChecks() {
        if (!remote.acceptsRanges || !needsSpotChecks || (isValidated && areRangesProven)) {
            return []
        }
        const candidates = isValidated ? [pieceHolding(rangeStart)] : pieces
        return candidates.filter((piece) => piece && lengthOf(piece) > 1 && !spotCheckedRefs.has(piece.ref))
    }

    return {
        isDoubted: (piece) => doubted.has(piece),
        areDone: () => doubted.size === 0 && listPendingSpotChecks().length === 0,
        // Without a validator, a spot check is conclusive only after every byte has been fetched.
        findNextPiece: ({ isFetched }) =>
            [...doubted, ...(isValidated || isFetched ? listPendingSpotChecks() : [])].find((piece) => !piece.isBusy),

        noteAnotherReply() {
            needsSpotChecks = true
        },

        invalidateSpotChecks: () => spotCheckedRefs.clear(),

        doubt(piece) {
            if (lengthOf(piece) > 1) {
                doubted.add(piece)
                confirmedRefs.delete(piece.ref)
                transfer.update({ needsCheck: true })
            }
        },

        noteRepeated(piece, overlap, { isSpotCheck }) {
            if (overlap?.bytes.length > 0) {
                if (isSpotCheck) {
                    spotCheckedRefs.add(piece.ref)
                }
                if (doubted.delete(piece)) {
                    confirmedRefs.add(piece.ref)
                }
                areRangesProven = true
            }
            transfer.update({ isLinkOnTrial: false, needsCheck: doubted.size > 0 })
        },

        /** A doubted piece of a file that has not changed is fetched again. Any other mismatch puts every piece in doubt. */
        async noteMismatch(piece) {
            if (!doubted.has(piece) || !isValidated || transfer.task().isLinkOnTrial || discardsLeft-- <= 0) {
                throw new Failure('bytes-differ')
            }
            await transfer.device.files.remove(piece.ref)
            pieces.splice(pieces.indexOf(piece), 1)
            doubted.delete(piece)
            if (piece.ref === transfer.task().output?.ref) {
                await transfer.commit({ output: null })
            }
        },
    }
}
