import { DAY_MS, MIB } from '../constant.js'
import { Failure } from '../failure.js'
import { parseSize, UNIT_BYTES } from '../input/number.js'
import { sumOf } from '../util/list.js'
import { formatWallDate, MAX_TIME_ZONE_SHIFT_MS, toInstant, toWall } from '../util/wall-time.js'
import { getPeriodBounds } from './period.js'

const USAGE_RETENTION_MS = 32 * DAY_MS
// Bounds the usage that a kill can lose while a limit is set.
const MAX_UNCOUNTED_BYTES = 2 * MIB

/** Usage is recorded per local date, so that changing the period or the time zone neither drops nor adds any. */
export function createQuotaActions(clock, { saved, state }) {
    // Every packet is counted, which is too often to go through the proxy.
    let uncountedBytes = 0
    let allowedBytes = Infinity

    function addUsage(date, byteCount) {
        if (byteCount > 0) {
            saved.bytesByDate[date] = (saved.bytesByDate[date] ?? 0) + byteCount
        }
    }

    /** Drops expired dates. Usage recorded while the clock was wrongly in the future is moved to the current date. */
    function pruneUsage(wallTime) {
        const oldestDate = formatWallDate(wallTime - USAGE_RETENTION_MS)
        const newestDate = formatWallDate(wallTime + MAX_TIME_ZONE_SHIFT_MS)
        for (const [date, byteCount] of Object.entries(saved.bytesByDate)) {
            if (date > newestDate) {
                addUsage(formatWallDate(wallTime), byteCount)
            }
            if (date < oldestDate || date > newestDate) {
                delete saved.bytesByDate[date]
            }
        }
    }

    /** Records the bytes received since the last call, and recomputes the current period's usage. */
    function updateUsage() {
        const wallTime = toWall(clock.now())
        addUsage(formatWallDate(wallTime), uncountedBytes)
        uncountedBytes = 0
        pruneUsage(wallTime)
        saved.periodStart = formatWallDate(getPeriodBounds(saved.period, wallTime).start)
        const periodDates = Object.keys(saved.bytesByDate).filter((date) => date >= saved.periodStart)
        saved.usedBytes = sumOf(periodDates, (date) => saved.bytesByDate[date])
        allowedBytes = (saved.limitBytes ?? Infinity) - saved.usedBytes
        state.isSpent = allowedBytes <= 0
    }

    return {
        settle: updateUsage,
        remainingBytes: () => allowedBytes - uncountedBytes,
        nextResetAt: () => toInstant(getPeriodBounds(saved.period, toWall(clock.now())).end, clock.now()),

        count(byteCount) {
            uncountedBytes += byteCount
            const hasLimit = allowedBytes !== Infinity
            if (hasLimit && uncountedBytes >= Math.min(allowedBytes, MAX_UNCOUNTED_BYTES)) {
                updateUsage()
            }
        },

        /** An empty `amount` means no limit. */
        setLimit({ amount, unit }) {
            const limitBytes = amount.trim() === '' ? null : parseSize(amount, UNIT_BYTES[unit])
            if (limitBytes === 0) {
                throw new Failure('quota-zero')
            }
            saved.limitBytes = limitBytes
            updateUsage()
        },

        setPeriod(period) {
            saved.period = period
            updateUsage()
        },
    }
}
