import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertFieldError } from './assertions.js'
import { openPlannerApp } from './planner-app.js'

test('a label name is unique regardless of case and spacing', async (t) => {
    const { label } = await openPlannerApp(t)
    label.save({ name: 'Été films' })
    for (const name of ['ÉTÉ FILMS', '  Été films ', 'Été   films', 'E\u0301te\u0301 films']) {
        assertFieldError(() => label.save({ name }), 'name', 'name-in-use')
    }
})

test('a label name has 1 to 30 characters', async (t) => {
    const { label } = await openPlannerApp(t)
    for (const name of ['', '   ', 'x'.repeat(31)]) {
        assertFieldError(() => label.save({ name }), 'name', 'name-length')
    }
})

test('a label can be recoloured and renamed to another case of its own name', async (t) => {
    const app = await openPlannerApp(t)
    const id = app.label.save({ name: 'work' })

    app.label.save({ id, name: 'Work', color: '#112233' })
    await app.reopen()

    assert.deepEqual({ ...app.label.get(id) }, { id, name: 'Work', color: '#112233' })
})

test('deleting a label clears it from tasks, queues, schedules and the filter', async (t) => {
    const app = await openPlannerApp(t)
    const labelId = app.label.save({ name: 'Work' })
    const queueId = app.queue.save({ name: 'Queue', labelId })
    const scheduleId = app.schedule.save({ targetType: 'queue', targetId: queueId, startAt: '23:00', labelId })
    const [taskId] = await app.addTasks(['a'], { labelId })
    app.label.filterBy(labelId)

    app.label.remove(labelId)

    assert.equal(app.label.get(labelId), undefined)
    assert.equal(app.download.get(taskId).labelId, null)
    assert.equal(app.queue.get(queueId).labelId, null)
    assert.equal(app.schedule.get(scheduleId).labelId, null)
    assert.equal(app.label.state.filterId, null)
})
