import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { isRunning, isUnfinished } from '../../download/task.js'
import { joinFacts } from '../../locale/format.js'
import { nextStart } from '../../schedule/occurrence.js'
import { useConfirmInterruption } from '../shared/use-confirm-interruption.js'
import { useCore } from '../shared/use-core.js'

/** A queue's unfinished tasks, its schedules, its state in words, and its Start or Stop. */
export function useQueueStatus({ id, active }, tasks) {
    const { t } = useTranslation()
    const core = useCore()
    const confirmInterruption = useConfirmInterruption()
    const schedules = useSnapshot(core.schedule.saved).items.filter(({ targetId, enabled }) => targetId === id && enabled)
    const members = tasks.filter((task) => task.queueId === id && isUnfinished(task))
    const runningCount = members.filter(isRunning).length
    const isWaiting = schedules.length > 0 && !schedules.some(({ run }) => run)

    function describeState() {
        if (isWaiting && schedules.some((schedule) => nextStart(schedule) !== null)) {
            return t('waiting.schedule')
        }
        if (isWaiting || !active) {
            return t('queues.stopped')
        }
        return runningCount > 0 ? t('queues.running', { count: runningCount }) : null
    }

    async function stopQueue() {
        if (await confirmInterruption(core.queue.get(id).order)) {
            core.queue.deactivate(id)
        }
    }

    return {
        members,
        schedules,
        summary: joinFacts(t('common.downloads', { count: members.length }), describeState()),
        toggle:
            active && !isWaiting
                ? { title: t('queues.stop'), icon: 'stop', onPress: stopQueue }
                : { title: t('queues.start'), icon: 'play', onPress: () => core.queue.activate(id) },
    }
}
