import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { Failure } from '../../../src/failure.js'
import { isOwnRef } from '../../../src/file/ref.js'
import { APP_FOLDER } from '../../../src/storage/places.js'
import {
    CARD_DIRECTORY,
    createCancellingJob,
    failAtEachWrite,
    killAtEachWrite,
    PUBLIC_DIRECTORY,
} from '../storage/storage-app.js'
import { openBoxApp, openWithPrivateFile, openWithPublicFile, PRIVATE_NAME, setLifecycle } from './box-app.js'

// Larger than one block of a copy to or from a picked directory.
const MULTI_BLOCK_FILE = { sizeBytes: 5 * MIB }

const moveIn = (app, ids, job) => app.waitFor(app.privateBox.moveIn(ids, job))
const exportFile = (app, id, directory, job) => app.waitFor(app.privateBox.allowExport(id)(directory, job))

/** Asserts that the task refers to a complete file, in the box exactly if it is private, and that no file is partial. */
function assertConsistent({ app, id }) {
    const { storagePath, isPrivate } = app.download.get(id)
    app.assertHasContent(storagePath)
    assert.equal(storagePath.startsWith('private/box/'), isPrivate)
    assert.equal(app.filesIn('private').length, isPrivate ? 1 : 0)
    app.listAllFiles().forEach(app.assertHasContent)
}

function assertSingleCopy({ app, id }) {
    assertConsistent({ app, id })
    assert.equal(app.listAllFiles().length, app.download.get(id).isPublicCopyLeft ? 2 : 1)
}

async function assertSingleCopyAfterRestart({ app, id }) {
    await app.waitFor(app.restart())
    await app.clock.advance(100)
    assertSingleCopy({ app, id })
}

/** Starts a download that has too little internal space, and so has a partial file on the card. */
async function startPartialCardFile(t) {
    const app = await openBoxApp(t, { sizeBytes: 4 * MIB, switches: { freeBytes: 8 * MIB } })
    const id = await app.add(PRIVATE_NAME, { folder: CARD_DIRECTORY })
    await app.runUntil(() => app.server.stats.sentBytes > 2.5 * MIB)
    await app.waitFor(app.download.pause([id]))
    assert.deepEqual(app.filesIn('sd'), [PRIVATE_NAME])
    return { app, id }
}

for (const directory of [APP_FOLDER, PUBLIC_DIRECTORY]) {
    describe(`a move in from ${directory.ref}`, () => {
        const action = ({ app, id }) => app.privateBox.moveIn([id])

        test('leaves the only copy in the box', async (t) => {
            const { app, id, boxPath } = await openWithPublicFile(t, directory)

            await moveIn(app, [id])

            assert.deepEqual(app.listAllFiles(), [boxPath])
            assertConsistent({ app, id })
        })

        test('survives a kill at any write', (t) =>
            killAtEachWrite({ setUp: () => openWithPublicFile(t, directory), action, verify: assertSingleCopy }))

        test('survives a failure of any write', (t) =>
            failAtEachWrite({ setUp: () => openWithPublicFile(t, directory), action, verify: assertSingleCopyAfterRestart }))

        test('during a re-download also moves the previous file', async (t) => {
            const { app, id, boxPath } = await openWithPublicFile(t, directory)
            await app.waitFor(app.download.redownload(id))
            await app.waitFor(app.download.pause([id]))

            await moveIn(app, [id])
            assert.deepEqual(app.listAllFiles(), [boxPath])

            app.download.resume([id])
            await app.finish(id)
            assertSingleCopy({ app, id })
        })
    })

    describe(`an export to ${directory.ref}`, () => {
        const action = ({ app, id }) => app.privateBox.allowExport(id)(directory)

        test('completes after the picker has relocked the box', async (t) => {
            const { app, id } = await openWithPrivateFile(t)
            const exportTo = app.privateBox.allowExport(id)
            await setLifecycle(app, 'background')

            await app.waitFor(exportTo(directory))

            assert.equal(app.download.get(id).isPrivate, false)
            assertSingleCopy({ app, id })
        })

        test('survives a kill at any write', (t) =>
            killAtEachWrite({ setUp: () => openWithPrivateFile(t), action, verify: assertSingleCopy }))

        test('survives a failure of any write', (t) =>
            failAtEachWrite({ setUp: () => openWithPrivateFile(t), action, verify: assertSingleCopyAfterRestart }))

        test('during a re-download keeps the previous file', async (t) => {
            const { app, id } = await openWithPrivateFile(t)
            await app.waitFor(app.download.redownload(id))
            await app.waitFor(app.download.pause([id]))

            await exportFile(app, id, directory)
            await app.waitFor(app.restart())

            app.assertHasContent(app.download.get(id).replaces)
            assert.deepEqual(app.filesIn('private'), [])
        })
    })
}

test('a cancelled move in leaves the file public', async (t) => {
    const { app, id } = await openWithPublicFile(t, PUBLIC_DIRECTORY, MULTI_BLOCK_FILE)

    await assert.rejects(moveIn(app, [id], createCancellingJob()), { code: 'cancelled' })

    assert.equal(app.download.get(id).isPrivate, false)
    assertSingleCopy({ app, id })
})

test('a cancelled export leaves the file in the box', async (t) => {
    const { app, id, boxPath } = await openWithPrivateFile(t, MULTI_BLOCK_FILE)

    await assert.rejects(exportFile(app, id, PUBLIC_DIRECTORY, createCancellingJob()), { code: 'cancelled' })

    assert.deepEqual(app.listAllFiles(), [boxPath])
})

test('a move in checks free space first', async (t) => {
    const { app, id } = await openWithPublicFile(t, CARD_DIRECTORY)
    app.switches.freeBytes = 1000

    await assert.rejects(moveIn(app, [id]), { code: 'no-room' })

    assertSingleCopy({ app, id })
})

test('an export checks free space first', async (t) => {
    const { app, id } = await openWithPrivateFile(t)
    app.switches.freeBytes = 1000

    await assert.rejects(exportFile(app, id, PUBLIC_DIRECTORY), { code: 'no-room' })

    assertSingleCopy({ app, id })
})

test('a public copy that cannot be removed is reported, and the other files still move', async (t) => {
    const { app, id } = await openWithPublicFile(t, PUBLIC_DIRECTORY)
    const otherTask = await app.downloadFile('other.bin')
    const { remove } = app.device.files
    app.device.files.remove = (ref) => (isOwnRef(ref) ? remove(ref) : Promise.reject(new Failure('storage-error')))

    await assert.rejects(moveIn(app, [id, otherTask.id]), { code: 'public-copy-left' })

    assert.equal(app.download.get(id).isPublicCopyLeft, true)
    assert.equal(app.filesIn('private').length, 2)
})

test('a public copy on a card that was removed after the copy is reported', async (t) => {
    const { app, id, boxPath } = await openWithPublicFile(t, CARD_DIRECTORY)
    const removeCard = () => (app.switches.hasCard = false)

    await assert.rejects(moveIn(app, [id], { onProgress: removeCard }), { code: 'public-copy-left' })

    app.assertHasContent(boxPath)
})

test('a running task that is moved in never writes to a public directory', async (t) => {
    const app = await openBoxApp(t)
    const create = t.mock.method(app.device.files, 'create')
    const id = await app.add(PRIVATE_NAME, { folder: PUBLIC_DIRECTORY })
    await app.clock.advance(100)

    await moveIn(app, [id])
    await app.finish(id)

    assert.ok(create.mock.calls.every((call) => call.arguments[0].startsWith('private/')))
    assert.equal(app.download.get(id).isPrivate, true)
    assertSingleCopy({ app, id })
})

test('an unfinished task that is moved in takes its partial file off the card', async (t) => {
    const { app, id } = await startPartialCardFile(t)

    await moveIn(app, [id])
    assert.deepEqual(app.filesIn('sd'), [])

    app.download.resume([id])
    await app.finish(id)
    assertSingleCopy({ app, id })
})

for (const [switches, code] of [
    [{ hasCard: false }, 'storage-unavailable'],
    [{ freeBytes: 1000 }, 'no-room'],
]) {
    test(`an unfinished task stays public if its partial file cannot be moved: ${code}`, async (t) => {
        const { app, id } = await startPartialCardFile(t)
        Object.assign(app.switches, switches)

        await assert.rejects(moveIn(app, [id]), { code })

        assert.equal(app.download.get(id).isPrivate, false)
    })
}

test('a file in the box whose record was lost gets a private task', async (t) => {
    const { app, id } = await openWithPrivateFile(t)
    await app.device.store.removeMany([`task:${id}`])

    await app.waitFor(app.killAndReopen())

    assert.equal(app.download.get(id).isPrivate, true)
    assertSingleCopy({ app, id })
})
