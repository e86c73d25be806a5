import assert from 'node:assert/strict'
import { test } from 'node:test'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { replyWith } from '../../server/replies.js'
import { LARGE_FILE, openPlannerApp } from '../planner/planner-app.js'

async function downloadAndNotify(app, name) {
    const task = await app.finish(await app.add(name))
    await app.advanceSeconds(1)
    return task
}

test('the progress notification shows the count, total speed and fraction', async (t) => {
    const app = await openPlannerApp(t)
    await app.addTasks(['small-1', 'small-2'])

    await app.advanceSeconds(1.1)

    const { title, body, fraction } = app.switches.service
    assert.equal(title, 'Downloading 2 files')
    assert.match(body, /^6\d(\.\d)?\skB\/s$/)
    assert.ok(fraction > 0.3 && fraction < 0.6, `fraction: ${fraction}`)
})

test('the progress notification updates once a second', async (t) => {
    const app = await openPlannerApp(t)
    await app.addTasks(['large'])
    const keepAwake = t.mock.method(app.device.background, 'keepAwake')

    await app.advanceSeconds(10)

    assert.equal(keepAwake.mock.callCount(), 10)
})

test('a finished notification opens its task', async (t) => {
    const app = await openPlannerApp(t)
    const { id } = await downloadAndNotify(app, 'small.bin')
    const [{ title, body, taskId }] = app.switches.notifications

    app.phone.tapNotification({ action: 'open', taskId })

    assert.deepEqual([title, body], ['small.bin', 'Download finished'])
    assert.deepEqual({ ...app.background.takeVisit() }, { taskId: id })
})

test('a failed notification gives the cause, and Retry withdraws it', async (t) => {
    const app = await openPlannerApp(t, { handle: () => replyWith(404) })
    const { id } = await downloadAndNotify(app, 'missing.bin')
    assert.match(app.switches.notifications[0].body, /^Download failed\. .*404/)

    app.download.resume([id])

    assert.equal(app.switches.notifications.length, 0)
})

test('a hash mismatch is notified as one', async (t) => {
    const app = await openPlannerApp(t)
    const id = await app.add('small.bin', { expectedHash: '0'.repeat(64) })

    await app.finish(id)
    await app.advanceSeconds(1)

    assert.equal(app.switches.notifications[0].body, 'The hash does not match')
})

test('only the latest five results stay notified', async (t) => {
    const app = await openPlannerApp(t)
    const ids = await app.addTasks(Array(7).fill('small'), { queueId: app.queue.save({ name: 'Serial' }) })

    await app.finish(ids.at(-1))
    await app.advanceSeconds(1)

    assert.deepEqual(
        app.switches.notifications.map(({ id }) => id),
        ids.slice(2),
    )
})

test('Pause all pauses running and queued tasks', async (t) => {
    const app = await openPlannerApp(t)
    const ids = await app.addTasks(Array(7).fill('large'))

    app.phone.tapNotification({ action: 'pause-all' })
    await app.advanceSeconds(1)

    assert.ok(ids.every((id) => app.download.get(id).pauseReason === 'user'))
    assert.equal(app.switches.service, null)
})

test('the permission is requested once, at the first download', async (t) => {
    const requestPermission = t.mock.fn(async () => true)
    const adapt = (device) => ({ ...device, notifications: { ...device.notifications, requestPermission } })
    const app = await openPlannerApp(t, { adapt })
    assert.equal(requestPermission.mock.callCount(), 0)

    await app.addTasks(['first'])
    await app.reopen()
    await app.addTasks(['second'])

    assert.equal(requestPermission.mock.callCount(), 1)
})

test('a download completes without the permission', async (t) => {
    const app = await openPlannerApp(t, { switches: { allowsNotifications: false } })

    const task = await downloadAndNotify(app, 'small.bin')

    assert.equal(task.state, 'completed')
    assert.equal(app.switches.notifications.length, 0)
})

test('a notification that fails to post does not keep the service running', async (t) => {
    const app = await openPlannerApp(t)
    t.mock.method(app.device.notifications, 'show', () => Promise.reject(new Error('notification service unavailable')))

    await downloadAndNotify(app, 'small.bin')

    assert.equal(app.switches.service, null)
})

test('Pause all leaves a task that cannot resume running, and says so', async (t) => {
    const app = await openPlannerApp(t, { handle: BEHAVIOURS['has no ranges'](LARGE_FILE) })
    const [id] = await app.addTasks(['large'])
    await app.advanceSeconds(1)

    app.phone.tapNotification({ action: 'pause-all' })
    await app.advanceSeconds(1)

    assert.equal(app.getStatus(id), 'running')
    assert.equal(app.switches.notifications[0].title, 'A download is still running')
})
