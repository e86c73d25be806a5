import { Failure } from '../failure.js'

const LONGEST_TURN_MS = 12

export function stopIfAborted(signal) {
    if (signal?.aborted) {
        throw new Failure('cancelled')
    }
}

/** Calls `listener` when the signal aborts, or at once if it has. Returns the function that stops listening. */
export function onAbort(signal, listener) {
    if (signal?.aborted) {
        listener()
    }
    signal?.addEventListener('abort', listener)
    return () => signal?.removeEventListener('abort', listener)
}

export function sleep(clock, ms) {
    return new Promise((resolve) => clock.after(ms, resolve))
}

/** Runs `job(signal)`, and aborts it when `signal` does, when `ms` have passed, or when it returns. */
export async function withDeadline({ clock, ms, signal }, job) {
    const controller = new AbortController()
    const abort = () => controller.abort()
    const cleanUps = [clock.after(ms, abort), onAbort(signal, abort), abort]
    try {
        return await job(controller.signal)
    } catch (error) {
        stopIfAborted(signal)
        throw controller.signal.aborted ? new Failure('timeout') : error
    } finally {
        cleanUps.forEach((cleanUp) => cleanUp())
    }
}

/**
 * A long job awaits the returned function between its steps. File calls block the phone's one thread and resolve as
 * microtasks, so only a timer lets the screen draw.
 */
export function createBreather(clock, signal) {
    let turnStartedAt = clock.elapsed()
    return async () => {
        if (clock.elapsed() - turnStartedAt >= LONGEST_TURN_MS) {
            await sleep(clock, 0)
            turnStartedAt = clock.elapsed()
        }
        stopIfAborted(signal)
    }
}

/** For work that cannot be stopped: it goes on, but nobody waits for it. */
export function unlessAborted(promise, signal) {
    return new Promise((resolve, reject) => {
        const stopListening = onAbort(signal, () => reject(new Failure('cancelled')))
        promise.then(resolve, reject).finally(stopListening)
    })
}
