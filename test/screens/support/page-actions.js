import { expect } from '@playwright/test'

const LONG_PRESS_MS = 900
const DRAG_STEP_DELAY_MS = 200

/** Single interactions with the page. Like a screen reader, the locators skip covered and inactive screens. */
export function createPageActions(page) {
    const getByRole = (role, name) => page.getByRole(role, { name, exact: true })
    const getByText = (text) => page.getByText(text).and(page.locator(':not([inert] *):visible')).first()
    const getRow = (text) => page.getByRole('button').filter({ hasText: text }).first()
    const getWebPage = () => page.frameLocator('iframe:not([inert] *)')
    const press = (name, role = 'button') => getByRole(role, name).first().click()

    async function dragOnce(sourceName, targetName) {
        await getByRole('img', `Drag ${sourceName}`).hover()
        const target = await getByRole('img', `Drag ${targetName}`).boundingBox()
        await page.mouse.down()
        for (const offsetY of [30, 10, 0]) {
            await page.waitForTimeout(DRAG_STEP_DELAY_MS)
            await page.mouse.move(target.x + target.width / 2, target.y + offsetY, { steps: 10 })
        }
        await page.waitForTimeout(DRAG_STEP_DELAY_MS)
        await page.mouse.up()
    }

    /** Retries, because the list ignores a drag that starts before it has measured its items. */
    async function dragAbove(sourceName, targetName) {
        const readTop = async (name) => (await getByRole('img', `Drag ${name}`).boundingBox()).y
        await expect(async () => {
            await dragOnce(sourceName, targetName)
            expect(await readTop(sourceName)).toBeLessThan(await readTop(targetName))
        }).toPass()
    }

    return {
        getByRole,
        getByText,
        getRow,
        getWebPage,
        press,
        dragAbove,
        pressRow: (text) => getRow(text).click(),
        longPressRow: (text) => getRow(text).click({ delay: LONG_PRESS_MS }),
        openTab: (name) => press(new RegExp(`^${name}`), 'tab'),
        fillField: (label, value) => getByRole('textbox', label).fill(value),
        expectText: (text) => expect(getByText(text)).toBeVisible(),
        expectNoText: (text) => expect(getByText(text)).toBeHidden(),
        expectScreen: (title) => expect(getByRole('heading', title)).toBeVisible(),
        pressInPicker: (name) => getByRole('dialog', 'System picker').getByRole('button', { name, exact: true }).click(),
        pressInWebPage: (text) => getWebPage().getByText(text, { exact: true }).click(),
        setSwitches: (changes) => page.evaluate((values) => void Object.assign(window.phone.switches, values), changes),
        getSwitches: () => page.evaluate(() => JSON.parse(JSON.stringify(window.phone.switches))),
        readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    }
}
