import { KIB, MIB } from '../../../src/constant.js'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { replyWith } from '../../server/replies.js'

const LONG_NAME = 'Lecture 08, Sampling and the reconstruction of band-limited signals, with worked examples.mp4'

async function tourEmptyPlaces(app, stop) {
    await stop('downloads-empty')
    for (const place of ['Browser', 'Tools', 'Planner', 'Schedules', 'Labels', 'Settings']) {
        await app.openTab(place)
        await stop(`${place.toLowerCase()}-empty`)
    }
    await app.row('Quota').click()
    await app.type('Amount', '1,5')
    await stop('quota')
    await app.tap('Save')
}

async function tourDownloads(app, stop) {
    const [large, small] = [createContent(400e6), createContent(3e6)]
    const fast = await app.serve(large, 400 * KIB)
    const slow = await app.serve(large, 60 * KIB)
    const single = await app.serve(large, MIB, BEHAVIOURS['has no ranges'](createContent(117e6)))
    const refusing = await app.serve(small, Infinity, () => replyWith(403, { 'retry-after': 86_400 }))
    const instant = await app.serve(small)
    await app.create('Label', 'Linux')
    await app.create('Queue', 'Overnight')

    await app.add(`${refusing.origin}/expired-link.pdf`)
    await app.add(`${instant.origin}/concert-archive.flac`)
    await app.add(`${instant.origin}/firmware.img`, async () => {
        await app.row('Expected hash').click()
        await app.type('MD5, SHA-1 or SHA-256', 'ab'.repeat(32))
        await app.tap('Save')
    })
    await app.add(`${single.origin}/field-photos.zip`)
    for (const name of ['Lecture 07, Fourier series.mp4', LONG_NAME, 'problem-sets.zip']) {
        await app.add(`${slow.origin}/${encodeURIComponent(name)}`, () => app.select('Queue', 'Overnight'))
    }
    await app.add(`${fast.origin}/debian-13.2-amd64-netinst.iso`, async () => {
        await app.setThreads(16)
        await app.select('Label', 'Linux')
        await app.see('can be split')
        await stop('add-download')
        for (const sheet of ['Portion', 'Sign-in']) {
            await app.row(sheet).click()
            await stop(sheet.toLowerCase())
            await app.tap('Cancel')
        }
    })

    for (const [tab, name] of [
        ['Failed', 'expired-link'],
        ['Completed', 'firmware'],
        ['Queued', 'Lecture 08'],
    ]) {
        await app.openTab(tab)
        await stop(tab.toLowerCase())
        await app.row(name).click()
        await stop(`${tab.toLowerCase()}-detail`)
        await app.tap('Back')
    }
    await app.hold('Lecture 08')
    await stop('task-menu')
    await app.tap('Select')
    await stop('selection')
    await app.tap('Stop selecting')
    await app.tap('More')
    await app.tap('Add many links')
    await app.type('Text with links', `${slow.origin}/part[001-120].zip`)
    await stop('add-many')
    await app.tap('Find links')
    await app.see('120 links found')
    await stop('checklist')
    await app.tap('Back')
    await app.tap('Discard')
}

async function tourPlanner(app, stop) {
    await app.openTab('Planner')
    await stop('queues')
    await app.row('Overnight').click()
    await app.see('Next')
    await stop('queue')
    await app.tap('Edit queue')
    await stop('queue-edit')
    await app.tap('Back')
    await app.tap('Schedule')
    await app.type('Start time (24-hour)', '1:00')
    await app.type('Stop time (optional)', '25')
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
        await app.tap(day, 'checkbox')
    }
    await app.tap('Save')
    await stop('schedule-edit')
    await app.type('Stop time (optional)', '0630')
    await app.tap('Save')
    await app.see('Mon to Fri')
    await app.tap('Back')
    await app.openTab('Schedules')
    await stop('schedules')
    await app.openTab('Labels')
    await stop('labels')
    await app.tap('Edit Linux')
    await stop('label-edit')
    await app.tap('Back')
}

async function tourTools(app, stop) {
    const content = createContent(2.5e6)
    ;[0, 1, 2].forEach((index) =>
        app.putFile(`backup.7z.00${index + 1}`, content, index * 1e6, Math.min(2.5e6, (index + 1) * 1e6)),
    )
    await app.openTab('Tools')
    await app.row('File Joiner').click()
    await stop('file-joiner-empty')
    await app.tap('From files')
    await app.pick('backup.7z.001')
    await app.tap('Choose folder')
    await app.pick('Documents')
    await app.see('3 parts')
    await stop('file-joiner')
    await app.tap('Join')
    await app.tap('Verify hash')
    await app.tap('Check')
    await app.see(/^[0-9a-f]{64}$/)
    await stop('hash-checker')
    await app.tap('Back')
    await stop('joined')
    await app.tap('Back')
    await app.row('Range Joiner').click()
    await app.tap('From downloads')
    await app.tap(/firmware/, 'checkbox')
    await app.tap(/concert/, 'checkbox')
    await stop('task-picker')
    await app.tap('Add')
    await stop('range-joiner')
    await app.tap('Back')
}

async function tourBox(app, stop) {
    await app.openTab('Downloads')
    await app.openTab('Completed')
    await app.hold('concert')
    await app.tap('Move to Private Box')
    await stop('box-set-up')
    await app.setUpBox('2468')
    await app.see('concert')
    await stop('box')
    await app.tap('Lock')
    await app.enterPin('1111', 'Unlock')
    await app.see('Wrong PIN')
    await stop('box-gate')
    await app.tap('Back')
}

async function tourBrowser(app, stop) {
    await app.visit(`${app.host.samples.origin}/player`)
    await app.find('button', 'Videos, 1 found').waitFor()
    await stop('browser')
    await app.tap('Videos, 1 found')
    await app.see('360p')
    await stop('videos')
    await app.tap('Close')
    await app.tap(/^Tabs/)
    await app.tap('Bookmark')
    await stop('tabs')
    await app.tap('New tab')
    await stop('start-page')
}

/** Uses every screen, empty, busy and failing, and awaits `stop(name)` at each. */
export async function tour(app, stop) {
    for (const leg of [tourEmptyPlaces, tourDownloads, tourTools, tourBox, tourBrowser]) {
        await leg(app, stop)
    }
    await app.openTab('Downloads')
    await app.openTab('Active')
    await stop('downloads')
    await app.row('MB').click()
    await stop('task-detail')
    await app.tap('Back')
    await tourPlanner(app, stop)
}
