import http from 'node:http'
import { Failure } from '../../src/failure.js'

const DECODERS = { gzip: 'createUnzip', 'x-gzip': 'createUnzip', deflate: 'createUnzip', br: 'createBrotliDecompress' }

function toNetworkFailure({ code = '' }) {
    if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
        return new Failure('host-not-found')
    }
    if (code === 'ECONNREFUSED') {
        return new Failure('connection-refused')
    }
    return new Failure(/CERT|SSL|TLS|EPROTO|UNABLE_TO_VERIFY/.test(code) ? 'certificate' : 'connection-lost')
}

/** Reads at once and keeps what nobody has asked for yet, because the phone has no backpressure either. */
function readEagerly(body, signal) {
    const early = []
    let deliver = (bytes) => early.push(bytes)
    const ended = new Promise((resolve) => {
        body.on('data', (bytes) => signal?.aborted || deliver(bytes))
        body.on('end', () => resolve(null))
        body.on('error', resolve)
        body.on('close', () => resolve({}))
    })
    return async (onBytes) => {
        early.splice(0).forEach((bytes) => onBytes(bytes))
        deliver = onBytes
        const error = await ended
        if (error) {
            throw toNetworkFailure(error)
        }
    }
}

async function toReply(message, { method, asSent, signal }) {
    const decoder = !asSent && method !== 'HEAD' && DECODERS[message.headers['content-encoding']?.toLowerCase()]
    let body = message
    if (decoder) {
        body = (await import('node:zlib'))[decoder]()
        message.on('error', (error) => body.destroy(error)).pipe(body)
    }
    // Android reads headers as UTF-8, and Node as Latin-1.
    const decode = (value) => Buffer.from([value].flat().join(', '), 'latin1').toString()
    const headers = Object.fromEntries(Object.entries(message.headers).map(([name, value]) => [name, decode(value)]))
    return { status: message.statusCode, headers, isDecoded: Boolean(decoder), read: readEagerly(body, signal) }
}

export function createNodeHttp() {
    const agents = {}

    async function request(options) {
        const { url, method = 'GET', headers, signal } = options
        const { protocol } = new URL(url)
        const client = protocol === 'https:' ? await import('node:https') : http
        const agent = (agents[protocol] ??= new client.Agent({ keepAlive: true }))
        return new Promise((resolve, reject) => {
            const outgoing = client.request(url, { method, headers, agent })
            const abort = () => outgoing.destroy()
            signal?.addEventListener('abort', abort)
            outgoing.on('close', () => signal?.removeEventListener('abort', abort))
            outgoing.on('error', (error) => reject(toNetworkFailure(error)))
            outgoing.on('response', (message) => resolve(toReply(message, options)))
            outgoing.end()
            if (signal?.aborted) {
                abort()
            }
        })
    }

    return { request }
}
