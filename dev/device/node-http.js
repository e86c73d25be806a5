import { Buffer } from 'node:buffer'
import http from 'node:http'
import { Failure } from '../../src/failure.js'
import { createBody } from './body.js'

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

function readEagerly(stream, signal) {
    const body = createBody(signal)
    stream.on('data', body.write)
    stream.on('end', body.end)
    stream.on('error', (error) => body.end(toNetworkFailure(error)))
    stream.on('close', () => stream.readableEnded || body.end(toNetworkFailure({})))
    return body.read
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
