import { useTranslation } from 'react-i18next'
import { FormScreen } from '../../comp/form-screen.js'
import { useForm } from '../../comp/use-form.js'
import { CONCURRENCY } from '../../queue/queue-actions.js'
import { LabelRow, nameField } from '../shared/grouping-rows.js'
import { useCore } from '../shared/use-core.js'

export const CONCURRENCY_OPTIONS = Array.from({ length: CONCURRENCY.max }, (_, index) => ({
    value: index + 1,
    title: String(index + 1),
}))

export function QueueEditPage({ route }) {
    const { t } = useTranslation()
    const { queue } = useCore()
    const { id } = route.params
    const { name = '', labelId = null, maxConcurrent = 1 } = queue.get(id) ?? {}
    const form = useForm({ id, name, labelId, maxConcurrent })
    return (
        <FormScreen
            title={id ? t('queues.edit') : t('queues.new')}
            form={form}
            fields={[
                nameField({ autoFocus: !id }),
                { name: 'maxConcurrent', control: 'choice', label: t('queues.concurrency'), options: CONCURRENCY_OPTIONS },
                { name: 'labelId', control: LabelRow },
            ]}
            onSave={queue.save}
            removal={
                id && { title: t('queues.deleteTitle'), text: t('queues.deleteText'), onSubmit: () => queue.remove(id) }
            }
        />
    )
}
