import assert from 'node:assert/strict'
import { test } from 'node:test'
import { KIB, LIMIT, MIB, SECOND_MS } from '../../../src/constant.js'
import { BEHAVIOURS, goSilentAt99Percent } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { redirectTo, replyWith, serveFile } from '../../server/replies.js'
import { openApp, serve } from '../../support/app.js'
import { THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(4 * MIB)

/** The virtual seconds between consecutive requests. */
function getRequestIntervals({ server }) {
    const times = server.stats.requests.map(({ at }) => at)
    return times.slice(1).map((time, index) => Math.round((time - times[index]) / SECOND_MS))
}

test('a failing request is retried after 2, 4 and 8 seconds, and then the task fails', async (t) => {
    const app = await openVirtualApp(t, { handle: () => replyWith(500) })

    const task = await app.finish(await app.add('file.bin'))

    assert.deepEqual(getRequestIntervals(app), [2, 4, 8])
    assert.equal(task.state, 'failed')
})

for (const [status, expectedMessage] of [
    [401, /sign-in \(HTTP 401\)/],
    [403, /refused access \(HTTP 403\)/],
    [404, /not found \(HTTP 404\)/],
    [500, /had an error \(HTTP 500\)/],
]) {
    test(`errorMessage names the cause and the status of HTTP ${status}`, async (t) => {
        const app = await openVirtualApp(t, { handle: () => replyWith(status) })

        assert.match((await app.finish(await app.add('file.bin'))).errorMessage, expectedMessage)
    })
}

test('errorMessage names a refused connection', async (t) => {
    const server = await serve(t, () => replyWith(500))
    const app = await openApp(t)
    server.close()

    assert.match((await app.fetch({ url: `${server.origin}/file.bin` })).errorMessage, /refused the connection/)
})

for (const behaviour of ['sends shorter ranges than asked', 'cuts every connection']) {
    test(`a server that ${behaviour} causes no backoff`, async (t) => {
        const app = await openVirtualApp(t, { handle: BEHAVIOURS[behaviour](content) })

        await app.assertSaved(await app.finish(await app.add('file.bin', { threads: 1 })), content)

        assert.deepEqual(new Set(getRequestIntervals(app)), new Set([0]))
    })
}

// The server's Date is years away from the virtual clock, as when the phone's clock is wrong.
const RETRY_AFTER_30_SECONDS = {
    seconds: { 'retry-after': 30 },
    'a date': { date: 'Wed, 01 Jan 2020 00:00:00 GMT', 'retry-after': 'Wed, 01 Jan 2020 00:00:30 GMT' },
}

function refuseOnce(headers) {
    const refusals = [replyWith(429, headers)]
    return (request) => refusals.pop() ?? serveFile(request, content)
}

for (const [format, headers] of Object.entries(RETRY_AFTER_30_SECONDS)) {
    for (const threads of THREAD_COUNTS) {
        test(`Retry-After as ${format} delays the next request at ${threads} threads`, async (t) => {
            const app = await openVirtualApp(t, { handle: refuseOnce(headers) })

            await app.assertSaved(await app.finish(await app.add('file.bin', { threads })), content)

            assert.equal(getRequestIntervals(app)[0], 30)
        })
    }

    test(`Retry-After as ${format} shows a countdown`, async (t) => {
        const app = await openVirtualApp(t, { handle: refuseOnce(headers) })
        const id = await app.add('file.bin')

        await app.clock.advance(10 * SECOND_MS)
        assert.equal(app.task(id).retry.seconds, 20)
        await app.clock.advance(15 * SECOND_MS)
        assert.equal(app.task(id).retry.seconds, 5)
    })
}

test('a server that always sends Retry-After fails the task eventually', async (t) => {
    const app = await openVirtualApp(t, { handle: () => replyWith(503, { 'retry-after': 1 }) })

    assert.match((await app.finish(await app.add('file.bin'))).errorMessage, /HTTP 503/)
})

for (const threads of THREAD_COUNTS) {
    test(`a connection that goes silent at 99% is replaced at ${threads} threads`, async (t) => {
        const app = await openVirtualApp(t, {
            handle: goSilentAt99Percent(content),
            shape: { roundTripMs: 20, linkRate: 2 * MIB },
        })

        await app.assertSaved(await app.finish(await app.add('file.bin', { threads })), content)

        assert.ok(app.server.stats.sentBytes < content.sizeBytes + 64 * KIB)
    })
}

const redirectTimes = (redirectCount) => (request) => {
    const hop = Number(request.url.searchParams.get('hop'))
    return hop < redirectCount ? redirectTo(`/file.bin?hop=${hop + 1}`) : serveFile(request, content)
}

test('a chain of LIMIT.redirects redirects is followed', async (t) => {
    const app = await openVirtualApp(t, { handle: redirectTimes(LIMIT.redirects) })

    await app.assertSaved(await app.finish(await app.add('file.bin')), content)
})

test('one redirect more fails without a retry and states the limit', async (t) => {
    const app = await openVirtualApp(t, { handle: redirectTimes(LIMIT.redirects + 1) })

    assert.match((await app.finish(await app.add('file.bin'))).errorMessage, /more than 20 times/)
    assert.equal(app.server.stats.requests.length, LIMIT.redirects + 1)
})

for (const [description, location] of [
    ['another scheme', 'ftp://files.test/file.bin'],
    ['a URL over the length limit', `/${'a'.repeat(LIMIT.linkLength)}`],
]) {
    test(`a redirect to ${description} is not followed`, async (t) => {
        const app = await openVirtualApp(t, { handle: () => redirectTo(location) })

        assert.equal((await app.finish(await app.add('file.bin'))).error.code, 'bad-redirect')
        assert.equal(app.server.stats.requests.length, 1)
    })
}
