import { KIB, MIB, MINUTE_MS } from '../../src/constant.js'
import { BEHAVIOURS } from '../server/behaviours.js'
import { createContent } from '../server/content.js'
import { expect, test } from './support/test.js'

const SMALL_CONTENT = createContent(3e6)
const LARGE_CONTENT = createContent(100e6)
// At this rate LARGE_CONTENT is still running when a test ends.
const SLOW_BYTES_PER_SECOND = 20 * KIB

test('1. a 100 MB file downloads over 16 chunks with the right SHA-256', async ({ app, page }) => {
    const server = await app.serveContent(LARGE_CONTENT, 10 * MIB)

    await app.addDownload(`${server.origin}/image.iso`, app.selectMaxThreads)
    await app.pressRow('image.iso')

    await expect(page.getByRole('progressbar', { name: /^Chunk/ })).toHaveCount(16)
    await app.expectFile('image.iso', LARGE_CONTENT)
    expect(server.stats.mostOpen).toBeGreaterThanOrEqual(16)
})

test('2. a server without ranges gets a single connection and a note', async ({ app }) => {
    const server = await app.serveHandler(BEHAVIOURS['has no ranges'](SMALL_CONTENT))

    await app.addDownload(`${server.origin}/song.flac`, () => app.expectText('a single connection is used'))
    await app.openTask('Completed', 'song.flac')

    await app.expectText('Using a single connection')
    await app.expectFile('song.flac', SMALL_CONTENT)
})

test('3. a task paused at 40% resumes there and transfers at most 1% extra', async ({ app }) => {
    const server = await app.serveContent(LARGE_CONTENT, 4 * MIB)
    const readPercent = async () => Number(await app.getByRole('progressbar', 'Progress').getAttribute('aria-valuenow'))
    await app.addDownload(`${server.origin}/video.mkv`)
    await app.pressRow('video.mkv')
    await expect.poll(readPercent, { intervals: [50] }).toBeGreaterThanOrEqual(40)

    // Bytes in flight are lost at a pause, and a slow machine lets more of them build up.
    server.setRateLimit(200 * KIB)
    await app.press('Pause')
    await app.expectText('Paused')
    server.setRateLimit(4 * MIB)
    await app.press('Resume')
    await app.expectText('Running')

    expect(await readPercent()).toBeGreaterThanOrEqual(40)
    // Hashing blocks this process, which also runs the server, so it must wait until the transfer has ended.
    await expect(app.getByRole('button', 'Open')).toBeVisible({ timeout: 90_000 })
    await app.expectFile('video.mkv', LARGE_CONTENT)
    expect(server.stats.sentBytes).toBeLessThanOrEqual(1.01 * LARGE_CONTENT.sizeBytes)
})

test('4. portions 0-50% and 50-100% join into the whole file', async ({ app }) => {
    const content = createContent(3_000_001)
    const url = `${(await app.serveContent(content)).origin}/atlas.pdf`
    await app.addDownload(url, () => app.fillSheet('Portion', { From: '0', To: '50' }))
    await app.addDownload(url, () => app.fillSheet('Portion', { From: '50', To: '100' }))

    await app.openTab('Tools')
    await app.pressRow('Range Joiner')
    await app.press('From downloads')
    await app.press(/bytes-1500000-/, 'checkbox')
    await app.press(/bytes-0-/, 'checkbox')
    await app.press('Add')
    await app.press('Join')

    await app.expectText('Joined into atlas.pdf')
    await app.expectFile('atlas.pdf', content)
})

test('5. a missing .003 blocks the join and is named', async ({ app }) => {
    for (const extension of ['001', '002', '004']) {
        app.writeDocument(`backup.7z.${extension}`, extension)
    }

    await app.openPartsInFileJoiner('backup.7z.001')

    await app.expectText('Missing .003.')
    await expect(app.getByRole('button', 'Join')).toBeDisabled()
})

test('6. a wrong expected hash ends in a warning that offers a re-download', async ({ app }) => {
    const server = await app.serveContent(SMALL_CONTENT)

    await app.addDownload(`${server.origin}/firmware.img`, () => app.enterExpectedHash('0'.repeat(64)))
    await app.openTask('Completed', 'firmware.img')

    await app.expectText('SHA-256 does not match')
    await app.press('Download again')
    await expect.poll(() => server.stats.sentBytes).toBeGreaterThanOrEqual(2 * SMALL_CONTENT.sizeBytes)
})

test('7. a task dragged to the top of a queue starts next', async ({ app }) => {
    const firstServer = await app.serveContent(SMALL_CONTENT, 20 * KIB)
    const otherServer = await app.serveContent(LARGE_CONTENT, SLOW_BYTES_PER_SECOND)
    await app.createQueue('Serial')
    for (const url of [
        `${firstServer.origin}/first.zip`,
        `${otherServer.origin}/second.zip`,
        `${otherServer.origin}/last.zip`,
    ]) {
        await app.addDownload(url, () => app.selectOption('Queue', 'Serial'))
    }
    await app.openTab('Planner')
    await app.pressRow('Serial')

    await app.dragAbove('last.zip', 'first.zip')
    await expect(app.getRow('last.zip')).toContainText('Next')
    await expect(app.getRow('first.zip')).toContainText('Running')
    firstServer.setRateLimit(null)

    await app.expectFile('first.zip', SMALL_CONTENT)
    await expect(app.getRow('last.zip')).toContainText('Running')
    await expect(app.getRow('second.zip')).toContainText('Next')
})

test('8. a queue scheduled 2 minutes ahead starts at that time', async ({ app, page }) => {
    const initialTime = Date.UTC(2030, 0, 7, 12, 0)
    const server = await app.serveContent(LARGE_CONTENT, SLOW_BYTES_PER_SECOND)
    await page.clock.setFixedTime(initialTime)
    await app.createQueue('Lunch')
    await app.pressRow('Lunch')
    await app.press('Schedule')
    await app.fillField('Start time (24-hour)', '12:02')
    await app.press('Save')
    await app.expectScreen('Lunch')
    await app.press('Back')
    await page.clock.setFixedTime(initialTime + 2 * MINUTE_MS - 1)
    await app.addDownload(`${server.origin}/video.mkv`, () => app.selectOption('Queue', 'Lunch'))
    await app.openTask('Queued', 'video.mkv')
    await app.expectText('Waiting for its schedule')
    expect(server.stats.sentBytes).toBe(0)

    await page.clock.setFixedTime(initialTime + 2 * MINUTE_MS)

    await app.expectText('Running')
})

test('9. a 10 MB daily quota pauses a 50 MB download near 10 MB', async ({ app }) => {
    const server = await app.serveContent(createContent(50e6), MIB)
    await app.openTab('Settings')
    await app.pressRow('Quota')
    await app.fillField('Amount', '10')
    await app.press('MB', 'radio')
    await app.press('Save')

    await app.addDownload(`${server.origin}/video.mkv`)

    await app.expectText('Paused: quota reached')
    expect(Math.abs(server.stats.sentBytes - 10e6)).toBeLessThan(1e6)
})

test('10. a battery at 14% pauses a task and the charger resumes it', async ({ app }) => {
    const server = await app.serveContent(LARGE_CONTENT, SLOW_BYTES_PER_SECOND)
    await app.addDownload(`${server.origin}/video.mkv`)
    await app.pressRow('video.mkv')
    await app.expectText('Running')

    await app.setSwitches({ batteryPercent: 14, isCharging: false })
    await app.expectText('Paused: battery is low')

    await app.setSwitches({ isCharging: true })
    await app.expectText('Running')
})

test('11. an embedded mp4 shows a badge of 1 and prefills Add download', async ({ app }) => {
    const { origin } = app.host.samples
    await app.visitUrl(`${origin}/video`)
    await expect(app.getByRole('button', 'Videos, 1 found')).toContainText('1')

    await app.press('Videos, 1 found')
    await app.press('Download course-trailer.mp4')

    await expect(app.getByRole('textbox', 'Link')).toHaveValue(`${origin}/course-trailer.mp4`)
    await expect(app.getByRole('textbox', 'File name')).toHaveValue('course-trailer.mp4')
})

test('11. a YouTube page shows no badge', async ({ app }) => {
    // The dev host answers YouTube's host names with the sample site's mp4 page.
    await app.visitUrl('m.youtube.com/watch?v=sample')

    await expect(app.getWebPage().locator('video')).not.toHaveJSProperty('readyState', 0)
    await expect(app.getByRole('button', 'Videos, none found')).not.toContainText(/\d/)
})

test('12. a file moved to the Private Box is hidden, and 5 wrong PINs lock the box', async ({ app }) => {
    const server = await app.serveContent(SMALL_CONTENT)
    await app.addDownload(`${server.origin}/diary.pdf`)
    await app.openTab('Completed')
    await app.moveToNewPrivateBox('diary.pdf', '2468')
    await app.press('Lock')

    for (let attempt = 0; attempt < 5; attempt++) {
        await app.enterPin('1111', 'Unlock')
    }

    await app.expectText('Locked for 5 minutes')
    await expect(app.getByRole('button', '2')).toBeDisabled()
    await app.press('Back')
    await app.expectText('No downloads yet')
    expect(app.listFiles()).toEqual([])
})
