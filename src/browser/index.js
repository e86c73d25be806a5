import { createId } from '../util/id.js'
import { createBrowserState } from './browser-state.js'
import { createHistoryActions } from './history-actions.js'
import { createPageActions } from './page-actions.js'
import { createTabActions } from './tab-actions.js'

export function createBrowser(core, { collections }) {
    const states = createBrowserState(createId(core.device.clock), collections.browser)
    const { state } = states
    const tabs = createTabActions(core, states)
    const history = createHistoryActions(core, states, tabs)

    return {
        ...states,
        ...tabs,
        ...history,
        ...createPageActions(core, states, { ...tabs, ...history }),

        /** Reopens the page that a task came from, and watches for a fresh link to its file. */
        beginRenewal(taskId, pageUrl) {
            tabs.openTab(pageUrl)
            state.renewal = { taskId, draft: null }
        },

        async endRenewal({ isAccepted }) {
            const { taskId, draft } = state.renewal
            state.renewal = null
            if (isAccepted) {
                await core.download.renewLink(taskId, draft)
            }
            if (core.download.get(taskId)?.isPrivate) {
                await history.forgetVisits(taskId)
            }
        },
    }
}
