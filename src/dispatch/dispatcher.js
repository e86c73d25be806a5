import { subscribe } from 'valtio/vanilla'
import { LIMIT } from '../constant.js'
import { isRunning } from '../download/task.js'
import { decide } from './rule.js'

/** The one loop that starts and stops transfers, to match the rule, whenever something that the rule reads has changed. */
export function startDispatcher(core) {
    const { download, queue, schedule, quota, sensor, settings } = core
    const { runner } = download
    const describeLine = () => `${sensor.state.network} ${settings.saved.speedLimit}`
    let line = describeLine()
    let isDue = false
    let isStopped = false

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
            .forEach(runner.stop)
        waits.forEach((wait, task) => {
            if (task.state !== wait.state || task.waitingFor !== wait.waitingFor) {
                download.update(task.id, wait)
            }
        })
        running.forEach((id) => runner.runningIds().length < LIMIT.runningTasks && runner.start(id))
        // Sockets on a network that has gone would only time out, and requests already sent know nothing of a new limit.
        if (line !== describeLine()) {
            line = describeLine()
            runner.reconnect()
        }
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
