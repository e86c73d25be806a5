import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const PLATFORMS = ['android', 'ios']
const PROJECT = path.join(import.meta.dirname, '..')

function exportBundles(folder) {
    // React Native ships no Hermes compiler for Arm Linux.
    const bytecode = process.arch.startsWith('arm') ? ['--no-bytecode'] : []
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform])
    execFileSync('npx', ['expo', 'export', ...platforms, ...bytecode, '--source-maps', '--output-dir', folder], {
        cwd: PROJECT,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'ignore', 'inherit'],
    })
}

/** The files in a bundle, as paths from the project's root. */
function listSources(folder, platform) {
    const { bundle } = JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json'))).fileMetadata[platform]
    const { sources } = JSON.parse(fs.readFileSync(path.join(folder, `${bundle}.map`)))
    return sources.map((source) => source.replace(PROJECT, '').replace(/^\//, ''))
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-bundles-'))
try {
    exportBundles(folder)
    for (const platform of PLATFORMS) {
        const sources = listSources(folder, platform)
        const strays = sources.filter((source) => /^(dev|test)\//.test(source))
        assert.ok(sources.includes('src/device/http.js'), `The ${platform} source map does not list the real adapters.`)
        assert.deepEqual(strays, [], `The ${platform} bundle holds development files: ${strays.join(', ')}`)
        console.log(`${platform}: ${sources.length} files, none from dev/ or test/`)
    }
} finally {
    fs.rmSync(folder, { recursive: true, force: true })
}
