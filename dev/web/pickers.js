import { useState } from 'react'
import { proxy, ref, useSnapshot } from 'valtio'
import { toggleItem } from '../../src/util/list.js'
import { PUBLIC_FOLDERS, toPickedRef } from '../device/volumes.js'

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
            const toOption = async (file) => ({
                title: file.name,
                value: { ...file, ref: toPickedRef(file.ref), size: await disk.size(file.ref) },
            })
            return ask({ title: 'Pick files', multiple, options: await Promise.all(files.map(toOption)) })
        },
    }
}

function Question({ title, options, multiple, resolve }) {
    const [picked, setPicked] = useState([])
    const press = (value) => (multiple ? setPicked(toggleItem(picked, value)) : resolve([value]))
    return (
        <div role="dialog" aria-label="System picker" className="dev picker">
            <h2>{title}</h2>
            {options.length === 0 && <p>No files. Put some in primary/Documents, in the data folder.</p>}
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
