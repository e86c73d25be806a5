import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { KIB, MIB } from '../../../src/constant.js'
import { createReplaceableFile } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { rangeOf } from '../../server/replies.js'
import { pauseAfterBytes, resumeAndFinish, runUntilDownloaded, THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const oldContent = createContent(4 * MIB, 1)
const newContent = createContent(4 * MIB, 2)
const shape = { roundTripMs: 20, linkRate: MIB }

const VALIDATORS = {
    'a strong ETag': (version) => ({ etag: `"${version}"` }),
    'only Last-Modified': (version) => ({ etag: undefined, 'last-modified': new Date(2020, version).toUTCString() }),
    'an unchanged weak ETag': () => ({ etag: 'W/"1"' }),
    'no validator': () => ({ etag: undefined }),
}

for (const [validator, getHeaders] of Object.entries(VALIDATORS)) {
    for (const threads of THREAD_COUNTS) {
        test(`a file with ${validator} that is replaced during a pause restarts, at ${threads} threads`, async (t) => {
            const file = createReplaceableFile(oldContent, getHeaders)
            const app = await openVirtualApp(t, { handle: file.handle, shape })
            const id = await app.add('file.bin', { threads })
            await pauseAfterBytes(app, id, MIB)

            file.replaceContent(newContent)
            const task = await resumeAndFinish(app, id)

            await app.assertSaved(task, newContent)
            assert.deepEqual(task.notes, ['restarted'])
        })

        test(`a file with ${validator} that is replaced mid-download restarts, at ${threads} threads`, async (t) => {
            const file = createReplaceableFile(oldContent, getHeaders)
            // The cuts force new requests after the replacement.
            const handle = (request) => ({ ...file.handle(request), cutAfterBytes: 150 * KIB })
            const app = await openVirtualApp(t, { handle, shape })
            const id = await app.add('file.bin', { threads })
            await runUntilDownloaded(app, id, MIB)

            file.replaceContent(newContent)
            const task = await app.finish(id)

            await app.assertSaved(task, newContent)
            assert.deepEqual(task.notes, ['restarted'])
        })
    }
}

test('a file that shrinks below the resume offset restarts', async (t) => {
    const smallerContent = createContent(100 * KIB, 2)
    const file = createReplaceableFile(oldContent)
    const app = await openVirtualApp(t, { handle: file.handle, shape })
    const id = await app.add('file.bin', { threads: 1 })
    await pauseAfterBytes(app, id, MIB)

    file.replaceContent(smallerContent)

    await app.assertSaved(await resumeAndFinish(app, id), smallerContent)
})

/** Leaves a paused two-thread task that holds the whole second half of the file and none of the first. */
async function pauseWithOnlySecondHalf(t, file) {
    function handle(request) {
        const isFirstHalf = rangeOf(request, oldContent.sizeBytes).start < oldContent.sizeBytes / 2
        return { ...file.handle(request), silentAfterBytes: isFirstHalf && file.getVersion() === 1 ? 0 : undefined }
    }
    const app = await openVirtualApp(t, { handle, shape })
    const id = await app.add('file.bin', { threads: 2 })
    await pauseAfterBytes(app, id, oldContent.sizeBytes / 2)
    const [piece, ...otherPieces] = app.filesIn('private')
    assert.deepEqual([fs.statSync(app.pathOf('private', piece)).size, otherPieces], [oldContent.sizeBytes / 2, []])
    return { app, id }
}

test('with no validator, a stale piece is detected when the first piece is of the new version', async (t) => {
    const file = createReplaceableFile(oldContent, VALIDATORS['no validator'])
    const { app, id } = await pauseWithOnlySecondHalf(t, file)

    file.replaceContent(newContent)

    await app.assertSaved(await resumeAndFinish(app, id), newContent)
})

test('with no validator and no first piece, a renewed link to another file stores nothing', async (t) => {
    const file = createReplaceableFile(oldContent, VALIDATORS['no validator'])
    const { app, id } = await pauseWithOnlySecondHalf(t, file)

    file.replaceContent(newContent)
    await app.download.renewLink(id, { url: `${app.server.origin}/other.bin` })
    const task = await app.finish(id)

    assert.equal(task.error?.code, 'different-file')
    assert.equal(task.downloadedBytes, oldContent.sizeBytes / 2)
})
