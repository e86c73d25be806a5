import { IconButton } from '../../comp/button.js'
import { ListItem } from '../../comp/list.js'
import { routes } from '../../routes.js'
import { useGo } from '../shared/use-go.js'
import { ItemWords } from './item-words.js'
import { useQueueStatus } from './use-queue-status.js'

export function QueueItem({ item: queue, tasks }) {
    const go = useGo()
    const { summary, toggle } = useQueueStatus(queue, tasks)
    return (
        <ListItem
            end={<IconButton icon={toggle.icon} label={`${toggle.title} ${queue.name}`} onPress={toggle.onPress} />}
            onPress={() => go.to(routes.queueDetail, { id: queue.id })}
        >
            <ItemWords title={queue.name} labelId={queue.labelId} detail={summary} />
        </ListItem>
    )
}
