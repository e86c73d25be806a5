import { KIB } from '../constant.js'
import { Failure } from '../failure.js'
import { findGaps, lengthOf } from '../file/spans.js'
import { wantedSpan } from './chunk-plan.js'
import { isPlaylist } from './content.js'
import { openWindow } from './destination.js'
import { sendFirstRequest } from './first-request.js'
import { OVERLAP_BYTES, readOverlap } from './overlap.js'
import { ROUND_TRIPS_TO_CONNECT } from './pace.js'
import { loadPieces } from './pieces.js'
import { createRangeWork } from './range-work.js'
import { hasStrongValidator, isSameVersion } from './reply.js'
import { adoptVersion, setNote } from './version.js'

/** Where the first request takes up, and what it must repeat to prove that it is the same file. */
async function findResumePoint(files, task, pieces) {
    if (!task.remote || task.totalBytes === null) {
        // A portion's offsets wait for the file's size.
        return { start: 0, asked: { start: 0, end: task.portion ? KIB : Infinity }, overlap: null }
    }
    const taskSpan = wantedSpan(task)
    // Without a validator only an overlap can verify a renewed link, and a gap at the very start has none.
    const needsOverlap = task.isLinkOnTrial && !hasStrongValidator(task.remote) && pieces.some(lengthOf)
    const start =
        findGaps(taskSpan, pieces).find((gap) => !needsOverlap || gap.start > taskSpan.start)?.start ?? taskSpan.end
    const piece = pieces.find(({ end }) => end === start)
    const overlap = piece && lengthOf(piece) > 0 ? await readOverlap(files, piece, OVERLAP_BYTES) : null
    return { start, asked: { start: overlap?.start ?? start, end: taskSpan.end || Infinity }, overlap }
}

/** One attempt at a file, as work for the scheduler: a first request, and then the ranges that its reply allows. */
export function createFileWork(transfer, { link, habits, passedChecks, onChanged }) {
    const { files, clock } = transfer.device
    let ranges = null
    let isOpening = false
    let isStream = false

    /** Keeps the bytes held if `answer` can carry on from them, and otherwise starts over. Returns whether it kept them. */
    async function settleVersion(answer, holdsBytes) {
        const task = transfer.task()
        const { remote } = answer
        const isSame = task.remote && isSameVersion(task.remote, remote)
        const isKept = isSame && task.totalBytes !== null && remote.acceptsRanges
        if (holdsBytes && !isSame) {
            onChanged()
        }
        if (isKept) {
            transfer.update({ remote: { ...task.remote, acceptsRanges: true } })
        } else {
            await adoptVersion(transfer, answer)
        }
        transfer.update({ acceptsRanges: remote.acceptsRanges })
        setNote(transfer, 'one-connection', !remote.acceptsRanges && remote.totalBytes !== 0)
        return isKept
    }

    async function open(flight, isSecondTry) {
        const task = transfer.task()
        const held = (transfer.live.pieces = await loadPieces(files, task))
        const { start, asked, overlap } = await findResumePoint(files, task, held)
        const ours = held.some(lengthOf) ? task.remote : null
        const answer = await sendFirstRequest({
            link,
            url: transfer.url,
            habits,
            task,
            ours,
            span: asked,
            signal: flight.signal,
        })
        try {
            isStream = !ours && isPlaylist({ ...answer.reply, ...answer.remote })
            if (isStream) {
                return transfer.update({ isStream: true })
            }
            const isKept = await settleVersion(answer, Boolean(ours))
            const { rangeStart } = transfer.task()
            if (!isKept && answer.span.start !== rangeStart) {
                if (isSecondTry) {
                    throw new Failure('other-version')
                }
                answer.reply.close()
                return await open(flight, true)
            }
            const { pieces, window } = await openWindow(transfer, isKept ? held : [])
            transfer.live.pieces = pieces
            const roundTripMs = (clock.elapsed() - flight.startedAt) / ROUND_TRIPS_TO_CONNECT
            ranges = createRangeWork(transfer, { link, habits, passedChecks, pieces, window, roundTripMs })
            await ranges.carryFirst(flight, isKept ? start : rangeStart, { ...answer, overlap: isKept ? overlap : null })
        } finally {
            answer.reply.close()
        }
    }

    const firstJob = () => ({
        host: link.host(),
        run(flight) {
            isOpening = true
            return open(flight, false).finally(() => (isOpening = false))
        },
    })

    return {
        next: (outlook) => (ranges ? ranges.next(outlook) : !isOpening && !isStream && firstJob()),
        settle: () => ranges?.settle(),
        isDone: () => isStream || Boolean(ranges?.isDone()),
    }
}
