import { subscribe } from 'valtio/vanilla'
import { SECOND_MS } from '../constant.js'
import { createTurns } from '../util/turns.js'
import { TASK_PREFIX } from './format.js'

const SAVE_DELAY_MS = 30
const RETRY_DELAY_MS = 5 * SECOND_MS
const BATCH_SIZE = 250

/** Writes what changed, soon after it changes. `onResult(error)` hears of each write, with null for success. */
export function createSaver({ device: { store, clock }, unreadKeys, onResult }) {
    const changed = new Map()
    const inTurn = createTurns()
    let cancelTimer = null
    let isClosed = false

    function saveAfter(ms) {
        if (!isClosed) {
            cancelTimer ??= clock.after(ms, () => save().catch(() => {}))
        }
    }

    function markChanged(key, read) {
        // What could not be read may be whole, and must not be saved over.
        if (!unreadKeys.includes(key)) {
            changed.set(key, read)
            saveAfter(SAVE_DELAY_MS)
        }
    }

    async function write(batch) {
        const entries = batch.map(([key, read]) => [key, JSON.stringify(read())])
        const kept = entries.filter(([, text]) => text !== undefined)
        if (kept.length > 0) {
            await store.setMany(kept)
        }
        if (kept.length < entries.length) {
            await store.removeMany(entries.filter(([, text]) => text === undefined).map(([key]) => key))
        }
    }

    /** Resolves once every change made so far is stored. */
    const save = () =>
        inTurn(async () => {
            cancelTimer?.()
            cancelTimer = null
            const pending = [...changed]
            changed.clear()
            try {
                for (let index = 0; index < pending.length; index += BATCH_SIZE) {
                    await write(pending.slice(index, index + BATCH_SIZE))
                }
                onResult(null)
            } catch (error) {
                pending.forEach(([key, read]) => changed.set(key, read))
                saveAfter(RETRY_DELAY_MS)
                onResult(error)
                throw error
            }
        })

    return {
        save,
        keep: (key, state) => subscribe(state, () => markChanged(key, () => state), true),
        keepTasks: ({ changes, get }) => changes.subscribe(({ id }) => markChanged(TASK_PREFIX + id, () => get(id))),
        close() {
            isClosed = true
            return save()
        },
    }
}
