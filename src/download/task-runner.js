import { ref } from 'valtio/vanilla'
import { toProblem } from '../failure.js'
import { lengthOf } from '../file/spans.js'
import { describeProblem } from '../locale/index.js'
import { createConnectionBudget } from '../transfer/connection-budget.js'
import { createLiveView } from '../transfer/index.js'
import { createMeter } from '../transfer/meter.js'
import { loadPieces } from '../transfer/pieces.js'
import { createEmitter } from '../util/emitter.js'
import { sumOf } from '../util/list.js'
import { repeatEvery } from '../util/repeat.js'
import { createProgressGauge, measureTask } from './progress.js'
import { runTask } from './task-run.js'
import { sizeOf } from './task.js'

const PROGRESS_INTERVAL_MS = 250

/** The free space that a task needs to finish: its remaining bytes, and a copy of what is joined or converted. */
function estimateNeededBytes(task, pieces) {
    const sizeBytes = sizeOf(task)
    const chunkBytes = Math.ceil(sizeBytes / Math.max(1, task.chunks.length))
    const largestPieceBytes = Math.max(0, ...pieces.map(lengthOf))
    // The join copies one piece at a time, and a piece can still grow into the next chunk.
    const copyBytes = task.isStream ? sizeBytes : Math.min(sizeBytes, largestPieceBytes + chunkBytes)
    return sizeBytes - task.downloadedBytes + copyBytes
}

function describeFailure(task, error, pieces) {
    const problem = toProblem(error)
    if (problem.code === 'disk-full' && sizeOf(task) !== null) {
        Object.assign(problem, { code: 'needs-room', details: { neededBytes: estimateNeededBytes(task, pieces ?? []) } })
    }
    return {
        state: 'failed',
        pauseReason: null,
        waitingFor: null,
        error: problem,
        errorMessage: describeProblem(problem).text,
    }
}

/** Runs tasks' transfers. Only the dispatcher starts one. */
export function createTaskRunner({ core, tasks, secrets }) {
    const { clock, files } = core.device
    const { progress, totals } = tasks.state
    const budget = createConnectionBudget(clock)
    const meter = createMeter({ clock, quota: core.quota, speedLimit: () => core.settings.saved.speedLimit })
    const runs = new Map()
    const lockCounts = new Map()
    const reconnects = createEmitter()
    const freed = createEmitter()
    const becameBusy = createEmitter()
    let stopTicking

    function publish(id, figures) {
        if (figures) {
            progress[id] = ref(figures)
        } else {
            delete progress[id]
        }
        totals.speed = sumOf(Object.values(progress), ({ speed }) => speed)
    }

    const tick = () => runs.forEach(({ gauge }, id) => publish(id, gauge(tasks.get(id))))

    async function run(id, options) {
        const error = await runTask({ core, tasks, secrets }, id, options).catch((thrown) => thrown)
        const { live } = options
        if (error?.code === 'disk-full' && live.pieces) {
            // The live view includes buffered bytes that were never written.
            live.pieces = await loadPieces(files, tasks.get(id)).catch(() => live.pieces)
        }
        const hasFailed = error && !options.signal.aborted && tasks.get(id).state !== 'completed'
        tasks.update(id, measureTask(tasks.get(id), live, { unfinishedState: hasFailed ? 'failed' : 'pending' }))
        if (hasFailed) {
            tasks.update(id, describeFailure(tasks.get(id), error, live.pieces))
        }
        runs.delete(id)
        publish(id, null)
        if (runs.size === 0) {
            stopTicking()
        }
        freed.emit()
    }

    function start(id) {
        if (runs.has(id) || lockCounts.get(id) > 0) {
            return
        }
        tasks.update(id, { state: 'running', pauseReason: null, waitingFor: null })
        const controller = new AbortController()
        const options = {
            budget,
            reconnects,
            account: meter.openAccount(),
            live: createLiveView(),
            threads: tasks.get(id).threads,
        }
        const gauge = createProgressGauge({ clock, ...options })
        if (runs.size === 0) {
            stopTicking = repeatEvery(clock, PROGRESS_INTERVAL_MS, tick)
            becameBusy.emit()
        }
        runs.set(id, { controller, gauge, ended: run(id, { ...options, signal: controller.signal }) })
    }

    /** Resolves once everything received is on disk. */
    async function stop(id) {
        runs.get(id)?.controller.abort()
        await runs.get(id)?.ended
    }

    /** Runs `job` while nothing else touches the task's files. */
    async function whileStopped(id, job) {
        lockCounts.set(id, (lockCounts.get(id) ?? 0) + 1)
        try {
            await stop(id)
            return tasks.get(id) && (await job(tasks.get(id)))
        } finally {
            lockCounts.set(id, lockCounts.get(id) - 1)
            freed.emit()
        }
    }

    return {
        start,
        stop,
        whileStopped,
        fail: (id, error) =>
            whileStopped(id, (task) => task.state !== 'completed' && tasks.update(id, describeFailure(task, error))),
        runningIds: () => [...runs.keys()],
        reconnect: reconnects.emit,
        onBusy: becameBusy.subscribe,
        onFreed: freed.subscribe,
    }
}
