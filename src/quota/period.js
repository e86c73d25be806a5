import { DAY_MS } from '../constant.js'
import { startOfWallDay, toWall, weekdayOf } from '../util/wall-time.js'

export const PERIODS = ['day', 'week', 'month']

/** The wall times at which the period around `instant` starts and ends. A week starts on Monday. */
export function periodAround(period, instant) {
    const today = startOfWallDay(toWall(instant))
    if (period === 'month') {
        const [year, month] = [new Date(today).getUTCFullYear(), new Date(today).getUTCMonth()]
        return { start: Date.UTC(year, month), end: Date.UTC(year, month + 1) }
    }
    const start = period === 'week' ? today - ((weekdayOf(today) + 6) % 7) * DAY_MS : today
    return { start, end: start + (period === 'week' ? 7 : 1) * DAY_MS }
}

/** The local date on which that period began. */
export const periodStartOf = (period, instant) => new Date(periodAround(period, instant).start).toISOString().slice(0, 10)
