import { LIMIT, THREADS } from '../constant.js'
import { Failure } from '../failure.js'
import { cleanName } from '../file/names.js'
import { readFields } from '../input/fields.js'
import { parseHash } from '../input/hash.js'
import { parseHeaders, parseHeaderValue } from '../input/headers.js'
import { parseLink } from '../input/link.js'
import { checkWithin } from '../input/number.js'
import { parsePortion } from '../input/portion.js'
import { parseTime } from '../input/time.js'
import { decodePercents } from '../util/url.js'

// A draft is a download as the user typed it. Only `url` is needed.

function checkLength(text = '') {
    if (text.length > LIMIT.headerLength) {
        throw new Failure('header-too-long', { limit: LIMIT.headerLength })
    }
    return text
}

const detailReaders = (draft) => ({
    headers: () => parseHeaders(draft.headers ?? ''),
    referer: ({ headers }) =>
        (draft.referer?.trim() || headers?.referer) && parseLink(draft.referer?.trim() || headers.referer),
    userAgent: ({ headers }) => parseHeaderValue(draft.userAgent ?? '') || headers?.['user-agent'],
    cookies: ({ headers }) => parseHeaderValue((draft.cookies ?? '').replace(/^\s*cookie:/i, '')) || headers?.cookie,
    username: () => checkLength(draft.username).trim(),
    password: () => checkLength(draft.password),
})

const requestReaders = (draft) => ({ url: () => parseLink(draft.url ?? ''), ...detailReaders(draft) })

export const checkRequestDetails = (draft) => void readFields(detailReaders(draft))

/** Takes a user name and password out of the link, and ties every credential to the link's origin. */
function toRequest(values, { usesBrowserCookies }) {
    const url = new URL(values.url)
    const { referer: _referer, cookie: _cookie, 'user-agent': _userAgent, ...headers } = values.headers
    const given = Object.entries({
        referer: values.referer,
        userAgent: values.userAgent,
        cookies: values.cookies,
        headers: Object.keys(headers).length > 0 && headers,
        username: values.username || decodePercents(url.username),
        password: values.password || decodePercents(url.password),
        usesBrowserCookies,
    }).filter(([, value]) => value)
    const context = given.length > 0 ? { ...Object.fromEntries(given), origin: url.origin } : undefined
    return { url: url.origin + url.pathname + url.search, context }
}

export const readRequest = (draft) => toRequest(readFields(requestReaders(draft)), draft)

/** `file` is the result of a HEAD request. Returns false while there is none, or if it failed. */
export const lacksRangeSupport = (file) => file?.problem === null && (file.isStream || !file.acceptsRanges)

function readPortion({ portion: portionInput, file }) {
    const portion = portionInput ? parsePortion(portionInput, file?.totalBytes) : null
    if (portion && lacksRangeSupport(file)) {
        throw new Failure('portion-unavailable')
    }
    return portion
}

export function readDraft(draft, defaultThreads) {
    const values = readFields({
        ...requestReaders(draft),
        fileName: () => (draft.fileName?.trim() ? cleanName(draft.fileName) : null),
        threads: () => checkWithin(draft.threads ?? defaultThreads, THREADS, 'threads'),
        portion: () => readPortion(draft),
        expectedHash: () => parseHash(draft.expectedHash ?? ''),
        startAt: () => (draft.isScheduled ? parseTime(draft.startAt) : null),
    })
    return { ...values, request: { ...toRequest(values, draft), pageUrl: draft.pageUrl } }
}
