import { LIMIT } from '../constant.js'
import { isWebUrl, parseUrl } from '../util/url.js'

const TYPES = ['page', 'media', 'file', 'tap', 'long-press']
const LONGEST_MESSAGE = 3 * LIMIT.linkLength

export function readWebLink(value) {
    const url = typeof value === 'string' ? parseUrl(value) : null
    return isWebUrl(url) && url.href.length <= LIMIT.linkLength ? url.href : null
}

const readText = (value, longest) => (typeof value === 'string' && value.trim().slice(0, longest)) || null

function parseJson(text) {
    try {
        return text.length <= LONGEST_MESSAGE ? JSON.parse(text) : null
    } catch {
        return null
    }
}

/** Any page can send anything, so only known fields of the right kind and size come through. Gives null for the rest. */
export function readPageMessage(text) {
    const message = parseJson(text)
    const url = readWebLink(message?.url)
    if (!url || !TYPES.includes(message.type)) {
        return null
    }
    return {
        type: message.type,
        url,
        frameUrl: readWebLink(message.frameUrl),
        title: readText(message.title, 200),
        mimeType: readText(message.mimeType, 100)?.split(';')[0].toLowerCase() ?? null,
        disposition: readText(message.disposition, 1000),
        userAgent: readText(message.userAgent, 500)?.replace(/[^ -~]/g, '') ?? null,
        sizeBytes: Number.isSafeInteger(message.sizeBytes) && message.sizeBytes > 0 ? message.sizeBytes : null,
        isRequest: message.isRequest === true,
    }
}
