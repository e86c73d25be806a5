import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { NETWORKS } from '../../server/networks.js'
import { serveFile } from '../../server/replies.js'
import { openPlannerApp, serveBySize } from './planner-app.js'

const WINDOW_SECONDS = 10
const MAX_ERROR = 0.05

const setSpeedLimit = (app, kilobytesPerSecond) =>
    app.settings.set('speedLimit', { amount: String(kilobytesPerSecond), unit: 'kB' })

async function openLimitedApp(t, kilobytesPerSecond, options) {
    const app = await openPlannerApp(t, { shape: NETWORKS.steady, ...options })
    setSpeedLimit(app, kilobytesPerSecond)
    return app
}

/** Asserts that the bytes the server sends over the next 10 s are within 5% of the limit. */
async function assertLimitHolds(t, app) {
    const initialBytes = app.server.stats.sentBytes
    await app.advanceSeconds(WINDOW_SECONDS)
    const error = (app.server.stats.sentBytes - initialBytes) / WINDOW_SECONDS / app.settings.saved.speedLimit - 1
    t.diagnostic(`error: ${(error * 100).toFixed(1)}%`)
    assert.ok(Math.abs(error) <= MAX_ERROR, `relative error ${error} exceeds ${MAX_ERROR}`)
}

for (const { kilobytesPerSecond, taskCount, threads } of [
    { kilobytesPerSecond: 10, taskCount: 1, threads: 8 },
    { kilobytesPerSecond: 100, taskCount: 1, threads: 16 },
    { kilobytesPerSecond: 100, taskCount: 5, threads: 8 },
    { kilobytesPerSecond: 500, taskCount: 1, threads: 1 },
    { kilobytesPerSecond: 500, taskCount: 5, threads: 16 },
    { kilobytesPerSecond: 2000, taskCount: 3, threads: 8 },
    { kilobytesPerSecond: 8000, taskCount: 2, threads: 16 },
]) {
    test(`${kilobytesPerSecond} kB/s holds for ${taskCount} running task(s) at ${threads} thread(s)`, async (t) => {
        const app = await openPlannerApp(t, { shape: NETWORKS.steady })
        await app.addTasks(Array(taskCount).fill('large'), { threads })
        await app.advanceSeconds(0.5)

        setSpeedLimit(app, kilobytesPerSecond)

        await assertLimitHolds(t, app)
    })
}

test('a raised limit applies at once', async (t) => {
    const app = await openLimitedApp(t, 10)
    await app.addTasks(['large'], { threads: 8 })
    await app.advanceSeconds(1)

    setSpeedLimit(app, 500)

    await assertLimitHolds(t, app)
})

test('a batch of small files reaches the limit', async (t) => {
    const app = await openLimitedApp(t, 1000)
    await app.addTasks(Array(200).fill('small'))
    await app.advanceSeconds(1)

    await assertLimitHolds(t, app)
})

test('tasks share the limit evenly', async (t) => {
    const app = await openLimitedApp(t, 500)
    const ids = await app.addTasks(['a', 'b', 'c'], { threads: 8 })

    await app.advanceSeconds(15)

    const byteCounts = ids.map((id) => app.task(id).downloadedBytes)
    assert.ok(Math.min(...byteCounts) > 0.8 * Math.max(...byteCounts), `uneven byte counts: ${byteCounts}`)
})

test('a download that cannot be throttled delays the next one by at most 10 s', async (t) => {
    const serveWithoutRanges = BEHAVIOURS['has no ranges'](createContent(8 * MIB))
    const handle = (request) => (request.url.pathname === '/no-ranges' ? serveWithoutRanges(request) : serveBySize(request))
    const app = await openLimitedApp(t, 100, { handle })
    await app.finish(await app.add('no-ranges'))

    await app.addTasks(['large'])
    await app.advanceSeconds(10)

    await assertLimitHolds(t, app)
})

test('a limited download saves the exact file', async (t) => {
    const content = createContent(2 * MIB + 17)
    const app = await openLimitedApp(t, 200, { handle: (request) => serveFile(request, content) })

    const task = await app.finish(await app.add('file.bin', { threads: 8 }))

    await app.assertSaved(task, content)
})

// A task's first request is unbounded until a second one succeeds. `warmUpSeconds` covers the delay that repays its bytes.
for (const { kilobytesPerSecond, taskCount, threads, warmUpSeconds } of [
    { kilobytesPerSecond: 10, taskCount: 1, threads: 8, warmUpSeconds: 45 },
    { kilobytesPerSecond: 100, taskCount: 1, threads: 16, warmUpSeconds: 0 },
    { kilobytesPerSecond: 100, taskCount: 5, threads: 8, warmUpSeconds: 20 },
    { kilobytesPerSecond: 500, taskCount: 1, threads: 1, warmUpSeconds: 0 },
    { kilobytesPerSecond: 500, taskCount: 5, threads: 16, warmUpSeconds: 0 },
    { kilobytesPerSecond: 2000, taskCount: 3, threads: 8, warmUpSeconds: 0 },
    { kilobytesPerSecond: 8000, taskCount: 2, threads: 16, warmUpSeconds: 1 },
]) {
    test(`${kilobytesPerSecond} kB/s holds within 5% for ${taskCount} new task(s) at ${threads} thread(s)`, async (t) => {
        const app = await openLimitedApp(t, kilobytesPerSecond)
        await app.addTasks(Array(taskCount).fill('large'), { threads })
        await app.advanceSeconds(warmUpSeconds)

        await assertLimitHolds(t, app)
    })
}
