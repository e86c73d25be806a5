/** The real time. It is the same on the phone, in a browser and on Node, so every entry point can hand it in. */
export const systemClock = {
    now: () => Date.now(),
    elapsed: () => performance.now(),
    after(ms, run) {
        const timer = setTimeout(run, ms)
        return () => clearTimeout(timer)
    },
}
