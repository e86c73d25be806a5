import assert from 'node:assert/strict'
import { test } from 'node:test'
import { insertAbove } from '../../../plugin/source-text.js'

test('a plugin adds its line once, however often it runs', () => {
    const edited = insertAbove('{\n  start()\n}', 'start()', 'prepare()')
    assert.equal(edited, '{\n  prepare()\n  start()\n}')
    assert.equal(insertAbove(edited, 'start()', 'prepare()'), edited)
})

test('a plugin fails when the line that it edits has changed or is there twice', () => {
    assert.throws(() => insertAbove('start(this)', 'start()', 'prepare()'), /found 0/)
    assert.throws(() => insertAbove('start()\nstart()', 'start()', 'prepare()'), /found 2/)
})
