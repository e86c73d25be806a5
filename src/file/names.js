import { decodeExtended, parse as parseDisposition } from 'content-disposition'
import mime from 'mime'
import sanitize from 'sanitize-filename'
import { decodePercents, parseUrl } from '../util/url.js'

export const UNKNOWN_TYPE = 'application/octet-stream'

const FALLBACK_NAME = 'download'
const LONGEST_NAME_BYTES = 255
const EXTENSION = /(\.tar)?(\.[a-z0-9]{1,8})?(\.bytes-\d+-\d+-of-\d+\.part|\.\d{3,6})?$/i
const LONGEST_EXTENSION = 80
const SERVER_SCRIPT = /\.(php\d?|aspx?|ashx|jsp|cgi|do|action)$/i
// As in `/report.pdf;jsessionid=1A2B`.
const PATH_PARAMETERS = /;\w+=.*$/
// These can make "gpj.apk" read as "kpa.jpg".
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

export function splitName(name) {
    const extension = name.slice(1).slice(-LONGEST_EXTENSION).match(EXTENSION)[0]
    return { stem: name.slice(0, name.length - extension.length), extension }
}

export const typeOfName = (name) => (name.includes('.') && mime.getType(name)) || UNKNOWN_TYPE

/** Truncates `stem` at a character boundary so that `stem + ending` is a legal name of at most 255 UTF-8 bytes. */
export function fitName(stem, ending) {
    const encoder = new TextEncoder()
    const stemBytes = encoder.encode(stem).subarray(0, LONGEST_NAME_BYTES - encoder.encode(ending).length)
    const truncatedStem = new TextDecoder().decode(stemBytes).replace(/\ufffd$/, '')
    // Truncation can expose a trailing dot or space, which FAT volumes do not allow.
    return `${truncatedStem || FALLBACK_NAME}${ending}`.replace(/[. ]+$/, '')
}

/** A name that is legal on every volume, stays inside its folder and is not hidden. */
export function cleanName(text) {
    const { stem, extension } = splitName(text.replace(DIRECTION_MARKS, '').trim())
    const cleanStem = sanitize(sanitize(stem.replace(/[/\\]/g, ' ')).replace(/^[.\s]+/, '')).trim()
    return fitName(cleanStem || FALLBACK_NAME, extension)
}

export function numberedName(name, number) {
    const { stem, extension } = splitName(name)
    return number === 0 ? name : fitName(stem, ` (${number})${extension}`)
}

function nameInDisposition(disposition) {
    // Servers leave out the type and put quotes around `filename*`, and browsers accept both.
    const { parameters } = parseDisposition(`attachment;${disposition}`)
    const name = decodeExtended(parameters['filename*'] ?? '') || decodePercents(parameters.filename ?? '')
    return name.split(/[/\\]/).pop().trim()
}

function nameInLink(url) {
    const lastSegment = parseUrl(url)?.pathname.split('/').filter(Boolean).pop() ?? ''
    return decodePercents(lastSegment.replace(PATH_PARAMETERS, '')).replace(SERVER_SCRIPT, '')
}

/** `urls` are the addresses that lead to the file, most telling first. */
export function suggestName({ urls, disposition, mimeType }) {
    const inLinks = urls.map(nameInLink)
    const hasExtension = (name) => splitName(name).extension !== ''
    const name = cleanName(nameInDisposition(disposition ?? '') || inLinks.find(hasExtension) || inLinks.at(-1))
    const extension = !hasExtension(name) && mimeType && mimeType !== UNKNOWN_TYPE && mime.getExtension(mimeType)
    return extension ? fitName(name, `.${extension}`) : name
}

export const toVideoName = (name) => fitName(name.replace(/\.(m3u8?|mp4)$/i, ''), '.mp4')
