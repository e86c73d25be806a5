import { linkifyit } from 'linkify-it'
import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'
import { typeOfName, UNKNOWN_TYPE } from '../file/names.js'
import { isWebUrl, parseUrl } from '../util/url.js'
import { readOrNull } from './fields.js'

const WEB_SCHEME = /^https?:\/\//i
const ANY_SCHEME = /(^|\s)([a-z][a-z0-9+.-]{0,30}:\/\/|(magnet|blob|data|file|javascript|mailto):)/i
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g
const BARE_ADDRESS = /^([a-z0-9-]+\.)+[a-z]{2,}(:\d+)?\/\S*$/i
const ENDS_LIKE_A_SENTENCE = /[.,;!"'>»”。]$/
// A link copied from a file listing keeps its spaces: "https://host/My File.zip".
export const SPACED_FILE_LINK = /^https?:\/\/[^\s/]+\/(?!\S*\.[a-z][a-z0-9]{1,4}[,;.]? )[^?#:\t\r\n]*\.[a-z0-9]{2,5}$/i

let finder

/** The http and https links in any text, in order. */
export function findLinks(text) {
    finder ??= linkifyit({ urlAuth: true, fuzzyEmail: false, maxLength: 2 * LIMIT.linkLength })
    // Quotes part a spreadsheet's cells, and Chinese and Japanese text puts no spaces around a link.
    const spaced = text
        .replace(INVISIBLE, '')
        .replace(/["“”«»。，、]|[,;](?=https?:\/\/)/gi, ' ')
        .replace(/([^\x00-\x7f])(?=https?:\/\/)/gi, '$1 ')
    return spaced
        .split(/\s+/)
        .filter((word) => word.includes('://'))
        .flatMap((word) => finder.match(word) ?? [])
        .map(({ raw }) => raw)
        .filter((link) => WEB_SCHEME.test(link))
}

function pickLink(text) {
    const isOneWord = !/\s/.test(text) && !/[,;]https?:/i.test(text)
    if ((WEB_SCHEME.test(text) && isOneWord && !ENDS_LIKE_A_SENTENCE.test(text)) || SPACED_FILE_LINK.test(text)) {
        return text
    }
    if (BARE_ADDRESS.test(text)) {
        return `https://${text}`
    }
    const links = [...new Set(findLinks(text))]
    if (links.length > 1) {
        throw new Failure('link-several', { count: links.length })
    }
    if (links.length === 0) {
        throw new Failure(ANY_SCHEME.test(text) && !WEB_SCHEME.test(text) ? 'link-scheme' : 'link-invalid')
    }
    return links[0]
}

/** The one link in what a user typed or pasted, in its normal form. */
export function parseLink(input) {
    const text = input.replace(INVISIBLE, '').trim()
    if (text === '') {
        throw new Failure('link-missing')
    }
    const url = text.length > 2 * LIMIT.linkLength ? { href: text } : parseUrl(pickLink(text))
    if (url?.href.length > LIMIT.linkLength) {
        throw new Failure('link-too-long', { limit: LIMIT.linkLength })
    }
    if (!isWebUrl(url)) {
        throw new Failure('link-invalid')
    }
    url.hash = ''
    return url.href
}

/** As `parseLink`, but null where there is not exactly one. */
export const tidyLink = (input) => readOrNull(() => parseLink(input))

export const endsInFileName = (link) =>
    /\/[^/?]+\.\w{3,}$/.test(link) && typeOfName(parseUrl(link).pathname) !== UNKNOWN_TYPE
