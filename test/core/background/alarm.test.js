import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openPlannerApp } from '../planner/planner-app.js'
import { EVERY_DAY, openScheduledQueue } from '../planner/scheduled-queue.js'

const TONIGHT = { startAt: '22:00' }
const TONIGHT_INSTANT = Date.parse('2027-01-04T22:00+01:00')

/** Leaves the app, changes `switches` as the system settings would, and returns. */
async function changeSystemSettings(app, switches) {
    app.switches.lifecycle = 'background'
    await app.advanceSeconds(1)
    Object.assign(app.switches, switches, { lifecycle: 'foreground' })
    await app.advanceSeconds(0)
}

test('a schedule sets an exact alarm for its start', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT)

    await app.advanceSeconds(1)

    assert.equal(app.switches.alarm.at, TONIGHT_INSTANT)
    assert.equal(app.switches.notifications.length, 0)
})

test('without exact alarms a schedule sets a "tap to start" reminder', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT, { switches: { allowsExactAlarms: false } })

    await app.advanceSeconds(1)

    const [{ at, body }] = app.switches.notifications
    assert.deepEqual([at, body], [TONIGHT_INSTANT, 'Tap to start them.'])
    assert.equal(app.switches.alarm, null)
})

test('allowing exact alarms replaces the reminder with an alarm', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT, { switches: { allowsExactAlarms: false } })

    await changeSystemSettings(app, { allowsExactAlarms: true })

    assert.equal(app.switches.alarm.at, TONIGHT_INSTANT)
    assert.equal(app.switches.notifications.length, 0)
})

test('the reminder is set again once notifications are allowed', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT, {
        switches: { allowsExactAlarms: false, allowsNotifications: false },
    })

    await changeSystemSettings(app, { allowsNotifications: true })

    assert.equal(app.switches.notifications[0].at, TONIGHT_INSTANT)
})

test('an alarm that failed to be set is retried', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT)
    t.mock.method(app.device.background, 'wakeAt', () => Promise.reject(new Error('alarm service unavailable')), {
        times: 1,
    })

    await app.advanceSeconds(2)

    assert.equal(app.switches.alarm.at, TONIGHT_INSTANT)
})

test('the alarm is cleared when the user pauses the only scheduled task', async (t) => {
    const { app, taskId } = await openScheduledQueue(t, TONIGHT)
    await app.advanceSeconds(1)

    await app.download.pause([taskId])
    await app.advanceSeconds(1)

    assert.equal(app.switches.alarm, null)
})

test('a repeating schedule sets the alarm for its next start', async (t) => {
    const { app } = await openScheduledQueue(t, { ...TONIGHT, stopAt: '23:00', repeatDays: EVERY_DAY })

    await app.jumpTo('2027-01-04T22:00')

    assert.equal(app.switches.alarm.at, Date.parse('2027-01-05T22:00'))
})

test('wake starts a due schedule and resolves when its whole queue is done', async (t) => {
    const { app, queueId, taskId } = await openScheduledQueue(t, TONIGHT, { taskName: 'small-1' })
    const [secondId] = await app.addTasks(['small-2'], { queueId })
    app.setClock('2027-01-04T22:00')

    await app.clock.finish(app.background.wake())

    assert.deepEqual([taskId, secondId].map(app.getStatus), ['completed', 'completed'])
    assert.equal(app.switches.service, null)
})

test('wake resumes a task after a quota reset', async (t) => {
    const app = await openPlannerApp(t)
    app.quota.setLimit({ amount: '50', unit: 'kB' })
    const [id] = await app.addTasks(['small'])
    await app.runUntil(app.isIdle)
    assert.equal(app.getStatus(id), 'paused:quota')
    app.setClock('2027-01-05T00:00')

    await app.clock.finish(app.background.wake())

    assert.equal(app.getStatus(id), 'completed')
})

test('wake with no network resolves and leaves the service waiting', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT, { switches: { network: 'none' } })
    app.setClock('2027-01-04T22:00')

    await app.background.wake()

    assert.equal(app.switches.service.body, 'Waiting for a connection')
})

test('wake with nothing due starts nothing', async (t) => {
    const { app } = await openScheduledQueue(t, TONIGHT)

    await app.background.wake()

    assert.equal(app.server.stats.requests.length, 0)
    assert.equal(app.switches.service, null)
})
