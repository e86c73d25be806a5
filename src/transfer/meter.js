import { KIB, MIB, SECOND_MS } from '../constant.js'
import { clamp } from '../util/list.js'

const GRANT_SECONDS = 0.2
const GRANT_BYTES = { min: 4 * KIB, max: 2 * MIB }
// Requests start on the scheduler's ticks, and the time lost in waiting for one must not lower the speed.
const CATCH_UP_MS = 150

/**
 * Holds downloads to the quota and the speed limit. The phone cannot slow a reply down, so both act on requests: bytes
 * are reserved before they are asked for.
 */
export function createMeter({ clock, quota, speedLimit }) {
    let reservedBytes = 0
    let bookedUntil = 0

    /** One running task's share. Tasks book time one grant ahead, so they take turns. */
    function openAccount() {
        let creditBytes = 0
        let usableAt = 0

        function allowedBySpeed() {
            const limit = speedLimit()
            if (limit === null) {
                creditBytes = 0
                return Infinity
            }
            if (creditBytes <= 0) {
                const grantBytes = Math.round(clamp(limit * GRANT_SECONDS, GRANT_BYTES.min, GRANT_BYTES.max))
                const debtMs = (-creditBytes / limit) * SECOND_MS
                usableAt = Math.max(bookedUntil, clock.elapsed() - CATCH_UP_MS) + debtMs
                bookedUntil = usableAt + (grantBytes / limit) * SECOND_MS
                creditBytes = grantBytes
            }
            return clock.elapsed() >= usableAt ? creditBytes : 0
        }

        const available = () => Math.max(0, Math.min(quota.remainingBytes() - reservedBytes, allowedBySpeed()))

        function charge(byteCount) {
            if (speedLimit() !== null) {
                creditBytes -= byteCount
            }
        }

        /** One request's reservation. */
        function openTicket() {
            let heldBytes = 0
            function hold(byteCount) {
                heldBytes += byteCount
                reservedBytes += byteCount
            }
            return {
                reserve(wantedBytes) {
                    const grantedBytes = Math.min(wantedBytes, available())
                    hold(grantedBytes)
                    charge(grantedBytes)
                    return grantedBytes
                },
                spend(byteCount) {
                    if (byteCount > heldBytes) {
                        charge(byteCount - heldBytes)
                    }
                    hold(-Math.min(byteCount, heldBytes))
                    quota.count(byteCount)
                },
                close() {
                    charge(-heldBytes)
                    hold(-heldBytes)
                },
            }
        }

        return { available, openTicket }
    }

    return { openAccount }
}
