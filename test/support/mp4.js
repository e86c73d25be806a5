import { BufferSource, Input, MP4 } from 'mediabunny'

const countFrames = async (track) => (track ? (await track.computePacketStats()).packetCount : 0)

export const openMp4 = (bytes) => new Input({ source: new BufferSource(bytes), formats: [MP4] })

/** What a player would find in the file. A missing track has no frames and a null codec. */
export async function inspectMp4(bytes) {
    const input = openMp4(bytes)
    const video = await input.getPrimaryVideoTrack()
    const audio = await input.getPrimaryAudioTrack()
    return {
        durationSeconds: await input.computeDuration(),
        videoFrames: await countFrames(video),
        audioFrames: await countFrames(audio),
        videoCodec: (await video?.getCodec()) ?? null,
        audioCodec: (await audio?.getCodec()) ?? null,
    }
}
