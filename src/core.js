import { proxy } from 'valtio/vanilla'
import { createBackground } from './background/index.js'
import { createBrowser } from './browser/index.js'
import { startDispatcher } from './dispatch/dispatcher.js'
import { createDownloads } from './download/index.js'
import { createLabels } from './label/index.js'
import { createPrivateBox } from './private-box/index.js'
import { createQueues } from './queue/index.js'
import { createQuota } from './quota/index.js'
import { createSchedules } from './schedule/index.js'
import { createSensors } from './sensor/index.js'
import { createSettings } from './settings/index.js'
import { createStorage } from './storage/index.js'
import { loadStore } from './store/load.js'
import { createSaver } from './store/saver.js'
import { createTools } from './tool/index.js'

// In the order they start. A feature's `saved` state is stored under its name here, so a name is part of the stored format.
const FEATURES = {
    settings: createSettings,
    quota: createQuota,
    sensor: createSensors,
    label: createLabels,
    download: createDownloads,
    storage: createStorage,
    queue: createQueues,
    schedule: createSchedules,
    privateBox: createPrivateBox,
    tool: createTools,
    browser: createBrowser,
    background: createBackground,
}

/** Loads what is stored, wires the features together and starts downloading. It needs no screen. */
export async function startCore(device) {
    const loaded = await loadStore(device.store)
    const health = proxy({ lostRecords: loaded.lostCount, isSavingBlocked: false })
    const onResult = (error) => (health.isSavingBlocked = error !== null)
    const saver = createSaver({ device, unreadKeys: loaded.unreadKeys, onResult })
    const core = { device, health, save: saver.save, dismissLostRecords: () => void (health.lostRecords = 0) }

    for (const [name, create] of Object.entries(FEATURES)) {
        core[name] = create(core, loaded)
        if (core[name].saved) {
            saver.keep(name, core[name].saved)
        }
    }
    saver.keepTasks(core.download)
    for (const name of Object.keys(FEATURES)) {
        await core[name].start?.()
    }
    const stopDispatcher = startDispatcher(core)

    core.stop = async () => {
        await stopDispatcher()
        await Promise.all(Object.keys(FEATURES).map((name) => core[name].stop?.()))
        await saver.close()
    }
    return core
}
