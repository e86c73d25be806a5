import { formatDays, formatWhen, joinFacts } from '../../locale/format.js'
import { t } from '../../locale/index.js'
import { nextStart } from '../../schedule/occurrence.js'

export function describeTimes({ startAt, stopAt, repeatDays, wifiOnly }) {
    return joinFacts(
        stopAt ? t('format.span', { from: startAt, to: stopAt }) : startAt,
        formatDays(repeatDays),
        wifiOnly && t('schedules.wifi'),
    )
}

export function describeNextRun(schedule, wallNow) {
    if (!schedule.enabled || schedule.run) {
        return schedule.run ? t('schedules.running') : t('schedules.off')
    }
    const next = nextStart(schedule) !== null && t('schedules.next', { when: formatWhen(nextStart(schedule), wallNow) })
    return joinFacts(schedule.isMissed && t('schedules.missed'), next) || t('schedules.ended')
}
