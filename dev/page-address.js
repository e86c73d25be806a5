// The host shows each site under a name of its own, `<the site's origin in hex>.<gateway>`. Relative links then work, and
// no page shares an origin with the app. `gateway` is `<secret>.localhost:<port>`.

const toHex = (text) => [...text].map((letter) => letter.charCodeAt(0).toString(16)).join('')
const fromHex = (hex) => hex.replaceAll('.', '').replace(/../g, (pair) => String.fromCharCode(parseInt(pair, 16)))

export function throughGateway(link, gateway) {
    const { origin, pathname, search, hash } = new URL(link)
    return `http://x${toHex(origin)
        .match(/.{1,60}/g)
        .join('.')}.${gateway}${pathname}${search}${hash}`
}

/** Turns every gateway address in a text back into the site's own. */
export function withRealAddresses(text, gateway) {
    return text.replace(new RegExp(`http://x([\\da-f.]+)\\.${gateway}`, 'g'), (_, hex) => fromHex(hex))
}
