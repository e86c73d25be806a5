import { SECOND_MS } from '../constant.js'
import { createCollection } from '../util/collection.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'
import { createScheduleActions } from './schedule-actions.js'

export function createSchedules(core, { collections }) {
    const schedules = createCollection(core.device.clock, collections.schedule)
    const actions = createScheduleActions(core, schedules)
    const cleanUps = createCleanUps()
    return {
        saved: schedules.saved,
        get: schedules.get,
        ...actions,
        start() {
            actions.catchUp()
            // One long timer would be wrong after sleep, a clock change or a new time zone.
            cleanUps.add(repeatEvery(core.device.clock, SECOND_MS, actions.catchUp))
        },
        stop: cleanUps.run,
    }
}
