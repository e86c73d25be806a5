import { Failure, toProblem } from '../failure.js'

const PART_NAME = /^(.+)\.(\d{3,5})$/
const NAMED_GAPS = 5

export function readPartName(name) {
    const match = PART_NAME.exec(name)
    return match && { wholeName: match[1], number: Number(match[2]), width: match[2].length }
}

/** Files, `{ ref, name, size }`, laid end to end. */
export function layEndToEnd(files) {
    let end = 0
    const parts = files.map((file) => ({ ...file, start: end, end: (end += file.size) }))
    return { parts, whole: { start: 0, end } }
}

function findProblem(numbered) {
    const present = new Set(numbered.map(({ number }) => number))
    const width = numbered[0].width
    const all = Array.from({ length: numbered.at(-1).number }, (_, index) => index + 1)
    const missing = all.filter((number) => !present.has(number)).map((number) => `.${String(number).padStart(width, '0')}`)
    if (missing.length > 0) {
        const names = missing.length > NAMED_GAPS ? [...missing.slice(0, NAMED_GAPS - 1), `… ${missing.at(-1)}`] : missing
        return new Failure('parts-missing', { names: names.join(', ') })
    }
    if (present.size < numbered.length) {
        return new Failure('parts-repeated', {
            name: numbered.find(({ number }, index) => number === numbered[index - 1]?.number).name,
        })
    }
    return numbered.length < 2 ? new Failure('parts-too-few') : null
}

/** The join plan for the numbered parts of one file. A `problem` blocks the join, and `warnings` do not. */
export function planPartJoin(files) {
    const numbered = files.map((file) => ({ ...file, ...readPartName(file.name) })).sort((a, b) => a.number - b.number)
    const failure = findProblem(numbered)
    const fullSize = numbered[0].size
    const short = numbered.slice(0, -1).find(({ size }) => size < fullSize)
    const warnings = [
        short && { code: 'part-short', details: { name: short.name } },
        // A splitter fills every part but the last.
        numbered.at(-1).size === fullSize && { code: 'parts-may-continue' },
    ]
    return {
        ...layEndToEnd(numbered),
        name: numbered[0].wholeName,
        problem: failure && toProblem(failure),
        warnings: failure ? [] : warnings.filter(Boolean),
    }
}
