import { Failure } from '../failure.js'
import { deliverFile } from '../file/deliver.js'
import { typeOfName } from '../file/names.js'
import { discardOutput, removeUnrecorded } from '../file/output.js'
import { CACHE_ROOT, isOwnRef, PRIVATE_ROOT } from '../file/ref.js'
import { lengthOf } from '../file/spans.js'
import { createId } from '../util/id.js'

const WORK_FOLDER = `${PRIVATE_ROOT}/work`
const SHARE_FOLDER = { ref: `${CACHE_ROOT}/share`, volume: 'internal' }

export function createFileActions(core, { saved }) {
    const { device } = core
    const { files, sharing } = device

    async function measure(ref) {
        const sizeBytes = ref && (await files.size(ref))
        if (sizeBytes === null) {
            throw new Failure('file-missing')
        }
        return sizeBytes
    }

    /** Joins parts into a new file in a place. The parts stay as they are, and a failure or a kill leaves no half file. */
    async function writeFile({ folder, ...options }) {
        const { whole } = options
        const missingBytes = folder.volume === 'sd' ? 0 : lengthOf(whole) - (await files.freeBytes())
        if (missingBytes > 0) {
            throw new Failure('no-room', { neededBytes: missingBytes })
        }
        const id = createId(device.clock)
        const workFolder = `${WORK_FOLDER}/${id}`
        function saveOutput(output) {
            saved.outputs[id] = output
            return core.save()
        }
        try {
            return await deliverFile({ ...options, device, folder: folder.ref, workFolder, saveOutput })
        } catch (error) {
            await discardOutput(files, saved.outputs[id])
            throw error
        } finally {
            delete saved.outputs[id]
            await files.remove(workFolder)
            await core.save()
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

        async removeLeftovers() {
            for (const [id, output] of Object.entries(saved.outputs)) {
                await discardOutput(files, await removeUnrecorded(files, output))
                delete saved.outputs[id]
            }
            await files.remove(WORK_FOLDER)
            await removeShareCopies()
        },
    }
}
