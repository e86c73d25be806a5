import { subscribe } from 'valtio/vanilla'
import { LIMIT } from '../constant.js'
import { isRunning } from '../download/task.js'
import { decide } from './rule.js'

/** The one loop that starts and stops transfers, to match the rule, whenever something that the rule reads has changed. */
export function startDispatcher(core) {
    const { download, queue, schedule, quota, sensor, settings } = core
    const { runner } = download
    const getConnectionKey = () => `${sensor.state.connectionId} ${settings.saved.speedLimit}`
    let connectionKey = getConnectionKey()
    let isDue = false
    let isStopped = false

    function stopTask(id) {
        runner.stop(id)
        // The rule gives running tasks priority, so a removed task that Undo restores must not count as one.
        if (download.get(id).removal && isRunning(download.get(id))) {
            download.update(id, { state: 'pending' })
        }
    }

    function dispatch() {
        isDue = false
        if (isStopped) {
            return
        }
        const { running, waits } = decide({
            tasks: download.list(),
            queues: queue.saved.items,
            schedules: schedule.saved.items,
            conditions: { ...sensor.state, wifiOnly: settings.saved.wifiOnly, isQuotaSpent: quota.state.isSpent },
        })
        runner
            .runningIds()
            .filter((id) => !running.includes(id) && download.get(id).state !== 'completed')
            .forEach(stopTask)
        waits.forEach((wait, task) => {
            if (task.state !== wait.state || task.waitingFor !== wait.waitingFor) {
                download.update(task.id, wait)
            }
        })
        // Sockets on a network that has gone would only time out, and requests already sent know nothing of a new limit.
        if (connectionKey !== getConnectionKey()) {
            connectionKey = getConnectionKey()
            runner.reconnect()
        }
        running.forEach((id) => runner.runningIds().length < LIMIT.runningTasks && runner.start(id))
    }

    function requestDispatch() {
        if (!isDue) {
            isDue = true
            Promise.resolve().then(dispatch)
        }
    }

    const watched = [download.state.tasks, queue.saved, schedule.saved, quota.state, sensor.state, settings.saved]
    const unsubscribes = [
        ...watched.map((state) => subscribe(state, requestDispatch, true)),
        runner.onFreed(requestDispatch),
    ]
    dispatch()

    /** Stops every transfer cleanly. Their tasks carry on at the next start. */
    return async function stop() {
        isStopped = true
        unsubscribes.forEach((unsubscribe) => unsubscribe())
        await Promise.all(runner.runningIds().map(runner.stop))
        download
            .list()
            .filter(isRunning)
            .forEach(({ id }) => download.update(id, { state: 'paused' }))
    }
}
