import { Failure } from '../failure.js'
import { readOrNull } from './fields.js'

export const HASH_ALGORITHMS = ['md5', 'sha1', 'sha256']

const ALGORITHM_BY_LENGTH = { 32: 'md5', 40: 'sha1', 64: 'sha256' }
const LONGEST_TEXT = 2000
const NAME_PREFIX = /^(md5|sha[- ]?(1|256))(sum)?\s*[:=]?|^0x/

function findDigests(text) {
    // `sha256sum` prints the hash and then the name, BSD's tools the other way round. Either name may itself look like one.
    const inToolLine = /^\\?([0-9a-f]{32,}) [ *]\S.*$/.exec(text) ?? /^\w+ ?\(.*\) ?= ?([0-9a-f]{32,})$/.exec(text)
    if (inToolLine) {
        return [inToolLine[1]]
    }
    const unspaced = text.replace(NAME_PREFIX, '').replace(/[\s:-]/g, '')
    return /^[0-9a-f]+$/.test(unspaced) ? [unspaced] : [...new Set(text.match(/\b[0-9a-f]{24,}\b/g))]
}

/** The hash in what a user pasted, as `{ hash, algorithm }`, or null for no text. Its length tells the algorithm. */
export function parseHash(input) {
    const text = input.trim().toLowerCase()
    if (text === '') {
        return null
    }
    const digests = text.length > LONGEST_TEXT ? [] : findDigests(text)
    if (digests.length !== 1) {
        throw new Failure(digests.length === 0 ? 'hash-invalid' : 'hash-several')
    }
    const [hash] = digests
    if (!ALGORITHM_BY_LENGTH[hash.length]) {
        throw new Failure('hash-length', { length: hash.length })
    }
    return { hash, algorithm: ALGORITHM_BY_LENGTH[hash.length] }
}

export const guessAlgorithm = (input) => readOrNull(() => parseHash(input))?.algorithm
