import path from 'node:path'
import { chromium, expect } from '@playwright/test'
import { KIB, MIB } from '../src/constant.js'
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from '../test/screens/support/browser-options.js'
import { launchApp } from '../test/screens/support/launch-app.js'
import buildWeb from '../test/screens/support/web-build.js'
import { createContent } from '../test/server/content.js'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/screenshots')
const QUEUED_FILES = [
    { name: 'Lecture 07, Fourier series.mp4', sizeBytes: 684e6 },
    { name: 'Lecture 08, Sampling.mp4', sizeBytes: 655e6 },
    { name: 'Lecture 09, Convolution.mp4', sizeBytes: 702e6 },
    { name: 'problem-sets.zip', sizeBytes: 12e6 },
    { name: 'maps-offline-alps.obf', sizeBytes: 1.2e9 },
]

await buildWeb()
const browser = await chromium.launch(LAUNCH_OPTIONS)
const page = await browser.newPage({ ...CONTEXT_OPTIONS, viewport: { width: 390, height: 740 }, deviceScaleFactor: 1.5 })
const app = await launchApp(page)

const saveScreenshot = (name) => page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) })

async function addFile({ name, sizeBytes, bytesPerSecond = 5 * MIB }, fillOptions) {
    const server = await app.serveContent(createContent(sizeBytes), bytesPerSecond)
    await app.addDownload(`${server.origin}/${encodeURIComponent(name)}`, async () => {
        await app.expectText('can be split')
        await fillOptions?.()
    })
}

try {
    await app.setSwitches({ hasCard: true })
    await app.visitUrl(`${app.host.samples.origin}/player`)
    await app.createLabel('Linux')
    await app.createQueue('Overnight')
    await app.openTab('Settings')
    await app.fillSheet('Quota', { Amount: '2' })

    await addFile({ name: 'field-photos.zip', sizeBytes: 47e6, bytesPerSecond: 700 * KIB })
    for (const file of QUEUED_FILES) {
        await addFile(file, () => app.selectOption('Queue', 'Overnight'))
    }
    await addFile({ name: 'debian-amd64-netinst.iso', sizeBytes: 820e6, bytesPerSecond: 20 * MIB }, async () => {
        await app.selectMaxThreads()
        await app.selectOption('Label', 'Linux')
    })

    await app.pressRow('debian')
    await expect(app.getByRole('progressbar', 'Progress')).toHaveAttribute('aria-valuenow', /^6\d$/, { timeout: 120_000 })
    await saveScreenshot('task-detail')
    await app.press('Back')
    await saveScreenshot('downloads')

    await app.openTab('Planner')
    await app.pressRow('Overnight')
    await app.getByRole('img', 'Drag problem-sets.zip').hover()
    await saveScreenshot('queue')
    await app.press('Back')

    await app.openTab('Browser')
    await app.press('Videos, 1 found')
    await saveScreenshot('videos')
} finally {
    await browser.close()
    app.close()
}
