import { isRunning, sizeOf } from '../download/task.js'
import { t } from '../locale/index.js'
import { formatSpeed } from '../locale/size.js'
import { sumOf } from '../util/list.js'

// The service cannot be started from the background, so it stays up for waits that can end at any moment.
const SHORT_WAITS = ['network', 'wifi', 'battery']

/** What the service's notification says, or null when there is no need for one. It holds no file's name. */
export function describeService({ download }) {
    const running = download
        .list()
        .filter(isRunning)
        .map((task) => ({ ...task, ...download.state.progress[task.id] }))
    const pauseLabel = t('downloads.pauseAll')
    if (running.length > 0) {
        const isMeasurable = running.every(sizeOf)
        return {
            title: t('notification.running', { count: running.length }),
            body: formatSpeed(download.state.totals.speed),
            fraction: isMeasurable
                ? sumOf(running, ({ downloadedBytes }) => downloadedBytes) / sumOf(running, sizeOf)
                : null,
            pauseLabel,
        }
    }
    const waiting = download.list().filter(({ waitingFor }) => SHORT_WAITS.includes(waitingFor))
    const body = waiting.length > 0 && t(`waiting.${waiting[0].waitingFor}`)
    return body ? { title: t('notification.waiting', { count: waiting.length }), body, fraction: null, pauseLabel } : null
}

/** Gives the function that brings the foreground service in line with the downloads. */
export function createServiceKeeper(core) {
    const { background } = core.device
    let shown = 'null'

    return async ({ isForced = false } = {}) => {
        const wanted = describeService(core)
        if (JSON.stringify(wanted) === shown && !(isForced && wanted)) {
            return
        }
        shown = JSON.stringify(wanted)
        if (wanted) {
            return background.keepAwake(wanted)
        }
        // Timers stop with the service, and with them any save that is still due.
        core.quota.settle()
        await core.save().finally(background.release)
    }
}
