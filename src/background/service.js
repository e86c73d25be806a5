import { isRunning, sizeOf } from '../download/task.js'
import { t } from '../locale/index.js'
import { formatSpeed } from '../locale/size.js'
import { sumOf } from '../util/list.js'

// The service cannot be started from the background, so it stays up for waits that can end at any moment.
const SHORT_WAITS = ['network', 'wifi', 'battery']

/** What the service's notification says, or null when there is no need for one. It holds no file's name. */
function describeService({ download, storage }) {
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
    if (storage.isWriting()) {
        return { title: t('notification.writing'), body: t('notification.writingBody'), fraction: null, pauseLabel: null }
    }
    const waiting = download.list().filter(({ waitingFor }) => SHORT_WAITS.includes(waitingFor))
    const body = waiting.length > 0 && t(`waiting.${waiting[0].waitingFor}`)
    return body ? { title: t('notification.waiting', { count: waiting.length }), body, fraction: null, pauseLabel } : null
}

/** A transfer outlasts its task's `running` state while it flushes, and the next task may start only when it has ended. */
export const hasActiveTransfers = ({ download }) =>
    download.runner.runningIds().length > 0 || download.list().some(isRunning)

/**
 * Returns a function that starts, updates or stops the foreground service to match the downloads. Timers stop with the
 * service, so `beforeStop` must complete any work that is waiting for one.
 */
export function createServiceUpdater(core, { beforeStop }) {
    const { background } = core.device
    const isServiceNeeded = () => hasActiveTransfers(core) || describeService(core) !== null
    let shownStatusJson = null

    async function stopService() {
        await beforeStop()
        // A task may have started meanwhile, and Android would refuse to restart the service from the background.
        if (!isServiceNeeded()) {
            await background.release()
            shownStatusJson = null
        }
    }

    return async function updateService({ isForced = false } = {}) {
        const status = describeService(core)
        if (status && (isForced || JSON.stringify(status) !== shownStatusJson)) {
            shownStatusJson = JSON.stringify(status)
            await background.keepAwake(status)
        } else if (!status && shownStatusJson !== null && !hasActiveTransfers(core)) {
            await stopService()
        }
    }
}
