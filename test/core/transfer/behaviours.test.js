import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { BEHAVIOURS } from '../../server/behaviours.js'
import { createContent } from '../../server/content.js'
import { openApp, serve } from '../../support/app.js'

const content = createContent(4 * MIB + 12_345)

const USES_EVERY_THREAD = [
    'is well behaved',
    'refuses HEAD',
    'says length 0 to HEAD',
    'never sends Accept-Ranges',
    'spells Content-Range oddly',
    'compresses if allowed',
    'gives a weak ETag, and 412 to If-Match',
    'gives no validator',
    'dates the file by each request',
]
const GETS_THE_NOTE = ['has no ranges', 'sends Accept-Ranges but answers 200', 'refuses any range', 'sends no length']

describe('a download is the exact file', { concurrency: 3 }, () => {
    for (const [name, behave] of Object.entries(BEHAVIOURS)) {
        for (const threads of [1, 5, 16]) {
            test(`at ${threads} threads from a server that ${name}`, async (t) => {
                const server = await serve(t, behave(content), { connection: () => ({ rate: (24 * MIB) / threads }) })
                const app = await openApp(t)
                const url = `${server.origin}/file.bin`

                const task = await app.fetch({ url, threads, file: await app.download.probe({ url }) })

                await app.assertSaved(task, content)
                assert.deepEqual(app.filesIn('app'), ['file.bin'])
                assert.deepEqual(app.filesIn('private'), [])
                if (USES_EVERY_THREAD.includes(name)) {
                    assert.deepEqual(task.notes, [])
                    assert.ok(new Set(server.stats.requests.map(({ headers }) => headers.range)).size >= threads)
                }
                if (GETS_THE_NOTE.includes(name)) {
                    assert.deepEqual(task.notes, ['one-connection'])
                    assert.equal(server.stats.sentBytes, content.sizeBytes)
                }
            })
        }
    }
})
