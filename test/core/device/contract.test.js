import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { test } from 'node:test'
import { createNodeParts } from '../../../dev/device/node-parts.js'
import { createStandInDevice } from '../../../dev/device/stand-in-device.js'
import { toPickedRef } from '../../../dev/device/volumes.js'
import { testDeviceContract } from '../../contract/index.js'

function toControls({ switches, shareLink, tapNotification }) {
    const set = (changes) => Object.assign(switches, changes)
    return {
        setBattery: ({ percent, isCharging }) => set({ batteryPercent: percent, isCharging }),
        setNetwork: (network) => set({ network }),
        setLifecycle: (lifecycle) => set({ lifecycle }),
        setBiometricResult: (biometricResult) => set({ biometricResult }),
        revokeFolderAccess: () => set({ hasFolderAccess: false }),
        refuseNotifications: () => set({ allowsNotifications: false }),
        listNotificationTitles: () => switches.notifications.map(({ title }) => title),
        tapNotification(id) {
            const { taskId } = switches.notifications.find((shown) => shown.id === id)
            tapNotification({ action: 'open', taskId })
        },
        shareText: shareLink,
    }
}

testDeviceContract(test, () => {
    const dataFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-contract-'))
    const { device, phone } = createStandInDevice(createNodeParts({ dataFolder }))
    return {
        device,
        phone: toControls(phone),
        pickedFolder: toPickedRef('primary'),
        close: () => fs.rmSync(dataFolder, { recursive: true }),
    }
})
