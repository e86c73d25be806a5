import { KIB } from '../constant.js'
import { Failure } from '../failure.js'
import { cleanName } from '../file/names.js'
import { lengthOf } from '../file/spans.js'
import { readFields } from '../input/fields.js'
import { parseHash } from '../input/hash.js'
import { createBreather, unlessAborted } from '../util/abort.js'
import { planPartJoin, readPartName } from './part-sequence.js'

const COMPARED_BYTES = 16 * KIB

export function createTools(core) {
    const { clock, files, crypto, pickers } = core.device

    async function confirmOverlap(overlap) {
        const read = ({ ref, start }) => files.read(ref, overlap.start - start, Math.min(COMPARED_BYTES, lengthOf(overlap)))
        const [ours, theirs] = [await read(overlap.earlier), await read(overlap.part)]
        if (ours.some((byte, index) => byte !== theirs[index])) {
            throw new Failure('portions-differ', { name: overlap.part.name })
        }
    }

    /** Adds each file's `size`. Every call blocks the JS thread, and a set may have thousands of parts. */
    async function measureFiles(entries, signal) {
        const yieldToUi = createBreather(clock, signal)
        const measuredFiles = []
        for (const entry of entries) {
            await yieldToUi()
            measuredFiles.push({ ...entry, size: await core.storage.measure(entry.ref) })
        }
        return measuredFiles
    }

    /** A part that was still being written when the plan was made would be truncated without an error. */
    async function checkPartSizes(parts, signal) {
        const changedPart = (await measureFiles(parts, signal)).find((part) => part.size !== lengthOf(part))
        if (changedPart) {
            throw new Failure(changedPart.size < lengthOf(changedPart) ? 'join-gap' : 'join-length')
        }
    }

    return {
        measure: measureFiles,

        /** The join plan for the set that a part belongs to. A picked file gives no access to the others, so its folder is asked for. */
        async planParts({ name, folder: knownFolder }, mayAskForFolder) {
            if (!readPartName(name)) {
                throw new Failure('not-a-part')
            }
            const folder = knownFolder ?? ((await mayAskForFolder()) && (await pickers.folder()))
            if (!folder) {
                throw new Failure('cancelled')
            }
            const isKin = (file) => readPartName(file.name)?.wholeName === readPartName(name).wholeName
            const parts = (await files.list(folder.ref)).filter(isKin)
            if (!parts.some((file) => file.name === name)) {
                throw new Failure('parts-elsewhere', { name })
            }
            return planPartJoin(await measureFiles(parts))
        },

        /** Carries out a plan from either joiner, and gives the new file. The parts are left as they are. */
        async join({ parts, whole, name, problem, overlaps = [] }, job) {
            if (problem) {
                throw new Failure(problem.code, problem.details)
            }
            await checkPartSizes(parts, job.signal)
            for (const overlap of overlaps) {
                await confirmOverlap(overlap)
            }
            async function onWritten(file) {
                // A file in the app directory is reachable only through its task.
                await core.download.adoptFile(file, { folder: job.folder })
                await core.save()
            }
            const file = await core.storage.writeFile({ ...job, parts, whole, name: cleanName(name), onWritten })
            return { ...file, size: lengthOf(whole) }
        },

        /** An expected value's length picks the algorithm. `isMatch` is null without one. */
        async checkHash({ ref, algorithm: chosen, expected: text = '' }, signal) {
            const { expected } = readFields({ expected: () => parseHash(text) })
            const algorithm = expected?.algorithm ?? chosen
            const hash = await unlessAborted(crypto.hashFile(ref, algorithm), signal)
            return { algorithm, hash, expectedHash: expected?.hash, isMatch: expected && expected.hash === hash }
        },
    }
}
