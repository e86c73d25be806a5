import assert from 'node:assert/strict'
import { test } from 'node:test'
import { APP_FOLDER } from '../../../src/storage/places.js'
import { openStorageApp, PUBLIC_DIRECTORY } from './storage-app.js'

async function openWithPickedDefault(t, options) {
    const app = await openStorageApp(t, {
        ...options,
        parts: { pickers: { folder: async () => ({ ...PUBLIC_DIRECTORY }) } },
    })
    app.storage.settleDefaultFolder(await app.storage.pickFolder())
    return app
}

test('a picked default directory is remembered and receives downloads', async (t) => {
    const app = await openWithPickedDefault(t)
    await app.waitFor(app.restart())

    const task = await app.downloadFile('file.bin')

    assert.deepEqual(app.listAllFiles(), ['primary/file.bin'])
    app.assertHasContent(task.storagePath)
})

test('a denied picker gives the app directory and the banner', async (t) => {
    const { storage } = await openStorageApp(t)

    const directory = storage.settleDefaultFolder(await storage.pickFolder())

    assert.deepEqual(directory, APP_FOLDER)
    assert.equal(storage.state.isAccessDenied, true)
})

test('the picker is offered for the first download only', async (t) => {
    const { storage } = await openStorageApp(t)
    assert.equal(storage.shouldOfferFolder(), true)

    storage.settleDefaultFolder(undefined)

    assert.equal(storage.shouldOfferFolder(), false)
})

test('revoked access gives the app directory and the banner', async (t) => {
    const app = await openWithPickedDefault(t)

    app.switches.hasFolderAccess = false
    await app.waitFor(app.restart())

    assert.deepEqual(app.storage.defaultFolder(), APP_FOLDER)
    assert.equal(app.storage.state.isAccessDenied, true)
})

test('a default directory that is no longer among the recent picks is still checked', async (t) => {
    const app = await openStorageApp(t, { switches: { hasFolderAccess: false } })
    app.storage.settleDefaultFolder(PUBLIC_DIRECTORY)

    await app.waitFor(app.storage.refresh())

    assert.deepEqual(app.storage.defaultFolder(), APP_FOLDER)
})

test('a download whose access is revoked midway completes in the app directory', async (t) => {
    const app = await openWithPickedDefault(t)
    const id = await app.add('file.bin')
    await app.clock.advance(100)

    app.switches.hasFolderAccess = false
    const task = await app.finish(id)

    assert.deepEqual(app.listAllFiles(), ['app/file.bin'])
    app.assertHasContent(task.storagePath)
    assert.equal(app.storage.state.isAccessDenied, true)
})

test('a name that another app took between two downloads is numbered before its extension', async (t) => {
    const app = await openWithPickedDefault(t)
    await app.downloadFile('first.bin')
    const otherFile = app.createFile(PUBLIC_DIRECTORY, 'second.bin', 'other content')

    await app.downloadFile('second.bin')

    assert.deepEqual(app.filesIn('primary'), ['first.bin', 'second (1).bin', 'second.bin'])
    assert.equal(app.readFile(otherFile.ref).toString(), 'other content')
})

test('a picked directory is listed once for a batch of different names', async (t) => {
    const app = await openWithPickedDefault(t, { sizeBytes: 10 })
    const list = t.mock.method(app.device.files, 'list')

    for (const name of ['a.bin', 'b.bin', 'c.bin']) {
        await app.downloadFile(name)
    }

    assert.equal(list.mock.calls.filter((call) => call.arguments[0] === PUBLIC_DIRECTORY.ref).length, 1)
})

test('a free name among 300 equal ones takes a logarithmic number of checks', async (t) => {
    const app = await openStorageApp(t, { sizeBytes: 10 })
    for (let number = 0; number < 300; number++) {
        app.createFile(APP_FOLDER, number === 0 ? 'file.bin' : `file (${number}).bin`, '')
    }
    const exists = t.mock.method(app.device.files, 'exists')

    const task = await app.downloadFile('file.bin')

    assert.equal(task.fileName, 'file (300).bin')
    assert.ok(exists.mock.callCount() < 30)
})

test('a file in a picked directory is shared as a copy that the next start removes', async (t) => {
    const app = await openWithPickedDefault(t)
    const task = await app.downloadFile('file.bin')

    const showShareSheet = await app.waitFor(app.storage.prepareShare({ ref: task.storagePath, name: task.fileName }))
    await showShareSheet()
    app.assertHasContent(app.switches.handedOver.target)

    await app.waitFor(app.restart())
    assert.deepEqual(app.listAllFiles(), ['primary/file.bin'])
})
