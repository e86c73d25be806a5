import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { expect, test } from '@playwright/test'
import { listFiles, makeTempFolder, removeFolder } from '../support/disk.js'
import { createPageActions } from './support/page-actions.js'
import { createUserFlows } from './support/user-flows.js'

const START_SCRIPT = path.join(import.meta.dirname, '../../dev/start.js')
const APP_URL_PATTERN = /Tributary is at (\S+),/
const BUNDLE_TIMEOUT_MS = 400_000

test.use({ viewport: { width: 1280, height: 900 } })

// A stream is used because its code is loaded with import(), which the dev server handles unlike the exported build.
test('the dev command serves an app that downloads a stream', async ({ page }) => {
    test.setTimeout(2 * BUNDLE_TIMEOUT_MS)
    const dataDirectory = makeTempFolder()
    const devProcess = spawn(process.execPath, [START_SCRIPT, '--data', dataDirectory], {
        stdio: ['ignore', 'pipe', 'ignore'],
    })
    const exitPromise = once(devProcess, 'exit')
    let output = ''
    devProcess.stdout.on('data', (chunk) => (output += chunk))
    try {
        await expect.poll(() => output, { timeout: BUNDLE_TIMEOUT_MS }).toMatch(APP_URL_PATTERN)
        await page.goto(APP_URL_PATTERN.exec(output)[1], { timeout: BUNDLE_TIMEOUT_MS })
        const sampleSiteUrl = await page.getByLabel('Sample site address').inputValue()

        await createUserFlows(page, createPageActions(page)).addDownload(`${sampleSiteUrl}qualities/index.m3u8`)

        await expect.poll(() => listFiles(path.join(dataDirectory, 'primary/Download/Tributary'))).toEqual(['index.mp4'])
    } finally {
        devProcess.kill('SIGINT')
        await exitPromise
        removeFolder(dataDirectory)
    }
})
