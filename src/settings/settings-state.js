import { proxy } from 'valtio/vanilla'
import { BATTERY_THRESHOLD, THREADS } from '../constant.js'

export const createSettingsState = (saved) =>
    proxy({
        defaultThreads: THREADS.initial,
        defaultFolder: null,
        batteryThreshold: BATTERY_THRESHOLD.initial,
        wifiOnly: false,
        showsTotalSpeed: true,
        sortOrder: 'newest',
        speedLimit: null,
        searchAddress: null,
        analyticsOptIn: false,
        ...saved,
    })
