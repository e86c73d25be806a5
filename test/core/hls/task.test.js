import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { Failure } from '../../../src/failure.js'
// The engine imports this lazily, and virtual time would run on while it loads.
import '../../../src/transfer/fetch-stream.js'
import { contentOf } from '../../server/content.js'
import { HLS_FIXTURES, serveFolder } from '../../server/folder.js'
import { redirectTo, replyWith, serveFile, withRange } from '../../server/replies.js'
import { openApp, serve, waitUntil } from '../../support/app.js'
import { findFilesContaining, PICKED_DIRECTORY, resumeAndFinish } from '../../support/download-steps.js'
import { inspectMp4 } from '../../support/mp4.js'
import { openVirtualApp } from '../../support/virtual-app.js'
import { filesOf, KINDS } from './streams.js'

const DURATION_TOLERANCE_SECONDS = 0.25
const TOKEN = 'Zk3vQ9xT7mW2pL8rB5nY1c'
const TS_PLAYLIST = String(filesOf('ts')['index.m3u8'])

const serveFixtures = serveFolder(HLS_FIXTURES)
const serveText = (request, text) => serveFile(request, contentOf(Buffer.from(text)))
const requireToken = (request) => (request.url.search === `?token=${TOKEN}` ? serveFixtures(request) : replyWith(403))
const countRequests = (server, suffix) => server.stats.requests.filter(({ url }) => url.pathname.endsWith(suffix)).length
const countStoredSegments = (app) => app.filesIn('private').filter((name) => /\/\d+$/.test(name)).length

async function assertVideoSaved(app, task, kind, root = 'app') {
    assert.equal(task.state, 'completed', task.errorMessage)
    assert.match(task.fileName, /\.mp4$/)
    const { durationSeconds: expectedSeconds, ...expectedTracks } = KINDS[kind]
    const { durationSeconds, ...tracks } = await inspectMp4(fs.readFileSync(app.pathOf(root, task.fileName)))
    assert.deepEqual(tracks, expectedTracks)
    assert.ok(Math.abs(durationSeconds - expectedSeconds) <= DURATION_TOLERANCE_SECONDS)
    assert.deepEqual([app.filesIn(root), app.filesIn('private')], [[task.fileName], []])
}

for (const kind of Object.keys(KINDS)) {
    test(`a ${kind} stream is downloaded as one MP4`, async (t) => {
        const server = await serve(t, serveFixtures)
        const app = await openApp(t)

        await assertVideoSaved(app, await app.fetch({ url: `${server.origin}/${kind}/index.m3u8` }), kind)
    })
}

test('segments of a redirected playlist resolve against its final URL', async (t) => {
    const mirror = await serve(t, serveFixtures)
    const server = await serve(t, () => redirectTo(`${mirror.origin}/separate-ts/index.m3u8`))
    const app = await openApp(t)

    await assertVideoSaved(app, await app.fetch({ url: `${server.origin}/watch` }), 'separate-ts')
})

for (const kind of ['separate-ts', 'aes-rotating']) {
    test(`a token in the playlist's query is added to the refused requests of ${kind}`, async (t) => {
        const server = await serve(t, requireToken)
        const app = await openApp(t)

        await assertVideoSaved(app, await app.fetch({ url: `${server.origin}/${kind}/index.m3u8?token=${TOKEN}` }), kind)
    })
}

test("segments on another origin receive neither the playlist's token nor its cookies", async (t) => {
    const mirror = await serve(t, requireToken)
    const server = await serve(t, (request) =>
        serveText(request, TS_PLAYLIST.replaceAll('index-', `${mirror.origin}/ts/index-`)),
    )
    const app = await openApp(t)

    const task = await app.fetch({ url: `${server.origin}/index.m3u8?token=${TOKEN}`, cookies: `session=${TOKEN}` })

    assert.match(task.errorMessage, /HTTP 403/)
    assert.ok(!JSON.stringify(mirror.stats.requests).includes(TOKEN))
})

const addKeyTag = (attributes) => TS_PLAYLIST.replace('#EXTINF', `#EXT-X-KEY:${attributes}\n#EXTINF`)
const WIDEVINE_FORMAT = 'urn:uuid:edef8ba9-79d6-4ace-a3c8-27dcd51d21ed'

for (const [description, playlist, expectedMessage] of [
    ['live', TS_PLAYLIST.replace('#EXT-X-ENDLIST', ''), /live stream/],
    ['SAMPLE-AES', addKeyTag('METHOD=SAMPLE-AES,URI="a.key"'), /DRM/],
    ['FairPlay', addKeyTag('METHOD=AES-128,URI="skd://key"'), /DRM/],
    ['Widevine', addKeyTag(`METHOD=SAMPLE-AES-CTR,URI="a.key",KEYFORMAT="${WIDEVINE_FORMAT}"`), /DRM/],
]) {
    test(`a ${description} stream is refused before any segment is requested`, async (t) => {
        const server = await serve(t, (request) => serveText(request, playlist))
        const app = await openApp(t)

        assert.match((await app.fetch({ url: `${server.origin}/index.m3u8` })).errorMessage, expectedMessage)
        assert.equal(countRequests(server, '.m3u8'), server.stats.requests.length)
    })
}

/** Starts a three-segment stream and waits until the third stalls. A test may replace `handlers.current`. */
async function stallOnLastSegment(t, kind = 'ts') {
    function stallLastSegment(request) {
        const reply = serveFixtures(request)
        const isLastRange = reply.body.start > 0 && reply.body.end === reply.body.content.sizeBytes
        const isLast = kind === 'byte-ranges' ? isLastRange : request.url.pathname.endsWith('-2.mpegts')
        return isLast ? { ...reply, silentAfterBytes: 0 } : reply
    }
    const handlers = { current: stallLastSegment }
    const server = await serve(t, (request) => handlers.current(request))
    const app = await openApp(t)
    const id = await app.download.add({ url: `${server.origin}/${kind}/index.m3u8`, threads: 1 })
    await waitUntil(() => countStoredSegments(app) === 2)
    await app.save()
    return { app, id, server, handlers }
}

test('a paused stream resumes from its stored segments', async (t) => {
    const { app, id, server, handlers } = await stallOnLastSegment(t)
    await app.download.pause([id])
    assert.deepEqual(app.task(id).segments, { count: 3, doneCount: 2 })

    handlers.current = serveFixtures

    await assertVideoSaved(app, await resumeAndFinish(app, id), 'ts')
    assert.equal(countRequests(server, '-0.mpegts'), 1)
})

test('a killed stream resumes from its stored segments', async (t) => {
    const { app, id, server, handlers } = await stallOnLastSegment(t)

    await app.killAndReopen(() => (handlers.current = serveFixtures))

    await assertVideoSaved(app, await app.finish(id), 'ts')
    assert.equal(countRequests(server, '-0.mpegts'), 1)
})

test('a stream whose media changed under the same segment names restarts', async (t) => {
    const { app, id, handlers } = await stallOnLastSegment(t)
    await app.download.pause([id])

    handlers.current = (request) => serveFixtures({ ...request, url: new URL(request.url.href.replace('/ts/', '/wrap/')) })
    const task = await resumeAndFinish(app, id)

    await assertVideoSaved(app, task, 'wrap')
    assert.deepEqual(task.notes, ['restarted'])
})

test('a truncated response on resume does not discard the stored segments', async (t) => {
    const { app, id, handlers } = await stallOnLastSegment(t)
    await app.download.pause([id])

    handlers.current = (request) => (request.url.pathname.endsWith('.m3u8') ? serveFixtures(request) : replyWith(200))

    assert.equal((await resumeAndFinish(app, id)).state, 'failed')
    assert.deepEqual([countStoredSegments(app), app.task(id).notes], [2, []])
})

test('an ignored Range header on resume does not discard the stored byte-range segments', async (t) => {
    const { app, id, handlers } = await stallOnLastSegment(t, 'byte-ranges')
    await app.download.pause([id])

    handlers.current = (request) => serveFixtures(withRange(request, null))

    assert.equal((await resumeAndFinish(app, id)).error?.code, 'no-ranges')
    assert.equal(countStoredSegments(app), 2)
})

for (const [root, folder] of Object.entries({ app: undefined, primary: PICKED_DIRECTORY })) {
    test(`a kill at any write of a stream to the ${root} root ends in the MP4`, async (t) => {
        for (let writeNumber = 1, wasKilled = true; wasKilled; writeNumber++) {
            const app = await openVirtualApp(t, { handle: serveFixtures, shape: { roundTripMs: 20 } })
            const id = await app.add('ts/index.m3u8', { folder })
            await app.save()
            app.life.killAtChange(writeNumber)
            await app.runUntil(() => app.life.isDead || app.isIdle())
            wasKilled = app.life.isDead

            await app.clock.finish(app.killAndReopen())

            await assertVideoSaved(app, await app.finish(id), 'ts', root)
        }
    })
}

test('a stream pauses at the quota and finishes when the limit is lifted', async (t) => {
    const server = await serve(t, serveFixtures)
    const app = await openApp(t)
    app.quota.setLimit({ amount: '6', unit: 'kB' })
    const id = await app.download.add({ url: `${server.origin}/ts/index.m3u8` })

    await waitUntil(() => app.task(id).pauseReason === 'quota' && app.isIdle())
    assert.equal(countRequests(server, '-2.mpegts'), 0)

    app.quota.setLimit({ amount: '', unit: 'kB' })
    await assertVideoSaved(app, await app.finish(id), 'ts')
})

/** Runs a stream whose first conversion fails. Only the converter calls `files.writeAt`. */
async function failConversionOnce(t) {
    const failures = [new Failure('storage-error')]
    const adapt = (device) => {
        const writeAt = (...args) => (failures.length > 0 ? Promise.reject(failures.pop()) : device.files.writeAt(...args))
        return { ...device, files: { ...device.files, writeAt } }
    }
    const server = await serve(t, requireToken)
    const app = await openApp(t, { adapt })
    const { id, state } = await app.fetch({ url: `${server.origin}/ts/index.m3u8?token=${TOKEN}` })
    assert.equal(state, 'failed')
    return { app, id, server }
}

test('a failed conversion keeps the media, so a retry needs no server', async (t) => {
    const { app, id, server } = await failConversionOnce(t)

    server.close()

    await assertVideoSaved(app, await resumeAndFinish(app, id), 'ts')
})

test("a stream's temp files do not contain the playlist's token", async (t) => {
    const { app } = await failConversionOnce(t)
    await app.save()

    assert.deepEqual(findFilesContaining(app, TOKEN).map(path.dirname), ['secrets'])
})
