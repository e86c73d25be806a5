import { SECOND_MS } from '../constant.js'
import { countCovered, lengthOf } from '../file/spans.js'
import { planChunks, wantedSpan } from '../transfer/chunk-plan.js'
import { versionFolder } from '../transfer/pieces.js'
import { sumOf } from '../util/list.js'
import { sizeOf } from './task.js'

const SPEED_WINDOW_MS = 2 * SECOND_MS
const HISTORY_SECONDS = 60

/** The chunk bars are a view of the pieces, so changing the threads loses nothing. */
function describeChunks(task, pieces, { threads = task.threads, unfinishedState = 'pending', retries = 0 } = {}) {
    if (!task.remote || task.totalBytes === null) {
        return []
    }
    return planChunks(wantedSpan(task), task.acceptsRanges ? threads : 1).map((chunk, index) => {
        const doneBytes = countCovered(chunk, pieces)
        const isDone = doneBytes === lengthOf(chunk)
        return {
            id: `${task.id}:${index}`,
            taskId: task.id,
            index,
            startByte: chunk.start,
            endByte: chunk.end - 1,
            doneBytes,
            tempPath: `${versionFolder(task)}/${chunk.start}`,
            state: isDone ? 'done' : unfinishedState,
            retries: isDone ? 0 : retries,
        }
    })
}

/** A finished task saves no chunks, as they follow from its size. */
export const chunksOf = (task) =>
    task.storagePath && !task.isStream ? describeChunks(task, [wantedSpan(task)]) : task.chunks

/** The fields of a task's record that say how far it is. */
export function measureTask(task, { pieces, segments }, options) {
    if (segments) {
        const { count, doneCount, doneBytes, partBytes } = segments
        const estimate = doneCount >= Math.min(count, 10) ? Math.round((doneBytes / doneCount) * count) : task.totalBytes
        const downloadedBytes = doneBytes + partBytes
        return {
            downloadedBytes,
            totalBytes: estimate && Math.max(estimate, downloadedBytes),
            segments: { count, doneCount },
        }
    }
    if (!pieces || task.isStream) {
        return {}
    }
    const chunks = describeChunks(task, pieces, options)
    return {
        chunks,
        downloadedBytes: chunks.length > 0 ? sumOf(chunks, ({ doneBytes }) => doneBytes) : sumOf(pieces, lengthOf),
    }
}

/** Gives the function that turns a running transfer's live view into the figures that screens show. */
export function createProgressGauge({ clock, live, threads }) {
    let samples = []
    let history = []
    let historyAt = -Infinity

    function measureSpeed(bytes, now) {
        const recent = samples.filter((sample) => now - sample.at <= SPEED_WINDOW_MS && sample.bytes <= bytes)
        samples = [...recent, { at: now, bytes }]
        return now > samples[0].at ? ((bytes - samples[0].bytes) / (now - samples[0].at)) * SECOND_MS : 0
    }

    return (task) => {
        const now = clock.elapsed()
        const measured = measureTask(task, live, { threads, unfinishedState: 'running', retries: live.retries })
        const speed = measured.downloadedBytes === undefined ? 0 : measureSpeed(measured.downloadedBytes, now)
        if (now - historyAt >= SECOND_MS) {
            history = [...history, speed].slice(-HISTORY_SECONDS)
            historyAt = now
        }
        const sizeBytes = sizeOf({ ...task, ...measured })
        return {
            ...measured,
            speed,
            history,
            etaSeconds: speed > 0 && sizeBytes !== null ? (sizeBytes - measured.downloadedBytes) / speed : null,
            connections: live.connections,
            step: live.step,
            retry: live.retry && { seconds: Math.ceil((live.retry.at - now) / SECOND_MS), problem: live.retry.problem },
        }
    }
}
