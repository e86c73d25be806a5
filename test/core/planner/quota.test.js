import assert from 'node:assert/strict'
import { test } from 'node:test'
import { NETWORKS } from '../../server/networks.js'
import { openPlannerApp, setTimeZone, SMALL_FILE } from './planner-app.js'

const MAX_OVERSHOOT_BYTES = 1e6

/** Opens the app with one task that has used up a 100 kB quota. */
async function openWithSpentQuota(t, { period = 'day', ...options } = {}) {
    const app = await openPlannerApp(t, options)
    app.quota.setLimit({ amount: '100', unit: 'kB' })
    app.quota.setPeriod(period)
    const [id] = await app.addTasks(['large'])
    await app.runUntil(app.isIdle)
    return { app, id }
}

for (const taskCount of [1, 5]) {
    test(`${taskCount} task(s) at 16 threads stop within 1 MB of a 10 MB quota`, async (t) => {
        const app = await openPlannerApp(t, { shape: NETWORKS.steady })
        app.quota.setLimit({ amount: '10', unit: 'MB' })

        const ids = await app.addTasks(Array(taskCount).fill('large'), { threads: 16 })
        await app.advanceSeconds(20)

        const overshootBytes = app.server.stats.sentBytes - 10e6
        t.diagnostic(`overshoot: ${overshootBytes} bytes`)
        assert.ok(Math.abs(overshootBytes) < MAX_OVERSHOOT_BYTES)
        assert.ok(ids.every((id) => app.download.get(id).pauseReason === 'quota'))
    })
}

test('a quota set during a download stops it within 1 MB', async (t) => {
    const app = await openPlannerApp(t, { shape: NETWORKS.steady })
    await app.addTasks(['large'], { threads: 16 })
    await app.runUntil(() => app.server.stats.sentBytes > 3e6)

    app.quota.setLimit({ amount: '10', unit: 'MB' })
    await app.advanceSeconds(20)

    const overshootBytes = app.server.stats.sentBytes - 10e6
    t.diagnostic(`overshoot: ${overshootBytes} bytes`)
    assert.ok(Math.abs(overshootBytes) < MAX_OVERSHOOT_BYTES)
})

test('usage equals the bytes that the server sent', async (t) => {
    const { app } = await openWithSpentQuota(t)

    assert.equal(app.quota.saved.usedBytes, app.server.stats.sentBytes)
})

for (const [period, lastMinute, boundary] of [
    ['day', '2027-01-04T23:59', '2027-01-05T00:00'],
    ['week', '2027-01-10T23:59', '2027-01-11T00:00'],
    ['month', '2027-01-31T23:59', '2027-02-01T00:00'],
]) {
    test(`a ${period} quota resets at the local boundary and resumes its tasks`, async (t) => {
        const { app, id } = await openWithSpentQuota(t, { period, timeZone: 'Asia/Kolkata' })
        assert.equal(app.quota.nextResetAt(), Date.parse(`${boundary}+05:30`))

        await app.jumpTo(lastMinute)
        assert.equal(app.getStatus(id), 'paused:quota')

        await app.jumpTo(boundary)
        assert.equal(app.getStatus(id), 'running')
    })
}

test('a spent quota survives a kill', async (t) => {
    const { app, id } = await openWithSpentQuota(t)
    await app.advanceSeconds(1)
    const requestCount = app.server.stats.requests.length

    await app.clock.finish(app.killAndReopen())

    assert.equal(app.getStatus(id), 'paused:quota')
    assert.equal(app.server.stats.requests.length, requestCount)
})

test('a period that ended while the app was closed resets at start-up', async (t) => {
    const { app, id } = await openWithSpentQuota(t)

    await app.reopen('2027-03-01T08:00')

    assert.equal(app.getStatus(id), 'running')
    assert.deepEqual({ ...app.quota.saved.bytesByDate }, {})
})

test('a stored record with only a period total keeps its usage', async (t) => {
    const app = await openPlannerApp(t)
    const record = { limitBytes: 1e6, period: 'month', usedBytes: 500, periodStart: '2027-01-01' }
    await app.device.store.setMany([['quota', JSON.stringify(record)]])

    await app.clock.finish(app.killAndReopen())

    assert.equal(app.quota.saved.usedBytes, 500)
})

test('removing the limit resumes its tasks', async (t) => {
    const { app, id } = await openWithSpentQuota(t)

    app.quota.setLimit({ amount: '', unit: 'MB' })
    await app.advanceSeconds(0)

    assert.equal(app.getStatus(id), 'running')
})

test('crossing the same midnight twice gives no second allowance', async (t) => {
    const { app, id } = await openWithSpentQuota(t, { localTime: '2027-01-05T01:00' })

    setTimeZone('America/New_York')
    await app.advanceSeconds(2)
    assert.equal(app.getStatus(id), 'paused:quota')

    await app.jumpTo('2027-01-05T00:00')
    assert.equal(app.getStatus(id), 'paused:quota')
})

test('usage recorded under a wrong future date expires at the next boundary', async (t) => {
    const { app, id } = await openWithSpentQuota(t, { localTime: '2030-06-01T12:00' })

    await app.jumpTo('2027-01-04T12:00')
    assert.equal(app.getStatus(id), 'paused:quota')

    await app.jumpTo('2027-01-05T00:00')
    assert.equal(app.getStatus(id), 'running')
})

test('changing the period counts exactly the usage inside the new period', async (t) => {
    const app = await openPlannerApp(t)
    await app.finish(await app.add('small'))
    await app.advanceSeconds(1)
    await app.jumpTo('2027-01-05T12:00')
    await app.finish(await app.add('small'))

    app.quota.setPeriod('month')
    assert.equal(app.quota.saved.usedBytes, 2 * SMALL_FILE.sizeBytes)

    app.quota.setPeriod('day')
    assert.equal(app.quota.saved.usedBytes, SMALL_FILE.sizeBytes)
})

test('the amount "1,5" means 1.5', async (t) => {
    const { quota } = await openPlannerApp(t)

    quota.setLimit({ amount: '1,5', unit: 'GB' })

    assert.equal(quota.saved.limitBytes, 1.5e9)
})

test('an invalid amount is rejected', async (t) => {
    const { quota } = await openPlannerApp(t)

    assert.throws(() => quota.setLimit({ amount: '0', unit: 'MB' }), { code: 'quota-zero' })
    assert.throws(() => quota.setLimit({ amount: '-5', unit: 'MB' }), { code: 'number-invalid' })
    assert.throws(() => quota.setLimit({ amount: '1,500', unit: 'MB' }), { code: 'number-ambiguous' })
})

test('a kill at full speed loses less than 4 MB of usage', async (t) => {
    const app = await openPlannerApp(t, { shape: NETWORKS.steady })
    app.quota.setLimit({ amount: '1', unit: 'GB' })
    await app.addTasks(['large'], { threads: 16 })
    await app.advanceSeconds(1.9)
    const { sentBytes } = app.server.stats

    await app.clock.finish(app.killAndReopen())

    assert.ok(sentBytes - app.quota.saved.usedBytes < 4e6)
})
