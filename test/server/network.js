import { replyWith } from './replies.js'

const UNSHAPED_WRITE_BYTES = 256 * 1024

/**
 * Carries a handler's replies over a modelled network, whatever the transport. A request costs one round trip and a new
 * connection two more. `shape` has `roundTripMs`, `linkRate`, `maxConnections`, and `connection(n)`, which gives that
 * connection's `rate`, `cutAfterBytes` and `silentAfterBytes`. Rates are bytes a second.
 */
export function createNetwork({ clock, handle, shape = {}, tickMs = 4 }) {
    const streams = new Set()
    const stats = { requests: [], sentBytes: 0, openCount: 0, mostOpen: 0, connectionCount: 0 }
    let lastTickAt = null

    function connect() {
        const index = stats.connectionCount++
        return { rate: Infinity, ...shape.connection?.(index), sentBytes: 0, isNew: true }
    }

    const bytesUntil = ({ connection, reply, position }, event) =>
        Math.min(
            (connection[event] ?? Infinity) - connection.sentBytes,
            reply.body.start + (reply[event] ?? Infinity) - position,
        )

    function send(stream, allowedBytes) {
        const { connection, reply, sink } = stream
        const { content, end } = reply.body
        const limitBytes = Math.min(
            allowedBytes,
            bytesUntil(stream, 'cutAfterBytes'),
            bytesUntil(stream, 'silentAfterBytes'),
        )
        const stopAt = Math.min(end, stream.position + limitBytes)
        while (stream.position < stopAt && !sink.isBlocked()) {
            const block = content.slice(stream.position, Math.min(stopAt, stream.position + UNSHAPED_WRITE_BYTES))
            stream.position += block.length
            connection.sentBytes += block.length
            stats.sentBytes += block.length
            sink.write(block)
        }
        if (stream.position === end || bytesUntil(stream, 'cutAfterBytes') <= 0) {
            stream.close()
            sink[stream.position === end ? 'end' : 'cut']()
        }
    }

    function tick() {
        const now = clock.elapsed()
        const demandOf = (stream) =>
            bytesUntil(stream, 'silentAfterBytes') > 0
                ? (stream.connection.rate * Math.max(now - stream.sentAt, 0.001)) / 1000
                : 0
        const demands = [...streams]
            .map((stream) => ({ stream, bytes: demandOf(stream) }))
            .sort((a, b) => a.bytes - b.bytes || 0)
        let linkBytes = shape.linkRate ? (shape.linkRate * (now - lastTickAt)) / 1000 : Number.MAX_SAFE_INTEGER
        demands.forEach(({ stream, bytes }, index) => {
            const shareBytes = Math.round(Math.min(bytes, linkBytes / (demands.length - index)))
            linkBytes -= shareBytes
            stream.sentAt = now
            send(stream, shareBytes)
        })
        lastTickAt = streams.size > 0 ? now : null
        if (streams.size > 0) {
            clock.after(tickMs, tick)
        }
    }

    /** `sink` has `head`, `write`, `end`, `cut` and `isBlocked`. Gives the function to call if the client goes away. */
    function exchange(connection, request, sink) {
        const stream = { connection, sink, close }
        const isRefused = stats.openCount >= shape.maxConnections
        const reply = isRefused ? replyWith(503) : handle({ ...request, openCount: stats.openCount })
        let isOpen = reply.status < 300
        stats.requests.push({ ...request, at: clock.elapsed(), status: reply.status })
        stats.mostOpen = Math.max(stats.mostOpen, (stats.openCount += Number(isOpen)))

        const waitMs = (shape.roundTripMs ?? 0) * (connection.isNew ? 3 : 1) + (reply.delayMs ?? 0)
        connection.isNew = false
        const cancel = clock.after(waitMs, () => {
            const headers = Object.entries(reply.headers).filter(([, value]) => value !== undefined)
            sink.head(reply.status, Object.fromEntries(headers.map(([name, value]) => [name, String(value)])))
            Object.assign(stream, {
                reply,
                position: reply.body[request.method === 'HEAD' ? 'end' : 'start'],
                sentAt: clock.elapsed(),
            })
            streams.add(stream)
            send(stream, 0)
            if (lastTickAt === null) {
                lastTickAt = clock.elapsed()
                clock.after(tickMs, tick)
            }
        })

        function close() {
            cancel()
            streams.delete(stream)
            stats.openCount -= Number(isOpen)
            isOpen = false
        }
        return close
    }

    return { connect, exchange, stats }
}
