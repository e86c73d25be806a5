import { proxy } from 'valtio/vanilla'
import { periodStartOf } from './period.js'

/** `state` is apart from `saved` because the dispatcher watches it, and counting bytes must not wake the dispatcher. */
export const createQuotaState = (clock, stored) => ({
    saved: proxy({
        limitBytes: null,
        period: 'day',
        usedBytes: 0,
        periodStart: periodStartOf('day', clock.now()),
        ...stored,
    }),
    state: proxy({ isSpent: false }),
})
