import { proxy } from 'valtio/vanilla'
import { createId } from './id.js'

/** A persisted list of records with ids, used for queues, schedules and labels. */
export function createCollection(clock, stored) {
    const saved = proxy({ items: [], ...stored })
    const indexItems = () => new Map(saved.items.map((item) => [item.id, item]))
    let itemsById = indexItems()

    return {
        saved,
        get: (id) => itemsById.get(id),
        othersThan: (id) => saved.items.filter((item) => item.id !== id),

        /** Updates the item with that `id`, or inserts one with `defaults`. Returns its id. */
        put(id, fields, defaults) {
            if (itemsById.has(id)) {
                return Object.assign(itemsById.get(id), fields).id
            }
            const item = proxy({ id: createId(clock), ...defaults, ...fields })
            itemsById.set(item.id, item)
            saved.items.push(item)
            return item.id
        },

        removeWhere(predicate) {
            if (saved.items.some(predicate)) {
                saved.items = saved.items.filter((item) => !predicate(item))
                itemsById = indexItems()
            }
        },
    }
}
