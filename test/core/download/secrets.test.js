import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { createContent } from '../../server/content.js'
import { replyWith, serveFile } from '../../server/replies.js'
import { findFilesContaining, resumeAndFinish } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(1000)
const SECRET = 'Zk3vQ9xT7mW2pL8rB5nY1c'
const PLAIN_URL = 'http://files.test/file.bin'

const DRAFTS = {
    'a cookie': { url: PLAIN_URL, cookies: `session=${SECRET}` },
    'a password': { url: PLAIN_URL, username: 'ann', password: SECRET },
    'a header': { url: PLAIN_URL, headers: `Authorization: Bearer ${SECRET}` },
    'the Referer': { url: PLAIN_URL, referer: `http://files.test/page?token=${SECRET}` },
    'the page URL': { url: PLAIN_URL, pageUrl: `http://files.test/page?token=${SECRET}` },
    "the URL's userinfo": { url: `http://ann:${SECRET}@files.test/file.bin` },
    "the URL's query": { url: `${PLAIN_URL}?token=${SECRET}` },
    'a path parameter': { url: `${PLAIN_URL};jsessionid=${SECRET}` },
    'a path segment': { url: `http://files.test/share/${SECRET}/file.bin` },
}

async function openWithFailedTask(t, draft) {
    const app = await openVirtualApp(t, { handle: () => replyWith(404) })
    const task = await app.finish(await app.download.add(draft))
    await app.save()
    return { app, task }
}

for (const [location, draft] of Object.entries(DRAFTS)) {
    test(`a secret in ${location} is stored only in the secure store`, async (t) => {
        const { app, task } = await openWithFailedTask(t, draft)

        assert.deepEqual(findFilesContaining(app, SECRET).map(path.dirname), ['secrets'])
        assert.ok(!JSON.stringify([task, app.switches.notifications]).includes(SECRET))
    })

    test(`a secret in ${location} is deleted with its task`, async (t) => {
        const { app, task } = await openWithFailedTask(t, draft)

        await app.download.remove([task.id])

        assert.deepEqual(app.filesIn('secrets'), [])
    })
}

test('a URL without secrets is stored in the record as it is', async (t) => {
    const url = 'http://files.test/releases/24.04/ubuntu-24.04-desktop-amd64.iso?lang=en'
    const { app, task } = await openWithFailedTask(t, { url })

    assert.equal(task.url, url)
    assert.deepEqual(app.filesIn('secrets'), [])
})

test('the full URL is requested after a restart', async (t) => {
    const url = `http://files.test/${SECRET}/file.bin?token=${SECRET}`
    const handle = (request) => (request.url.href === url ? serveFile(request, content) : replyWith(403))
    const app = await openVirtualApp(t, { handle, shape: { roundTripMs: 100 } })
    const id = await app.download.add({ url })

    await app.clock.finish(app.restart())

    await app.assertSaved(await app.finish(id), content)
})

test('renewing with a plain URL deletes the old secret', async (t) => {
    const { app, task } = await openWithFailedTask(t, DRAFTS["the URL's query"])

    await app.download.renewLink(task.id, { url: PLAIN_URL })

    assert.deepEqual(app.filesIn('secrets'), [])
})

test('a task whose secret is gone asks for a renewed link', async (t) => {
    const { app, task } = await openWithFailedTask(t, DRAFTS['a cookie'])
    fs.rmSync(app.pathOf('secrets', app.filesIn('secrets')[0]))

    assert.match((await resumeAndFinish(app, task.id)).errorMessage, /sign-in for this link is gone. Renew the link/)
})
