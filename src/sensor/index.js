import { proxy, subscribe } from 'valtio/vanilla'
import { SECOND_MS } from '../constant.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'

// The phone reports the battery only at its own marks, and never in the background.
const POLL_MS = 3 * SECOND_MS
// A hand-over between networks often reports "disconnected" first.
const OFFLINE_DEBOUNCE_MS = SECOND_MS
const RESUME_MARGIN_PERCENT = 5

export function isBatteryLow({ percent, isCharging }, threshold, wasLow) {
    return percent !== null && !isCharging && (wasLow ? percent < threshold + RESUME_MARGIN_PERCENT : percent <= threshold)
}

/** The battery and the network, as the dispatch rule sees them. `connectionId` changes when open sockets are lost. */
export function createSensors(core, { tasks }) {
    const { battery, network, clock } = core.device
    const wasBatteryLow = tasks.some(({ pauseReason }) => pauseReason === 'battery')
    const state = proxy({ network: 'wifi', connectionId: 0, isBatteryLow: wasBatteryLow })
    const cleanUps = createCleanUps()
    let threshold = core.settings.saved.batteryThreshold
    let reportedNetwork = state.network
    let cancelOfflineTimer = null

    /** A failed read keeps the previous state. */
    async function pollBattery() {
        const reading = await battery.read().catch(() => null)
        if (reading) {
            const wasLow = state.isBatteryLow && threshold === core.settings.saved.batteryThreshold
            threshold = core.settings.saved.batteryThreshold
            state.isBatteryLow = isBatteryLow(reading, threshold, wasLow)
        }
    }

    function handleNetworkReport(type) {
        if (type === reportedNetwork) {
            return
        }
        reportedNetwork = type
        cancelOfflineTimer?.()
        if (type === 'none') {
            cancelOfflineTimer = clock.after(OFFLINE_DEBOUNCE_MS, () => (state.network = type))
        } else {
            Object.assign(state, { network: type, connectionId: state.connectionId + 1 })
        }
    }

    const readNetwork = () => network.read().catch(() => reportedNetwork)

    const refresh = () => Promise.all([pollBattery(), readNetwork().then(handleNetworkReport)])

    return {
        state,
        refresh,
        async start() {
            state.network = reportedNetwork = await readNetwork()
            await pollBattery()
            cleanUps.add(
                battery.subscribe(pollBattery),
                network.subscribe(handleNetworkReport),
                subscribe(core.settings.saved, pollBattery),
                repeatEvery(clock, POLL_MS, refresh),
                () => cancelOfflineTimer?.(),
            )
        },
        stop: cleanUps.run,
    }
}
