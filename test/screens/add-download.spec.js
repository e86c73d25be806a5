import { KIB } from '../../src/constant.js'
import { BEHAVIOURS } from '../server/behaviours.js'
import { bytesOf, contentOf, createContent, hashOf } from '../server/content.js'
import { replyWith, serveFile } from '../server/replies.js'
import { expect, test } from './support/test.js'

const CONTENT = createContent(2e6)

test('a link pasted inside a sentence is extracted', async ({ app }) => {
    const url = `${(await app.serveContent(CONTENT)).origin}/notes.zip`

    await app.openAddDownload(`Here you go: ${url}, enjoy!`)

    await expect(app.getByRole('textbox', 'Link')).toHaveValue(url)
    await app.expectText('2 MB · can be split and resumed')
})

test('a partly typed link is not requested', async ({ app, page }) => {
    const server = await app.serveContent(CONTENT)
    await app.press('Add URL')

    await app.getByRole('textbox', 'Link').pressSequentially(`${server.origin}/no`)
    // Longer than the debounce of the HEAD request.
    await page.waitForTimeout(1000)
    await page.keyboard.type('tes.zip')

    await app.expectText('can be split')
    expect(server.stats.requests.map(({ url }) => url.pathname)).toEqual(['/notes.zip'])
})

test('the file name is prefilled from Content-Disposition', async ({ app }) => {
    await app.openAddDownload(`${app.host.samples.origin}/get?id=7`)

    await expect(app.getByRole('textbox', 'File name')).toHaveValue('field-photos.zip')
})

test('a link that is not http or https is refused with its cause', async ({ app }) => {
    await app.openAddDownload('ftp://files.example/notes.zip')
    await app.press('Download')

    await app.expectText('Only http and https links can be downloaded.')
})

test('leaving a filled form asks first and keeps the input', async ({ app }) => {
    await app.openAddDownload('notes')

    await app.press('Back')
    await app.press('Keep editing')

    await expect(app.getByRole('textbox', 'Link')).toHaveValue('notes')
})

test('a duplicate link downloaded again gets a new file', async ({ app }) => {
    const url = `${(await app.serveContent(CONTENT)).origin}/notes.zip`
    await app.addDownload(url)
    await app.expectFile('notes.zip', CONTENT)

    await app.openAddDownload(url)
    await app.press('Download')
    await app.press('Download again')

    await app.expectFile('notes (1).zip', CONTENT)
})

test('a user name and password are sent as Basic authentication', async ({ app }) => {
    const server = await app.serveHandler((request) =>
        request.headers.authorization === `Basic ${btoa('ada:secret')}` ? serveFile(request, CONTENT) : replyWith(401),
    )

    await app.addDownload(`${server.origin}/notes.zip`, () =>
        app.fillSheet('Sign-in', { 'User name': 'ada', Password: 'secret' }),
    )

    await app.expectFile('notes.zip', CONTENT)
})

test('a line of md5sum output works as the expected hash', async ({ app }) => {
    const server = await app.serveContent(CONTENT)

    await app.addDownload(`${server.origin}/notes.zip`, () => app.enterExpectedHash(`${hashOf(CONTENT, 'md5')}  notes.zip`))
    await app.openTask('Completed', 'notes.zip')

    await app.expectText('MD5 matches')
})

test('portions are off for a server without ranges', async ({ app }) => {
    const server = await app.serveHandler(BEHAVIOURS['has no ranges'](CONTENT))

    await app.openAddDownload(`${server.origin}/notes.zip`)

    await app.expectText('Whole file only')
    await expect(app.getRow('Portion')).toBeHidden()
})

test('a finished portion offers the next one', async ({ app }) => {
    const server = await app.serveContent(CONTENT)
    await app.addDownload(`${server.origin}/notes.zip`, () => app.fillSheet('Portion', { To: '50' }))

    await app.openTask('Completed', 'notes.zip')
    await app.press('Download the next part')
    await app.submitDownload()

    await app.expectFile('notes.zip.bytes-1000000-1999999-of-2000000.part', contentOf(bytesOf(CONTENT, 1e6)))
})

test('too little free space suggests a portion that fits', async ({ app }) => {
    const server = await app.serveContent(createContent(500e6))
    await app.setSwitches({ freeBytes: 50e6 })

    await app.openAddDownload(`${server.origin}/video.mkv`)
    await app.press('Take a portion of 40 MB')

    await expect(app.getRow('Portion')).toContainText('0 B to 40 MB')
})

test('a start time schedules the task', async ({ app, page }) => {
    const server = await app.serveContent(CONTENT, 20 * KIB)
    await page.clock.setFixedTime(Date.UTC(2030, 0, 7, 12))

    await app.addDownload(`${server.origin}/notes.zip`, async () => {
        await app.press('At a time', 'radio')
        await app.fillField('Start time (24-hour)', '1.30')
    })
    await app.openTab('Planner')
    await app.openTab('Schedules')

    await expect(app.getRow('notes.zip')).toContainText('Next run tomorrow at 01:30')
})

test('a cancelled directory picker saves to the app directory and shows a banner', async ({ app }) => {
    await app.openAddDownload(`${(await app.serveContent(CONTENT)).origin}/notes.zip`)

    await app.press('Download')
    await app.press('Choose folder')
    await app.pressInPicker('Cancel')

    await app.expectText('Saving to the app folder')
    await app.expectFile('notes.zip', CONTENT, 'app')
})

test('a shared link prefills the form without downloading', async ({ app, page }) => {
    const server = await app.serveContent(CONTENT)

    await page.evaluate((text) => window.phone.shareLink(text), `Look: ${server.origin}/notes.zip`)

    await expect(app.getByRole('textbox', 'File name')).toHaveValue('notes.zip')
    expect(server.stats.sentBytes).toBe(0)
})

test('a numbered series downloads only its checked links', async ({ app }) => {
    const server = await app.serveContent(CONTENT)

    await app.findLinks(`${server.origin}/part[08-10].zip`)
    await app.press(/part09/, 'checkbox')
    await app.submitDownload('Add 2')

    await app.expectText('Nothing is downloading')
    expect(app.listFiles()).toEqual(['part08.zip', 'part10.zip'])
})

test('a CSV file saved on Windows gives its links', async ({ app }) => {
    app.writeDocument(
        'links.csv',
        '\ufeffLink;Note\r\nhttps://files.example/a.zip;one\r\nhttps://files.example/b.zip;two\r\n',
    )

    await app.press('More')
    await app.press('Add many links')
    await app.press('Text file')
    await app.pressInPicker('links.csv')

    await expect(app.getByRole('checkbox')).toHaveText([/^a\.zipfiles/, /^b\.zipfiles/])
})

test('more than 5,000 links are refused', async ({ app }) => {
    await app.findLinks('https://files.example/[1-5001].zip')

    await app.expectText('That is more than 5,000 links.')
})

test('an inserted SD card is offered and receives the file', async ({ app }) => {
    await app.openAddDownload(`${(await app.serveContent(CONTENT)).origin}/notes.zip`)
    await expect(app.getByRole('radio', 'SD card')).toBeHidden()

    await app.setSwitches({ hasCard: true })
    await app.press('SD card', 'radio')
    await app.pressInPicker('SD card/Tributary')
    await app.press('Download')

    await app.expectFile('notes.zip', CONTENT, 'sd/Tributary')
})

test('a failed submit scrolls to its error', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 500 })
    await app.openAddDownload('nonsense')
    await app.getRow('Sign-in').scrollIntoViewIfNeeded()

    await app.press('Download')

    await expect(app.getByText('That is not a complete link.')).toBeInViewport()
})

test('a link shared over a filled form returns to that form', async ({ app, page }) => {
    const server = await app.serveContent(CONTENT)
    await app.openAddDownload('unfinished')

    await page.evaluate((url) => window.phone.shareLink(url), `${server.origin}/notes.zip`)
    await app.expectText('can be split')
    await app.press('Download')
    await app.press('Use app folder')

    await expect(app.getByRole('textbox', 'Link')).toHaveValue('unfinished')
})

test('removing the selected SD card falls back to internal storage', async ({ app }) => {
    await app.setSwitches({ hasCard: true })
    await app.press('Add URL')
    await app.press('SD card', 'radio')
    await app.pressInPicker('SD card/Tributary')
    await expect(app.getByRole('radio', 'SD card')).toBeChecked()

    await app.setSwitches({ hasCard: false })

    await expect(app.getByRole('radio', 'Internal')).toBeChecked()
    await expect(app.getByRole('radio', 'SD card')).toBeHidden()
})
