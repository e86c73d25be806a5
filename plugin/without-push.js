import configPlugins from 'expo/config-plugins.js'

/**
 * iOS: expo-notifications asks for push, which the app does not use and a free developer account cannot sign.
 * Expo applies plugins from last to first, so this one is listed before it.
 */
export default function withoutPush(config) {
    return configPlugins.withEntitlementsPlist(config, (mod) => {
        if (!mod.modResults['aps-environment']) {
            throw new Error('Expected a push entitlement to remove. List this plugin before expo-notifications.')
        }
        delete mod.modResults['aps-environment']
        return mod
    })
}
