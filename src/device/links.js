import * as Linking from 'expo-linking'
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { Failure } from '../failure.js'
import { createMailbox } from './mailbox.js'
import { lifecycle } from './sensors.js'

// Expo opens the app with these to announce a share, and to load a development build.
const EXPO_LINK = /^[\w+.-]+:\/\/expo-(sharing|development-client)(\/|$)/

export function createLinks() {
    const mailbox = createMailbox()

    // The native side keeps the latest link and share. Taking them out is what makes each arrive once.
    function collect() {
        const url = Linking.getLinkingURL()
        const shared = getSharedPayloads().map(({ value }) => value)
        if (url) {
            Linking.clearInitialURL()
        }
        if (shared.length > 0) {
            clearSharedPayloads()
            mailbox.emit(shared.join('\n'))
        }
        if (url && !EXPO_LINK.test(url)) {
            mailbox.emit(url)
        }
    }

    Linking.addEventListener('url', collect)
    // When the service has outlived the window, a link opens a new window and no event tells of it.
    lifecycle.subscribe(collect)
    collect()

    return {
        subscribe: mailbox.subscribe,
        async openExternal(url) {
            try {
                await Linking.openURL(url)
            } catch {
                throw new Failure('no-viewer')
            }
        },
    }
}
