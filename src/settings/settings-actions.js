import { BATTERY_THRESHOLD, THREADS } from '../constant.js'
import { Failure } from '../failure.js'
import { parseLink } from '../input/link.js'
import { checkWithin, parseSize, UNIT_BYTES } from '../input/number.js'

const LOWEST_SPEED_LIMIT = 10 * UNIT_BYTES.kB

function readSpeedLimit({ amount, unit }) {
    const limit = amount.trim() === '' ? null : parseSize(amount, UNIT_BYTES[unit])
    if (limit !== null && limit < LOWEST_SPEED_LIMIT) {
        throw new Failure('speed-too-low', { limitBytes: LOWEST_SPEED_LIMIT })
    }
    return limit
}

function readSearchAddress(text) {
    const address = text.trim() === '' ? null : parseLink(text).replace(/=$/, '=%s')
    if (address?.includes('%s') === false) {
        throw new Failure('search-address')
    }
    return address
}

const READERS = {
    defaultThreads: (threads) => checkWithin(threads, THREADS, 'threads'),
    batteryThreshold: (percent) => checkWithin(percent, BATTERY_THRESHOLD, 'battery-threshold'),
    speedLimit: readSpeedLimit,
    searchAddress: readSearchAddress,
}

export const createSettingsActions = (saved) => ({
    set(name, input) {
        saved[name] = READERS[name] ? READERS[name](input) : input
    },
})
