import notifee from 'react-native-notify-kit'
import { createTurns } from '../util/turns.js'
import { lifecycle } from './sensors.js'
import { createServiceChannel, describeProgress } from './service-notification.js'

/** Android's foreground service. It runs while its status is not null, and while a job passed to `holdDuring` is pending. */
export function createService() {
    const runSerially = createTurns()
    const taskResolvers = []
    const stopResolvers = []
    let requestedStatus = null
    let holdCount = 0
    let isStarted = false
    let hasTimedOut = false

    async function startOrUpdateService(status) {
        await createServiceChannel()
        try {
            await notifee.displayNotification(describeProgress(status))
            isStarted = true
        } catch {
            // Android refuses a start from the background. The next status, or the next foreground event, retries it.
        }
    }

    async function stopService() {
        // A stop command would start a service that is not running.
        if (taskResolvers.length > 0) {
            await notifee.stopForegroundService()
            taskResolvers.splice(0).forEach((resolve) => resolve())
        }
        isStarted = false
        stopResolvers.splice(0).forEach((resolve) => resolve())
    }

    async function applyRequestedStatus() {
        if (requestedStatus && !hasTimedOut) {
            await startOrUpdateService(requestedStatus)
        } else if (!requestedStatus && holdCount === 0) {
            await stopService()
        }
    }

    const syncService = () => runSerially(applyRequestedStatus)

    lifecycle.subscribe((state) => {
        if (state === 'foreground') {
            hasTimedOut = false
            syncService()
        }
    })

    return {
        setStatus(status) {
            requestedStatus = status
            return syncService()
        },
        async holdDuring(job) {
            holdCount++
            try {
                await job()
            } finally {
                holdCount--
                await syncService()
            }
        },
        /** The service's headless task. JavaScript timers run in the background only until it resolves. */
        runTask() {
            isStarted = true
            const task = new Promise((resolve) => taskResolvers.push(resolve))
            syncService()
            return task
        },
        async waitUntilStopped() {
            if (isStarted) {
                await new Promise((resolve) => stopResolvers.push(resolve))
            }
        },
        /** Android has stopped the service after six hours, and refuses a restart until the app has been in the foreground. */
        handleTimeout() {
            hasTimedOut = true
        },
    }
}
