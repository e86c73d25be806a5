import { MIB } from '../constant.js'
import { sumOf } from '../util/list.js'
import { hostOf } from '../util/url.js'
import { growPart } from './segment-part.js'

export const segmentRef = (folder, index) => `${folder}/${index}`

/** The scheduler's jobs for a stream: one a resource. Each grows as `<index>.part`, and loses that ending when whole. */
export async function createSegmentWork({ device: { files }, live }, { ask, resources, folder }) {
    const sizes = new Map()
    for (const { ref, name } of await files.list(folder)) {
        sizes.set(name, await files.size(ref))
    }
    const indexes = [...resources.keys()]
    const onGrown = (byteCount) => (progress.partBytes += byteCount)

    function toPart(index) {
        const name = `${index}.part`
        const end = sizes.get(name) ?? 0
        return { index, folder, name, ref: `${folder}/${name}`, start: 0, end, furthest: end, onGrown }
    }

    // The next to fetch is last, so that taking one and giving one back are both cheap.
    const waiting = indexes
        .filter((index) => !sizes.has(String(index)))
        .map(toPart)
        .reverse()
    const progress = {
        count: resources.length,
        doneCount: resources.length - waiting.length,
        doneBytes: sumOf(indexes, (index) => sizes.get(String(index)) ?? 0),
        partBytes: sumOf(waiting, ({ end }) => end),
    }
    live.segments = progress

    async function run(flight) {
        const part = waiting.pop()
        let isWhole = false
        flight.reserve(progress.doneCount > 0 ? Math.ceil(progress.doneBytes / progress.doneCount) : MIB)
        try {
            isWhole = await growPart({ files, ask, flight, resource: resources[part.index], part })
        } finally {
            if (!isWhole) {
                waiting.push(part)
            }
        }
        if (isWhole) {
            await files.rename(part.ref, folder, String(part.index))
            progress.partBytes -= part.end
            progress.doneBytes += part.end
            progress.doneCount++
        }
    }

    return {
        next: () => waiting.length > 0 && { host: hostOf(resources[waiting.at(-1).index].url), run },
        isDone: () => waiting.length === 0,
    }
}
