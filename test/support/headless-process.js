import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { hashFile, listFiles, makeTempFolder, removeFolder } from './disk.js'

const ENTRY_PATH = path.join(import.meta.dirname, '../../dev/headless.js')

async function collectResult(child) {
    const [stdout, stderr, [exitCode, signal]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close'),
    ])
    const lines = stdout.split('\n').filter(Boolean)
    return { exitCode, signal, stdout, stderr, tasks: lines.map((line) => JSON.parse(line)) }
}

/** Spawns dev/headless.js. `result` resolves when the process has exited. */
export function spawnHeadless(args, nodeArgs = []) {
    const child = spawn(process.execPath, [...nodeArgs, ENTRY_PATH, ...args])
    return { child, result: collectResult(child) }
}

/** Runs the headless entry as real processes that share a temporary `--out` and `--data` for the length of a test. */
export function createHeadlessRunner(t) {
    const directory = makeTempFolder()
    const outputDirectory = path.join(directory, 'out')
    const dataDirectory = path.join(directory, 'data')
    const runs = []

    function startProcess(args, nodeArgs) {
        runs.push(spawnHeadless([...args, '--out', outputDirectory, '--data', dataDirectory], nodeArgs))
        return runs.at(-1)
    }

    t.after(async () => {
        runs.forEach(({ child }) => child.kill('SIGKILL'))
        await Promise.all(runs.map(({ result }) => result))
        removeFolder(directory)
    })
    return {
        dataDirectory,
        startProcess,
        runProcess: (args) => startProcess(args).result,
        listOutputFiles: () => listFiles(outputDirectory),
        hashOutputFile: (name) => hashFile(path.join(outputDirectory, name)),
    }
}
