// Preloaded with `node --import`. Sends SIGKILL to its own process during a join, which is too brief to hit from outside.

import fs from 'node:fs'
import { MIB } from '../../src/constant.js'

// Only the join reads this much back from disk. The odd size puts the kill in the middle of a piece.
const KILL_AFTER_READ_BYTES = 21.3 * MIB

const { readSync } = fs
let totalReadBytes = 0

fs.readSync = (...args) => {
    const byteCount = readSync(...args)
    totalReadBytes += byteCount
    if (totalReadBytes >= KILL_AFTER_READ_BYTES) {
        process.kill(process.pid, 'SIGKILL')
    }
    return byteCount
}
