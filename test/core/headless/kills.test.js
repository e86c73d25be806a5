import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MIB } from '../../../src/constant.js'
import { createContent, hashOf } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { serve, waitUntil } from '../../support/app.js'
import { countBytesIn } from '../../support/disk.js'
import { createHeadlessRunner } from '../../support/headless-process.js'

const DOWNLOAD_KILL_COUNT = 15
const JOIN_KILL_COUNT = 5
const BYTES_BETWEEN_KILLS = 10 * MIB
const LINK_RATE = 48 * MIB
const MAX_BYTES_PER_KILL = 4 * MIB
const KILL_DURING_JOIN = ['--import', new URL('../../support/kill-during-join.js', import.meta.url).href]

test('20 SIGKILLs in a 200 MiB download leave the exact file and cost at most 4 MiB each', async (t) => {
    const content = createContent(200 * MIB)
    const shape = { roundTripMs: 10, linkRate: LINK_RATE }
    const server = await serve(t, (request) => serveFile(request, content), shape)
    const runner = createHeadlessRunner(t)
    const args = [`${server.origin}/file.bin`, '--threads', '16']
    const countUnwrittenBytes = () => server.stats.sentBytes - countBytesIn(`${runner.dataDirectory}/private`)

    for (let killIndex = 0; killIndex < DOWNLOAD_KILL_COUNT; killIndex++) {
        const killAtBytes = server.stats.sentBytes + BYTES_BETWEEN_KILLS
        const previouslyLostBytes = countUnwrittenBytes()
        const { child, result } = runner.startProcess(args)
        await waitUntil(() => server.stats.sentBytes >= killAtBytes)
        // On a loaded machine, socket buffers hold bytes that the process has not read yet. Stalling the link drains them.
        shape.linkRate = 1
        await waitUntil(() => countUnwrittenBytes() - previouslyLostBytes <= MAX_BYTES_PER_KILL)
        child.kill('SIGKILL')
        assert.equal((await result).signal, 'SIGKILL')
        shape.linkRate = LINK_RATE
    }
    for (let killIndex = 0; killIndex < JOIN_KILL_COUNT; killIndex++) {
        assert.equal((await runner.startProcess([], KILL_DURING_JOIN).result).signal, 'SIGKILL')
        assert.deepEqual(runner.listOutputFiles(), [])
    }
    const { exitCode } = await runner.runProcess([])

    assert.deepEqual([exitCode, runner.listOutputFiles()], [0, ['file.bin']])
    assert.equal(await runner.hashOutputFile('file.bin'), hashOf(content))
    const bytesPerKill = (server.stats.sentBytes - content.sizeBytes) / (DOWNLOAD_KILL_COUNT + JOIN_KILL_COUNT)
    t.diagnostic(`${(bytesPerKill / MIB).toFixed(2)} MiB fetched again per kill`)
    assert.ok(bytesPerKill <= MAX_BYTES_PER_KILL)
})
