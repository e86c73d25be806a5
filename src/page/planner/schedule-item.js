import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '../../comp/button.js'
import { ListItem } from '../../comp/list.js'
import { SwitchMark } from '../../comp/rows.js'
import { Caption } from '../../comp/text.js'
import { isHeldBySchedule } from '../../download/task.js'
import { routes } from '../../routes.js'
import { space } from '../../theme.js'
import { useCore, useWallNow } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { ItemWords } from './item-words.js'
import { describeNextRun, describeTimes } from './schedule-words.js'

export function ScheduleItem({ item: schedule, tasks }) {
    const { t } = useTranslation()
    const core = useCore()
    const go = useGo()
    const wallNow = useWallNow()
    const { id, targetId, enabled, isMissed, hasHadItsTurn, run } = schedule
    const title = core.queue.get(targetId)?.name ?? core.download.get(targetId)?.fileName
    const isHolding = tasks.some((task) => isHeldBySchedule(task) && [task.id, task.queueId].includes(targetId))
    const offersStart = enabled && !run && (isMissed || (hasHadItsTurn && isHolding))

    const onOff = (
        <View style={{ paddingRight: space.gap }}>
            <IconButton
                role="switch"
                aria-checked={enabled}
                label={t('schedules.switch', { name: title })}
                onPress={() => core.schedule.setEnabled(id, !enabled)}
            >
                <SwitchMark isOn={enabled} />
            </IconButton>
        </View>
    )
    return (
        <ListItem
            end={onOff}
            below={
                offersStart && (
                    <Button title={t('schedules.startNow')} icon="play" onPress={() => core.schedule.startNow(id)} />
                )
            }
            onPress={() => go.to(routes.scheduleEdit, { id })}
        >
            <ItemWords title={title} labelId={schedule.labelId} detail={describeTimes(schedule)}>
                <Caption tone={!enabled ? 'dim' : isMissed ? 'bad' : 'accent'}>{describeNextRun(schedule, wallNow)}</Caption>
            </ItemWords>
        </ListItem>
    )
}
