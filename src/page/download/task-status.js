import { sizeOf } from '../../download/task.js'
import { typeOfName } from '../../file/names.js'
import { formatDuration, formatShare, joinFacts } from '../../locale/format.js'
import { describeProblem, t } from '../../locale/index.js'
import { formatBytes, formatSpeed } from '../../locale/size.js'

const ICONS = [
    [/\.(part|\d{3,5}) /, 'puzzle-outline'],
    [/ video\//, 'movie-outline'],
    [/ audio\//, 'music-note'],
    [/ image\//, 'image-outline'],
    [/\.(iso|img|dmg) /, 'disc'],
    [/\.apk /, 'android'],
    [/zip$|compressed$|rar$|tar$|xz$|\.tgz /, 'folder-zip-outline'],
    [/ text\/|pdf$|document$/, 'file-document-outline'],
]

export function iconOf(fileName) {
    const nameAndType = `${fileName.toLowerCase()} ${typeOfName(fileName)}`
    return ICONS.find(([pattern]) => pattern.test(nameAndType))?.[1] ?? 'file-outline'
}

/** Null while the size is unknown. */
export const fractionOf = (task) =>
    task.storagePath || task.state === 'completed' ? 1 : sizeOf(task) ? task.downloadedBytes / sizeOf(task) : null

export function toneOf({ state, hashResult }) {
    return hashResult === 'mismatch'
        ? 'bad'
        : ({ running: 'accent', verifying: 'accent', completed: 'good', failed: 'bad' }[state] ?? 'dim')
}

export function describeSize(task) {
    if (task.state === 'completed') {
        return formatBytes(task.downloadedBytes)
    }
    return sizeOf(task) === null && task.downloadedBytes === 0
        ? t('task.unknownSize')
        : formatShare(task.downloadedBytes, sizeOf(task))
}

function describeRunning({ step, retry, speed, etaSeconds }) {
    if (step) {
        return t(`task.${step.name}`, { percent: Math.floor(step.fraction * 100) })
    }
    if (retry) {
        return t('task.retrying', { time: formatDuration(retry.seconds) })
    }
    return speed > 0
        ? joinFacts(formatSpeed(speed), etaSeconds !== null && formatDuration(etaSeconds))
        : t('task.connecting')
}

/** What a task is doing, or why it is not. */
export function describeStatus(task) {
    if (task.state === 'running') {
        return describeRunning(task)
    }
    if (task.state === 'completed' && (task.hashResult || !task.storagePath)) {
        return t(`task.${task.storagePath ? task.hashResult : 'fileGone'}`)
    }
    return task.waitingFor ? t(`waiting.${task.waitingFor}`) : t(`state.${task.state}`)
}

export function describeTrouble({ error, retry }) {
    const problem = error ?? retry?.problem
    return problem ? describeProblem(problem).cause : null
}

/** For these another folder may help, and a new link cannot. */
export const isStorageProblem = ({ code }) => /^(disk-full|needs-room|file-|storage-|join-)/.test(code)
