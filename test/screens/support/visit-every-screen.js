import { KIB, MIB } from '../../../src/constant.js'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { bytesOf, createContent } from '../../server/content.js'
import { replyWith } from '../../server/replies.js'

const LONG_NAME = 'Lecture 08, Sampling and the reconstruction of band-limited signals, with worked examples.mp4'
const SMALL_CONTENT = createContent(3e6)
const LARGE_CONTENT = createContent(684e6)

async function visitEmptyScreens(app, onScreen) {
    await onScreen('downloads-empty')
    for (const tabName of ['Browser', 'Tools', 'Planner', 'Schedules', 'Labels', 'Settings']) {
        await app.openTab(tabName)
        await onScreen(`${tabName.toLowerCase()}-empty`)
    }
    await app.pressRow('Quota')
    await app.fillField('Amount', '5')
    await onScreen('quota')
    await app.press('Save')
    await app.createLabel('Linux')
    await app.createQueue('Overnight')
}

async function visitEndedDownloads(app, onScreen) {
    const forbiddingServer = await app.serveHandler(() => replyWith(403, { 'retry-after': 86_400 }))
    const server = await app.serveContent(SMALL_CONTENT)
    await app.addDownload(`${forbiddingServer.origin}/expired-link.pdf`)
    await app.addDownload(`${server.origin}/concert-archive.flac`)
    await app.addDownload(`${server.origin}/firmware.img`, () => app.enterExpectedHash('ab'.repeat(32)))
    for (const [tabName, fileName] of Object.entries({ Failed: 'expired-link', Completed: 'firmware' })) {
        await app.openTask(tabName, fileName)
        await onScreen(`${tabName.toLowerCase()}-detail`)
        await app.press('Back')
        await onScreen(tabName.toLowerCase())
    }
    await app.longPressRow('firmware')
    await onScreen('task-menu')
    await app.press('Select')
    await onScreen('selection')
    await app.press('Stop selecting')

    await app.findLinks(`${server.origin}/part[001-120].zip`)
    await app.expectText('120 links found')
    await onScreen('link-checklist')
    await app.press('Edit text')
    await onScreen('add-many')
    await app.press('Back')
    await app.press('Discard')
}

async function visitTools(app, onScreen) {
    app.writeDocument('backup.7z.001', bytesOf(SMALL_CONTENT, 0, 2e6))
    app.writeDocument('backup.7z.002', bytesOf(SMALL_CONTENT, 2e6))
    await app.openTab('Tools')
    await app.pressRow('File Joiner')
    await onScreen('file-joiner-empty')
    await app.press('Back')
    await app.openPartsInFileJoiner('backup.7z.001')
    await app.expectText('2 parts')
    await onScreen('file-joiner')
    await app.press('Join')
    await app.press('Verify hash')
    await app.press('Check')
    await app.expectText(/^[0-9a-f]{64}$/)
    await onScreen('hash-checker')
    await app.press('Back')
    await onScreen('file-joined')
    await app.press('Back')

    await app.pressRow('Range Joiner')
    await app.press('From downloads')
    await app.press(/firmware/, 'checkbox')
    await app.press(/concert/, 'checkbox')
    await onScreen('task-picker')
    await app.press('Add')
    await app.expectText('Top file goes first')
    await onScreen('range-joiner')
    await app.press('Back')
}

async function visitPrivateBox(app, onScreen) {
    await app.openTab('Downloads')
    await app.press('Private Box')
    await onScreen('box-set-up')
    await app.press('Back')
    await app.moveToNewPrivateBox('concert', '2468')
    await onScreen('box')
    await app.press('Lock')
    await app.enterPin('1111', 'Unlock')
    await app.expectText('Wrong PIN')
    await onScreen('box-locked')
    await app.press('Back')
}

async function visitBrowser(app, onScreen) {
    await app.visitUrl(`${app.host.samples.origin}/player`)
    await app.getByRole('button', 'Videos, 1 found').waitFor()
    await onScreen('browser')
    await app.press('Videos, 1 found')
    await app.expectText('360p')
    await onScreen('videos')
    await app.press('Close')
    await app.press(/^Tabs/)
    await app.press('Bookmark')
    await onScreen('tabs')
    await app.press('New tab')
    await onScreen('start-page')
}

async function visitActiveDownloads(app, onScreen) {
    const fastServer = await app.serveContent(createContent(3.9e9), 2 * MIB)
    const slowServer = await app.serveContent(LARGE_CONTENT, 200 * KIB)
    const noRangeServer = await app.serveHandler(BEHAVIOURS['has no ranges'](createContent(117e6)), MIB / 2)
    await app.addDownload(`${noRangeServer.origin}/field-photos.zip`)
    for (const name of ['Lecture 07, Fourier series.mp4', LONG_NAME, 'problem-sets.zip']) {
        await app.addDownload(`${slowServer.origin}/${encodeURIComponent(name)}`, async () => {
            await app.selectOption('Queue', 'Overnight')
            await app.expectText('can be split')
        })
    }
    await app.addDownload(`${fastServer.origin}/debian-13.2-amd64-DVD.iso`, async () => {
        await app.selectMaxThreads()
        await app.selectOption('Label', 'Linux')
        await app.expectText('can be split')
        await onScreen('add-download')
        for (const rowText of ['Portion', 'Sign-in']) {
            await app.pressRow(rowText)
            await onScreen(rowText.toLowerCase())
            await app.press('Cancel')
        }
    })
    await app.openTask('Queued', 'Lecture 08')
    await onScreen('queued-detail')
    await app.press('Back')
    await onScreen('queued')
    await app.openTab('Active')
    await onScreen('downloads')
    await app.pressRow('debian')
    await onScreen('task-detail')
    await app.press('Back')
}

async function visitPlanner(app, onScreen) {
    await app.openTab('Planner')
    await onScreen('queues')
    await app.pressRow('Overnight')
    await app.expectText('Next')
    await onScreen('queue')
    await app.press('Edit queue')
    await onScreen('queue-edit')
    await app.press('Back')

    await app.press('Schedule')
    await app.fillField('Start time (24-hour)', '1:00')
    await app.fillField('Stop time (optional)', '25')
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
        await app.press(day, 'checkbox')
    }
    await app.press('Save')
    await onScreen('schedule-edit')
    await app.fillField('Stop time (optional)', '0630')
    await app.press('Save')
    await app.expectScreen('Overnight')
    await app.press('Back')
    await app.openTab('Schedules')
    await onScreen('schedules')

    await app.openTab('Labels')
    await onScreen('labels')
    await app.press('Edit Linux')
    await onScreen('label-edit')
}

/** Opens every screen in its empty, busy and failed states, and awaits `onScreen(screenName)` on each. */
export async function visitEveryScreen(app, onScreen) {
    await visitEmptyScreens(app, onScreen)
    await visitEndedDownloads(app, onScreen)
    await visitTools(app, onScreen)
    await visitPrivateBox(app, onScreen)
    await visitBrowser(app, onScreen)
    await visitActiveDownloads(app, onScreen)
    await visitPlanner(app, onScreen)
}
