import fs from 'node:fs'
import path from 'node:path'
import configPlugins from 'expo/config-plugins.js'
import { insertAbove, readNativeSource } from './source-text.js'

const { withDangerousMod, withMainApplication } = configPlugins

const SOURCE_NAME = 'DownloadClient.kt'

function copySource(config) {
    const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/java/tributary')
    fs.mkdirSync(folder, { recursive: true })
    fs.writeFileSync(path.join(folder, SOURCE_NAME), readNativeSource(config.modRequest, SOURCE_NAME))
    return config
}

function installAtStart(config) {
    const { modResults } = config
    modResults.contents = insertAbove(modResults.contents, 'loadReactNative(this)', 'tributary.DownloadClient.install()')
    return config
}

/** Android: has `expo/fetch` use our HTTP client. */
export default function withDownloadClient(config) {
    return withMainApplication(withDangerousMod(config, ['android', copySource]), installAtStart)
}
