import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'

const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+)\s*:(.*)$/
// The engine sets these itself, or they would change what a reply means.
const RESERVED = /^(range|if-.*|accept-encoding|host|connection|content-length|transfer-encoding|upgrade|te)$/

export function parseHeaderValue(input) {
    const value = input.trim()
    if (value.length > LIMIT.headerLength) {
        throw new Failure('header-too-long', { limit: LIMIT.headerLength })
    }
    if (!/^[\t -~]*$/.test(value)) {
        throw new Failure('header-characters')
    }
    return value
}

/** Reads "Name: value" lines. Reserved headers are left out, as lines copied from a browser always hold some. */
export function parseHeaders(input) {
    if (input.length > LIMIT.headerLength) {
        throw new Failure('header-too-long', { limit: LIMIT.headerLength })
    }
    const entries = input.split(/\r\n?|\n/).flatMap((line, index) => {
        const match = HEADER_LINE.exec(line.trim())
        if (!match && line.trim() !== '') {
            throw new Failure('header-line', { line: index + 1 })
        }
        return match ? [[match[1].toLowerCase(), parseHeaderValue(match[2])]] : []
    })
    return Object.fromEntries(entries.filter(([name]) => !RESERVED.test(name)))
}
