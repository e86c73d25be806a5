import { Paths } from 'expo-file-system'
import { Failure } from '../failure.js'
import { APP_ROOT, CACHE_ROOT, isOwnRef, PRIVATE_ROOT } from '../file/ref.js'
import { isAndroid } from './platform.js'

export const withoutEndSlash = (uri) => uri.replace(/\/$/, '')

const DOCUMENTS = withoutEndSlash(Paths.document.uri)

// iOS shows the whole of Documents in the Files app, so private files live beside it.
const APPLICATION_SUPPORT = DOCUMENTS.replace(/[^/]+$/, 'Library/Application%20Support')

const ROOT_URIS = new Map([
    [APP_ROOT, isAndroid ? `${DOCUMENTS}/downloads` : DOCUMENTS],
    [PRIVATE_ROOT, isAndroid ? `${DOCUMENTS}/private` : `${APPLICATION_SUPPORT}/private`],
    [CACHE_ROOT, `${withoutEndSlash(Paths.cache.uri)}/outgoing`],
])

export const isRoot = (ref) => ROOT_URIS.has(ref)

/** Android's pickers give these. Those of iOS give `file://` URIs. */
export const isDocumentUri = (uri) => uri.startsWith('content://')

/** Expo's own joining leaves `[`, `]` and `|` bare, and Android then throws. */
export function joinUri(folderUri, name) {
    if (['', '.', '..'].includes(name) || /[/\\]/.test(name)) {
        throw new Failure('storage-error')
    }
    return `${folderUri}/${encodeURIComponent(name)}`
}

export function toUri(ref) {
    if (!isOwnRef(ref)) {
        return ref
    }
    const [root, ...names] = ref.split('/')
    if (!isRoot(root)) {
        throw new Failure('storage-error')
    }
    return names.reduce(joinUri, ROOT_URIS.get(root))
}

export function requireOwn(...refs) {
    if (!refs.every(isOwnRef)) {
        throw new Failure('storage-error')
    }
}

/** The form that react-native-blob-util takes: it opens a document URI, but does not decode a file URI. */
export const toPath = (uri) => (isDocumentUri(uri) ? uri : decodeURIComponent(uri.replace(/^file:\/\//, '')))

export const lastSegmentOf = (uri) => decodeURIComponent(withoutEndSlash(uri).split('/').pop())
