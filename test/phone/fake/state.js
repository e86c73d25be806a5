import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { Platform } from 'react-native'

export const isAndroid = Platform.OS === 'android'

/** The phone's whole disk. */
export const DISK = fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-phone-'))
export const DOCUMENTS_FOLDER = path.join(DISK, isAndroid ? 'app/files' : 'app/Documents')
export const CACHE_FOLDER = path.join(DISK, isAndroid ? 'app/cache' : 'app/Library/Caches')

/** What the native fakes read and report to. */
export const state = {}

export function resetState() {
    fs.rmSync(DISK, { recursive: true })
    fs.mkdirSync(DOCUMENTS_FOLDER, { recursive: true })
    fs.mkdirSync(CACHE_FOLDER, { recursive: true })
    Object.assign(state, {
        battery: { percent: 80, isCharging: false },
        network: 'wifi',
        biometricResult: 'confirmed',
        notificationPermission: 'undetermined',
        allowsExactAlarms: true,
        hasViewer: true,
        cardFreeBytes: null,
        hasFolderAccess: true,
        writeError: null,
        losesNextDescriptor: false,
        folderToPick: null,
        filesToPick: null,
        link: null,
        sharedText: null,
        lastTap: null,
        clipboard: '',
        cookies: new Map(),
        store: new Map(),
        secrets: new Map(),

        pickerStart: null,
        handedOver: null,
        screenGuards: new Set(),
        channels: new Set(),
        shownNotifications: new Map(),
        waitingNotifications: new Map(),
        periodicTask: null,
        service: null,
        alarm: null,
        headlessTaskCount: 0,
    })
}

export const nativeError = (message, code = 'ERR_UNEXPECTED') => Object.assign(new Error(message), { code })

export function createExpoModule(members) {
    // The name tells Expo's older emitter that the module sends its own events.
    return Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: 'Fake' }, members)
}

resetState()
