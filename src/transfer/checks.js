import { Failure } from '../failure.js'
import { lengthOf } from '../file/spans.js'
import { hasStrongValidator } from './reply.js'

const FORGIVEN_BAD_REPLIES = 3

/**
 * Which held bytes the server must repeat before they are joined: the tail of each piece that is in doubt, as all are
 * after an unclean stop, and one spot check when the bytes came from more than one reply.
 */
export function createChecks(transfer, { pieces, pieceHolding }) {
    const { remote, needsCheck, rangeStart } = transfer.task()
    const isValidated = hasStrongValidator(remote)
    const doubted = new Set(needsCheck ? pieces.filter((piece) => lengthOf(piece) > 1) : [])
    let discardsLeft = doubted.size + FORGIVEN_BAD_REPLIES
    let wantsSpotCheck = pieces.length > 1 || rangeStart > 0
    let areRangesProven = false

    /** The oldest bytes. If the server still has them, the file has not changed under us. */
    function pieceToSpotCheck() {
        const isDue = remote.acceptsRanges && wantsSpotCheck && !(areRangesProven && isValidated)
        const piece = isDue && pieceHolding(rangeStart)
        return piece && lengthOf(piece) > 1 ? piece : null
    }

    return {
        isDoubted: (piece) => doubted.has(piece),
        areDone: () => doubted.size === 0 && !pieceToSpotCheck(),
        // With no validator, only a check made after every other byte is in says anything.
        next: ({ isLast }) =>
            [...doubted, (isValidated || isLast) && pieceToSpotCheck()].find((piece) => piece && !piece.isBusy),

        noteAnotherReply() {
            wantsSpotCheck = true
        },

        doubt(piece) {
            if (lengthOf(piece) > 1) {
                doubted.add(piece)
                transfer.update({ needsCheck: true })
            }
        },

        noteRepeated(piece, overlap, { isCheckOnly }) {
            if (overlap?.bytes.length > 0) {
                wantsSpotCheck &&= !(isCheckOnly && piece === pieceToSpotCheck() && !doubted.has(piece))
                areRangesProven = true
                doubted.delete(piece)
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
