import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }

/** Runs Expo's command line in this folder, which is the web build's project root. */
export function spawnExpo(args, { env, stdio }) {
    const cli = createRequire(import.meta.url).resolve('expo/bin/cli')
    const cwd = fileURLToPath(new URL('.', import.meta.url))
    return spawn(process.execPath, [cli, ...args], { cwd, stdio, env: { ...process.env, ...OFFLINE, ...env } })
}
