import { Failure } from '../failure.js'
import { stopIfAborted } from '../util/abort.js'
import { meansRangeRefused } from './faults.js'
import { overlapBytesFor, readOverlap, repeats } from './overlap.js'
import { createAppender } from './pieces.js'
import { describeReply } from './reply.js'

// A part is the temp file of a segment that is not yet whole: `{ folder, name, ref, start: 0, end, furthest, onGrown }`.

async function emptyPart(files, part) {
    await files.remove(part.ref)
    part.onGrown(-part.end)
    part.end = 0
}

/** Appends what follows the overlap. Returns whether the reply repeated the overlap and kept within `end`. */
async function store({ files, flight, reply, part, overlap, end }) {
    if (!(await files.exists(part.ref))) {
        await files.create(part.folder, part.name)
    }
    const appender = createAppender({ files, opening: Promise.resolve(part.ref), onError: flight.stop })
    let position = overlap?.start ?? 0
    let isMismatch = false

    function onBytes(bytes) {
        flight.receive(bytes.length)
        const heldCount = Math.min(bytes.length, part.end - position)
        isMismatch ||=
            position + bytes.length > end || (heldCount > 0 && !repeats(overlap, position, bytes.subarray(0, heldCount)))
        if (isMismatch) {
            return reply.close()
        }
        appender.write(heldCount === 0 ? bytes : bytes.subarray(heldCount))
        position += bytes.length
        part.end += bytes.length - heldCount
        part.onGrown(bytes.length - heldCount)
    }

    try {
        await reply.read(onBytes).catch((error) => isMismatch || Promise.reject(error))
    } finally {
        // Bytes that a server without ranges sends again are no progress.
        flight.hasNewBytes = part.end > part.furthest
        part.furthest = Math.max(part.furthest, part.end)
        await appender.close()
    }
    stopIfAborted(flight.signal)
    return !isMismatch
}

/** Fetches what a part still lacks of its resource, and returns whether it is now whole. */
export async function growPart({ files, ask, flight, resource, part }) {
    const { start: offset, end: resourceEnd } = resource.range ?? { start: 0, end: Infinity }
    let overlap = part.end > 0 ? await readOverlap(files, part, Math.max(1, overlapBytesFor(part.end))) : null
    const range = (resource.range || overlap) && { start: offset + (overlap?.start ?? 0), end: resourceEnd }
    const reply = await ask(resource, range, flight.signal).catch(async (error) => {
        if (meansRangeRefused(error)) {
            await emptyPart(files, part)
        }
        throw error
    })

    try {
        const { span, remote } = describeReply(reply)
        if (span?.start !== (range?.start ?? 0)) {
            await emptyPart(files, part)
            overlap = null
            if (span?.start !== offset) {
                throw new Failure(remote.acceptsRanges ? 'bad-range' : 'no-ranges')
            }
        }
        flight.accept()
        if (!(await store({ files, flight, reply, part, overlap, end: Math.min(span.end, resourceEnd) - offset }))) {
            await emptyPart(files, part)
            throw new Failure('no-ranges')
        }
        const isCut = span.end === Infinity ? part.end === 0 : offset + part.end < span.end
        const isWhole = span.end >= Math.min(resourceEnd, remote.totalBytes ?? span.end)
        if (isCut || (!isWhole && !flight.hasNewBytes)) {
            throw new Failure('connection-lost')
        }
        return isWhole
    } finally {
        reply.close()
    }
}
