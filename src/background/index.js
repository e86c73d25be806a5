import { proxy } from 'valtio/vanilla'
import { SECOND_MS } from '../constant.js'
import { isRunning } from '../download/task.js'
import { t } from '../locale/index.js'
import { sleep } from '../util/abort.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'
import { createTurns } from '../util/turns.js'
import { createAlarmKeeper } from './alarm.js'
import { readIncomingText } from './incoming-link.js'
import { createNotices } from './notices.js'
import { createServiceKeeper } from './service.js'

const SUSPENDED_ID = 'suspended'

/** Everything that happens outside the app's own screens: the service, alarms, notifications and links coming in. */
export function createBackground(core, { collections }) {
    const { clock, lifecycle, links, notifications, platform } = core.device
    const saved = proxy({ hasAskedToNotify: false, ...collections.background })
    /** `visit` is where a shared link or a tapped notification asks the screens to go. */
    const state = proxy({ canWakeExactly: true, visit: null })
    const notices = createNotices(core)
    const keepers = [notices.post, createAlarmKeeper(core, state), createServiceKeeper(core)]
    const inTurn = createTurns()
    const cleanUps = createCleanUps()
    const isDownloading = () => core.download.list().some(isRunning)

    // Downloads go on without a notification or an alarm, so a refusal of either stops nothing.
    const sync = (options) => Promise.all(keepers.map((keep) => inTurn(() => keep(options)).catch(() => {})))

    async function catchUp() {
        await core.sensor.refresh()
        core.quota.settle()
        core.schedule.catchUp()
        await sync({ isForced: true })
    }

    function noteTaskChange(change) {
        notices.noteChange(change)
        if (!saved.hasAskedToNotify) {
            saved.hasAskedToNotify = true
            notifications.requestPermission().then(
                () => sync({ isForced: true }),
                () => {},
            )
        }
    }

    /** iOS freezes the app soon after it leaves the screen, and its sockets do not survive that. */
    async function noteSuspension(stage) {
        if (stage === 'foreground') {
            core.download.runner.reconnect()
            await notifications.cancel(SUSPENDED_ID)
        } else if (isDownloading()) {
            await notifications.show({
                id: SUSPENDED_ID,
                title: t('notification.suspended'),
                body: t('settings.iosBackground'),
                taskId: null,
            })
        }
    }

    const noteStage = (stage) => Promise.allSettled([catchUp().then(core.save), platform === 'ios' && noteSuspension(stage)])

    function noteTap({ action, taskId }) {
        if (action === 'pause-all') {
            core.download.pause(core.download.list().map(({ id }) => id))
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
            while (isDownloading()) {
                await sleep(clock, SECOND_MS)
            }
            await sync()
            await core.save()
        },

        start() {
            cleanUps.add(
                core.download.changes.subscribe(noteTaskChange),
                core.download.runner.onBusy(sync),
                lifecycle.subscribe(noteStage),
                notifications.subscribe(noteTap),
                links.subscribe((text) => (state.visit = { text: readIncomingText(text) })),
                repeatEvery(clock, SECOND_MS, sync),
            )
            sync({ isForced: true })
        },
        stop: cleanUps.run,
    }
}
