import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { requireHeaders } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { redirectTo, serveFile } from '../../server/replies.js'
import { openApp, serve } from '../../support/app.js'
import { THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(4 * MIB)

const CONTEXT = {
    cookies: 'session=secret-cookie',
    userAgent: 'ExampleBrowser/1.0',
    referer: 'https://player.test/embed/secret-page',
    username: 'zoë',
    password: 'secret:password',
    headers: 'X-Api-Key: secret-header',
}
const EXPECTED_HEADERS = {
    cookie: CONTEXT.cookies,
    'user-agent': CONTEXT.userAgent,
    referer: CONTEXT.referer,
    authorization: `Basic ${Buffer.from('zoë:secret:password').toString('base64')}`,
    'x-api-key': 'secret-header',
    'accept-encoding': 'identity',
}

const serializeHeaders = (requests) => JSON.stringify(requests.map(({ headers }) => headers))

for (const threads of THREAD_COUNTS) {
    test(`every request carries the task's context at ${threads} threads`, async (t) => {
        const server = await serve(t, requireHeaders(content, EXPECTED_HEADERS))
        const app = await openApp(t)
        const draft = { url: `${server.origin}/file.bin`, threads, ...CONTEXT }

        await app.assertSaved(await app.fetch({ ...draft, file: await app.download.probe(draft) }), content)

        assert.ok(server.stats.requests.every(({ status }) => status !== 403))
    })

    test(`a redirect to another origin carries no secret at ${threads} threads`, async (t) => {
        const mirror = await serve(t, (request) => serveFile(request, content))
        const server = await serve(t, () => redirectTo(`${mirror.origin}/file.bin`))
        const app = await openApp(t)

        await app.assertSaved(await app.fetch({ url: `${server.origin}/file.bin`, threads, ...CONTEXT }), content)

        assert.doesNotMatch(serializeHeaders(mirror.stats.requests), /secret|authorization/)
    })
}

test('credentials inside the URL become Basic authorization', async (t) => {
    const server = await serve(t, requireHeaders(content, { authorization: `Basic ${btoa('ann:p@ss')}` }))
    const app = await openApp(t)

    await app.assertSaved(await app.fetch({ url: `${server.origin.replace('//', '//ann:p%40ss@')}/file.bin` }), content)
})

/** Downloads `sourceUrl` through a redirect to `targetUrl`, and returns the requests that reached the target. */
async function getRedirectedRequests(t, { sourceUrl, targetUrl, draft, redirectHeaders, parts }) {
    const handle = (request) =>
        request.url.href === targetUrl ? serveFile(request, content) : redirectTo(targetUrl, redirectHeaders)
    const app = await openVirtualApp(t, { handle, parts })
    await app.assertSaved(await app.finish(await app.download.add({ url: sourceUrl, ...draft })), content)
    return app.server.stats.requests.filter(({ url }) => url.href === targetUrl)
}

test('a redirect from https to http on the same host carries no secret', async (t) => {
    const requests = await getRedirectedRequests(t, {
        sourceUrl: 'https://files.test/file.bin',
        targetUrl: 'http://files.test/file.bin',
        draft: CONTEXT,
    })

    assert.doesNotMatch(serializeHeaders(requests), /secret|authorization/)
})

test('a cookie set by a redirect is not sent to another host', async (t) => {
    const requests = await getRedirectedRequests(t, {
        sourceUrl: 'http://files.test/file.bin',
        targetUrl: 'http://mirror.test/file.bin',
        redirectHeaders: { 'set-cookie': 'first=secret, second=secret; Domain=mirror.test' },
    })

    assert.doesNotMatch(serializeHeaders(requests), /secret/)
})

test("the browser's cookies are looked up for each hop", async (t) => {
    const requests = await getRedirectedRequests(t, {
        sourceUrl: 'http://files.test/file.bin',
        targetUrl: 'http://mirror.test/file.bin',
        draft: { usesBrowserCookies: true },
        parts: { cookies: { get: async (url) => `site=${new URL(url).host}` } },
    })

    assert.deepEqual(new Set(requests.map(({ headers }) => headers.cookie)), new Set(['site=mirror.test']))
})
