import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Failure } from '../../../src/failure.js'
import { openPlannerApp } from './planner-app.js'

const POLL_SECONDS = 3

/** Opens the app with one running task. While the network is off, every new request fails. */
async function openRunningTask(t) {
    const app = await openPlannerApp(t)
    const { request } = app.device.http
    app.device.http.request = (options) =>
        app.switches.network === 'none' ? Promise.reject(new Failure('host-not-found')) : request(options)
    const [id] = await app.addTasks(['large'])
    await app.advanceSeconds(0.5)

    async function getStatusAfter(switches, seconds = POLL_SECONDS) {
        Object.assign(app.switches, switches)
        await app.advanceSeconds(seconds)
        return app.getStatus(id)
    }
    return { app, id, getStatusAfter }
}

test('polling pauses a task when the battery is at the threshold', async (t) => {
    const { app, id, getStatusAfter } = await openRunningTask(t)

    assert.equal(await getStatusAfter({ batteryPercent: 16 }), 'running')
    assert.equal(await getStatusAfter({ batteryPercent: 15 }), 'paused:battery')
    assert.equal(app.download.get(id).pauseReason, 'battery')
})

test('the charger resumes a task at once', async (t) => {
    const { getStatusAfter } = await openRunningTask(t)

    assert.equal(await getStatusAfter({ batteryPercent: 14 }), 'paused:battery')
    assert.equal(await getStatusAfter({ isCharging: true }, 0), 'running')
})

test('a task resumes at the threshold plus 5, also after a restart', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)
    await getStatusAfter({ batteryPercent: 15 })
    await getStatusAfter({ batteryPercent: 18 })

    await app.reopen()

    assert.equal(await getStatusAfter({ batteryPercent: 19 }), 'paused:battery')
    assert.equal(await getStatusAfter({ batteryPercent: 20 }), 'running')
})

test('lowering the threshold below the battery level resumes a task', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)
    await getStatusAfter({ batteryPercent: 14 })

    app.settings.set('batteryThreshold', 12)

    assert.equal(await getStatusAfter({}, 0), 'running')
})

test('an unknown battery level pauses nothing', async (t) => {
    const { getStatusAfter } = await openRunningTask(t)

    assert.equal(await getStatusAfter({ batteryPercent: null }), 'running')
})

test('a failed battery read does not resume a task', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)
    await getStatusAfter({ batteryPercent: 10 })

    t.mock.method(app.device.battery, 'read', () => Promise.reject(new Error('battery service unavailable')))

    assert.equal(await getStatusAfter({}), 'paused:battery')
})

test('an outage longer than every backoff pauses a task and spends no retry', async (t) => {
    const { app, id, getStatusAfter } = await openRunningTask(t)
    app.switches.network = 'none'
    // An outage also cuts the open sockets.
    app.download.runner.reconnect()

    assert.equal(await getStatusAfter({}, 60), 'paused:network')
    assert.equal(await getStatusAfter({ network: 'wifi' }, 1), 'running')
    assert.equal(app.task(id).chunks[0].retries, 0)
})

test('a disconnection shorter than the debounce pauses nothing', async (t) => {
    const { getStatusAfter } = await openRunningTask(t)

    assert.equal(await getStatusAfter({ network: 'none' }, 0.9), 'running')
    assert.equal(await getStatusAfter({ network: 'mobile' }, 0.5), 'running')
})

test('a switch from Wi-Fi to mobile reconnects at once', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)

    await getStatusAfter({ network: 'mobile' }, 0)

    assert.equal(app.server.stats.requests.length, 2)
})

test('a hand-over between two Wi-Fi networks reconnects at once', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)

    await getStatusAfter({ network: 'none' }, 0.5)
    await getStatusAfter({ network: 'wifi' }, 0)

    assert.equal(app.server.stats.requests.length, 2)
})

test('repeated reports of the same network do not reconnect', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)

    await getStatusAfter({}, 3 * POLL_SECONDS)

    assert.equal(app.server.stats.requests.length, 1)
})

test('Wi-Fi only receives no byte on mobile', async (t) => {
    const { app, getStatusAfter } = await openRunningTask(t)
    app.settings.set('wifiOnly', true)
    const { sentBytes } = app.server.stats

    assert.equal(await getStatusAfter({ network: 'mobile' }), 'paused:wifi')
    assert.equal(app.server.stats.sentBytes, sentBytes)
    assert.equal(await getStatusAfter({ network: 'wifi' }, 0), 'running')
})
