import path from 'node:path'
import { parseArgs } from 'node:util'
import { subscribe } from 'valtio/vanilla'
import { startCore } from '../src/core.js'
import { isRunning } from '../src/download/task.js'
import { Failure } from '../src/failure.js'
import { describeProblem } from '../src/locale/index.js'
import { createNodeParts } from './device/node-parts.js'
import { createStandInDevice } from './device/stand-in-device.js'
import { lockFolder } from './folder-lock.js'

const USAGE = `Usage: node dev/headless.js [URL...] --out DIR --data DIR
    [--threads N] [--hash HEX] [--range A-B | A%-B%] [--header 'Name: value']...`

const OPTIONS = {
    out: { type: 'string' },
    data: { type: 'string' },
    threads: { type: 'string' },
    hash: { type: 'string' },
    range: { type: 'string' },
    header: { type: 'string', multiple: true },
}

function toPortion(range) {
    const [from, to, ...extra] = range.split(/[-–]/)
    if (to === undefined || extra.length > 0) {
        throw new Error('--range takes A-B in bytes, or A%-B%.')
    }
    return { unit: range.includes('%') ? 'percent' : 'bytes', from, to }
}

function untilIdleOrInterrupted({ download }) {
    return new Promise((resolve) => {
        const isBusy = () => download.runner.runningIds().length > 0 || download.list().some(isRunning)
        const check = () => setImmediate(() => isBusy() || resolve())
        subscribe(download.state.tasks, check)
        download.runner.onFreed(check)
        process.on('SIGINT', resolve).on('SIGTERM', resolve)
        check()
    })
}

/** Running the same command again carries on with its downloads, and does not add them a second time. */
async function addNewLinks({ download }, urls, options) {
    const draft = {
        threads: options.threads === undefined ? undefined : Number(options.threads),
        expectedHash: options.hash,
        portion: options.range && toPortion(options.range),
        headers: options.header?.join('\n'),
    }
    urls.forEach((url) => download.check({ ...draft, url }))
    const listed = await download.findDuplicates(urls, draft)
    const unfinished = [...listed].filter(([, task]) => task.state !== 'completed')
    for (const [url, { id, threads, expectedHash }] of unfinished) {
        if (draft.threads !== undefined && draft.threads !== threads) {
            // The core has already started the task, and a new thread count applies only on resume.
            await download.pause([id])
            download.setThreads(id, draft.threads)
        }
        download.setExpectedHash(id, draft.expectedHash ?? expectedHash ?? '')
        if (draft.headers) {
            await download.renewLink(id, { ...draft, url })
        }
    }
    const carriedOn = new Set(unfinished.map(([url]) => url))
    await download.addMany(
        urls.filter((url) => !carriedOn.has(url)),
        draft,
    )
}

async function main() {
    const { values: options, positionals: urls } = parseArgs({ options: OPTIONS, allowPositionals: true })
    if (!options.out || !options.data) {
        throw new Error(USAGE)
    }
    await lockFolder(options.data)
    const parts = createNodeParts({ dataFolder: path.resolve(options.data), outFolder: path.resolve(options.out) })
    const core = await startCore(createStandInDevice(parts).device)
    try {
        await addNewLinks(core, urls, options)
        core.download.resume(core.download.list().map(({ id }) => id))
        await untilIdleOrInterrupted(core)
    } finally {
        await core.stop()
    }
    const tasks = core.download.list()
    await new Promise((resolve) => process.stdout.write(tasks.map((task) => `${JSON.stringify(task)}\n`).join(''), resolve))
    return tasks.every(({ state, hashResult }) => state === 'completed' && hashResult !== 'mismatch') ? 0 : 1
}

try {
    process.exit(await main())
} catch (error) {
    console.error(error instanceof Failure ? describeProblem(error).text : error.message)
    process.exit(2)
}
