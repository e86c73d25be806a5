import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSnapshot } from 'valtio'
import { Button } from '../../comp/button.js'
import { Field } from '../../comp/field.js'
import { FormScreen } from '../../comp/form-screen.js'
import { Row } from '../../comp/layout.js'
import { Notice } from '../../comp/notice.js'
import { ItemRow } from '../../comp/rows.js'
import { useForm } from '../../comp/use-form.js'
import { Failure } from '../../failure.js'
import { formatDays, WEEK_FROM_MONDAY } from '../../locale/format.js'
import { space } from '../../theme.js'
import { toggleItem } from '../../util/list.js'
import { LabelRow, QueueRow } from '../shared/grouping-rows.js'
import { useTaskPicker } from '../shared/task-picker.js'
import { timeField } from '../shared/time-field.js'
import { useConfirmInterruption } from '../shared/use-confirm-interruption.js'
import { useCore } from '../shared/use-core.js'

function TaskTargetRow({ value, error, onChange }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const pickTasks = useTaskPicker()
    async function pick() {
        const [task] = await pickTasks({ title: t('schedules.task'), isOffered: ({ state }) => state !== 'completed' })
        onChange(task?.id ?? value)
    }
    return (
        <Field error={error}>
            <ItemRow
                icon="download"
                title={t('schedules.task')}
                value={download.get(value)?.fileName ?? t('common.none')}
                onPress={pick}
            />
        </Field>
    )
}

function DaysField({ value, onChange }) {
    const { t } = useTranslation()
    return (
        <Field label={t('schedules.repeat')} aside={formatDays(value)}>
            <Row gap={space.tight} style={styles.days}>
                {WEEK_FROM_MONDAY.map((day) => (
                    <Button
                        key={day}
                        role="checkbox"
                        aria-checked={value.includes(day)}
                        label={t(`day.long.${day}`)}
                        title={t(`day.short.${day}`)}
                        kind={value.includes(day) ? 'main' : 'plain'}
                        style={styles.day}
                        onPress={() => onChange(toggleItem(value, day))}
                    />
                ))}
            </Row>
        </Field>
    )
}

function AlarmNotice() {
    const { t } = useTranslation()
    const { background, device } = useCore()
    const allow = device.platform === 'android' && {
        title: t('schedules.allowAlarms'),
        onPress: device.background.openAlarmSettings,
    }
    return useSnapshot(background.state).canWakeExactly ? null : (
        <Notice title={t('schedules.noAlarmTitle')} text={t('schedules.noAlarmText')} actions={[allow]} />
    )
}

export function ScheduleEditPage({ route }) {
    const { t } = useTranslation()
    const { queue, schedule } = useCore()
    const confirmInterruption = useConfirmInterruption()
    const { id } = route.params
    const {
        targetType = 'queue',
        targetId = null,
        startAt = '',
        stopAt,
        repeatDays = [],
        wifiOnly = false,
        labelId = null,
    } = schedule.get(id) ?? route.params
    const form = useForm({
        id,
        targetType,
        targetId,
        startAt,
        stopAt: stopAt ?? '',
        repeatDays: [...repeatDays],
        wifiOnly,
        labelId,
    })

    async function saveSchedule(values) {
        const taskIds = queue.get(values.targetId)?.order ?? [values.targetId]
        if (!(await confirmInterruption(taskIds))) {
            throw new Failure('cancelled')
        }
        schedule.save(values)
    }

    const fields = [
        {
            name: 'targetType',
            control: 'choice',
            label: t('schedules.target'),
            options: ['queue', 'task'].map((value) => ({ value, title: t(`schedules.targets.${value}`) })),
            onChange: (type) => type !== form.values.targetType && form.set({ targetType: type, targetId: null }),
        },
        { name: 'targetId', control: form.values.targetType === 'queue' ? QueueRow : TaskTargetRow },
        timeField({ name: 'startAt', label: t('schedules.startAt') }),
        timeField({ name: 'stopAt', label: t('schedules.stopAt'), placeholder: t('schedules.untilDone') }),
        { name: 'repeatDays', control: DaysField },
        { name: 'wifiOnly', control: 'switch', icon: 'wifi', label: t('settings.wifiOnly') },
        { name: 'labelId', control: LabelRow },
    ]
    const removal = id && {
        title: t('schedules.deleteTitle'),
        text: t('schedules.deleteText'),
        onSubmit: () => schedule.remove(id),
    }
    return (
        <FormScreen
            title={id ? t('schedules.edit') : t('schedules.new')}
            form={form}
            fields={fields}
            onSave={saveSchedule}
            removal={removal}
        >
            <AlarmNotice />
        </FormScreen>
    )
}

const styles = StyleSheet.create({
    days: { flexWrap: 'wrap' },
    day: { flexGrow: 1, flexBasis: '18%', paddingHorizontal: 0 },
})
