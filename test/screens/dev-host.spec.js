import { once } from 'node:events'
import { WebSocket } from 'ws'
import { expect, test } from './support/test.js'

test('the host refuses a WebSocket from another origin', async ({ app }) => {
    const socket = new WebSocket(`ws://127.0.0.1:${app.host.port}`, { origin: app.host.samples.origin })

    await expect(once(socket, 'open')).rejects.toThrow('401')
})

test('a second tab disconnects the first', async ({ app, context }) => {
    const secondTab = await context.newPage()

    await secondTab.goto(app.url)

    await app.expectText('Tributary is open in another tab.')
    await expect(secondTab.getByText('No downloads yet')).toBeVisible()
})

test('the dev panel of a wide window controls the simulated network', async ({ app, page }) => {
    await page.setViewportSize({ width: 1280, height: 900 })
    await app.getByRole('group', 'Slow').getByRole('button').click()
    await app.submitDownload()

    await app.press('Offline')

    await expect(app.getRow('slow-lecture.mkv')).toContainText('Waiting for a connection')
})
