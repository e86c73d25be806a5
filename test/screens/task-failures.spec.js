import { KIB, SECOND_MS } from '../../src/constant.js'
import { BEHAVIOURS } from '../server/behaviours.js'
import { createContent, hashOf } from '../server/content.js'
import { replyWith } from '../server/replies.js'
import { expect, test } from './support/test.js'

const CONTENT = createContent(2e6)
const LONGEST_BACKOFF_MS = 8 * SECOND_MS

/** Adds `url` and skips the retry backoffs until its task is listed under Failed. */
async function addFailingDownload({ app, page }, url) {
    await page.clock.install()
    await app.addDownload(url)
    await app.openTab('Failed')
    await expect(async () => {
        await page.clock.fastForward(LONGEST_BACKOFF_MS)
        await expect(app.getByRole('button', 'Retry')).toBeVisible({ timeout: SECOND_MS })
    }).toPass()
}

const EXPECTED_CAUSES = {
    403: 'The server refused access (HTTP 403).',
    404: 'The file was not found (HTTP 404).',
    500: 'The server had an error (HTTP 500).',
}

for (const [status, expectedCause] of Object.entries(EXPECTED_CAUSES)) {
    test(`a failed row names HTTP ${status}`, async ({ app, page }) => {
        const server = await app.serveHandler(() => replyWith(Number(status)))

        await addFailingDownload({ app, page }, `${server.origin}/notes.zip`)

        await expect(app.getRow('notes.zip')).toContainText(expectedCause)
    })
}

test('a failed row names a refused connection', async ({ app, page }) => {
    const server = await app.serveContent(CONTENT)
    server.close()

    await addFailingDownload({ app, page }, `${server.origin}/notes.zip`)

    await expect(app.getRow('notes.zip')).toContainText('The server refused the connection.')
})

test('Renew link completes a failed task from a new URL', async ({ app, page }) => {
    const expiredServer = await app.serveHandler(() => replyWith(410))
    const server = await app.serveContent(CONTENT)
    await addFailingDownload({ app, page }, `${expiredServer.origin}/notes.zip`)

    await app.press('Renew link')
    await app.fillField('New link', `${server.origin}/notes.zip`)
    await app.press('Carry on')

    await app.expectFile('notes.zip', CONTENT)
})

test('copied error details hold the HTTP status and no token', async ({ app, page }) => {
    const server = await app.serveHandler(() => replyWith(403))
    await addFailingDownload({ app, page }, `${server.origin}/notes.zip?token=hunter2`)

    await app.pressRow('notes.zip')
    await app.press('Copy details')

    await expect.poll(app.readClipboard).toContain('HTTP 403')
    expect(await app.readClipboard()).not.toContain('hunter2')
})

test('a mistyped hash is corrected without another request', async ({ app }) => {
    const server = await app.serveContent(CONTENT)
    await app.addDownload(`${server.origin}/notes.zip`, () => app.enterExpectedHash('0'.repeat(64)))
    await app.openTask('Completed', 'notes.zip')
    const requestCount = server.stats.requests.length

    await app.fillSheet('Correct the hash', { 'MD5, SHA-1 or SHA-256': hashOf(CONTENT) })

    await app.expectText('SHA-256 matches')
    expect(server.stats.requests).toHaveLength(requestCount)
})

test.describe('a task that cannot resume warns before', () => {
    test.beforeEach(async ({ app }) => {
        const server = await app.serveHandler(BEHAVIOURS['has no ranges'](CONTENT), 10 * KIB)
        await app.createQueue('Serial')
        await app.addDownload(`${server.origin}/notes.zip`)
        await app.expectText('Using a single connection')
        await app.pressRow('notes.zip')
    })

    test('it is paused', async ({ app }) => {
        await app.press('Pause')

        await app.expectScreen('This server cannot resume')
    })

    test('its output directory changes', async ({ app }) => {
        await app.pressRow('Save to')
        await app.selectOption('Choose folder', /^App folder/)

        await app.expectScreen('This server cannot resume')
    })

    test('it joins a queue', async ({ app }) => {
        await app.selectOption('Queue', 'Serial')

        await app.expectScreen('This server cannot resume')
    })
})
