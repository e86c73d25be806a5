import fs from 'node:fs'
import { hash } from './crypto.js'
import { DOWNLOAD_FOLDER, isContentUri, toDiskPath, toStoredPath } from './disk.js'
import { createExpoModule, nativeError, state } from './state.js'

function view(details, refusal) {
    if (!state.hasViewer) {
        throw nativeError(refusal)
    }
    state.handedOver = { action: 'open', ...details }
}

export const openUrl = async (url) => view({ url }, 'Unable to open URL')

export const ExpoIntentLauncher = {
    async startActivity(action, { data, type, flags }) {
        if (action !== 'android.intent.action.VIEW' || !isContentUri(data) || !(flags & 1)) {
            throw nativeError('Another app could not read this file.')
        }
        const file = toDiskPath(data.replace('content://FileSystemFileProvider', 'file://'))
        view({ file, type }, 'android.content.ActivityNotFoundException: No Activity found to handle Intent')
        return { resultCode: 0 }
    },
}

export const ReactNativeBlobUtil = {
    // The library looks for these two when it loads.
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    getConstants: () => ({ LegacyDownloadDir: DOWNLOAD_FOLDER }),
    async mkdir(folder) {
        if (!fs.mkdirSync(folder, { recursive: true })) {
            throw nativeError('Folder already exists', 'EEXIST')
        }
    },
    hash: async (file, algorithm) =>
        hash(algorithm, fs.readFileSync(isContentUri(file) ? toDiskPath(file) : toStoredPath(file))),
    presentPreview: async (uri) => view({ file: toStoredPath(uri.replace('file://', '')) }, 'document is not supported'),
}

export const ExpoSharing = {
    async shareAsync(uri, { mimeType }) {
        state.handedOver = { action: 'share', file: toDiskPath(uri), type: mimeType }
    },
    getSharedPayloads: () =>
        state.sharedText ? [{ value: state.sharedText, shareType: 'text', mimeType: 'text/plain' }] : [],
    clearSharedPayloads: () => void (state.sharedText = null),
}

export const ExpoLinking = createExpoModule({
    getLinkingURL: () => state.link,
    clearInitialURL: () => void (state.link = null),
})
