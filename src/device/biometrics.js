import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication'

const UNAVAILABLE_ERRORS = ['not_available', 'not_enrolled', 'passcode_not_set']

export const biometrics = {
    isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
    async confirm({ prompt, allowPasscode }) {
        const { success, error } = await authenticateAsync({
            promptMessage: prompt,
            disableDeviceFallback: !allowPasscode,
            // An empty label hides the passcode button on iOS.
            ...(!allowPasscode && { fallbackLabel: '' }),
        })
        if (success) {
            return 'confirmed'
        }
        return UNAVAILABLE_ERRORS.includes(error) ? 'unavailable' : 'refused'
    },
}
