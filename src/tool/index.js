import { KIB } from '../constant.js'
import { Failure } from '../failure.js'
import { cleanName } from '../file/names.js'
import { lengthOf } from '../file/spans.js'
import { readFields } from '../input/fields.js'
import { parseHash } from '../input/hash.js'
import { unlessAborted } from '../util/abort.js'
import { planPartJoin, readPartName } from './part-sequence.js'

const COMPARED_BYTES = 16 * KIB

export function createTools(core) {
    const { files, crypto } = core.device

    async function confirmOverlap(overlap) {
        const read = ({ ref, start }) => files.read(ref, overlap.start - start, Math.min(COMPARED_BYTES, lengthOf(overlap)))
        const [ours, theirs] = [await read(overlap.earlier), await read(overlap.part)]
        if (ours.some((byte, index) => byte !== theirs[index])) {
            throw new Failure('portions-differ', { name: overlap.part.name })
        }
    }

    return {
        /** The join plan for the part called `name`, from the files, `{ ref, name }`, that lie beside it. */
        async planParts(name, siblings) {
            const own = siblings.filter((file) => readPartName(file.name)?.wholeName === readPartName(name).wholeName)
            if (!own.some((file) => file.name === name)) {
                throw new Failure('parts-elsewhere', { name })
            }
            return planPartJoin(await Promise.all(own.map(async (file) => ({ ...file, size: await files.size(file.ref) }))))
        },

        listFolder: (folder) => files.list(folder.ref),

        /** Carries out a plan from either joiner, and gives the new file. The parts are left as they are. */
        async join({ parts, whole, name, problem, overlaps = [] }, job) {
            if (problem) {
                throw new Failure(problem.code, problem.details)
            }
            for (const overlap of overlaps) {
                await confirmOverlap(overlap)
            }
            return {
                ...(await core.storage.writeFile({ ...job, parts, whole, name: cleanName(name) })),
                size: lengthOf(whole),
            }
        },

        /** An expected value's length picks the algorithm. `isMatch` is null without one. */
        async checkHash({ ref, algorithm: chosen, expected: text = '' }, signal) {
            const { expected } = readFields({ expected: () => parseHash(text) })
            const algorithm = expected?.algorithm ?? chosen
            const hash = await unlessAborted(crypto.hashFile(ref, algorithm), signal)
            return { algorithm, hash, isMatch: expected && expected.hash === hash }
        },
    }
}
