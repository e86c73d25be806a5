import { findChromium } from '../../support/find-program.js'

export const LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    // Only loopback names resolve, so no test can reach the internet.
    args: ['--host-resolver-rules=MAP *localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
}

export const CONTEXT_OPTIONS = {
    viewport: { width: 390, height: 800 },
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
}
