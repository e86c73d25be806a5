import { once } from 'node:events'
import http from 'node:http'
import { systemClock } from '../../src/util/clock.js'
import { createNetwork } from './network.js'

/** A real HTTP server on loopback, for a handler and a network's shape. */
export async function startServer(handle, shape, port = 0) {
    const network = createNetwork({ clock: systemClock, handle, shape })
    const connections = new WeakMap()
    const server = http.createServer({ keepAliveTimeout: 60_000, maxHeaderSize: 64 * 1024 }, (request, response) => {
        const { method, headers, socket } = request
        const sink = {
            head: (status, replyHeaders) => response.writeHead(status, replyHeaders).flushHeaders(),
            write: (bytes) => response.write(bytes),
            end: () => response.end(),
            cut: () => socket.end(),
            isBlocked: () => response.writableLength > 1024 * 1024,
        }
        const url = new URL(request.url, `http://${headers.host}`)
        response.on('close', network.exchange(connections.get(socket), { method, url, headers }, sink))
    })
    server.on('connection', (socket) => connections.set(socket, network.connect()))
    await once(server.listen(port, '127.0.0.1'), 'listening')
    return {
        origin: `http://127.0.0.1:${server.address().port}`,
        stats: network.stats,
        close() {
            server.close()
            server.closeAllConnections()
        },
    }
}
