import { SECOND_MS } from '../constant.js'
import { wholeNameOf } from '../file/portion.js'
import { guessFile } from '../transfer/probe.js'
import { createEmitter } from '../util/emitter.js'
import { isYouTube, looksLikeFile, withoutFragment } from './address.js'
import { createMediaActions, nameVideo } from './media-actions.js'
import { readPageMessage, readWebLink } from './page-message.js'

const STAYS_IN_PAGE = /^(about|blob|data|javascript):/i
const NEVER_OPENED = /^(https?|file|content):/i

/** Answers what a tab's page does. A page can at most ask for a form to be shown: it never starts a download. */
export function createPageActions(core, { state }, { getTab, openTab, noteVisit }) {
    const { clock } = core.device
    const offers = createEmitter()
    let userAgent = null
    let lastTap = null
    let lastOfferAt = -Infinity

    const toDraft = ({ url, frameUrl, pageUrl }) => ({
        url,
        pageUrl,
        referer: frameUrl ?? pageUrl,
        userAgent,
        usesBrowserCookies: true,
    })

    /** Whether a link looks like the file of the task being renewed, which is then offered it. The transfer makes sure. */
    function offerForRenewal(found) {
        const task = core.download.get(state.renewal?.taskId)
        const { fileName, isStream } = guessFile(found)
        const names = task && [wholeNameOf(task.fileName), guessFile(task).fileName]
        const isMatch = task && (task.isStream ? isStream : names.includes(fileName) || found.sizeBytes === task.totalBytes)
        if (isMatch) {
            state.renewal.draft = toDraft(found)
        }
        return isMatch
    }

    function offer(kind, tab, link) {
        const found = { ...link, pageUrl: tab.url }
        const isTooSoon = clock.elapsed() - lastOfferAt < SECOND_MS / 2
        if (tab.id !== state.activeId || isTooSoon || isYouTube(link.url) || (kind === 'file' && offerForRenewal(found))) {
            return
        }
        lastOfferAt = clock.elapsed()
        const fileName = link.disposition ? guessFile(link).fileName : link.title
        offers.emit({ kind, draft: { ...toDraft(found), ...(fileName && { fileName }) } })
    }

    /** A new window opens if the user has just tapped a link to it. The two reports come in either order. */
    function releaseTappedPopup(tab) {
        if (tab.held?.kind === 'popup' && lastTap?.url === tab.held.url && clock.elapsed() - lastTap.at < SECOND_MS) {
            lastTap = null
            try {
                openTab(tab.held.url)
                tab.held = null
            } catch {
                // With too many tabs it stays held, and opening it by hand says why.
            }
        }
    }

    const { capture } = createMediaActions(core, { toDraft, onFound: offerForRenewal })
    const forTab = (act) => (id, value) => Boolean(getTab(id)?.url) && act(getTab(id), value)

    return {
        onOffer: offers.subscribe,

        draftForVideo: (tab, item, quality) => ({ ...toDraft(item), fileName: nameVideo(item, tab.title), quality }),

        noteMessage: forTab((tab, text) => {
            const message = readPageMessage(text)
            userAgent = message?.userAgent ?? userAgent
            if (message?.type === 'media') {
                return capture(tab, message)
            }
            if (message?.type === 'tap') {
                lastTap = { url: message.url, at: clock.elapsed() }
                releaseTappedPopup(tab)
            } else if (message?.type === 'file' || message?.type === 'long-press') {
                offer(message.type, tab, message)
            }
        }),

        shouldLoad: forTab((tab, { url, isTopFrame }) => {
            if (readWebLink(url)) {
                const isFile = isTopFrame && url !== tab.requestedUrl && looksLikeFile(url)
                if (isFile) {
                    offer('file', tab, { url })
                }
                return !isFile
            }
            if (isTopFrame && !STAYS_IN_PAGE.test(url) && !NEVER_OPENED.test(url)) {
                tab.held = { kind: 'app', url }
            }
            return STAYS_IN_PAGE.test(url) || /^https?:/i.test(url)
        }),

        noteNewWindow: forTab((tab, link) => {
            const url = readWebLink(link)
            if (url && looksLikeFile(url) && clock.elapsed() - lastTap?.at < SECOND_MS) {
                offer('file', tab, { url })
            } else if (url) {
                tab.held = { kind: 'popup', url }
                releaseTappedPopup(tab)
            }
        }),

        noteNavigation: forTab((tab, { url: link, title, canGoBack, canGoForward }) => {
            const url = readWebLink(link)
            if (!url) {
                return
            }
            if (withoutFragment(url) !== withoutFragment(tab.url)) {
                // The new page's first reports can arrive before the news of the page itself.
                const media = tab.media.filter(({ frameUrl }) => frameUrl === url)
                media.forEach((item) => (item.pageUrl = url))
                Object.assign(tab, { media, held: null, error: null })
            }
            Object.assign(tab, { url, title: title?.slice(0, 200) ?? '', canGoBack, canGoForward })
            noteVisit(tab)
        }),
    }
}
