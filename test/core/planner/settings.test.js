import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openPlannerApp } from './planner-app.js'

const INVALID_INPUTS = [
    ['defaultThreads', 0, 'threads'],
    ['defaultThreads', 17, 'threads'],
    ['batteryThreshold', 4, 'battery-threshold'],
    ['batteryThreshold', 51, 'battery-threshold'],
    ['speedLimit', { amount: '9', unit: 'kB' }, 'speed-too-low'],
    ['speedLimit', { amount: '-1', unit: 'MB' }, 'number-invalid'],
    ['searchAddress', 'https://search.test/', 'search-address'],
]

const VALID_INPUTS = [
    ['defaultThreads', 16, 16],
    ['batteryThreshold', 50, 50],
    ['speedLimit', { amount: '1,5', unit: 'MB' }, 1_500_000],
    ['speedLimit', { amount: ' ', unit: 'MB' }, null],
    ['searchAddress', 'https://search.test/?q=', 'https://search.test/?q=%s'],
    ['analyticsOptIn', true, true],
]

for (const [name, input, code] of INVALID_INPUTS) {
    test(`${name} rejects ${JSON.stringify(input)} and keeps its value`, async (t) => {
        const { settings } = await openPlannerApp(t)
        const initialValue = settings.saved[name]

        assert.throws(() => settings.set(name, input), { code })

        assert.equal(settings.saved[name], initialValue)
    })
}

for (const [name, input, expected] of VALID_INPUTS) {
    test(`${name} stores ${JSON.stringify(input)} as ${expected}`, async (t) => {
        const app = await openPlannerApp(t)

        app.settings.set(name, input)
        await app.reopen()

        assert.equal(app.settings.saved[name], expected)
    })
}
