import { LIMIT } from '../constant.js'
import { isRunning, wantsToRun } from '../download/task.js'

const waiting = (state, waitingFor, pauseReason = null) => ({ state, waitingFor, pauseReason })

const WAIT = {
    slot: waiting('queued', 'slot'),
    turn: waiting('queued', 'turn'),
    stoppedQueue: waiting('queued', 'queue'),
    scheduleStart: waiting('scheduled', 'schedule'),
    scheduleStop: waiting('paused', 'schedule', 'schedule'),
    network: waiting('paused', 'network', 'network'),
    wifi: waiting('paused', 'wifi', 'network'),
    battery: waiting('paused', 'battery', 'battery'),
    quota: waiting('paused', 'quota', 'quota'),
}

const hasStarted = (task) => isRunning(task) || task.state === 'paused'

function findNetworkHold({ network, wifiOnly, isQuotaSpent }) {
    if (isQuotaSpent) {
        return WAIT.quota
    }
    if (network === 'none') {
        return WAIT.network
    }
    return wifiOnly && network !== 'wifi' ? WAIT.wifi : null
}

/** For each scheduled queue or task: 'closed', 'wifi' while it may run on Wi-Fi only, or 'open'. */
function findGates(schedules) {
    const gates = new Map()
    for (const { targetId, run, wifiOnly } of schedules.filter(({ enabled }) => enabled)) {
        if (gates.get(targetId) !== 'open' && (run || !gates.has(targetId))) {
            gates.set(targetId, !run ? 'closed' : wifiOnly ? 'wifi' : 'open')
        }
    }
    return gates
}

/** Oldest first, except that a queue's tasks take their places in the queue's own order. */
function lineUp(tasks, queuesById) {
    const byId = new Map(tasks.map((task) => [task.id, task]))
    const lines = new Map()
    for (const queue of queuesById.values()) {
        lines.set(queue.id, queue.order.filter((id) => byId.get(id)?.queueId === queue.id).values())
    }
    return tasks.map((task) => byId.get(lines.get(task.queueId)?.next().value) ?? task)
}

/**
 * The one rule for what runs now. It gives the ids that run, and for every other task that wants to, the `state`,
 * `pauseReason` and `waitingFor` that say why not. A running task keeps its slot, so reordering acts when one frees.
 */
export function decide({ tasks, queues, schedules, conditions }) {
    const queuesById = new Map(queues.map((queue) => [queue.id, queue]))
    const gates = findGates(schedules)
    const networkHold = findNetworkHold(conditions)
    const slotsByQueue = new Map()
    const running = []
    const waits = new Map()
    let slots = 0

    /** A hold that is the task's own, and so gives its slot to another. */
    function findOwnHold(task, queue) {
        const taskGate = gates.get(task.id)
        const queueGate = gates.get(task.queueId)
        if (!task.skipsSchedule && (taskGate === 'closed' || queueGate === 'closed')) {
            return hasStarted(task) ? WAIT.scheduleStop : WAIT.scheduleStart
        }
        if (queue && !queue.active) {
            return WAIT.stoppedQueue
        }
        return (taskGate === 'wifi' || queueGate === 'wifi') && conditions.network !== 'wifi' ? WAIT.wifi : null
    }

    function takeSlot(queue) {
        const queueSlots = queue ? (slotsByQueue.get(queue) ?? 0) : 0
        if (queue && queueSlots >= queue.maxConcurrent) {
            return WAIT.turn
        }
        if (slots >= LIMIT.runningTasks) {
            return WAIT.slot
        }
        slots++
        slotsByQueue.set(queue, queueSlots + 1)
        return null
    }

    function findWait(task) {
        const queue = queuesById.get(task.queueId)
        const ownHold = task.state === 'verifying' ? null : findOwnHold(task, queue)
        if (ownHold) {
            return ownHold
        }
        // Joining and hashing use no data.
        const sharedHold = (task.isFetched ? null : networkHold) ?? (conditions.isBatteryLow ? WAIT.battery : null)
        const slotWait = takeSlot(queue)
        return slotWait && !(sharedHold && hasStarted(task)) ? slotWait : sharedHold
    }

    const line = lineUp(tasks.filter(wantsToRun), queuesById)
    for (const task of [...line.filter(isRunning), ...line.filter((task) => !isRunning(task))]) {
        const wait = findWait(task)
        if (wait) {
            waits.set(task, wait)
        } else {
            running.push(task.id)
        }
    }
    return { running, waits }
}
