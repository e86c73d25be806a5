import { YOUTUBE_HOST } from './address.js'

// Runs in every frame of a page, both before and after it loads. It is text, because Hermes keeps no function source.
export const CAPTURE_SCRIPT = String.raw`(() => {
    if (${YOUTUBE_HOST}.test(location.hostname)) return
    if (window.tributaryScan) return window.tributaryScan()

    const LONG_PRESS_MS = 600
    const PLAYLIST = /mpegurl|\.m3u8($|[?#])/i
    const VIDEO = /^video\/(mp4|webm)|\.(mp4|m4v|webm|mov|mkv)($|[?#])/i
    const reported = new Set()
    let reportedFor = location.href
    let feedsPlayer = false
    let pressTimer

    const absolute = (address) => {
        try {
            const { href } = new URL(address, document.baseURI)
            return /^https?:/.test(href) ? href : null
        } catch (error) {
            return null
        }
    }

    const post = (message) => {
        const bridge = window.ReactNativeWebView
        const about = { frameUrl: location.href, userAgent: navigator.userAgent }
        if (bridge) bridge.postMessage(JSON.stringify(Object.assign(message, about)))
        return Boolean(bridge)
    }

    const report = (address, details) => {
        const url = address && absolute(address)
        if (reportedFor !== location.href) reported.clear()
        reportedFor = location.href
        const key = url + details.mimeType + details.isRequest
        if (url && !reported.has(key) && post(Object.assign({ type: 'media', url }, details))) reported.add(key)
    }

    const noteRequest = (address, type) => {
        const path = String(address).split(/[?#]/)[0]
        const isPlaylist = PLAYLIST.test(type) || PLAYLIST.test(path)
        const isVideo = !feedsPlayer && (VIDEO.test(type) || VIDEO.test(path))
        if (isPlaylist || isVideo) report(address, { mimeType: type || null, isRequest: true })
    }

    const scan = () => {
        for (const video of document.querySelectorAll('video')) {
            const sources = [video, ...video.querySelectorAll('source')].filter((element) => absolute(element.src) && element.src)
            const source = sources.find((element) => element.src === video.currentSrc) || sources[0]
            const title = video.title || video.getAttribute('aria-label')
            if (source) report(source.src, { mimeType: source.type || null, title, isRequest: false })
        }
    }
    window.tributaryScan = scan

    const wrap = (owner, name, after) => {
        const original = owner && owner[name]
        if (!original) return
        owner[name] = function (...args) {
            const result = original.apply(this, args)
            after(result, args, this)
            return result
        }
    }
    wrap(window, 'fetch', (result, [input]) => {
        const onReply = (reply) => reply.ok && noteRequest(input.url || input, reply.headers.get('content-type'))
        result.then(onReply, () => {})
    })
    wrap(XMLHttpRequest.prototype, 'open', (result, [, address], request) => {
        request.addEventListener('readystatechange', () => {
            if (request.readyState === 2 && request.status < 300) noteRequest(address, request.getResponseHeader('content-type'))
        })
    })
    for (const Source of [window.MediaSource, window.ManagedMediaSource]) {
        wrap(Source && Source.prototype, 'addSourceBuffer', () => (feedsPlayer = true))
    }

    const linkAt = (event) => {
        const link = event.isTrusted && event.target.closest && event.target.closest('a[href]')
        return link && absolute(link.href) ? link : null
    }
    const offerLink = (link) => post({ type: 'long-press', url: link.href })
    const listen = (names, listener) => names.split(' ').forEach((name) => document.addEventListener(name, listener, true))

    listen('click', (event) => {
        const link = linkAt(event)
        if (!link) return
        if (!link.hasAttribute('download')) return post({ type: 'tap', url: link.href })
        event.preventDefault()
        post({ type: 'file', url: link.href, title: link.download })
    })
    listen('contextmenu', (event) => {
        clearTimeout(pressTimer)
        if (linkAt(event) && offerLink(linkAt(event))) event.preventDefault()
    })
    listen('pointerdown', (event) => {
        const link = event.pointerType === 'touch' && linkAt(event)
        if (link) link.style.webkitTouchCallout = 'none'
        if (link) pressTimer = setTimeout(offerLink, LONG_PRESS_MS, link)
    })
    listen('pointerup pointercancel', () => clearTimeout(pressTimer))
    listen('loadstart DOMContentLoaded', scan)

    let scanTimer
    new MutationObserver(() => {
        scanTimer = scanTimer || setTimeout(() => scan((scanTimer = null)), 100)
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['src'] })

    feedsPlayer = Boolean(document.querySelector('video[src^="blob:"], video source[src^="blob:"]'))
    for (const entry of performance.getEntriesByType('resource')) noteRequest(entry.name, null)
    post({ type: 'page', url: location.href })
    scan()
})();
true;`
