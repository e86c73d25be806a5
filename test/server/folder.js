import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { typeOfName } from '../../src/file/names.js'
import { contentOf } from './content.js'
import { replyWith, serveFile } from './replies.js'

export const HLS_FIXTURES = fileURLToPath(new URL('../fixture/hls', import.meta.url))

/** A handler for the files under a folder. A parsed address holds no `..`, and its escapes are left as they are. */
export const serveFolder = (folder) => (request) => {
    const file = path.join(folder, request.url.pathname)
    return fs.statSync(file, { throwIfNoEntry: false })?.isFile()
        ? serveFile(request, contentOf(fs.readFileSync(file)), { 'content-type': typeOfName(file) })
        : replyWith(404)
}
