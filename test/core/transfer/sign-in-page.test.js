import assert from 'node:assert/strict'
import { test } from 'node:test'
import { KIB, MIB } from '../../../src/constant.js'
import { createContent } from '../../server/content.js'
import { redirectTo, replyWith, replyWithPage, serveFile, SIGN_IN_PAGE } from '../../server/replies.js'
import { countTempBytes, resumeAndFinish, runUntilDownloaded, THREAD_COUNTS } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

const content = createContent(4 * MIB)

const PAGE_HANDLERS = {
    'a sign-in page': () => replyWithPage(),
    'a sign-in page without a Content-Type': () => replyWith(200, {}, SIGN_IN_PAGE),
    'a redirect to a hotspot page': ({ url }) =>
        url.host === 'hotspot.test' ? replyWithPage() : redirectTo('http://hotspot.test/login'),
}
const ERROR_BODY_HANDLERS = {
    'a JSON error with status 200': () => replyWith(200, { 'content-type': 'application/json' }, '{"error":"expired"}'),
    'an empty response with status 200': () => replyWith(200),
}

for (const [description, handle] of Object.entries(PAGE_HANDLERS)) {
    test(`${description} at the start is reported and not saved`, async (t) => {
        const app = await openVirtualApp(t, { handle })

        const task = await app.finish(await app.add('file.zip'))

        assert.match(task.errorMessage, /web page came instead of the file/)
        assert.deepEqual(app.filesIn('app'), [])
    })
}

for (const [description, intercept] of Object.entries({ ...PAGE_HANDLERS, ...ERROR_BODY_HANDLERS })) {
    for (const threads of THREAD_COUNTS) {
        test(`${description} mid-download keeps the progress at ${threads} threads`, async (t) => {
            let isIntercepted = false
            const handle = (request) =>
                isIntercepted ? intercept(request) : { ...serveFile(request, content), cutAfterBytes: 100 * KIB }
            const app = await openVirtualApp(t, { handle, shape: { linkRate: MIB } })
            const id = await app.add('file.bin', { threads })
            await runUntilDownloaded(app, id, MIB)

            isIntercepted = true
            assert.equal((await app.finish(id)).error?.code, 'web-page')
            assert.ok(countTempBytes(app) >= MIB)

            isIntercepted = false
            await app.assertSaved(await resumeAndFinish(app, id), content)
            assert.ok(app.server.stats.sentBytes < 1.05 * content.sizeBytes)
        })
    }
}

test('a page is saved when the file name ends in .html', async (t) => {
    const app = await openVirtualApp(t, { handle: () => replyWithPage() })

    assert.equal((await app.finish(await app.add('page.html'))).state, 'completed')
})
