export function parseUrl(text, base) {
    try {
        return new URL(text, base)
    } catch {
        return null
    }
}

export const isWebUrl = (url) => url?.protocol === 'http:' || url?.protocol === 'https:'

export const hostOf = (link) => parseUrl(link)?.host ?? ''

/** Text such as `100%.zip` is not escaped at all, and stays as it is. */
export function decodePercents(text) {
    try {
        return decodeURIComponent(text)
    } catch {
        return text
    }
}
