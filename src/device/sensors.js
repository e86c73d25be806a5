import * as Battery from 'expo-battery'
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network'
import { AppState } from 'react-native'

// NOT_CHARGING is a phone that is plugged in and sparing its battery.
const PLUGGED_IN = [Battery.BatteryState.CHARGING, Battery.BatteryState.FULL, Battery.BatteryState.NOT_CHARGING]
const LIKE_WIFI = [NetworkStateType.WIFI, NetworkStateType.ETHERNET]

function toUnsubscribe(...subscriptions) {
    return () => subscriptions.forEach((subscription) => subscription.remove())
}

async function readBattery() {
    const [level, state] = await Promise.all([Battery.getBatteryLevelAsync(), Battery.getBatteryStateAsync()])
    return { percent: level < 0 ? null : Math.round(level * 100), isCharging: PLUGGED_IN.includes(state) }
}

export const battery = {
    read: readBattery,
    subscribe(listener) {
        const report = async () => listener(await readBattery())
        return toUnsubscribe(Battery.addBatteryLevelListener(report), Battery.addBatteryStateListener(report))
    },
}

function toNetworkKind({ type, isConnected }) {
    if (!isConnected) {
        return 'none'
    }
    return LIKE_WIFI.includes(type) ? 'wifi' : 'mobile'
}

export const network = {
    read: async () => toNetworkKind(await getNetworkStateAsync()),
    subscribe: (listener) => toUnsubscribe(addNetworkStateListener((state) => listener(toNetworkKind(state)))),
}

// iOS is "inactive" under its own prompts, such as Face ID, while the app is still on the screen.
const toLifecycle = (appState) => (['active', 'inactive'].includes(appState) ? 'foreground' : 'background')

export const lifecycle = {
    read: async () => toLifecycle(AppState.currentState),
    subscribe(listener) {
        let previous = toLifecycle(AppState.currentState)
        // "active" and "inactive" both map to 'foreground', and the core reconnects its transfers on that event.
        function reportChange(appState) {
            const current = toLifecycle(appState)
            if (current !== previous) {
                previous = current
                listener(current)
            }
        }
        return toUnsubscribe(AppState.addEventListener('change', reportChange))
    },
}
