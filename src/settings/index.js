import { createSettingsActions } from './settings-actions.js'
import { createSettingsState } from './settings-state.js'

export function createSettings(core, { collections }) {
    const saved = createSettingsState(collections.settings)
    return { saved, ...createSettingsActions(saved) }
}
