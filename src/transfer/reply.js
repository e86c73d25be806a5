import { SECOND_MS } from '../constant.js'

// Browsers accept "bytes=0-9/10", a missing unit and stray spaces.
const CONTENT_RANGE = /^\s*(?:bytes[\s=:]*)?(\d+)\s*-\s*(\d+)\s*(?:\/\s*(\d+|\*)\s*)?$/i

function readCount(text) {
    // A repeated header arrives as "10, 10".
    const count = Number(/^\s*(\d+)\s*(?:,\s*\1\s*)*$/.exec(text ?? '')?.[1])
    return Number.isSafeInteger(count) ? count : null
}

export function parseContentRange(text) {
    const [start, last, totalBytes] = [1, 2, 3].map((group) => readCount(CONTENT_RANGE.exec(text ?? '')?.[group]))
    if (start === null || last === null) {
        return null
    }
    // Some servers name the byte after the file as their last.
    const end = last === totalBytes ? last : last + 1
    return start < end && end <= (totalBytes ?? Infinity) ? { start, end, totalBytes } : null
}

/** Which bytes of the file a reply holds, or null where its headers contradict each other. */
function readSpan({ status, headers, isDecoded }) {
    // Transfer-Encoding overrides Content-Length (RFC 9112, section 6.3).
    const isChunked = /chunked/i.test(headers['transfer-encoding'] ?? '')
    const length = isDecoded || isChunked ? null : readCount(headers['content-length'])
    const range = parseContentRange(headers['content-range'])
    const agrees = range !== null && (length === null || length === range.end - range.start)
    if (status !== 206 && !agrees) {
        return { start: 0, end: length ?? Infinity, totalBytes: length }
    }
    const isWhole = agrees && range.start === 0 && range.end === range.totalBytes
    if (isDecoded) {
        return isWhole ? { start: 0, end: Infinity, totalBytes: null } : null
    }
    return isWhole || (agrees && status === 206) ? range : null
}

/** What a reply says of its own bytes (`span`) and of the file (`remote`). */
export function describeReply(reply) {
    const { status, headers, isDecoded } = reply
    const span = readSpan(reply)
    const encoding = headers['content-encoding']?.trim().toLowerCase()
    const lastModified = headers['last-modified'] ?? null
    return {
        span,
        remote: {
            totalBytes: span?.totalBytes ?? null,
            etag: headers.etag || null,
            lastModified,
            isStampedNow: Math.abs(Date.parse(headers.date) - Date.parse(lastModified)) <= SECOND_MS,
            mimeType: headers['content-type']?.split(';')[0].trim().toLowerCase() || null,
            isEncoded: !isDecoded && /^(x-gzip|gzip|deflate|br|zstd)$/.test(encoding),
            acceptsRanges: status === 206 && !isDecoded,
        },
    }
}

const isWeak = (etag) => /^W\//i.test(etag)
const bareTag = (etag) => etag.replace(/^W\//i, '').replaceAll('"', '')

/** Whether the server's headers would show a change to the file's bytes (RFC 9110, section 8.8). */
export function hasStrongValidator({ etag, lastModified, isStampedNow }) {
    return (etag !== null && !isWeak(etag)) || (lastModified !== null && !isStampedNow)
}

export function isSameVersion(ours, theirs) {
    const sizesDiffer = ours.totalBytes !== null && theirs.totalBytes !== null && ours.totalBytes !== theirs.totalBytes
    if (sizesDiffer || ours.isEncoded !== theirs.isEncoded) {
        return false
    }
    // Scripts often give the time of the request as the file's, which says nothing.
    const datesAgree = ours.lastModified === theirs.lastModified || (ours.isStampedNow && theirs.isStampedNow)
    if (ours.etag && theirs.etag) {
        return bareTag(ours.etag) === bareTag(theirs.etag) && (datesAgree || !isWeak(ours.etag))
    }
    return datesAgree && (ours.etag === theirs.etag || (ours.lastModified !== null && !ours.isStampedNow))
}
