import { KIB, MIB } from '../constant.js'
import { Failure } from '../failure.js'
import { suggestName } from '../file/names.js'
import { wholeNameOf } from '../file/portion.js'
import { lengthOf } from '../file/spans.js'
import { peek } from './body.js'
import { isCompressedFile, isPageInstead, startsLikeHtml } from './content.js'
import { mayMeanRangeRefused } from './faults.js'
import { describeReply, hasStrongValidator, isSameVersion } from './reply.js'

const SMALLER_REQUEST_BYTES = [MIB, 64 * KIB, 8 * KIB]
const PEEKED_UP_TO_BYTES = 64 * KIB
const ASKS_FOR_A_USABLE_RANGE = 4
const ASKS_FOR_OUR_VERSION = 24
const AGREEING_REPLIES = { sameSize: 8, otherSize: 2 }

/** What one run has learned about how its server likes to be asked. */
export const createHabits = () => ({
    usesRanges: true,
    asSent: true,
    largestRequestBytes: Infinity,
    largestReplyBytes: Infinity,
    refusesEveryForm: false,
})

/** Asks for `span`. Where that is refused it asks for less, and then with no range at all. */
async function askInAnyForm({ link, habits, span, signal }) {
    const smaller = SMALLER_REQUEST_BYTES.filter((bytes) => bytes < Math.min(habits.largestRequestBytes, lengthOf(span)))
    const otherForms = [...smaller.map((largestRequestBytes) => ({ largestRequestBytes })), { usesRanges: false }]
    let refusal
    for (const form of [{}, ...(habits.usesRanges && !habits.refusesEveryForm ? otherForms : [])]) {
        const { usesRanges, largestRequestBytes, asSent } = { ...habits, ...form }
        const range = usesRanges ? { start: span.start, end: Math.min(span.end, span.start + largestRequestBytes) } : null
        try {
            const reply = await link.reopen({ range, asSent, signal })
            habits.largestRequestBytes = largestRequestBytes
            return { ...reply, range }
        } catch (error) {
            if (!mayMeanRangeRefused(error)) {
                throw error
            }
            refusal ??= error
        }
    }
    habits.refusesEveryForm = true
    throw refusal
}

/** Says whether to ask again after a reply from another version. Nodes that disagree are not a changed file. */
function createVersionPoll(ours) {
    const seen = []
    return (theirs) => {
        seen.push(theirs)
        const needed = theirs.totalBytes === ours.totalBytes ? AGREEING_REPLIES.sameSize : AGREEING_REPLIES.otherSize
        const isSettled = seen.length >= needed && seen.slice(-needed).every((other) => isSameVersion(other, theirs))
        return !isSettled && seen.length < ASKS_FOR_OUR_VERSION
    }
}

/** Whether a response that is not version `ours` is a sign-in or error body, rather than a new version of the file. */
function isErrorBody(ours, theirs, opening) {
    const hasBecomeText = /^text\/|json|xml/.test(theirs.mimeType ?? '') || startsLikeHtml(opening)
    const hasLostValidator = hasStrongValidator(ours) && !theirs.etag && !theirs.lastModified
    const isShort = theirs.totalBytes !== null && theirs.totalBytes < Math.min(ours.totalBytes, PEEKED_UP_TO_BYTES)
    return (ours.mimeType !== theirs.mimeType && hasBecomeText) || (isShort && hasLostValidator) || theirs.totalBytes === 0
}

/**
 * An attempt's first request, for all of `span`, repeated until its reply can be used. `ours` is the version whose bytes
 * we hold, if any. Gives `{ reply, span, remote, name }`.
 */
export async function sendFirstRequest({ link, url, habits, task, ours, span: asked, signal }) {
    const shouldAskAgain = ours && createVersionPoll(ours)
    let unusableCount = 0
    for (;;) {
        let reply = await askInAnyForm({ link, habits, span: asked, signal })
        const { span, remote } = describeReply(reply)
        const { mimeType } = remote
        const name = task.isNameGuessed
            ? suggestName({ urls: [reply.url, url], disposition: reply.headers['content-disposition'], mimeType })
            : wholeNameOf(task.fileName)

        if (remote.isEncoded && habits.asSent && !isCompressedFile({ name, mimeType })) {
            Object.assign(habits, { asSent: false, usesRanges: false })
            reply.close()
            continue
        }
        // Waiting for bytes delays the other connections, and large files that are not text are never pages or playlists.
        if (span?.start === 0 && (!(remote.totalBytes > PEEKED_UP_TO_BYTES) || /^text\/|html|^$/.test(mimeType ?? ''))) {
            reply = await peek(reply)
        }
        const isOtherVersion = ours && !isSameVersion(ours, remote)
        const isPage = span?.start === 0 && isPageInstead(reply, { mimeType, name: task.fileName })
        if (isPage || (isOtherVersion && isErrorBody(ours, remote, reply.opening))) {
            reply.close()
            Object.assign(habits, createHabits())
            throw new Failure('web-page')
        }

        const isWhole = span?.start === 0 && span.end === (remote.totalBytes ?? Infinity)
        const isAsAsked = remote.acceptsRanges && remote.totalBytes !== null && span.start === reply.range?.start
        if (isAsAsked && span.end < Math.min(reply.range.end, remote.totalBytes)) {
            habits.largestReplyBytes = lengthOf(span)
        }
        const mayDoBetter = !isAsAsked && (!isWhole || ours?.acceptsRanges) && ++unusableCount < ASKS_FOR_A_USABLE_RANGE
        if ((isAsAsked || isWhole) && !mayDoBetter && !(isOtherVersion && ours.acceptsRanges && shouldAskAgain(remote))) {
            return { reply, span, remote: { ...remote, acceptsRanges: isAsAsked }, name }
        }
        reply.close()
        if (!isAsAsked && !isWhole && !mayDoBetter) {
            if (!habits.usesRanges) {
                throw new Failure('bad-range')
            }
            habits.usesRanges = false
        }
    }
}
