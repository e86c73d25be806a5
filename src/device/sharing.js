import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import BlobUtil from 'react-native-blob-util'
import { Failure } from '../failure.js'
import { findFile } from './files.js'
import { withStorageFailures } from './native-error.js'
import { isAndroid } from './platform.js'
import { requireOwn, toPath } from './uri.js'

const FLAG_GRANT_READ_URI_PERMISSION = 1
const NO_VIEWER = /No Activity found|document is not supported/

function view(file, mimeType) {
    if (!isAndroid) {
        return BlobUtil.ios.presentPreview(toPath(file.uri))
    }
    return startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: mimeType ?? '*/*',
        flags: FLAG_GRANT_READ_URI_PERMISSION,
    })
}

export const sharing = withStorageFailures({
    async open(ref, mimeType) {
        try {
            await view(findFile(ref), mimeType)
        } catch (error) {
            throw NO_VIEWER.test(error.message) ? new Failure('no-viewer') : error
        }
    },
    async share(ref, mimeType) {
        requireOwn(ref)
        await shareAsync(findFile(ref).uri, { mimeType })
    },
})
