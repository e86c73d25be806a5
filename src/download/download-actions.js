import { THREADS } from '../constant.js'
import { Failure } from '../failure.js'
import { discardOutput } from '../file/output.js'
import { nextPortion, wholeNameOf } from '../file/portion.js'
import { parseHash } from '../input/hash.js'
import { checkWithin } from '../input/number.js'
import { toPortionInput } from '../input/portion.js'
import { isWithinOrigin } from '../transfer/client.js'
import { recallOutput } from '../transfer/destination.js'
import { readRequest } from './draft.js'
import { checkHash } from './task-run.js'
import { canPause, canResume, FRESH_RUN } from './task.js'

const WAITING_AGAIN = { state: 'pending', pauseReason: null, waitingFor: null, error: null, errorMessage: null }

/** The context for a renewed link. The old context's credentials are kept only if `url` is within their origin. */
function mergeContexts(oldContext, { url, context }) {
    if (!oldContext) {
        return context
    }
    if (isWithinOrigin(oldContext.origin, new URL(url))) {
        return { ...oldContext, ...context }
    }
    const { origin, referer, userAgent, usesBrowserCookies } = oldContext
    return context ?? { origin, referer, userAgent, usesBrowserCookies }
}

export function createDownloadActions({ core, tasks, secrets, runner }) {
    const { device } = core
    const select = (ids, isWanted) => ids.filter((id) => tasks.get(id) && isWanted(tasks.get(id)))

    async function verify(id, signal) {
        const task = tasks.get(id)
        if (!task.storagePath) {
            throw new Failure('file-missing')
        }
        const result = await checkHash(device, task, signal)
        if (tasks.get(id)?.expectedHash === task.expectedHash && tasks.get(id).completedAt === task.completedAt) {
            tasks.update(id, result)
        }
    }

    /** Sends an unfinished task somewhere else. What it had written to the old folder comes along. */
    const redirect = (id, fields) =>
        runner.whileStopped(id, async () => {
            await tasks.commit(id, fields)
            if (tasks.get(id).output?.ref) {
                const folder = await core.storage.resolveFolder(tasks.get(id))
                await recallOutput({
                    device,
                    folder,
                    task: () => tasks.get(id),
                    commit: (changed) => tasks.commit(id, changed),
                })
            }
        })

    return {
        verify,
        redirect,
        loadRequest: (id) => secrets.load(tasks.get(id)),

        async pause(ids) {
            const pausing = select(ids, canPause)
            pausing.forEach((id) =>
                tasks.update(id, { state: 'paused', pauseReason: 'user', waitingFor: null, skipsSchedule: false }),
            )
            await Promise.all(pausing.map(runner.stop))
        },

        /** Also retries a failed task, from the bytes it has. */
        resume: (ids) => select(ids, canResume).forEach((id) => tasks.update(id, WAITING_AGAIN)),

        setThreads: (id, threads) => tasks.update(id, { threads: checkWithin(threads, THREADS, 'threads') }),

        setLabel: (ids, labelId) => ids.forEach((id) => tasks.update(id, { labelId })),

        setExpectedHash(id, text) {
            const expected = parseHash(text)
            tasks.update(id, {
                expectedHash: expected?.hash ?? null,
                hashAlgo: expected?.algorithm ?? null,
                hashResult: null,
                actualHash: null,
            })
        },

        setFolder: (id, folder) => redirect(id, { folder: { ...folder }, volume: folder.volume }),

        /** Starts from the first byte. A file that the task had finished stays until the new one is whole. */
        redownload: (id) =>
            runner.whileStopped(id, async (task) => {
                await discardOutput(device.files, task.output)
                tasks.update(id, { ...FRESH_RUN, replaces: task.storagePath ?? task.replaces ?? null })
            }),

        /** The transfer carries on from the new link only if it proves to be the same file, and otherwise fails with the bytes kept. */
        async renewLink(id, draft) {
            const old = await secrets.load(tasks.get(id)).catch(() => ({}))
            const { url, context } = readRequest({ ...draft, url: draft.url?.trim() || old.url })
            await runner.whileStopped(id, async (task) => {
                await tasks.commit(id, { isLinkOnTrial: task.isLinkOnTrial || url !== old.url })
                const link = await secrets.save(id, {
                    url,
                    context: mergeContexts(old.context, { url, context }),
                    pageUrl: draft.pageUrl ?? old.pageUrl,
                })
                tasks.update(id, { ...link, ...WAITING_AGAIN })
                if (!link.hasSecrets) {
                    await core.save()
                    await secrets.remove(task)
                }
            })
        },

        /** A draft for the portion that follows a task's own. */
        async draftNextPart(id) {
            const task = tasks.get(id)
            const { url, context: { headers = {}, ...context } = {}, pageUrl } = await secrets.load(task)
            const { folder, threads, queueId, labelId, isPrivate } = task
            return {
                ...context,
                ...{ url, pageUrl, folder, threads, queueId, labelId, isPrivate },
                headers: Object.entries(headers)
                    .map(([name, value]) => `${name}: ${value}`)
                    .join('\n'),
                fileName: wholeNameOf(task.fileName),
                portion: toPortionInput(nextPortion(task)),
            }
        },
    }
}
