import { proxy, subscribe } from 'valtio/vanilla'
import { SECOND_MS } from '../constant.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'

// The phone reports the battery only at its own marks, and never in the background.
const POLL_MS = 3 * SECOND_MS
// A hand-over between networks often reports "disconnected" first.
const OFFLINE_GRACE_MS = SECOND_MS
const RESUME_MARGIN_PERCENT = 5

export function isBatteryLow({ percent, isCharging }, threshold, wasLow) {
    return percent !== null && !isCharging && (wasLow ? percent < threshold + RESUME_MARGIN_PERCENT : percent <= threshold)
}

/** The battery and the network, as the dispatch rule sees them. */
export function createSensors(core, { tasks }) {
    const { battery, network, clock } = core.device
    const state = proxy({ network: 'wifi', isBatteryLow: tasks.some(({ pauseReason }) => pauseReason === 'battery') })
    const cleanUps = createCleanUps()
    let threshold = core.settings.saved.batteryThreshold
    let cancelGoingOffline = null

    async function readBattery() {
        const reading = await battery.read().catch(() => ({ percent: null }))
        const wasLow = state.isBatteryLow && threshold === core.settings.saved.batteryThreshold
        threshold = core.settings.saved.batteryThreshold
        state.isBatteryLow = isBatteryLow(reading, threshold, wasLow)
    }

    function noteNetwork(type) {
        if (type === 'none') {
            cancelGoingOffline ??= clock.after(OFFLINE_GRACE_MS, () => (state.network = type))
            return
        }
        cancelGoingOffline?.()
        cancelGoingOffline = null
        state.network = type
    }

    const readNetwork = () => network.read().catch(() => state.network)

    const refresh = () => Promise.all([readBattery(), readNetwork().then(noteNetwork)])

    return {
        state,
        refresh,
        async start() {
            state.network = await readNetwork()
            await readBattery()
            cleanUps.add(
                battery.subscribe(readBattery),
                network.subscribe(noteNetwork),
                subscribe(core.settings.saved, readBattery),
                repeatEvery(clock, POLL_MS, refresh),
                () => cancelGoingOffline?.(),
            )
        },
        stop: cleanUps.run,
    }
}
