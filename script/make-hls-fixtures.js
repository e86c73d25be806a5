// Rewrites test/fixture/hls with ffmpeg. The frame counts in kinds.json are ffprobe's, taken before any disguise.
import { execFileSync } from 'node:child_process'
import { createCipheriv } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const FIXTURES = path.join(import.meta.dirname, '../test/fixture/hls')
// Expo takes any file named .ts for TypeScript, and asks to set it up.
const TS = 'mpegts'
const FRAME_RATE = 10
const WRAP_SECONDS = 2 ** 33 / 90_000
const ENCODERS = {
    avc: '-c:v libx264 -crf 36 -g 10 -bf 2 -x264-params scenecut=0:b-adapt=0 -bsf:v filter_units=remove_types=6',
    hevc: '-c:v libx265 -crf 36 -x265-params keyint=10:min-keyint=10:scenecut=0:info=0:log-level=none',
    aac: '-c:a aac -b:a 12k',
    mp3: '-c:a libmp3lame -b:a 8k',
    ac3: '-c:a ac3 -b:a 32k',
    eac3: '-c:a eac3 -b:a 24k',
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-fixtures-'))
const run = (program, words, options) => execFileSync(program, `-v error ${words}`.trim().split(/\s+/), options)
const bytesOf = (segments) => Buffer.concat(segments.map(({ bytes }) => bytes))

function probePackets(bytes, kind, container = TS) {
    const words = `-f ${container} -select_streams ${kind} -show_entries packet=pts -of json -`
    return JSON.parse(run('ffprobe', words, { input: bytes })).packets
}

function encode({ video = 'avc', audio = 'aac', size = '64x36', rate = 16_000, channels = 1, seconds = 3, ...layout } = {}) {
    const { type = TS, offset = 0 } = layout
    const folder = fs.mkdtempSync(path.join(scratch, 'clip-'))
    const read = (name) => fs.readFileSync(path.join(folder, name))
    const words = [
        video && `-f lavfi -i testsrc2=size=${size}:rate=${FRAME_RATE}:duration=${seconds}`,
        audio && `-f lavfi -i sine=beep_factor=2:sample_rate=${rate}:duration=${seconds} -ac ${channels}`,
        ENCODERS[video],
        ENCODERS[audio],
        `-threads 1 -bitexact -output_ts_offset ${offset + 1} -f hls -hls_time 1 -hls_playlist_type vod`,
        `-hls_segment_type ${type} clip.m3u8`,
    ]
    run('ffmpeg', words.filter(Boolean).join(' '), { cwd: folder })
    const map = type === TS ? null : read('init.mp4')
    return [...String(read('clip.m3u8')).matchAll(/#EXTINF:([\d.]+),\n(.+)/g)].map(([, stated, name]) => {
        const bytes = read(name)
        const count = (kind) =>
            (map ? probePackets(Buffer.concat([map, bytes]), kind, 'mp4') : probePackets(bytes, kind)).length
        const frames = { videoFrames: video ? count('v') : 0, audioFrames: audio ? count('a') : 0 }
        // ffmpeg overstates the length of a segment that ends in an open group of pictures.
        const duration = video ? frames.videoFrames / FRAME_RATE : Number(stated)
        return { bytes, map, duration, extension: map ? 'm4s' : TS, tags: [], video, audio, ...frames }
    })
}

const tagFirst = (tag, [first, ...rest]) => [{ ...first, tags: [tag, ...first.tags] }, ...rest]
const splice = (first, ...rest) => [first, ...rest.map((clip) => tagFirst('#EXT-X-DISCONTINUITY', clip))].flat()

/** Bare audio frames, each segment behind an ID3 tag that holds its first timestamp. */
function pack(segments, format) {
    const owner = Buffer.from('com.apple.streaming.transportStreamTimestamp\0')
    return segments.map((segment) => {
        const timestamp = Buffer.alloc(8)
        timestamp.writeBigUInt64BE(BigInt.asUintN(33, BigInt(probePackets(segment.bytes, 'a')[0].pts)))
        const frame = Buffer.concat([Buffer.from('PRIV'), Buffer.of(0, 0, 0, owner.length + 8, 0, 0), owner, timestamp])
        const sound = run('ffmpeg', `-f mpegts -i - -c copy -f ${format} -`, { input: segment.bytes })
        const bytes = Buffer.concat([Buffer.from('ID3'), Buffer.of(4, 0, 0, 0, 0, 0, frame.length), frame, sound])
        return { ...segment, bytes, extension: segment.audio }
    })
}

function encrypt(bytes, key, ivNumber) {
    const cipher = createCipheriv('aes-128-cbc', key, Buffer.from(ivNumber.toString(16).padStart(32, '0'), 'hex'))
    return Buffer.concat([cipher.update(bytes), cipher.final()])
}

/** `keyOf(index)` gives the letter that fills a segment's key, and its IV if the playlist is to state one. */
function lock(segments, keyOf, firstSequence = 0) {
    return segments.map((segment, index) => {
        const { letter, iv } = keyOf(index)
        const key = Buffer.alloc(16, letter)
        const stated = iv ? `,IV=0x${iv.toString(16).padStart(32, '0')}` : ''
        const isNew = index === 0 || letter !== keyOf(index - 1).letter || iv !== keyOf(index - 1).iv
        return {
            ...segment,
            bytes: encrypt(segment.bytes, key, iv ?? firstSequence + index),
            map: segment.map && encrypt(segment.map, key, iv),
            tags: isNew ? [`#EXT-X-KEY:METHOD=AES-128,URI="${letter}.key"${stated}`] : [],
            files: { [`${letter}.key`]: key },
        }
    })
}

/** Cuts the stream afresh every few transport packets, so that segments start in the middle of frames. */
function recut(segments, packetsEach) {
    const bytes = bytesOf(segments)
    const count = Math.ceil(bytes.length / (188 * packetsEach))
    return Array.from({ length: count }, (_, index) => ({
        ...(segments[index] ?? { ...segments[0], videoFrames: 0, audioFrames: 0 }),
        bytes: bytes.subarray(index * 188 * packetsEach, (index + 1) * 188 * packetsEach),
        duration: segments.length / count,
    }))
}

function disguise(segments) {
    const picture = (codec) => run('ffmpeg', `-f lavfi -i color=size=2x2 -frames:v 1 -c:v ${codec} -f image2pipe -`)
    const masks = Object.entries({ png: picture('png'), gif: picture('gif'), html: Buffer.alloc(0) })
    return masks.map(([extension, mask], index) => ({
        ...segments[index],
        extension,
        bytes: Buffer.concat([mask, segments[index].bytes]),
    }))
}

function media(segments, { name = 'index', sequence = 0, isOneFile = false, newline = '\n', mark = '' } = {}) {
    const files = {}
    const lines = ['#EXTM3U', '#EXT-X-VERSION:8', '#EXT-X-TARGETDURATION:1', `#EXT-X-MEDIA-SEQUENCE:${sequence}`]
    segments.forEach((segment, index) => {
        const file = `${name}-${isOneFile ? 'all' : index}.${segment.extension}`
        lines.push(...segment.tags)
        if (segment.map && !segments[index - 1]?.map?.equals(segment.map)) {
            const mapFile = `${name}-map-${index}.${segment.extension === TS ? TS : 'mp4'}`
            files[mapFile] = segment.map
            lines.push(`#EXT-X-MAP:URI="${mapFile}"`)
        }
        lines.push(`#EXTINF:${segment.duration.toFixed(3)},`)
        if (isOneFile) {
            lines.push(`#EXT-X-BYTERANGE:${segment.bytes.length}${index === 0 ? '@0' : ''}`)
        }
        lines.push(file)
        Object.assign(files, segment.files, segment.bytes && { [file]: isOneFile ? bytesOf(segments) : segment.bytes })
    })
    files[`${name}.m3u8`] = mark + [...lines, '#EXT-X-ENDLIST', ''].join(newline)
    return { files, renditions: [segments] }
}

function master(lines, children, renditions) {
    const files = Object.assign(
        { 'index.m3u8': ['#EXTM3U', ...lines, ''].join('\n') },
        ...children.map((child) => child.files),
    )
    return { files, renditions }
}

function withSound(picture, sound) {
    const lines = [
        '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Main",DEFAULT=YES,URI="sound.m3u8"',
        '#EXT-X-STREAM-INF:BANDWIDTH=60000,RESOLUTION=64x36,AUDIO="sound"',
        'picture.m3u8',
    ]
    return master(lines, [media(picture, { name: 'picture' }), media(sound, { name: 'sound' })], [picture, sound])
}

function withQualities(heights) {
    const sizeOf = (height) => `${(height * 16) / 9}x${height}`
    const clips = heights.map((height) => encode({ size: sizeOf(height), rate: 44_100 }))
    const lines = heights.flatMap((height, index) => [
        `#EXT-X-STREAM-INF:BANDWIDTH=${Math.round((bytesOf(clips[index]).length * 8) / 3)},` +
            `RESOLUTION=${sizeOf(height)},CODECS="avc1.640016,mp4a.40.2"`,
        `${height}p.m3u8`,
    ])
    const children = clips.map((clip, index) => media(clip, { name: `${heights[index]}p` }))
    return master(lines, children, [clips[heights.indexOf(Math.max(...heights))]])
}

function listKinds() {
    const plain = encode()
    const fragmented = encode({ type: 'fmp4' })
    const picture = (options) => encode({ audio: null, seconds: 2, ...options })
    const sound = (options) => encode({ video: null, seconds: 2, ...options })
    const other = { size: '96x54', rate: 22_050, channels: 2, seconds: 1 }
    const nearWrap = { offset: WRAP_SECONDS - 3.9 }
    const liftTables = (clip) =>
        clip.map((part) => ({ ...part, map: clip[0].bytes.subarray(0, 564), bytes: part.bytes.subarray(564) }))
    const missing = { ...plain[1], bytes: null, tags: ['#EXT-X-GAP'], videoFrames: 0, audioFrames: 0 }
    return {
        qualities: withQualities([144, 360, 216]),
        ts: media(plain),
        'ts-hevc': media(encode({ video: 'hevc', seconds: 2 })),
        'ts-mp3': media(encode({ audio: 'mp3', seconds: 2 })),
        'ts-ac3': media(encode({ audio: 'ac3', rate: 44_100, seconds: 2 })),
        'ts-eac3': media(encode({ audio: 'eac3', rate: 32_000, seconds: 2 })),
        'ts-map-change': media(splice(liftTables(encode({ seconds: 2 })), liftTables(encode(other)))),
        fmp4: media(fragmented),
        'fmp4-hevc-ac3': media(
            splice(
                ...['64x36', '96x54'].map((size) =>
                    encode({ type: 'fmp4', video: 'hevc', audio: 'ac3', rate: 48_000, size, seconds: 1 }),
                ),
            ),
        ),
        'fmp4-map-change': media(splice(fragmented, encode({ ...other, type: 'fmp4' }))),
        'separate-ts': withSound(picture(), sound()),
        'separate-fmp4': withSound(picture({ type: 'fmp4' }), sound({ type: 'fmp4' })),
        'separate-aac': withSound(picture(), pack(sound({ offset: 0.5, seconds: 1.5 }), 'adts')),
        'separate-mp3': withSound(picture(), pack(sound({ audio: 'mp3' }), 'mp3 -write_xing 0 -id3v2_version 0')),
        'separate-ac3': withSound(picture(), pack(sound({ audio: 'ac3', rate: 48_000 }), 'ac3')),
        'separate-wrap': withSound(picture(nearWrap), pack(sound(nearWrap), 'adts')),
        'separate-discontinuity': withSound(
            ...[picture, sound].map((clip) => splice(clip({ offset: 500 }), clip({ seconds: 1 }))),
        ),
        'sound-only': media(sound()),
        'sound-only-packed': media(pack(sound(), 'adts')),
        'picture-only': media(picture()),
        'aes-one-iv': media(lock(plain, () => ({ letter: 'a', iv: 0xfedcba98765432100123456789abcdefn }))),
        'aes-no-iv': media(
            lock(plain, () => ({ letter: 'a' }), 255),
            { sequence: 255 },
        ),
        'aes-rotating': media(lock(plain, (index) => ({ letter: 'aab'[index], iv: 1000 + index }))),
        'aes-fmp4-map': media(lock(fragmented, () => ({ letter: 'a', iv: 7 }))),
        'byte-ranges': media(plain, { isOneFile: true }),
        disguised: media(disguise(plain)),
        discontinuity: media(splice(encode({ seconds: 2, offset: 500 }), encode({ seconds: 1 }))),
        wrap: media(encode(nearWrap)),
        straddling: media(recut(plain, 13)),
        gap: media([plain[0], missing, plain[2]]),
        'crlf-bom': media(encode({ seconds: 1 }), { newline: '\r\n', mark: '\uFEFF' }),
    }
}

function expectationOf(renditions) {
    const segments = renditions.flat()
    const sum = (list, field) => list.reduce((total, segment) => total + segment[field], 0)
    return {
        durationSeconds: Number(sum(renditions[0], 'duration').toFixed(3)),
        videoFrames: sum(segments, 'videoFrames'),
        audioFrames: sum(segments, 'audioFrames'),
        videoCodec: segments.find(({ video }) => video)?.video ?? null,
        audioCodec: segments.find(({ audio }) => audio)?.audio ?? null,
    }
}

try {
    const kinds = Object.entries(listKinds())
    fs.rmSync(FIXTURES, { recursive: true, force: true })
    for (const [kind, { files }] of kinds) {
        fs.mkdirSync(path.join(FIXTURES, kind), { recursive: true })
        Object.entries(files).forEach(([name, content]) => fs.writeFileSync(path.join(FIXTURES, kind, name), content))
    }
    const table = Object.fromEntries(kinds.map(([kind, { renditions }]) => [kind, expectationOf(renditions)]))
    fs.writeFileSync(path.join(FIXTURES, 'kinds.json'), `${JSON.stringify(table, null, 4)}\n`)
    fs.writeFileSync(path.join(FIXTURES, '.gitattributes'), '* -text\n')
} finally {
    fs.rmSync(scratch, { recursive: true })
}
