import { createHash } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import { sumOf } from '../../src/util/list.js'

export const makeTempFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-'))

export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true })

export async function hashFile(file) {
    const hash = createHash('sha256')
    await pipeline(fs.createReadStream(file, { highWaterMark: 1024 * 1024 }), hash)
    return hash.digest('hex')
}

/** The files under a folder, by their paths within it. */
export function listFiles(folder) {
    const names = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : []
    return names.filter((name) => fs.statSync(path.join(folder, name), { throwIfNoEntry: false })?.isFile()).sort()
}

/** The total size of the files under `directory`. A file that is deleted meanwhile counts as 0. */
export function countBytesIn(directory) {
    const getSize = (name) => fs.statSync(path.join(directory, name), { throwIfNoEntry: false })?.size ?? 0
    return sumOf(listFiles(directory), getSize)
}
