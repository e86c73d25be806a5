import { SECOND_MS } from '../constant.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'
import { createQuotaActions } from './quota-actions.js'
import { createQuotaState } from './quota-state.js'

export function createQuota({ device: { clock } }, { collections }) {
    const states = createQuotaState(collections.quota)
    const actions = createQuotaActions(clock, states)
    const cleanUps = createCleanUps()
    return {
        ...states,
        ...actions,
        start() {
            actions.settle()
            cleanUps.add(repeatEvery(clock, SECOND_MS, actions.settle), actions.settle)
        },
        stop: cleanUps.run,
    }
}
