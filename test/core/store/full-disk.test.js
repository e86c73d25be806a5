import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { MIB, SECOND_MS } from '../../../src/constant.js'
import { Failure } from '../../../src/failure.js'
import { createContent } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import {
    countTempBytes,
    pauseAfterBytes,
    PICKED_DIRECTORY,
    resumeAndFinish,
    THREAD_COUNTS,
} from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(8 * MIB)
const SERVER = { handle: (request) => serveFile(request, content), shape: { roundTripMs: 20, linkRate: 4 * MIB } }

for (const threads of THREAD_COUNTS) {
    test(`a full disk fails the task and reports the bytes kept at ${threads} threads`, async (t) => {
        const app = await openVirtualApp(t, { ...SERVER, switches: { freeBytes: 3 * MIB } })

        const task = await app.finish(await app.add('file.bin', { threads }))

        assert.match(task.errorMessage, /Storage is full\. Free [\d.]+\sMB/)
        assert.equal(task.downloadedBytes, countTempBytes(app))
        assert.ok(task.downloadedBytes > 2.5 * MIB)
    })

    for (const [root, folder] of Object.entries({ app: undefined, primary: PICKED_DIRECTORY })) {
        test(`freeing neededBytes is enough to finish in the ${root} root at ${threads} threads`, async (t) => {
            const app = await openVirtualApp(t, { ...SERVER, switches: { freeBytes: 3 * MIB } })
            const { id, error } = await app.finish(await app.add('file.bin', { threads, folder }))

            app.switches.freeBytes += error.details.neededBytes

            await app.assertSaved(await resumeAndFinish(app, id), content, root)
        })
    }
}

test('neededBytes covers the join of a piece that is larger than a chunk', async (t) => {
    const app = await openVirtualApp(t, { ...SERVER, switches: { freeBytes: content.sizeBytes } })
    const id = await app.add('file.bin', { threads: 1, folder: PICKED_DIRECTORY })
    await pauseAfterBytes(app, id, 5 * MIB)
    app.download.setThreads(id, 16)
    const { error } = await resumeAndFinish(app, id)

    app.switches.freeBytes += error.details.neededBytes

    await app.assertSaved(await resumeAndFinish(app, id), content, 'primary')
})

/** Returns an `adapt` function that makes `store.setMany` fail while `isFull()`. */
const failSavesWhile = (isFull) => (device) => {
    const setMany = (entries) => (isFull() ? Promise.reject(new Failure('disk-full')) : device.store.setMany(entries))
    return { ...device, store: { ...device.store, setMany } }
}

test('a failed save is reported and retried', async (t) => {
    let isFull = false
    const app = await openVirtualApp(t, { ...SERVER, adapt: failSavesWhile(() => isFull) })
    isFull = true
    app.settings.set('defaultThreads', 3)
    await app.clock.advance(SECOND_MS)
    assert.equal(app.health.isSavingBlocked, true)

    isFull = false
    await app.runUntil(() => !app.health.isSavingBlocked)
    await app.clock.finish(app.killAndReopen())

    assert.equal(app.settings.saved.defaultThreads, 3)
})

test('an output whose record could not be saved is not left behind after a retry and a kill', async (t) => {
    let isFull = () => false
    const switches = { providerDelayMs: 10 }
    const app = await openVirtualApp(t, { ...SERVER, switches, adapt: failSavesWhile(() => isFull()) })
    const outputPath = app.pathOf('primary', 'file.bin')
    isFull = () => fs.existsSync(outputPath)
    const { id } = await app.finish(await app.add('file.bin', { folder: PICKED_DIRECTORY }))
    app.download.resume([id])
    await app.runUntil(() => app.task(id).state === 'failed' || fs.statSync(outputPath).size > 0)

    await app.clock.finish(app.killAndReopen(() => (isFull = () => false)))

    await app.assertSaved(await app.finish(id), content, 'primary')
    assert.deepEqual(app.filesIn('primary'), ['file.bin'])
})
