import { proxy } from 'valtio/vanilla'

/** A tab whose `url` is null shows the start page. `held` is a pop-up or another app's link that waits for the user. */
export const createTab = (id, url = null) => ({
    id,
    url,
    requestedUrl: url,
    title: '',
    canGoBack: false,
    canGoForward: false,
    progress: url ? 0 : 1,
    error: null,
    held: null,
    media: [],
})

export const createBrowserState = (firstTabId, stored) => ({
    saved: proxy({ bookmarks: [], history: [], ...stored }),
    /** `renewal` is the task that waits for a fresh link from its page, and the link once one has turned up. */
    state: proxy({ tabs: [createTab(firstTabId)], activeId: firstTabId, renewal: null }),
})
