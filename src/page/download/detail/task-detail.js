import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../comp/button.js'
import { Screen } from '../../../comp/screen.js'
import { useValueAfterPaint } from '../../../comp/use-value-after-paint.js'
import { useCore, useTask } from '../../shared/use-core.js'
import { useIsConcealed, useLeaveWhen } from '../../shared/use-leave-when.js'
import { useTaskActions } from '../use-task-actions.js'
import { useTaskMenu } from '../use-task-menu.js'
import { ChunkCard, Headline, SpeedCard } from './task-charts.js'
import { TaskNotices } from './task-notices.js'
import { TaskRows } from './task-rows.js'

export function TaskDetailPage({ route }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const task = useTask(route.params.id)
    const actions = useTaskActions()
    const showMenu = useTaskMenu()
    const hasPainted = useValueAfterPaint(true, false)
    const isGone = useIsConcealed(task) || !task || Boolean(task.removal)
    useLeaveWhen(isGone)
    if (isGone) {
        return null
    }

    const main = actions.main(task)
    return (
        <Screen
            title={task.fileName}
            headerEnd={<IconButton icon="dots-vertical" label={t('common.more')} onPress={() => showMenu(task)} />}
            actions={[main && { ...main, kind: 'main' }, actions.share(task), actions.remove([task])]}
        >
            <Headline task={task} />
            <TaskNotices task={task} />
            {hasPainted ? (
                <>
                    {task.state === 'running' ? <SpeedCard task={task} /> : null}
                    <ChunkCard task={task} />
                    <TaskRows task={download.get(task.id)} />
                </>
            ) : null}
        </Screen>
    )
}
