import { joinParts } from './joiner.js'
import { findRenamed, openPickedOutput, renameIntoFolder } from './output.js'
import { isOwnRef } from './ref.js'

async function openStaging({ files, parts, whole, ownsParts, workFolder }) {
    const first = parts.find((part) => part.start === whole.start)
    if (ownsParts && first && isOwnRef(first.ref)) {
        return first.ref
    }
    const name = String(whole.start)
    const ref = `${workFolder}/${name}`
    return (await files.exists(ref)) ? ref : (await files.create(workFolder, name)).ref
}

/**
 * Joins `parts` into a new file in `folder`, and gives its `{ ref, name }`. It overwrites nothing. Called again with the
 * last record that it passed to `saveOutput`, it carries on. With `ownsParts`, parts in the app's own storage are used
 * up as it goes, so that it needs little spare room.
 */
export async function deliverFile(options) {
    const { device, folder, output, ownsParts, onWhole } = options
    const { files } = device
    const onJoined = ownsParts ? ({ ref }) => isOwnRef(ref) && files.remove(ref) : null

    const renamed = await findRenamed(files, output)
    if (renamed) {
        return renamed
    }
    if (!isOwnRef(folder)) {
        const file = await openPickedOutput({ ...options, files })
        await joinParts({ ...options, output: file.ref, onJoined })
        await onWhole?.()
        return file
    }
    const staging = await openStaging({ ...options, files })
    await joinParts({ ...options, output: staging, onJoined })
    await onWhole?.()
    return renameIntoFolder({ ...options, files, ref: staging })
}
