import { BufferSource, CustomSource, EncodedPacketSink, Input, MP4 } from 'mediabunny'
import { findBoxes, LONG_HEADER_BYTES, readBoxHeader } from '../box.js'
import { toText, viewOf } from '../bytes.js'
import { badSegment, cannotConvert } from '../faults.js'
import { UNIT_RULES } from './picture-units.js'
import { STEP_BYTES } from './resource.js'

const OPENING_BOXES = ['ftyp', 'styp', 'sidx', 'moof', 'moov', 'emsg', 'prft', 'free']
const MEDIA_HANDLERS = ['vide', 'soun']

const listMediaTracks = async (input) => [...(await input.getVideoTracks()), ...(await input.getAudioTracks())]

export const isFragment = (head) => OPENING_BOXES.includes(toText(head.subarray(4, 8)))

/** The contents of the boxes that describe the media. Walking to them proves that the resource is whole. */
async function readIndexBoxes(resource) {
    const found = { moov: [], moof: [] }
    for (let at = 0; at < resource.size;) {
        const header = readBoxHeader(await resource.read(at, at + LONG_HEADER_BYTES), resource.size - at)
        if (!header) {
            throw badSegment(resource.index)
        }
        if (header.type === 'moov' || header.type === 'moof') {
            found[header.type].push((await resource.read(at + header.headerBytes, at + header.size)).slice())
        }
        at += header.size
    }
    return found
}

/** The library passes in silence over a track that it cannot describe, so its count is checked against the boxes. */
async function expectEveryTrack(input, { moov }) {
    const handlers = moov.flatMap((contents) => findBoxes(contents, ['trak', 'mdia', 'hdlr']))
    const promised = handlers.filter((handler) => MEDIA_HANDLERS.includes(toText(handler.subarray(8, 12))))
    if ((await listMediaTracks(input)).length < promised.length) {
        throw cannotConvert('unknown-codec')
    }
}

/** It is as silent about a frame that it cannot reach. */
function hasEveryFrame(cursors, { moof }) {
    const promised = new Map()
    for (const fragment of moof.flatMap((contents) => findBoxes(contents, ['traf']))) {
        const firstFields = (type) => findBoxes(fragment, [type]).map((contents) => viewOf(contents).getUint32(4))
        const [trackId] = firstFields('tfhd')
        firstFields('trun').forEach((count) => promised.set(trackId, (promised.get(trackId) ?? 0) + count))
    }
    const fitsItsMap = promised.size === 0 || cursors.some(({ id }) => promised.has(id))
    return fitsItsMap && cursors.every(({ id, frameCount }) => frameCount >= (promised.get(id) ?? 0))
}

async function readFormat(track, firstPacket) {
    const [codec, config] = [await track.getCodec(), await track.getDecoderConfig()]
    if (!config) {
        throw cannotConvert('unknown-codec')
    }
    const { description = new Uint8Array(0), ...settings } = config
    return {
        id: JSON.stringify(settings) + toText(description),
        codec,
        config,
        sampleRate: config.sampleRate,
        rotation: track.isVideoTrack() ? await track.getRotation() : undefined,
        sample: firstPacket.data.slice(),
        ...UNIT_RULES[codec]?.readRecord(description),
    }
}

async function openCursors(input, openTrack) {
    const cursors = []
    for (const track of await listMediaTracks(input)) {
        const sink = new EncodedPacketSink(track)
        const packet = await sink.getFirstPacket()
        const format = packet && (await readFormat(track, packet))
        cursors.push({ id: track.id, sink, packet, format, onFrame: openTrack(track.type, track.number - 1), frameCount: 0 })
    }
    return cursors
}

/** Copies up to a second of the track that is furthest behind, and gives the count of bytes. */
async function advance(cursors, repeatsSetup) {
    const cursor = cursors.reduce((behind, other) => (other.packet.timestamp < behind.packet.timestamp ? other : behind))
    const { format, sink, onFrame } = cursor
    const endTime = cursor.packet.timestamp + 1
    let byteCount = 0
    do {
        const { timestamp: time, duration, type, data: bytes } = cursor.packet
        const isKey = type === 'key'
        onFrame({ format, time, duration, isKey, units: isKey && repeatsSetup ? format.setup : null, bytes })
        byteCount += bytes.length
        cursor.frameCount++
        cursor.packet = await sink.getNextPacket(cursor.packet)
    } while (cursor.packet?.timestamp < endTime && byteCount < STEP_BYTES)
    return byteCount
}

/**
 * Reads fragmented MP4, with one `Input` a segment so that memory is freed at once. `repeatsSetup` puts the picture's
 * parameters before each key frame, for players that set their decoder up only once.
 */
export function createFragmentReader(openTrack, { repeatsSetup }) {
    let initInput

    async function readMap(resource) {
        const boxes = await readIndexBoxes(resource)
        initInput = new Input({ source: new BufferSource(await resource.read(0, resource.size)), formats: [MP4] })
        await initInput.getTracks().catch(() => Promise.reject(badSegment(resource.index)))
        await expectEveryTrack(initInput, boxes)
    }

    async function* read({ resource, isMap }) {
        if (isMap) {
            await readMap(resource)
            return
        }
        const boxes = await readIndexBoxes(resource)
        const source = new CustomSource({ getSize: () => resource.size, read: resource.read })
        const input = new Input({ source, formats: [MP4], initInput })
        try {
            await expectEveryTrack(input, boxes)
            const cursors = await openCursors(input, openTrack)
            const unfinished = () => cursors.filter(({ packet }) => packet)
            for (let byteCount = 0; unfinished().length > 0;) {
                byteCount += await advance(unfinished(), repeatsSetup)
                yield Math.min(byteCount / resource.size, 1)
            }
            if (!hasEveryFrame(cursors, boxes)) {
                throw badSegment(resource.index)
            }
        } finally {
            input.dispose()
        }
    }

    return { read, finish: () => initInput?.dispose() }
}
