import { AxeBuilder } from '@axe-core/playwright'
import { space } from '../../src/theme.js'
import { expect, test } from './support/test.js'
import { visitEveryScreen } from './support/visit-every-screen.js'

const CONTROL_SELECTOR = ':is(input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch])'

test.use({ viewport: { width: 320, height: 640 } })
test.describe.configure({ timeout: 600_000 })

test('axe finds no serious violation on any screen', async ({ app, page }) => {
    await visitEveryScreen(app, async (screenName) => {
        const { violations } = await new AxeBuilder({ page }).include('main').exclude('iframe').setLegacyMode().analyze()
        const seriousViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
        expect.soft(seriousViolations, screenName).toEqual([])
    })
})

test('every control is at least 48 points and fits a screen 320 wide', async ({ app, page, viewport }) => {
    await visitEveryScreen(app, async (screenName) => {
        const controls = await page.locator(`main ${CONTROL_SELECTOR}:not([inert] *):visible`).evaluateAll((elements) =>
            elements
                .filter((element) => element.checkVisibility())
                .map((element) => ({
                    name: element.ariaLabel ?? element.textContent,
                    ...element.getBoundingClientRect().toJSON(),
                })),
        )
        const invalidControls = controls.filter(
            ({ width, height, right }) =>
                Math.round(Math.min(width, height)) < space.touch || Math.round(right) > viewport.width,
        )
        expect(controls.length, screenName).toBeGreaterThan(0)
        expect
            .soft(
                invalidControls.map(({ name }) => name),
                screenName,
            )
            .toEqual([])
    })
})
