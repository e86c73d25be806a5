import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { KIB } from '../../../src/constant.js'
import { requireHeaders } from '../../server/behaviours.js'
import { createContent, hashOf } from '../../server/content.js'
import { hashFile, makeTempFolder } from '../../support/disk.js'
import { resumeAndFinish } from '../../support/download-steps.js'
import { openVirtualApp } from '../../support/virtual-app.js'

// A data directory that the app wrote in format 1. It stands for installed copies, so it must never be regenerated.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixture/format-1')
const FIXTURE_PIN = '2468'

const finishedContent = createContent(1000)
const pausedContent = createContent(512 * KIB)

async function openFixture(t) {
    const folder = makeTempFolder()
    fs.cpSync(FIXTURE_DIRECTORY, folder, { recursive: true })
    const app = await openVirtualApp(t, { folder, handle: requireHeaders(pausedContent, { cookie: 'session=sample' }) })
    const [finishedTask, pausedTask, privateTask] = app.download.list()
    return { app, finishedTask, pausedTask, privateTask }
}

function assertFields(actual, expected) {
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected)
}

test('format 1 opens without losing a record', async (t) => {
    const { app } = await openFixture(t)

    assert.deepEqual([app.health.lostRecords, app.download.list().length], [0, 3])
})

test('format 1 keeps its finished task and file', async (t) => {
    const { app, finishedTask } = await openFixture(t)

    await app.assertSaved(finishedTask, finishedContent)
    assertFields(finishedTask, { storagePath: 'app/finished.bin', hashResult: 'match' })
})

test('format 1 resumes its paused task with its bytes and secrets', async (t) => {
    const { app, pausedTask } = await openFixture(t)
    assertFields(pausedTask, { state: 'paused', pauseReason: 'user' })

    app.queue.assign([pausedTask.id], null)

    await app.assertSaved(await resumeAndFinish(app, pausedTask.id), pausedContent)
    assert.ok(app.server.stats.sentBytes < pausedContent.sizeBytes)
})

test('format 1 keeps its PIN and private file', async (t) => {
    const { app, privateTask } = await openFixture(t)

    await app.clock.finish(app.privateBox.unlock(FIXTURE_PIN))

    assert.deepEqual([app.privateBox.state.isUnlocked, privateTask.isPrivate], [true, true])
    assert.equal(await hashFile(app.pathOf(privateTask.storagePath)), hashOf(finishedContent))
})

test('format 1 keeps its label, queue and schedule', async (t) => {
    const { app, finishedTask, pausedTask } = await openFixture(t)

    assertFields(app.label.saved.items[0], { id: finishedTask.labelId, name: 'Work', color: '#5fcf80' })
    assertFields(app.queue.saved.items[0], { name: 'Night', maxConcurrent: 2, order: [pausedTask.id] })
    assertFields(app.schedule.saved.items[0], {
        targetId: pausedTask.queueId,
        startAt: '01:30',
        stopAt: '06:00',
        repeatDays: [1, 3],
        wifiOnly: true,
    })
})

test('format 1 keeps its quota and settings', async (t) => {
    const { app } = await openFixture(t)

    assertFields(app.quota.saved, { limitBytes: 5_000_000_000, period: 'month', usedBytes: 13808 })
    assertFields(app.settings.saved, { defaultThreads: 4, batteryThreshold: 25 })
})
