import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertFieldError } from './assertions.js'
import { openPlannerApp } from './planner-app.js'

async function openQueue(t, names, options) {
    const app = await openPlannerApp(t, options)
    const queueId = app.queue.save({ name: 'Serial', maxConcurrent: 1 })
    return { app, queueId, ids: await app.addTasks(names, { queueId }) }
}

test('a reorder takes effect when a slot frees', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['small', 'second', 'third'])

    app.queue.reorder(queueId, [ids[2], ids[0], ids[1]])
    await app.advanceSeconds(0)
    assert.deepEqual(ids.map(app.getStatus), ['running', 'queued:turn', 'queued:turn'])

    await app.finish(ids[0])
    assert.deepEqual(ids.map(app.getStatus), ['completed', 'queued:turn', 'running'])
})

test('a reorder leaves the tasks that it omits at their indexes', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a', 'b', 'c'])

    app.queue.reorder(queueId, [ids[2], 'unknown', ids[0]])

    assert.deepEqual([...app.queue.get(queueId).order], [ids[2], ids[1], ids[0]])
})

test('a task moves to the end of another queue', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a', 'b'])
    const otherQueueId = app.queue.save({ name: 'Other' })
    const [otherId] = await app.addTasks(['c'], { queueId: otherQueueId })

    app.queue.assign([ids[0]], otherQueueId)
    await app.advanceSeconds(0)

    assert.deepEqual([...app.queue.get(queueId).order], [ids[1]])
    assert.deepEqual([...app.queue.get(otherQueueId).order], [otherId, ids[0]])
    assert.deepEqual([...ids, otherId].map(app.getStatus), ['queued:turn', 'running', 'running'])
})

test('a stopped queue stays stopped after a restart, until it is started', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a'])

    app.queue.deactivate(queueId)
    await app.reopen()
    assert.equal(app.getStatus(ids[0]), 'queued:queue')

    app.queue.activate(queueId)
    await app.advanceSeconds(0)
    assert.equal(app.getStatus(ids[0]), 'running')
})

test('deleting an active queue lets its tasks run', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a', 'b'])

    app.queue.remove(queueId)
    await app.reopen()

    assert.equal(app.queue.get(queueId), undefined)
    assert.deepEqual(ids.map(app.getStatus), ['running', 'running'])
    assert.ok(ids.every((id) => app.download.get(id).queueId === null))
})

test('deleting a scheduled queue pauses its tasks and deletes its schedule', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a', 'b'])
    app.schedule.save({ targetType: 'queue', targetId: queueId, startAt: '23:00' })
    await app.advanceSeconds(0)

    app.queue.remove(queueId)
    await app.advanceSeconds(0)

    assert.deepEqual(ids.map(app.getStatus), ['paused', 'paused'])
    assert.equal(app.schedule.saved.items.length, 0)
})

test('a task keeps its own schedule when its stopped queue is deleted', async (t) => {
    const { app, queueId } = await openQueue(t, [])
    const [id] = await app.addTasks(['a'], { queueId, isScheduled: true, startAt: '13:00' })
    app.queue.deactivate(queueId)

    app.queue.remove(queueId)
    await app.jumpTo('2027-01-04T13:00')

    assert.equal(app.getStatus(id), 'running')
})

test('a task waiting on the Wi-Fi only setting still resumes after its queue is deleted', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a'], { switches: { network: 'mobile' } })
    app.settings.set('wifiOnly', true)
    await app.advanceSeconds(0)

    app.queue.remove(queueId)
    app.switches.network = 'wifi'
    await app.advanceSeconds(0)

    assert.equal(app.getStatus(ids[0]), 'running')
})

test('a queue order that disagrees with its tasks is repaired at start-up', async (t) => {
    const { app, queueId, ids } = await openQueue(t, ['a', 'b'])
    app.queue.get(queueId).order = ['deleted', ids[1]]

    await app.reopen()

    assert.deepEqual([...app.queue.get(queueId).order], [ids[1], ids[0]])
})

test('maxConcurrent must be from 1 to 5', async (t) => {
    const app = await openPlannerApp(t)
    for (const maxConcurrent of [0, 6, 1.5]) {
        assertFieldError(() => app.queue.save({ name: 'Queue', maxConcurrent }), 'maxConcurrent', 'concurrency')
    }
})
