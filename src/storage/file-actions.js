import { Failure } from '../failure.js'
import { deliverFile } from '../file/deliver.js'
import { typeOfName } from '../file/names.js'
import { CACHE_ROOT, isOwnRef, PRIVATE_ROOT } from '../file/ref.js'
import { lengthOf } from '../file/spans.js'
import { createId } from '../util/id.js'
import { createTurns } from '../util/turns.js'
import { recoverOutput } from './output-recovery.js'

const WORK_FOLDER = `${PRIVATE_ROOT}/work`
const SHARE_FOLDER = { ref: `${CACHE_ROOT}/share`, volume: 'internal' }

export function createFileActions(core, { saved }) {
    const { device } = core
    const { files, sharing } = device
    const activeOutputIds = new Set()
    const runSerially = createTurns()

    async function measure(ref) {
        const sizeBytes = ref && (await files.size(ref))
        if (sizeBytes === null) {
            throw new Failure('file-missing')
        }
        return sizeBytes
    }

    /** Resolves to null for the volume 'sd' when no card is mounted. */
    const getFreeBytes = (volume) => (volume === 'sd' ? device.sdCard.getFreeBytes() : files.freeBytes())

    /** Throws if `volume` reports fewer than `byteCount` free bytes. A USB drive counts as 'sd' and reports nothing. */
    async function requireFreeSpace(byteCount, volume = 'internal') {
        const neededBytes = byteCount - ((await getFreeBytes(volume)) ?? Infinity)
        if (neededBytes > 0) {
            throw new Failure('no-room', { neededBytes })
        }
    }

    async function requireCard(directory) {
        if (directory.volume === 'sd' && !(await files.exists(directory.ref))) {
            throw new Failure('storage-unavailable')
        }
    }

    /** Removes the partial files of writes that have ended. One that cannot be removed now keeps its record. */
    const removePartialOutputs = () =>
        runSerially(async () => {
            for (const id of Object.keys(saved.outputs).filter((outputId) => !activeOutputIds.has(outputId))) {
                if (await recoverOutput(core, saved.outputs[id]).catch(() => false)) {
                    delete saved.outputs[id]
                }
            }
        })

    /**
     * Joins `parts` into a new file in the directory `folder`. The parts are not modified, and a failure or a kill leaves no
     * partial file. `onOutput(record)` is called before each output record is saved, and `onWritten(file)` before the
     * last one is deleted.
     */
    async function writeFile({ folder: directory, onOutput, onWritten, ...options }) {
        const sizeBytes = lengthOf(options.whole)
        await removePartialOutputs()
        await requireCard(directory)
        await requireFreeSpace(sizeBytes, directory.volume)
        const id = createId(device.clock)
        const workFolder = `${WORK_FOLDER}/${id}`
        function saveOutput(output) {
            saved.outputs[id] = output && { ...output, sizeBytes }
            onOutput?.(output)
            return core.save()
        }
        activeOutputIds.add(id)
        try {
            const file = await deliverFile({ ...options, device, folder: directory.ref, workFolder, saveOutput })
            await onWritten?.(file)
            delete saved.outputs[id]
            return file
        } catch (error) {
            await requireCard(directory)
            throw error
        } finally {
            activeOutputIds.delete(id)
            await removePartialOutputs()
            // Both are retried later, so neither may replace the result of the write.
            await Promise.allSettled([files.remove(workFolder), core.save()])
        }
    }

    async function copyFile(ref, options) {
        const whole = { start: 0, end: await measure(ref) }
        return writeFile({ ...options, parts: [{ ref, ...whole }], whole })
    }

    const removeShareCopies = () => files.remove(SHARE_FOLDER.ref)

    return {
        measure,
        writeFile,
        copyFile,
        getFreeBytes,
        requireFreeSpace,
        isWriting: () => activeOutputIds.size > 0,
        removePartialOutputs,
        removeShareCopies,

        async open({ ref, name }) {
            await measure(ref)
            await sharing.open(ref, typeOfName(name))
        },

        /** The share sheet takes only the app's own files, so one in a picked folder is copied. Gives the function that shows it. */
        async prepareShare({ ref, name }, job) {
            await measure(ref)
            await removeShareCopies()
            const file = isOwnRef(ref) ? { ref } : await copyFile(ref, { ...job, folder: SHARE_FOLDER, name })
            return () => sharing.share(file.ref, typeOfName(name))
        },

        /** What cannot be removed now is retried at the next start. */
        async removeTemporaryFiles() {
            await removePartialOutputs()
            await Promise.allSettled([files.remove(WORK_FOLDER), removeShareCopies()])
        },
    }
}
