import { proxy } from 'valtio/vanilla'
import { SECOND_MS } from '../constant.js'
import { isUnfinished, losesProgressOnPause } from '../download/task.js'
import { t } from '../locale/index.js'
import { sleep } from '../util/abort.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'
import { createTurns } from '../util/turns.js'
import { createAlarmUpdater } from './alarm.js'
import { readIncomingText } from './incoming-link.js'
import { createNotices } from './notices.js'
import { createServiceUpdater, hasActiveTransfers } from './service.js'

const NOT_PAUSED_ID = 'not-paused'
const SUSPENDED_ID = 'suspended'

/** Everything that happens outside the app's own screens: the service, alarms, notifications and links coming in. */
export function createBackground(core, { collections }) {
    const { clock, lifecycle, links, notifications, platform } = core.device
    const saved = proxy({ hasAskedToNotify: false, ...collections.background })
    /** `visit` is where a shared link or a tapped notification asks the screens to go. */
    const state = proxy({ canWakeExactly: true, visit: null })
    const notices = createNotices(core)
    const updateAlarm = createAlarmUpdater(core, state)
    const updaters = [notices.post, updateAlarm, createServiceUpdater(core, { beforeStop: flushPendingWork })]
    const runSerially = createTurns()
    const cleanUps = createCleanUps()

    // Downloads continue without a notification or an alarm, so a failed update does not block the others.
    const sync = (options) => Promise.all(updaters.map((update) => runSerially(() => update(options)).catch(() => {})))

    function flushPendingWork() {
        core.quota.settle()
        return Promise.allSettled([notices.post(), updateAlarm(), core.save()])
    }

    async function catchUp() {
        await core.sensor.refresh()
        core.quota.settle()
        core.schedule.catchUp()
        await sync({ isForced: true })
    }

    function handleTaskChange(change) {
        notices.noteChange(change)
        if (!saved.hasAskedToNotify && change.task && isUnfinished(change.task)) {
            saved.hasAskedToNotify = true
            notifications.requestPermission().then(
                () => sync({ isForced: true }),
                () => {},
            )
        }
    }

    /** iOS freezes the app soon after it leaves the screen, and its sockets do not survive that. */
    async function handleSuspension(stage) {
        if (stage === 'foreground') {
            core.download.runner.reconnect()
            await notifications.cancel(SUSPENDED_ID)
        } else if (hasActiveTransfers(core)) {
            await notifications.show({
                id: SUSPENDED_ID,
                title: t('notification.suspended'),
                body: t('settings.iosBackground'),
                taskId: null,
            })
        }
    }

    // The save comes first, because Android stops the timer of a pending one as soon as the app is in the background.
    const handleLifecycleChange = (stage) =>
        Promise.allSettled([core.save(), catchUp().then(core.save), platform === 'ios' && handleSuspension(stage)])

    /** A notification cannot ask for confirmation, so a task that would lose its progress keeps running. */
    function pauseResumableTasks() {
        const tasks = core.download.list()
        core.download.pause(tasks.filter((task) => !losesProgressOnPause(task)).map(({ id }) => id))
        if (tasks.some(losesProgressOnPause)) {
            const notification = {
                id: NOT_PAUSED_ID,
                title: t('notification.notPaused'),
                body: t('notification.notPausedBody'),
                taskId: null,
            }
            notifications.show(notification).catch(() => {})
        }
    }

    function handleNotificationPress({ action, taskId }) {
        if (action === 'pause-all') {
            pauseResumableTasks()
        } else {
            state.visit = { taskId }
        }
    }

    return {
        saved,
        state,

        takeVisit() {
            const { visit } = state
            state.visit = null
            return visit
        },

        /** For an alarm or the periodic task: starts what is due, and resolves when nothing is left running. */
        async wake() {
            await catchUp()
            while (hasActiveTransfers(core)) {
                await sleep(clock, SECOND_MS)
            }
            await sync()
            await core.save()
        },

        start() {
            cleanUps.add(
                core.download.changes.subscribe(handleTaskChange),
                core.download.runner.onBusy(sync),
                lifecycle.subscribe(handleLifecycleChange),
                notifications.subscribe(handleNotificationPress),
                links.subscribe((text) => (state.visit = { text: readIncomingText(text) })),
                repeatEvery(clock, SECOND_MS, sync),
            )
            sync({ isForced: true })
        },
        stop: cleanUps.run,
    }
}
