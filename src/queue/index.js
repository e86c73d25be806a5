import { createCollection } from '../util/collection.js'
import { createQueueActions } from './queue-actions.js'

export function createQueues(core, { collections }) {
    const queues = createCollection(core.device.clock, collections.queue)
    const { reconcile, ...actions } = createQueueActions(core, queues)
    return { saved: queues.saved, get: queues.get, ...actions, start: reconcile }
}
