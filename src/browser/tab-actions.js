import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'
import { createId } from '../util/id.js'
import { parseAddress } from './address.js'
import { createTab } from './browser-state.js'

export function createTabActions(core, { state }) {
    const getTab = (id) => state.tabs.find((tab) => tab.id === id)

    function openTab(url = null) {
        const others = state.tabs.filter((tab) => tab.url !== null)
        if (others.length >= LIMIT.tabs) {
            throw new Failure('too-many-tabs', { limit: LIMIT.tabs })
        }
        state.activeId = createId(core.device.clock)
        state.tabs = [...others, createTab(state.activeId, url)]
    }

    return {
        getTab,
        openTab,

        selectTab(id) {
            state.activeId = id
        },

        closeTab(id) {
            state.tabs = state.tabs.filter((tab) => tab.id !== id)
            if (state.tabs.length === 0) {
                openTab()
            } else if (state.activeId === id) {
                state.activeId = state.tabs.at(-1).id
            }
        },

        showStartPage: (id) => void Object.assign(getTab(id), createTab(id)),

        /** Points a tab at what was typed, and gives the address to load. */
        go(id, input) {
            const url = parseAddress(input, core.settings.saved.searchAddress)
            const tab = getTab(id)
            Object.assign(tab, { url: tab.url ?? url, requestedUrl: url, error: null })
            return url
        },

        updateTab: (id, fields) => void Object.assign(getTab(id) ?? {}, fields),

        async openHeld(id) {
            const { kind, url } = getTab(id).held
            getTab(id).held = null
            await (kind === 'popup' ? openTab(url) : core.device.links.openExternal(url))
        },
    }
}
