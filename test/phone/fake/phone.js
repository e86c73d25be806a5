import { AppState, DeviceEventEmitter } from 'react-native'
import { fireAlarm, pressServiceButton, runPeriodicTask, timeOutService } from './background.js'
import { makePublicFile, makePublicFolder } from './disk.js'
import { ExpoNotificationsEmitter, tapNotification } from './notifications.js'
import { resetState, state } from './state.js'
import { describeNetwork, ExpoBattery, ExpoNetwork } from './system.js'

function setAppState(appState) {
    AppState.currentState = appState
    DeviceEventEmitter.emit('appState.change', appState)
}

function openLink(url) {
    state.link = url
    DeviceEventEmitter.emit('url', { url })
}

/** How a test acts on the fake phone, as its user or its system would. */
export const phone = {
    state,
    /** A new phone, with no device listening to it. Each test file starts with one. */
    reset() {
        DeviceEventEmitter.removeAllListeners('appState.change')
        DeviceEventEmitter.removeAllListeners('url')
        ExpoNotificationsEmitter.removeAllListeners('onDidReceiveNotificationResponse')
        setAppState('active')
        resetState()
    },
    setAppState,
    setLifecycle: (lifecycle) => setAppState(lifecycle === 'foreground' ? 'active' : 'background'),
    setBattery(battery) {
        state.battery = battery
        ExpoBattery.emit('Expo.batteryStateDidChange', {})
    },
    setNetwork(network) {
        state.network = network
        ExpoNetwork.emit('onNetworkStateChanged', describeNetwork())
    },
    setBiometricResult: (result) => void (state.biometricResult = result),
    willPickFolder: (name, options) => void (state.folderToPick = makePublicFolder(name, options)),
    willPickFiles(contentsByName) {
        state.filesToPick = Object.entries(contentsByName).map(([name, contents]) => makePublicFile(name, contents))
    },
    revokeFolderAccess: () => void (state.hasFolderAccess = false),
    openLink,
    shareText(text) {
        state.sharedText = text
        openLink('tributary://expo-sharing')
    },
    refuseNotifications: () => void (state.notificationPermission = 'denied'),
    listNotificationTitles: () =>
        [...state.shownNotifications.values(), ...state.waitingNotifications.values()].map(({ title }) => title),
    tapNotification,
    pressServiceButton,
    timeOutService,
    fireAlarm,
    runPeriodicTask,
}
