import { lastSegmentOf, withoutEndSlash } from './uri.js'

export const STORAGE_PROVIDER = 'content://com.android.externalstorage.documents/'

/** Android's storage provider names a document `volume:path`. Other providers use ids that say nothing, and give null. */
export function locateDocument(uri) {
    if (!uri.startsWith(STORAGE_PROVIDER)) {
        return null
    }
    const [volumeId, ...pathParts] = lastSegmentOf(uri).split(':')
    return { volumeId, path: pathParts.join(':') }
}

const nameInUri = (uri) => locateDocument(uri)?.path.split('/').pop()

export function listDocuments(directory) {
    const refs = directory.list().map(({ uri }) => withoutEndSlash(uri))
    // Only `info` gives display names, and it also measures the whole tree, so it is the last resort.
    const names = locateDocument(directory.uri) ? refs.map(nameInUri) : directory.info().files
    return refs.map((ref, index) => ({ ref, name: names.length === refs.length ? names[index] : lastSegmentOf(ref) }))
}

export function createDocument(directory, name) {
    // With any other type, the provider adds that type's extension to the name.
    const ref = directory.createFile(name, 'application/octet-stream').uri
    return { ref, name: nameInUri(ref) ?? listDocuments(directory).find((entry) => entry.ref === ref)?.name ?? name }
}

/** The URI of the picked folder that a document is in. A file that was picked by itself has none. */
export const treeOf = (uri) => /^content:\/\/[^/]+\/tree\/[^/]+/.exec(uri)?.[0]
