import { Failure, toProblem } from '../failure.js'

/**
 * Runs each field's reader, which is given the values read so far, and gives the values. If any fail, it throws one
 * `invalid` failure whose details hold each field's problem, so that a form can show them all at once.
 */
export function readFields(readers) {
    const values = {}
    const problems = {}
    for (const [field, read] of Object.entries(readers)) {
        try {
            values[field] = read(values)
        } catch (error) {
            problems[field] = toProblem(error)
        }
    }
    if (Object.keys(problems).length > 0) {
        throw new Failure('invalid', problems)
    }
    return values
}

/** What `read` gives, or null where it refuses. For looking at text that is still being typed. */
export function readOrNull(read) {
    try {
        return read()
    } catch {
        return null
    }
}
