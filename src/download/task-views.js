import { foldText } from '../input/name.js'
import { sizeOf } from './task.js'

export const TABS = ['active', 'queued', 'completed', 'failed']

const TAB_BY_STATE = { running: 'active', verifying: 'active', paused: 'active', completed: 'completed', failed: 'failed' }

// Folding text is slow without a JIT, and a record keeps its words for as long as it lives.
const wordsByTask = new WeakMap()

function wordsOf(task) {
    if (!wordsByTask.has(task)) {
        wordsByTask.set(task, foldText(`${task.fileName} ${task.url}`))
    }
    return wordsByTask.get(task)
}

const padNumbers = (text) => text.replace(/\d+/g, (digits) => digits.padStart(12, '0'))

function sortBy(tasks, keyOf) {
    const keyed = tasks.map((task) => ({ task, key: keyOf(task) }))
    return keyed
        .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
        .map(({ task }) => task)
}

export const SORTS = {
    newest: (tasks) => [...tasks].reverse(),
    oldest: (tasks) => tasks,
    name: (tasks) => sortBy(tasks, ({ fileName }) => padNumbers(fileName.toLowerCase())),
    size: (tasks) => sortBy(tasks, (task) => -(sizeOf(task) ?? 0)),
}

export const tabOf = ({ state }) => TAB_BY_STATE[state] ?? 'queued'

/** The tasks whose name or link holds every word of `query`. */
export function searchTasks(tasks, query) {
    const words = foldText(query).split(/\s+/).filter(Boolean)
    return words.length === 0 ? tasks : tasks.filter((task) => words.every((word) => wordsOf(task).includes(word)))
}

export function splitIntoTabs(tasks) {
    const tabs = Object.fromEntries(TABS.map((tab) => [tab, []]))
    tasks.forEach((task) => tabs[tabOf(task)].push(task))
    return tabs
}
