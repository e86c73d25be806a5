import { LIMIT } from '../constant.js'
import { createCap } from './cap.js'

/** Connections under one limit. A free one goes to the waiting task that has fewest. */
function createPool(limit) {
    const seats = new Set()
    const waiting = new Set()
    const countFor = (member) => [...seats].filter((seat) => seat.member === member).length
    const hasWaiterUnder = (count) => [...waiting].some((member) => countFor(member) < count)
    return {
        seats,
        waiting,
        countFor,
        limit,
        admits: (member) => seats.size < limit() && !hasWaiterUnder(countFor(member)),
        isHoggedBy: (member) => seats.size >= limit() && hasWaiterUnder(countFor(member) - 1),
    }
}

/** The app's connections, and each host's, shared fairly between the running tasks. */
export function createConnectionBudget(clock) {
    const everything = createPool(() => LIMIT.connections)
    const hosts = new Map()

    function poolFor(host) {
        if (!hosts.has(host)) {
            const cap = createCap(clock)
            hosts.set(host, { ...createPool(cap.limit), cap })
        }
        return hosts.get(host)
    }

    function createSeat(member, host) {
        const seat = {
            member,
            isAccepted: false,
            noteAccepted() {
                seat.isAccepted = true
                host.cap.noteAccepted([...host.seats].filter(({ isAccepted }) => isAccepted).length)
            },
            /** Lowers the host's cap, unless the number of connections cannot be why this one was refused. */
            blameCrowding(retryAfterMs) {
                const othersOpen = host.seats.size - 1
                const isNews = host.cap.known() === Infinity || othersOpen >= host.cap.known()
                const isExtra = host.countFor(member) > 1 || (othersOpen > 0 && isNews)
                if (isExtra) {
                    host.cap.noteRefused(othersOpen, retryAfterMs)
                }
                return isExtra
            },
            leave() {
                everything.seats.delete(seat)
                host.seats.delete(seat)
                for (const waiter of new Set([...everything.waiting, ...host.waiting])) {
                    waiter.onVacancy()
                }
            },
        }
        everything.seats.add(seat)
        host.seats.add(seat)
        return seat
    }

    function join(onVacancy) {
        const pools = new Set([everything])
        const member = {
            onVacancy,
            stopWaiting: () => pools.forEach((pool) => pool.waiting.delete(member)),
            mostSeats: () => Math.min(...[...pools].map((pool) => pool.limit())),
            hasTooMany: () => [...pools].some((pool) => pool.isHoggedBy(member)),
            /** A seat for one connection, or null, in which case `onVacancy` is called when it is worth asking again. */
            takeSeat(hostName) {
                const host = poolFor(hostName)
                pools.add(host)
                const fullPool = [host, everything].find((pool) => !pool.admits(member))
                fullPool?.waiting.add(member)
                return fullPool ? null : createSeat(member, host)
            },
        }
        return member
    }

    return { join, countConnections: () => everything.seats.size }
}
