import assert from 'node:assert/strict'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { GIB, KIB, MIB } from '../../../src/constant.js'
import { BEHAVIOURS, serveCompressed, serveGzipLabelled } from '../../server/behaviours.js'
import { bytesOf, contentOf, createContent } from '../../server/content.js'
import { withHeaders } from '../../server/replies.js'
import { openApp, serve } from '../../support/app.js'
import { runUntilDownloaded, THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(2 * MIB)
const serveWellBehaved = BEHAVIOURS['is well behaved']
const serveWithoutLength = BEHAVIOURS['sends no length'](content)

for (const threads of THREAD_COUNTS) {
    for (const sizeBytes of [0, 1, 100]) {
        test(`a file of ${sizeBytes} bytes is exact at ${threads} threads`, async (t) => {
            const smallContent = createContent(sizeBytes)
            const server = await serve(t, serveWellBehaved(smallContent))
            const app = await openApp(t)

            await app.assertSaved(await app.fetch({ url: `${server.origin}/file.bin`, threads }), smallContent)
        })
    }

    for (const boundary of [2 * GIB, 4 * GIB, 8 * GIB]) {
        test(`a portion across offset ${boundary / GIB} GiB is exact at ${threads} threads`, async (t) => {
            const hugeContent = createContent(10 * GIB)
            const [start, end] = [boundary - 2 * MIB, boundary + 2 * MIB]
            const server = await serve(t, serveWellBehaved(hugeContent))
            const app = await openApp(t)
            const portion = { unit: 'bytes', from: String(start), to: String(end - 1) }

            const task = await app.fetch({ url: `${server.origin}/huge.bin`, threads, portion })

            await app.assertSaved(task, contentOf(bytesOf(hugeContent, start, end)))
            assert.equal(task.totalBytes, 10 * GIB)
        })
    }

    test(`a .tgz labelled Content-Encoding: gzip is saved as sent at ${threads} threads`, async (t) => {
        const archive = contentOf(gzipSync(bytesOf(content)))
        const server = await serve(t, serveGzipLabelled(archive))
        const app = await openApp(t)

        const task = await app.fetch({ url: `${server.origin}/source.tgz`, threads })

        await app.assertSaved(task, archive)
        assert.equal(task.fileName, 'source.tgz')
    })

    test(`a file compressed despite Accept-Encoding: identity is decoded at ${threads} threads`, async (t) => {
        const server = await serve(t, serveCompressed(content))
        const app = await openApp(t)

        await app.assertSaved(await app.fetch({ url: `${server.origin}/file.bin`, threads }), content)
    })

    test(`a response without a length that is cut once is fetched again at ${threads} threads`, async (t) => {
        const cutOffsets = [300 * KIB]
        const server = await serve(t, (request) => ({ ...serveWithoutLength(request), cutAfterBytes: cutOffsets.pop() }))
        const app = await openApp(t)

        await app.assertSaved(await app.fetch({ url: `${server.origin}/file.bin`, threads }), content)
    })
}

test('a response without a length that is always cut fails and saves no file', async (t) => {
    const server = await serve(t, (request) => ({ ...serveWithoutLength(request), cutAfterBytes: 300 * KIB }))
    const app = await openApp(t)

    const task = await app.fetch({ url: `${server.origin}/file.bin` })

    assert.equal(task.error?.code, 'connection-lost')
    assert.deepEqual(app.filesIn('app'), [])
})

test('a response without a length shows bytes but no total or ETA', async (t) => {
    const app = await openVirtualApp(t, { handle: serveWithoutLength, shape: { linkRate: MIB } })
    const id = await app.add('file.bin')

    await runUntilDownloaded(app, id, MIB)

    const { state, totalBytes, etaSeconds } = app.task(id)
    assert.deepEqual({ state, totalBytes, etaSeconds }, { state: 'running', totalBytes: null, etaSeconds: null })
})

test('chunked transfer coding overrides a Content-Length that is too small', async (t) => {
    const headers = { 'content-length': MIB, 'transfer-encoding': 'chunked' }
    const app = await openVirtualApp(t, { handle: (request) => withHeaders(serveWithoutLength(request), headers) })

    await app.assertSaved(await app.finish(await app.add('file.bin')), content)
})

test('a 200 body longer than its Content-Length fails and saves no file', async (t) => {
    const handle = (request) => withHeaders(serveWithoutLength(request), { 'content-length': MIB + 1 })
    const app = await openVirtualApp(t, { handle })

    const task = await app.finish(await app.add('file.bin'))

    assert.equal(task.state, 'failed')
    assert.deepEqual(app.filesIn('app'), [])
})
