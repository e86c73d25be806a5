import { Failure } from '../failure.js'
import { withoutFragment } from './address.js'

// Together with the longest link, these keep the stored value under Android's 2 MB.
const MOST_VISITS = 100
const MOST_BOOKMARKS = 120

export function createHistoryActions(core, { saved, state }, { closeTab }) {
    return {
        noteVisit({ url, title }) {
            saved.history = [{ url, title }, ...saved.history.filter((visit) => visit.url !== url)].slice(0, MOST_VISITS)
        },

        toggleBookmark({ url, title }) {
            const others = saved.bookmarks.filter((bookmark) => bookmark.url !== url)
            if (others.length >= MOST_BOOKMARKS) {
                throw new Failure('too-many-bookmarks', { limit: MOST_BOOKMARKS })
            }
            saved.bookmarks = others.length < saved.bookmarks.length ? others : [...others, { url, title }]
        },

        async clearHistory({ withCookies }) {
            saved.history = []
            if (withCookies) {
                await core.device.cookies.clear()
            }
        },

        /** Takes a task's link and page out of the history and the open tabs. */
        async forgetVisits(taskId) {
            const { url, pageUrl } = await core.download.loadRequest(taskId).catch(() => ({}))
            const isTelling = (page) => page.url && [url, withoutFragment(pageUrl)].includes(withoutFragment(page.url))
            saved.history = saved.history.filter((visit) => !isTelling(visit))
            state.tabs.filter(isTelling).forEach(({ id }) => closeTab(id))
            state.renewal = state.renewal?.taskId === taskId ? null : state.renewal
        },
    }
}
