import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import { test } from 'node:test'
import { APP_FOLDER } from '../../../src/storage/places.js'
import { planPartJoin } from '../../../src/tool/part-sequence.js'
import { bytesOf, hashOf } from '../../server/content.js'
import { hashFile } from '../../support/disk.js'
import { CARD_DIRECTORY, openStorageApp, PUBLIC_DIRECTORY } from '../storage/storage-app.js'

const hasGnuSplit = /GNU/.test(spawnSync('split', ['--version'], { encoding: 'utf8' }).stdout ?? '')

/** Plans parts with the given extensions. Each has 10 bytes and the last 5, unless `sizes` is given. */
function planExtensions(extensions, sizes) {
    const getSize = (index) => sizes?.[index] ?? (index === extensions.length - 1 ? 5 : 10)
    return planPartJoin(extensions.map((extension, index) => ({ name: `file.zip.${extension}`, size: getSize(index) })))
}

test('parts made by GNU split join to the original hash', { skip: !hasGnuSplit && 'GNU split is absent' }, async (t) => {
    const app = await openStorageApp(t, { sizeBytes: 1_234_567 })
    const splitArguments = ['--numeric-suffixes=1', '-a3', '-b', '100000', '-', app.pathOf('primary', 'file.zip.')]
    execFileSync('split', splitArguments, { input: bytesOf(app.content) })

    const plan = await app.waitFor(app.tool.planParts({ name: 'file.zip.001', folder: PUBLIC_DIRECTORY }))
    await app.waitFor(app.tool.join(plan, { folder: APP_FOLDER }))

    assert.equal(plan.parts.length, 13)
    assert.deepEqual(plan.warnings, [])
    assert.equal(await hashFile(app.pathOf('app', 'file.zip')), hashOf(app.content))
})

test('a gap blocks the join and is named', async (t) => {
    const app = await openStorageApp(t)
    const plan = planExtensions(['001', '002', '004'])

    await assert.rejects(app.tool.join(plan, { folder: APP_FOLDER }), { code: 'parts-missing', details: { names: '.003' } })
})

test('a missing first part is named', () => {
    assert.equal(planExtensions(['002', '003']).problem.details.names, '.001')
})

test('a long gap is abbreviated', () => {
    assert.equal(planExtensions(['001', '050']).problem.details.names, '.002, .003, .004, .005, … .049')
})

test('a set may start at .000', () => {
    const { problem, parts } = planExtensions(['001', '000', '002'])

    assert.equal(problem, null)
    assert.equal(parts[0].name, 'file.zip.000')
})

test('a set that passes .999 is ordered numerically', () => {
    const extensions = Array.from({ length: 1002 }, (_, index) => String(index + 1).padStart(3, '0'))

    const { problem, parts } = planExtensions([...extensions].sort())

    assert.equal(problem, null)
    assert.deepEqual(
        parts.map(({ name }) => name.split('.').at(-1)),
        extensions,
    )
})

test('a full-size last part warns that more may follow', () => {
    assert.deepEqual(planExtensions(['001', '002'], [10, 10]).warnings, [{ code: 'parts-may-continue' }])
})

test('a short middle part is named in a warning', () => {
    const { warnings } = planExtensions(['001', '002', '003'], [10, 7, 5])

    assert.deepEqual(warnings, [{ code: 'part-short', details: { name: 'file.zip.002' } }])
})

test('two parts with one number block the join', () => {
    assert.equal(planExtensions(['001', '0001', '002']).problem.code, 'parts-repeated')
})

test('a single part blocks the join', () => {
    assert.equal(planExtensions(['001']).problem.code, 'parts-too-few')
})

test('a picked directory that lacks the picked part is rejected', async (t) => {
    const app = await openStorageApp(t, { parts: { pickers: { folder: async () => CARD_DIRECTORY } } })
    const part = app.createFile(PUBLIC_DIRECTORY, 'file.zip.001', 'content')

    await assert.rejects(app.waitFor(app.tool.planParts(part, async () => true)), { code: 'parts-elsewhere' })
})
