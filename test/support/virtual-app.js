import { createNodeParts } from '../../dev/device/node-parts.js'
import { isUnfinished } from '../../src/download/task.js'
import { createVirtualServer } from '../server/virtual-server.js'
import { openApp } from './app.js'
import { makeTempFolder } from './disk.js'
import { createVirtualClock } from './virtual-clock.js'

const LONGEST_WAIT_MS = 30 * 60_000

/** The core and a modelled server on a virtual clock, for behaviour that is about time. Files are still real. */
export async function openVirtualApp(t, { handle, shape, startsAt, folder = makeTempFolder(), ...options }) {
    const clock = createVirtualClock(startsAt)
    const server = createVirtualServer({ clock, handle, shape })
    const nodeCrypto = createNodeParts({ dataFolder: folder }).crypto
    const crypto = { ...nodeCrypto, hashFile: (...args) => clock.freezeDuring(nodeCrypto.hashFile(...args)) }
    const parts = { crypto, ...options.parts, clock, http: server.http }
    const app = await clock.finish(openApp(t, { ...options, folder, parts }))
    return Object.assign(app, {
        clock,
        server,
        add: (name, draft) => clock.finish(app.download.add({ url: `${server.origin}/${name}`, ...draft })),
        runUntil: (isTrue) => clock.runUntil(isTrue, LONGEST_WAIT_MS),
        async finish(id) {
            await app.runUntil(() => !isUnfinished(app.download.get(id)) && !app.download.runner.runningIds().includes(id))
            return app.download.get(id)
        },
    })
}
