import { test as base, expect } from '@playwright/test'
import { launchApp } from './launch-app.js'

export { expect }

export const test = base.extend({
    async app({ page }, provideFixture) {
        const uncaughtErrors = []
        page.on('pageerror', (error) => uncaughtErrors.push(error.message))
        const app = await launchApp(page)
        await provideFixture(app)
        app.close()
        expect(uncaughtErrors).toEqual([])
    },
})
