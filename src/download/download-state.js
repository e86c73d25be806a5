import { proxy, ref } from 'valtio/vanilla'
import { createEmitter } from '../util/emitter.js'

/**
 * `tasks` holds plain records that are replaced whole, so thousands cost no proxies. `progress` holds the figures of
 * running tasks apart from them, so a tick causes no saving, no dispatch and no other row's redraw.
 */
export function createDownloadState(savedTasks, save) {
    const records = Object.fromEntries(savedTasks.map((task) => [task.id, ref(task)]))
    const state = { tasks: proxy(records), progress: proxy({}), totals: proxy({ speed: 0 }) }
    const changes = createEmitter()
    let listed = null

    function put(id, task) {
        const previous = records[id]
        listed = null
        if (task) {
            state.tasks[id] = ref(task)
        } else {
            delete state.tasks[id]
        }
        changes.emit({ id, task, previous })
    }

    function update(id, fields) {
        const task = records[id]
        if (task && Object.keys(fields).some((name) => task[name] !== fields[name])) {
            put(id, { ...task, ...fields })
        }
    }

    return {
        state,
        changes,
        put,
        get: (id) => records[id],
        /** Every task that has not been removed, oldest first. Private ones are among them. */
        list: () => (listed ??= Object.values(records).filter(({ removal }) => !removal)),
        update,
        /** As `update`, and resolves once the change is stored. */
        commit(id, fields) {
            update(id, fields)
            return save()
        },
    }
}
