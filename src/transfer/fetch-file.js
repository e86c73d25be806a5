import { Failure } from '../failure.js'
import { countCovered, findGaps, lengthOf } from '../file/spans.js'
import { createPassedChecks } from './checks.js'
import { wantedSpan } from './chunk-plan.js'
import { closeWindow } from './destination.js'
import { isRemoteFault } from './faults.js'
import { createFileWork } from './file-work.js'
import { createHabits } from './first-request.js'
import { createLink } from './link.js'
import { OVERLAP_BYTES, readOverlap } from './overlap.js'
import { loadPieces } from './pieces.js'
import { withRetries } from './retries.js'
import { runConnections } from './scheduler.js'
import { forgetVersion, setNote } from './version.js'

const RESTARTS_WITH_RANGES = 2

/** A write that a power cut tore reads back as zeros. */
async function endsInZeros(files, pieces) {
    const tails = await Promise.all(pieces.filter(lengthOf).map((piece) => readOverlap(files, piece, OVERLAP_BYTES)))
    return tails.some(({ bytes }) => bytes.subarray(-64).every((byte) => byte === 0))
}

/** Fetches until a task's pieces hold every byte of one version of the file. Gives them, or null for a stream's playlist. */
export async function fetchFile(transfer) {
    const { device, live } = transfer
    const link = createLink(transfer.client, transfer.url)
    const habits = createHabits()
    const passedChecks = createPassedChecks()
    const progress = { discarded: 0, maximum: 0 }
    let restarts = 0

    function onChanged() {
        if (transfer.task().isLinkOnTrial) {
            throw new Failure('different-file')
        }
        setNote(transfer, 'restarted')
        // A file that differs at every request can only come whole from a single one.
        Object.assign(habits, createHabits(), { usesRanges: ++restarts <= RESTARTS_WITH_RANGES })
        if (restarts <= RESTARTS_WITH_RANGES + 1) {
            Object.assign(progress, { discarded: measureProgress() + 1, maximum: 0 })
        }
    }

    /** The high-water mark of stored bytes plus passed checks, so that work which is repeated counts only once. */
    function measureProgress() {
        const storedBytes = countCovered(wantedSpan(transfer.task()), live.pieces)
        const checkCount = passedChecks.confirmedRefs.size + passedChecks.spotCheckedRefs.size
        progress.maximum = Math.max(progress.maximum, storedBytes + checkCount)
        return progress.discarded + progress.maximum
    }

    async function attempt() {
        try {
            const work = createFileWork(transfer, { link, habits, passedChecks, onChanged })
            await runConnections(transfer, { threads: transfer.threads, work }).finally(work.settle)
        } catch (error) {
            if (error.code !== 'bytes-differ') {
                throw error
            }
            onChanged()
            await forgetVersion(transfer)
            throw new Failure('other-version')
        }
    }

    live.pieces = await loadPieces(device.files, transfer.task())
    const { isFetched, needsCheck, acceptsRanges } = transfer.task()
    let isFetching = !isFetched || (needsCheck && (await endsInZeros(device.files, live.pieces)))
    if (!isFetching && needsCheck && acceptsRanges) {
        // Every byte is in and none looks torn, so a link that has since died must not cost the file.
        await attempt().catch((error) => isRemoteFault(error) || Promise.reject(error))
        isFetching = !transfer.task().isFetched
    }
    for (;;) {
        if (isFetching) {
            transfer.update({ isFetched: false })
            await withRetries(transfer, attempt, measureProgress)
        }
        if (transfer.task().isStream) {
            return null
        }
        live.pieces = await loadPieces(device.files, transfer.task())
        if (transfer.task().totalBytes === null) {
            transfer.update({ totalBytes: countCovered(wantedSpan(transfer.task()), live.pieces) })
        }
        const whole = wantedSpan(transfer.task())
        const [gap] = findGaps(whole, live.pieces)
        if (!gap) {
            transfer.update({ isFetched: true })
            return { parts: live.pieces, whole }
        }
        if (isFetching && transfer.task().output?.ref) {
            await closeWindow(transfer, live.pieces, gap.start)
        }
        isFetching = true
    }
}
