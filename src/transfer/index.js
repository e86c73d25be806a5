import { deliverFile } from '../file/deliver.js'
import { findRenamed } from '../file/output.js'
import { createClient } from './client.js'
import { outputOptions, recallOutput } from './destination.js'
import { fetchFile } from './fetch-file.js'
import { versionFolder } from './pieces.js'

/** What a running transfer shows of itself. It is plain data that changes with every packet, and is read on a timer. */
export const createLiveView = () => ({ pieces: null, segments: null, step: null, connections: 0, retries: 0, retry: null })

/**
 * Takes one task from wherever it stands to a whole file in `folder`, and gives that file's `{ ref, name }`.
 *
 *   device, budget, account   the phone, the connection budget, and this task's share of the meter
 *   url, context, threads     what to ask for, with which credentials, over how many connections
 *   task(), update, commit    the task's record, and changes to it; `commit` resolves once they are saved
 *   signal, reconnects        stop, and start the connections afresh
 *   live                      from `createLiveView`
 *   onWhole                   awaited once the file is complete, before any rename to its final name
 */
export async function runTransfer(options) {
    const transfer = { ...options, client: createClient(options.device, options.context) }
    const finished = await findRenamed(transfer.device.files, transfer.task().output)
    if (finished) {
        return finished
    }
    if (transfer.task().output) {
        // An earlier run may have failed to save this record, and a kill would then orphan the output file.
        await transfer.commit({})
    }
    await recallOutput(transfer)

    const file = transfer.task().isStream ? null : await fetchFile(transfer)
    const fetched = file ?? (await (await import('./fetch-stream.js')).fetchStream(transfer))
    const onProgress = (fraction) => (transfer.live.step = { name: 'joining', fraction })
    return deliverFile({
        ...outputOptions(transfer),
        ...fetched,
        ownsParts: true,
        workFolder: versionFolder(transfer.task()),
        onProgress,
        onWhole: transfer.onWhole,
    })
}
