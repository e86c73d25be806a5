import fs from 'node:fs'
import { toPickedRef } from '../../dev/device/volumes.js'
import { countBytesIn } from './disk.js'

export const THREAD_COUNTS = [1, 5, 16]

/** A picked directory whose files appear under the `primary` root. */
export const PICKED_DIRECTORY = { ref: toPickedRef('primary'), name: 'Download', volume: 'internal' }

/** Advances a virtual app until the task's published progress is at least `byteCount`. */
export const runUntilDownloaded = (app, id, byteCount) => app.runUntil(() => app.task(id).downloadedBytes >= byteCount)

/** Pauses a virtual app's task once it has `byteCount` bytes, and returns its record. */
export async function pauseAfterBytes(app, id, byteCount) {
    await runUntilDownloaded(app, id, byteCount)
    await app.clock.finish(app.download.pause([id]))
    return app.download.get(id)
}

export function resumeAndFinish(app, id) {
    app.download.resume([id])
    return app.finish(id)
}

export const countTempBytes = (app) => countBytesIn(app.pathOf('private/pieces'))

/** The paths, relative to the data directory, of the files whose name or content includes `text`. */
export const findFilesContaining = (app, text) =>
    app.filesIn('.').filter((name) => name.includes(text) || fs.readFileSync(app.pathOf(name)).includes(text))
