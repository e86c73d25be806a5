import fs from 'node:fs'
import { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native'
import { ExpoBackgroundTask, ExpoTaskManager, headlessTasks, NotifeeApiModule } from './background.js'
import { ExpoCrypto, NitroModulesProxy } from './crypto.js'
import { ExpoFetchModule } from './fetch.js'
import * as fileModules from './file-system.js'
import * as notificationModules from './notifications.js'
import { ExpoIntentLauncher, ExpoLinking, ExpoSharing, openUrl, ReactNativeBlobUtil } from './other-apps.js'
import { DISK } from './state.js'
import { CookieManager, ExpoSecureStore, RNCAsyncStorage } from './storage.js'
import * as systemModules from './system.js'
import './views.js'

// Only the native side is faked: each library's own JavaScript runs on top of these.
const EXPO_MODULES = {
    ...fileModules,
    ...notificationModules,
    ...systemModules,
    ExpoBackgroundTask,
    ExpoCrypto,
    ExpoFetchModule,
    ExpoIntentLauncher,
    ExpoLinking,
    ExpoSecureStore,
    ExpoSharing,
    ExpoTaskManager,
}

const TURBO_MODULES = {
    CookieManager,
    NotifeeApiModule,
    QuickBase64: {},
    ReactNativeBlobUtil,
    RNCAsyncStorage,
    RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
}

const expoCore = jest.requireMock('expo-modules-core')
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const findStub = expoCore[finder]
    expoCore[finder] = (name) => (name === 'ExpoGo' ? null : (EXPO_MODULES[name] ?? findStub(name)))
}

for (const [name, members] of Object.entries(TURBO_MODULES)) {
    Object.defineProperty(NativeModules, name, { value: { addListener: jest.fn(), removeListeners: jest.fn(), ...members } })
}

globalThis.NitroModulesProxy = NitroModulesProxy

AppState.currentState = 'active'
AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener)
Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener)
Linking.openURL = openUrl
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provideTask) =>
    headlessTasks.set(name, provideTask),
)

afterAll(() => fs.rmSync(DISK, { recursive: true, force: true }))
