import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { randomBytes } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { assertFails, readBody, withServer } from './support.js'

const BODY = randomBytes(300_000)
const ARCHIVE = gzipSync(BODY)

const sendBody = (response) => response.end(BODY)
const sendArchive = (response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(ARCHIVE)
const whenClosed = ({ socket }) => new Promise((resolve) => (socket.destroyed ? resolve() : socket.on('close', resolve)))

export function testHttp(test) {
    const testServing = (title, respond, run) =>
        test(title, ({ device }) =>
            withServer(respond, (url, requests) => {
                const request = (options) => device.http.request({ url, ...options })
                return run({ request, requests, url, platform: device.platform })
            }),
        )

    testServing(
        'a request carries its headers, and the reply has lower-case ones and every byte',
        (response) => response.writeHead(206, { ETag: '"one"' }).end(BODY),
        async ({ request, requests }) => {
            const reply = await request({ headers: { Range: 'bytes=0-', Cookie: 'a=1' } })
            assert.deepEqual([requests[0].headers.range, requests[0].headers.cookie], ['bytes=0-', 'a=1'])
            assert.deepEqual([reply.status, reply.headers.etag, reply.isDecoded], [206, '"one"', false])
            assert.ok(BODY.equals(await readBody(reply)))
        },
    )

    testServing('a request offers no compression of its own accord', sendBody, async ({ request, requests }) => {
        await readBody(await request())
        assert.equal(requests[0].headers['accept-encoding'] ?? 'identity', 'identity')
    })

    testServing('a HEAD reply has no body, and so nothing is decoded', sendArchive, async ({ request }) => {
        const reply = await request({ method: 'HEAD' })
        assert.deepEqual([reply.headers['content-encoding'], reply.isDecoded], ['gzip', false])
        assert.equal((await readBody(reply)).length, 0)
    })

    testServing(
        'a redirect is not followed, and its cookie is not kept',
        (response) => response.writeHead(302, { Location: '/elsewhere', 'Set-Cookie': 'a=1' }).end(),
        async ({ request, requests }) => {
            const { status, headers } = await request()
            await request()
            assert.deepEqual([status, headers.location, headers['set-cookie']], [302, '/elsewhere', 'a=1'])
            assert.equal(requests.length, 2)
            assert.equal(requests[1].headers.cookie, undefined)
        },
    )

    testServing(
        'a body that nobody reads still arrives, and is all there later',
        (response) => response.writeHead(200, { Connection: 'close' }).end(Buffer.alloc(20_000_000)),
        async ({ request, requests }) => {
            const reply = await request()
            await whenClosed(requests[0])
            assert.equal((await readBody(reply)).length, 20_000_000)
        },
    )

    testServing('an encoded body is decoded, and says so', sendArchive, async ({ request }) => {
        const reply = await request()
        assert.deepEqual([reply.headers['content-encoding'], reply.isDecoded], ['gzip', true])
        assert.ok(BODY.equals(await readBody(reply)))
    })

    testServing(
        'asSent keeps an archive packed, or admits that it could not',
        sendArchive,
        async ({ request, platform }) => {
            const reply = await request({ asSent: true })
            assert.deepEqual([reply.headers['content-encoding'], reply.isDecoded], ['gzip', platform === 'ios'])
            assert.ok((reply.isDecoded ? BODY : ARCHIVE).equals(await readBody(reply)))
        },
    )

    testServing('asSent leaves no trace in the request or the reply', sendArchive, async ({ request, requests }) => {
        const replies = [await request(), await request({ asSent: true })]
        assert.deepEqual(requests[1].headers, requests[0].headers)
        assert.doesNotMatch(JSON.stringify(replies), /tributary/)
    })

    for (const [kind, headers] of Object.entries({ a: { 'Content-Length': BODY.length }, no: {} })) {
        testServing(
            `a body with ${kind} length that is cut straight after its headers does not look complete`,
            (response) => response.writeHead(200, headers).write('start', () => response.destroy()),
            async ({ request }) => assertFails(readBody(await request()), 'connection-lost'),
        )
    }

    testServing(
        'a body that is cut while it is read does not look complete',
        (response) => response.write(BODY),
        async ({ request, requests }) => {
            const reading = (await request()).read(() => requests[0].socket.destroy())
            await assertFails(reading, 'connection-lost')
        },
    )

    testServing(
        'an abort ends a body at once and closes its connection',
        (response) => response.write(BODY),
        async ({ request, requests }) => {
            const controller = new AbortController()
            let pieceCount = 0
            const reading = (await request({ signal: controller.signal })).read(() => {
                pieceCount++
                controller.abort()
            })
            await assertFails(reading, 'connection-lost')
            await whenClosed(requests[0])
            assert.equal(pieceCount, 1)
        },
    )

    test('an abort before the headers rejects, and so does an aborted signal', async ({ device }) => {
        const controller = new AbortController()
        const abort = () => controller.abort()
        await withServer(abort, async (url) => {
            const options = { url, signal: controller.signal }
            await assertFails(device.http.request(options), 'connection-lost')
            await assertFails(device.http.request(options), 'connection-lost')
        })
    })

    testServing(
        'a server that hangs up is a lost connection',
        (response) => response.destroy(),
        ({ request }) => assertFails(request(), 'connection-lost'),
    )

    testServing('a failed handshake is a certificate failure', sendBody, ({ request, url }) =>
        assertFails(request({ url: url.replace('http:', 'https:') }), 'certificate'),
    )

    test('a server that has stopped is a refused connection', async ({ device }) => {
        const url = await withServer(sendBody, (address) => address)
        await assertFails(device.http.request({ url }), 'connection-refused')
    })
}
