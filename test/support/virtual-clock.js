import { setImmediate as nextTurn } from 'node:timers/promises'

/** A clock that jumps to the next timer whenever nothing else is happening, so that minutes pass in milliseconds. */
export function createVirtualClock(startsAt = Date.UTC(2027, 0, 4, 12)) {
    const timers = []
    const realOperations = new Set()
    let elapsedMs = 0

    function after(ms, run) {
        const timer = { at: elapsedMs + ms, run }
        timers.splice(timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer)
        return () => void (timer.run = null)
    }

    /** Gives whether `isDone()` came true within `limitMs`. */
    async function runUntil(isDone, limitMs) {
        const deadline = elapsedMs + limitMs
        for (await nextTurn(); !isDone(); await nextTurn()) {
            if (realOperations.size > 0) {
                await Promise.allSettled(realOperations)
                continue
            }
            if (!(timers[0]?.at <= deadline)) {
                elapsedMs = deadline
                return false
            }
            const timer = timers.shift()
            elapsedMs = timer.at
            timer.run?.()
        }
        return true
    }

    /** Lets time pass until the promise settles. */
    async function finish(promise) {
        let isSettled = false
        promise.finally(() => (isSettled = true)).catch(() => {})
        await runUntil(() => isSettled, 600_000)
        return promise
    }

    /** Stops virtual time until `promise`, which waits on real I/O, settles. Otherwise machine load would change results. */
    function freezeDuring(promise) {
        realOperations.add(promise)
        return promise.finally(() => realOperations.delete(promise))
    }

    return {
        freezeDuring,
        now: () => startsAt + elapsedMs,
        elapsed: () => elapsedMs,
        after,
        runUntil,
        finish,
        advance: (ms) => runUntil(() => false, ms),
    }
}
