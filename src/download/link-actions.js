import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'
import { parseLinkList } from '../input/link-list.js'
import { parsePortion } from '../input/portion.js'
import { createBreather } from '../util/abort.js'
import { readRequest } from './draft.js'

/** Looks at links before they are added. */
export function createLinkActions({ core, tasks, secrets }) {
    const { clock, files, pickers } = core.device

    /** The listed task, for the same portion, of each link that has one. Private tasks are never given away. */
    async function findDuplicates(urls, draft = {}, signal = null) {
        const portion = JSON.stringify(draft.portion ? parsePortion(draft.portion) : null)
        const listed = tasks.list().filter((task) => !task.isPrivate && JSON.stringify(task.portion) === portion)
        const byLink = new Map(listed.map((task) => [task.linkHash ?? task.url, task]))
        const breathe = createBreather(clock, signal)
        const duplicates = new Map()
        for (const url of byLink.size > 0 ? urls : []) {
            const task = byLink.get(await secrets.keyLink(readRequest({ url }).url))
            if (task) {
                duplicates.set(url, task)
            }
            await breathe()
        }
        return duplicates
    }

    return {
        findDuplicates,

        async findLinkList(text, { signal } = {}) {
            const links = await parseLinkList(text, createBreather(clock, signal))
            return { links, duplicates: await findDuplicates(links, {}, signal) }
        },

        async pickLinkFile() {
            const [file] = await pickers.files({ multiple: false })
            if (!file) {
                throw new Failure('cancelled')
            }
            const sizeBytes = await files.size(file.ref)
            if (sizeBytes > LIMIT.linkListLength) {
                throw new Failure('list-too-large', { limitBytes: LIMIT.linkListLength })
            }
            return new TextDecoder().decode(await files.read(file.ref, 0, sizeBytes))
        },
    }
}
