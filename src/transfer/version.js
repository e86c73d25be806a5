import { Failure } from '../failure.js'
import { discardOutput } from '../file/output.js'
import { portionName, resolvePortion } from '../file/portion.js'
import { createId } from '../util/id.js'
import { taskFolder } from './pieces.js'

const GZIP_MARK = '\x1f'

export function setNote(transfer, note, isShown = true) {
    const { notes } = transfer.task()
    if (notes.includes(note) !== isShown) {
        transfer.update({ notes: isShown ? [...notes, note] : notes.filter((other) => other !== note) })
    }
}

/** Drops every byte held. The record goes first, so that no kill leaves it pointing at what is half removed. */
export async function forgetVersion(transfer) {
    const { files } = transfer.device
    const task = transfer.task()
    if (task.remote) {
        await discardOutput(files, task.output)
        await transfer.commit({ remote: null, output: null, isFetched: false, needsCheck: false, downloadedBytes: 0 })
    }
    transfer.live.pieces = []
    await files.remove(taskFolder(task))
}

/** iOS unpacks a gzip file that is labelled as an encoding, and the name must then not say otherwise. */
function nameAsReceived({ reply, name }) {
    const wasUnpacked = reply.isDecoded && !reply.opening?.startsWith(GZIP_MARK)
    return wasUnpacked ? name.replace(/\.tgz$/i, '.tar').replace(/(.)\.gz$/i, '$1') : name
}

/** Makes the file in `answer` the one that the task fetches, from its first byte. */
export async function adoptVersion(transfer, answer) {
    const { remote } = answer
    const { totalBytes, etag } = remote
    const { portion } = transfer.task()
    const range = portion && totalBytes !== null ? resolvePortion(portion, totalBytes) : { rangeStart: 0, rangeEnd: null }
    if (portion && !remote.acceptsRanges) {
        throw new Failure('portion-needs-ranges')
    }
    await forgetVersion(transfer)
    const name = nameAsReceived(answer)
    setNote(transfer, 'unpacked', name !== answer.name)
    transfer.update({
        ...range,
        totalBytes,
        etag,
        remote: { ...remote, versionId: createId(transfer.device.clock) },
        fileName: portion ? portionName(name, { ...range, totalBytes }) : name,
        isNameGuessed: false,
        needsCheck: false,
    })
}
