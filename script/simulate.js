import { simulate } from '../test/support/simulation.js'

// Usage: node script/simulate.js [RUNS] [FIRST_SEED]
const [runs = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number)
const counts = {}

for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    const cleanUps = []
    const outcome = await simulate({ after: (cleanUp) => cleanUps.push(cleanUp) }, seed).catch((error) => {
        console.error(`${seed}: ${error.message}`)
        process.exitCode = 1
        return 'FAULT'
    })
    cleanUps.forEach((cleanUp) => cleanUp())
    counts[outcome] = (counts[outcome] ?? 0) + 1
}
console.log(counts)
