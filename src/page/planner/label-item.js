import { useTranslation } from 'react-i18next'
import { IconButton } from '../../comp/button.js'
import { Icon } from '../../comp/icon.js'
import { ListItem } from '../../comp/list.js'
import { joinFacts } from '../../locale/format.js'
import { routes } from '../../routes.js'
import { useCore } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { ItemWords } from './item-words.js'

export function LabelItem({ item: { id, name, color }, tasks }) {
    const { t } = useTranslation()
    const { label, queue, schedule } = useCore()
    const go = useGo()
    const among = (items) => items.filter(({ labelId }) => labelId === id)
    const count = (key, items) => among(items).length > 0 && t(key, { count: among(items).length })
    const uses = joinFacts(
        count('common.downloads', tasks),
        count('queues.count', queue.saved.items),
        count('schedules.count', schedule.saved.items),
    )

    function filter() {
        label.filterBy(id)
        go.toPlace('downloads', { shownTaskId: among(tasks).at(-1)?.id })
    }

    return (
        <ListItem
            end={
                <IconButton
                    icon="pencil-outline"
                    label={t('labels.editNamed', { name })}
                    onPress={() => go.to(routes.labelEdit, { id })}
                />
            }
            onPress={filter}
        >
            <Icon name="tag" tone={color} />
            <ItemWords title={name} detail={uses || t('labels.unused')} />
        </ListItem>
    )
}
