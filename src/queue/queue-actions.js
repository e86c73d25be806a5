import { LIMIT } from '../constant.js'
import { isRunning } from '../download/task.js'
import { readFields } from '../input/fields.js'
import { parseName } from '../input/name.js'
import { checkWithin } from '../input/number.js'

export const CONCURRENCY = { min: 1, max: LIMIT.runningTasks }

export function createQueueActions(core, queues) {
    /** Moves tasks to the end of a queue, or out of any when `queueId` is null. */
    function assign(ids, queueId) {
        const target = queues.get(queueId)
        const moving = new Set(ids.filter((id) => core.download.get(id).queueId !== (target?.id ?? null)))
        for (const queue of moving.size > 0 ? queues.saved.items : []) {
            queue.order = [...queue.order.filter((id) => !moving.has(id)), ...(queue === target ? moving : [])]
        }
        moving.forEach((id) => core.download.update(id, { queueId: target?.id ?? null }))
    }

    /** Whether the queue itself, or one of its schedules, keeps its tasks from running. */
    function isQueueBlocked(id) {
        const schedules = core.schedule.listEnabledForTarget(id)
        const allowsRun = ({ run, wifiOnly }) => run && (!wifiOnly || core.sensor.state.network === 'wifi')
        return !queues.get(id).active || (schedules.length > 0 && !schedules.some(allowsRun))
    }

    /** Pauses the queue's tasks that nothing else would keep from starting. A task's own schedule still applies. */
    function pauseBlockedTasks(queueId) {
        const pendingSchedules = core.schedule.saved.items.filter(({ enabled, run }) => enabled && !run)
        const scheduledIds = new Set(pendingSchedules.map(({ targetId }) => targetId))
        const isBlocked = (task) => task.queueId === queueId && !isRunning(task) && !scheduledIds.has(task.id)
        const blockedTasks = core.download.list().filter(isBlocked)
        core.download.pause(blockedTasks.map(({ id }) => id))
    }

    return {
        assign,

        save({ id, name, labelId = null, maxConcurrent = 1 }) {
            const fields = readFields({
                name: () => parseName(name, queues.othersThan(id)),
                maxConcurrent: () => checkWithin(maxConcurrent, CONCURRENCY, 'concurrency'),
            })
            return queues.put(id, { ...fields, labelId }, { order: [], active: true })
        },

        /** Puts `ids` in that order, in the places they hold now. Finished and private tasks keep theirs. */
        reorder(id, ids) {
            const queue = queues.get(id)
            const inQueue = new Set(queue.order)
            const moved = new Set(ids.filter((taskId) => inQueue.has(taskId)))
            const next = moved.values()
            queue.order = queue.order.map((taskId) => (moved.has(taskId) ? next.next().value : taskId))
        },

        /** Starts it now, also where a schedule would have it wait. */
        activate(id) {
            queues.get(id).active = true
            core.schedule.startTargetNow(id)
        },

        deactivate(id) {
            queues.get(id).active = false
        },

        /** Its tasks stay in the list. Those that it was blocking are paused, so that they do not all start. */
        remove(id) {
            if (isQueueBlocked(id)) {
                pauseBlockedTasks(id)
            }
            assign(queues.get(id).order.filter(core.download.get), null)
            core.schedule.forgetTargets([id])
            queues.removeWhere((queue) => queue.id === id)
        },

        /** A task and its queue are saved apart, so a kill can leave them disagreeing. The task is believed. */
        reconcile() {
            const tasks = core.download.list()
            for (const queue of queues.saved.items) {
                const members = tasks.filter(({ queueId }) => queueId === queue.id).map(({ id }) => id)
                const order = [
                    ...new Set([...queue.order.filter((id) => core.download.get(id)?.queueId === queue.id), ...members]),
                ]
                if (order.join() !== queue.order.join()) {
                    queue.order = order
                }
            }
        },
    }
}
