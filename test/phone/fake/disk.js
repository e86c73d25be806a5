import fs from 'node:fs'
import path from 'node:path'
import { DISK, isAndroid, nativeError, state } from './state.js'

const VOLUMES = path.join(DISK, 'volumes')
export const DOWNLOAD_FOLDER = path.join(VOLUMES, 'primary/Download')
const STORAGE_AUTHORITY = 'com.android.externalstorage.documents'

/** A provider, like that of a cloud drive, whose document ids hold no names. */
export const OPAQUE_AUTHORITY = 'com.example.drive'

export const isContentUri = (uri) => uri.startsWith('content://')

export const toFileUri = (file) => `file://${file.split('/').map(encodeURIComponent).join('/')}`

function toDocumentId(authority, file) {
    const [volume, ...names] = path.relative(VOLUMES, file).split('/')
    const id = `${volume}:${names.join('/')}`
    return authority === OPAQUE_AUTHORITY ? Buffer.from(id).toString('hex') : encodeURIComponent(id)
}

export function toChildUri(folderUri, file) {
    if (!isContentUri(folderUri)) {
        return toFileUri(file)
    }
    const [, , authority, , treeId] = folderUri.split('/')
    return `content://${authority}/tree/${treeId}/document/${toDocumentId(authority, file)}`
}

/** Foundation writes accents apart from their letters. */
export const toStoredPath = (file) => (isAndroid ? file : file.normalize('NFD'))

export function toDiskPath(uri) {
    const segments = uri.replace(/\/$/, '').split('/')
    if (isContentUri(uri)) {
        const rawId = segments.at(-1)
        const id = segments[2] === OPAQUE_AUTHORITY ? Buffer.from(rawId, 'hex').toString() : decodeURIComponent(rawId)
        return path.join(VOLUMES, id.replace(':', '/'))
    }
    if (isAndroid && /[[\]|^{} ]/.test(uri)) {
        throw nativeError('java.lang.IllegalArgumentException: Illegal character in path')
    }
    return toStoredPath(decodeURIComponent(segments.slice(2).join('/')))
}

/** Gives nothing for a file that is missing or out of reach, which the phone does not tell apart. */
export function inspect(uri) {
    const file = toDiskPath(uri)
    return state.hasFolderAccess || !file.startsWith(VOLUMES) ? fs.statSync(file, { throwIfNoEntry: false }) : undefined
}

/** Makes a folder outside the app, and gives the URI that the folder picker would. */
export function makePublicFolder(name, { volume = 'primary', authority = STORAGE_AUTHORITY } = {}) {
    const folder = path.join(VOLUMES, volume, name)
    fs.mkdirSync(folder, { recursive: true })
    return isAndroid ? `content://${authority}/tree/${toDocumentId(authority, folder)}` : toFileUri(folder)
}

/** Makes a file outside the app, and gives what the file picker would. */
export function makePublicFile(name, contents) {
    const file = toStoredPath(path.join(toDiskPath(makePublicFolder('Inbox')), name))
    fs.writeFileSync(file, contents)
    const uri = isAndroid
        ? `content://${STORAGE_AUTHORITY}/document/${toDocumentId(STORAGE_AUTHORITY, file)}`
        : toFileUri(file)
    return { uri, name, size: Buffer.byteLength(contents) }
}
