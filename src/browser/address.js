import { Failure } from '../failure.js'
import { splitName, typeOfName, UNKNOWN_TYPE } from '../file/names.js'
import { parseLink } from '../input/link.js'
import { parseUrl } from '../util/url.js'

export const YOUTUBE_HOST = /(^|\.)(youtube\.com|youtu\.be|youtube-nocookie\.com|googlevideo\.com)\.?$/i

const LOCAL_ADDRESS =
    /^((localhost|\d{1,3}(\.\d{1,3}){3}|\[[\da-f:]+\]|[\w.-]+\.(local|lan|localhost))(:\d+)?|[\w-]+:\d+)([/?#]\S*)?$/i
const PUBLIC_ADDRESS = /^([^\s./:?#]+\.)+[^\s\d./:?#][^\s./:?#]+(:\d+)?([/?#]\S*)?$/
const SHOWN_BY_BROWSER = /^(text|image)\/|json|xml$|javascript|php|x-sh$|x-perl/
const FILE_ENDING = /\.(bin|img|zst|xapk|aab|\d{3})$/i

export const isYouTube = (link) => YOUTUBE_HOST.test(parseUrl(link)?.hostname ?? '')

export const withoutFragment = (link) => link?.split('#')[0]

/** Whether an address plainly names a file. These skip the browser's own request, which would spend a one-time link. */
export function looksLikeFile(link) {
    const name = parseUrl(link).pathname.split('/').pop()
    const type = typeOfName(name)
    const isKnownFile = type !== UNKNOWN_TYPE && !SHOWN_BY_BROWSER.test(type) && !/\.(com|org|do|rs|ts)$/i.test(name)
    return isKnownFile || (FILE_ENDING.test(name) && /[a-z]/i.test(splitName(name).extension))
}

/** Where to go for what was typed in the address bar: an address with or without its scheme, or else a search. */
export function parseAddress(input, searchAddress) {
    const text = input.trim()
    const scheme = LOCAL_ADDRESS.test(text) ? 'http://' : PUBLIC_ADDRESS.test(text) ? 'https://' : ''
    if (scheme || text === '' || /:\/\/|^(javascript|data|file):/i.test(text)) {
        return parseLink(scheme + text) + (/^\S+?(#\S*)$/.exec(text)?.[1] ?? '')
    }
    if (!searchAddress) {
        throw new Failure('search-not-set')
    }
    return searchAddress.replace('%s', () => encodeURIComponent(text))
}
