import assert from 'node:assert/strict'
import { test } from 'node:test'
import { KIB, MIB } from '../../../src/constant.js'
import { createContent } from '../../server/content.js'
import { replyWith, serveFile } from '../../server/replies.js'
import { countTempBytes, runUntilDownloaded, THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(4 * MIB, 1)
const otherContent = createContent(4 * MIB, 2)
const RENEWED_URL = 'http://files.test/renewed'

const DIFFERENT_FILES = {
    'other-size': (request) => serveFile(request, createContent(3 * MIB, 1)),
    'other-etag': (request) => serveFile(request, otherContent, { etag: '"other"' }),
    'other-bytes-only': (request) => serveFile(request, otherContent),
}

/** Runs a task in a queue of concurrency 1 until its link expires at about 25% and it fails. */
async function failOnExpiredLink(t, draft) {
    let isExpired = false
    const handlers = {
        ...DIFFERENT_FILES,
        renewed: (request) => serveFile(request, content),
        'file.bin': (request) => (isExpired ? replyWith(403) : { ...serveFile(request, content), cutAfterBytes: 100 * KIB }),
    }
    const handle = (request) => handlers[request.url.pathname.slice(1)](request)
    const app = await openVirtualApp(t, { handle, shape: { roundTripMs: 20, linkRate: MIB } })
    const queueId = app.queue.save({ name: 'Serial', maxConcurrent: 1 })
    const id = await app.add('file.bin', { queueId, ...draft })
    await runUntilDownloaded(app, id, MIB)
    isExpired = true
    assert.match((await app.finish(id)).errorMessage, /HTTP 403.*Renew the link/)
    return { app, id, queueId }
}

test('an expired link frees its slot', async (t) => {
    const { app, queueId } = await failOnExpiredLink(t)

    await app.assertSaved(await app.finish(await app.add('renewed', { queueId })), content)
})

for (const threads of THREAD_COUNTS) {
    test(`a renewed link continues from the bytes on disk at ${threads} threads`, async (t) => {
        const { app, id } = await failOnExpiredLink(t, { threads })

        await app.download.renewLink(id, { url: RENEWED_URL })

        await app.assertSaved(await app.finish(id), content)
        assert.ok(app.server.stats.sentBytes < 1.02 * content.sizeBytes)
    })

    for (const path of Object.keys(DIFFERENT_FILES)) {
        test(`a renewed link to a different file (${path}) fails and keeps the bytes at ${threads} threads`, async (t) => {
            const { app, id } = await failOnExpiredLink(t, { threads })
            const expectedBytes = countTempBytes(app)

            await app.download.renewLink(id, { url: `${app.server.origin}/${path}` })

            assert.equal((await app.finish(id)).error?.code, 'different-file')
            assert.equal(countTempBytes(app), expectedBytes)
            await app.download.renewLink(id, { url: RENEWED_URL })
            await app.assertSaved(await app.finish(id), content)
        })
    }
}

test('a link to a different file is accepted after starting over', async (t) => {
    const { app, id } = await failOnExpiredLink(t)
    await app.download.renewLink(id, { url: `${app.server.origin}/other-etag` })
    await app.finish(id)

    await app.download.redownload(id)

    await app.assertSaved(await app.finish(id), otherContent)
})

test('a link renewed on the same origin keeps the credentials', async (t) => {
    const { app, id } = await failOnExpiredLink(t, { cookies: 'session=secret' })

    await app.download.renewLink(id, { url: RENEWED_URL })
    await app.finish(id)

    assert.equal(app.server.stats.requests.at(-1).headers.cookie, 'session=secret')
})

test("neither a link renewed on another origin nor its next portion gets the old origin's credentials", async (t) => {
    const credentials = { cookies: 'session=secret', username: 'ann', password: 'secret', headers: 'X-Key: secret' }
    const { app, id } = await failOnExpiredLink(t, { ...credentials, portion: { unit: 'percent', from: '0', to: '80' } })

    await app.download.renewLink(id, { url: 'http://mirror.test/renewed' })
    await app.finish(id)
    const nextTask = await app.finish(await app.download.add(await app.download.draftNextPart(id)))

    assert.equal(nextTask.state, 'completed')
    const mirrorRequests = app.server.stats.requests.filter(({ url }) => url.host === 'mirror.test')
    assert.doesNotMatch(JSON.stringify(mirrorRequests), /secret|authorization/)
})
