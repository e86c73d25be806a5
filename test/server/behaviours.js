import { gzipSync } from 'node:zlib'
import { KIB } from '../../src/constant.js'
import { bytesOf, contentOf } from './content.js'
import { rangeOf, redirectTo, replyWith, replyWithPage, serveFile, withHeaders, withRange } from './replies.js'

const whole = (request, content, headers) => serveFile(withRange(request, null), content, headers)

/** Gives `answer` the number of GET requests that came before this one. */
const counting = (answer) => (content) => {
    let count = 0
    return (request) => answer(request, content, request.method === 'GET' ? count++ : 0)
}

const fewConnections = (status) =>
    counting((request, content) => (request.openCount >= 3 ? replyWith(status) : serveFile(request, content)))

const smallRangesOnly = (status) =>
    counting((request, content) => {
        const range = rangeOf(request, content.sizeBytes) ?? { start: 0, end: content.sizeBytes }
        return range.end - range.start <= 100 * KIB ? serveFile(request, content) : replyWith(status)
    })

/** Servers that each misbehave in one way, and that all hold the right file. Each turns some content into a handler. */
export const BEHAVIOURS = {
    'is well behaved': counting((request, content) => serveFile(request, content)),
    'has no ranges': counting((request, content) => whole(request, content, { 'accept-ranges': undefined })),
    'refuses HEAD': counting((request, content) =>
        request.method === 'HEAD' ? replyWith(405) : serveFile(request, content),
    ),
    'says length 0 to HEAD': counting((request, content) =>
        request.method === 'HEAD' ? replyWith(200) : serveFile(request, content),
    ),
    'never sends Accept-Ranges': counting((request, content) => serveFile(request, content, { 'accept-ranges': undefined })),
    'sends Accept-Ranges but answers 200': counting((request, content) => whole(request, content)),
    'answers 200 now and then': counting((request, content, count) =>
        (count % 3 === 2 ? whole : serveFile)(request, content),
    ),

    'sends shorter ranges than asked': counting((request, content) => {
        const range = rangeOf(request, content.sizeBytes)
        return serveFile(withRange(request, range && { ...range, end: Math.min(range.end, range.start + 100_000) }), content)
    }),
    'sends another start now and then': counting((request, content, count) => {
        const range = rangeOf(request, content.sizeBytes)
        const shifted = range && { ...range, start: Math.max(0, range.start + (count % 2 === 0 ? 1000 : -1000)) }
        return serveFile(count % 3 === 0 ? withRange(request, shifted) : request, content)
    }),
    'spells Content-Range oddly': counting((request, content, count) => {
        const reply = serveFile(request, content)
        const [from, to] = [
            ['bytes ', 'bytes='],
            ['bytes ', 'Bytes  '],
            ['bytes ', ''],
            [/\/\d+/, '/*'],
            ['-', ' - '],
        ][count % 5]
        return withHeaders(reply, { 'content-range': reply.headers['content-range']?.replace(from, to) })
    }),
    'garbles Content-Range': counting((request, content) => serveFile(request, content, { 'content-range': 'bytes 9-1/x' })),
    'sends the whole file as any range': counting((request, content) => ({
        ...serveFile(request, content, { 'content-length': undefined }),
        body: whole(request, content).body,
    })),
    'sends the start of the file as any range': counting((request, content) => {
        const reply = serveFile(request, content)
        return { ...reply, body: { ...reply.body, start: 0, end: reply.body.end - reply.body.start } }
    }),
    'accepts only small ranges, with 416': smallRangesOnly(416),
    'accepts only small ranges, with 403': smallRangesOnly(403),
    'refuses any range': counting((request, content) => (request.headers.range ? replyWith(400) : whole(request, content))),

    'compresses if allowed': counting((request, content) =>
        request.headers['accept-encoding'] === 'identity'
            ? serveFile(request, content)
            : serveFile(request, contentOf(gzipSync(bytesOf(content))), { 'content-encoding': 'gzip' }),
    ),
    'gives a weak ETag, and 412 to If-Match': counting((request, content) =>
        request.headers['if-match'] || request.headers['if-range']
            ? replyWith(412)
            : serveFile(request, content, { etag: 'W/"1"' }),
    ),
    'gives another ETag from each of three nodes': counting((request, content, count) =>
        serveFile(request, content, { etag: `"node-${count % 3}"` }),
    ),
    'gives a new ETag every time': counting((request, content, count) =>
        serveFile(request, content, { etag: `"${count}"` }),
    ),
    'gives no validator': counting((request, content) => serveFile(request, content, { etag: undefined })),
    'dates the file by each request': counting((request, content, count) => {
        const date = new Date(count * 1000).toUTCString()
        return serveFile(request, content, { etag: undefined, date, 'last-modified': date })
    }),

    'honours a link once': counting((request, content, count) =>
        count === 0 ? serveFile(request, content) : replyWith(404),
    ),
    'redirects to a signed address that expires': counting((request, content, count) => {
        const issuedAt = request.url.searchParams.get('issued')
        if (issuedAt === null) {
            return redirectTo(`${request.url.pathname}?issued=${count}`)
        }
        return issuedAt === '0' && count > 2 ? replyWith(403) : serveFile(request, content)
    }),
    'sets a cookie on the way to the file': counting((request, content) =>
        request.headers.cookie === 'pass=1'
            ? serveFile(request, content)
            : redirectTo(request.url.pathname, { 'set-cookie': 'pass=1; Expires=Fri, 01 Jan 2100 00:00:00 GMT; Path=/' }),
    ),
    'allows three connections, then 403': fewConnections(403),
    'allows three connections, then 429': fewConnections(429),
    'allows three connections, then 503': fewConnections(503),
    'cuts every connection': counting((request, content) => ({ ...serveFile(request, content), cutAfterBytes: 200_000 })),
    'sends no length': counting((request, content) => whole(request, content, { 'content-length': undefined })),
    'calls the file text/html': counting((request, content) => serveFile(request, content, { 'content-type': 'text/html' })),
    'sends a page to extra connections': counting((request, content) =>
        request.openCount > 0 ? replyWithPage() : serveFile(request, content),
    ),
}

// The handlers below need a particular file name, request context or clock, so they are not in BEHAVIOURS.

/** Serves a stored gzip archive and labels it `Content-Encoding: gzip`. */
export const serveGzipLabelled = (archive) => (request) => serveFile(request, archive, { 'content-encoding': 'gzip' })

/** Compresses `content` regardless of Accept-Encoding. */
export const serveCompressed = (content) => serveGzipLabelled(contentOf(gzipSync(bytesOf(content))))

/** Responds with 403 unless the request has every header in `expectedHeaders`. */
export const requireHeaders = (content, expectedHeaders) => (request) =>
    Object.entries(expectedHeaders).every(([name, value]) => request.headers[name] === value)
        ? serveFile(request, content)
        : replyWith(403)

/** Stalls at 99% of the file in every response that starts before 98%. */
export const goSilentAt99Percent = (content) => (request) => {
    const reply = serveFile(request, content)
    const silentAfterBytes = Math.floor(0.99 * content.sizeBytes) - reply.body.start
    return reply.body.start < 0.98 * content.sizeBytes ? { ...reply, silentAfterBytes } : reply
}

/** A file that a test can replace. `getHeaders(version)` returns the validators of each version, counted from 1. */
export function createReplaceableFile(initialContent, getHeaders = (version) => ({ etag: `"${version}"` })) {
    const versions = [initialContent]
    return {
        handle: (request) => serveFile(request, versions.at(-1), getHeaders(versions.length)),
        replaceContent: (content) => void versions.push(content),
        getVersion: () => versions.length,
    }
}
