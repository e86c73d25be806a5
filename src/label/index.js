import { proxy } from 'valtio/vanilla'
import { createCollection } from '../util/collection.js'
import { createLabelActions } from './label-actions.js'

export function createLabels(core, { collections }) {
    const labels = createCollection(core.device.clock, collections.label)
    const state = proxy({ filterId: null })
    return { saved: labels.saved, state, get: labels.get, ...createLabelActions(core, labels, state) }
}
