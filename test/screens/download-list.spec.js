import { KIB } from '../../src/constant.js'
import { createContent } from '../server/content.js'
import { expect, test } from './support/test.js'

const CONTENT = createContent(2e6)

const getTaskRows = (page) => page.getByRole('button').filter({ hasText: /part\d+\.zip/ })

/** Adds part9.zip, part10.zip and part11.zip, and returns their server. */
async function addThreeTasks(app, bytesPerSecond) {
    const server = await app.serveContent(CONTENT, bytesPerSecond)
    await app.findLinks(`${server.origin}/part[9-11].zip`)
    await app.submitDownload('Add 3')
    return server
}

async function completeThreeTasks(app) {
    const server = await addThreeTasks(app)
    await app.press('Show Completed')
    return server
}

test('search filters rows regardless of case and spaces', async ({ app, page }) => {
    await completeThreeTasks(app)

    await app.press('Search')
    await page.keyboard.type(' PART10 ')

    await expect(getTaskRows(page)).toHaveText([/part10/])
})

test('sorting by name orders numbers by value', async ({ app, page }) => {
    const readRowTop = async (text) => (await app.getRow(text).boundingBox()).y
    await completeThreeTasks(app)

    await app.press('More')
    await app.selectOption('Sort', 'By name')

    await expect(getTaskRows(page)).toHaveCount(3)
    await expect.poll(async () => (await readRowTop('part10')) - (await readRowTop('part9'))).toBeGreaterThan(0)
})

test('Pause all and Resume all apply to every task', async ({ app, page }) => {
    const server = await addThreeTasks(app, 30 * KIB)

    await app.press('More')
    await app.press('Pause all')
    await expect(getTaskRows(page)).toHaveText([/Paused/, /Paused/, /Paused/])

    server.setRateLimit(null)
    await app.press('More')
    await app.press('Resume all')
    await app.expectText('Nothing is downloading')
    expect(app.listFiles()).toHaveLength(3)
})

test('Undo restores tasks removed by Clear finished', async ({ app, page }) => {
    await completeThreeTasks(app)
    await app.press('More')
    await app.press('Clear finished')
    await app.expectText('No downloads yet')

    await app.press('Undo')

    await expect(getTaskRows(page)).toHaveCount(3)
})

test('deleting a selection with its files keeps the other file', async ({ app }) => {
    await completeThreeTasks(app)
    await app.longPressRow('part9')
    await app.press('Select')
    await app.press(/part10/, 'checkbox')

    await app.press('Act on selected')
    await app.press('Delete')
    await app.press('Also delete the files', 'switch')
    await app.press('Delete')

    await expect.poll(app.listFiles).toEqual(['part11.zip'])
})

test('a new label is applied to every selected task', async ({ app, page }) => {
    await completeThreeTasks(app)
    await app.press('More')
    await app.press('Select')
    await app.press('Select all')

    await app.press('Act on selected')
    await app.press('Label')
    await app.fillSheet('New label', { Name: 'Course' })

    await expect(getTaskRows(page)).toHaveText([/Course/, /Course/, /Course/])
})

test('Copy link writes the URL to the clipboard', async ({ app }) => {
    const server = await completeThreeTasks(app)

    await app.longPressRow('part9')
    await app.press('Copy link')

    await expect.poll(app.readClipboard).toBe(`${server.origin}/part9.zip`)
})

for (const [buttonName, expectedAction] of Object.entries({ Open: 'open', Share: 'share' })) {
    test(`${buttonName} passes the finished file to another app`, async ({ app }) => {
        await completeThreeTasks(app)

        await app.pressRow('part9')
        await app.press(buttonName)

        await expect
            .poll(app.getSwitches)
            .toMatchObject({ handedOver: { action: expectedAction, target: expect.stringMatching(/part9\.zip$/) } })
    })
}

test('running tasks continue after a page reload', async ({ app, page }) => {
    const server = await addThreeTasks(app, 30 * KIB)
    await expect(app.getRow('part9')).toContainText('kB/s')

    await page.reload()
    server.setRateLimit(null)

    await app.expectFile('part9.zip', CONTENT)
})

test('Undo outlasts a later toast', async ({ app }) => {
    await completeThreeTasks(app)
    await app.longPressRow('part9')
    await app.press('Delete')
    await app.press('Delete')

    await app.longPressRow('part10')
    await app.press('Copy link')

    await app.expectText('Copied')
    await expect(app.getByRole('button', 'Undo')).toBeVisible()
})
