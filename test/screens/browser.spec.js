import { SAMPLE_FILE } from '../../dev/sample/site.js'
import { replyWith, replyWithPage, serveFile } from '../server/replies.js'
import { inspectMp4 } from '../support/mp4.js'
import { expect, test } from './support/test.js'

const visitSamplePage = (app, path) => app.visitUrl(app.host.samples.origin + path)
const expectPageTitle = (app, title) => expect(app.getWebPage().locator('h1')).toHaveText(title)

test('an address without a scheme loads', async ({ app }) => {
    await app.visitUrl(new URL(app.host.samples.origin).host)

    await expectPageTitle(app, 'Sample site')
})

test('back and forward move through the history of a tab', async ({ app }) => {
    await visitSamplePage(app, '/')
    await app.pressInWebPage('A page with an mp4')
    await expectPageTitle(app, 'Course trailer')

    await app.press('Previous page')
    await expectPageTitle(app, 'Sample site')

    await app.press('Next page')
    await expectPageTitle(app, 'Course trailer')
})

test('navigation clears the captured videos', async ({ app }) => {
    await visitSamplePage(app, '/video')
    await app.getByRole('button', 'Videos, 1 found').waitFor()

    await visitSamplePage(app, '/members')

    await expect(app.getByRole('button', 'Videos, none found')).toBeVisible()
})

test('a tab is not reloaded after a visit to another screen', async ({ app }) => {
    const server = await app.serveHandler(() => replyWithPage('<h1>Kept</h1>'))
    await app.visitUrl(server.origin)
    await expectPageTitle(app, 'Kept')

    await app.openTab('Tools')
    await app.pressRow('Hash Checker')
    await app.press('Back')
    await app.openTab('Browser')

    await expectPageTitle(app, 'Kept')
    expect(server.stats.requests).toHaveLength(1)
})

test('plain words go to the search address that the user sets', async ({ app }) => {
    const server = await app.serveHandler(({ url }) => replyWithPage(`<h1>${url.search}</h1>`))

    await app.visitUrl('fourier series')
    await app.expectScreen('Search address')
    await app.fillField('Address', `${server.origin}/?q=%s`)
    await app.press('Save')

    await expectPageTitle(app, '?q=fourier%20series')
})

test('an unreachable server shows the error page', async ({ app }) => {
    const server = await app.serveHandler(() => replyWithPage())
    server.close()

    await app.visitUrl(server.origin)

    await app.expectText('This page could not be loaded')
})

const FILE_LINKS = [
    { path: '/', linkText: 'A file link', expectedName: 'problem-sets.zip' },
    { path: '/', linkText: 'A file that only its headers show', expectedName: 'field-photos.zip' },
    { path: '/members', linkText: 'Members’ notes', expectedName: 'notes.pdf' },
]

for (const { path, linkText, expectedName } of FILE_LINKS) {
    test(`the link "${linkText}" downloads through a prefilled form`, async ({ app }) => {
        await visitSamplePage(app, path)

        await app.pressInWebPage(linkText)
        await app.submitDownload()

        await app.expectFile(expectedName, SAMPLE_FILE)
    })
}

test('a long press on a link offers Download', async ({ app }) => {
    await visitSamplePage(app, '/')

    await app.getWebPage().getByText('A file link').click({ button: 'right' })
    await app.press('Download')

    await expect(app.getByRole('textbox', 'Link')).toHaveValue(/problem-sets\.zip$/)
})

test('a pressed new-window link opens a tab', async ({ app }) => {
    await visitSamplePage(app, '/windows')

    await app.pressInWebPage('A link to a new window')

    await expect(app.getByRole('button', 'Tabs, 2 open')).toBeVisible()
    await expectPageTitle(app, 'Course trailer')
})

test('a scripted pop-up is blocked until the user opens it', async ({ app }) => {
    await visitSamplePage(app, '/windows')

    await app.pressInWebPage('A pop-up')
    await app.expectText('Pop-up blocked')

    await app.press('Open')
    await expectPageTitle(app, 'Lecture 07, Fourier series')
})

test('a link to another app asks first', async ({ app }) => {
    await visitSamplePage(app, '/windows')

    await app.pressInWebPage('Another app')

    await app.expectText('This page wants to open another app')
    expect(await app.getSwitches()).toMatchObject({ handedOver: null })
})

const PLAYER_PAGES = [
    { player: 'hls.js', path: '/player', expectedName: 'Lecture 07, Fourier series.mp4' },
    { player: 'video.js', path: '/video-js', expectedName: 'Lecture 08, Sampling.mp4' },
    { player: 'a cross-origin frame', path: '/framed', expectedName: 'Lecture 09, Convolution.mp4' },
]

for (const { player, path, expectedName } of PLAYER_PAGES) {
    test(`a stream played by ${player} is saved as one MP4`, async ({ app }) => {
        await visitSamplePage(app, path)

        await app.press('Videos, 1 found')
        await app.press('144p', 'radio')
        await app.press(`Download ${expectedName}`)
        await app.submitDownload()
        await app.openTask('Completed', expectedName)

        expect(await inspectMp4(app.readFile(expectedName))).toMatchObject({ videoCodec: 'avc', audioCodec: 'aac' })
    })
}

test('a video added after the page has loaded is captured', async ({ app }) => {
    const addVideo = `document.body.innerHTML = '<video><source src=/late.mp4></video>'`
    const server = await app.serveHandler(() => replyWithPage(`<button onclick="${addVideo}">Play</button>`))
    await app.visitUrl(server.origin)

    await app.pressInWebPage('Play')

    await expect(app.getByRole('button', 'Videos, 1 found')).toBeVisible()
})

test('Renew link reopens the source page and adopts its new link', async ({ app }) => {
    let pageLoadCount = 0
    const server = await app.serveHandler((request) => {
        if (request.url.pathname === '/') {
            return replyWithPage(`<a href="/notes.zip?token=${++pageLoadCount}">Notes</a>`)
        }
        // A Retry-After this long fails the task without retries.
        return request.url.search === '?token=1'
            ? replyWith(403, { 'retry-after': 86_400 })
            : serveFile(request, SAMPLE_FILE)
    })
    await app.visitUrl(server.origin)
    await app.pressInWebPage('Notes')
    await app.submitDownload()

    await app.openTab('Failed')
    await app.press('Renew link')
    await app.press('Get it from its page')
    await app.pressInWebPage('Notes')
    await app.press('Use this link')

    await app.expectFile('notes.zip', SAMPLE_FILE)
})

test('clearing the history keeps bookmarks', async ({ app }) => {
    await visitSamplePage(app, '/members')
    await expectPageTitle(app, 'Members')
    await app.press(/^Tabs/)
    await app.press('Bookmark')
    await app.press('New tab')

    await app.press('Clear history')
    await app.press('Clear')

    await expect(app.getByRole('button', /^Members/)).toHaveCount(1)
    await app.expectNoText('History')
})
