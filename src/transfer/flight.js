import { SECOND_MS } from '../constant.js'

const KEPT_SAMPLES = 100

/** One request on one connection, with its timing. Receiving only counts: the clock is read on the scheduler's ticks. */
export function createFlight({ clock, ticket, onAccepted }) {
    const controller = new AbortController()
    const samples = []
    const flight = {
        signal: controller.signal,
        startedAt: clock.elapsed(),
        heardAt: clock.elapsed(),
        acceptedAt: null,
        receivedBytes: 0,
        isNewConnection: true,
        hasNewBytes: false,
        hasTimedOut: false,
        /** Jobs replace this where another request might not get the same bytes. */
        isReplaceable: () => true,
        reserve: ticket.reserve,
        stop: () => controller.abort(),

        accept() {
            flight.acceptedAt = flight.heardAt = clock.elapsed()
            samples.push({ at: flight.acceptedAt, bytes: 0 })
            onAccepted()
        },

        receive(byteCount) {
            flight.receivedBytes += byteCount
            ticket.spend(byteCount)
        },

        sample(now) {
            if (flight.acceptedAt === null) {
                return
            }
            if (flight.receivedBytes > samples.at(-1).bytes) {
                flight.heardAt = now
            }
            if (samples.push({ at: now, bytes: flight.receivedBytes }) > KEPT_SAMPLES) {
                samples.shift()
            }
        },

        /** Bytes a second over about the last `windowMs`, or null if it has not been receiving for that long. */
        rateOver(windowMs, now) {
            if (flight.acceptedAt === null || now - flight.acceptedAt < windowMs) {
                return null
            }
            const since = samples.findLast(({ at }) => now - at >= windowMs) ?? samples[0]
            return ((flight.receivedBytes - since.bytes) / (now - since.at)) * SECOND_MS
        },
    }
    return flight
}
