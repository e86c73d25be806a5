import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { test } from 'node:test'
import { readDraft } from '../../../src/download/draft.js'
import { nextPortion, portionName, readPortionName, resolvePortion } from '../../../src/file/portion.js'
import { parsePortion } from '../../../src/input/portion.js'
import { bytesOf } from '../../server/content.js'
import { openStorageApp } from './storage-app.js'

for (const [unit, from, to, code] of [
    ['percent', '50', '50', 'portion-order'],
    ['percent', '0', '101', 'portion-percent'],
    ['percent', '0.1', '0.2', 'portion-empty'],
    ['bytes', '60', '50', 'portion-order'],
    ['bytes', '0', '100', 'portion-outside'],
    ['bytes', '100', '', 'portion-outside'],
]) {
    test(`"${from}" to "${to}" ${unit} of 100 bytes is rejected as ${code}`, () => {
        assert.throws(() => parsePortion({ unit, from, to }, 100), { code })
    })
}

test('adjoining percent portions share no byte', () => {
    assert.deepEqual(resolvePortion({ unit: 'percent', from: 0, to: 29 }, 100), { rangeStart: 0, rangeEnd: 28 })
    assert.deepEqual(resolvePortion({ unit: 'percent', from: 29, to: 100 }, 100), { rangeStart: 29, rangeEnd: 99 })
})

test('a portion name carries its offsets and the total', () => {
    const range = { rangeStart: 5e9, rangeEnd: 6e9 - 1, totalBytes: 7e9 }

    assert.deepEqual(readPortionName(portionName('disk.tar.gz', range)), { wholeName: 'disk.tar.gz', ...range })
})

test('a long name is truncated to 255 bytes with its offsets intact', () => {
    const name = portionName(`${'語'.repeat(83)}.mkv`, { rangeStart: 0, rangeEnd: 49, totalBytes: 100 })

    assert.ok(Buffer.byteLength(name) <= 255)
    assert.ok(name.endsWith('語.mkv.bytes-0-49-of-100.part'))
})

test('"next part" continues until the portions cover the file', async (t) => {
    const app = await openStorageApp(t, { sizeBytes: 100_003 })
    const tasks = [await app.downloadFile('file.bin', { portion: { unit: 'percent', from: '0', to: '25' } })]

    while (nextPortion(tasks.at(-1))) {
        const draft = await app.download.draftNextPart(tasks.at(-1).id)
        tasks.push(await app.downloadFile('file.bin', draft))
    }

    assert.equal(tasks.length, 4)
    assert.equal(tasks.at(-1).fileName, 'file.bin.bytes-75000-100002-of-100003.part')
    assert.ok(Buffer.concat(tasks.map(({ storagePath }) => app.readFile(storagePath))).equals(bytesOf(app.content)))
})

test('a portion is rejected when the HEAD request showed no range support', () => {
    const file = { problem: null, totalBytes: 100, acceptsRanges: false }
    const draft = { url: 'http://files.test/a.zip', portion: { unit: 'percent', from: '0', to: '50' }, file }

    assert.throws(() => readDraft(draft, 8), { details: { portion: { code: 'portion-unavailable', details: {} } } })
})
