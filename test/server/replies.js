import { Buffer } from 'node:buffer'
import { contentOf } from './content.js'

// A handler turns `{ method, url, headers, openCount }` into `{ status, headers, body }`. A body is a span of some content.
// A reply may add `delayMs`, `cutAfterBytes` or `silentAfterBytes`.

export const SIGN_IN_PAGE = '<!DOCTYPE html><html><head><title>Sign in</title></head><body>Please sign in.</body></html>'

export function replyWith(status, headers = {}, bytes = '') {
    const content = contentOf(Buffer.from(bytes))
    return {
        status,
        headers: { 'content-length': content.sizeBytes, ...headers },
        body: { content, start: 0, end: content.sizeBytes },
    }
}

export const replyWithPage = (html = SIGN_IN_PAGE, headers = {}) =>
    replyWith(200, { 'content-type': 'text/html; charset=utf-8', ...headers }, html)

export const redirectTo = (location, headers = {}) => replyWith(302, { location, ...headers })

/** Headers given as undefined are left out. */
export const withHeaders = (message, headers) => ({ ...message, headers: { ...message.headers, ...headers } })

export const withRange = (request, span) => withHeaders(request, { range: span && `bytes=${span.start}-${span.end - 1}` })

export function rangeOf(request, sizeBytes) {
    const [, start, last] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '') ?? []
    return start && { start: Number(start), end: Math.min(last === '' ? Infinity : Number(last) + 1, sizeBytes) }
}

/** What a well-behaved server answers. */
export function serveFile(request, content, extraHeaders = {}) {
    const { sizeBytes } = content
    const range = rangeOf(request, sizeBytes)
    if (range && range.start >= range.end) {
        return replyWith(416, { 'content-range': `bytes */${sizeBytes}` })
    }
    const { start, end } = range ?? { start: 0, end: sizeBytes }
    const headers = {
        'accept-ranges': 'bytes',
        'content-type': 'application/octet-stream',
        'content-length': end - start,
        'content-range': range && `bytes ${start}-${end - 1}/${sizeBytes}`,
        etag: '"first"',
        ...extraHeaders,
    }
    return { status: range ? 206 : 200, headers, body: { content, start, end } }
}
