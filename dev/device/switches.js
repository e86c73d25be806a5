import { proxy } from 'valtio/vanilla'

/** The state of the pretend phone. The dev panel and tests set it, and the stand-ins read it and report to it. */
export function createSwitches(overrides) {
    return proxy({
        batteryPercent: 80,
        isCharging: false,
        network: 'wifi',
        lifecycle: 'foreground',
        biometricResult: 'confirmed',
        hasCard: false,
        cardFreeBytes: 32e9,
        hasFolderAccess: true,
        providerDelayMs: 3,
        largestCardFileBytes: 2 ** 32 - 1,
        freeBytes: null,
        allowsNotifications: true,
        allowsExactAlarms: true,
        clockOffsetMs: 0,
        clipboard: '',

        notifications: [],
        service: null,
        alarm: null,
        isScreenSecret: false,
        handedOver: null,
        ...overrides,
    })
}
