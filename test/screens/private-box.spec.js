import { KIB, MINUTE_MS } from '../../src/constant.js'
import { createContent } from '../server/content.js'
import { expect, test } from './support/test.js'

const CONTENT = createContent(2e6)
const PIN = '2468'

async function openBoxWithFinishedFile(app) {
    await app.addDownload(`${(await app.serveContent(CONTENT)).origin}/diary.pdf`)
    await app.openTab('Completed')
    await app.moveToNewPrivateBox('diary.pdf', PIN)
}

test('a private file name is on no other screen', async ({ app, page }) => {
    // The whole document is searched, so inactive screens and the dev panel's notification list count too.
    const expectNameAbsent = async () => expect(await page.content()).not.toContain('diary')
    const slowServer = await app.serveContent(CONTENT, 20 * KIB)
    await app.createQueue('Serial')
    await app.createLabel('Mine')
    await openBoxWithFinishedFile(app)
    await app.press('Back')
    await app.addDownload(`${slowServer.origin}/diary.7z.001`, async () => {
        await app.selectOption('Queue', 'Serial')
        await app.selectOption('Label', 'Mine')
        await app.press('At a time', 'radio')
        await app.fillField('Start time (24-hour)', '3:00')
    })
    await app.longPressRow('diary.7z.001')
    await app.press('Move to Private Box')
    await app.expectText('No downloads yet')

    for (const tabName of [
        'Active',
        'Queued',
        'Completed',
        'Failed',
        'Browser',
        'Settings',
        'Planner',
        'Schedules',
        'Labels',
        'Queues',
    ]) {
        await app.openTab(tabName)
        await expectNameAbsent()
    }

    await app.pressRow('Serial')
    await app.press('Move here')
    await expectNameAbsent()
    await app.press('Cancel')
    await app.press('Back')

    await app.openTab('Tools')
    for (const toolName of ['File Joiner', 'Range Joiner', 'Hash Checker']) {
        await app.pressRow(toolName)
        await app.press('From downloads')
        await app.expectText('No downloads to choose from')
        await expectNameAbsent()
        await app.press('Cancel')
        await app.press('Back')
    }

    await app.openTab('Downloads')
    await app.press('Private Box')
    await app.expectText('Enter your PIN')
    await expectNameAbsent()
    await app.press('Back')

    await app.press('Search')
    await page.keyboard.type('diar')
    await expectNameAbsent()
})

test('going to the background locks the box and closes its open sheet', async ({ app, page }) => {
    await openBoxWithFinishedFile(app)
    await app.pressRow('diary.pdf')
    await app.press('Show details')
    await app.press('More')

    await app.setSwitches({ lifecycle: 'background' })

    await app.expectText('Enter your PIN')
    expect(await page.content()).not.toContain('diary')
})

test('an export finishes although the directory picker locks the box', async ({ app }) => {
    await openBoxWithFinishedFile(app)

    await app.pressRow('diary.pdf')
    await app.press('Export')
    await app.pressRow('Another folder')
    await app.pressInPicker('Documents')

    await app.expectFile('diary.pdf', CONTENT, 'primary/Documents')
})

test('a changed PIN unlocks the box', async ({ app }) => {
    await openBoxWithFinishedFile(app)
    await app.press('Box settings')
    await app.press('Change PIN')
    await app.enterPin('13579', 'Continue')
    await app.enterPin('13579', 'Save PIN')
    await app.press('Lock')

    await app.enterPin('13579', 'Unlock')

    await app.expectText('diary.pdf')
})

test('biometrics unlock the box once enabled', async ({ app }) => {
    await openBoxWithFinishedFile(app)
    await app.press('Box settings')
    await app.press('Turn on biometric unlock')
    await app.press('Lock')

    await app.press('Use biometrics')

    await app.expectText('diary.pdf')
})

test('Forgot PIN erases the box', async ({ app }) => {
    await openBoxWithFinishedFile(app)
    await app.press('Lock')

    await app.press('Forgot PIN')
    await app.press('Erase the box')

    await app.expectText('Keep downloads out of sight')
    expect(app.listFiles('private')).toEqual([])
})

test('a double tap on Delete does not confirm the deletion', async ({ app, page }) => {
    await page.clock.install()
    await openBoxWithFinishedFile(app)
    await app.pressRow('diary.pdf')
    await app.press('Show details')
    await expect(app.getByRole('button', 'Delete')).toBeEnabled()
    const { x, y } = await app.getByRole('button', 'Delete').boundingBox()
    await page.clock.pauseAt(Date.now() + MINUTE_MS)

    await page.mouse.click(x + 20, y + 20)
    await page.mouse.click(x + 20, y + 20)
    await page.clock.resume()

    await app.press('Cancel')
    expect(app.listFiles('private')).toHaveLength(1)
})
