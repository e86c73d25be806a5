import { getStringAsync, setStringAsync } from 'expo-clipboard'

export const clipboard = {
    read: () => getStringAsync(),
    async write(text) {
        await setStringAsync(text)
    },
}
