import configPlugins from 'expo/config-plugins.js'

const STORE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' }

/** Android: AsyncStorage stops at 6 MB by default, which a long history of downloads would fill. */
export default function withStoreSize(config) {
    return configPlugins.withGradleProperties(config, (mod) => {
        mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORE_SIZE.key), STORE_SIZE]
        return mod
    })
}
