import path from 'node:path'
import { chromium } from '@playwright/test'
import { findChromium } from '../test/support/find-program.js'

const AMBER = '#db9e2c'

// `share` is how much of the picture's width the mark's square takes. Android crops adaptive icons and the splash to a circle.
const PICTURES = [
    { name: 'icon', size: 1024, share: 0.72, color: AMBER, background: '#000000' },
    { name: 'adaptive-icon', size: 1024, share: 0.48, color: AMBER },
    { name: 'monochrome-icon', size: 1024, share: 0.48, color: '#ffffff' },
    { name: 'notification-icon', size: 96, share: 1, color: '#ffffff' },
    { name: 'splash', size: 1024, share: 0.9, color: AMBER },
]

/** Three streams that merge into a down arrow, on a square of 100. */
const MARK = `
    <path d="M17 14 C17 40 50 33 50 62 M83 14 C83 40 50 33 50 62 M50 11 V68" fill="none" stroke-width="10" />
    <path d="M29 68 H71 L50 92 Z" stroke-width="5" />`

function drawPage({ size, share, color, background = 'none' }) {
    const span = 100 / share
    const edge = (100 - span) / 2
    return `
        <body style="margin: 0; background: ${background}">
            <svg width="${size}" height="${size}" viewBox="${edge} ${edge} ${span} ${span}" style="display: block"
                fill="${color}" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">${MARK}</svg>
        </body>`
}

const browser = await chromium.launch({ executablePath: findChromium() })
try {
    for (const picture of PICTURES) {
        const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } })
        await page.setContent(drawPage(picture))
        const file = path.join(import.meta.dirname, '../assets', `${picture.name}.png`)
        await page.screenshot({ path: file, omitBackground: !picture.background })
    }
} finally {
    await browser.close()
}
