import { Failure } from '../../src/failure.js'
import { onAbort } from '../../src/util/abort.js'
import { createEmitter } from '../../src/util/emitter.js'
import { createBody } from '../device/body.js'
import { decodeMessage, encodeMessage } from '../wire.js'

const REMOTE_CALLS = {
    files: ['exists', 'size', 'list', 'create', 'append', 'writeAt', 'rename', 'remove', 'freeBytes'],
    crypto: ['hashFile', 'hashText', 'randomHex', 'decryptAes128'],
    store: ['keys', 'getMany', 'setMany', 'removeMany'],
    secrets: ['get', 'set', 'remove'],
    cookies: ['get', 'clear'],
    host: ['describe', 'setScript'],
}

const toFailure = (problem) => problem && new Failure(problem.code, problem.details)

/** The host's parts of the device, over one WebSocket. Once it closes no call returns, as if the app had been killed. */
export async function connectToHost(port, onClosed) {
    const socket = Object.assign(new WebSocket(`ws://127.0.0.1:${port}`), { binaryType: 'arraybuffer' })
    const answers = new Map()
    const bodies = new Map()
    const fileReplies = createEmitter()
    let lastId = 0

    const call = (name, ...args) =>
        new Promise((resolve, reject) => {
            answers.set(++lastId, ({ result, problem }) => (problem ? reject(toFailure(problem)) : resolve(result)))
            if (socket.readyState === socket.OPEN) {
                socket.send(encodeMessage({ callId: lastId, name, args }))
            }
        })

    socket.onclose = ({ code }) => onClosed(code)
    socket.onmessage = ({ data }) => {
        const message = decodeMessage(new Uint8Array(data))
        if (message.file) {
            fileReplies.emit(message.file)
        } else if (message.callId) {
            answers.get(message.callId)(message)
            answers.delete(message.callId)
        } else if (message.hasEnded) {
            bodies.get(message.requestId).end(toFailure(message.problem))
            bodies.delete(message.requestId)
        } else {
            bodies.get(message.requestId)?.write(message.bytes)
        }
    }

    async function request({ signal, ...options }) {
        const requestId = ++lastId
        const body = createBody(signal)
        bodies.set(requestId, body)
        const answering = call('http.request', requestId, options)
        onAbort(signal, () => bodies.has(requestId) && call('http.abort', requestId))
        answering.catch(() => bodies.delete(requestId))
        return { ...(await answering), read: body.read }
    }

    // Omits the optional `buffer` argument, which would otherwise be sent to the host.
    const readFile = (ref, offset, length) => call('files.read', ref, offset, length)

    await new Promise((resolve) => (socket.onopen = resolve))
    const toPart = ([part, names]) => [
        part,
        Object.fromEntries(names.map((name) => [name, (...args) => call(`${part}.${name}`, ...args)])),
    ]
    const { host, ...parts } = Object.fromEntries(Object.entries(REMOTE_CALLS).map(toPart))
    return {
        ...(await host.describe()),
        parts: { ...parts, http: { request }, files: { ...parts.files, read: readFile } },
        setScript: host.setScript,
        onFile: fileReplies.subscribe,
    }
}
