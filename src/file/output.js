import { createTurns } from '../util/turns.js'
import { numberedName } from './names.js'

// An output record is saved before each step that puts a name in a user's folder, so that a kill leaves nothing unknown:
//   { folder, name }               about to be created in a picked folder
//   { folder, name, ref }          being written there, under its final name, as picked folders cannot rename
//   { folder, name, renamedFrom }  whole, and about to be renamed into an own folder

// Two files of one name must not both find it free.
const turnsByDisk = new WeakMap()

function inTurn(files, job) {
    if (!turnsByDisk.has(files)) {
        turnsByDisk.set(files, createTurns())
    }
    return turnsByDisk.get(files)(job)
}

async function findFreeName(name, isTaken) {
    let number = 0
    while (await isTaken(numberedName(name, number))) {
        number++
    }
    return numberedName(name, number)
}

export function renameIntoFolder({ files, ref, folder, name, saveOutput }) {
    return inTurn(files, async () => {
        const freeName = await findFreeName(name, (candidate) => files.exists(`${folder}/${candidate}`))
        await saveOutput({ folder, name: freeName, renamedFrom: ref })
        return files.rename(ref, folder, freeName)
    })
}

/** The file that `output` began in a picked folder, or else a new one. */
export async function openPickedOutput({ files, folder, name, output, saveOutput }) {
    if (output?.ref && (await files.exists(output.ref))) {
        return { ref: output.ref, name: output.name }
    }
    return inTurn(files, async () => {
        const taken = new Set((await files.list(folder)).map((file) => file.name.toLowerCase()))
        const freeName = await findFreeName(name, (candidate) => taken.has(candidate.toLowerCase()))
        await saveOutput({ folder, name: freeName })
        const file = await files.create(folder, freeName).catch(async (error) => {
            await saveOutput(null)
            throw error
        })
        await saveOutput({ folder, ...file })
        return file
    })
}

/** The finished file, if the rename that `output` announced took place. */
export async function findRenamed(files, output) {
    if (!output?.renamedFrom || (await files.exists(output.renamedFrom))) {
        return null
    }
    const ref = `${output.folder}/${output.name}`
    return (await files.exists(ref)) ? { ref, name: output.name } : null
}

/** Removes the empty file that a kill left between creating and recording it. Only safe before any other job starts. */
export async function removeUnrecorded(files, output) {
    if (!output || output.ref || output.renamedFrom) {
        return output
    }
    const siblings = await files.list(output.folder).catch(() => [])
    const file = siblings.find(({ name }) => name === output.name)
    if (file && (await files.size(file.ref)) === 0) {
        await files.remove(file.ref)
    }
    return null
}

export async function discardOutput(files, output) {
    if (output?.ref && (await files.exists(output.ref))) {
        await files.remove(output.ref)
    }
}
