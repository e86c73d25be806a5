import http from 'node:http'
import https from 'node:https'
import { setTimeout as delay } from 'node:timers/promises'
import zlib from 'node:zlib'
import { isAndroid, nativeError } from './state.js'

const PIECE_BYTES = 8192

// Long enough for a short reply to end, or be cut, before JavaScript's first read reaches the native side.
const THREAD_HOP_MS = 15

const DECODERS = {
    gzip: zlib.createGunzip,
    br: zlib.createBrotliDecompress,
    ...(!isAndroid && { deflate: zlib.createInflate }),
}

const MESSAGES = isAndroid
    ? {
          ENOTFOUND: 'java.net.UnknownHostException: Unable to resolve host: No address associated with hostname',
          ECONNREFUSED: 'java.net.ConnectException: Failed to connect to /127.0.0.1',
          EPROTO: 'javax.net.ssl.SSLException: Unable to parse TLS packet header',
          other: 'unexpected end of stream',
      }
    : {
          ENOTFOUND: 'A server with the specified hostname could not be found.',
          ECONNREFUSED: 'Could not connect to the server.',
          EPROTO: 'An SSL error has occurred and a secure connection to the server cannot be made.',
          other: 'The network connection was lost.',
      }

/** What becomes of a reply in the HTTP client: on Android, our interceptor and then Expo's. */
function receive(message, { method, isAsSent }) {
    const headers = { ...message.headers }
    if (isAndroid && headers['content-encoding']) {
        headers['tributary-sent-encoding'] = headers['content-encoding']
    }
    const createDecoder = !isAsSent && method !== 'HEAD' && DECODERS[headers['content-encoding']]
    if (isAndroid && (isAsSent || createDecoder)) {
        delete headers['content-encoding']
    }
    if (!createDecoder) {
        return { headers, body: message }
    }
    if (isAndroid) {
        delete headers['content-length']
    }
    const body = createDecoder()
    message.on('error', (error) => body.destroy(error)).pipe(body)
    return { headers, body }
}

/** NativeResponse.kt and .swift, with our patch. */
class NativeResponse extends globalThis.expo.SharedObject {
    transfer = { status: -1, headers: [], unread: [], isStreaming: false, hasEnded: false }
    hasFailed = false

    get status() {
        return this.transfer.status
    }

    get _rawHeaders() {
        return this.transfer.headers
    }

    async startStreaming() {
        await delay(THREAD_HOP_MS)
        const unread = new Uint8Array(Buffer.concat(this.transfer.unread.splice(0)))
        // A body that has already failed is handed over just like a whole one.
        if (this.transfer.hasEnded) {
            return unread
        }
        this.transfer.isStreaming = true
        this.emit('didReceiveResponseData', unread)
        return null
    }
}

function pushPieces(response, bytes) {
    for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
        const piece = new Uint8Array(bytes.subarray(offset, offset + PIECE_BYTES))
        if (response.transfer.isStreaming) {
            response.emit('didReceiveResponseData', piece)
        } else {
            response.transfer.unread.push(piece)
        }
    }
}

function finish(response, error) {
    response.transfer.hasEnded = true
    response.hasFailed = Boolean(error)
    if (response.transfer.isStreaming) {
        response.emit(error ? 'didFailWithError' : 'didComplete', MESSAGES.other)
    }
    response.emit('readyForJSFinalization')
}

class NativeRequest {
    constructor(response) {
        this.response = response
    }

    async start(url, { method, headers: pairs, redirect, credentials }) {
        if (redirect !== 'manual' || credentials !== 'omit') {
            throw new Error('The phone would follow redirects or add cookies here.')
        }
        if (!['127.0.0.1', 'localhost'].includes(new URL(url).hostname)) {
            throw nativeError(MESSAGES.ENOTFOUND)
        }
        if (isAndroid && pairs.some(([, value]) => /[^\t -~]/.test(value))) {
            throw nativeError('java.lang.IllegalArgumentException: Unexpected char in header value')
        }
        const headers = { 'accept-encoding': Object.keys(DECODERS).join(', ') }
        pairs.forEach(([name, value]) => (headers[name.toLowerCase()] = value))
        const isAsSent = isAndroid && 'tributary-as-sent' in headers
        if (isAsSent) {
            delete headers['tributary-as-sent']
        }

        const message = await new Promise((resolve, reject) => {
            this.call = (url.startsWith('https:') ? https : http).request(url, { method, headers }, resolve)
            this.call.on('error', ({ code }) => reject(nativeError(MESSAGES[code] ?? MESSAGES.other))).end()
        })
        const reply = receive(message, { method, isAsSent })
        this.response.transfer.status = message.statusCode
        this.response.transfer.headers = Object.entries(reply.headers).flatMap(([name, values]) =>
            [values].flat().map((value) => [name, isAndroid ? Buffer.from(value, 'latin1').toString() : value]),
        )
        reply.body.on('data', (bytes) => pushPieces(this.response, bytes))
        reply.body.on('end', () => finish(this.response))
        reply.body.on('error', (error) => finish(this.response, error))
    }

    async cancel() {
        this.call?.destroy()
    }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse }
