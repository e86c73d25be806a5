import { createTurns } from '../util/turns.js'
import { numberedName } from './names.js'

// An output record is saved before each step that puts a name in a user's folder, so that a kill leaves nothing unknown:
//   { folder, name }               about to be created in a picked folder
//   { folder, name, ref }          being written there, under its final name, as picked folders cannot rename
//   { folder, name, renamedFrom }  whole, and about to be renamed into an own folder

// Per file system: `runSerially` keeps two files from claiming one name, and `namesByDirectory` caches the lower-case names
// in each picked directory, because listing one blocks the JS thread for longer with every file in it.
const namingStates = new WeakMap()

function getNamingState(files) {
    if (!namingStates.has(files)) {
        namingStates.set(files, { runSerially: createTurns(), namesByDirectory: new Map() })
    }
    return namingStates.get(files)
}

/** Returns `name`, or a free numbered form of it. Exponential search takes O(log n) checks among n equal names. */
async function findFreeName(name, isTaken) {
    let takenNumber = -1
    let freeNumber = 0
    while (await isTaken(numberedName(name, freeNumber))) {
        takenNumber = freeNumber
        freeNumber = Math.max(1, freeNumber * 2)
    }
    while (freeNumber - takenNumber > 1) {
        const middleNumber = Math.floor((takenNumber + freeNumber) / 2)
        if (await isTaken(numberedName(name, middleNumber))) {
            takenNumber = middleNumber
        } else {
            freeNumber = middleNumber
        }
    }
    return numberedName(name, freeNumber)
}

export function renameIntoFolder({ files, ref, folder, name, saveOutput }) {
    return getNamingState(files).runSerially(async () => {
        const freeName = await findFreeName(name, (candidate) => files.exists(`${folder}/${candidate}`))
        await saveOutput({ folder, name: freeName, renamedFrom: ref })
        return files.rename(ref, folder, freeName)
    })
}

/**
 * Returns the lower-case names in a picked `directory`, listing it again only if the cache holds `name`. A name that another
 * app has taken since is safe to miss: the provider never overwrites, and numbers the new file itself.
 */
async function getTakenNames(files, directory, name) {
    const { namesByDirectory } = getNamingState(files)
    if (!namesByDirectory.has(directory) || namesByDirectory.get(directory).has(name.toLowerCase())) {
        const entries = await files.list(directory)
        namesByDirectory.set(directory, new Set(entries.map((entry) => entry.name.toLowerCase())))
    }
    return namesByDirectory.get(directory)
}

/** Returns the file that `output` began in a picked directory, or else a new one. */
export async function openPickedOutput({ files, folder, name, output, saveOutput }) {
    if (output?.ref && (await files.exists(output.ref))) {
        return { ref: output.ref, name: output.name }
    }
    const { runSerially, namesByDirectory } = getNamingState(files)

    async function createFile(canRetry) {
        const takenNames = await getTakenNames(files, folder, name)
        const freeName = await findFreeName(name, (candidate) => takenNames.has(candidate.toLowerCase()))
        await saveOutput({ folder, name: freeName })
        const file = await files.create(folder, freeName).catch(async (error) => {
            await saveOutput(null)
            throw error
        })
        if (file.name !== freeName && canRetry) {
            // The cache was stale, and the provider's own numbering ("a.zip (1)") breaks the extension.
            await files.remove(file.ref)
            namesByDirectory.delete(folder)
            return createFile(false)
        }
        takenNames.add(file.name.toLowerCase())
        await saveOutput({ folder, ...file })
        return file
    }

    return runSerially(() => createFile(namesByDirectory.has(folder)))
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
