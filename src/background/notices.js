import { isRunning } from '../download/task.js'
import { describeProblem, t } from '../locale/index.js'

const MOST_SHOWN = 5

function describeEnd({ id, state, hashResult, error, fileName, isPrivate }) {
    const outcome = state === 'failed' ? 'failed' : hashResult === 'mismatch' ? 'mismatch' : 'finished'
    if (isPrivate) {
        return { id, title: t(`notification.${outcome}`), body: t('box.title'), taskId: null }
    }
    const cause = state === 'failed' ? `. ${describeProblem(error).cause}` : ''
    return { id, title: fileName, body: t(`notification.${outcome}`) + cause, taskId: id }
}

/** Tells of downloads that have ended. Only the latest few are shown, so that a long list does not flood the phone. */
export function createNotices(core) {
    const { notifications } = core.device
    let endedIds = []
    let shownIds = []

    return {
        noteChange({ id, task, previous }) {
            const hasEnded = ['completed', 'failed'].includes(task?.state) && previous && isRunning(previous)
            if (hasEnded) {
                endedIds = [...endedIds, id].slice(-MOST_SHOWN)
            } else if (
                (task?.isPrivate && previous?.isPrivate === false) ||
                (shownIds.includes(id) && task?.state !== previous.state)
            ) {
                notifications.cancel(id).catch(() => {})
            }
        },

        async post() {
            const ended = endedIds
                .splice(0)
                .map(core.download.get)
                .filter((task) => ['completed', 'failed'].includes(task?.state))
            const ids = [...new Set([...shownIds, ...ended.map(({ id }) => id)])]
            shownIds = ids.slice(-MOST_SHOWN)
            await Promise.all([
                ...ids.slice(0, -MOST_SHOWN).map((id) => notifications.cancel(id)),
                ...ended.map((task) => notifications.show(describeEnd(task))),
            ])
        },
    }
}
