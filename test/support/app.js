import assert from 'node:assert/strict'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { createNodeParts } from '../../dev/device/node-parts.js'
import { createStandInDevice } from '../../dev/device/stand-in-device.js'
import { createSwitches } from '../../dev/device/switches.js'
import { startCore } from '../../src/core.js'
import { isUnfinished } from '../../src/download/task.js'
import { systemClock } from '../../src/util/clock.js'
import { hashOf } from '../server/content.js'
import { startServer } from '../server/socket-server.js'
import { hashFile, listFiles, makeTempFolder, removeFolder } from './disk.js'
import { makeMortal } from './mortal-device.js'

const WAIT_TIMEOUT_MS = 60_000

/** The system clock, with delays of 1 s or more (backoffs, polls) divided by 50. */
const acceleratedClock = { ...systemClock, after: (ms, run) => systemClock.after(ms >= 1000 ? ms / 50 : ms, run) }

export async function waitUntil(predicate) {
    const deadline = Date.now() + WAIT_TIMEOUT_MS
    while (!predicate()) {
        assert.ok(Date.now() < deadline, `Timed out after ${WAIT_TIMEOUT_MS} ms waiting for: ${predicate}`)
        await sleep(5)
    }
}

export async function serve(t, handle, shape) {
    const server = await startServer(handle, shape)
    t.after(server.close)
    return server
}

/** The core on real sockets and a temporary folder, for the length of a test. `adapt(device)` may change the device. */
export async function openApp(
    t,
    { switches: overrides, parts, adapt = (device) => device, folder = makeTempFolder() } = {},
) {
    const switches = createSwitches({ providerDelayMs: 0, ...overrides })
    let life = null

    async function launch() {
        const { device, phone } = createStandInDevice(
            { ...createNodeParts({ dataFolder: folder }), clock: acceleratedClock, ...parts },
            switches,
        )
        life = makeMortal(adapt(device))
        Object.assign(app, await startCore(life.device), { phone, life })
    }

    const app = {
        folder,
        switches,
        pathOf: (...names) => path.join(folder, ...names),
        filesIn: (root) => listFiles(path.join(folder, root)),
        task: (id) => ({ ...app.download.get(id), ...app.download.state.progress[id] }),
        isIdle: () => app.download.runner.runningIds().length === 0,

        async finish(id) {
            await waitUntil(() => !isUnfinished(app.download.get(id)) && !app.download.runner.runningIds().includes(id))
            return app.download.get(id)
        },
        fetch: async (draft) => app.finish(await app.download.add(draft)),

        async assertSaved(task, content, root = 'app') {
            assert.equal(task.state, 'completed', task.errorMessage)
            assert.equal(await hashFile(app.pathOf(root, task.fileName)), hashOf(content))
        },

        async restart() {
            await app.stop()
            await launch()
        },
        async killAndReopen(meanwhile) {
            life.kill()
            await meanwhile?.()
            await launch()
        },
    }

    t.after(() => {
        life.kill()
        removeFolder(folder)
    })
    await launch()
    return app
}
