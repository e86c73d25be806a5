import { lengthOf } from '../file/spans.js'
import { wantedSpan } from '../transfer/chunk-plan.js'

/** The fields that describe one pass at the file, as they are before it begins. */
export const FRESH_RUN = {
    state: 'pending',
    pauseReason: null,
    waitingFor: null,
    storagePath: null,
    downloadedBytes: 0,
    chunks: [],
    etag: null,
    remote: null,
    output: null,
    notes: [],
    isFetched: false,
    needsCheck: false,
    isLinkOnTrial: false,
    hashResult: null,
    actualHash: null,
    error: null,
    errorMessage: null,
    completedAt: null,
}

export const isUnfinished = ({ state }) => state !== 'completed' && state !== 'failed'

export const isPausedByUser = ({ pauseReason }) => pauseReason === 'user'

export const wantsToRun = (task) => isUnfinished(task) && !isPausedByUser(task)

export const isRunning = ({ state }) => state === 'running' || state === 'verifying'

export const canPause = (task) => wantsToRun(task) && task.state !== 'verifying'

export const canResume = (task) => task.state === 'failed' || isPausedByUser(task)

export const isHeldBySchedule = ({ waitingFor }) => waitingFor === 'schedule'

export const losesProgressOnPause = (task) =>
    task.state === 'running' && !task.isFetched && task.remote?.acceptsRanges === false

/** How many bytes the task fetches, or null while that is unknown. */
export function sizeOf(task) {
    const isKnown = task.totalBytes !== null && (!task.portion || task.rangeEnd !== null)
    return isKnown ? lengthOf(wantedSpan(task)) : null
}
