/** Gives a function that runs async jobs one after another, so that a late native reply cannot undo a newer call. */
export function createInOrder() {
    let latest = Promise.resolve()
    return (job) => {
        latest = latest.then(job, job)
        return latest
    }
}
