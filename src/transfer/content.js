import { typeOfName, UNKNOWN_TYPE } from '../file/names.js'
import { parseUrl } from '../util/url.js'

const HTML_TYPES = ['text/html', 'application/xhtml+xml']
const HTML_START = /^\s*(<!--[^]*?-->\s*)?<(!doctype\s+html|html|head|body)[\s>]/i
const BINARY = /[\x00-\x08\x0e-\x1a]/

export const startsLikeHtml = (opening = '') => HTML_START.test(opening)

/** Whether a sign-in, hotspot or error page came in place of the file called `name`. `opening` is unknown after a HEAD. */
export function isPageInstead({ headers, opening }, { mimeType, name }) {
    const wantedType = typeOfName(name)
    if (HTML_TYPES.includes(wantedType) || /attachment|filename/i.test(headers['content-disposition'] ?? '')) {
        return false
    }
    const wantsText = /^text\/|json|xml$/.test(wantedType)
    if (!HTML_TYPES.includes(mimeType)) {
        return !wantsText && wantedType !== UNKNOWN_TYPE && startsLikeHtml(opening)
    }
    // Scripts that serve files often leave their default type on.
    return opening === undefined || (wantsText ? startsLikeHtml(opening) : !BINARY.test(opening))
}

export function isPlaylist({ url, mimeType, opening }) {
    if (opening) {
        return /^\s*#EXTM3U/.test(opening) && (opening.includes('#EXT-X-') || isPlaylist({ url }))
    }
    return /\.m3u8$/i.test(parseUrl(url)?.pathname ?? '') || /^application\/.*mpegurl/i.test(mimeType ?? '')
}

/** For these, `Content-Encoding` describes the file itself, so decoding would break its published hash. */
export function isCompressedFile({ name, mimeType }) {
    return /\.(t?gz|svgz|br|t?zst)$/i.test(name) || /gzip|zstd/.test(mimeType ?? '')
}
