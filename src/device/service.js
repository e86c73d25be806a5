import notifee from 'react-native-notify-kit'
import { createTurns } from '../util/turns.js'
import { lifecycle } from './sensors.js'
import { createServiceChannel, describeProgress } from './service-notification.js'

/** Android's foreground service. It runs while the core wants it, and while a job passed to `holdDuring` lasts. */
export function createService() {
    const inTurn = createTurns()
    const taskEnders = []
    let wantedStatus = null
    let holdCount = 0
    let isOutOfTime = false

    async function startOrUpdate(status) {
        await createServiceChannel()
        // Android refuses a start from the background. The next call, or the next return to the app, tries again.
        await notifee.displayNotification(describeProgress(status)).catch(() => {})
    }

    async function applyWishes() {
        if (wantedStatus && !isOutOfTime) {
            await startOrUpdate(wantedStatus)
            return
        }
        if (wantedStatus || holdCount > 0 || taskEnders.length === 0) {
            return
        }
        await notifee.stopForegroundService()
        taskEnders.splice(0).forEach((end) => end())
    }

    const settle = () => inTurn(applyWishes)

    lifecycle.subscribe((state) => {
        if (state === 'foreground') {
            isOutOfTime = false
            settle()
        }
    })

    return {
        want(status) {
            wantedStatus = status
            return settle()
        },
        async holdDuring(job) {
            holdCount++
            try {
                await job()
            } finally {
                holdCount--
                await settle()
            }
        },
        /** The service's headless task. JavaScript timers run in the background only until it resolves. */
        runTask() {
            const ended = new Promise((resolve) => taskEnders.push(resolve))
            settle()
            return ended
        },
        /** Android has stopped the service after six hours, and allows no other until the app has been on the screen. */
        noteTimeout() {
            isOutOfTime = true
        },
    }
}
