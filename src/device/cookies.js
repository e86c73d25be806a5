import CookieManager from '@preeternal/react-native-cookie-manager'

export const cookies = {
    get: (url) => CookieManager.getCookieHeader(url, { iosCookieStore: 'webKit' }),
    async clear() {
        await CookieManager.clearAllStores()
    },
}
