/** Gives a function that runs async jobs one after another. */
export function createTurns() {
    let last = Promise.resolve()
    return (job) => {
        const result = last.then(job)
        last = result.catch(() => {})
        return result
    }
}
