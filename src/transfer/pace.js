import { KIB, SECOND_MS } from '../constant.js'
import { clamp, quantile } from '../util/list.js'

const REMEMBERED = 16
const SHORTEST_WINDOW_MS = 200
const LONGEST_WINDOW_MS = 8 * SECOND_MS
// Bytes arrive in bursts, so a window must be long enough for a healthy connection to bring several.
const TELLING_BYTES = 32 * KIB
const LAGGING_SHARE = 0.25
const SHORTEST_ANSWER_WAIT_MS = SECOND_MS
const FIRST_TCP_WINDOW_BYTES = 14 * KIB

export const ROUND_TRIPS_TO_CONNECT = 3

/** How long a healthy new connection needs to reach `rate`, as TCP doubles its speed each round trip. */
function rampUpMs(flight, rate) {
    const roundTripMs = (flight.acceptedAt - flight.startedAt) / ROUND_TRIPS_TO_CONNECT
    return roundTripMs * (1 + Math.log2(1 + (rate * roundTripMs) / SECOND_MS / FIRST_TCP_WINDOW_BYTES))
}

function remember(list, value) {
    if (list.push(value) > REMEMBERED) {
        list.shift()
    }
}

/** What is normal for one transfer's connections. A connection is judged against its siblings, never a fixed speed. */
export function createPace(clock, flights) {
    const answerTimes = []
    const finished = []
    let firstAnswerMs
    // A request that is read to its end leaves its connection open for the next.
    let spareConnections = 0

    const windowFor = (rate) => clamp((TELLING_BYTES / rate) * SECOND_MS, SHORTEST_WINDOW_MS, LONGEST_WINDOW_MS)
    const liveRates = (windowMs, now) =>
        [...flights].map((flight) => flight.rateOver(windowMs, now)).filter((rate) => rate !== null)
    const averageRate = (flight, now) => (flight.receivedBytes / Math.max(1, now - flight.acceptedAt)) * SECOND_MS

    /** For planning: what a fresh request can expect, and `rateOf(flight)`. Null until something is known. */
    function forecast() {
        const now = clock.elapsed()
        const measured = [...flights].filter((flight) => flight.rateOver(SHORTEST_WINDOW_MS, now) !== null)
        const helperRate = quantile(
            [...finished.map(({ rate }) => rate), ...measured.map((flight) => averageRate(flight, now))],
            0.5,
        )
        if (!helperRate) {
            return null
        }
        const roundTripMs = Math.min(quantile(answerTimes, 0.25), firstAnswerMs / ROUND_TRIPS_TO_CONNECT)
        const getLatencyMs = (isNewConnection) => roundTripMs * (isNewConnection ? ROUND_TRIPS_TO_CONNECT : 1)
        const getRemainingLatencyMs = (flight) => Math.max(0, flight.startedAt + getLatencyMs(flight.isNewConnection) - now)
        return {
            helperRate,
            startSeconds: getLatencyMs(spareConnections === 0) / SECOND_MS,
            rateOf: (flight) => flight.rateOver(windowFor(helperRate), now) ?? helperRate,
            waitOf: (flight) => (flight.acceptedAt === null ? getRemainingLatencyMs(flight) / SECOND_MS : 0),
        }
    }

    /** Flights far behind the others. When all are slow or silent the link is the cause, and there are none. */
    function findLaggards() {
        const now = clock.elapsed()
        // Waiting for as long as a replacement would take never costs more than twice the best choice.
        const patienceMs = Math.max(SHORTEST_WINDOW_MS, quantile(answerTimes, 0.75) ?? 0)
        const justFinished = finished.filter(({ at }) => now - at <= patienceMs).map(({ rate }) => rate)
        const goodRate = quantile([...liveRates(patienceMs, now), ...justFinished], 0.75)

        function isLaggard(flight) {
            if (flight.acceptedAt === null) {
                return now - flight.startedAt > Math.max(SHORTEST_ANSWER_WAIT_MS, 4 * Math.max(...answerTimes))
            }
            const rate = flight.rateOver(Math.max(patienceMs, windowFor(goodRate)), now)
            return rate !== null && rate < goodRate * LAGGING_SHARE && now - flight.acceptedAt >= rampUpMs(flight, goodRate)
        }
        return goodRate ? [...flights].filter(isLaggard) : []
    }

    return {
        forecast,
        findLaggards,
        noteAccepted(flight) {
            remember(answerTimes, flight.acceptedAt - flight.startedAt)
            firstAnswerMs ??= answerTimes[0]
        },
        noteStarted(flight) {
            flight.isNewConnection = spareConnections === 0
            spareConnections = Math.max(0, spareConnections - 1)
        },
        noteFinished(flight) {
            spareConnections++
            if (flight.hasNewBytes) {
                remember(finished, { at: clock.elapsed(), rate: averageRate(flight, clock.elapsed()) })
            }
        },
    }
}
