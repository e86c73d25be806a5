export const TICKS_PER_SECOND = 90_000

/** Timestamps have 33 bits, so they start again from zero every 26.5 hours. */
export const WRAP_SECONDS = 2 ** 33 / TICKS_PER_SECOND

/** Of all the times that a timestamp can stand for, the one nearest to `nearby`. */
export const unwrap = (time, nearby) => time + Math.round((nearby - time) / WRAP_SECONDS) * WRAP_SECONDS
