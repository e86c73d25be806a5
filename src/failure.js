/** An error with a code, which `locale/` turns into a cause and a next step. Its details are shown, so they hold no secret. */
export class Failure extends Error {
    constructor(code, details = {}) {
        super(code)
        this.name = 'Failure'
        this.code = code
        this.details = details
    }
}

/** The plain form of an error that state and storage hold. */
export function toProblem(error) {
    if (error instanceof Failure) {
        return { code: error.code, details: error.details }
    }
    // Its message is left out, because libraries quote links and headers in theirs.
    console.error(error?.stack?.replace(error.message, ''))
    return { code: 'unexpected', details: { kind: error?.name } }
}
