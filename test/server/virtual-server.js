import { createBody } from '../../dev/device/body.js'
import { Failure } from '../../src/failure.js'
import { onAbort } from '../../src/util/abort.js'
import { createNetwork } from './network.js'

/** The same handlers and networks with no sockets, as a device's `http`, so that they can run on a virtual clock. */
export function createVirtualServer({ clock, handle, shape }) {
    const network = createNetwork({ clock, handle, shape, tickMs: 10 })
    const idle = []

    const request = ({ url, method, headers, signal }) =>
        new Promise((resolve, reject) => {
            const connection = idle.pop() ?? network.connect()
            const { read, write, end: finish } = createBody(signal)

            function cut() {
                stopListening()
                reject(new Failure('connection-lost'))
                finish(new Failure('connection-lost'))
            }
            function end() {
                stopListening()
                idle.push(connection)
                finish()
            }
            const head = (status, replyHeaders) => resolve({ status, headers: replyHeaders, isDecoded: false, read })
            const sink = { head, write, end, cut, isBlocked: () => signal.aborted }
            const leave = network.exchange(connection, { method, url: new URL(url), headers }, sink)
            const stopListening = onAbort(signal, () => cut(leave()))
        })

    return { http: { request }, origin: 'http://files.test', stats: network.stats }
}
