// Preloaded with `node --import`, so that the core and its dependencies fail on Node wherever they would fail on Hermes.

// node:http calls Array.prototype.toSorted while it loads.
import 'node:http'
// Its Node build reads Buffer while it loads. Metro bundles its browser build, which does not.
import 'sanitize-filename'

const MISSING_ON_HERMES = [
    [globalThis, ['Buffer', 'crypto', 'FinalizationRegistry']],
    [AbortSignal, ['any', 'timeout']],
    [AbortSignal.prototype, ['reason', 'throwIfAborted']],
    [Array.prototype, ['toSorted']],
    [Object, ['groupBy']],
    [Map, ['groupBy']],
    [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']],
]

for (const [owner, propertyNames] of MISSING_ON_HERMES) {
    for (const propertyName of propertyNames) {
        delete owner[propertyName]
    }
}

globalThis.TextDecoder = class Utf8TextDecoder extends TextDecoder {
    constructor(label, options) {
        super(label, options)
        if (this.encoding !== 'utf-8') {
            throw new RangeError(`TextDecoder on Hermes supports only utf-8, received "${label}"`)
        }
    }
}
