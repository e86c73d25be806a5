import fs from 'node:fs'
import path from 'node:path'
import { inspect, isContentUri, toChildUri, toDiskPath, toFileUri } from './disk.js'
import { CACHE_FOLDER, DOCUMENTS_FOLDER, isAndroid, nativeError, state } from './state.js'

function refuseIf(condition, message) {
    if (condition) {
        throw nativeError(message)
    }
}

class FileHandle {
    constructor(uri, mode) {
        refuseIf(isContentUri(uri) && mode === 'rw', "Unsupported file mode: 'READ_WRITE'")
        const createsMissingFile = isAndroid && mode !== 'r' && !isContentUri(uri)
        this.descriptor = fs.openSync(toDiskPath(uri), fs.constants.O_RDWR | (createsMissingFile ? fs.constants.O_CREAT : 0))
        this.offset = mode === 'wa' ? fs.fstatSync(this.descriptor).size : 0
        this.isLost = isContentUri(uri) && state.losesNextDescriptor
        state.losesNextDescriptor = false
    }

    readBytes(length) {
        refuseIf(this.isLost, "Unable to read from a file handle: 'Bad file descriptor'")
        const bytes = new Uint8Array(length)
        return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, length, this.offset))
    }

    writeBytes(bytes) {
        refuseIf(state.writeError, state.writeError)
        fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset)
    }

    close() {
        fs.closeSync(this.descriptor)
    }
}

class FileSystemPath {
    constructor(uri) {
        this.location = uri.replace(/\/$/, '')
    }

    validatePath() {
        refuseIf(!isAndroid && !this.location.startsWith('file://'), 'wrong type')
    }

    delete() {
        refuseIf(!inspect(this.uri), 'Unable to delete file or directory: it does not exist')
        fs.rmSync(toDiskPath(this.uri), { recursive: true })
    }
}

class FileSystemFile extends FileSystemPath {
    get uri() {
        return this.location
    }

    get exists() {
        return inspect(this.uri)?.isFile() ?? false
    }

    get size() {
        return inspect(this.uri)?.size ?? null
    }

    get contentUri() {
        return this.uri.replace(/^file:\/\//, 'content://FileSystemFileProvider')
    }

    create() {
        refuseIf(isContentUri(this.uri), 'File.create function does not work with SAF content:// uris')
        refuseIf(isAndroid ? inspect(this.uri) : this.exists, 'Unable to create file or directory: it already exists')
        // On iOS a folder of the same name gets this far, and is deleted.
        fs.rmSync(toDiskPath(this.uri), { recursive: true, force: true })
        fs.writeFileSync(toDiskPath(this.uri), '')
    }

    write(bytes, { append } = {}) {
        if (!this.exists) {
            this.create()
        }
        refuseIf(state.writeError, isAndroid ? state.writeError : 'NSFileHandleOperationException ended the app')
        fs.writeFileSync(toDiskPath(this.uri), bytes, { flag: append ? 'a' : 'w' })
    }

    open(mode) {
        return new FileHandle(this.uri, mode)
    }

    moveSync(target) {
        refuseIf(inspect(target.uri), 'Destination already exists')
        fs.renameSync(toDiskPath(this.uri), toDiskPath(target.uri))
        this.location = target.uri
    }
}

class FileSystemDirectory extends FileSystemPath {
    get uri() {
        return `${this.location}/`
    }

    get exists() {
        return inspect(this.uri)?.isDirectory() ?? false
    }

    create({ intermediates, idempotent } = {}) {
        refuseIf(isContentUri(this.uri), 'Directory.create function does not work with SAF content:// uris')
        refuseIf(this.exists && !idempotent, 'Unable to create file or directory: it already exists')
        fs.mkdirSync(toDiskPath(this.uri), { recursive: intermediates })
    }

    /** The storage provider makes a name fit FAT, adds the extension of the type, and numbers a name that is taken. */
    createFile(name, mimeType) {
        const extension = mimeType === 'application/octet-stream' ? '' : '.txt'
        const wanted = path.join(toDiskPath(this.uri), name.replace(/["*:<>?|]/g, '_') + extension)
        let file = wanted
        for (let number = 1; fs.existsSync(file); number++) {
            file = `${wanted} (${number})`
        }
        fs.writeFileSync(file, '')
        return new FileSystemFile(toChildUri(this.uri, file))
    }

    info() {
        return { files: isAndroid && !this.exists ? [] : [...fs.readdirSync(toDiskPath(this.uri))] }
    }

    listAsRecords() {
        return this.info().files.map((name) => {
            const uri = toChildUri(this.uri, path.join(toDiskPath(this.uri), name))
            return inspect(uri).isDirectory() ? { isDirectory: true, uri: `${uri}/` } : { isDirectory: false, uri }
        })
    }
}

export const FileSystem = {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: `${toFileUri(DOCUMENTS_FOLDER)}/`,
    cacheDirectory: `${toFileUri(CACHE_FOLDER)}/`,
    availableDiskSpace: 64e9,
    async pickDirectoryAsync(initialUri) {
        state.pickerStart = initialUri && inspect(initialUri) ? toDiskPath(initialUri) : null
        if (!state.folderToPick) {
            throw nativeError('Cancelled by the user', isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED')
        }
        return new FileSystemDirectory(state.folderToPick)
    },
}

export const ExpoDocumentPicker = {
    async getDocumentAsync({ multiple, copyToCacheDirectory }) {
        refuseIf(copyToCacheDirectory, 'The phone would copy every picked file here.')
        return { canceled: !state.filesToPick, assets: state.filesToPick?.slice(0, multiple ? Infinity : 1) ?? null }
    },
}
