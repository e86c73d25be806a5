import { useSnapshot } from 'valtio'
import { Caption } from '../../comp/text.js'
import { nextStart } from '../../schedule/occurrence.js'
import { maxBy } from '../../util/list.js'
import { describeNextRun } from '../planner/schedule-words.js'
import { useCore, useWallNow } from '../shared/use-core.js'

/** The earliest start among the schedules of `task` and of its queue. */
export function NextRun({ task }) {
    const wallNow = useWallNow()
    const { items } = useSnapshot(useCore().schedule.saved)
    const schedules = items.filter(({ enabled, targetId }) => enabled && [task.id, task.queueId].includes(targetId))
    const earliestSchedule = maxBy(schedules, (schedule) => -(nextStart(schedule) ?? Infinity))

    return earliestSchedule ? <Caption tone="accent">{describeNextRun(earliestSchedule, wallNow)}</Caption> : null
}
