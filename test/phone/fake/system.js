import { createExpoModule, state } from './state.js'

const BATTERY_STATES = { unplugged: 1, charging: 2 }
const NETWORK_TYPES = { wifi: 'WIFI', mobile: 'CELLULAR', none: 'NONE' }
const BIOMETRIC_ERRORS = { refused: 'user_cancel', unavailable: 'not_enrolled' }

export const describeNetwork = () => ({ type: NETWORK_TYPES[state.network], isConnected: state.network !== 'none' })

export const ExpoNetwork = createExpoModule({ getNetworkStateAsync: async () => describeNetwork() })

export const ExpoBattery = createExpoModule({
    getBatteryLevelAsync: async () => (state.battery.percent === null ? -1 : Math.fround(state.battery.percent / 100)),
    getBatteryStateAsync: async () => (state.battery.isCharging ? BATTERY_STATES.charging : BATTERY_STATES.unplugged),
})

export const ExpoLocalAuthentication = {
    hasHardwareAsync: async () => true,
    isEnrolledAsync: async () => state.biometricResult !== 'unavailable',
    async authenticateAsync() {
        const error = BIOMETRIC_ERRORS[state.biometricResult]
        return { success: !error, error }
    },
}

export const ExpoScreenCapture = {
    preventScreenCapture: async () => void state.screenGuards.add('capture'),
    allowScreenCapture: async () => void state.screenGuards.delete('capture'),
    enableAppSwitcherProtection: async () => void state.screenGuards.add('switcher'),
    disableAppSwitcherProtection: async () => void state.screenGuards.delete('switcher'),
}

export const ExpoClipboard = {
    getStringAsync: async () => state.clipboard,
    setStringAsync: async (text) => void (state.clipboard = text),
}

const loadedFonts = []

export const ExpoFontLoader = {
    getLoadedFonts: () => loadedFonts,
    loadAsync: async (name) => void loadedFonts.push(name),
}

export const ExpoSplashScreen = { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }

export const SdCard = { getFreeBytesAsync: async () => state.cardFreeBytes }
