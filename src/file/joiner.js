import { KIB, LIMIT, MIB } from '../constant.js'
import { Failure } from '../failure.js'
import { createBreather } from '../util/abort.js'
import { isOwnRef } from './ref.js'
import { byStart, findGaps, lengthOf } from './spans.js'

export const OWN_BLOCK_BYTES = 256 * KIB
// Each call on a picked folder costs several round trips to its provider.
export const PICKED_BLOCK_BYTES = 4 * MIB

/** A write to a picked directory can be short without an error, which would shift every later byte. */
export async function appendChecked(files, ref, bytes, expectedSize) {
    await files.append(ref, bytes)
    const actualSize = isOwnRef(ref) ? expectedSize : await files.size(ref)
    if (actualSize === null) {
        throw new Failure('file-missing')
    }
    if (actualSize !== expectedSize) {
        const crossesFat32Limit = actualSize <= LIMIT.cardFileBytes && expectedSize > LIMIT.cardFileBytes
        throw new Failure(crossesFat32Limit ? 'file-too-large' : 'disk-full')
    }
}

/**
 * Makes the file `output` hold the span `whole`, carrying on from its length. Each part is `{ ref, start, end }`.
 * Overlaps are skipped. `onJoined(part)` is called once the output holds all of that part.
 */
export async function joinParts({ device, parts, whole, output, signal, onProgress, onJoined }) {
    const { files, clock } = device
    const breathe = createBreather(clock, signal)
    let position = whole.start + (await files.size(output))

    async function confirmLength(expectedBytes) {
        if ((await files.size(output)) !== expectedBytes) {
            throw new Failure('join-length')
        }
    }

    if (findGaps({ start: position, end: whole.end }, parts).length > 0) {
        throw new Failure('join-gap')
    }
    for (const part of parts.filter(({ ref }) => ref !== output).sort(byStart)) {
        const blockBytes = isOwnRef(output) && isOwnRef(part.ref) ? OWN_BLOCK_BYTES : PICKED_BLOCK_BYTES
        const end = Math.min(part.end, whole.end)
        const readBuffer = new Uint8Array(Math.min(blockBytes, lengthOf(part)))
        while (position < end) {
            await breathe()
            const block = await files.read(part.ref, position - part.start, Math.min(blockBytes, end - position), readBuffer)
            if (block.length === 0) {
                throw new Failure('join-gap')
            }
            position += block.length
            await appendChecked(files, output, block, position - whole.start)
            onProgress?.((position - whole.start) / lengthOf(whole))
        }
        if (onJoined && part.end <= position) {
            await confirmLength(position - whole.start)
            await onJoined(part)
        }
    }
    await confirmLength(lengthOf(whole))
}
