import * as ScreenCapture from 'expo-screen-capture'
import { isAndroid } from './platform.js'

export const screen = {
    async setSecret(isSecret) {
        try {
            await (isSecret ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync())
        } catch (error) {
            // The screens unmount after Android has destroyed their window, and its flag has gone with it.
            if (error.code !== 'ERR_MISSING_ACTIVITY') {
                throw error
            }
        }
        // On Android the one flag covers the app switcher too.
        if (!isAndroid) {
            await (isSecret
                ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
                : ScreenCapture.disableAppSwitcherProtectionAsync())
        }
    },
}
