import {
    BufferSource,
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacket,
    EncodedVideoPacketSource,
    Input,
    Mp4OutputFormat,
    MPEG_TS,
    MpegTsOutputFormat,
    Output,
} from 'mediabunny'
import { findBoxes } from '../box.js'

/** The library insists on these when it writes a transport stream, though the stream holds none of them. */
const ANY_SETTINGS = { codedWidth: 16, codedHeight: 16, sampleRate: 48_000, numberOfChannels: 2 }
const ANY_PROFILE = { avc: 'avc1.42001e', hevc: 'hev1.1.6.L93.B0', aac: 'mp4a.40.2', mp3: 'mp3', ac3: 'ac-3', eac3: 'ec-3' }
/** A matrix, a width and a height. */
const GEOMETRY_BYTES = 44

async function wrapSample(container, kind, { codec, sample, rotation }, decoderConfig) {
    const output = new Output({ format: container, target: new BufferTarget() })
    const source = kind === 'video' ? new EncodedVideoPacketSource(codec) : new EncodedAudioPacketSource(codec)
    if (kind === 'video') {
        output.addVideoTrack(source, { rotation })
    } else {
        output.addAudioTrack(source)
    }
    await output.start()
    await source.add(new EncodedPacket(sample, 'key', 0, 0), { decoderConfig })
    await output.finalize()
    return new Uint8Array(output.target.buffer)
}

async function readConfig(kind, format) {
    const wrapped = await wrapSample(new MpegTsOutputFormat(), kind, format, {
        ...ANY_SETTINGS,
        codec: ANY_PROFILE[format.codec],
    })
    const input = new Input({ source: new BufferSource(wrapped), formats: [MPEG_TS] })
    try {
        const [track] = await input.getTracks()
        return await track.getDecoderConfig()
    } finally {
        input.dispose()
    }
}

/**
 * The sample `entry` that sets a decoder up for a format, and the `geometry` that ends a track's header. mediabunny knows
 * each codec's parameters but offers that only through whole files, so both are taken from a file of one frame.
 */
export async function describeFormat(kind, format) {
    const file = await wrapSample(new Mp4OutputFormat(), kind, format, format.config ?? (await readConfig(kind, format)))
    const [entries] = findBoxes(file, ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'])
    const [header] = findBoxes(file, ['moov', 'trak', 'tkhd'])
    return { entry: entries.slice(8), geometry: header.slice(-GEOMETRY_BYTES) }
}
