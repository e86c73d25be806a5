import { isAndroid, nativeError, state } from './state.js'

const answer = (callback, ...args) => queueMicrotask(() => callback(...args))

export const RNCAsyncStorage = {
    getAllKeys: (callback) => answer(callback, null, [...state.store.keys()]),
    multiGet(keys, callback) {
        const entries = keys.map((key) => [key, state.store.get(key) ?? null])
        answer(callback, null, entries)
    },
    multiSet(entries, callback) {
        if (state.writeError) {
            answer(callback, [{ message: state.writeError }])
            return
        }
        entries.forEach(([key, text]) => state.store.set(key, text))
        answer(callback)
    },
    multiRemove(keys, callback) {
        keys.forEach((key) => state.store.delete(key))
        answer(callback)
    },
}

/** The keychain of a phone that is locked. */
export const ExpoSecureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async getValueWithKeyAsync(key) {
        const secret = state.secrets.get(key)
        if (!isAndroid && secret && secret.keychainAccessible !== ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
            throw nativeError('User interaction is not allowed.')
        }
        return secret?.text ?? null
    },
    setValueWithKeyAsync: async (text, key, options) => void state.secrets.set(key, { text, ...options }),
    deleteValueWithKeyAsync: async (key) => void state.secrets.delete(key),
}

export const CookieManager = {
    // On iOS the web view has a cookie store of its own.
    getCookieHeader: async (url, useWebKit) => ((isAndroid || useWebKit) && state.cookies.get(new URL(url).host)) || '',
    clearAllStores: async () => state.cookies.clear(),
}
