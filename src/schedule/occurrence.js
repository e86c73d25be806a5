import { DAY_MS } from '../constant.js'
import { msIntoDay, startOfWallDay, weekdayOf } from '../util/wall-time.js'

// All times here are wall times, so a schedule follows the clock on the wall through clock changes and time zones. Starts
// up to `handledUntil` have been dealt with, which is what keeps a repeated hour from starting one twice.

const DAYS_AROUND = Array.from({ length: 8 }, (_, index) => index)

export const repeats = ({ repeatDays }) => repeatDays.length > 0

function startsFrom(schedule, wall, direction) {
    return DAYS_AROUND.map((days) => startOfWallDay(wall) + direction * days * DAY_MS + msIntoDay(schedule.startAt)).filter(
        (start) => !repeats(schedule) || schedule.repeatDays.includes(weekdayOf(start)),
    )
}

/** The first stop time after `wall`, which is on the next day for a window across midnight. */
export function stopAfter({ stopAt }, wall) {
    const stop = stopAt && startOfWallDay(wall) + msIntoDay(stopAt)
    return stopAt && (stop > wall ? stop : stop + DAY_MS)
}

/** The next start that has not been dealt with, or null for a one-off that has had its turn. */
export function nextStart(schedule) {
    const { handledUntil } = schedule
    return schedule.hasHadItsTurn ? null : startsFrom(schedule, handledUntil, 1).find((start) => start > handledUntil)
}

/** The changes that bring a schedule up to `wall`. While `run` is set, its target may download. */
export function advance(schedule, wall) {
    if (schedule.handledUntil > wall + 2 * DAY_MS) {
        // The clock was wrong and has been put right.
        return { handledUntil: wall, run: null }
    }
    const due = nextStart(schedule)
    if (due !== null && due <= wall) {
        const start = repeats(schedule) ? startsFrom(schedule, wall, -1).find((each) => each <= wall) : due
        const stopsAt = stopAfter(schedule, start)
        // A night job must not spend daytime data.
        const isMissed = stopsAt !== null && stopsAt <= wall
        return { handledUntil: wall, hasHadItsTurn: !repeats(schedule), isMissed, run: isMissed ? null : { stopsAt } }
    }
    return schedule.run?.stopsAt && schedule.run.stopsAt <= wall ? { run: null } : {}
}
