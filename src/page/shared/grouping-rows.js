import { useSnapshot } from 'valtio'
import { SelectRow } from '../../comp/select-row.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { t } from '../../locale/index.js'
import { useCore } from './use-core.js'

const KINDS = {
    queue: { strings: 'queues', icon: 'format-list-numbered' },
    label: { strings: 'labels', icon: 'tag-outline' },
}

export const nameField = (field) => ({ name: 'name', label: t('common.name'), autoCapitalize: 'sentences', ...field })

/** The choice of a queue or a label, with None first and a way to make a new one. */
export function useGrouping(kind) {
    const feature = useCore()[kind]
    const dialogs = useDialogs()
    const { items } = useSnapshot(feature.saved)
    const { strings, icon } = KINDS[kind]

    async function create() {
        let id
        const fields = [nameField({ autoFocus: true })]
        await dialogs.ask({
            title: t(`${strings}.new`),
            fields,
            initial: { name: '' },
            onSubmit: (values) => (id = feature.save(values)),
        })
        return id
    }

    return {
        icon,
        label: t(`${strings}.one`),
        options: [
            { value: null, title: t('common.none'), icon: 'minus' },
            ...items.map(({ id, name, color }) => ({
                value: id,
                title: name,
                icon: color ? 'circle' : icon,
                iconTone: color,
            })),
        ],
        extra: { title: t(`${strings}.new`), icon: 'plus', tone: 'accent', onPress: create },
    }
}

export function QueueRow(props) {
    return <SelectRow {...useGrouping('queue')} {...props} />
}

export function LabelRow(props) {
    return <SelectRow {...useGrouping('label')} {...props} />
}
