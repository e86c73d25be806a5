import assert from 'node:assert/strict'
import { test } from 'node:test'
import { GIB } from '../../../src/constant.js'
import { adviseOnSpace } from '../../../src/storage/advice.js'
import { APP_FOLDER } from '../../../src/storage/places.js'
import { CARD_DIRECTORY } from './storage-app.js'

const getAdvice = (draft) => adviseOnSpace({ portion: null, folder: APP_FOLDER, freeBytes: 1000, ...draft })

test('a file that fits gets no advice', () => {
    assert.equal(getAdvice({ totalBytes: 1000 }), null)
})

test('too little space suggests a portion that fits', () => {
    const expected = { reason: 'space', fittingBytes: 800, portion: { unit: 'bytes', from: 0, to: 799 } }
    assert.deepEqual(getAdvice({ totalBytes: 1001 }), expected)
})

test('the suggested portion starts where the typed one starts', () => {
    const { portion } = getAdvice({ totalBytes: 10_000, portion: { unit: 'percent', from: '50', to: '' } })
    assert.deepEqual(portion, { unit: 'bytes', from: 5000, to: 5799 })
})

test('a portion that fits gets no advice', () => {
    assert.equal(getAdvice({ totalBytes: 10_000, portion: { unit: 'percent', from: '0', to: '10' } }), null)
})

test('a full disk suggests no portion', () => {
    assert.equal(getAdvice({ totalBytes: 1000, freeBytes: 0 }).portion, null)
})

test('a file under 4 GiB bound for a card with enough space gets no advice', () => {
    assert.equal(getAdvice({ totalBytes: 4 * GIB - 1, folder: CARD_DIRECTORY, freeBytes: 32e9 }), null)
})

test('a file of 4 GiB bound for a card is offered a portion that FAT32 can hold', () => {
    const { reason, portion } = getAdvice({ totalBytes: 4 * GIB, folder: CARD_DIRECTORY, freeBytes: 32e9 })
    assert.equal(reason, 'cardLimit')
    assert.deepEqual(portion, { unit: 'bytes', from: 0, to: 4e9 - 1 })
})

test('too little space on a card suggests a portion that fits', () => {
    const { reason, fittingBytes } = getAdvice({ totalBytes: 4 * GIB, folder: CARD_DIRECTORY })
    assert.deepEqual({ reason, fittingBytes }, { reason: 'space', fittingBytes: 800 })
})
