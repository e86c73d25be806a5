import { fetch } from 'expo/fetch'
import { Failure } from '../failure.js'
import { toNetworkFailure } from './native-error.js'
import { isAndroid } from './platform.js'

// These two pass between this file and plugin/native/DownloadClient.kt, and never cross the network.
const AS_SENT_HEADER = 'tributary-as-sent'
const SENT_ENCODING_HEADER = 'tributary-sent-encoding'

const DECODED_BY_IOS = /^(gzip|x-gzip|deflate|br|zstd)$/i

function toRequestHeaders({ headers = {}, asSent }) {
    const entries = Object.entries(headers)
    // Left alone, both platforms offer compression, which would make ranges and lengths count other bytes.
    if (!entries.some(([name]) => name.toLowerCase() === 'accept-encoding')) {
        entries.push(['Accept-Encoding', 'identity'])
    }
    if (asSent && isAndroid) {
        entries.push([AS_SENT_HEADER, 'true'])
    }
    return entries
}

function describeReply(response, { method, asSent }) {
    const { [SENT_ENCODING_HEADER]: sentEncoding, ...headers } = Object.fromEntries(response.headers.entries())
    if (!isAndroid) {
        return { headers, isDecoded: method !== 'HEAD' && DECODED_BY_IOS.test(headers['content-encoding']) }
    }
    if (!sentEncoding) {
        return { headers, isDecoded: false }
    }
    // Expo drops the header from a reply that it decodes, so its absence is the sign.
    const isDecoded = !asSent && !('content-encoding' in headers)
    return { headers: { ...headers, 'content-encoding': sentEncoding }, isDecoded }
}

async function pump(response, deliver) {
    const reader = response.body.getReader()
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
        if (piece.value.length > 0) {
            deliver(piece.value)
        }
    }
    // A body that fails before the first read ends like a whole one. The flag comes from our patch to Expo.
    if (response.hasFailed) {
        throw new Failure('connection-lost')
    }
}

/** Starts at once, because an unread body piles up in native memory, out of sight of the garbage collector. */
function startReading(response, signal) {
    const backlog = []
    let consume = (bytes) => backlog.push(bytes)
    const deliver = (bytes) => signal?.aborted || consume(bytes)
    const outcome = pump(response, deliver).then(() => null, toNetworkFailure)

    return async (onBytes) => {
        consume = onBytes
        backlog.splice(0).forEach(deliver)
        const failure = await outcome
        if (failure || signal?.aborted) {
            throw failure ?? new Failure('connection-lost')
        }
    }
}

export const http = {
    async request(options) {
        const { url, method = 'GET', signal } = options
        try {
            const response = await fetch(url, {
                method,
                headers: toRequestHeaders(options),
                redirect: 'manual',
                credentials: 'omit',
                signal,
            })
            return { status: response.status, ...describeReply(response, options), read: startReading(response, signal) }
        } catch (error) {
            throw toNetworkFailure(error)
        }
    },
}
