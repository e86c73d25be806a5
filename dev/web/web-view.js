import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { throughGateway, withRealAddresses } from '../page-address.js'

const isWithin = (source, frame) =>
    source === frame || (Boolean(source) && source !== window.top && isWithin(source.parent, frame))

/** A web view made of a frame that shows pages through the host. It keeps its own history, apart from the window's. */
export function createWebView({ gateway, setScript, onFile }) {
    let lastToLoad = null

    return function WebView({ ref, url, script, onMessage, onRequest, onOpenWindow, onNavigate, onProgress, onError }) {
        const frame = useRef(null)
        const history = useRef({ urls: [], index: -1, isRevisit: false })

        function load(link, isRevisit = false) {
            lastToLoad = frame.current
            history.current.isRevisit = isRevisit
            onProgress(0.3)
            frame.current?.contentWindow.location.replace(throughGateway(link, gateway))
        }

        function notePage(page) {
            const { urls, index, isRevisit } = history.current
            if (isRevisit) {
                urls[index] = page.url
            } else if (page.url !== urls[index]) {
                urls.splice(++history.current.index, Infinity, page.url)
            }
            history.current.isRevisit = false
            onNavigate({
                ...page,
                canGoBack: history.current.index > 0,
                canGoForward: history.current.index < urls.length - 1,
            })
        }

        const step = (by) => load(history.current.urls[(history.current.index += by)] ?? url, history.current.index >= 0)
        useImperativeHandle(ref, () => ({
            load,
            goBack: () => step(-1),
            goForward: () => step(1),
            reload: () => step(0),
            stop: () => onProgress(1),
        }))

        const hear = useEffectEvent(({ source, data }) => {
            const listeners = {
                message: onMessage,
                window: onOpenWindow,
                error: onError,
                page: (text) => notePage(JSON.parse(text)),
                request: (link) => onRequest({ url: link, isTopFrame: true }) && /^https?:/.test(link) && load(link),
            }
            if (isWithin(source, frame.current.contentWindow) && Object.hasOwn(listeners, data?.kind)) {
                listeners[data.kind](withRealAddresses(String(data.value), gateway))
            }
        })
        const hearOfFile = useEffectEvent((file) => {
            if (lastToLoad === frame.current) {
                onProgress(1)
                onMessage(JSON.stringify(file))
            }
        })
        const begin = useEffectEvent(() => setScript(script).then(() => load(url)))

        useEffect(() => {
            const listener = (event) => hear(event)
            const unsubscribe = onFile((file) => hearOfFile(file))
            window.addEventListener('message', listener)
            begin()
            return () => {
                window.removeEventListener('message', listener)
                unsubscribe()
            }
        }, [])

        return (
            <iframe
                ref={frame}
                title="Web page"
                sandbox="allow-scripts allow-same-origin allow-forms"
                style={{ flex: 1, border: 0 }}
                onLoad={() => onProgress(1)}
            />
        )
    }
}
