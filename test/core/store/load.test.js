import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { Failure } from '../../../src/failure.js'
import { FORMAT_VERSION } from '../../../src/store/format.js'
import { createContent } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { countTempBytes, pauseAfterBytes } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(MIB)

const getRecordPath = (app, key) => app.pathOf('store', `${encodeURIComponent(key)}.value`)
const listTaskIds = (app) => app.download.list().map(({ id }) => id)
const readAllFiles = (app) => app.filesIn('.').map((name) => [name, fs.readFileSync(app.pathOf(name))])
const reopenApp = (app) => app.clock.finish(app.killAndReopen())

/** A stopped app with a completed task, a paused task and a changed setting. `faults` makes store reads fail. */
async function createStoppedApp(t) {
    const faults = { isListingBroken: false, isUnreadable: () => false }
    const reject = () => Promise.reject(new Failure('storage-error'))
    const adapt = ({ store, ...device }) => ({
        ...device,
        store: {
            ...store,
            keys: () => (faults.isListingBroken ? reject() : store.keys()),
            getMany: (keys) => (keys.some(faults.isUnreadable) ? reject() : store.getMany(keys)),
        },
    })
    const handle = (request) => serveFile(request, content)
    const app = await openVirtualApp(t, { handle, shape: { linkRate: MIB }, adapt })
    app.settings.set('defaultThreads', 3)
    const { id: completedId } = await app.finish(await app.add('completed.bin'))
    const { id: pausedId } = await pauseAfterBytes(app, await app.add('paused.bin', { cookies: 'session=1' }), MIB / 2)
    await app.clock.finish(app.stop())
    return { app, faults, completedId, pausedId }
}

const CORRUPTIONS = {
    'truncated JSON': (text) => text.slice(0, 50),
    'no text': () => '',
    null: () => 'null',
    'an array': () => '[]',
    'no chunks': (text) => JSON.stringify({ ...JSON.parse(text), chunks: undefined }),
}

for (const [description, corrupt] of Object.entries(CORRUPTIONS)) {
    test(`a task record with ${description} costs only that task, and a copy is kept`, async (t) => {
        const { app, completedId, pausedId } = await createStoppedApp(t)
        const recordPath = getRecordPath(app, `task:${pausedId}`)
        const corruptText = corrupt(fs.readFileSync(recordPath, 'utf8'))
        fs.writeFileSync(recordPath, corruptText)

        await reopenApp(app)

        assert.deepEqual(listTaskIds(app), [completedId])
        assert.equal(app.health.lostRecords, 1)
        assert.equal(fs.readFileSync(getRecordPath(app, `damaged:task:${pausedId}`), 'utf8'), corruptText)
    })
}

test('the secrets and temp files of a corrupt task record are deleted', async (t) => {
    const { app, pausedId } = await createStoppedApp(t)
    fs.writeFileSync(getRecordPath(app, `task:${pausedId}`), '{')

    await reopenApp(app)

    assert.deepEqual([...app.filesIn('secrets'), ...app.filesIn('private')], [])
})

test('corrupt settings cost no task', async (t) => {
    const { app, completedId, pausedId } = await createStoppedApp(t)
    fs.writeFileSync(getRecordPath(app, 'settings'), '{')

    await reopenApp(app)

    assert.deepEqual(listTaskIds(app), [completedId, pausedId])
})

test('a task whose read fails once returns at the next start with its bytes and secrets', async (t) => {
    const { app, faults, completedId, pausedId } = await createStoppedApp(t)
    const expectedBytes = countTempBytes(app)
    faults.isUnreadable = (key) => key.endsWith(pausedId)
    await reopenApp(app)
    assert.deepEqual(listTaskIds(app), [completedId])

    faults.isUnreadable = () => false
    await app.clock.finish(app.restart())

    assert.equal((await app.download.loadRequest(pausedId)).context.cookies, 'session=1')
    assert.equal(countTempBytes(app), expectedBytes)
})

test('settings whose read failed are not overwritten', async (t) => {
    const { app, faults } = await createStoppedApp(t)
    faults.isUnreadable = (key) => key === 'settings'
    await reopenApp(app)

    app.settings.set('wifiOnly', true)
    faults.isUnreadable = () => false
    await app.clock.finish(app.restart())

    assert.equal(app.settings.saved.defaultThreads, 3)
})

for (const [description, breakStore, expectedCode] of [
    ['cannot be listed', ({ faults }) => (faults.isListingBroken = true), 'store-unreadable'],
    ['has no readable record', ({ faults }) => (faults.isUnreadable = () => true), 'store-unreadable'],
    [
        'has a newer format',
        ({ app }) => fs.writeFileSync(getRecordPath(app, 'format'), String(FORMAT_VERSION + 1)),
        'store-newer',
    ],
]) {
    test(`a store that ${description} is refused, and no file changes`, async (t) => {
        const { app, faults } = await createStoppedApp(t)
        breakStore({ app, faults })
        const expectedFiles = readAllFiles(app)

        await assert.rejects(reopenApp(app), { code: expectedCode })

        assert.deepEqual(readAllFiles(app), expectedFiles)
    })
}
