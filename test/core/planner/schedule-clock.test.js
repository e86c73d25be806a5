import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeZone } from './planner-app.js'
import { EVERY_DAY, openScheduledQueue } from './scheduled-queue.js'

// Berlin skips 02:00-03:00 on 2027-03-28 and repeats it on 2027-10-31, both at 01:00 UTC.
const BEFORE_SKIPPED_HOUR = { localTime: '2027-03-27T12:00' }
const BEFORE_REPEATED_HOUR = { localTime: '2027-10-30T12:00' }

test('a start in a skipped hour runs when the clock jumps past it', async (t) => {
    const { app, getStatusAt } = await openScheduledQueue(t, { startAt: '02:30' }, BEFORE_SKIPPED_HOUR)

    assert.equal(app.schedule.nextStartAt(), Date.parse('2027-03-28T01:00Z'))
    assert.equal(await getStatusAt('2027-03-28T00:59Z'), 'scheduled:schedule')
    assert.equal(await getStatusAt('2027-03-28T01:00Z'), 'running')
})

test('a start after a clock change keeps its local time', async (t) => {
    const spring = await openScheduledQueue(t, { startAt: '08:00' }, BEFORE_SKIPPED_HOUR)
    const autumn = await openScheduledQueue(t, { startAt: '08:00' }, BEFORE_REPEATED_HOUR)

    assert.equal(spring.app.schedule.nextStartAt(), Date.parse('2027-03-28T08:00+02:00'))
    assert.equal(autumn.app.schedule.nextStartAt(), Date.parse('2027-10-31T08:00+01:00'))
})

test('a window in a repeated hour runs once', async (t) => {
    const fields = { startAt: '02:15', stopAt: '02:45', repeatDays: EVERY_DAY }
    const { getStatusAt } = await openScheduledQueue(t, fields, BEFORE_REPEATED_HOUR)

    assert.equal(await getStatusAt('2027-10-31T02:15+02:00'), 'running')
    assert.equal(await getStatusAt('2027-10-31T02:45+02:00'), 'paused:schedule')
    assert.equal(await getStatusAt('2027-10-31T02:15+01:00'), 'paused:schedule')
    assert.equal(await getStatusAt('2027-11-01T02:15+01:00'), 'running')
})

test('an open window stays open through a repeated hour', async (t) => {
    const { getStatusAt } = await openScheduledQueue(t, { startAt: '02:30', stopAt: '04:00' }, BEFORE_REPEATED_HOUR)

    assert.equal(await getStatusAt('2027-10-31T02:30+02:00'), 'running')
    assert.equal(await getStatusAt('2027-10-31T02:00+01:00'), 'running')
    assert.equal(await getStatusAt('2027-10-31T04:00+01:00'), 'paused:schedule')
})

test('a start follows a change of time zone', async (t) => {
    const { app, getStatusAt } = await openScheduledQueue(t, { startAt: '22:00' })

    setTimeZone('America/New_York')

    assert.equal(app.schedule.nextStartAt(), Date.parse('2027-01-04T22:00-05:00'))
    assert.equal(await getStatusAt('2027-01-04T22:00+01:00'), 'scheduled:schedule')
    assert.equal(await getStatusAt('2027-01-04T22:00-05:00'), 'running')
})

test('a move west closes a night window until it is night there', async (t) => {
    const { getStatusAt } = await openScheduledQueue(t, { startAt: '22:00', stopAt: '06:00' })
    assert.equal(await getStatusAt('2027-01-04T22:00+01:00'), 'running')

    setTimeZone('America/New_York')

    assert.equal(await getStatusAt('2027-01-04T17:00-05:00'), 'paused:schedule')
    assert.equal(await getStatusAt('2027-01-04T22:00-05:00'), 'running')
})

test('a one-time schedule survives a clock that was wrongly set to the future', async (t) => {
    const { getStatusAt } = await openScheduledQueue(t, { startAt: '22:00', stopAt: '06:00' })

    assert.equal(await getStatusAt('2030-06-01T12:00'), 'scheduled:schedule')
    assert.equal(await getStatusAt('2027-01-04T12:05'), 'scheduled:schedule')
    assert.equal(await getStatusAt('2027-01-04T22:00'), 'running')
})
