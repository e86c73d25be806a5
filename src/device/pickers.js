import { getDocumentAsync } from 'expo-document-picker'
import { Directory } from 'expo-file-system'
import BlobUtil from 'react-native-blob-util'
import { locateDocument, STORAGE_PROVIDER } from './documents.js'
import { withStorageFailures } from './native-error.js'
import { isAndroid } from './platform.js'
import { lastSegmentOf, withoutEndSlash } from './uri.js'

const SUGGESTED_NAME = 'Tributary'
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

/** The picker opens only at a folder that exists. Since Android 11, an app may make one in Download unasked. */
async function prepareSuggestion() {
    await BlobUtil.fs.mkdir(`${BlobUtil.fs.dirs.LegacyDownloadDir}/${SUGGESTED_NAME}`).catch(() => {})
    return `${STORAGE_PROVIDER}document/${encodeURIComponent(`primary:Download/${SUGGESTED_NAME}`)}`
}

export const pickers = withStorageFailures({
    async folder() {
        try {
            const directory = await Directory.pickDirectoryAsync(isAndroid ? await prepareSuggestion() : undefined)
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
