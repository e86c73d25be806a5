let lastStamp = 0

/** Ids sort in the order they were made. */
export function createId(clock) {
    lastStamp = Math.max(lastStamp + 1, Math.floor(clock.now()) * 1000)
    return `${lastStamp.toString(36).padStart(11, '0')}-${Math.random().toString(36).slice(2, 6)}`
}
