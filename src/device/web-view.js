import { useImperativeHandle, useRef, useState } from 'react'
import { WebView as NativeWebView } from 'react-native-webview'
import { isAndroid } from './platform.js'

// The library hands a scheme outside this list to another app without asking us.
const EVERY_ORIGIN = ['*']
const CRASH_DESCRIPTION = 'ERR_RENDERER_GONE'

const drawNothing = () => null

export function WebView({ ref, url, script, style, onMessage, onRequest, onOpenWindow, onNavigate, onProgress, onError }) {
    const nativeRef = useRef(null)
    const page = useRef({ url, hasFailed: false, hasCrashed: false })
    const lastLoadedNavigation = useRef(null)
    const [{ source, viewNumber }, setTarget] = useState({ source: { uri: url }, viewNumber: 0 })

    useImperativeHandle(ref, () => {
        function load(uri) {
            const { url: currentUrl, hasFailed, hasCrashed } = page.current
            // After a failed navigation WKWebView still holds the previous URL, so its `reload` would load that one.
            const canReload = !hasCrashed && (isAndroid || !hasFailed)
            if (uri === currentUrl && canReload) {
                nativeRef.current.reload()
                return
            }
            page.current.hasCrashed = false
            // Only a changed source loads, and the last one may be this same address. GET is the default either way.
            // A view whose renderer has gone can never draw again, so it is replaced.
            setTarget((last) => ({
                source: last.source.method ? { uri } : { uri, method: 'GET' },
                viewNumber: hasCrashed ? last.viewNumber + 1 : last.viewNumber,
            }))
        }
        return {
            load,
            reload: () => load(page.current.url),
            goBack: () => nativeRef.current.goBack(),
            goForward: () => nativeRef.current.goForward(),
            stop: () => nativeRef.current.stopLoading(),
        }
    }, [])

    function reportNavigation({ url: shownUrl, title, canGoBack, canGoForward }) {
        page.current.url = shownUrl
        onNavigate?.({ url: shownUrl, title, canGoBack, canGoForward })
    }

    function recordLoad({ nativeEvent }) {
        page.current.hasFailed = false
        lastLoadedNavigation.current = nativeEvent
    }

    function reportError({ nativeEvent }) {
        page.current.hasFailed = true
        onError?.(nativeEvent.description)
    }

    function reportCrash() {
        page.current.hasCrashed = true
        onError?.(CRASH_DESCRIPTION)
    }

    // iOS only: the event holds just the URL. On Android our patch sends the whole message through `onMessage`.
    function reportFile({ nativeEvent }) {
        // iOS has reported the file's URL as a navigation, and emits no event when it cancels that navigation.
        if (lastLoadedNavigation.current) {
            reportNavigation(lastLoadedNavigation.current)
        }
        const unknown = { userAgent: null, disposition: null, mimeType: null, sizeBytes: null }
        onMessage?.(JSON.stringify({ type: 'file', url: nativeEvent.downloadUrl, ...unknown }))
    }

    return (
        <NativeWebView
            key={viewNumber}
            ref={nativeRef}
            source={source}
            containerStyle={style}
            originWhitelist={EVERY_ORIGIN}
            injectedJavaScript={script}
            injectedJavaScriptForMainFrameOnly={false}
            injectedJavaScriptBeforeContentLoaded={script}
            injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
            allowsBackForwardNavigationGestures
            allowsFullscreenVideo
            allowsInlineMediaPlayback
            renderLoading={drawNothing}
            renderError={drawNothing}
            onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
            onFileDownload={reportFile}
            onShouldStartLoadWithRequest={(request) =>
                onRequest?.({ url: request.url, isTopFrame: request.isTopFrame ?? true }) ?? true
            }
            onOpenWindow={({ nativeEvent }) => onOpenWindow?.(nativeEvent.targetUrl)}
            onNavigationStateChange={reportNavigation}
            onLoadProgress={({ nativeEvent }) => onProgress?.(nativeEvent.progress)}
            onLoad={recordLoad}
            onError={reportError}
            onRenderProcessGone={reportCrash}
            onContentProcessDidTerminate={reportCrash}
        />
    )
}
