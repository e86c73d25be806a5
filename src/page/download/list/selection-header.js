import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../comp/button.js'
import { Header } from '../../../comp/screen.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { useGrouping } from '../../shared/grouping-rows.js'
import { useAssignToQueue } from '../../shared/use-confirm-interruption.js'
import { useCore } from '../../shared/use-core.js'
import { useTaskActions } from '../use-task-actions.js'

export function SelectionHeader({ tasks, onSelectAll, onEnd }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const assignToQueue = useAssignToQueue()
    const dialogs = useDialogs()
    const actions = useTaskActions()
    const labels = useGrouping('label')
    const queues = useGrouping('queue')
    const title = t('downloads.selected', { count: tasks.length })

    function showActions() {
        const ids = tasks.map(({ id }) => id)
        const regroup = (choice, assign) => ({
            title: choice.label,
            icon: choice.icon,
            onPress: () => dialogs.select({ ...choice, onChange: (id) => assign(ids, id) }),
        })
        const items = [
            actions.pause(tasks),
            actions.resume(tasks),
            regroup(labels, download.setLabel),
            regroup(queues, assignToQueue),
            actions.hide(tasks),
            { ...actions.remove(tasks), tone: 'bad' },
        ]
        return dialogs.menu({
            title,
            items: items.map((item) => item && { ...item, onPress: () => item.onPress().then(onEnd) }),
        })
    }

    return (
        <Header title={title} backIcon="close" backLabel={t('downloads.endSelecting')} onBack={onEnd}>
            <IconButton icon="select-all" label={t('common.selectAll')} onPress={onSelectAll} />
            <IconButton
                icon="dots-vertical"
                label={t('downloads.selectionActions')}
                isDisabled={tasks.length === 0}
                onPress={showActions}
            />
        </Header>
    )
}
