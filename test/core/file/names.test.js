import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { cleanName, numberedName, suggestName } from '../../../src/file/names.js'
import { createContent } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { openApp, serve } from '../../support/app.js'
import { PICKED_DIRECTORY } from '../../support/download-steps.js'

fc.configureGlobal({ seed: 1, numRuns: 1000 })

const content = createContent(1000)

const NAME_CASES = [
    { disposition: 'attachment; filename=Game (JP, US).nes', expectedName: 'Game (JP, US).nes' },
    { disposition: 'filename="a;b.zip";', expectedName: 'a;b.zip' },
    { disposition: `attachment; filename="x.zip"; filename*=UTF-8''%E4%B8%AD.zip`, expectedName: '中.zip' },
    { disposition: `attachment; filename*="UTF-8''%E4%B8%AD.zip"`, expectedName: '中.zip' },
    { disposition: `attachment; filename*=ISO-8859-1''caf%E9.zip`, expectedName: 'café.zip' },
    { disposition: 'attachment; filename="%E4%B8%AD.zip"', expectedName: '中.zip' },
    { disposition: 'attachment; filename="100%.zip"', expectedName: '100%.zip' },
    { disposition: 'attachment; filename="../../a: b.zip"', expectedName: 'a b.zip' },
    {
        disposition: `attachment; filename*=UTF-8''${encodeURIComponent('ก'.repeat(100))}.mkv`,
        expectedName: `${'ก'.repeat(83)}.mkv`,
    },
    { path: '/get?id=7', mimeType: 'application/pdf', expectedName: 'get.pdf' },
    { path: '/report.pdf;jsessionid=0A1B2C3D', expectedName: 'report.pdf' },
    { path: '/a;b.zip', expectedName: 'a;b.zip' },
]

for (const { disposition, path = '/get', mimeType = 'application/octet-stream', expectedName } of NAME_CASES) {
    test(`the file name for ${(disposition ?? path).slice(0, 70)}`, async (t) => {
        const headers = { 'content-disposition': disposition, 'content-type': mimeType }
        const server = await serve(t, (request) => serveFile(request, content, headers))
        const app = await openApp(t)

        await app.assertSaved(await app.fetch({ url: server.origin + path }), content)

        assert.deepEqual(app.filesIn('app'), [expectedName])
    })
}

for (const [root, folder] of Object.entries({ app: undefined, primary: PICKED_DIRECTORY })) {
    test(`fifteen tasks named image.jpg overwrite nothing in the ${root} root`, async (t) => {
        const images = Array.from({ length: 15 }, (_, index) => createContent(1000, index))
        const server = await serve(t, (request) => serveFile(request, images[request.url.pathname.split('/')[1]]))
        const app = await openApp(t)
        fs.writeFileSync(app.pathOf(root, 'image.jpg'), 'existing file')
        const urls = images.map((_, index) => `${server.origin}/${index}/image.jpg`)

        const ids = await app.download.addMany(urls, { folder })

        const tasks = await Promise.all(ids.map(app.finish))
        for (const [index, task] of tasks.entries()) {
            await app.assertSaved(task, images[index], root)
        }
        assert.equal(app.filesIn(root).length, 16)
        assert.equal(fs.readFileSync(app.pathOf(root, 'image.jpg'), 'utf8'), 'existing file')
    })
}

const FRAGMENTS = ['.', '..', '/', '\\', ' ', ':', '\0', '\u202e', '\ud83d', '😀', 'ก', 'CON', '.zip', '.tar.gz', '.001']
const anyFragment = fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.string({ unit: 'binary' }),
    fc.integer({ min: 245, max: 256 }).map((length) => 'a'.repeat(length)),
)
const anyText = fc.array(anyFragment).map((fragments) => fragments.join(''))

function assertLegalName(name) {
    assert.doesNotMatch(name, /^$|^[. ]|[. ]$|[/\\:*?"<>|\x00-\x1f\u202e]/)
    assert.ok(Buffer.byteLength(name) <= 255)
}

test('cleanName makes any text a legal name', () => {
    fc.assert(fc.property(anyText, (text) => assertLegalName(cleanName(text))))
})

test('suggestName returns a legal name for any Content-Disposition and URL path', () => {
    const anyPrefix = fc.constantFrom('', 'attachment; filename=', 'filename="', `filename*=UTF-8''`)
    fc.assert(
        fc.property(anyPrefix, anyText, anyText, (prefix, text, path) => {
            assertLegalName(suggestName({ urls: [`http://files.test/${path}`], disposition: prefix + text }))
        }),
    )
})

test('numberedName returns a distinct legal name for each number', () => {
    fc.assert(
        fc.property(anyText, (text) => {
            const names = [0, 1, 2, 10, 100].map((number) => numberedName(cleanName(text), number))
            names.forEach(assertLegalName)
            assert.equal(new Set(names).size, names.length)
        }),
    )
})
