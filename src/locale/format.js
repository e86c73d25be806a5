import { DAY_MS } from '../constant.js'
import { isOwnRef } from '../file/ref.js'
import { startOfWallDay, timeOfWall, weekdayOf } from '../util/wall-time.js'
import { t } from './index.js'
import { formatBytes } from './size.js'

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0]

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ')

/** "2.5 of 3.9 GB", or just the first amount while the total is unknown. */
export function formatShare(doneBytes, totalBytes) {
    if (totalBytes === null) {
        return formatBytes(doneBytes)
    }
    const [done, total] = [formatBytes(doneBytes), formatBytes(totalBytes)]
    const [amount, unit] = done.split(' ')
    return t('format.share', { done: total.endsWith(` ${unit}`) || doneBytes === 0 ? amount : done, total })
}

export function formatDuration(seconds) {
    const minutes = Math.round(seconds / 60)
    if (seconds <= 59) {
        return t('format.seconds', { seconds: Math.max(1, Math.ceil(seconds)) })
    }
    if (minutes >= 48 * 60) {
        return t('format.days', { days: Math.round(minutes / 60 / 24) })
    }
    return minutes < 60
        ? t('format.minutes', { minutes })
        : t('format.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
}

export const formatCountdown = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

/** "today at 01:00", for a wall time within a week of `wallNow`. */
export function formatWhen(wall, wallNow) {
    const daysAway = (startOfWallDay(wall) - startOfWallDay(wallNow)) / DAY_MS
    const day = [t('format.today'), t('format.tomorrow')][daysAway] ?? t(`day.long.${weekdayOf(wall)}`)
    return t('format.when', { day, time: timeOfWall(wall) })
}

export function formatDays(repeatDays) {
    const places = WEEK_FROM_MONDAY.flatMap((day, place) => (repeatDays.includes(day) ? [place] : []))
    const names = places.map((place) => t(`day.short.${WEEK_FROM_MONDAY[place]}`))
    if (names.length % 7 === 0) {
        return names.length === 0 ? t('format.once') : t('format.daily')
    }
    const isUnbroken = names.length > 2 && places.at(-1) - places[0] === names.length - 1
    return isUnbroken ? t('format.span', { from: names[0], to: names.at(-1) }) : names.join(', ')
}

export const formatFolder = (place) => (isOwnRef(place.ref) ? t('storage.appFolder') : place.name)

export const formatPlace = (place) => `${t(`storage.${place.volume}`)} / ${formatFolder(place)}`

export function formatPortion({ unit, from, to }) {
    const format = (bound) => (unit === 'percent' ? `${bound}%` : formatBytes(bound))
    return t('format.span', { from: format(from), to: to === null ? t('format.end') : format(to) })
}
