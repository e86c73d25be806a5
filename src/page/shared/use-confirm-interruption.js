import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../comp/use-dialogs.js'
import { losesProgressOnPause } from '../../download/task.js'
import { useCore } from './use-core.js'

/** Returns a function to await before an action that may stop tasks. It asks the user only if one cannot resume. */
export function useConfirmInterruption() {
    const { t } = useTranslation()
    const { download } = useCore()
    const dialogs = useDialogs()

    return async function confirmInterruption(taskIds) {
        const wouldLoseProgress = taskIds.map(download.get).some((task) => task && losesProgressOnPause(task))
        if (!wouldLoseProgress) {
            return true
        }
        const answer = await dialogs.ask({
            title: t('task.pauseWarningTitle'),
            text: t('task.pauseWarning'),
            cancelTitle: t('task.keepGoing'),
            submitTitle: t('task.interruptAnyway'),
            kind: 'danger',
        })
        return answer !== undefined
    }
}

/** As `queue.assign`, but confirms first, because a queue may hold a running task. */
export function useAssignToQueue() {
    const { queue } = useCore()
    const confirmInterruption = useConfirmInterruption()

    return async function assignToQueue(taskIds, queueId) {
        if (queueId === null || (await confirmInterruption(taskIds))) {
            queue.assign(taskIds, queueId)
        }
    }
}
