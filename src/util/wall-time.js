import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constant.js'

// A wall time is what the clock on the wall shows, counted in milliseconds as if it were UTC. Every day has 24 hours in it,
// and turning an instant into one is never ambiguous. Engines differ on the other direction, so it is decided here.

// UTC offsets range from -12 to +14 hours.
export const MAX_TIME_ZONE_SHIFT_MS = 26 * HOUR_MS

const offsetAt = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS

export const toWall = (instant) => instant + offsetAt(instant)

/** The first instant from `now` on at which the wall clock shows `wall`, or has jumped past it. */
export function toInstant(wall, now) {
    let instant = Math.min(wall - offsetAt(wall - DAY_MS), wall - offsetAt(wall + DAY_MS))
    while (toWall(Math.max(instant, now)) < wall) {
        instant += MINUTE_MS
    }
    return Math.max(instant, now)
}

export const startOfWallDay = (wall) => Math.floor(wall / DAY_MS) * DAY_MS

export const weekdayOf = (wall) => new Date(wall).getUTCDay()

export const formatWallDate = (wall) => new Date(wall).toISOString().slice(0, 10)

export const timeOfWall = (wall) => new Date(wall).toISOString().slice(11, 16)

export const msIntoDay = (time) => Date.parse(`1970-01-01T${time}:00Z`)
