import { defineConfig } from '@playwright/test'
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './test/screens/support/browser-options.js'

export default defineConfig({
    testDir: 'test/screens',
    globalSetup: './test/screens/support/web-build.js',
    fullyParallel: true,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    use: { ...CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
})
