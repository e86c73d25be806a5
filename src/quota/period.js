import { DAY_MS } from '../constant.js'
import { startOfWallDay, weekdayOf } from '../util/wall-time.js'

export const PERIODS = ['day', 'week', 'month']

/** Returns the wall times at which the period containing `wallTime` starts and ends. A week starts on Monday. */
export function getPeriodBounds(period, wallTime) {
    const today = startOfWallDay(wallTime)
    if (period === 'month') {
        const [year, month] = [new Date(today).getUTCFullYear(), new Date(today).getUTCMonth()]
        return { start: Date.UTC(year, month), end: Date.UTC(year, month + 1) }
    }
    const start = period === 'week' ? today - ((weekdayOf(today) + 6) % 7) * DAY_MS : today
    return { start, end: start + (period === 'week' ? 7 : 1) * DAY_MS }
}
