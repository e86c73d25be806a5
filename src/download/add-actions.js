import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'
import { guessFile, probeFile, probeStream } from '../transfer/probe.js'
import { createBreather } from '../util/abort.js'
import { createId } from '../util/id.js'
import { readDraft, readRequest } from './draft.js'
import { FRESH_RUN } from './task.js'

export function createAddActions({ core, tasks, secrets }) {
    const { device } = core

    async function createTask(draft, values, id = createId(device.clock)) {
        const file = draft.file ?? guessFile(values.request)
        const folder = draft.folder ?? core.storage.defaultFolder()
        return {
            id,
            ...(await secrets.save(id, values.request)),
            fileName: values.fileName ?? file.fileName,
            isNameGuessed: values.fileName === null,
            folder: { ...folder },
            volume: folder.volume,
            totalBytes: file.totalBytes,
            acceptsRanges: file.acceptsRanges,
            portion: values.portion,
            rangeStart: 0,
            rangeEnd: null,
            threads: values.threads,
            isStream: file.isStream,
            quality: draft.quality ?? null,
            queueId: null,
            labelId: draft.labelId ?? null,
            expectedHash: values.expectedHash?.hash ?? null,
            hashAlgo: values.expectedHash?.algorithm ?? null,
            isPrivate: Boolean(draft.isPrivate),
            createdAt: new Date(device.clock.now()).toISOString(),
            ...FRESH_RUN,
        }
    }

    /** Adds a task for each link, all with the other choices in `draft`. If one is invalid, none is added. */
    async function addMany(urls, draft = {}, { signal, onProgress } = {}) {
        if (urls.length > LIMIT.links) {
            throw new Failure('too-many-links', { limit: LIMIT.links })
        }
        const breathe = createBreather(device.clock, signal)
        const valuesList = []
        for (const url of urls) {
            valuesList.push(readDraft({ ...draft, url }, core.settings.saved.defaultThreads))
            onProgress?.(valuesList.length / urls.length / 2)
            await breathe()
        }
        const added = []
        try {
            for (const values of valuesList) {
                added.push(await createTask(draft, values))
                onProgress?.((1 + added.length / urls.length) / 2)
                await breathe()
            }
        } catch (error) {
            await Promise.all(added.map(secrets.remove))
            throw error
        }
        // Nothing is awaited between these, so the dispatcher never sees a task without its queue and schedule.
        const ids = added.map(({ id }) => id)
        added.forEach((task) => tasks.put(task.id, task))
        core.queue.assign(ids, draft.queueId ?? null)
        if (draft.isScheduled) {
            ids.forEach((targetId) =>
                core.schedule.save({ targetType: 'task', targetId, startAt: draft.startAt, labelId: draft.labelId }),
            )
        }
        // The saver reports a failed save and retries it, so the tasks stay added.
        await core.save().catch(() => {})
        return ids
    }

    return {
        addMany,
        add: async (draft) => (await addMany([draft.url], draft))[0],

        /** Lists a finished file that has no link: one that was joined, or whose record was lost. */
        async adoptFile({ ref, name }, { id, ...draft }) {
            const downloadedBytes = await device.files.size(ref)
            const file = { totalBytes: downloadedBytes, acceptsRanges: false, isStream: false }
            const task = await createTask(
                { ...draft, file },
                { request: { url: '' }, fileName: name, threads: 1, portion: null },
                id,
            )
            tasks.put(task.id, {
                ...task,
                state: 'completed',
                storagePath: ref,
                downloadedBytes,
                completedAt: task.createdAt,
            })
        },

        check: (draft) => void readDraft(draft, core.settings.saved.defaultThreads),
        probe: async (draft, signal) => probeFile({ device, ...readRequest(draft), signal }),
        probeStream: async (draft, signal) =>
            probeStream({ device, ...readRequest(draft), signal, onBytes: core.quota.count }),
    }
}
