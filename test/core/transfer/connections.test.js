import assert from 'node:assert/strict'
import { test } from 'node:test'
import { KIB, LIMIT, MIB, SECOND_MS } from '../../../src/constant.js'
import { createFlight } from '../../../src/transfer/flight.js'
import { createPace } from '../../../src/transfer/pace.js'
import { sleep } from '../../../src/util/abort.js'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { replyWith } from '../../server/replies.js'
import { openApp, serve, waitUntil } from '../../support/app.js'
import { resumeAndFinish } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(4 * MIB)
const handle = BEHAVIOURS['is well behaved'](content)

test("tasks on one host share the host's connection limit", async (t) => {
    const shape = { roundTripMs: 20, maxConnections: 4, connection: () => ({ rate: 200 * KIB }) }
    const app = await openVirtualApp(t, { handle, shape })
    const firstId = await app.add('first.bin', { threads: 16 })
    await app.clock.advance(SECOND_MS)
    const secondId = await app.add('second.bin', { threads: 16 })

    await app.assertSaved(await app.finish(firstId), content)
    assert.ok(app.task(secondId).downloadedBytes > content.sizeBytes / 2)
    await app.assertSaved(await app.finish(secondId), content)

    const refusals = app.server.stats.requests.filter(({ url, status }) => url.pathname === '/second.bin' && status === 503)
    // Discovering the limit again would cost the second task 12 refusals.
    assert.ok(refusals.length <= 4, `${refusals.length} requests were refused`)
})

test('a link that returns 403 fails while another task on its host is still running', async (t) => {
    const app = await openVirtualApp(t, {
        handle: (request) => (request.url.pathname === '/expired.bin' ? replyWith(403) : handle(request)),
        shape: { roundTripMs: 20, linkRate: 100 * KIB },
    })
    const urls = ['expired.bin', 'healthy.bin'].map((name) => `${app.server.origin}/${name}`)
    const [expiredId, healthyId] = await app.download.addMany(urls)

    assert.match((await app.finish(expiredId)).errorMessage, /HTTP 403/)
    assert.equal(app.task(healthyId).state, 'running')
})

test('running tasks share LIMIT.connections evenly, also those that start late', async (t) => {
    const app = await openVirtualApp(t, { handle, shape: { roundTripMs: 20, connection: () => ({ rate: 20 * KIB }) } })
    const ids = []
    for (const host of ['a.test', 'b.test', 'c.test', 'd.test']) {
        ids.push(await app.download.add({ url: `http://${host}/file.bin`, threads: 16 }))
        await app.clock.advance(SECOND_MS)
    }

    assert.deepEqual(
        ids.map((id) => app.task(id).connections),
        ids.map(() => LIMIT.connections / ids.length),
    )
    assert.equal(app.server.stats.mostOpen, LIMIT.connections)
})

/** Whether a new connection that receives `getBytes(roundTripIndex)` is ever judged a laggard beside one at 4 MiB/s. */
function isJudgedLaggard(getBytes) {
    const roundTripMs = 200
    const fullSpeedBytes = (4 * MIB * roundTripMs) / SECOND_MS
    let elapsedMs = 0
    const clock = { elapsed: () => elapsedMs }
    const [established, fresh] = [0, 1].map(() => createFlight({ clock, ticket: { spend() {} }, onAccepted() {} }))
    const flights = new Set([established, fresh])
    const pace = createPace(clock, flights)
    elapsedMs = 3 * roundTripMs
    for (const flight of flights) {
        flight.accept()
        pace.noteAccepted(flight)
    }
    for (let roundTripIndex = 0; roundTripIndex < 20; roundTripIndex++) {
        elapsedMs += roundTripMs
        established.receive(fullSpeedBytes)
        fresh.receive(Math.min(fullSpeedBytes, getBytes(roundTripIndex)))
        flights.forEach((flight) => flight.sample(elapsedMs))
        if (pace.findLaggards().includes(fresh)) {
            return true
        }
    }
    return false
}

test('a connection in TCP slow start is not replaced', () => {
    assert.equal(
        isJudgedLaggard((roundTripIndex) => 14 * KIB * 2 ** roundTripIndex),
        false,
    )
})

test('a connection that stays slow is replaced', () => {
    assert.equal(
        isJudgedLaggard(() => 14 * KIB),
        true,
    )
})

test('a network change between the headers and the body of a download without ranges does not hang it', async (t) => {
    // The engine clears the task's temp directory between the two, so a slow removal widens that window.
    const adapt = (device) => ({
        ...device,
        files: { ...device.files, remove: (ref) => sleep(device.clock, 200).then(() => device.files.remove(ref)) },
    })
    const app = await openVirtualApp(t, { handle: BEHAVIOURS['has no ranges'](content), shape: { linkRate: MIB }, adapt })
    const id = await app.add('file.bin')
    await app.clock.advance(100)

    app.switches.network = 'mobile'

    await app.assertSaved(await app.finish(id), content)
})

// The engine peeks at a text response and replays its first bytes, which is a second path to the receiver.
for (const behaviour of ['is well behaved', 'calls the file text/html']) {
    test(`an exception in the receiver's onBytes fails the task cleanly, from a server that ${behaviour}`, async (t) => {
        const server = await serve(t, BEHAVIOURS[behaviour](content), { linkRate: 16 * MIB })
        const app = await openApp(t)
        t.mock.method(console, 'error', () => {})
        const countBytes = t.mock.method(app.quota, 'count', () => {
            throw new RangeError('injected')
        })

        const task = await app.fetch({ url: `${server.origin}/file.bin` })

        assert.deepEqual(task.error, { code: 'unexpected', details: { kind: 'RangeError' } })
        await waitUntil(() => server.stats.openCount === 0)
        countBytes.mock.restore()
        await app.assertSaved(await resumeAndFinish(app, task.id), content)
    })
}
