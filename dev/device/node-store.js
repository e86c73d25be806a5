import fs from 'node:fs'
import path from 'node:path'
import { withFileFailures } from './node-disk.js'

const UNFINISHED_WRITE = '.writing'
const LARGEST_READABLE_VALUE = 2 * 1024 * 1024

/** A file a key. Like the phone's database, it writes a value whole or not at all. */
export function createNodeStore(folder) {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 })
    const fileOf = (key) => path.join(folder, `${encodeURIComponent(key)}.value`)

    function read(key) {
        const text = fs.existsSync(fileOf(key)) ? fs.readFileSync(fileOf(key), 'utf8') : null
        if (text?.length > LARGEST_READABLE_VALUE) {
            throw new Error('Android cannot read back a value this large')
        }
        return text
    }

    function write([key, text]) {
        fs.writeFileSync(path.join(folder, UNFINISHED_WRITE), text)
        fs.renameSync(path.join(folder, UNFINISHED_WRITE), fileOf(key))
    }

    return withFileFailures({
        keys: () =>
            fs
                .readdirSync(folder)
                .filter((name) => name.endsWith('.value'))
                .map((name) => decodeURIComponent(path.basename(name, '.value'))),
        getMany: (keys) => keys.map((key) => [key, read(key)]),
        setMany: (entries) => entries.forEach(write),
        removeMany: (keys) => keys.forEach((key) => fs.rmSync(fileOf(key), { force: true })),
    })
}

export function createNodeSecrets(folder) {
    const store = createNodeStore(folder)
    return {
        get: async (key) => (await store.getMany([key]))[0][1],
        set: (key, text) => store.setMany([[key, text]]),
        remove: (key) => store.removeMany([key]),
    }
}
