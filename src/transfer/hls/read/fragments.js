import { BufferSource, CustomSource, EncodedPacketSink, Input, MP4 } from 'mediabunny'
import { toText } from '../bytes.js'
import { badSegment, cannotConvert } from '../faults.js'
import { expectEverything, surveyBoxes } from './fragment-boxes.js'
import { UNIT_RULES } from './picture-units.js'
import { STEP_BYTES } from './resource.js'

function toSource({ size, read }) {
    // A read that fails ahead of need is made again, and fails aloud, when its bytes are wanted.
    return new CustomSource({ getSize: () => size, read, prefetchProfile: 'fileSystem', handleUnhandledError: () => {} })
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
    for (const track of [...(await input.getVideoTracks()), ...(await input.getAudioTracks())]) {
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
    let mapHandlers = []

    async function readMap(resource) {
        mapHandlers = (await surveyBoxes(resource)).handlers
        initInput = new Input({ source: new BufferSource(await resource.read(0, resource.size)), formats: [MP4] })
        await initInput.getTracks().catch(() => Promise.reject(badSegment(resource.index)))
    }

    async function* read({ resource, isMap }) {
        if (isMap) {
            await readMap(resource)
            return
        }
        const survey = await surveyBoxes(resource, mapHandlers)
        const input = new Input({ source: toSource(resource), formats: [MP4], initInput })
        try {
            const cursors = await openCursors(input, openTrack)
            const unfinished = () => cursors.filter(({ packet }) => packet)
            let byteCount = 0
            while (unfinished().length > 0) {
                byteCount += await advance(unfinished(), repeatsSetup)
                yield Math.min(byteCount / resource.size, 1)
            }
            expectEverything(survey, { tracks: cursors, byteCount })
        } finally {
            input.dispose()
        }
    }

    return { read, finish: () => initInput?.dispose() }
}
