import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sleep } from '../../../src/util/abort.js'
import { openPlannerApp, SMALL_FILE } from '../planner/planner-app.js'

/** Delays every call of `owner[methodName]` by `delayMs` on the app's clock. */
function delayCalls(app, owner, methodName, delayMs) {
    const method = owner[methodName]
    owner[methodName] = (...args) => sleep(app.clock, delayMs).then(() => method(...args))
}

/** In the Android background, no timer fires once the service has stopped. */
function killOnServiceStop(app) {
    app.device.background.release = async () => app.life.kill()
    return app.runUntil(() => app.life.isDead)
}

test('the service runs only while a task runs', async (t) => {
    const app = await openPlannerApp(t)
    assert.equal(app.switches.service, null)

    const [id] = await app.addTasks(['small'])
    assert.equal(app.switches.service.title, 'Downloading 1 file')

    await app.finish(id)
    await app.advanceSeconds(1)
    assert.equal(app.switches.service, null)
})

for (const [switches, expectedBody] of [
    [{ network: 'none' }, 'Waiting for a connection'],
    [{ network: 'mobile' }, 'Waiting for Wi-Fi'],
    [{ batteryPercent: 5 }, 'Paused: battery is low'],
]) {
    test(`the service keeps running with "${expectedBody}"`, async (t) => {
        const app = await openPlannerApp(t)
        app.settings.set('wifiOnly', true)
        await app.addTasks(['large'])
        const release = t.mock.method(app.device.background, 'release')

        Object.assign(app.switches, switches)
        await app.advanceSeconds(5)

        assert.equal(app.switches.service.body, expectedBody)
        assert.equal(release.mock.callCount(), 0)
    })
}

for (const [cause, blockTask] of [
    ['the user', (app, id) => app.download.pause([id])],
    ['the quota', (app) => app.quota.setLimit({ amount: '1', unit: 'kB' })],
    ['a schedule', (app, targetId) => app.schedule.save({ targetType: 'task', targetId, startAt: '23:00' })],
]) {
    test(`the service stops when ${cause} pauses the last task`, async (t) => {
        const app = await openPlannerApp(t)
        const [id] = await app.addTasks(['large'])

        blockTask(app, id)
        await app.advanceSeconds(2)

        assert.equal(app.switches.service, null)
    })
}

test('the service keeps running while finished tasks clean up and another waits for their slots', async (t) => {
    const app = await openPlannerApp(t)
    const ids = await app.addTasks([...Array(5).fill('small'), 'large'])
    await app.advanceSeconds(1)
    delayCalls(app, app.device.files, 'remove', 1500)
    const release = t.mock.method(app.device.background, 'release')

    await app.runUntil(() => app.getStatus(ids.at(-1)) === 'running')

    assert.equal(release.mock.callCount(), 0)
})

test('the service keeps running if a task starts during its final save', async (t) => {
    const app = await openPlannerApp(t)
    const [id] = await app.addTasks(['large'])
    delayCalls(app, app.device.store, 'setMany', 3000)
    const release = t.mock.method(app.device.background, 'release')

    app.download.pause([id])
    await app.advanceSeconds(2)
    app.download.resume([id])
    await app.advanceSeconds(10)

    assert.equal(release.mock.callCount(), 0)
})

test('the task record and the quota are saved before the service stops', async (t) => {
    const app = await openPlannerApp(t)
    const [id] = await app.addTasks(['small'])

    await killOnServiceStop(app)
    await app.clock.finish(app.killAndReopen())

    assert.equal(app.getStatus(id), 'completed')
    assert.equal(app.quota.saved.usedBytes, SMALL_FILE.sizeBytes)
})

test('every result is notified before the service stops', async (t) => {
    const app = await openPlannerApp(t)
    delayCalls(app, app.device.notifications, 'show', 3000)
    await app.addTasks(['small-1', 'small-2'], { queueId: app.queue.save({ name: 'Serial' }) })

    await killOnServiceStop(app)

    assert.equal(app.switches.notifications.length, 2)
})

test('the alarm for a quota reset is set before the service stops', async (t) => {
    const app = await openPlannerApp(t)
    app.quota.setLimit({ amount: '10', unit: 'kB' })
    await app.addTasks(['large'])

    await killOnServiceStop(app)

    assert.equal(app.switches.alarm.at, Date.parse('2027-01-05T00:00'))
})

test('a service that the system stopped is restarted in the foreground', async (t) => {
    const app = await openPlannerApp(t, { switches: { network: 'none', lifecycle: 'background' } })
    await app.addTasks(['large'])
    await app.advanceSeconds(2)

    Object.assign(app.switches, { service: null, lifecycle: 'foreground' })
    await app.advanceSeconds(0)

    assert.equal(app.switches.service.title, '1 download is on hold')
})
