import { MINUTE_MS } from '../constant.js'
import { Failure } from '../failure.js'
import { toVideoName } from '../file/names.js'
import { withDeadline } from '../util/abort.js'
import { maxBy } from '../util/list.js'
import { readOpening } from './body.js'
import { planStream } from './hls/playlist.js'
import { OVERLAP_BYTES, repeats } from './overlap.js'
import { versionFolder } from './pieces.js'
import { createTextFetcher } from './playlist-text.js'
import { describeReply } from './reply.js'
import { withRetries } from './retries.js'
import { runConnections } from './scheduler.js'
import { createSegmentAsker } from './segment-request.js'
import { createSegmentWork, segmentRef } from './segment-work.js'
import { forgetVersion, setNote } from './version.js'

const PLAN = 'plan.json'
const CONVERTING = 'converting.mp4'
const CONVERTED = 'converted.mp4'

/** Two playlists can list the same names for different media, so the start of one segment is fetched again. */
async function matchesStoredSegment({ device: { files, clock }, signal, task }, plan, ask) {
    const segmentFiles = (await files.list(versionFolder(task()))).filter(({ name }) => /^\d+$/.test(name))
    const { ref, name: index } = maxBy(segmentFiles, ({ name }) => Number(name)) ?? {}
    if (!ref) {
        return true
    }
    const stored = { start: 0, bytes: await files.read(ref, 0, OVERLAP_BYTES) }
    const start = plan.resources[index].range?.start ?? 0
    return withDeadline({ clock, ms: MINUTE_MS, signal }, async (deadline) => {
        // Returning false discards every segment, so an inconclusive response throws and is retried instead.
        const reply = await ask(plan.resources[index], { start, end: start + stored.bytes.length }, deadline)
        if (start > 0 && describeReply(reply).span?.start !== start) {
            throw new Failure('no-ranges')
        }
        const receivedBytes = await readOpening(reply, stored.bytes.length)
        const isMatch = repeats(stored, 0, receivedBytes)
        if (isMatch && receivedBytes.length < stored.bytes.length) {
            throw new Failure('connection-lost')
        }
        return isMatch
    })
}

async function adoptStream(transfer, plan, ask) {
    const task = transfer.task()
    const versionId = (await transfer.device.crypto.hashText(plan.fingerprint)).slice(0, 16)
    if (task.remote?.versionId !== versionId || !(await matchesStoredSegment(transfer, plan, ask))) {
        if (task.remote && task.isLinkOnTrial) {
            throw new Failure('different-file')
        }
        setNote(transfer, 'restarted', Boolean(task.remote))
        await forgetVersion(transfer)
        transfer.update({ remote: { versionId }, totalBytes: plan.estimatedBytes ?? null })
    }
    transfer.update({ isLinkOnTrial: false })
}

async function fetchSegments(transfer) {
    const { device, client, signal, live } = transfer
    const fetchText = createTextFetcher({
        client,
        clock: device.clock,
        signal,
        onBytes: transfer.account.openTicket().spend,
    })
    const ask = createSegmentAsker(client)
    let plan
    let mostBytes = 0

    // Each attempt reads the playlist again, because the addresses in it expire.
    async function attempt() {
        plan = await planStream({ url: transfer.url, quality: transfer.task().quality, fetchText })
        await adoptStream(transfer, plan, ask)
        const work = await createSegmentWork(transfer, {
            ask,
            resources: plan.resources,
            folder: versionFolder(transfer.task()),
        })
        await runConnections(transfer, { threads: transfer.threads, work })
    }
    const measureProgress = () => (mostBytes = Math.max(mostBytes, live.segments?.doneBytes + live.segments?.partBytes || 0))

    transfer.update({ isFetched: false })
    await withRetries(transfer, attempt, measureProgress)

    await savePlan(device, transfer.task(), plan)
    await transfer.commit({ isFetched: true })
    return plan
}

/** Saves what the converter reads. `resources` is omitted because its URLs can contain tokens. */
async function savePlan({ files }, task, { renditions, durationSeconds }) {
    await files.remove(`${versionFolder(task)}/${PLAN}`)
    const { ref } = await files.create(versionFolder(task), PLAN)
    await files.append(ref, new TextEncoder().encode(JSON.stringify({ renditions, durationSeconds })))
}

/** The plan of a stream whose segments are all in, so that converting needs no network. */
async function loadPlan({ files }, task) {
    try {
        const ref = `${versionFolder(task)}/${PLAN}`
        return JSON.parse(new TextDecoder().decode(await files.read(ref, 0, await files.size(ref))))
    } catch {
        return null
    }
}

async function convert(transfer, plan) {
    const { device, signal, live } = transfer
    const folder = versionFolder(transfer.task())
    // The converter is large, and most downloads never need it.
    const { convertStream } = await import('./hls/convert.js')
    await device.files.remove(`${folder}/${CONVERTING}`)
    const { ref: output } = await device.files.create(folder, CONVERTING)
    const onProgress = (fraction) => (live.step = { name: 'converting', fraction })
    onProgress(0)
    try {
        await convertStream({ device, plan, refOf: (index) => segmentRef(folder, index), output, signal, onProgress })
        await device.files.rename(output, folder, CONVERTED)
    } finally {
        live.step = null
        await device.files.remove(output)
    }
}

/** Fetches an HLS stream's segments and converts them to one MP4, which it gives as the only part. */
export async function fetchStream(transfer) {
    const { device } = transfer
    const convertedRef = () => `${versionFolder(transfer.task())}/${CONVERTED}`
    const refetched = new Set()
    if (transfer.task().portion) {
        throw new Failure('portion-of-stream')
    }
    transfer.update({ fileName: toVideoName(transfer.task().fileName), acceptsRanges: true })
    setNote(transfer, 'one-connection', false)

    while (!transfer.task().isFetched || !(await device.files.exists(convertedRef()))) {
        const savedPlan = transfer.task().isFetched && (await loadPlan(device, transfer.task()))
        try {
            await convert(transfer, savedPlan || (await fetchSegments(transfer)))
        } catch (error) {
            if (error.code !== 'hls-bad-segment' || refetched.has(error.details.index)) {
                throw error
            }
            refetched.add(error.details.index)
            await transfer.commit({ isFetched: false })
            await device.files.remove(segmentRef(versionFolder(transfer.task()), error.details.index))
        }
    }
    const whole = { start: 0, end: await device.files.size(convertedRef()) }
    return { parts: [{ ref: convertedRef(), ...whole }], whole }
}
