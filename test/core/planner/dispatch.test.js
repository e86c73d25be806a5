import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { subscribe } from 'valtio/vanilla'
import { isRunning, wantsToRun } from '../../../src/download/task.js'
import { openPlannerApp } from './planner-app.js'

const SEED = 20270104
const RUN_COUNT = 12
const MAX_RUNNING_TASKS = 5

const pickItem = (items, index) => items[index % items.length]
const pickTaskId = (app, index) => pickItem(app.download.list(), index).id
const pickQueue = (app, index) => pickItem(app.queue.saved.items, index)
const pickQueueIdOrNull = (app, index) => pickItem([null, ...app.queue.saved.items.map(({ id }) => id)], index)
const listRunning = (app) => app.download.list().filter(isRunning)

/** Each event takes two random indexes. `userPausedIds` is the test's own record of what the user paused. */
const EVENTS = {
    add: ({ app }, a, b) => app.addTasks([pickItem(['small', 'large'], a)], { queueId: pickQueueIdOrNull(app, b) }),
    pause({ app, userPausedIds }, a) {
        const id = pickTaskId(app, a)
        if (app.download.get(id).state !== 'completed') {
            userPausedIds.add(id)
            app.download.pause([id])
        }
    },
    resume({ app, userPausedIds }, a) {
        userPausedIds.delete(pickTaskId(app, a))
        app.download.resume([pickTaskId(app, a)])
    },
    move: ({ app }, a, b) => app.queue.assign([pickTaskId(app, a)], pickQueueIdOrNull(app, b)),
    reverse: ({ app }, a) => app.queue.reorder(pickQueue(app, a).id, [...pickQueue(app, a).order].reverse()),
    resize: ({ app }, a, b) => app.queue.save({ ...pickQueue(app, a), maxConcurrent: 1 + (b % 5) }),
    startQueue: ({ app }, a) => app.queue.activate(pickQueue(app, a).id),
    stopQueue: ({ app }, a) => app.queue.deactivate(pickQueue(app, a).id),
    schedule: ({ app }, a, b) =>
        app.schedule.save({ targetType: 'queue', targetId: pickQueue(app, a).id, startAt: '23:00', wifiOnly: b % 2 === 0 }),
    setWifiOnly: ({ app }, a) => app.settings.set('wifiOnly', a % 3 === 0),
    setQuota: ({ app }, a) => app.quota.setLimit({ amount: a % 3 === 0 ? '1' : '', unit: 'kB' }),
    async setBattery({ app }, a, b) {
        Object.assign(app.switches, { batteryPercent: pickItem([10, 80], a), isCharging: b % 2 === 0 })
        await app.sensor.refresh()
    },
    async setNetwork({ app }, a) {
        app.switches.network = pickItem(['wifi', 'wifi', 'mobile', 'none'], a)
        await app.runUntil(() => app.sensor.state.network === app.switches.network)
    },
    wait: ({ app }) => app.advanceSeconds(1),
}

const eventsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EVENTS)), fc.nat(999), fc.nat(999)), {
    minLength: 30,
    maxLength: 40,
})

/** Applies random events to 12 tasks and two queues. Calls `afterEvent` after each, and `onTaskStart` at each start. */
function checkProperty(t, { afterEvent, onTaskStart }) {
    async function runEvents(events) {
        const app = await openPlannerApp(t)
        const context = { app, userPausedIds: new Set() }
        const queueIds = [app.queue.save({ name: 'A', maxConcurrent: 1 }), app.queue.save({ name: 'B', maxConcurrent: 3 })]
        for (const queueId of [...queueIds, null]) {
            await app.addTasks(['small', 'large', 'small', 'large'], { queueId })
        }
        app.download.changes.subscribe(({ task, previous }) => {
            if (isRunning(task) && !isRunning(previous)) {
                onTaskStart?.(app, task)
            }
        })
        for (const [name, a, b] of events) {
            await EVENTS[name](context, a, b)
            await app.advanceSeconds(0)
            afterEvent(context)
        }
    }
    return fc.assert(fc.asyncProperty(eventsArbitrary, runEvents), { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true })
}

function isBlockedByRule(app, task) {
    const { network, batteryPercent, isCharging } = app.switches
    const schedules = app.schedule.saved.items.filter(({ targetId, enabled }) => enabled && targetId === task.queueId)
    return (
        network === 'none' ||
        (app.settings.saved.wifiOnly && network !== 'wifi') ||
        (batteryPercent <= 15 && !isCharging) ||
        app.quota.remainingBytes() <= 0 ||
        app.queue.get(task.queueId)?.active === false ||
        (schedules.length > 0 && !schedules.some(({ run, wifiOnly }) => run && (!wifiOnly || network === 'wifi')))
    )
}

const countRunningInQueue = (app, queueId) => listRunning(app).filter((task) => task.queueId === queueId).length

test('never more than 5 tasks run', (t) =>
    checkProperty(t, {
        afterEvent({ app }) {
            assert.ok(listRunning(app).length <= MAX_RUNNING_TASKS)
            assert.ok(app.download.runner.runningIds().length <= MAX_RUNNING_TASKS)
        },
    }))

test('a queue never runs more tasks than its maxConcurrent', (t) =>
    checkProperty(t, {
        afterEvent({ app }) {
            for (const queue of app.queue.saved.items) {
                assert.ok(countRunningInQueue(app, queue.id) <= queue.maxConcurrent)
            }
        },
    }))

test('a queue starts its tasks in list order', (t) => {
    const skippedTasks = []
    return checkProperty(t, {
        onTaskStart(app, task) {
            const order = app.queue.get(task.queueId)?.order ?? []
            const earlierTasks = order.slice(0, order.indexOf(task.id)).map(app.download.get)
            skippedTasks.push(...earlierTasks.filter((earlier) => wantsToRun(earlier) && !isRunning(earlier)))
        },
        afterEvent: () => assert.deepEqual(skippedTasks, []),
    })
})

test('no task downloads while a rule blocks it', (t) =>
    checkProperty(t, {
        afterEvent({ app }) {
            const blockedTasks = listRunning(app).filter((task) => !task.isFetched && isBlockedByRule(app, task))
            assert.deepEqual(blockedTasks, [])
        },
    }))

test('no task waits while a slot is free and no rule blocks it', (t) =>
    checkProperty(t, {
        afterEvent({ app }) {
            const hasFreeSlot = ({ queueId }) =>
                app.download.runner.runningIds().length < MAX_RUNNING_TASKS &&
                countRunningInQueue(app, queueId) < (app.queue.get(queueId)?.maxConcurrent ?? Infinity)
            const waitingTasks = app.download.list().filter((task) => wantsToRun(task) && !isRunning(task))
            const starvedTasks = waitingTasks.filter((task) => hasFreeSlot(task) && !isBlockedByRule(app, task))
            assert.deepEqual(starvedTasks, [])
        },
    }))

test('a task that the user paused stays paused', (t) =>
    checkProperty(t, {
        afterEvent({ app, userPausedIds }) {
            for (const id of userPausedIds) {
                assert.equal(app.download.get(id).pauseReason, 'user')
                assert.ok(!app.download.runner.runningIds().includes(id))
            }
        },
    }))

test('progress triggers no dispatch', async (t) => {
    const app = await openPlannerApp(t)
    app.quota.setLimit({ amount: '1', unit: 'GB' })
    const [id] = await app.addTasks(['large'])
    await app.advanceSeconds(1)
    // Every dispatch calls `start` for each task that should run.
    const start = t.mock.method(app.download.runner, 'start')
    const onProgress = t.mock.fn()
    subscribe(app.download.state.progress, onProgress)

    await app.advanceSeconds(10)

    assert.ok(onProgress.mock.callCount() >= 30)
    assert.equal(start.mock.callCount(), 0)
    app.download.setThreads(id, 2)
    await app.advanceSeconds(0)
    assert.equal(start.mock.callCount(), 1)
})

test('progress saves no task record', async (t) => {
    const app = await openPlannerApp(t)
    await app.addTasks(['large'])
    await app.advanceSeconds(1)
    const setMany = t.mock.method(app.device.store, 'setMany')

    await app.advanceSeconds(10)

    const savedKeys = setMany.mock.calls.flatMap((call) => call.arguments[0].map(([key]) => key))
    assert.deepEqual([...new Set(savedKeys)], ['quota'])
})

test('a task restored by Undo does not preempt the task that took its slot', async (t) => {
    const app = await openPlannerApp(t)
    const ids = await app.addTasks(['first', 'second'], { queueId: app.queue.save({ name: 'Serial' }) })
    const undo = app.download.removeWithUndo([ids[0]])
    await app.advanceSeconds(1)

    undo()
    await app.advanceSeconds(0)

    assert.deepEqual(ids.map(app.getStatus), ['queued:turn', 'running'])
})
