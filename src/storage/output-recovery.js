import { findRenamed, removeUnrecorded } from '../file/output.js'
import { isOwnRef } from '../file/ref.js'
import { APP_FOLDER } from './places.js'

/**
 * Cleans up after a join or a copy that failed or was killed. `output` is its record from `file/output.js`, plus the
 * `sizeBytes` of the complete file. A complete file is never removed. Returns false if the output directory is
 * unreachable, in which case the record must be kept for a later attempt.
 */
export async function recoverOutput({ device: { files }, download }, output) {
    if (!output) {
        return true
    }
    if (!isOwnRef(output.folder) && !(await files.exists(output.folder))) {
        return false
    }
    // A ref is derived from the file name, so a download may have reused it since.
    const belongsToTask = (ref) => download.list().some((task) => task.storagePath === ref || task.output?.ref === ref)

    await removeUnrecorded(files, output)
    const writtenBytes = output.ref ? await files.size(output.ref) : null
    if (writtenBytes !== null && writtenBytes < output.sizeBytes && !belongsToTask(output.ref)) {
        await files.remove(output.ref)
    }
    const renamedFile = output.folder === APP_FOLDER.ref && (await findRenamed(files, output))
    if (renamedFile && !belongsToTask(renamedFile.ref)) {
        // A file in the app directory is reachable only through its task.
        await download.adoptFile(renamedFile, { folder: APP_FOLDER })
    }
    return true
}
