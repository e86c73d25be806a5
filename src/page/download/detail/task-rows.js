import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ItemRow } from '../../../comp/rows.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { THREADS } from '../../../constant.js'
import { formatPlace } from '../../../locale/format.js'
import { hostOf } from '../../../util/url.js'
import { useFolderChoice } from '../../shared/folders.js'
import { LabelRow, QueueRow } from '../../shared/grouping-rows.js'
import { useAssignToQueue, useConfirmInterruption } from '../../shared/use-confirm-interruption.js'
import { useCore } from '../../shared/use-core.js'
import { useTaskActions } from '../use-task-actions.js'
import { useHashActions } from './use-hash-actions.js'

/** Takes the task's record without its live figures, so that progress does not redraw it. */
export const TaskRows = memo(function TaskRows({ task }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const assignToQueue = useAssignToQueue()
    const confirmInterruption = useConfirmInterruption()
    const dialogs = useDialogs()
    const actions = useTaskActions()
    const describeFolderChoice = useFolderChoice()
    const { verify, editExpected } = useHashActions(task)
    const { id } = task
    const isDone = task.state === 'completed'
    const place = task.isPrivate ? t('box.title') : formatPlace(task.folder)
    const placeTitle = isDone ? t('task.savedTo') : t('storage.saveTo')

    const showLink = () =>
        dialogs.menu({ title: t('task.link'), text: task.url, items: [actions.copyLink(task), actions.renew(task)] })

    async function changeOutputDirectory(directory) {
        if (directory.ref !== task.folder.ref && (await confirmInterruption([id]))) {
            await download.setFolder(id, directory)
        }
    }

    function showPath() {
        const choice = describeFolderChoice({ value: task.folder, onChange: changeOutputDirectory })
        const change = !task.storagePath &&
            !isDone &&
            !task.isPrivate && { title: t('storage.choose'), icon: choice.icon, onPress: () => dialogs.select(choice) }
        return dialogs.menu({
            title: placeTitle,
            text: `${place} / ${task.fileName}`,
            items: [actions.open(task), actions.share(task), change],
        })
    }

    const editThreads = () =>
        dialogs.ask({
            title: t('task.changeThreads'),
            fields: [
                {
                    name: 'threads',
                    control: 'slider',
                    label: t('task.threads'),
                    hint: t('task.threadsHint'),
                    min: THREADS.min,
                    max: THREADS.max,
                },
            ],
            initial: { threads: task.threads },
            onSubmit: ({ threads }) => download.setThreads(id, threads),
        })

    return (
        <View>
            {task.url ? (
                <ItemRow icon="link-variant" title={t('task.link')} value={hostOf(task.url)} onPress={showLink} />
            ) : null}
            <ItemRow icon="folder-outline" title={placeTitle} value={place} onPress={showPath} />
            {isDone ? null : (
                <ItemRow icon="call-split" title={t('task.threads')} value={String(task.threads)} onPress={editThreads} />
            )}
            {isDone ? null : <QueueRow value={task.queueId} onChange={(queueId) => assignToQueue([id], queueId)} />}
            <LabelRow value={task.labelId} onChange={(labelId) => download.setLabel([id], labelId)} />
            <ItemRow
                icon="shield-check-outline"
                title={t('hash.expected')}
                value={task.expectedHash ?? t('common.none')}
                onPress={editExpected}
            />
            {isDone ? <ItemRow icon="shield-search" title={t('hash.verify')} onPress={verify} /> : null}
        </View>
    )
})
