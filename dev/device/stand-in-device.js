import { subscribe } from 'valtio/vanilla'
import { Failure } from '../../src/failure.js'
import { isOwnRef } from '../../src/file/ref.js'
import { systemClock } from '../../src/util/clock.js'
import { createEmitter } from '../../src/util/emitter.js'
import { createSwitches } from './switches.js'
import { createVolumes } from './volumes.js'

const DISMISSED_PICKERS = { folder: async () => null, files: async () => [] }
const NO_COOKIES = { get: async () => '', clear: async () => {} }

/** `reported` picks what the phone sends an event for. */
function createSensor(switches, read, reported = read) {
    return {
        read: async () => read(),
        subscribe(listener) {
            let last = reported()
            return subscribe(switches, () => {
                if (reported() !== last) {
                    last = reported()
                    listener(read())
                }
            })
        },
    }
}

function createNotifications(switches, taps) {
    const cancel = async (id) => {
        switches.notifications = switches.notifications.filter((shown) => shown.id !== id)
    }
    return {
        requestPermission: async () => switches.allowsNotifications,
        async show(notification) {
            cancel(notification.id)
            if (switches.allowsNotifications) {
                switches.notifications.push(notification)
            }
        },
        cancel,
        subscribe: taps.subscribe,
    }
}

/**
 * A whole device from `parts` (HTTP, disk, crypto, store and secrets, on Node or through the dev host) and a pretend
 * phone. `phone` is how the dev panel and tests act on it.
 */
export function createStandInDevice(parts, switches = createSwitches()) {
    const { clock: baseClock = systemClock } = parts
    const clock = { ...baseClock, now: () => baseClock.now() + switches.clockOffsetMs }
    const { files, reach } = createVolumes({ disk: parts.files, switches, clock })
    const taps = createEmitter()
    const sharedLinks = createEmitter()
    const report = (name) => async (value) => void (switches[name] = value)
    const handOver = (action, target) => report('handedOver')({ action, target })

    const device = {
        platform: 'android',
        pickers: DISMISSED_PICKERS,
        cookies: NO_COOKIES,
        clipboard: { read: async () => switches.clipboard, write: report('clipboard') },
        ...parts,
        clock,
        files,
        sdCard: { getFreeBytes: async () => (switches.hasCard ? switches.cardFreeBytes : null) },
        crypto: { ...parts.crypto, hashFile: async (ref, algorithm) => parts.crypto.hashFile(await reach(ref), algorithm) },
        battery: createSensor(
            switches,
            () => ({ percent: switches.batteryPercent, isCharging: switches.isCharging }),
            () => switches.isCharging,
        ),
        network: createSensor(switches, () => switches.network),
        lifecycle: createSensor(switches, () => switches.lifecycle),
        biometrics: {
            isAvailable: async () => switches.biometricResult !== 'unavailable',
            confirm: async () => switches.biometricResult,
        },
        screen: { setSecret: report('isScreenSecret') },
        sharing: {
            open: async (ref) => handOver('open', await reach(ref)),
            share: (ref) => (isOwnRef(ref) ? handOver('share', ref) : Promise.reject(new Failure('storage-error'))),
        },
        links: { subscribe: sharedLinks.subscribe, openExternal: (url) => handOver('open', url) },
        notifications: createNotifications(switches, taps),
        background: {
            keepAwake: report('service'),
            release: () => report('service')(null),
            canWakeExactly: async () => switches.allowsExactAlarms,
            wakeAt: report('alarm'),
            openAlarmSettings: () => handOver('open', 'alarm settings'),
            openBatterySettings: () => handOver('open', 'battery settings'),
        },
    }

    return { device, phone: { switches, tapNotification: taps.emit, shareLink: sharedLinks.emit } }
}
