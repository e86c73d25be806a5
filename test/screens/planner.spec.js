import { KIB } from '../../src/constant.js'
import { createContent } from '../server/content.js'
import { expect, test } from './support/test.js'

const CONTENT = createContent(5e6)

async function openQueueWithThreeTasks(app) {
    const server = await app.serveContent(CONTENT, 20 * KIB)
    await app.createQueue('Serial')
    await app.findLinks(`${server.origin}/part[1-3].zip`)
    await app.selectOption('Queue', 'Serial')
    await app.submitDownload('Add 3')
    await app.openTab('Planner')
    await app.pressRow('Serial')
}

test('Move to top reorders a queue without dragging', async ({ app }) => {
    await openQueueWithThreeTasks(app)

    await app.pressRow('part3')
    await app.press('Move to top')

    await expect(app.getRow('part3')).toContainText('Next')
})

test('Stop holds the running task of a queue', async ({ app }) => {
    await openQueueWithThreeTasks(app)

    await app.press('Stop')

    await expect(app.getRow('part2')).toContainText('Its queue is stopped')
    await expect(app.getRow('part1')).not.toContainText('Running')
})

test('deleting a queue keeps its tasks', async ({ app }) => {
    await openQueueWithThreeTasks(app)

    await app.press('Edit queue')
    await app.press('Delete')
    await app.press('Delete')

    await app.expectText('No queues yet')
    await app.openTab('Downloads')
    await expect(app.getByRole('tab', 'Active 3')).toBeVisible()
})

test('a schedule whose whole window has passed shows as missed and offers Start now', async ({ app, page }) => {
    await page.clock.setFixedTime(Date.UTC(2030, 0, 7, 12))
    await openQueueWithThreeTasks(app)
    await app.fillSheet('Schedule', { 'Start time (24-hour)': '23:00', 'Stop time (optional)': '6:00' })
    await app.expectScreen('Serial')
    await app.press('Back')
    await app.openTab('Schedules')

    await page.clock.setFixedTime(Date.UTC(2030, 0, 8, 9))
    await expect(app.getRow('Serial')).toContainText('Missed')

    await app.press('Start now')
    await expect(app.getRow('Serial')).toContainText('On now')
})

test('a label name that differs only in case and spaces is refused', async ({ app }) => {
    await app.createLabel('Linux')

    await app.createLabel(' LINUX ')

    await app.expectText('That name is already in use.')
})

test('pressing a label filters the tasks until the filter is cleared', async ({ app }) => {
    const server = await app.serveContent(CONTENT, 20 * KIB)
    await app.createLabel('Linux')
    await app.addDownload(`${server.origin}/debian.iso`, () => app.selectOption('Label', 'Linux'))
    await app.addDownload(`${server.origin}/song.flac`)

    await app.openTab('Planner')
    await app.pressRow('Linux')
    await app.expectText('debian.iso')
    await app.expectNoText('song.flac')

    await app.press('Show all')
    await app.expectText('song.flac')
})

test('Wi-Fi only holds a task on mobile data until Wi-Fi returns', async ({ app }) => {
    const server = await app.serveContent(CONTENT)
    await app.setSwitches({ network: 'mobile' })
    await app.openTab('Settings')
    await app.press(/^Wi-Fi only/, 'switch')

    await app.addDownload(`${server.origin}/song.flac`)
    await app.expectText('Waiting for Wi-Fi')

    await app.setSwitches({ network: 'wifi' })
    await app.expectFile('song.flac', CONTENT)
})

test('a quota typed with a decimal comma shows in the header', async ({ app }) => {
    await app.openTab('Settings')

    await app.fillSheet('Quota', { Amount: '1,5' })

    await app.openTab('Downloads')
    await app.expectText('0 of 1.5 GB')
})

test('adding a task without the filtered label clears the filter', async ({ app }) => {
    const server = await app.serveContent(CONTENT, 20 * KIB)
    await app.createLabel('Linux')
    await app.pressRow('Linux')

    await app.addDownload(`${server.origin}/song.flac`)

    await app.expectText('song.flac')
})
