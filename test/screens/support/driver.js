import fs from 'node:fs'
import path from 'node:path'
import { expect } from '@playwright/test'
import { startHost } from '../../../dev/host/host.js'
import { bytesOf, hashOf } from '../../server/content.js'
import { serveFolder } from '../../server/folder.js'
import { serveFile } from '../../server/replies.js'
import { startServer } from '../../server/socket-server.js'
import { hashFile, listFiles, makeTempFolder, removeFolder } from '../../support/disk.js'
import { WEB_BUILD } from './web-build.js'

export const DOWNLOADS = 'primary/Download/Tributary'

/** What a person can see and do. Screens that are covered or moved aside are left out, as they are for a screen reader. */
function createHands(page) {
    const reachable = page.locator(':not([inert] *):visible')
    const find = (role, name) => page.getByRole(role, { name, exact: true })
    const tap = (name, role = 'button') => find(role, name).first().click()
    const text = (words) => page.getByText(words).and(reachable).first()
    return {
        find,
        tap,
        text,
        see: (words) => expect(text(words)).toBeVisible(),
        miss: (words) => expect(text(words)).toBeHidden(),
        type: (label, value) => find('textbox', label).fill(value),
        choose: (name) => tap(name, 'radio'),
        openTab: (name) => tap(new RegExp(`^${name}`), 'tab'),
        row: (name) => page.getByRole('button').filter({ hasText: name }).first(),
        pick: (name) => find('dialog', 'System picker').getByRole('button', { name, exact: true }).click(),
        flip: (changes) => page.evaluate((values) => void Object.assign(window.phone.switches, values), changes),

        async drag(name, ontoName) {
            await find('img', `Drag ${name}`).hover()
            const { x, y, width } = await find('img', `Drag ${ontoName}`).boundingBox()
            await page.mouse.down()
            for (const overshoot of [30, 10, 0]) {
                await page.waitForTimeout(200)
                await page.mouse.move(x + width / 2, y + overshoot, { steps: 10 })
            }
            await page.waitForTimeout(200)
            await page.mouse.up()
        },
    }
}

/** The web build in `page`, on a host and a data folder of its own. `prepare(folder)` may fill that first. */
export async function openScreens(page, prepare) {
    const folder = makeTempFolder()
    await prepare?.(folder)
    const site = await startServer(serveFolder(WEB_BUILD))
    const host = await startHost({ dataFolder: folder, appPort: new URL(site.origin).port })
    const servers = [site, host]
    const hands = createHands(page)
    const { tap, type, choose, pick, row, find } = hands
    let hasFolder = Boolean(prepare)

    const app = {
        ...hands,
        host,
        address: `${site.origin}/index.html?host=${host.port}`,
        filesIn: (root = DOWNLOADS) => listFiles(path.join(folder, root)),
        pathOf: (name, root = DOWNLOADS) => path.join(folder, root, name),
        putFile: (name, ...span) => fs.writeFileSync(app.pathOf(name, 'primary/Documents'), bytesOf(...span)),
        hold: (name) => row(name).click({ delay: 700 }),

        /** Serves `content` under any name, at `rate` bytes a second for each connection. */
        async serve(content, rate = Infinity, handle = (request) => serveFile(request, content)) {
            servers.push(await startServer(handle, { connection: () => ({ rate }) }))
            return servers.at(-1)
        },

        async expectFile(name, content, root) {
            await expect
                .poll(() => hashFile(app.pathOf(name, root)).catch(() => null), { timeout: 60_000 })
                .toBe(hashOf(content))
        },

        async setThreads(count) {
            for (let threads = 8; threads !== count; threads += Math.sign(count - threads)) {
                await tap(count > threads ? 'Increase Threads' : 'Decrease Threads')
            }
        },

        /** Presses a form's button, and takes the folder that the first download offers. */
        async confirmAdd(button = 'Download') {
            await tap(button)
            if (!hasFolder) {
                await tap('Choose folder')
                await pick('Download/Tributary')
                hasFolder = true
            }
            await expect(find('heading', 'Downloads')).toBeVisible({ timeout: 30_000 })
        },

        async add(url, fillIn) {
            await app.openTab('Downloads')
            await tap('Add download')
            await type('Link', url)
            await fillIn?.()
            await app.confirmAdd()
        },

        async select(label, option) {
            await row(label).click()
            await choose(option)
        },

        async create(section, name) {
            await app.openTab('Planner')
            await app.openTab(`${section}s`)
            await tap(`New ${section.toLowerCase()}`)
            await type('Name', name)
            await tap('Save')
        },

        async visit(address) {
            await app.openTab('Browser')
            await find('textbox', 'Address').click()
            await type('Address', address)
            await page.keyboard.press('Enter')
        },

        async enterPin(pin, button) {
            for (const digit of pin) {
                await tap(digit)
            }
            await tap(button)
        },

        async setUpBox(pin) {
            await tap('Choose a PIN')
            await app.enterPin(pin, 'Continue')
            await app.enterPin(pin, 'Save PIN')
        },

        close() {
            servers.forEach((server) => server.close())
            removeFolder(folder)
        },
    }
    await page.goto(app.address)
    await find('heading', 'Downloads').waitFor()
    return app
}
