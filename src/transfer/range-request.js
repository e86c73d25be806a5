import { KIB } from '../constant.js'
import { Failure } from '../failure.js'
import { lengthOf } from '../file/spans.js'
import { clamp } from '../util/list.js'
import { meansRangeRefused } from './faults.js'
import { OVERLAP_BYTES, overlapBytesFor, readOverlap } from './overlap.js'
import { describeReply, isSameVersion } from './reply.js'

const SMALLEST_REQUEST_BYTES = 16 * KIB

function findFault(ours, theirs, startsAsAsked) {
    if (!theirs.acceptsRanges) {
        return 'no-ranges'
    }
    if (!startsAsAsked) {
        return 'bad-range'
    }
    return isSameVersion(ours, theirs) ? null : 'other-version'
}

/** Asks for a claim's reserved bytes, and gives `{ reply, span, overlap }` only if they are those bytes of our version. */
export async function askForRange({ files, link, habits, remote, claim, isDoubted }) {
    const { flight, piece, start, reservedEnd } = claim
    const expectedBytes = Math.min(reservedEnd - start, habits.largestReplyBytes)
    const isCheck = isDoubted || expectedBytes === 0
    const overlapBytes = isCheck ? Math.min(OVERLAP_BYTES, habits.largestReplyBytes) : overlapBytesFor(expectedBytes)
    const overlap = piece && (await readOverlap(files, piece, overlapBytes))
    const first = overlap?.start ?? start
    const range = { start: first, end: Math.min(reservedEnd, first + habits.largestRequestBytes) }

    const reply = await link.open({ range, signal: flight.signal }).catch((error) => {
        if (!meansRangeRefused(error) || lengthOf(range) <= SMALLEST_REQUEST_BYTES) {
            throw error
        }
        habits.largestRequestBytes = clamp(
            Math.floor(lengthOf(range) / 4),
            SMALLEST_REQUEST_BYTES,
            habits.largestRequestBytes,
        )
        throw new Failure('bad-range')
    })
    const { span, remote: theirs } = describeReply(reply)
    const fault = findFault(remote, theirs, span?.start === range.start)
    if (fault) {
        reply.close()
        throw new Failure(fault)
    }
    if (span.end < range.end) {
        habits.largestReplyBytes = lengthOf(span)
    }
    return { reply, span, overlap }
}
