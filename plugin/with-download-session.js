import configPlugins from 'expo/config-plugins.js'
import { insertAbove, readNativeSource } from './source-text.js'

const DIVIDER = '\n// MARK: - Downloads\n\n'

/** iOS: has `expo/fetch` use our session settings, and keeps downloads out of backups. */
export default function withDownloadSession(config) {
    return configPlugins.withAppDelegate(config, (mod) => {
        const [original] = mod.modResults.contents.split(DIVIDER)
        mod.modResults.contents = [
            insertAbove(original, 'let delegate = ReactNativeDelegate()', 'prepareForDownloads()'),
            readNativeSource(mod.modRequest, 'DownloadSession.swift'),
        ].join(DIVIDER)
        return mod
    })
}
