import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openPlannerApp, SMALL_FILE } from '../planner/planner-app.js'

/** Opens the app on iOS with a small file half downloaded. */
async function openIosApp(t) {
    const app = await openPlannerApp(t, { parts: { platform: 'ios' } })
    const [id] = await app.addTasks(['small.bin'])
    await app.advanceSeconds(1)

    function setLifecycle(stage) {
        app.switches.lifecycle = stage
        return app.advanceSeconds(0)
    }
    return { app, id, setLifecycle }
}

test('leaving during a download shows a notice until the app returns', async (t) => {
    const { app, setLifecycle } = await openIosApp(t)

    await setLifecycle('background')
    assert.equal(app.switches.notifications[0].title, 'Downloads will pause')

    await setLifecycle('foreground')
    assert.equal(app.switches.notifications.length, 0)
})

test('leaving with nothing running shows no notice', async (t) => {
    const { app, id, setLifecycle } = await openIosApp(t)
    await app.download.pause([id])

    await setLifecycle('background')

    assert.equal(app.switches.notifications.length, 0)
})

test('leaving saves pending changes without waiting for a timer', async (t) => {
    const { app, setLifecycle } = await openIosApp(t)
    app.settings.set('defaultThreads', 3)

    await setLifecycle('background')
    await app.clock.finish(app.killAndReopen())

    assert.equal(app.settings.saved.defaultThreads, 3)
})

test('returning reconnects at once and continues from the saved bytes', async (t) => {
    const { app, id, setLifecycle } = await openIosApp(t)

    await setLifecycle('background')
    await setLifecycle('foreground')

    assert.match(app.server.stats.requests[1].headers.range, /^bytes=[1-9]/)
    await app.assertSaved(await app.finish(id), SMALL_FILE)
})
