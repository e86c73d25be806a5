import { appendChecked, OWN_BLOCK_BYTES, PICKED_BLOCK_BYTES } from '../file/joiner.js'
import { isOwnRef, PRIVATE_ROOT } from '../file/ref.js'

// A piece is a temp file that only grows, named by its first byte: `{ ref, start, end }`. Progress is the length of these
// files, so no saved counter can be ahead of the disk.

export const PIECES_FOLDER = `${PRIVATE_ROOT}/pieces`

export const taskFolder = (task) => `${PIECES_FOLDER}/${task.id}`

/** Each version of the remote file has its own folder, so a restart can never count old bytes. */
export const versionFolder = (task) => `${taskFolder(task)}/${task.remote.versionId}`

/** A task's pieces on disk. An output begun in a picked folder comes first, as one of them. */
export async function loadPieces(files, task) {
    if (!task.remote) {
        return []
    }
    const found = (await files.list(versionFolder(task))).map(({ ref, name }) => ({ ref, start: Number(name) }))
    const output = task.output?.ref ? [{ ref: task.output.ref, start: task.rangeStart }] : []
    const pieces = []
    for (const { ref, start } of [...output, ...found]) {
        const size = await files.size(ref)
        if (size === 0 && isOwnRef(ref)) {
            await files.remove(ref)
        } else if (size !== null && Number.isInteger(start)) {
            pieces.push({ ref, start, end: start + size })
        }
    }
    return pieces
}

/**
 * Batches the network's small arrays into large appends to the file that `opening` resolves to. Nothing is written after
 * a failed write, so the file is always a true prefix. The first append is `firstBlockFraction` of a full block.
 */
export function createAppender({ files, opening, isPicked = false, sizeBytes = 0, firstBlockFraction = 1, onError }) {
    const blockBytes = isPicked ? PICKED_BLOCK_BYTES : OWN_BLOCK_BYTES
    let writing = opening
    let block = null
    let spareBlock = null
    let filledBytes = 0
    let flushAtBytes = blockBytes * firstBlockFraction
    writing.catch(onError)

    function flush() {
        const full = block
        const bytes = full.subarray(0, filledBytes)
        const sizeAfter = (sizeBytes += filledBytes)
        block = null
        filledBytes = 0
        flushAtBytes = blockBytes
        writing = writing.then(async (ref) => {
            await appendChecked(files, ref, bytes, sizeAfter)
            spareBlock = full
            return ref
        })
        writing.catch(onError)
    }

    function write(bytes) {
        if (block === null) {
            block = spareBlock ?? new Uint8Array(blockBytes)
            spareBlock = null
        }
        const freeBytes = flushAtBytes - filledBytes
        if (bytes.length < freeBytes) {
            block.set(bytes, filledBytes)
            filledBytes += bytes.length
            return
        }
        block.set(bytes.subarray(0, freeBytes), filledBytes)
        filledBytes = flushAtBytes
        flush()
        if (bytes.length > freeBytes) {
            write(bytes.subarray(freeBytes))
        }
    }

    function close() {
        if (filledBytes > 0) {
            flush()
        }
        return writing
    }

    return { write, close }
}
