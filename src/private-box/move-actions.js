import { Failure } from '../failure.js'
import { findRenamed, renameIntoFolder } from '../file/output.js'
import { isOwnRef } from '../file/ref.js'
import { BOX_FOLDER, boxFolderOf } from '../storage/places.js'
import { createBreather } from '../util/abort.js'
import { createTurns } from '../util/turns.js'

const isInBox = (ref) => ref.startsWith(`${BOX_FOLDER}/`)

/** The field that refers to a task's complete file. During a re-download that is the previous file, in `replaces`. */
const getFileField = (task) => (task.storagePath ? 'storagePath' : 'replaces')

const getFileRef = (task) => task[getFileField(task)]

const hasPublicFile = (task) => Boolean(getFileRef(task)) && !isInBox(getFileRef(task))

/** Moves files in and out. The source is removed only after the task record refers to the copy, so no kill can lose it. */
export function createMoveActions(core, { requireUnlocked }) {
    const { clock, files } = core.device
    const { download, storage } = core
    const { commit } = download
    const runSerially = createTurns()

    /** Runs `move(task)` with the task's transfer stopped and no other move in progress. */
    const runExclusively = (id, move) => runSerially(() => download.runner.whileStopped(id, move))

    /** Renames or copies the task's file into the box, and returns the changed task fields. */
    async function importFile(task, job) {
        const directory = boxFolderOf(task)
        const sourceRef = getFileRef(task)
        const toFields = ({ ref }) => ({ [getFileField(task)]: ref, publicCopy: isOwnRef(sourceRef) ? null : sourceRef })
        const [existingCopy] = await files.list(directory.ref)
        if (existingCopy && !(await files.exists(sourceRef))) {
            return toFields(existingCopy)
        }
        if (existingCopy) {
            // It is left from an interrupted move, and the source may have been edited since.
            await files.remove(directory.ref)
        }
        const file = isOwnRef(sourceRef)
            ? await files.rename(sourceRef, directory.ref, task.fileName)
            : await storage.copyFile(sourceRef, { ...job, folder: directory, name: task.fileName })
        return toFields(file)
    }

    /** Returns whether the file is gone. On a missing card `exists` is false, but `remove` rejects. */
    async function tryRemoveFile(ref) {
        try {
            await files.remove(ref)
            return !(await files.exists(ref))
        } catch {
            return false
        }
    }

    async function removePublicCopy({ id, publicCopy }) {
        const isRemoved = await tryRemoveFile(publicCopy)
        await commit(id, { publicCopy: null, isPublicCopyLeft: !isRemoved })
        if (!isRemoved) {
            throw new Failure('public-copy-left')
        }
    }

    /** Moves the file of a task that is marked private into the box. If that fails, the task becomes public again. */
    async function completeImport(task, job) {
        const { id } = task
        if (task.isPrivate && hasPublicFile(task)) {
            const fields = await importFile(task, job).catch(async (error) => {
                await commit(id, { isPrivate: false })
                throw error
            })
            await commit(id, fields)
        }
        if (!download.get(id)) {
            // The task was deleted during the copy.
            await files.remove(boxFolderOf(task).ref)
        } else if (download.get(id).publicCopy) {
            await removePublicCopy(download.get(id))
        }
    }

    /** Throws if the partial file that an unfinished task has in a public directory cannot be moved to private storage. */
    async function checkPartialOutput({ output, volume }) {
        if (!output?.ref) {
            return
        }
        if (!(await files.exists(output.folder))) {
            throw new Failure(volume === 'sd' ? 'storage-unavailable' : 'storage-error')
        }
        await storage.requireFreeSpace((await files.size(output.ref)) ?? 0)
    }

    async function importTask(task, job) {
        await checkPartialOutput(task)
        await storage.removeShareCopies()
        // Before the task is marked private, so that one save stores both changes.
        await core.browser.forgetVisits(task.id)
        await download.redirect(task.id, { isPrivate: true })
        await completeImport(download.get(task.id) ?? task, job)
    }

    /** Makes the task public. `file` is its exported file, or null if it has none yet. */
    function commitExport(task, directory, file) {
        return commit(task.id, {
            isPrivate: false,
            isPublicCopyLeft: false,
            pendingExport: null,
            folder: { ...directory },
            volume: directory.volume,
            ...(file && { [getFileField(task)]: file.ref }),
            ...(file && task.storagePath && { fileName: file.name }),
        })
    }

    /** Renames or copies the task's file into `directory`. `pendingExport` lets start-up find the result after a kill. */
    async function exportFile(task, directory, job) {
        const { id, fileName: name } = task
        const ref = getFileRef(task)
        const onOutput = (output) =>
            download.update(id, { pendingExport: output && { output, directory: { ...directory } } })
        function saveOutput(output) {
            onOutput(output)
            return core.save()
        }
        try {
            return await (isOwnRef(directory.ref)
                ? renameIntoFolder({ files, ref, folder: directory.ref, name, saveOutput })
                : storage.copyFile(ref, { ...job, folder: directory, name, onOutput }))
        } catch (error) {
            onOutput(null)
            throw error
        }
    }

    async function exportTask(task, directory, job) {
        const file = getFileRef(task) ? await exportFile(task, directory, job) : null
        await commitExport(task, directory, file)
        if (file) {
            await files.remove(boxFolderOf(task).ref)
        }
    }

    async function recoverExport(task) {
        const { output, directory } = task.pendingExport
        const copiedBytes = output.ref ? await files.size(output.ref) : null
        const isCopied = copiedBytes !== null && copiedBytes === (await files.size(getFileRef(task)))
        const file = isCopied ? output : await findRenamed(files, output)
        await (file ? commitExport(task, directory, file) : commit(task.id, { pendingExport: null }))
    }

    async function recoverBoxDirectory({ ref, name: id }) {
        const task = download.get(id)
        if (task && (task.isPrivate || isInBox(getFileRef(task) ?? ''))) {
            return
        }
        const [file] = await files.list(ref)
        await (file && !task ? download.adoptFile(file, { id, isPrivate: true }) : files.remove(ref))
    }

    return {
        /** Needs no PIN, because it reveals nothing. A failed task does not stop the others; the first error is thrown. */
        async moveIn(ids, job) {
            const yieldToUi = createBreather(clock, job?.signal)
            const errors = []
            for (const id of ids) {
                await yieldToUi()
                await runExclusively(id, (task) => importTask(task, job)).catch((error) => errors.push(error))
            }
            if (errors.length > 0) {
                throw errors[0]
            }
        },

        /** Checks the lock now and returns the export function, because the directory picker relocks the box. */
        allowExport(id) {
            requireUnlocked()
            return (directory, job) => runExclusively(id, (task) => task.isPrivate && exportTask(task, directory, job))
        },

        /** Completes the moves that a kill interrupted, and creates a task for any file in the box that has none. */
        async recover() {
            // A step that fails is retried at the next start.
            const ignoreError = () => {}
            for (const task of download.list().filter(({ pendingExport }) => pendingExport)) {
                await recoverExport(task).catch(ignoreError)
            }
            for (const directory of await files.list(BOX_FOLDER)) {
                await recoverBoxDirectory(directory).catch(ignoreError)
            }
            const isPartlyImported = (task) => task.isPrivate && (task.publicCopy || hasPublicFile(task))
            for (const { id } of download.list().filter(isPartlyImported)) {
                // Copying may take minutes, so start-up does not await it. The task record shows the result.
                runExclusively(id, completeImport).catch(ignoreError)
            }
        },
    }
}
