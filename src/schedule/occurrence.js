import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constant.js'
import { MAX_TIME_ZONE_SHIFT_MS, msIntoDay, startOfWallDay, weekdayOf } from '../util/wall-time.js'

// All times here are wall times, so a schedule follows local time through DST and time zone changes. Starts up to
// `handledUntil` have been processed, which keeps a repeated hour from triggering one twice.

const DAY_OFFSETS = Array.from({ length: 8 }, (_, index) => index)
const DST_SHIFT_MS = HOUR_MS

export const isRepeating = ({ repeatDays }) => repeatDays.length > 0

/** Returns the starts within a week of `wallTime`'s day, nearest first. `direction` is 1 (future) or -1 (past). */
function listStarts(schedule, wallTime, direction) {
    const startOfToday = startOfWallDay(wallTime) + msIntoDay(schedule.startAt)
    return DAY_OFFSETS.map((dayOffset) => startOfToday + direction * dayOffset * DAY_MS).filter(
        (start) => !isRepeating(schedule) || schedule.repeatDays.includes(weekdayOf(start)),
    )
}

const findLatestStart = (schedule, wallTime) => listStarts(schedule, wallTime, -1).find((start) => start <= wallTime)

/** A run ends at the first `stopAt` after `startedAt`, which is on the next day for a window across midnight. */
export function createRun({ stopAt }, startedAt) {
    if (!stopAt) {
        return { startedAt, stopsAt: null }
    }
    const sameDayStop = startOfWallDay(startedAt) + msIntoDay(stopAt)
    return { startedAt, stopsAt: sameDayStop > startedAt ? sameDayStop : sameDayStop + DAY_MS }
}

/** Applies an edited `stopAt` to `run`. A stop time that has already passed in this window ends the run. */
export const rescheduleRun = (schedule, run, wallTime) =>
    createRun(schedule, Math.max(run.startedAt ?? -Infinity, findLatestStart(schedule, wallTime)))

/** Returns the fields of a schedule that waits for its first start. A start in the current minute still counts. */
export const createInitialTiming = (wallTime) => ({
    handledUntil: wallTime - MINUTE_MS,
    hasHadItsTurn: false,
    isMissed: false,
    run: null,
})

/** Returns the next unprocessed start, or null for a one-time schedule whose start has passed. */
export function nextStart(schedule) {
    const { handledUntil } = schedule
    return schedule.hasHadItsTurn ? null : listStarts(schedule, handledUntil, 1).find((start) => start > handledUntil)
}

/** Returns the field changes that bring `schedule` up to `wallTime`. While `run` is set, its target may download. */
export function getTimingChanges(schedule, wallTime) {
    const { handledUntil, run } = schedule
    const wasClockCorrected = handledUntil > wallTime + MAX_TIME_ZONE_SHIFT_MS
    // After a move west the local time can precede the window, which would otherwise stay open through the daytime.
    const isBeforeWindow = Boolean(run?.stopsAt) && wallTime < run.startedAt - DST_SHIFT_MS
    if (wasClockCorrected || isBeforeWindow) {
        return createInitialTiming(wallTime)
    }
    const dueStart = nextStart(schedule)
    if (dueStart !== null && dueStart <= wallTime) {
        const dueRun = createRun(schedule, isRepeating(schedule) ? findLatestStart(schedule, wallTime) : dueStart)
        // A night job must not spend daytime data.
        const isMissed = dueRun.stopsAt !== null && dueRun.stopsAt <= wallTime
        return { handledUntil: wallTime, hasHadItsTurn: !isRepeating(schedule), isMissed, run: isMissed ? null : dueRun }
    }
    return run?.stopsAt && run.stopsAt <= wallTime ? { run: null } : {}
}
