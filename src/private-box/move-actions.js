import { Failure } from '../failure.js'
import { findRenamed, renameIntoFolder } from '../file/output.js'
import { isOwnRef } from '../file/ref.js'
import { APP_FOLDER, BOX_FOLDER, boxFolderOf } from '../storage/places.js'
import { stopIfAborted } from '../util/abort.js'

const isInBox = (ref) => ref.startsWith(`${BOX_FOLDER}/`)

/** Moves files in and out. A file's old copy goes only after the record points at the new one, so no kill can lose it. */
export function createMoveActions(core, { requireUnlocked }) {
    const { files } = core.device
    const { download, storage } = core
    const { commit } = download

    async function carryIn(task, job) {
        const folder = boxFolderOf(task)
        const { storagePath, fileName: name } = task
        const [arrived] = await files.list(folder.ref)
        if (isOwnRef(storagePath)) {
            const { ref } = arrived ?? (await files.rename(storagePath, folder.ref, name))
            return { storagePath: ref }
        }
        const { ref } = arrived ?? (await storage.copyFile(storagePath, { ...job, folder, name }))
        return { storagePath: ref, publicCopy: storagePath }
    }

    async function removePublicCopy(id) {
        const { publicCopy } = download.get(id)
        if (publicCopy) {
            await files.remove(publicCopy).catch(() => {})
            const isLeft = await files.exists(publicCopy)
            await commit(id, { publicCopy: null, isPublicCopyLeft: isLeft })
            if (isLeft) {
                throw new Failure('public-copy-left')
            }
        }
    }

    /** Brings the file of a task that is marked private into the box, or else puts the task back in the list. */
    async function finishMovingIn(id, job) {
        const task = download.get(id)
        if (task.storagePath && !isInBox(task.storagePath)) {
            const fields = await carryIn(task, job).catch(async (error) => {
                await commit(id, { isPrivate: false })
                throw error
            })
            await commit(id, fields)
        }
        await removePublicCopy(id)
    }

    async function finishMovingOut(id, file, folder) {
        await commit(id, {
            isPrivate: false,
            storagePath: file.ref,
            fileName: file.name,
            output: null,
            folder,
            volume: folder.volume,
        })
        await files.remove(boxFolderOf({ id }).ref)
    }

    async function carryOut(task, folder, job) {
        const { id, storagePath: ref, fileName: name } = task
        const file = isOwnRef(folder.ref)
            ? await renameIntoFolder({
                  files,
                  ref,
                  folder: folder.ref,
                  name,
                  saveOutput: (output) => commit(id, { output }),
              })
            : await storage.copyFile(ref, { ...job, folder, name })
        await finishMovingOut(id, file, folder)
    }

    async function recoverFolder({ ref, name: id }) {
        const task = download.get(id)
        const [file] = await files.list(ref)
        if (!file || task?.isPrivate === false) {
            await files.remove(ref)
        } else if (!task) {
            await download.adoptFile(file, { id, isPrivate: true })
        }
    }

    return {
        /** Needs no PIN: putting something in gives nothing away. */
        async moveIn(ids, job) {
            for (const id of ids) {
                stopIfAborted(job?.signal)
                await download.redirect(id, { isPrivate: true })
                await core.browser.forgetVisits(id)
                await storage.removeShareCopies()
                await download.runner.whileStopped(id, () => finishMovingIn(id, job))
            }
        },

        /** Checks the lock now and gives the function that exports, because choosing a folder relocks the box. */
        allowExport(id) {
            requireUnlocked()
            return (folder, job) =>
                download.runner.whileStopped(id, (task) =>
                    task.storagePath
                        ? carryOut(task, folder, job)
                        : commit(id, { isPrivate: false, folder, volume: folder.volume }),
                )
        },

        /** Finishes the moves that a kill cut short, and gives a record to any file in the box that has lost its own. */
        async recover() {
            for (const task of download.list().filter(({ isPrivate, storagePath }) => isPrivate && storagePath)) {
                const exported = await findRenamed(files, task.output)
                if (exported) {
                    await finishMovingOut(task.id, exported, APP_FOLDER)
                }
            }
            for (const folder of await files.list(BOX_FOLDER)) {
                await recoverFolder(folder)
            }
            const isHalfIn = (task) => task.isPrivate && task.storagePath && (task.publicCopy || !isInBox(task.storagePath))
            for (const { id } of download.list().filter(isHalfIn)) {
                // Copying may take minutes, so start-up does not wait. The task shows how it went.
                download.runner.whileStopped(id, () => finishMovingIn(id)).catch(() => {})
            }
        },
    }
}
