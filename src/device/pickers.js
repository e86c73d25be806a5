import { getDocumentAsync } from 'expo-document-picker'
import { Directory } from 'expo-file-system'
import { locateDocument, STORAGE_PROVIDER } from './documents.js'
import { withStorageFailures } from './native-error.js'
import { isAndroid } from './platform.js'
import { lastSegmentOf, withoutEndSlash } from './uri.js'

const SUGGESTED_FOLDER = `${STORAGE_PROVIDER}document/${encodeURIComponent('primary:Download/Tributary')}`
const DISMISSED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']

// `home` is the Documents folder of internal storage on older phones. Any other volume is removable.
const INTERNAL_VOLUMES = ['primary', 'home']

function toPlace(ref) {
    const location = locateDocument(ref)
    if (!location) {
        return { ref, name: lastSegmentOf(ref).replace(/^raw:\/storage\/emulated\/\d+\//, ''), volume: 'internal' }
    }
    const { volumeId, path } = location
    return { ref, name: path || volumeId, volume: INTERNAL_VOLUMES.includes(volumeId) ? 'internal' : 'sd' }
}

export const pickers = withStorageFailures({
    async folder() {
        try {
            const directory = await Directory.pickDirectoryAsync(isAndroid ? SUGGESTED_FOLDER : undefined)
            return toPlace(withoutEndSlash(directory.uri))
        } catch (error) {
            if (DISMISSED_CODES.includes(error.code)) {
                return null
            }
            throw error
        }
    },
    async files({ multiple = false } = {}) {
        const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false })
        return (assets ?? []).map(({ uri, name, size }) => ({ ref: uri, name, size: size ?? null }))
    },
})
