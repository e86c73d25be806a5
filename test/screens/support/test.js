import { test as base, expect } from '@playwright/test'
import { openScreens } from './driver.js'

export { expect }

export const test = base.extend({
    async app({ page }, provide) {
        const errors = []
        page.on('pageerror', (error) => errors.push(error.message))
        const app = await openScreens(page)
        await provide(app)
        app.close()
        expect(errors).toEqual([])
    },
})
