export const KIB = 1024
export const MIB = 1024 * KIB
export const GIB = 1024 * MIB

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const THREADS = { min: 1, max: 16, initial: 8 }
export const BATTERY_THRESHOLD = { min: 5, max: 50, initial: 15 }
export const PIN_DIGITS = { min: 4, max: 8 }

export const LIMIT = {
    runningTasks: 5,
    connections: 32,
    redirects: 20,
    linkLength: 8000,
    headerLength: 16000,
    links: 5000,
    linkListLength: 5_000_000,
    nameLength: 30,
    tabs: 20,
    cardFileBytes: 4 * GIB - 1,
}
