import fs from 'node:fs'
import path from 'node:path'

export const readNativeSource = ({ projectRoot }, name) =>
    fs.readFileSync(path.join(projectRoot, 'plugin/native', name), 'utf8')

/** Puts `line` above the one line that reads `anchor`. It throws otherwise, as the app would build and be quietly wrong. */
export function insertAbove(source, anchor, line) {
    const lines = source.split('\n').filter((text) => text.trim() !== line)
    const matches = lines.filter((text) => text.trim() === anchor)
    if (matches.length !== 1) {
        throw new Error(`Expected one line "${anchor}" to put "${line}" above, and found ${matches.length}.`)
    }
    lines.splice(lines.indexOf(matches[0]), 0, matches[0].replace(anchor, line))
    return lines.join('\n')
}
