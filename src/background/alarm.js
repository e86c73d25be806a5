import { t } from '../locale/index.js'

const REMINDER_ID = 'reminder'

function getNextWakeTime({ download, quota, schedule }) {
    const isWaitingForQuota = quota.state.isSpent && download.list().some(({ waitingFor }) => waitingFor === 'quota')
    return Math.min(schedule.nextStartAt(), isWaitingForQuota ? quota.nextResetAt() : Infinity)
}

/**
 * Returns a function that sets one exact alarm for the next schedule start or quota reset, or a reminder notification where
 * exact alarms are not allowed. `isForced` sets it again, because the system drops either while its permission is missing.
 */
export function createAlarmUpdater(core, state) {
    const { background, notifications } = core.device
    let scheduledAt = null

    return async function updateAlarm({ isForced = false } = {}) {
        if (isForced) {
            state.canWakeExactly = await background.canWakeExactly()
            scheduledAt = null
        }
        const at = getNextWakeTime(core)
        if (at === scheduledAt) {
            return
        }
        const alarm = at === Infinity ? null : { at, title: t('notification.due') }
        await background.wakeAt(alarm && state.canWakeExactly ? { ...alarm, body: t('notification.starting') } : null)
        await (alarm && !state.canWakeExactly
            ? notifications.show({ ...alarm, id: REMINDER_ID, body: t('notification.tapToStart'), taskId: null })
            : notifications.cancel(REMINDER_ID))
        scheduledAt = at
    }
}
