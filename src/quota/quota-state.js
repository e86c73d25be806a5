import { proxy } from 'valtio/vanilla'

/**
 * `usedBytes` and `periodStart` are derived from `bytesByDate`, which maps each recent local date to its byte count.
 * `state` is separate from `saved` because the dispatcher subscribes to it, and counting bytes must not trigger a dispatch.
 */
export function createQuotaState(stored) {
    // A stored record without `bytesByDate` has only its period's total.
    const bytesByDate = stored?.usedBytes > 0 ? { [stored.periodStart]: stored.usedBytes } : {}
    return {
        saved: proxy({ limitBytes: null, period: 'day', usedBytes: 0, periodStart: null, bytesByDate, ...stored }),
        state: proxy({ isSpent: false }),
    }
}
