import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { EncodedPacketSink } from 'mediabunny'
import { createNodeParts } from '../../../dev/device/node-parts.js'
import { createStandInDevice } from '../../../dev/device/stand-in-device.js'
import { convertStream } from '../../../src/transfer/hls/convert.js'
import { planStream } from '../../../src/transfer/hls/playlist.js'
import { openMp4 } from '../../support/mp4.js'

const FIXTURES = path.join(import.meta.dirname, '../../fixture/hls')

export const KINDS = JSON.parse(fs.readFileSync(path.join(FIXTURES, 'kinds.json')))

/** A fixture's files by name, for a test to change as it likes. */
export function filesOf(kind) {
    const folder = path.resolve(FIXTURES, kind)
    return Object.fromEntries(fs.readdirSync(folder).map((name) => [name, fs.readFileSync(path.join(folder, name))]))
}

/** The segments of a fixture that has one playlist. */
export function segmentsOf(kind) {
    const files = filesOf(kind)
    return String(files['index.m3u8'])
        .match(/^[^#\n].*/gm)
        .map((name) => files[name])
}

/** The files of a stream of one-second segments. */
export function streamOf(segments, tag = '') {
    const lines = segments.map((_, index) => `#EXTINF:1,\n${index}`)
    return { ...segments, 'index.m3u8': ['#EXTM3U', tag, ...lines, '#EXT-X-ENDLIST'].join('\n') }
}

/** The numbers that ffmpeg gives the parts of a transport stream. */
export const PID = { association: 0, picture: 0x100, sound: 0x101 }
export const pidOf = (packet) => packet.readUInt16BE(1) & 0x1fff
export const packetsOf = (bytes) =>
    Array.from({ length: bytes.length / 188 }, (_, index) => bytes.subarray(188 * index, 188 * (index + 1)))
export const without = (bytes, pid) => Buffer.concat(packetsOf(bytes).filter((packet) => pidOf(packet) !== pid))

/** Plans `files['index.m3u8']`, stores its resources, and gives the MP4. `wrap` is handed the conversion to run. */
export async function convertFiles(files, wrap = ({ convert }) => convert()) {
    const dataFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-hls-'))
    try {
        const { device, phone } = createStandInDevice(createNodeParts({ dataFolder }))
        const contentOf = (url) => Buffer.from(files[new URL(url).pathname.slice(1)])
        const fetchText = async (url) => ({ url, text: String(contentOf(url)) })
        const plan = JSON.parse(
            JSON.stringify(await planStream({ url: 'http://site.test/index.m3u8', quality: null, fetchText })),
        )
        const refOf = (index) => `private/${index}`
        plan.resources.forEach(({ url, range }, index) => {
            fs.writeFileSync(path.join(dataFolder, refOf(index)), contentOf(url).subarray(range?.start, range?.end))
        })
        const { ref: output } = await device.files.create('private', 'video.mp4')
        await wrap({
            device,
            phone,
            plan,
            refOf,
            convert: (options) => convertStream({ device, plan, refOf, output, ...options }),
        })
        return fs.readFileSync(path.join(dataFolder, output))
    } finally {
        fs.rmSync(dataFolder, { recursive: true })
    }
}

/** The packets of each track, as mediabunny reads them. */
export async function readTracks(input) {
    const tracks = []
    for (const track of await (input instanceof Uint8Array ? openMp4(input) : input).getTracks()) {
        const packets = []
        for await (const { timestamp, type, data } of new EncodedPacketSink(track).packets()) {
            packets.push({ timestamp, type, data })
        }
        tracks.push(packets)
    }
    return tracks
}
