import { removeUnrecorded } from '../file/output.js'
import { loadPieces, PIECES_FOLDER } from '../transfer/pieces.js'
import { measureTask } from './progress.js'
import { isRunning } from './task.js'

/** Puts right what a kill left behind. It runs at start-up, before any transfer. */
export async function recoverTasks({ core, tasks, secrets, erase }, { tasks: savedTasks, unreadKeys, corruptTaskIds }) {
    const { files } = core.device
    // Storage that fails here is reported by the task that needs it, and must not keep the app from opening.
    const tryTo = (job) => job().catch(() => {})

    for (const { id, output } of savedTasks.filter((task) => task.output)) {
        await tryTo(async () => tasks.update(id, { output: await removeUnrecorded(files, output) }))
    }
    for (const task of savedTasks.filter((each) => isRunning(each) && !each.isStream && !each.storagePath)) {
        tasks.update(task.id, { needsCheck: true })
        await tryTo(async () => tasks.update(task.id, measureTask(task, { pieces: await loadPieces(files, task) })))
    }
    for (const id of corruptTaskIds) {
        await tryTo(() => secrets.remove({ id, hasSecrets: true }))
    }
    await tryTo(() => erase(savedTasks.filter(({ removal }) => removal).map(({ id }) => id)))
    await tryTo(async () => {
        for (const { ref, name: id } of await files.list(PIECES_FOLDER)) {
            const isNeeded = tasks.get(id) ? !tasks.get(id).storagePath : unreadKeys.some((key) => key.endsWith(id))
            if (!isNeeded) {
                await files.remove(ref)
            }
        }
    })
}
