import assert from 'node:assert/strict'
import { test } from 'node:test'
import { KIB, MIB } from '../../../src/constant.js'
import { requireHeaders } from '../../server/behaviours.js'
import { bytesOf, contentOf, createContent, hashOf } from '../../server/content.js'
import { redirectTo, serveFile } from '../../server/replies.js'
import { serve, waitUntil } from '../../support/app.js'
import { listFiles } from '../../support/disk.js'
import { createHeadlessRunner, spawnHeadless } from '../../support/headless-process.js'

const content = createContent(2 * MIB)
const serveContent = (request) => serveFile(request, content)

async function setUp(t, handle = serveContent) {
    const server = await serve(t, handle)
    return { server, url: `${server.origin}/file.bin`, runner: createHeadlessRunner(t) }
}

test('several URLs are saved to --out, with one JSON line each and exit code 0', async (t) => {
    const { server, runner } = await setUp(t)

    const { exitCode, tasks } = await runner.runProcess([`${server.origin}/a.bin`, `${server.origin}/b.bin`])

    assert.deepEqual([exitCode, ...tasks.map(({ state }) => state)], [0, 'completed', 'completed'])
    assert.deepEqual(runner.listOutputFiles(), ['a.bin', 'b.bin'])
    assert.equal(await runner.hashOutputFile('b.bin'), hashOf(content))
})

for (const [hash, expectedResult, expectedExitCode] of [
    [hashOf(content), 'match', 0],
    ['0'.repeat(64), 'mismatch', 1],
]) {
    test(`a --hash ${expectedResult} exits with ${expectedExitCode}`, async (t) => {
        const { url, runner } = await setUp(t)

        const { exitCode, tasks } = await runner.runProcess([url, '--hash', hash])

        assert.deepEqual([exitCode, tasks[0].hashResult], [expectedExitCode, expectedResult])
    })
}

for (const [range, start, end] of [
    ['100-199', 100, 200],
    ['50%-100%', MIB, 2 * MIB],
]) {
    test(`--range ${range} saves exactly that portion`, async (t) => {
        const { url, runner } = await setUp(t)

        const { tasks } = await runner.runProcess([url, '--range', range])

        assert.equal(await runner.hashOutputFile(tasks[0].fileName), hashOf(contentOf(bytesOf(content, start, end))))
    })
}

test('each --header is sent and none is printed', async (t) => {
    const { url, runner } = await setUp(t, requireHeaders(content, { cookie: 'id=hunter2', 'x-key': 'hunter2' }))

    const result = await runner.runProcess([url, '--header', 'Cookie: id=hunter2', '--header', 'X-Key: hunter2'])

    assert.equal(result.exitCode, 0)
    assert.doesNotMatch(result.stdout + result.stderr, /hunter2/)
})

test('a failed task exits with 1 and prints its error', async (t) => {
    const { url, runner } = await setUp(t, () => redirectTo('/file.bin'))

    const { exitCode, tasks } = await runner.runProcess([url])

    assert.deepEqual([exitCode, tasks[0].error.code], [1, 'too-many-redirects'])
})

for (const [args, expectedMessage] of [
    [['--threads', '17'], /from 1 to 16/],
    [['--range', '100'], /--range takes A-B/],
    [['--unknown'], /Unknown option/],
    [['ftp://127.0.0.1/file.bin'], /Only http and https/],
]) {
    test(`${args.join(' ')} exits with 2 before any request`, async (t) => {
        const { server, url, runner } = await setUp(t)

        const { exitCode, stderr } = await runner.runProcess([url, ...args])

        assert.match(stderr, expectedMessage)
        assert.deepEqual([exitCode, server.stats.requests], [2, []])
    })
}

test('missing directories print the usage and exit with 2', async () => {
    const { exitCode, stderr } = await spawnHeadless([]).result

    assert.match(stderr, /^Usage:/)
    assert.equal(exitCode, 2)
})

/** Starts a one-thread download whose first `stallCount` responses stall, and waits for its temp file. */
async function startStalledDownload(t, stallCount = 1) {
    const stallOffsets = Array(stallCount).fill(100 * KIB)
    const setup = await setUp(t, (request) => ({ ...serveContent(request), silentAfterBytes: stallOffsets.pop() }))
    const { child, result } = setup.runner.startProcess([setup.url, '--threads', '1'])
    await waitUntil(() => listFiles(`${setup.runner.dataDirectory}/private`).length > 0)

    function interruptProcess() {
        child.kill('SIGINT')
        return result
    }
    return { ...setup, interruptProcess }
}

test('SIGINT pauses the task, exits with 1 and leaves --out empty', async (t) => {
    const { runner, interruptProcess } = await startStalledDownload(t)

    const { exitCode, tasks } = await interruptProcess()

    assert.deepEqual([exitCode, tasks[0].state, runner.listOutputFiles()], [1, 'paused', []])
})

test('a run without a URL resumes from the saved bytes', async (t) => {
    const { server, runner, interruptProcess } = await startStalledDownload(t)
    await interruptProcess()

    const { exitCode } = await runner.runProcess([])

    assert.deepEqual([exitCode, await runner.hashOutputFile('file.bin')], [0, hashOf(content)])
    assert.match(server.stats.requests[1].headers.range, /^bytes=[1-9]/)
})

test('repeating an unfinished URL resumes its task and adds none', async (t) => {
    const { url, runner, interruptProcess } = await startStalledDownload(t)
    await interruptProcess()

    const { exitCode, tasks } = await runner.runProcess([url])

    assert.deepEqual([exitCode, tasks.length], [0, 1])
})

test('--threads applies to a resumed task', async (t) => {
    const { server, url, runner, interruptProcess } = await startStalledDownload(t, 10)
    await interruptProcess()
    const requestsSecondChunk = ({ headers }) => headers.range.startsWith(`bytes=${MIB}-`)

    runner.startProcess([url, '--threads', '2'])

    await assert.doesNotReject(waitUntil(() => server.stats.requests.some(requestsSecondChunk)))
})

test('a second process on the same --data exits with 2', async (t) => {
    const { runner } = await startStalledDownload(t)

    const { exitCode, stderr } = await runner.runProcess([])

    assert.match(stderr, /Another Tributary is using/)
    assert.equal(exitCode, 2)
})
