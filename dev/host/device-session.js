import { toProblem } from '../../src/failure.js'
import { decodeMessage, encodeMessage } from '../wire.js'
import { createBatchWriter } from './batch-writer.js'

/** Answers one page's calls to `parts`, and gives the function that sends it a message. */
export function serveDevice(socket, { http, ...parts }) {
    const requests = new Map()
    const send = (message) => socket.send(encodeMessage(message))

    async function request(requestId, options) {
        requests.set(requestId, new AbortController())
        const forget = () => requests.delete(requestId)
        try {
            const { read, ...head } = await http.request({ ...options, signal: requests.get(requestId).signal })
            const bodyWriter = createBatchWriter((bytes) => send({ requestId, bytes }))
            read(bodyWriter.write)
                .finally(bodyWriter.flush)
                .then(() => null, toProblem)
                .then((problem) => send({ requestId, hasEnded: true, problem }))
                .finally(forget)
            return head
        } catch (error) {
            forget()
            throw error
        }
    }

    const offered = { ...parts, http: { request, abort: (requestId) => requests.get(requestId)?.abort() } }
    const calls = new Map(
        Object.entries(offered).flatMap(([part, named]) =>
            Object.entries(named).map(([name, call]) => [`${part}.${name}`, call]),
        ),
    )

    socket.on('message', async (frame) => {
        // A tab that has been replaced may still have writes on the way.
        if (socket.readyState === socket.OPEN) {
            const { callId, name, args } = decodeMessage(frame)
            try {
                send({ callId, result: await calls.get(name)(...args) })
            } catch (error) {
                send({ callId, problem: toProblem(error) })
            }
        }
    })
    socket.on('close', () => requests.forEach((controller) => controller.abort()))
    socket.on('error', () => socket.terminate())
    return send
}
