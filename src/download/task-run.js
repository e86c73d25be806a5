import { runTransfer } from '../transfer/index.js'
import { taskFolder } from '../transfer/pieces.js'
import { unlessAborted } from '../util/abort.js'

export async function checkHash({ crypto }, { storagePath, hashAlgo, expectedHash }, signal) {
    const actualHash = await unlessAborted(crypto.hashFile(storagePath, hashAlgo ?? 'sha256'), signal)
    return { actualHash, hashResult: expectedHash && (actualHash === expectedHash ? 'match' : 'mismatch') }
}

/** Fetches a task's file, checks its hash, and marks it completed. After a kill it takes up at the step it had reached. */
export async function runTask({ core, tasks, secrets }, id, options) {
    const { device } = core
    const task = () => tasks.get(id)
    const update = (fields) => tasks.update(id, fields)
    const finished = () => ({
        state: 'completed',
        pauseReason: null,
        waitingFor: null,
        completedAt: new Date(device.clock.now()).toISOString(),
    })

    function commit(fields) {
        // An output in a picked directory has its final path from the start.
        if (fields.output?.ref) {
            takeOverPath(fields.output.ref)
        }
        return tasks.commit(id, fields)
    }

    async function removeReplacedFile() {
        const { replaces } = task()
        if (replaces) {
            await device.files.remove(replaces).catch(() => {})
            await commit({ replaces: null })
        }
    }

    /** The expected hash can be edited while the file is being hashed, which invalidates the result. */
    async function verifyHash() {
        const { expectedHash } = task()
        const result = expectedHash && (await checkHash(device, task(), options.signal))
        return task().expectedHash === expectedHash ? result : verifyHash()
    }

    async function fetchInto(folder) {
        try {
            const request = await secrets.load(task())
            return await runTransfer({
                ...options,
                ...request,
                device,
                folder,
                task,
                update,
                commit,
                onWhole: removeReplacedFile,
            })
        } catch (error) {
            // A card that was pulled out, or access that was revoked, explains a storage error better than it does itself.
            const currentFolder = await core.storage.resolveFolder(task())
            return currentFolder.ref === folder.ref ? Promise.reject(error) : fetchInto(currentFolder)
        }
    }

    /** The name was free, so an older task that points at it has lost its file and must not delete this one. */
    function takeOverPath(ref) {
        for (const other of tasks.list()) {
            if (other.storagePath === ref || other.replaces === ref) {
                tasks.update(other.id, other.replaces === ref ? { replaces: null } : { storagePath: null })
            }
        }
    }

    if (!task().storagePath) {
        const { ref, name } = await fetchInto(await core.storage.resolveFolder(task()))
        const downloadedBytes = await device.files.size(ref)
        Object.assign(options.live, { pieces: null, segments: null, step: null })
        takeOverPath(ref)
        await commit({
            storagePath: ref,
            fileName: name,
            downloadedBytes,
            chunks: [],
            output: null,
            isFetched: true,
            ...(task().isStream && { totalBytes: downloadedBytes, segments: null }),
            ...(!task().expectedHash && finished()),
        })
        await device.files.remove(taskFolder(task())).catch(() => {})
    }
    if (task().state !== 'completed' && !options.signal.aborted) {
        update({ state: 'verifying' })
        update({ ...(await verifyHash()), ...finished() })
    }
}
