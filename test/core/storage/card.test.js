import assert from 'node:assert/strict'
import { test } from 'node:test'
import { GIB, MIB } from '../../../src/constant.js'
import { appendChecked } from '../../../src/file/joiner.js'
import { APP_FOLDER } from '../../../src/storage/places.js'
import { CARD_DIRECTORY, openStorageApp } from './storage-app.js'

const SIZE_BYTES = 8 * MIB
const MAX_SENT_BYTES = 1.1 * SIZE_BYTES

async function startCardDownload(t, switches) {
    const app = await openStorageApp(t, { sizeBytes: SIZE_BYTES, switches })
    return { app, id: await app.add('file.bin', { folder: CARD_DIRECTORY }) }
}

function retryTask(app, id) {
    app.download.resume([id])
    return app.finish(id)
}

test('a missing card is not offered as the default directory until it is back', async (t) => {
    const app = await openStorageApp(t, { switches: { hasCard: false } })
    app.storage.settleDefaultFolder(CARD_DIRECTORY)

    await app.waitFor(app.storage.refresh())
    assert.deepEqual(app.storage.defaultFolder(), APP_FOLDER)

    app.switches.hasCard = true
    await app.waitFor(app.storage.refresh())
    assert.deepEqual(app.storage.defaultFolder(), CARD_DIRECTORY)
})

test('a task on a missing card fails with "Storage unavailable" before any request', async (t) => {
    const { app, id } = await startCardDownload(t, { hasCard: false })

    const task = await app.finish(id)

    assert.match(task.errorMessage, /^Storage unavailable/)
    assert.equal(app.server.stats.requests.length, 0)
})

for (const [description, freeBytes] of [
    ['enough', 100 * MIB],
    ['little', 4 * MIB],
]) {
    test(`Retry continues a download whose card was removed, with ${description} internal space`, async (t) => {
        const { app, id } = await startCardDownload(t, { freeBytes })
        await app.runUntil(() => app.server.stats.sentBytes > SIZE_BYTES / 2)

        app.switches.hasCard = false
        assert.match((await app.finish(id)).errorMessage, /^Storage unavailable/)
        app.switches.hasCard = true
        const task = await retryTask(app, id)

        app.assertHasContent(task.storagePath)
        assert.deepEqual(app.listAllFiles(), ['sd/file.bin'])
        assert.ok(app.server.stats.sentBytes < MAX_SENT_BYTES, `sentBytes: ${app.server.stats.sentBytes}`)
    })
}

test('a download to the card does not need its size free internally', async (t) => {
    const { app, id } = await startCardDownload(t, { freeBytes: 3 * MIB })

    const task = await app.finish(id)

    await app.assertSaved(task, app.content, 'sd')
})

test('a download that hits the FAT32 limit completes elsewhere without fetching again', async (t) => {
    const { app, id } = await startCardDownload(t, { largestCardFileBytes: 5 * MIB })
    assert.match((await app.finish(id)).errorMessage, /FAT32/)
    const { sentBytes } = app.server.stats

    await app.waitFor(app.download.setFolder(id, APP_FOLDER))
    const task = await retryTask(app, id)

    app.assertHasContent(task.storagePath)
    assert.deepEqual(app.listAllFiles(), ['app/file.bin'])
    assert.equal(app.server.stats.sentBytes, sentBytes)
})

for (const [actualSize, expectedSize, code] of [
    [4 * GIB - 1, 4 * GIB + MIB, 'file-too-large'],
    [GIB, GIB + MIB, 'disk-full'],
    [5 * GIB, 5 * GIB + MIB, 'disk-full'],
    [null, MIB, 'file-missing'],
]) {
    test(`a silent short write that leaves ${actualSize} of ${expectedSize} bytes is reported as ${code}`, async () => {
        const files = { append: async () => {}, size: async () => actualSize }

        await assert.rejects(appendChecked(files, CARD_DIRECTORY.ref, new Uint8Array(1), expectedSize), { code })
    })
}
