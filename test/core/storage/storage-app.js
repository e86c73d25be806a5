import assert from 'node:assert/strict'
import fs from 'node:fs'
import { toDiskRef, toPickedRef } from '../../../dev/device/volumes.js'
import { MIB } from '../../../src/constant.js'
import { Failure } from '../../../src/failure.js'
import { isOwnRef } from '../../../src/file/ref.js'
import { bytesOf, createContent } from '../../server/content.js'
import { serveFile } from '../../server/replies.js'
import { openVirtualApp } from '../../support/virtual-app.js'

export const PUBLIC_DIRECTORY = { ref: toPickedRef('primary'), name: 'Download', volume: 'internal' }
export const CARD_DIRECTORY = { ref: toPickedRef('sd'), name: 'Card', volume: 'sd' }

const ROOTS = ['app', 'cache', 'primary', 'private', 'sd']
const WRITE_METHODS = { files: ['create', 'append', 'rename', 'remove'], store: ['setMany'] }

/** Opens the core on a virtual clock, with a card inserted and a server that sends `sizeBytes` at 1 MiB/s for any path. */
export async function openStorageApp(t, { sizeBytes = 300_000, switches, ...options } = {}) {
    const content = createContent(sizeBytes)
    const app = await openVirtualApp(t, {
        handle: (request) => serveFile(request, content),
        shape: { linkRate: MIB },
        switches: { hasCard: true, ...switches },
        ...options,
    })
    const readFile = (ref) => fs.readFileSync(app.pathOf(toDiskRef(ref)))

    return Object.assign(app, {
        content,
        readFile,
        /** Runs the virtual clock until `promise` settles. */
        waitFor: app.clock.finish,
        downloadFile: async (name, draft) => app.finish(await app.add(name, draft)),
        /** Returns every file on the phone, as "root/path". */
        listAllFiles: () => ROOTS.flatMap((root) => app.filesIn(root).map((name) => `${root}/${name}`)),
        assertHasContent: (ref) =>
            assert.ok(readFile(ref).equals(bytesOf(content)), `${ref} differs from the served content`),

        createFile(directory, name, bytes) {
            const diskRef = `${toDiskRef(directory.ref)}/${name}`
            fs.writeFileSync(app.pathOf(diskRef), bytes)
            return { ref: isOwnRef(directory.ref) ? diskRef : toPickedRef(diskRef), name, size: bytes.length }
        },
    })
}

/**
 * Kills the app before the 1st write of `action`, then in a new app before the 2nd, and so on until `action` completes.
 * `setUp` returns a context with the `app`. `verify` gets that context once the app has reopened and recovered.
 */
export async function killAtEachWrite({ setUp, action, verify }) {
    for (let writeNumber = 1; ; writeNumber++) {
        const context = await setUp()
        const { app } = context
        await app.waitFor(app.save())
        let isComplete = false
        app.life.killAtChange(writeNumber)
        action(context).then(() => (isComplete = true))
        await app.runUntil(() => isComplete || app.life.isDead)
        const wasKilled = app.life.isDead
        await app.waitFor(app.killAndReopen())
        await app.clock.advance(100)
        await verify(context)
        if (!wasKilled) {
            assert.ok(isComplete && writeNumber > 1, 'action must complete, and write at least once')
            return
        }
    }
}

/** As `killAtEachWrite`, but the write rejects with `storage-error` and the app keeps running. */
export async function failAtEachWrite({ setUp, action, verify }) {
    for (let writeNumber = 1; ; writeNumber++) {
        const context = await setUp()
        const { app } = context
        await app.waitFor(app.save())
        let writeCount = 0
        let isInjecting = true
        for (const [partName, methodNames] of Object.entries(WRITE_METHODS)) {
            for (const methodName of methodNames) {
                const write = app.device[partName][methodName]
                app.device[partName][methodName] = (...args) =>
                    isInjecting && ++writeCount === writeNumber
                        ? Promise.reject(new Failure('storage-error'))
                        : write(...args)
            }
        }
        const [{ reason: error }] = await app.waitFor(Promise.allSettled([action(context)]))
        isInjecting = false
        await verify(context)
        if (writeCount < writeNumber) {
            assert.ifError(error)
            return
        }
    }
}

/** Returns job options that cancel the job at its first progress report. */
export function createCancellingJob() {
    const controller = new AbortController()
    return { signal: controller.signal, onProgress: () => controller.abort() }
}
