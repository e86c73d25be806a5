import { HOUR_MS, SECOND_MS } from '../constant.js'
import { toProblem } from '../failure.js'
import { onAbort, stopIfAborted } from '../util/abort.js'
import { isRemoteFault } from './faults.js'

const BACKOFF_MS = [2, 4, 8].map((seconds) => seconds * SECOND_MS)
const REQUESTED_WAITS = 10

async function backOff({ device: { clock }, signal, live, reconnects }, waitMs, error) {
    let cleanUps
    live.retry = { at: clock.elapsed() + waitMs, problem: toProblem(error) }
    await new Promise((resolve) => {
        const startAfresh = () => resolve((live.retries = 0))
        cleanUps = [clock.after(waitMs, resolve), onAbort(signal, resolve), reconnects.subscribe(startAfresh)]
    })
    cleanUps.forEach((cleanUp) => cleanUp())
    live.retry = null
}

/** Repeats `attempt` after a remote fault. One that raised `measureProgress()` spends no retry and is repeated at once. */
export async function withRetries(transfer, attempt, measureProgress) {
    const { signal, live } = transfer
    let requestedWaits = 0
    live.retries = 0
    for (;;) {
        const progressBefore = measureProgress()
        try {
            stopIfAborted(signal)
            return await attempt()
        } catch (error) {
            if (!isRemoteFault(error)) {
                throw error
            }
            stopIfAborted(signal)
            const hasProgressed = measureProgress() > progressBefore
            if (hasProgressed) {
                live.retries = requestedWaits = 0
            }
            const { retryAfterMs } = error.details
            const waitMs = retryAfterMs ?? (hasProgressed ? 0 : BACKOFF_MS[live.retries++])
            if (waitMs === undefined || waitMs > HOUR_MS || (retryAfterMs && ++requestedWaits > REQUESTED_WAITS)) {
                throw error
            }
            if (waitMs > 0) {
                await backOff(transfer, waitMs, error)
            }
        }
    }
}
