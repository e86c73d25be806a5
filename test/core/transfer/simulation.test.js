import assert from 'node:assert/strict'
import { test } from 'node:test'
import { simulate } from '../../support/simulation.js'

const RUNS = 200

test('mixed server faults, pauses, write errors and kills end in the exact file or a clear failure', async (t) => {
    let completedCount = 0
    for (let seed = 1; seed <= RUNS; seed++) {
        completedCount += Number((await simulate(t, seed)) === 'completed')
    }
    assert.ok(completedCount > 0.8 * RUNS)
})
