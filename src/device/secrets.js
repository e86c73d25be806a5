import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import { withStorageFailures } from './native-error.js'

// The default would fail when a background task starts the core on a locked iPhone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets = withStorageFailures({
    get: (key) => getItemAsync(key, OPTIONS),
    set: (key, text) => setItemAsync(key, text, OPTIONS),
    remove: (key) => deleteItemAsync(key, OPTIONS),
})
