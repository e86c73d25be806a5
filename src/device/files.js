import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { Failure } from '../failure.js'
import { isOwnRef } from '../file/ref.js'
import { createDocument, listDocuments, treeOf } from './documents.js'
import { withStorageFailures } from './native-error.js'
import { isAndroid } from './platform.js'
import { isDocumentUri, isRoot, joinUri, lastSegmentOf, requireOwn, toUri } from './uri.js'

/** Whether the picked folder that holds `ref` is gone, as when its card is out or its access has ended. */
function isOutOfReach(ref) {
    if (isOwnRef(ref)) {
        return false
    }
    const folderUri = isDocumentUri(ref) ? treeOf(ref) : ref.replace(/[^/]+$/, '')
    return Boolean(folderUri) && !new Directory(folderUri).exists
}

/** Checks first, because Android creates a missing file when it opens one for writing. */
export function findFile(ref) {
    const file = new File(toUri(ref))
    if (!file.exists) {
        throw new Failure(isOutOfReach(ref) ? 'storage-error' : 'file-missing')
    }
    return file
}

const findFileOrFolder = (uri) => [new File(uri), new Directory(uri)].find((entry) => entry.exists)

function openFolder(folder) {
    const directory = new Directory(toUri(folder))
    if (!isOwnRef(folder) && !directory.exists) {
        throw new Failure('storage-error')
    }
    return directory
}

const entryIn = (folder, name) => ({ ref: isOwnRef(folder) ? `${folder}/${name}` : joinUri(folder, name), name })

/** Checks first, because iOS deletes a folder to make way for a file of its name. */
function claimName(folder, name) {
    const uri = joinUri(toUri(folder), name)
    openFolder(folder).create({ intermediates: true, idempotent: true })
    if (findFileOrFolder(uri)) {
        throw new Failure('name-taken')
    }
    return new File(uri)
}

/** Numbers a taken name, so that a folder picked on iOS acts like one picked on Android. */
function toFreeName(folderUri, name) {
    let freeName = name
    for (let number = 1; findFileOrFolder(joinUri(folderUri, freeName)); number++) {
        freeName = name.replace(/(\.[^.]+)?$/, ` (${number})$1`)
    }
    return freeName
}

function withHandle(file, mode, job) {
    const handle = file.open(mode)
    try {
        return job(handle)
    } finally {
        handle.close()
    }
}

function readBlock(file, offset, length) {
    return withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset
        return handle.readBytes(length)
    })
}

export const files = withStorageFailures({
    exists: (ref) => isRoot(ref) || Boolean(findFileOrFolder(toUri(ref))),

    size: (ref) => new File(toUri(ref)).size ?? null,

    list(folder) {
        const directory = openFolder(folder)
        if (isDocumentUri(folder)) {
            return listDocuments(directory)
        }
        const names = directory.exists ? directory.list().map(({ uri }) => lastSegmentOf(uri)) : []
        // iOS stores an accent apart from its letter, and finds the file under either spelling.
        return names.map((name) => entryIn(folder, isAndroid ? name : name.normalize('NFC')))
    },

    create(folder, wantedName) {
        if (isDocumentUri(folder)) {
            return createDocument(openFolder(folder), wantedName)
        }
        const name = isOwnRef(folder) ? wantedName : toFreeName(folder, wantedName)
        const file = claimName(folder, name)
        file.create()
        // On iOS, Expo does not report a creation that failed.
        if (!file.exists) {
            throw new Failure('storage-error')
        }
        return entryIn(folder, name)
    },

    append(ref, bytes) {
        const file = findFile(ref)
        // A document's handle can close in mid-write, and on iOS `write` crashes when the disk is full.
        if (isDocumentUri(ref)) {
            file.write(bytes, { append: true })
            return
        }
        withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes))
    },

    read(ref, offset, length) {
        const file = findFile(ref)
        try {
            return readBlock(file, offset, length)
        } catch (error) {
            if (!isDocumentUri(ref)) {
                throw error
            }
            // Expo lets go of a document's descriptor, so a garbage collection can close it in mid-read.
            return readBlock(file, offset, length)
        }
    },

    writeAt(ref, offset, bytes) {
        requireOwn(ref)
        withHandle(findFile(ref), FileMode.ReadWrite, (handle) => {
            handle.offset = offset
            handle.writeBytes(bytes)
        })
    },

    rename(ref, folder, name) {
        requireOwn(ref, folder)
        // The roots share a volume, so this is instant, and no other call can take the name in between.
        findFile(ref).moveSync(claimName(folder, name))
        return entryIn(folder, name)
    },

    remove(ref) {
        const entry = findFileOrFolder(toUri(ref))
        if (!entry && isOutOfReach(ref)) {
            throw new Failure('storage-error')
        }
        entry?.delete()
    },

    freeBytes: () => Paths.availableDiskSpace,
})
