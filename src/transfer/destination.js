import { MIB } from '../constant.js'
import { joinParts } from '../file/joiner.js'
import { openPickedOutput } from '../file/output.js'
import { isOwnRef } from '../file/ref.js'
import { findGaps, lengthOf } from '../file/spans.js'
import { wantedSpan } from './chunk-plan.js'
import { loadPieces, versionFolder } from './pieces.js'

// Leaves room for the other running tasks and for the rest of the phone.
const SHARE_OF_FREE_SPACE = 1 / 8

export function outputOptions(transfer) {
    const { device, folder, signal } = transfer
    const { fileName, output } = transfer.task()
    const saveOutput = (record) => transfer.commit({ output: record })
    return { device, files: device.files, folder: folder.ref, name: fileName, output, saveOutput, signal }
}

/** Takes an output that was begun in another folder back among the pieces, and forgets one that is gone. */
export async function recallOutput(transfer) {
    const { device, folder, signal } = transfer
    const { files } = device
    const task = transfer.task()
    const sizeBytes = task.output?.ref ? await files.size(task.output.ref) : null
    if (!task.output || (sizeBytes !== null && task.output.folder === folder.ref)) {
        return
    }
    if (sizeBytes > 0 && !task.isStream) {
        const whole = { start: task.rangeStart, end: task.rangeStart + sizeBytes }
        const piece = `${versionFolder(task)}/${whole.start}`
        if (!(await files.exists(piece))) {
            await files.create(versionFolder(task), String(whole.start))
        }
        if ((await files.size(piece)) < sizeBytes) {
            await joinParts({ device, parts: [{ ref: task.output.ref, ...whole }], whole, output: piece, signal })
        }
    }
    if (sizeBytes !== null) {
        await files.remove(task.output.ref)
    }
    await transfer.commit({ output: null })
}

/**
 * The pieces held, and the span to fetch next. That is everything, unless the file is bound for a card and too large for
 * internal storage: then it goes over in windows, and the output on the card is the first piece.
 */
export async function openWindow(transfer, heldPieces) {
    const { files } = transfer.device
    const wanted = wantedSpan(transfer.task())
    const roomBytes =
        transfer.folder.volume === 'sd' ? Math.max(MIB, (await files.freeBytes()) * SHARE_OF_FREE_SPACE) : Infinity
    if (lengthOf(wanted) <= roomBytes) {
        return { pieces: heldPieces, window: wanted }
    }
    await openPickedOutput(outputOptions(transfer))
    const pieces = await loadPieces(files, transfer.task())
    const start = findGaps(wanted, pieces)[0]?.start ?? wanted.end
    return { pieces, window: { start, end: Math.min(wanted.end, start + Math.floor(roomBytes)) } }
}

/** Moves the pieces before `end` into the output on the card. */
export async function closeWindow(transfer, pieces, end) {
    const { device, signal } = transfer
    const { output, rangeStart } = transfer.task()
    const onJoined = ({ ref }) => isOwnRef(ref) && device.files.remove(ref)
    await joinParts({ device, parts: pieces, whole: { start: rangeStart, end }, output: output.ref, signal, onJoined })
}
