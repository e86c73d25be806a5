/** Runs first in every page that the gateway shows, and does what a phone's web view does around a page. */
export function bridgePage(error) {
    const tell = (kind, value) => window.top.postMessage({ kind, value }, '*')
    const isTopFrame = window.parent === window.top

    window.ReactNativeWebView = { postMessage: (text) => tell('message', String(text)) }
    window.open = (address) => {
        tell('window', new URL(address, document.baseURI).href)
        return null
    }
    window.addEventListener('click', (event) => {
        const link = !event.defaultPrevented && event.target.closest?.('a[href]')
        if (link && (link.target === '_blank' || !/^(https?|javascript):/.test(link.href))) {
            event.preventDefault()
            tell(link.target === '_blank' ? 'window' : 'request', link.href)
        }
    })
    if (!isTopFrame) {
        return
    }
    const tellPage = () => tell('page', JSON.stringify({ url: location.href, title: document.title }))
    window.navigation?.addEventListener('navigate', (event) => {
        if (!event.destination.sameDocument && !event.formData && event.cancelable) {
            event.preventDefault()
            tell('request', event.destination.url)
        }
    })
    window.navigation?.addEventListener('currententrychange', tellPage)
    window.addEventListener('DOMContentLoaded', tellPage)
    tellPage()
    if (error) {
        tell('error', error)
    }
}
