import { Failure } from '../failure.js'
import { parseSize, UNIT_BYTES } from '../input/number.js'
import { toInstant } from '../util/wall-time.js'
import { periodAround, periodStartOf } from './period.js'

export function createQuotaActions(clock, { saved, state }) {
    // Every packet is counted, which is too often to go through the proxy.
    let uncountedBytes = 0
    let allowedBytes = Infinity

    /** Adds up what has arrived, and starts a new period when it is due. */
    function settle() {
        const periodStart = periodStartOf(saved.period, clock.now())
        // A clock that moves back, as on a flight west, gives no fresh allowance.
        saved.usedBytes = periodStart > saved.periodStart ? 0 : saved.usedBytes + uncountedBytes
        saved.periodStart = periodStart
        uncountedBytes = 0
        allowedBytes = (saved.limitBytes ?? Infinity) - saved.usedBytes
        state.isSpent = allowedBytes <= 0
    }

    return {
        settle,
        remainingBytes: () => allowedBytes - uncountedBytes,
        nextResetAt: () => toInstant(periodAround(saved.period, clock.now()).end, clock.now()),

        count(byteCount) {
            uncountedBytes += byteCount
            if (uncountedBytes >= allowedBytes) {
                settle()
            }
        },

        /** An empty amount means no limit. */
        setLimit({ amount, unit }) {
            const limitBytes = amount.trim() === '' ? null : parseSize(amount, UNIT_BYTES[unit])
            if (limitBytes === 0) {
                throw new Failure('quota-zero')
            }
            saved.limitBytes = limitBytes
            settle()
        },

        /** What was used stays counted, as some of it belongs to the new period too. */
        setPeriod(period) {
            settle()
            Object.assign(saved, { period, periodStart: periodStartOf(period, clock.now()) })
        },
    }
}
