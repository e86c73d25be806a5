import assert from 'node:assert/strict'
import { test } from 'node:test'
import { SECOND_MS } from '../../../src/constant.js'
import { replyWith } from '../../server/replies.js'
import { killAtEachWrite, PUBLIC_DIRECTORY } from '../storage/storage-app.js'
import { openBoxApp, openWithPrivateFile, openWithPublicFile, PRIVATE_NAME } from './box-app.js'

const getNotificationText = ({ switches }) => JSON.stringify([switches.notifications, switches.service])

test('a private link is not reported as a duplicate', async (t) => {
    const { app, id } = await openWithPublicFile(t)
    const { url } = app.download.get(id)
    assert.equal((await app.download.findDuplicates([url])).size, 1)

    await app.waitFor(app.privateBox.moveIn([id]))

    assert.equal((await app.download.findDuplicates([url])).size, 0)
})

test('moving a file in withdraws the notification that names it', async (t) => {
    const { app, id } = await openWithPublicFile(t)
    await app.clock.advance(SECOND_MS)
    await app.waitFor(app.restart())
    assert.ok(getNotificationText(app).includes(PRIVATE_NAME))

    await app.waitFor(app.privateBox.moveIn([id]))

    assert.ok(!getNotificationText(app).includes(PRIVATE_NAME))
})

for (const [expectedTitle, options] of [
    ['Download finished', {}],
    ['Download failed', { handle: () => replyWith(404) }],
]) {
    test(`"${expectedTitle}" neither names nor opens a private task`, async (t) => {
        const app = await openBoxApp(t, options)
        const id = await app.add(PRIVATE_NAME, { isPrivate: true })
        assert.ok(!getNotificationText(app).includes(PRIVATE_NAME))

        await app.finish(id)
        await app.clock.advance(SECOND_MS)

        assert.deepEqual(
            { ...app.switches.notifications[0] },
            { id, title: expectedTitle, body: 'Private Box', taskId: null },
        )
    })
}

test('moving a file in removes its share copy', async (t) => {
    const { app, id, boxPath } = await openWithPublicFile(t, PUBLIC_DIRECTORY)
    await app.waitFor(app.storage.prepareShare({ ref: app.download.get(id).storagePath, name: PRIVATE_NAME }))
    assert.equal(app.filesIn('cache').length, 1)

    await app.waitFor(app.privateBox.moveIn([id]))

    assert.deepEqual(app.listAllFiles(), [boxPath])
})

test('sharing a private file makes no copy', async (t) => {
    const { app, boxPath } = await openWithPrivateFile(t)

    await app.waitFor(app.storage.prepareShare({ ref: boxPath, name: PRIVATE_NAME }))

    assert.deepEqual(app.listAllFiles(), [boxPath])
})

test('a kill during erase never leaves private tasks or files without a PIN', (t) =>
    killAtEachWrite({
        setUp: () => openWithPrivateFile(t),
        action: ({ app }) => app.privateBox.erase(),
        verify({ app }) {
            const isEmpty = app.download.list().length === 0 && app.listAllFiles().length === 0
            assert.ok(app.privateBox.state.hasPin || isEmpty)
        },
    }))
