import { MINUTE_MS } from '../constant.js'

const FIRST_WAIT_MS = 500

/** How many connections a server will take. After a refusal it tries one more now and then, and doubles while that works. */
export function createCap(clock) {
    let known = Infinity
    let waitMs = FIRST_WAIT_MS
    let tryMoreAt = 0

    return {
        known: () => known,
        limit: () => (clock.elapsed() >= tryMoreAt ? known + 1 : known),
        noteRefused(othersOpen, retryAfterMs = 0) {
            if (othersOpen >= known) {
                waitMs = Math.min(waitMs * 2, MINUTE_MS)
            }
            known = othersOpen
            tryMoreAt = clock.elapsed() + Math.max(waitMs, retryAfterMs)
        },
        noteAccepted(acceptedCount) {
            if (acceptedCount > known) {
                known = acceptedCount * 2
                waitMs = FIRST_WAIT_MS
            }
        },
    }
}
