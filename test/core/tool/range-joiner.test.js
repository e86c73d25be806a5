import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { numberedName } from '../../../src/file/names.js'
import { portionName } from '../../../src/file/portion.js'
import { APP_FOLDER } from '../../../src/storage/places.js'
import { planPortionJoin } from '../../../src/tool/portion-plan.js'
import { bytesOf, createContent } from '../../server/content.js'
import { openStorageApp, PUBLIC_DIRECTORY } from '../storage/storage-app.js'

const SEED = 20270104
const TOTAL_BYTES = 10_000

function describePortion(start, end, { wholeName = 'file.zip', totalBytes = TOTAL_BYTES } = {}) {
    return { name: portionName(wholeName, { rangeStart: start, rangeEnd: end - 1, totalBytes }), size: end - start }
}

const createPortion = (app, start, end, content = app.content) =>
    app.createFile(PUBLIC_DIRECTORY, describePortion(start, end).name, bytesOf(content, start, end))

const joinFiles = (app, files) => app.waitFor(app.tool.join(planPortionJoin(files), { folder: APP_FOLDER }))

test('downloads of 0-50% and 50-100% join to the whole file', async (t) => {
    const app = await openStorageApp(t, { sizeBytes: 300_001 })
    const tasks = [
        await app.downloadFile('file.zip', { portion: { unit: 'percent', from: '50', to: '100' } }),
        await app.downloadFile('file.zip', { portion: { unit: 'percent', from: '0', to: '50' } }),
    ]
    const files = await app.tool.measure(tasks.map((task) => ({ ref: task.storagePath, name: task.fileName })))

    await joinFiles(app, files)

    app.assertHasContent('app/file.zip')
})

test('any set of adjoining portions, in any order, joins to the whole file', async (t) => {
    const app = await openStorageApp(t, { sizeBytes: TOTAL_BYTES })
    const spansArbitrary = fc
        .uniqueArray(fc.integer({ min: 1, max: TOTAL_BYTES - 1 }), { minLength: 1, maxLength: 8 })
        .map((offsets) => [0, ...offsets.sort((a, b) => a - b), TOTAL_BYTES])
        .map((bounds) => bounds.slice(1).map((end, index) => [bounds[index], end]))
        .chain((spans) => fc.shuffledSubarray(spans, { minLength: spans.length }))

    const property = fc.asyncProperty(spansArbitrary, async (spans) => {
        const portions = spans.map(([start, end]) => createPortion(app, start, end))
        app.assertHasContent((await joinFiles(app, portions)).ref)
    })

    await fc.assert(property, { seed: SEED, numRuns: 50 })
})

test('overlapping and nested portions join to the whole file', async (t) => {
    const app = await openStorageApp(t, { sizeBytes: TOTAL_BYTES })
    const portions = [createPortion(app, 0, 6000), createPortion(app, 100, 200), createPortion(app, 4000, TOTAL_BYTES)]

    app.assertHasContent((await joinFiles(app, portions)).ref)
})

test('portions whose overlap differs are not joined', async (t) => {
    const app = await openStorageApp(t, { sizeBytes: TOTAL_BYTES })
    const portions = [createPortion(app, 0, 6000), createPortion(app, 4000, TOTAL_BYTES, createContent(TOTAL_BYTES, 2))]

    await assert.rejects(joinFiles(app, portions), { code: 'portions-differ', details: { name: portions[1].name } })
})

test('files without offsets in their names join in the given order', async (t) => {
    const app = await openStorageApp(t)
    const files = [app.createFile(PUBLIC_DIRECTORY, 'b.txt', 'first '), app.createFile(PUBLIC_DIRECTORY, 'a.txt', 'second')]

    assert.equal(app.readFile((await joinFiles(app, files)).ref).toString(), 'first second')
})

test('a gap is named', () => {
    const { problem } = planPortionJoin([describePortion(0, 4000), describePortion(5000, TOTAL_BYTES)])

    assert.deepEqual(problem, { code: 'portions-gap', details: { from: 4000, to: 4999 } })
})

test('an overlap is named', () => {
    const portions = [describePortion(0, 6000), describePortion(4000, TOTAL_BYTES)]

    const expected = { code: 'portions-overlap', details: { name: portions[1].name, sharedBytes: 2000 } }
    assert.deepEqual(planPortionJoin(portions).warnings, [expected])
})

test('portions that cover part of the file join into a larger portion', () => {
    const { name, warnings } = planPortionJoin([describePortion(0, 2000), describePortion(2000, 5000)])

    assert.equal(name, describePortion(0, 5000).name)
    assert.deepEqual(warnings, [{ code: 'portions-partial', details: { from: 5000, to: 9999 } }])
})

for (const source of [{ wholeName: 'file-with-a-longer-name.zip' }, { wholeName: 'file.rar' }, { totalBytes: 20_000 }]) {
    test(`a portion of a different file is named: ${JSON.stringify(source)}`, () => {
        const foreignPortion = describePortion(0, 2000, source)

        const { problem } = planPortionJoin([
            foreignPortion,
            describePortion(2000, 5000),
            describePortion(5000, TOTAL_BYTES),
        ])

        assert.deepEqual(problem, { code: 'portions-mixed', details: { name: foreignPortion.name } })
    })
}

test('a portion that was numbered because its name was taken belongs to the same file', () => {
    const portion = describePortion(5000, TOTAL_BYTES)

    const { problem } = planPortionJoin([describePortion(0, 5000), { ...portion, name: numberedName(portion.name, 1) }])

    assert.equal(problem, null)
})

test('portions whose long names were truncated differently belong to the same file', () => {
    const source = { wholeName: `${'x'.repeat(250)}.zip` }

    assert.equal(
        planPortionJoin([describePortion(0, 5000, source), describePortion(5000, TOTAL_BYTES, source)]).problem,
        null,
    )
})

test('a portion shorter than its name says is named', () => {
    const shortPortion = { ...describePortion(0, 5000), size: 4999 }

    const { problem } = planPortionJoin([shortPortion, describePortion(5000, TOTAL_BYTES)])

    assert.deepEqual(problem, { code: 'portions-cut', details: { name: shortPortion.name } })
})
