import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { Button, IconButton } from '../../comp/button.js'
import { ChoiceField } from '../../comp/form-fields.js'
import { Column, layout, Row } from '../../comp/layout.js'
import { Notice } from '../../comp/notice.js'
import { Screen } from '../../comp/screen.js'
import { SortableList } from '../../comp/sortable-list.js'
import { Caption, Text } from '../../comp/text.js'
import { isRunning, isUnfinished, wantsToRun } from '../../download/task.js'
import { joinFacts } from '../../locale/format.js'
import { routes } from '../../routes.js'
import { space } from '../../theme.js'
import { describeSize, describeStatus, fractionOf } from '../download/task-status.js'
import { LabelChip } from '../shared/labels.js'
import { useTaskPicker } from '../shared/task-picker.js'
import { useAssignToQueue } from '../shared/use-confirm-interruption.js'
import { useCore, useTask, useTasks } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { useLeaveWhen } from '../shared/use-leave-when.js'
import { CONCURRENCY_OPTIONS } from './queue-edit.js'
import { describeTimes } from './schedule-words.js'
import { useQueueStatus } from './use-queue-status.js'

// Every draggable row is mounted, so a long queue shows a page at a time.
const PAGE_SIZE = 40

function MemberStatus({ id, isNext }) {
    const { t } = useTranslation()
    const task = useTask(id)
    if (!task) {
        return null
    }
    const percent = fractionOf(task) !== null && `${Math.floor(fractionOf(task) * 100)}%`
    const facts =
        task.state === 'running'
            ? [t('state.running'), percent]
            : [isNext ? t('queues.next') : describeStatus(task), describeSize(task)]
    return (
        <Caption isTabular lines={1}>
            {joinFacts(...facts)}
        </Caption>
    )
}

function QueueDetail({ queue }) {
    const { t } = useTranslation()
    const core = useCore()
    const go = useGo()
    const assignToQueue = useAssignToQueue()
    const pickTasks = useTaskPicker()
    const [shownCount, setShownCount] = useState(PAGE_SIZE)
    const { members, schedules, summary, toggle } = useQueueStatus(queue, useTasks())
    const { id } = queue
    const membersById = new Map(members.map((task) => [task.id, task]))
    const line = queue.order.map((taskId) => membersById.get(taskId)).filter(Boolean)
    const next = line.find((task) => wantsToRun(task) && !isRunning(task))

    async function addTasks() {
        const picked = await pickTasks({
            title: t('queues.addTasks'),
            multiple: true,
            isOffered: (task) => isUnfinished(task) && task.queueId !== id,
        })
        await assignToQueue(
            picked.map((task) => task.id),
            id,
        )
    }

    const items = line.slice(0, shownCount).map((task) => ({
        id: task.id,
        title: task.fileName,
        isMarked: task === next,
        detail: <MemberStatus id={task.id} isNext={task === next} />,
        menu: [
            { title: t('queues.showTask'), icon: 'eye-outline', onPress: () => go.toTask(task.id) },
            { title: t('queues.takeOut'), icon: 'playlist-remove', onPress: () => core.queue.assign([task.id], null) },
        ],
    }))
    const header = (
        <>
            <Row>
                <Column gap={space.tight} style={[layout.fill, { alignItems: 'flex-start' }]}>
                    <Text isStrong>{summary}</Text>
                    {schedules.map((schedule) => (
                        <Caption key={schedule.id}>{describeTimes(schedule)}</Caption>
                    ))}
                    <LabelChip id={queue.labelId} />
                </Column>
                <Button kind="main" {...toggle} />
            </Row>
            <ChoiceField
                label={t('queues.concurrency')}
                options={CONCURRENCY_OPTIONS}
                value={queue.maxConcurrent}
                onChange={(maxConcurrent) => core.queue.save({ ...queue, maxConcurrent })}
            />
            {line.length > 0 ? (
                <Caption>{t('queues.orderHint')}</Caption>
            ) : (
                <Notice tone="dim" title={t('queues.noTasksTitle')} text={t('queues.noTasksText')} />
            )}
        </>
    )
    const footer = line.length > shownCount && (
        <Button
            title={t('queues.showMore', { count: line.length - shownCount })}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
    )
    const actions = [
        { title: t('queues.addTasks'), icon: 'playlist-plus', onPress: addTasks },
        {
            title: t('schedules.one'),
            icon: 'clock-outline',
            onPress: () => go.to(routes.scheduleEdit, { id: schedules[0]?.id, targetId: id }),
        },
    ]

    return (
        <Screen
            title={queue.name}
            scrolls={false}
            actions={actions}
            headerEnd={
                <IconButton icon="pencil-outline" label={t('queues.edit')} onPress={() => go.to(routes.queueEdit, { id })} />
            }
        >
            <SortableList items={items} header={header} footer={footer} onReorder={(ids) => core.queue.reorder(id, ids)} />
        </Screen>
    )
}

export function QueueDetailPage({ route }) {
    const queue = useSnapshot(useCore().queue.saved).items.find(({ id }) => id === route.params.id)
    useLeaveWhen(!queue)
    return queue ? <QueueDetail queue={queue} /> : null
}
