import { registerRootComponent } from 'expo'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { App } from './src/app.js'
import { startCore } from './src/core.js'
import { createDevice } from './src/device/index.js'

preventAutoHideAsync()

const device = createDevice()
const starting = startCore(device)

// An alarm or the periodic task loads this file with no screen, so neither can be registered from a component.
device.background.onWake(async () => (await starting).background.wake())

function Root() {
    return <App starting={starting} onReady={hide} />
}

registerRootComponent(Root)
