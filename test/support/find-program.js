import fs from 'node:fs'
import path from 'node:path'

/** The path of the first of `names` that is on PATH. */
export function findProgram(...names) {
    const folders = process.env.PATH.split(path.delimiter)
    return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find((file) => fs.existsSync(file))
}

export const findChromium = () => process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome')
