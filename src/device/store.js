import AsyncStorage from '@react-native-async-storage/async-storage'
import { withStorageFailures } from './native-error.js'

// AsyncStorage refuses an empty list.
export const store = withStorageFailures({
    keys: () => AsyncStorage.getAllKeys(),
    async getMany(keys) {
        const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : []
        return entries.map(([key, text]) => [key, text ?? null])
    },
    async setMany(entries) {
        if (entries.length > 0) {
            await AsyncStorage.multiSet(entries)
        }
    },
    async removeMany(keys) {
        if (keys.length > 0) {
            await AsyncStorage.multiRemove(keys)
        }
    },
})
