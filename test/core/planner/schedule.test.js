import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertFieldError } from './assertions.js'
import { openPlannerApp } from './planner-app.js'
import { EVERY_DAY, openScheduledQueue } from './scheduled-queue.js'

const NIGHTLY = { startAt: '22:00', stopAt: '06:00', repeatDays: EVERY_DAY }

async function openScheduledTask(t, name = 'large') {
    const app = await openPlannerApp(t)
    const [taskId] = await app.addTasks([name], { isScheduled: true, startAt: '13:00' })
    return { app, taskId, scheduleId: app.schedule.saved.items[0].id }
}

test('a queue scheduled 2 minutes ahead sends no request until then', async (t) => {
    const { app, taskId } = await openScheduledQueue(t, { startAt: '12:02' })

    await app.advanceSeconds(119)
    assert.equal(app.getStatus(taskId), 'scheduled:schedule')
    assert.equal(app.server.stats.requests.length, 0)

    await app.advanceSeconds(1)
    assert.equal(app.getStatus(taskId), 'running')
})

test('the stop time pauses with reason "schedule"', async (t) => {
    const { app, taskId, getStatusAt } = await openScheduledQueue(t, { startAt: '12:00', stopAt: '13:00' })

    assert.equal(await getStatusAt('2027-01-04T12:59'), 'running')
    assert.equal(await getStatusAt('2027-01-04T13:00'), 'paused:schedule')
    assert.equal(app.download.get(taskId).pauseReason, 'schedule')
})

test('a schedule without repeat days runs once', async (t) => {
    const { getStatusAt } = await openScheduledQueue(t, { startAt: '13:00', stopAt: '14:00' })

    assert.equal(await getStatusAt('2027-01-04T13:00'), 'running')
    assert.equal(await getStatusAt('2027-01-05T13:00'), 'paused:schedule')
})

test('a schedule starts only on its repeat days', async (t) => {
    const { getStatusAt } = await openScheduledQueue(t, { startAt: '13:00', stopAt: '14:00', repeatDays: [3] })

    assert.equal(await getStatusAt('2027-01-05T13:00'), 'scheduled:schedule')
    assert.equal(await getStatusAt('2027-01-06T13:00'), 'running')
    assert.equal(await getStatusAt('2027-01-07T13:00'), 'paused:schedule')
    assert.equal(await getStatusAt('2027-01-13T13:00'), 'running')
})

test('a window across midnight ends on the day after its repeat day', async (t) => {
    const { getStatusAt } = await openScheduledQueue(t, { ...NIGHTLY, repeatDays: [1] })

    assert.equal(await getStatusAt('2027-01-04T22:00'), 'running')
    assert.equal(await getStatusAt('2027-01-05T05:59'), 'running')
    assert.equal(await getStatusAt('2027-01-05T06:00'), 'paused:schedule')
})

test('a missed start runs when the app opens', async (t) => {
    const { app, taskId } = await openScheduledQueue(t, NIGHTLY)

    await app.reopen('2027-01-20T03:00')

    assert.equal(app.getStatus(taskId), 'running')
})

test('a window that passed while the app was closed is missed, until Start now', async (t) => {
    const { app, taskId, scheduleId } = await openScheduledQueue(t, { ...NIGHTLY, repeatDays: [] })

    await app.reopen('2027-01-05T09:00')
    assert.equal(app.schedule.get(scheduleId).isMissed, true)
    assert.equal(app.server.stats.requests.length, 0)

    app.schedule.startNow(scheduleId)
    await app.advanceSeconds(2)
    assert.equal(app.getStatus(taskId), 'running')
})

test('a task killed inside its window sends no request when the app opens after it', async (t) => {
    const { app, taskId } = await openScheduledQueue(t, NIGHTLY)
    await app.jumpTo('2027-01-04T22:00')
    await app.advanceSeconds(1)
    const requestCount = app.server.stats.requests.length

    await app.clock.finish(app.killAndReopen(() => app.setClock('2027-01-05T09:00')))

    assert.equal(app.getStatus(taskId), 'paused:schedule')
    assert.equal(app.server.stats.requests.length, requestCount)
})

test('a Wi-Fi only schedule waits for Wi-Fi', async (t) => {
    const { app, taskId } = await openScheduledQueue(
        t,
        { startAt: '12:00', stopAt: '13:00', wifiOnly: true },
        { switches: { network: 'mobile' } },
    )
    assert.equal(app.getStatus(taskId), 'paused:wifi')

    app.switches.network = 'wifi'
    await app.advanceSeconds(0)

    assert.equal(app.getStatus(taskId), 'running')
})

test('moving the stop time of an open window into the past closes it', async (t) => {
    const { editSchedule, getStatusAt } = await openScheduledQueue(t, NIGHTLY)
    assert.equal(await getStatusAt('2027-01-05T03:00'), 'running')

    editSchedule({ stopAt: '02:00' })

    assert.equal(await getStatusAt('2027-01-05T03:01'), 'paused:schedule')
})

test('moving the stop time of an open window later extends it', async (t) => {
    const { editSchedule, getStatusAt } = await openScheduledQueue(t, NIGHTLY)
    assert.equal(await getStatusAt('2027-01-05T03:00'), 'running')

    editSchedule({ stopAt: '08:00' })

    assert.equal(await getStatusAt('2027-01-05T07:59'), 'running')
    assert.equal(await getStatusAt('2027-01-05T08:00'), 'paused:schedule')
})

test('a finished one-time schedule does not block tasks added later', async (t) => {
    const { app, queueId, taskId } = await openScheduledQueue(t, { startAt: '13:00' }, { taskName: 'small' })
    await app.jumpTo('2027-01-04T13:00')
    await app.finish(taskId)
    await app.jumpTo('2027-01-10T09:00')

    const [laterId] = await app.addTasks(['later'], { queueId })

    assert.equal(app.getStatus(laterId), 'running')
})

test('a paused task does not keep a repeating run without a stop time open', async (t) => {
    const { app, queueId, taskId } = await openScheduledQueue(t, { startAt: '22:00', repeatDays: EVERY_DAY })
    await app.download.pause([taskId])
    await app.jumpTo('2027-01-05T09:00')

    const [laterId] = await app.addTasks(['later'], { queueId })

    assert.equal(app.getStatus(laterId), 'scheduled:schedule')
})

test('a schedule starts a stopped queue', async (t) => {
    const { app, queueId, getStatusAt } = await openScheduledQueue(t, NIGHTLY)
    app.queue.deactivate(queueId)

    assert.equal(await getStatusAt('2027-01-04T22:00'), 'running')
})

test('deleting a schedule does not start its queue', async (t) => {
    const { app, scheduleId, getStatusAt } = await openScheduledQueue(t, NIGHTLY)

    app.schedule.remove(scheduleId)

    assert.equal(await getStatusAt('2027-01-04T22:00'), 'queued:queue')
})

test('a task schedule that is switched off and on again still starts its task', async (t) => {
    const { app, taskId, scheduleId } = await openScheduledTask(t)
    app.schedule.setEnabled(scheduleId, false)
    await app.advanceSeconds(0)
    assert.equal(app.getStatus(taskId), 'paused')

    app.schedule.setEnabled(scheduleId, true)
    await app.jumpTo('2027-01-04T13:00')

    assert.equal(app.getStatus(taskId), 'running')
})

test('a task started ahead of its schedule keeps running when the schedule is deleted', async (t) => {
    const { app, taskId, scheduleId } = await openScheduledTask(t)
    app.schedule.skipFor(taskId)

    app.schedule.remove(scheduleId)
    await app.advanceSeconds(0)

    assert.equal(app.getStatus(taskId), 'running')
})

test('a task schedule is deleted when its task completes', async (t) => {
    const { app, taskId, scheduleId } = await openScheduledTask(t, 'small')

    await app.jumpTo('2027-01-04T13:00')
    await app.finish(taskId)
    await app.advanceSeconds(1)

    assert.equal(app.schedule.get(scheduleId), undefined)
})

test('invalid schedule fields are rejected', async (t) => {
    const { editSchedule, taskId } = await openScheduledQueue(t, NIGHTLY)

    assertFieldError(() => editSchedule({ targetId: null }), 'targetId', 'target-missing')
    assertFieldError(() => editSchedule({ targetId: taskId }), 'targetId', 'target-missing')
    assertFieldError(() => editSchedule({ startAt: '25:00' }), 'startAt', 'time-invalid')
    assertFieldError(() => editSchedule({ stopAt: '10 pm' }), 'stopAt', 'stop-at-start')
})
