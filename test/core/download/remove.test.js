import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { UNDO_MS } from '../../../src/download/remove-actions.js'
import { createContent } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { findFilesContaining, PICKED_DIRECTORY, runUntilDownloaded } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(4 * MIB)

async function openWithRunningTask(t, draft) {
    const app = await openVirtualApp(t, {
        handle: (request) => serveFile(request, content),
        shape: { linkRate: 2 * MIB },
        switches: { providerDelayMs: 10 },
    })
    const id = await app.add('file.bin', { threads: 4, cookies: 'session=1', ...draft })
    await runUntilDownloaded(app, id, 2 * MIB)
    return { app, id }
}

/** Records, secrets and temp files all have the task's id in their path. */
async function assertErased(app, id) {
    await app.save()
    assert.deepEqual(findFilesContaining(app, id), [])
}

test('deleting a running task closes its connections and leaves no file', async (t) => {
    const { app, id } = await openWithRunningTask(t)

    await app.clock.finish(app.download.remove([id]))

    await assertErased(app, id)
    assert.equal(app.server.stats.openCount, 0)
})

test('deleting a task during its join removes the partial output', async (t) => {
    const { app, id } = await openWithRunningTask(t, { folder: PICKED_DIRECTORY })
    await app.runUntil(() => fs.statSync(app.pathOf('primary', 'file.bin'), { throwIfNoEntry: false })?.size > 0)

    await app.clock.finish(app.download.remove([id]))

    await assertErased(app, id)
    assert.deepEqual(app.filesIn('primary'), [])
})

for (const [deletesFile, expectedFiles] of [
    [false, ['file.bin']],
    [true, []],
]) {
    test(`deleting a completed task with deletesFile ${deletesFile}`, async (t) => {
        const { app, id } = await openWithRunningTask(t)
        await app.finish(id)

        await app.clock.finish(app.download.remove([id], { deletesFile }))

        assert.deepEqual(app.filesIn('app'), expectedFiles)
    })
}

test("deleting a task does not delete a newer task's file at the same path", async (t) => {
    const { app, id } = await openWithRunningTask(t)
    await app.finish(id)
    fs.rmSync(app.pathOf('app', 'file.bin'))
    const newerTask = await app.finish(await app.add('file.bin'))

    await app.clock.finish(app.download.remove([id], { deletesFile: true }))

    await app.assertSaved(newerTask, content)
})

test('Undo restores a task, which continues from its bytes', async (t) => {
    const { app, id } = await openWithRunningTask(t)
    const undo = app.download.removeWithUndo([id])
    await app.clock.advance(UNDO_MS)
    assert.deepEqual(app.download.list(), [])

    undo()

    await app.assertSaved(await app.finish(id), content)
    assert.ok(app.server.stats.sentBytes <= 1.01 * content.sizeBytes)
})

test('a task is erased when its Undo expires', async (t) => {
    const { app, id } = await openWithRunningTask(t)

    app.download.removeWithUndo([id])
    await app.clock.advance(2 * UNDO_MS)

    await assertErased(app, id)
})

test('a task is erased at the next start after a kill during its Undo period', async (t) => {
    const { app, id } = await openWithRunningTask(t)
    app.download.removeWithUndo([id])
    await app.clock.advance(UNDO_MS / 2)

    await app.clock.finish(app.killAndReopen())

    await assertErased(app, id)
})

test('a kill at any write of a deletion leaves the task intact or erased', async (t) => {
    for (let writeNumber = 1, wasKilled = true; wasKilled; writeNumber++) {
        const { app, id } = await openWithRunningTask(t)
        await app.finish(id)
        app.life.killAtChange(writeNumber)
        app.download.remove([id], { deletesFile: true })
        wasKilled = await app.clock.runUntil(() => app.life.isDead, 200)

        await app.clock.finish(app.killAndReopen())

        if (app.download.get(id)) {
            await app.assertSaved(app.task(id), content)
        } else {
            await assertErased(app, id)
        }
    }
})
