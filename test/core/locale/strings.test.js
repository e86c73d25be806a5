import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { i18n } from '../../../src/locale/index.js'
import { listFiles } from '../../support/disk.js'

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../../src')
// "invalid" is described by the field failures in its details, and "bytes-differ" is handled inside the engine.
const INTERNAL_CODES = ['invalid', 'bytes-differ']

/** The first capture group of every match of `pattern` in the source files. */
function findInSource(pattern) {
    const sources = listFiles(SOURCE_DIRECTORY).map((name) => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    const captures = [...sources.join('\n').matchAll(pattern)].map((match) => match[1])
    assert.ok(captures.length > 0, `No match for ${pattern}`)
    return [...new Set(captures)]
}

test('every literal translation key has a string', () => {
    const missingKeys = findInSource(/\bt\('([^']+)'/g).filter((key) => !i18n.exists(key, { count: 2 }))

    assert.deepEqual(missingKeys, [])
})

test('every literal Failure code has a message', () => {
    const missingCodes = findInSource(/new Failure\('([^']+)'/g).filter((code) => !i18n.exists(`problem.${code}.0`))

    assert.deepEqual(
        missingCodes.filter((code) => !INTERNAL_CODES.includes(code)),
        [],
    )
})
