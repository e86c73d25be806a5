import { KIB, MIB, SECOND_MS } from '../constant.js'
import { clamp } from '../util/list.js'

const GRANT_SECONDS = 0.2
const GRANT_BYTES = { min: 4 * KIB, max: 2 * MIB }
// Requests start on the scheduler's ticks, and the time lost in waiting for one must not lower the speed.
const CATCH_UP_MS = 150
// Longer than one scheduler tick: an account that has not claimed its grant by then has no request to send.
const CLAIM_TIMEOUT_MS = 75
// A response that cannot be throttled (no range support) may exceed the limit by any amount. This bounds the delay that
// it imposes on other tasks.
const MAX_SHARED_DELAY_MS = 10 * SECOND_MS

const NO_RATE_LIMITER = { bytesPerSecond: null, getGrantBytes: () => Infinity, claimGrant: () => Infinity, chargeBytes() {} }

/** Spaces out grants so that the bytes charged average `bytesPerSecond`. Waiting accounts are served in FIFO order. */
function createRateLimiter(clock, bytesPerSecond) {
    const grantBytes = Math.round(clamp(bytesPerSecond * GRANT_SECONDS, GRANT_BYTES.min, GRANT_BYTES.max))
    const waitingAccounts = new Set()
    const blockedUntilByAccount = new WeakMap()
    let nextGrantAt = clock.elapsed()

    const getBlockedUntil = (account) => blockedUntilByAccount.get(account) ?? -Infinity
    const getGrantBytes = (account) => (clock.elapsed() >= Math.max(nextGrantAt, getBlockedUntil(account)) ? grantBytes : 0)

    /** Returns the grant size if `account` is first in the queue and a grant is due, else enqueues it and returns 0. */
    function claimGrant(account) {
        if (clock.elapsed() >= nextGrantAt + CLAIM_TIMEOUT_MS) {
            waitingAccounts.clear()
        }
        waitingAccounts.add(account)
        const [firstAccount] = waitingAccounts
        if (firstAccount !== account || getGrantBytes(account) === 0) {
            return 0
        }
        waitingAccounts.delete(account)
        return grantBytes
    }

    /** A negative `byteCount` is a refund. Delay beyond MAX_SHARED_DELAY_MS applies to `account` only. */
    function chargeBytes(account, byteCount) {
        const now = clock.elapsed()
        const dueAt = Math.max(nextGrantAt, now - CATCH_UP_MS) + (byteCount / bytesPerSecond) * SECOND_MS
        nextGrantAt = Math.min(dueAt, now + MAX_SHARED_DELAY_MS)
        if (dueAt > nextGrantAt) {
            blockedUntilByAccount.set(account, Math.max(getBlockedUntil(account), nextGrantAt) + dueAt - nextGrantAt)
        }
    }

    return { bytesPerSecond, getGrantBytes, claimGrant, chargeBytes }
}

/**
 * Enforces the quota and the speed limit. The phone cannot throttle a response, so both act on requests: bytes are
 * reserved before they are requested.
 */
export function createMeter({ clock, quota, speedLimit }) {
    let totalReservedBytes = 0
    let rateLimiter = NO_RATE_LIMITER

    /** A changed limit gets a new limiter, so that no delay or refund from the previous limit carries over. */
    function getRateLimiter() {
        const bytesPerSecond = speedLimit()
        if (bytesPerSecond !== rateLimiter.bytesPerSecond) {
            rateLimiter = bytesPerSecond === null ? NO_RATE_LIMITER : createRateLimiter(clock, bytesPerSecond)
        }
        return rateLimiter
    }

    const getUnreservedQuotaBytes = () => Math.max(0, quota.remainingBytes() - totalReservedBytes)

    /** One request's reservation. */
    function openTicket(account) {
        const initialRateLimiter = getRateLimiter()
        let reservedBytes = 0

        function addReservedBytes(byteCount) {
            reservedBytes += byteCount
            totalReservedBytes += byteCount
        }

        return {
            reserve(requestedBytes) {
                const limiter = getRateLimiter()
                const grantedBytes = Math.min(requestedBytes, getUnreservedQuotaBytes(), limiter.getGrantBytes(account))
                addReservedBytes(grantedBytes)
                limiter.chargeBytes(account, grantedBytes)
                return grantedBytes
            },
            spend(byteCount) {
                if (byteCount > reservedBytes) {
                    getRateLimiter().chargeBytes(account, byteCount - reservedBytes)
                }
                addReservedBytes(-Math.min(byteCount, reservedBytes))
                quota.count(byteCount)
            },
            close() {
                initialRateLimiter.chargeBytes(account, -reservedBytes)
                addReservedBytes(-reservedBytes)
            },
        }
    }

    /** One running task's share. `available()` returns the bytes that its next request may reserve, or 0 if it must wait. */
    function openAccount() {
        const account = {
            available: () => Math.min(getUnreservedQuotaBytes(), getRateLimiter().claimGrant(account)),
            openTicket: () => openTicket(account),
        }
        return account
    }

    return { openAccount }
}
