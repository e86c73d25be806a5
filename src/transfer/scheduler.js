import { SECOND_MS } from '../constant.js'
import { Failure } from '../failure.js'
import { onAbort } from '../util/abort.js'
import { createCap } from './cap.js'
import { isOddReply, isRemoteFault, mayMeanCrowded } from './faults.js'
import { createFlight } from './flight.js'
import { createPace } from './pace.js'

const TICK_MS = 50
const SILENCE_MS = 15 * SECOND_MS
const IRREPLACEABLE_SILENCE_MS = 60 * SECOND_MS
const ODD_REPLIES_IN_A_ROW = 24

/**
 * Keeps up to `threads` connections busy until `work.isDone()`. `work.next(outlook)` offers a job,
 * `{ host, run(flight) }`, or null, and changes nothing until the job is run. A failure while other connections are open
 * means fewer connections. The failure of the last one rejects.
 */
export function runConnections({ device: { clock }, budget, account, signal, live, reconnects }, { threads, work }) {
    const flights = new Set()
    const pace = createPace(clock, flights)
    const cap = createCap(clock)
    const member = budget.join(fill)
    let hasAccepted = false
    let oddReplies = 0
    let failure = null
    let cancelTick
    let end
    const ended = new Promise((resolve) => (end = resolve))

    function fail(error) {
        // A write that failed while stopping matters more than why it stopped.
        if (!failure || isRemoteFault(failure)) {
            failure = error
        }
        flights.forEach((flight) => flight.stop())
    }

    function fill() {
        member.stopWaiting()
        while (!failure) {
            const connectionLimit = Math.min(threads, cap.limit(), member.mostSeats())
            const idleCount = connectionLimit - flights.size
            const job =
                idleCount > 0 && work.next({ connectionLimit, idleCount, appOpenCount: budget.countConnections(), pace })
            if (!job && flights.size === 0 && !work.isDone()) {
                // A response without ranges ended early and no job can continue it, so only a new attempt makes progress.
                fail(new Failure('connection-lost'))
            }
            const seat = job && (job.isUrgent || account.available() > 0) && member.takeSeat(job.host)
            if (!seat) {
                break
            }
            fly(job, seat)
        }
        live.connections = flights.size
        if (flights.size === 0 && (failure || work.isDone())) {
            end()
        }
    }

    function judge(error, flight, seat) {
        if (!isRemoteFault(error)) {
            return fail(error)
        }
        if (flight.hasNewBytes && flight.isReplaceable()) {
            return
        }
        if (hasAccepted && isOddReply(error) && ++oddReplies <= ODD_REPLIES_IN_A_ROW) {
            return
        }
        if (flight.acceptedAt === null && mayMeanCrowded(error) && seat.blameCrowding(error.details.retryAfterMs)) {
            return
        }
        return flights.size === 1 ? fail(error) : cap.noteRefused(flights.size - 1, error.details.retryAfterMs)
    }

    async function fly(job, seat) {
        const ticket = account.openTicket()
        const flight = createFlight({
            clock,
            ticket,
            onAccepted() {
                hasAccepted = true
                oddReplies = 0
                seat.noteAccepted()
                pace.noteAccepted(flight)
                cap.noteAccepted([...flights].filter(({ acceptedAt }) => acceptedAt !== null).length)
                fill()
            },
        })
        flights.add(flight)
        pace.noteStarted(flight)
        try {
            await job.run(flight)
            pace.noteFinished(flight)
        } catch (error) {
            const isOurDoing = flight.signal.aborted && ['cancelled', 'connection-lost'].includes(error.code)
            if (!isOurDoing || flight.hasTimedOut) {
                judge(isOurDoing ? new Failure('timeout') : error, flight, seat)
            }
        }
        flights.delete(flight)
        ticket.close()
        seat.leave()
        fill()
    }

    function timeOut(flight) {
        flight.hasTimedOut = true
        flight.stop()
    }

    function tick() {
        const now = clock.elapsed()
        for (const flight of flights) {
            flight.sample(now)
            const isIrreplaceable = flight.acceptedAt !== null && !flight.isReplaceable()
            // Some servers take long to prepare a file, so each retry waits longer.
            if (now - flight.heardAt > (isIrreplaceable ? IRREPLACEABLE_SILENCE_MS : SILENCE_MS * (live.retries + 1))) {
                timeOut(flight)
            }
        }
        for (const flight of pace.findLaggards().filter((laggard) => laggard.isReplaceable())) {
            // A host may turn extra connections away by leaving them unanswered.
            flight.hasTimedOut = !flight.hasNewBytes
            flight.stop()
        }
        if (member.hasTooMany()) {
            const newest = [...flights].findLast((flight) => flight.isReplaceable())
            newest?.stop()
        }
        cancelTick = clock.after(TICK_MS, tick)
        fill()
    }

    const stopListening = onAbort(signal, () => {
        fail(new Failure('cancelled'))
        fill()
    })
    const unsubscribe = reconnects.subscribe(() => flights.forEach((flight) => flight.isReplaceable() && flight.stop()))
    tick()
    return ended.then(() => {
        cancelTick()
        stopListening()
        unsubscribe()
        return failure && Promise.reject(failure)
    })
}
