import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import path from 'node:path'
import { Failure } from '../../src/failure.js'

const FAILURE_CODES = {
    ENOSPC: 'disk-full',
    EDQUOT: 'disk-full',
    EFBIG: 'file-too-large',
    EEXIST: 'name-taken',
    ENOENT: 'file-missing',
}

/** Gives the function that turns a ref into a path, and refuses any ref that would leave its root. */
export function createPathFinder(roots) {
    return (ref) => {
        const [root, ...names] = ref.split('/')
        if (!Object.hasOwn(roots, root) || names.some((name) => ['', '.', '..'].includes(name) || name.includes('\\'))) {
            throw new Failure('storage-error')
        }
        return path.join(roots[root], ...names)
    }
}

export function withFileFailures(calls) {
    const translate =
        (call) =>
        async (...args) => {
            try {
                return await call(...args)
            } catch (error) {
                throw error instanceof Failure ? error : new Failure(FAILURE_CODES[error.code] ?? 'storage-error')
            }
        }
    return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, translate(call)]))
}

function withOpenFile(file, flags, job) {
    const descriptor = fs.openSync(file, flags)
    try {
        return job(descriptor)
    } finally {
        fs.closeSync(descriptor)
    }
}

function moveFile(source, target) {
    try {
        fs.renameSync(source, target)
    } catch (error) {
        if (error.code !== 'EXDEV') {
            throw error
        }
        // The roots share a volume on the phone, but --out and --data need not.
        const arriving = path.join(path.dirname(target), '.tributary-arriving')
        try {
            fs.copyFileSync(source, arriving)
            fs.renameSync(arriving, target)
        } finally {
            fs.rmSync(arriving, { force: true })
        }
        fs.rmSync(source)
    }
}

/** The device's files in real folders. Calls block, as they do on the phone. */
export function createNodeDisk(pathOf) {
    function prepare(folder, name) {
        const ref = `${folder}/${name}`
        const file = pathOf(ref)
        fs.mkdirSync(pathOf(folder), { recursive: true })
        if (fs.existsSync(file)) {
            throw new Failure('name-taken')
        }
        return { ref, name }
    }

    return withFileFailures({
        exists: (ref) => fs.existsSync(pathOf(ref)),
        size: (ref) => fs.statSync(pathOf(ref), { throwIfNoEntry: false })?.size ?? null,
        list: (folder) =>
            (fs.existsSync(pathOf(folder)) ? fs.readdirSync(pathOf(folder)) : []).map((name) => ({
                ref: `${folder}/${name}`,
                name,
            })),
        create(folder, name) {
            const file = prepare(folder, name)
            fs.writeFileSync(pathOf(file.ref), '', { flag: 'wx' })
            return file
        },
        append: (ref, bytes) =>
            withOpenFile(pathOf(ref), fs.constants.O_WRONLY | fs.constants.O_APPEND, (descriptor) =>
                fs.writeFileSync(descriptor, bytes),
            ),
        read: (ref, offset, length, buffer) =>
            withOpenFile(pathOf(ref), 'r', (descriptor) => {
                const bytes = buffer ?? new Uint8Array(Buffer.allocUnsafeSlow(length).buffer)
                return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset))
            }),
        writeAt: (ref, offset, bytes) =>
            withOpenFile(pathOf(ref), 'r+', (descriptor) => void fs.writeSync(descriptor, bytes, 0, bytes.length, offset)),
        rename(ref, folder, name) {
            const file = prepare(folder, name)
            moveFile(pathOf(ref), pathOf(file.ref))
            return file
        },
        remove: (ref) => fs.rmSync(pathOf(ref), { recursive: true, force: true }),
        freeBytes() {
            const { bavail, bsize } = fs.statfsSync(pathOf('private'))
            return bavail * bsize
        },
    })
}
