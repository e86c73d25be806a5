import fs from 'node:fs'
import path from 'node:path'
import { createNodeCrypto } from './node-crypto.js'
import { createNodeDisk, createPathFinder } from './node-disk.js'
import { createNodeHttp } from './node-http.js'
import { createNodeSecrets, createNodeStore } from './node-store.js'

/** `primary` and `sd` are the phone's public volumes, which the app reaches only through a picker. */
const ROOTS = ['app', 'private', 'cache', 'primary', 'sd']

/** The parts of the device that need real sockets and real folders. */
export function createNodeParts({ dataFolder, outFolder = path.join(dataFolder, 'app') }) {
    const roots = { ...Object.fromEntries(ROOTS.map((root) => [root, path.join(dataFolder, root)])), app: outFolder }
    Object.values(roots).forEach((folder) => fs.mkdirSync(folder, { recursive: true }))
    const pathOf = createPathFinder(roots)
    return {
        http: createNodeHttp(),
        files: createNodeDisk(pathOf),
        crypto: createNodeCrypto(pathOf),
        store: createNodeStore(path.join(dataFolder, 'store')),
        secrets: createNodeSecrets(path.join(dataFolder, 'secrets')),
    }
}
