import { t } from '../locale/index.js'

const REMINDER_ID = 'reminder'

/** Gives the function that sets one alarm for the next schedule or quota reset, or a reminder where none is allowed. */
export function createAlarmKeeper(core, state) {
    const { background, notifications } = core.device
    let planned = null

    return async ({ isForced = false } = {}) => {
        if (isForced) {
            state.canWakeExactly = await background.canWakeExactly()
        }
        const isQuotaHolding =
            core.quota.state.isSpent && core.download.list().some(({ waitingFor }) => waitingFor === 'quota')
        const at = Math.min(core.schedule.nextStartAt(), isQuotaHolding ? core.quota.nextResetAt() : Infinity)
        if (planned === `${at} ${state.canWakeExactly}`) {
            return
        }
        planned = `${at} ${state.canWakeExactly}`
        const due = at === Infinity ? null : { at, title: t('notification.due') }
        await background.wakeAt(due && state.canWakeExactly ? { ...due, body: t('notification.starting') } : null)
        await (due && !state.canWakeExactly
            ? notifications.show({ ...due, id: REMINDER_ID, body: t('notification.tapToStart'), taskId: null })
            : notifications.cancel(REMINDER_ID))
    }
}
