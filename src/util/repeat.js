/** Calls `run` every `ms` until the returned function is called. */
export function repeatEvery(clock, ms, run) {
    let cancel
    const plan = () => {
        cancel = clock.after(ms, () => {
            plan()
            run()
        })
    }
    plan()
    return () => cancel()
}

/** Gathers the functions that end a feature's timers and subscriptions. */
export function createCleanUps() {
    const cleanUps = []
    return {
        add: (...added) => void cleanUps.push(...added),
        run: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
    }
}
