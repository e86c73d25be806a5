import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { describe, test } from 'node:test'
import { APP_FOLDER } from '../../../src/storage/places.js'
import { planPartJoin } from '../../../src/tool/part-sequence.js'
import { bytesOf } from '../../server/content.js'
import {
    CARD_DIRECTORY,
    createCancellingJob,
    failAtEachWrite,
    killAtEachWrite,
    openStorageApp,
    PUBLIC_DIRECTORY,
} from '../storage/storage-app.js'

const SIZE_BYTES = 1000
const PART_BYTES = 400

/** Opens the app with three parts in the public directory. */
async function openWithParts(t, switches) {
    const app = await openStorageApp(t, { sizeBytes: SIZE_BYTES, switches })
    const bytes = bytesOf(app.content)
    const parts = [0, 1, 2].map((index) =>
        app.createFile(
            PUBLIC_DIRECTORY,
            `file.zip.00${index + 1}`,
            bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES),
        ),
    )
    return {
        app,
        join: (directory, job) => app.tool.join(planPartJoin(parts), { ...job, folder: directory }),
        listOutputs: () => app.listAllFiles().filter((path) => !/\.00\d$/.test(path)),
        assertPartsIntact: () => assert.ok(Buffer.concat(parts.map(({ ref }) => app.readFile(ref))).equals(bytes)),
    }
}

function assertNoPartialOutput({ app, listOutputs, assertPartsIntact }) {
    assertPartsIntact()
    assert.ok(listOutputs().length <= 1, `more than one output: ${listOutputs()}`)
    listOutputs().forEach(app.assertHasContent)
    const taskRefs = app.download.list().map(({ storagePath }) => storagePath)
    const unreachableOutputs = listOutputs().filter((path) => !path.startsWith('primary/') && !taskRefs.includes(path))
    assert.deepEqual(unreachableOutputs, [])
}

for (const directory of [APP_FOLDER, PUBLIC_DIRECTORY]) {
    describe(`a join into ${directory.ref}`, () => {
        test('reports progress', async (t) => {
            const { app, join } = await openWithParts(t)
            const fractions = []

            await app.waitFor(join(directory, { onProgress: (fraction) => fractions.push(fraction) }))

            assert.deepEqual(fractions, [0.4, 0.8, 1])
        })

        test('leaves no output when cancelled', async (t) => {
            const { app, join, listOutputs } = await openWithParts(t)

            await assert.rejects(app.waitFor(join(directory, createCancellingJob())), { code: 'cancelled' })

            assert.deepEqual(listOutputs(), [])
        })

        test('checks free space first', async (t) => {
            const { app, join } = await openWithParts(t, { freeBytes: 900 })

            await assert.rejects(app.waitFor(join(directory)), { code: 'no-room', details: { neededBytes: 100 } })
        })

        test('keeps the foreground service running', async (t) => {
            const { app, join } = await openWithParts(t, { providerDelayMs: 2000 })

            const joinPromise = join(directory)
            await app.runUntil(() => app.switches.service)

            assert.equal(app.switches.service.title, 'Saving a file')
            await app.waitFor(joinPromise)
        })

        test('does not overwrite a file of the same name', async (t) => {
            const { app, join } = await openWithParts(t)
            const existingFile = app.createFile(directory, 'file.zip', 'existing')

            const { name } = await app.waitFor(join(directory))

            assert.equal(name, 'file (1).zip')
            assert.equal(app.readFile(existingFile.ref).toString(), 'existing')
        })

        test('leaves no partial output after a kill at any write', (t) =>
            killAtEachWrite({
                setUp: () => openWithParts(t),
                action: ({ join }) => join(directory),
                verify: assertNoPartialOutput,
            }))

        test('leaves no partial output after a failure of any write', (t) =>
            failAtEachWrite({
                setUp: () => openWithParts(t),
                action: ({ join }) => join(directory),
                verify: assertNoPartialOutput,
            }))
    })
}

test('a join to the card needs no internal space', async (t) => {
    const { app, join } = await openWithParts(t, { freeBytes: 0 })

    app.assertHasContent((await app.waitFor(join(CARD_DIRECTORY))).ref)
})

test('a join that hits the FAT32 limit names it and leaves no output', async (t) => {
    const { app, join, listOutputs } = await openWithParts(t, { largestCardFileBytes: 500 })

    await assert.rejects(app.waitFor(join(CARD_DIRECTORY)), { code: 'file-too-large' })

    assert.deepEqual(listOutputs(), [])
})

test('the partial output on a removed card is deleted when the card is back', async (t) => {
    const { app, join, listOutputs } = await openWithParts(t)
    const removeCard = () => (app.switches.hasCard = false)
    await assert.rejects(app.waitFor(join(CARD_DIRECTORY, { onProgress: removeCard })), { code: 'storage-unavailable' })
    await app.waitFor(app.restart())
    assert.deepEqual(listOutputs(), ['sd/file.zip'])

    app.switches.hasCard = true
    await app.waitFor(app.restart())

    assert.deepEqual(listOutputs(), [])
})

test('a join survives the app going to the background', async (t) => {
    const { app, join } = await openWithParts(t)

    const file = await app.waitFor(join(CARD_DIRECTORY, { onProgress: () => (app.switches.lifecycle = 'background') }))

    app.assertHasContent(file.ref)
})

test('a part that grew after the plan was made is not truncated', async (t) => {
    const { app, join, listOutputs } = await openWithParts(t)
    app.createFile(PUBLIC_DIRECTORY, 'file.zip.003', Buffer.alloc(PART_BYTES))

    await assert.rejects(app.waitFor(join(APP_FOLDER)), { code: 'join-length' })

    assert.deepEqual(listOutputs(), [])
})
