import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import { test } from 'node:test'
import { toPickedRef } from '../../../dev/device/volumes.js'
import { KIB, MIB } from '../../../src/constant.js'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { createContent, hashOf } from '../../server/content.js'
import { replyWith } from '../../server/replies.js'
import { pauseAfterBytes, PICKED_DIRECTORY, runUntilDownloaded } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(MIB + 100 * KIB)
const shape = { roundTripMs: 10, linkRate: 8 * MIB }

const DESTINATIONS = {
    'the app directory': { root: 'app' },
    'a picked directory': { root: 'primary', folder: PICKED_DIRECTORY },
    'an SD card, in windows': {
        root: 'sd',
        folder: { ref: toPickedRef('sd'), name: 'Card', volume: 'sd' },
        switches: { hasCard: true, freeBytes: 4 * MIB },
    },
}

for (const [destination, { root, folder, switches }] of Object.entries(DESTINATIONS)) {
    for (const behaviour of ['is well behaved', 'gives no validator', 'sends no length']) {
        test(`a kill at any write to ${destination}, from a server that ${behaviour}, ends in the exact file`, async (t) => {
            const killedStates = new Set()
            for (let writeNumber = 1, wasKilled = true; wasKilled; writeNumber++) {
                const app = await openVirtualApp(t, { handle: BEHAVIOURS[behaviour](content), shape, switches })
                const id = await app.add('file.bin', { threads: 3, folder, expectedHash: hashOf(content) })
                await app.save()
                app.life.killAtChange(writeNumber)
                await app.runUntil(() => app.life.isDead || app.task(id).state === 'completed')
                wasKilled = await app.clock.runUntil(() => app.life.isDead, 100)
                killedStates.add(app.task(id).state)

                await app.clock.finish(app.killAndReopen())
                const task = await app.finish(id)

                await app.assertSaved(task, content, root)
                assert.deepEqual(
                    [task.hashResult, app.filesIn(root), app.filesIn('private')],
                    ['match', ['file.bin'], []],
                    `killed at write ${writeNumber}`,
                )
            }
            assert.ok(killedStates.has('running'))
        })
    }
}

test('a kill during hashing verifies the file at the next start without a request', async (t) => {
    let isHashingBlocked = true
    const adapt = (device) => {
        const hashFile = (...args) => (isHashingBlocked ? new Promise(() => {}) : device.crypto.hashFile(...args))
        return { ...device, crypto: { ...device.crypto, hashFile } }
    }
    const app = await openVirtualApp(t, { handle: BEHAVIOURS['is well behaved'](content), adapt })
    const id = await app.add('file.bin', { expectedHash: hashOf(content) })
    await app.runUntil(() => app.task(id).state === 'verifying')
    await app.save()
    const requestCount = app.server.stats.requests.length

    isHashingBlocked = false
    await app.clock.finish(app.killAndReopen())

    assert.equal((await app.finish(id)).hashResult, 'match')
    assert.equal(app.server.stats.requests.length, requestCount)
})

test('a task survives a kill right after add resolves', async (t) => {
    const app = await openVirtualApp(t, { handle: BEHAVIOURS['is well behaved'](content), shape })
    const id = await app.download.add({ url: `${app.server.origin}/file.bin` })

    await app.clock.finish(app.killAndReopen())

    assert.equal(app.download.get(id)?.id, id)
})

for (const behaviour of ['is well behaved', 'gives no validator']) {
    test(`a torn write is not joined, from a server that ${behaviour}`, async (t) => {
        const largerContent = createContent(4 * MIB)
        const app = await openVirtualApp(t, { handle: BEHAVIOURS[behaviour](largerContent), shape: { linkRate: MIB } })
        const id = await app.add('file.bin', { threads: 4 })
        await runUntilDownloaded(app, id, 2 * MIB)
        // After a power cut, a file's length can include blocks that were never written and read as zeros.
        const tearLastPiece = () =>
            fs.appendFileSync(app.pathOf('private', app.filesIn('private').at(-1)), Buffer.alloc(KIB))

        await app.clock.finish(app.killAndReopen(tearLastPiece))

        await app.assertSaved(await app.finish(id), largerContent)
    })
}

for (const behaviour of ['is well behaved', 'gives no validator']) {
    test(`the checks after a kill finish although every third request fails, from a server that ${behaviour}`, async (t) => {
        const largerContent = createContent(4 * MIB)
        const serveContent = BEHAVIOURS[behaviour](largerContent)
        let isFlaky = false
        let requestCount = 0
        const handle = (request) => (isFlaky && ++requestCount % 3 === 0 ? replyWith(500) : serveContent(request))
        const app = await openVirtualApp(t, { handle, shape: { linkRate: MIB } })
        const id = await app.add('file.bin', { threads: 16 })
        await pauseAfterBytes(app, id, 2 * MIB)
        app.download.setThreads(id, 1)
        app.download.resume([id])
        await runUntilDownloaded(app, id, 3.5 * MIB)

        await app.clock.finish(app.killAndReopen(() => (isFlaky = true)))

        await app.assertSaved(await app.finish(id), largerContent)
    })
}
