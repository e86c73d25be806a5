import { KIB, MIB, SECOND_MS } from '../../../src/constant.js'
import { createContent } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { openVirtualApp } from '../../support/virtual-app.js'

export const SMALL_FILE = createContent(64 * KIB)
export const LARGE_FILE = createContent(512 * MIB)

/** Serves SMALL_FILE for a path that contains "small", and LARGE_FILE for any other. */
export const serveBySize = (request) => serveFile(request, request.url.pathname.includes('small') ? SMALL_FILE : LARGE_FILE)

/** Node reads `TZ` again on assignment, and every test file has its own process. */
export function setTimeZone(timeZone) {
    process.env.TZ = timeZone
}

/**
 * Opens the core on a virtual clock at the local time `localTime` (by default a Monday noon) in `timeZone`. On the default
 * network a small file takes 2 s, and a large one outlasts every test.
 */
export async function openPlannerApp(t, { timeZone = 'Europe/Berlin', localTime = '2027-01-04T12:00', ...options } = {}) {
    setTimeZone(timeZone)
    const app = await openVirtualApp(t, {
        handle: serveBySize,
        shape: { connection: () => ({ rate: 32 * KIB }) },
        startsAt: Date.parse(localTime),
        ...options,
    })
    const advanceSeconds = (seconds) => app.clock.advance(seconds * SECOND_MS)
    const setClock = (dateTime) => void (app.switches.clockOffsetMs = Date.parse(dateTime) - app.clock.now())

    return Object.assign(app, {
        advanceSeconds,
        setClock,

        /** Returns the task's state, followed by what it waits for if anything, e.g. "paused:quota". */
        getStatus: (id) => [app.download.get(id).state, app.download.get(id).waitingFor].filter(Boolean).join(':'),

        addTasks(names, draft) {
            const urls = names.map((name) => `${app.server.origin}/${name}`)
            return app.clock.finish(app.download.addMany(urls, { threads: 1, ...draft }))
        },

        /** Sets the clock to `dateTime` (local unless it has an offset), and runs the timers that read it. */
        async jumpTo(dateTime) {
            setClock(dateTime)
            await advanceSeconds(1.1)
        },

        /** Closes the app and opens it again, at `dateTime` if given. */
        async reopen(dateTime) {
            await app.clock.finish(app.stop())
            await app.clock.finish(app.killAndReopen(() => dateTime && setClock(dateTime)))
        },
    })
}
