import assert from 'node:assert/strict'
import fs from 'node:fs'
import { toPickedRef } from '../../dev/device/volumes.js'
import { KIB, MIB } from '../../src/constant.js'
import { Failure } from '../../src/failure.js'
import { resolvePortion } from '../../src/file/portion.js'
import { BEHAVIOURS } from '../server/behaviours.js'
import { bytesOf, createContent } from '../server/content.js'
import { replyWith, replyWithPage, withHeaders } from '../server/replies.js'
import { createRandom } from './random.js'
import { openVirtualApp } from './virtual-app.js'

const DESTINATIONS = [
    { root: 'app' },
    { root: 'app' },
    { root: 'primary', folder: { ref: toPickedRef('primary'), name: 'Download', volume: 'internal' } },
    { root: 'sd', folder: { ref: toPickedRef('sd'), name: 'Card', volume: 'sd' } },
]

const SERVER_FAULTS = [
    (reply, random) => replyWith(random.pick([403, 404, 429, 500, 503])),
    (reply, random) => replyWith(503, { 'retry-after': random.between(1, 3) }),
    (reply, random) => ({ ...reply, cutAfterBytes: random.between(0, 300 * KIB) }),
    (reply, random) => ({ ...reply, silentAfterBytes: random.between(0, 300 * KIB) }),
    (reply, random) => ({ ...reply, delayMs: random.between(100, 3000) }),
    () => replyWithPage(),
]

function createWorld(random) {
    const sizeBytes = random.pick([
        0,
        100,
        random.between(200, 600 * KIB),
        random.between(MIB, 3 * MIB),
        random.between(MIB, 3 * MIB),
    ])
    const behaviour = random.chance(0.25) ? 'is well behaved' : random.pick(Object.keys(BEHAVIOURS))
    const world = {
        behaviour,
        sizeBytes,
        versions: [],
        faultShare: random.pick([0, 0.1, 0.3]),
        writeFaultShare: random.pick([0, 0, 0.05]),
    }
    let serveVersion

    world.replaceFile = () => {
        world.versions.push(createContent(sizeBytes, world.versions.length))
        serveVersion = BEHAVIOURS[behaviour](world.versions.at(-1))
    }
    world.handle = (request) => {
        const honest = serveVersion(request)
        const reply = withHeaders(honest, { etag: honest.headers.etag?.replace(/"$/, `-${world.versions.length}"`) })
        return random.chance(world.faultShare) ? random.pick(SERVER_FAULTS)(reply, random) : reply
    }
    world.adapt = (device) => {
        const isFaulty = () => random.chance(world.writeFaultShare)
        async function append(ref, bytes) {
            const isCutShort = isFaulty()
            await device.files.append(ref, isCutShort ? bytes.subarray(0, random.between(0, bytes.length)) : bytes)
            if (isCutShort) {
                throw new Failure('disk-full')
            }
        }
        const setMany = (entries) =>
            world.hasBegun && isFaulty() ? Promise.reject(new Failure('disk-full')) : device.store.setMany(entries)
        // So little room makes a download to the card go over in windows.
        return {
            ...device,
            files: { ...device.files, append, freeBytes: async () => 8 * MIB },
            store: { ...device.store, setMany },
        }
    }
    world.replaceFile()
    return world
}

async function disturb({ app, world, random, id }) {
    const reopen = () => app.clock.finish(app.killAndReopen())
    await random.pick([
        async () => {
            await app.clock.finish(app.download.pause([id]))
            app.download.setThreads(id, random.between(1, 16))
        },
        () => void app.download.pause([id]),
        reopen,
        async () => {
            app.life.killAtChange(random.between(1, 25))
            await app.clock.runUntil(() => app.life.isDead, 3000)
            await reopen()
        },
        () => (app.switches.network = app.switches.network === 'wifi' ? 'mobile' : 'wifi'),
        world.replaceFile,
    ])()
    app.download.resume([id])
}

/**
 * One download through a seeded mix of server faults, pauses, thread changes, write errors and kills. The trouble then
 * stops, and it must end as exactly one version of the file. Gives 'completed', or the code of a failure that is right.
 */
export async function simulate(t, seed) {
    const random = createRandom(seed)
    const world = createWorld(random)
    const { root, folder } = random.pick(DESTINATIONS)
    const rate = random.pick([200 * KIB, MIB, 8 * MIB])
    const shape = { roundTripMs: random.between(0, 80), connection: () => ({ rate }) }
    const portion =
        world.sizeBytes > 0 && random.chance(0.15)
            ? { unit: 'percent', from: random.between(0, 40), to: random.between(50, 99) }
            : null
    const app = await openVirtualApp(t, {
        handle: world.handle,
        shape,
        adapt: world.adapt,
        switches: { hasCard: true, providerDelayMs: 3 },
    })
    const typedPortion = portion && { ...portion, from: String(portion.from), to: String(portion.to) }
    const id = await app.add('file.zip', { threads: random.between(1, 16), folder, portion: typedPortion })
    await app.save()
    world.hasBegun = true

    for (let left = random.between(0, 8); left > 0; left--) {
        await app.clock.advance(random.between(0, 700))
        await disturb({ app, world, random, id })
    }
    await app.clock.advance(random.between(0, 2000))
    Object.assign(world, { faultShare: 0, writeFaultShare: 0 })
    await app.finish(id)
    app.download.resume([id])
    const task = await app.finish(id)

    const about = `seed ${seed}, a server that ${world.behaviour}: ${task.state} ${task.errorMessage}`
    if (task.state === 'failed') {
        const isSpentLink = world.behaviour === 'honours a link once' && task.error.details.status === 404
        const isUnreachablePortion = portion && ['portion-needs-ranges', 'other-version'].includes(task.error.code)
        const isEmptyPage = world.behaviour === 'calls the file text/html' && world.sizeBytes === 0
        assert.ok(isSpentLink || isEmptyPage || (isUnreachablePortion && world.behaviour !== 'is well behaved'), about)
        assert.deepEqual(app.filesIn('app'), [], about)
        return task.error.code
    }
    assert.equal(task.state, 'completed', about)
    assert.deepEqual(app.filesIn(root), [task.fileName], about)
    const { rangeStart, rangeEnd } = portion
        ? resolvePortion(portion, world.sizeBytes)
        : { rangeStart: 0, rangeEnd: world.sizeBytes - 1 }
    const saved = fs.readFileSync(app.pathOf(root, task.fileName))
    assert.ok(
        world.versions.some((version) => saved.equals(bytesOf(version, rangeStart, rangeEnd + 1))),
        `WRONG FILE, ${about}`,
    )
    assert.deepEqual(app.filesIn('private'), [], about)
    return task.state
}
