import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { createReplaceableFile } from '../../server/behaviours.js'
import { createContent, hashOf } from '../../server/content.js'
import { hashFile } from '../../support/disk.js'
import { pauseAfterBytes, PICKED_DIRECTORY } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const corruptContent = createContent(MIB, 1)
const correctContent = createContent(MIB, 2)

async function downloadCorruptFile(t, folder) {
    const file = createReplaceableFile(corruptContent)
    const app = await openVirtualApp(t, { handle: file.handle, shape: { linkRate: MIB } })
    const { id } = await app.finish(await app.add('file.bin', { folder, threads: 2 }))
    file.replaceContent(correctContent)
    return { app, id }
}

const hashFilesIn = (app, root) => Promise.all(app.filesIn(root).map((name) => hashFile(app.pathOf(root, name))))

for (const [root, folder] of Object.entries({ app: undefined, primary: PICKED_DIRECTORY })) {
    test(`an unfinished re-download leaves the old file in the ${root} root`, async (t) => {
        const { app, id } = await downloadCorruptFile(t, folder)

        await app.download.redownload(id)
        await pauseAfterBytes(app, id, MIB / 2)

        assert.deepEqual(await hashFilesIn(app, root), [hashOf(corruptContent)])
    })

    test(`a finished re-download replaces the old file in the ${root} root`, async (t) => {
        const { app, id } = await downloadCorruptFile(t, folder)

        await app.download.redownload(id)
        const task = await app.finish(id)

        await app.assertSaved(task, correctContent, root)
        assert.deepEqual(app.filesIn(root), [task.fileName])
    })

    test(`a re-download that reuses the path of a deleted file in the ${root} root keeps the new file`, async (t) => {
        const { app, id } = await downloadCorruptFile(t, folder)
        fs.rmSync(app.pathOf(root, 'file.bin'))

        await app.download.redownload(id)

        await app.assertSaved(await app.finish(id), correctContent, root)
    })

    test(`a kill at any write of a re-download to the ${root} root leaves a whole copy`, async (t) => {
        for (let writeNumber = 1, wasKilled = true; wasKilled; writeNumber++) {
            const { app, id } = await downloadCorruptFile(t, folder)
            await app.download.redownload(id)
            await app.save()
            app.life.killAtChange(writeNumber)
            await app.runUntil(() => app.life.isDead || (app.task(id).state === 'completed' && app.isIdle()))
            wasKilled = app.life.isDead

            const hashes = [...(await hashFilesIn(app, root)), ...(await hashFilesIn(app, 'private'))]
            assert.ok(hashes.includes(hashOf(corruptContent)) || hashes.includes(hashOf(correctContent)))
            await app.clock.finish(app.killAndReopen())
            await app.finish(id)
            assert.deepEqual(await hashFilesIn(app, root), [hashOf(correctContent)], `killed at write ${writeNumber}`)
        }
    })
}
