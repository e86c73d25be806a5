import { proxy } from 'valtio/vanilla'
import { createId } from './id.js'

/** A saved list of things with ids, as queues, schedules and labels are. */
export function createCollection(clock, stored) {
    const saved = proxy({ items: [], ...stored })
    const get = (id) => saved.items.find((item) => item.id === id)
    return {
        saved,
        get,
        othersThan: (id) => saved.items.filter((item) => item.id !== id),

        /** Changes the item with that id, or adds one that starts from `initial`. Gives its id. */
        put(id, fields, initial) {
            if (get(id)) {
                return Object.assign(get(id), fields).id
            }
            saved.items.push({ id: createId(clock), ...initial, ...fields })
            return saved.items.at(-1).id
        },

        removeWhere(isUnwanted) {
            if (saved.items.some(isUnwanted)) {
                saved.items = saved.items.filter((item) => !isUnwanted(item))
            }
        },
    }
}
