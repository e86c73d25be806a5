import { KIB, SECOND_MS } from '../constant.js'
import { clamp, quantile } from '../util/list.js'

const REMEMBERED = 16
const SHORTEST_WINDOW_MS = 200
const LONGEST_WINDOW_MS = 8 * SECOND_MS
// Bytes arrive in bursts, so a window must be long enough for a healthy connection to bring several.
const TELLING_BYTES = 48 * KIB
const LAGGING_SHARE = 0.25
const SHORTEST_TRIAL_MS = 300
const SHORTEST_ANSWER_WAIT_MS = SECOND_MS

function remember(list, value) {
    if (list.push(value) > REMEMBERED) {
        list.shift()
    }
}

/** What is normal for one transfer's connections. A connection is judged against its siblings, never a fixed speed. */
export function createPace(clock, flights) {
    const answerTimes = []
    const finishedRates = []

    const windowFor = (rate) => clamp((TELLING_BYTES / rate) * SECOND_MS, SHORTEST_WINDOW_MS, LONGEST_WINDOW_MS)
    const liveRates = (windowMs, now) =>
        [...flights].map((flight) => flight.rateOver(windowMs, now)).filter((rate) => rate !== null)
    const averageRate = (flight, now) => (flight.receivedBytes / Math.max(1, now - flight.acceptedAt)) * SECOND_MS

    /** For planning: what a fresh request can expect, and `rateOf(flight)`. Null until something is known. */
    function forecast() {
        const now = clock.elapsed()
        const measured = [...flights].filter((flight) => flight.rateOver(SHORTEST_WINDOW_MS, now) !== null)
        const helperRate = quantile([...finishedRates, ...measured.map((flight) => averageRate(flight, now))], 0.5)
        if (!helperRate) {
            return null
        }
        const startSeconds = quantile(answerTimes, 0.25) / SECOND_MS
        return {
            helperRate,
            startSeconds,
            rateOf: (flight) => flight.rateOver(windowFor(helperRate), now) ?? helperRate,
            waitOf: (flight) =>
                flight.acceptedAt === null ? Math.max(0, startSeconds - (now - flight.startedAt) / SECOND_MS) : 0,
        }
    }

    /** Flights far behind the others. When all are slow or silent the link is the cause, and there are none. */
    function findLaggards() {
        const now = clock.elapsed()
        const slowAnswerMs = quantile(answerTimes, 0.75) ?? 0
        // A new connection needs a few round trips to get up to speed.
        const trialMs = Math.max(SHORTEST_TRIAL_MS, 2 * slowAnswerMs)
        const goodRate = quantile(liveRates(SHORTEST_TRIAL_MS, now), 0.75)
        if (!goodRate) {
            return []
        }
        return [...flights].filter((flight) =>
            flight.acceptedAt === null
                ? now - flight.startedAt > Math.max(SHORTEST_ANSWER_WAIT_MS, 4 * Math.max(...answerTimes))
                : (flight.rateOver(Math.max(trialMs, windowFor(goodRate)), now) ?? goodRate) < goodRate * LAGGING_SHARE,
        )
    }

    return {
        forecast,
        findLaggards,
        noteAccepted: (flight) => remember(answerTimes, flight.acceptedAt - flight.startedAt),
        noteFinished: (flight) => flight.hasNewBytes && remember(finishedRates, averageRate(flight, clock.elapsed())),
    }
}
