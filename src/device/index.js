import { Platform } from 'react-native'
import { systemClock } from '../util/clock.js'
import { createBackground } from './background.js'
import { biometrics } from './biometrics.js'
import { clipboard } from './clipboard.js'
import { cookies } from './cookies.js'
import { nativeCrypto } from './crypto.js'
import { files } from './files.js'
import { http } from './http.js'
import { createLinks } from './links.js'
import { createMailbox } from './mailbox.js'
import { createNotifications } from './notifications.js'
import { pickers } from './pickers.js'
import { screen } from './screen.js'
import { sdCard } from './sd-card.js'
import { secrets } from './secrets.js'
import { battery, lifecycle, network } from './sensors.js'
import { sharing } from './sharing.js'
import { store } from './store.js'
import { WebView } from './web-view.js'

/** The real phone, as docs/device.md describes it. Build it once: its parts register with the system. */
export function createDevice() {
    const taps = createMailbox()
    return {
        platform: Platform.OS,
        clock: systemClock,
        http,
        files,
        sdCard,
        crypto: nativeCrypto,
        store,
        secrets,
        battery,
        network,
        lifecycle,
        biometrics,
        screen,
        pickers,
        sharing,
        clipboard,
        cookies,
        links: createLinks(),
        notifications: createNotifications(taps),
        background: createBackground(taps),
        WebView,
    }
}
