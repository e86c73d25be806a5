import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMIT, MIB, SECOND_MS } from '../../../src/constant.js'
import { describeProblem } from '../../../src/locale/index.js'
import { sleep } from '../../../src/util/abort.js'
import { createContent, hashOf } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { pauseAfterBytes, resumeAndFinish, runUntilDownloaded, THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(10 * MIB)
const SERVER = { handle: (request) => serveFile(request, content), shape: { roundTripMs: 20, linkRate: 4 * MIB } }
const WRONG_HASH = '0'.repeat(64)

for (const [description, draft, expectedMessage] of [
    ['a URL that is not http', { url: 'ftp://files.test/file.bin' }, /Only http and https/],
    ['a URL over the length limit', { url: `http://files.test/${'a'.repeat(LIMIT.linkLength)}` }, /longer than 8,000/],
    ['a header over the length limit', { headers: `X-Long: ${'a'.repeat(LIMIT.headerLength)}` }, /longer than 16,000/],
    ['a cookie with a line break', { cookies: 'a=1\r\nX-Other: 2' }, /on one line/],
]) {
    test(`${description} is rejected with its cause`, async (t) => {
        const app = await openVirtualApp(t, SERVER)

        await assert.rejects(app.add('file.bin', draft), (error) => expectedMessage.test(describeProblem(error).text))

        assert.deepEqual(app.download.list(), [])
    })
}

test('findDuplicates matches on the full URL, including its masked part', async (t) => {
    const app = await openVirtualApp(t, SERVER)
    const [listedUrl, otherUrl] = ['first', 'second'].map((token) => `http://files.test/file.bin?token=${token}`)
    const id = await app.download.add({ url: listedUrl })

    const duplicates = await app.download.findDuplicates([listedUrl, otherUrl])

    assert.deepEqual([...duplicates.keys()], [listedUrl])
    assert.equal(duplicates.get(listedUrl).id, id)
})

test('findDuplicates does not reveal a private task', async (t) => {
    const app = await openVirtualApp(t, SERVER)
    await app.add('file.bin', { isPrivate: true })

    assert.equal((await app.download.findDuplicates(['http://files.test/file.bin'])).size, 0)
})

test('a URL that is added again is saved as a second file', async (t) => {
    const app = await openVirtualApp(t, SERVER)

    await app.finish(await app.add('file.bin'))
    await app.finish(await app.add('file.bin'))

    assert.deepEqual(app.filesIn('app'), ['file (1).bin', 'file.bin'])
})

for (const threads of THREAD_COUNTS) {
    test(`a pause at 40% costs at most 1% at ${threads} threads`, async (t) => {
        const app = await openVirtualApp(t, SERVER)
        const id = await app.add('file.bin', { threads })
        assert.equal((await pauseAfterBytes(app, id, 0.4 * content.sizeBytes)).state, 'paused')

        await app.assertSaved(await resumeAndFinish(app, id), content)

        const extraBytes = app.server.stats.sentBytes - content.sizeBytes
        t.diagnostic(`${extraBytes} bytes fetched twice`)
        assert.ok(extraBytes <= 0.01 * content.sizeBytes)
    })
}

for (const [oldThreads, newThreads] of [
    [2, 16],
    [16, 3],
]) {
    test(`changing from ${oldThreads} to ${newThreads} threads applies on resume and keeps the bytes`, async (t) => {
        const app = await openVirtualApp(t, SERVER)
        const id = await app.add('file.bin', { threads: oldThreads })
        await pauseAfterBytes(app, id, 0.5 * MIB)

        app.download.setThreads(id, newThreads)
        app.server.stats.mostOpen = 0
        app.download.resume([id])
        await runUntilDownloaded(app, id, 4 * MIB)

        assert.equal(app.task(id).chunks.length, newThreads)
        await app.assertSaved(await app.finish(id), content)
        assert.equal(app.server.stats.mostOpen, newThreads)
        assert.ok(app.server.stats.sentBytes <= 1.01 * content.sizeBytes)
    })
}

for (const algorithm of ['md5', 'sha1', 'sha256']) {
    test(`a correct ${algorithm} hash is a match`, async (t) => {
        const app = await openVirtualApp(t, SERVER)

        const task = await app.finish(await app.add('file.bin', { expectedHash: hashOf(content, algorithm) }))

        assert.equal(task.hashResult, 'match')
    })
}

test('a mistyped hash is corrected without another request', async (t) => {
    const app = await openVirtualApp(t, SERVER)
    const { id, hashResult } = await app.finish(await app.add('file.bin', { expectedHash: WRONG_HASH }))
    const requestCount = app.server.stats.requests.length
    assert.equal(hashResult, 'mismatch')

    app.download.setExpectedHash(id, hashOf(content))
    await app.download.verify(id)

    assert.equal(app.task(id).hashResult, 'match')
    assert.equal(app.server.stats.requests.length, requestCount)
})

test('a hash that is edited during verification is the one compared', async (t) => {
    const adapt = (device) => {
        const hashFile = (...args) => sleep(device.clock, SECOND_MS).then(() => device.crypto.hashFile(...args))
        return { ...device, crypto: { ...device.crypto, hashFile } }
    }
    const app = await openVirtualApp(t, { ...SERVER, adapt })
    const id = await app.add('file.bin', { expectedHash: hashOf(content) })
    await app.runUntil(() => app.task(id).state === 'verifying')

    app.download.setExpectedHash(id, WRONG_HASH)

    assert.equal((await app.finish(id)).hashResult, 'mismatch')
})
