/** An error with a code, which `locale/` turns into a cause and a next step. Its details are shown, so they hold no secret. */
export class Failure extends Error {
    constructor(code, details = {}) {
        super(code)
        this.name = 'Failure'
        this.code = code
        this.details = details
    }
}

export function toFailure(error) {
    return error instanceof Failure ? error : new Failure('unexpected', { kind: error?.name })
}

/** The plain form of an error that state and storage hold. */
export function toProblem(error) {
    const { code, details } = toFailure(error)
    return { code, details }
}
