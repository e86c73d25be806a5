import { SECOND_MS } from '../constant.js'
import { discardOutput } from '../file/output.js'
import { taskFolder } from '../transfer/pieces.js'
import { createBreather } from '../util/abort.js'

export const UNDO_MS = 8 * SECOND_MS

/** A removed task is hidden at once and marked with `removal`, so that a kill cannot leave its files without a record. */
export function createRemoveActions({ core, tasks, secrets, runner }) {
    const { files, clock } = core.device
    const timers = new Set()

    async function eraseFiles(task) {
        // Nothing else can reach a file in the Private Box.
        const ownFiles = task.removal.deletesFile || task.isPrivate ? [task.storagePath, task.replaces].filter(Boolean) : []
        for (const ref of ownFiles) {
            await files.remove(ref)
        }
        if (task.state !== 'completed') {
            await discardOutput(files, task.output)
            await files.remove(taskFolder(task))
        }
        await secrets.remove(task)
    }

    /** A task whose files cannot be removed comes back to the list, and the first such error is thrown. */
    async function erase(ids) {
        const breathe = createBreather(clock)
        const marked = ids.filter((id) => tasks.get(id)?.removal)
        const errors = new Map()
        await Promise.all(marked.map(runner.stop))
        // `removal` is saved before any file is deleted. A failed save is ignored: deleting must work on a full disk.
        await core.save().catch(() => {})
        for (const id of marked) {
            await eraseFiles(tasks.get(id)).catch((error) => errors.set(id, error))
            await breathe()
        }
        const erased = marked.filter((id) => !errors.has(id))
        core.queue.assign(erased, null)
        core.schedule.forgetTargets(erased)
        erased.forEach((id) => tasks.put(id, undefined))
        errors.forEach((_, id) => tasks.update(id, { removal: null }))
        if (errors.size > 0) {
            throw [...errors.values()][0]
        }
    }

    function mark(ids, deletesFile) {
        const unmarked = ids.filter((id) => tasks.get(id) && !tasks.get(id).removal)
        unmarked.forEach((id) => tasks.update(id, { removal: { deletesFile } }))
        return unmarked
    }

    return {
        erase,
        remove: (ids, { deletesFile = false } = {}) => erase(mark(ids, deletesFile)),

        /** Takes tasks off the list, leaves finished files alone, and gives the function that undoes it. */
        removeWithUndo(ids) {
            const marked = mark(ids, false)
            const cancel = clock.after(UNDO_MS + SECOND_MS, () => timers.delete(cancel) && erase(marked).catch(() => {}))
            timers.add(cancel)
            return () => timers.delete(cancel) && marked.forEach((id) => tasks.update(id, { removal: null }))
        },

        stop: () => timers.forEach((cancel) => cancel()),
    }
}
