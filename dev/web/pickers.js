import { useState } from 'react'
import { proxy, ref, useSnapshot } from 'valtio'
import { numberedName } from '../../src/file/names.js'
import { toggleItem } from '../../src/util/list.js'
import { PUBLIC_FOLDERS, toPickedRef } from '../device/volumes.js'

const IMPORT_DIRECTORY = 'primary/Documents'

const picker = proxy({ question: null })

/** The system's pickers, over the pretend phone's public folders. Like Android's, they send the app to the background. */
export function createPickers(disk, switches) {
    const folders = () => PUBLIC_FOLDERS.filter(({ volume }) => volume === 'internal' || switches.hasCard)

    async function ask(question) {
        switches.lifecycle = 'background'
        const picked = await new Promise((resolve) => (picker.question = ref({ ...question, resolve })))
        picker.question = null
        switches.lifecycle = 'foreground'
        return picked
    }

    const toPickedFile = async (file) => ({ ...file, ref: toPickedRef(file.ref), size: await disk.size(file.ref) })

    /** Copies a browser File into IMPORT_DIRECTORY, under an unused name. */
    async function importFile(browserFile) {
        let copyNumber = 0
        while (await disk.exists(`${IMPORT_DIRECTORY}/${numberedName(browserFile.name, copyNumber)}`)) {
            copyNumber++
        }
        const file = await disk.create(IMPORT_DIRECTORY, numberedName(browserFile.name, copyNumber))
        for await (const bytes of browserFile.stream()) {
            await disk.append(file.ref, bytes)
        }
        return toPickedFile(file)
    }

    return {
        async folder() {
            const options = folders().map(({ diskRef, name, volume }) => ({
                title: volume === 'sd' ? `SD card/${name}` : name,
                value: { ref: toPickedRef(diskRef), name, volume },
            }))
            const [place = null] = await ask({ title: 'Pick a folder', options })
            switches.hasFolderAccess ||= place !== null
            return place
        },
        async files({ multiple }) {
            const files = (await Promise.all(folders().map(({ diskRef }) => disk.list(diskRef)))).flat()
            const toOption = async (file) => ({ title: file.name, value: await toPickedFile(file) })
            return ask({ title: 'Pick files', multiple, importFile, options: await Promise.all(files.map(toOption)) })
        },
    }
}

function Question({ title, options, multiple, importFile, resolve }) {
    const [picked, setPicked] = useState([])
    const press = (value) => (multiple ? setPicked(toggleItem(picked, value)) : resolve([value]))
    return (
        <div role="dialog" aria-label="System picker" className="dev picker">
            <h2>{title}</h2>
            {importFile && (
                <label>
                    Copy from this computer into Documents:{' '}
                    <input
                        type="file"
                        multiple
                        onChange={({ target }) => resolve(Promise.all([...target.files].map(importFile)))}
                    />
                </label>
            )}
            {options.map((option) => (
                <button
                    key={option.value.ref}
                    aria-pressed={picked.includes(option.value)}
                    onClick={() => press(option.value)}
                >
                    {option.title}
                </button>
            ))}
            <p>
                <button onClick={() => resolve([])}>Cancel</button>{' '}
                {multiple && <button onClick={() => resolve(picked)}>Done</button>}
            </p>
        </div>
    )
}

export function SystemPicker() {
    const { question } = useSnapshot(picker)
    return question && <Question {...question} />
}
