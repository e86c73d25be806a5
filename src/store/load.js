import { Failure } from '../failure.js'
import { DAMAGED_PREFIX, FORMAT_KEY, FORMAT_VERSION, TASK_PREFIX } from './format.js'

/** One bad row fails a whole batch, so a failed batch is read again key by key. Rows that cannot be read come back undefined. */
async function readAll(store, keys) {
    try {
        return await store.getMany(keys)
    } catch {
        return Promise.all(
            keys.map((key) =>
                store.getMany([key]).then(
                    ([entry]) => entry,
                    () => [key, undefined],
                ),
            ),
        )
    }
}

function isTaskRecord(key, { id, fileName, state, folder, notes, chunks }) {
    return key === TASK_PREFIX + id && Boolean(fileName && state && folder) && [notes, chunks].every(Array.isArray)
}

function parseRecord(key, text) {
    try {
        const record = JSON.parse(text)
        return record.constructor === Object && (!key.startsWith(TASK_PREFIX) || isTaskRecord(key, record)) ? record : null
    } catch {
        return null
    }
}

/** Everything stored, as `{ tasks, collections }`. A record that cannot be read is counted, kept, and costs nothing else. */
export async function loadStore(store) {
    const keys = await store.keys().catch(() => Promise.reject(new Failure('store-unreadable')))
    const entries = new Map(await readAll(store, keys.filter((key) => !key.startsWith(DAMAGED_PREFIX)).sort()))
    if (entries.size > 0 && [...entries.values()].every((text) => text === undefined)) {
        throw new Failure('store-unreadable')
    }
    if (Number(entries.get(FORMAT_KEY)) > FORMAT_VERSION) {
        throw new Failure('store-newer')
    }
    entries.delete(FORMAT_KEY)

    const loaded = {
        tasks: [],
        collections: {},
        unreadKeys: [],
        corruptTaskIds: [],
        lostCount: 0,
        isFirstRun: keys.length === 0,
    }
    for (const [key, text] of entries) {
        const record = parseRecord(key, text)
        if (record && key.startsWith(TASK_PREFIX)) {
            loaded.tasks.push(record)
        } else if (record) {
            loaded.collections[key] = record
        } else {
            loaded.lostCount++
            if (text === undefined || !(await setAside(store, key, text))) {
                loaded.unreadKeys.push(key)
            } else if (key.startsWith(TASK_PREFIX)) {
                loaded.corruptTaskIds.push(key.slice(TASK_PREFIX.length))
            }
        }
    }
    if (loaded.isFirstRun) {
        await store.setMany([[FORMAT_KEY, String(FORMAT_VERSION)]])
    }
    return loaded
}

async function setAside(store, key, text) {
    try {
        await store.setMany([[DAMAGED_PREFIX + key, text ?? '']])
        await store.removeMany([key])
        return true
    } catch {
        return false
    }
}
