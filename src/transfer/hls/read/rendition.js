import { badSegment } from '../faults.js'
import { isFragment } from './fragment-boxes.js'
import { createFragmentReader } from './fragments.js'
import { createPackedSoundReader, readLeadingTags } from './packed-sound.js'
import { openResource, STEP_BYTES } from './resource.js'
import { readSoundHeader, SOUND_HEADER_BYTES } from './sound-headers.js'
import { createTransportReader, findFirstPacket } from './transport-stream.js'

/** Knows a resource by its content, since names and types mislead. */
async function identify(resource, lastKind) {
    const { offset, time } = await readLeadingTags(resource)
    if (resource.size === 0 || offset > resource.size) {
        throw badSegment(resource.index)
    }
    const head = await resource.read(offset, offset + STEP_BYTES)
    if (isFragment(head)) {
        return { resource, kind: 'fragments' }
    }
    const packetOffset = readSoundHeader(head, 0) ? -1 : findFirstPacket(head)
    if (packetOffset !== -1) {
        return { resource, kind: 'transport', offset: offset + packetOffset }
    }
    // Packed sound may be cut in the middle of a frame. Its reader notices if this is something else.
    if (readSoundHeader(head, 0) || (lastKind === 'packed' && resource.size >= SOUND_HEADER_BYTES)) {
        return { resource, kind: 'packed', offset, time }
    }
    throw badSegment(resource.index)
}

const READERS = { fragments: createFragmentReader, transport: createTransportReader, packed: createPackedSoundReader }

/**
 * Hands every frame of a playlist's segments to `trackOf(kind, number).add(frame, segment)`. It works in short steps, and
 * after each one yields how many seconds of the playlist are done.
 *
 * A frame is `{ format, time, duration, isKey, units, bytes }`: NAL `units` that still need their lengths, then `bytes`
 * that are ready for MP4. Times are in seconds on the stream's own clock. What the stream does not give is null.
 */
export async function* readRendition(context, segments, trackOf) {
    const repeatsSetup = segments.some(({ map }) => map?.resource !== segments[0].map?.resource)
    let segment = null
    let open = null

    function openTrack(kind, number) {
        const track = trackOf(kind, number)
        return (frame) => track.add(frame, segment)
    }

    for (const next of segments) {
        const content = await identify(await openResource(context, next), open?.kind)
        const followsOn = next.period === segment?.period && next.start <= segment.start + segment.duration
        if (!followsOn || content.kind !== open.kind) {
            open?.reader.finish()
            open = { kind: content.kind, reader: READERS[content.kind](openTrack, { repeatsSetup }), mapIndex: null }
        }
        segment = next
        const isNewMap = next.map && next.map.resource !== open.mapIndex
        const map = isNewMap ? { ...(await identify(await openResource(context, next.map))), isMap: true } : null
        open.mapIndex = next.map?.resource
        for (const part of map?.kind === content.kind ? [map, content] : [content]) {
            for await (const fraction of open.reader.read(part)) {
                yield next.start + (part.isMap ? 0 : fraction * next.duration)
            }
        }
    }
    open.reader.finish()
}
