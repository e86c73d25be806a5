import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { Failure } from '../../../src/failure.js'
import { box } from '../../../src/transfer/hls/box.js'
import { inspectMp4 } from '../../support/mp4.js'
import { convertFiles, filesOf, KINDS, PID, segmentsOf, streamOf, without } from './streams.js'

const page = () => '<!doctype html><title>Gone</title><p>Go back and sign in.</p>'.repeat(16)
const cutShort = (bytes) => bytes.subarray(0, -32)

function replacing(bytes, found, replacement) {
    const copy = Buffer.from(bytes)
    copy.set(Buffer.from(replacement), bytes.indexOf(Buffer.from(found)))
    return copy
}

const BAD_RESOURCES = [
    ['a page in place of a TS segment', 'ts', 'index-1.mpegts', page],
    ['a page in place of an fMP4 segment', 'fmp4', 'index-2.m4s', page],
    ['a page in place of a map', 'fmp4', 'index-map-0.mp4', page],
    ['a page in place of packed sound', 'separate-aac', 'sound-1.aac', page],
    ['a word in place of packed sound', 'separate-aac', 'sound-1.aac', () => 'gone'],
    ['zeros in place of packed sound', 'separate-aac', 'sound-1.aac', (bytes) => bytes.fill(0)],
    ['a page in place of an encrypted segment', 'aes-one-iv', 'index-1.mpegts', page],
    ['a key that is not 16 bytes', 'aes-rotating', 'b.key', (bytes) => bytes.toString('hex')],
    ['bad padding', 'aes-no-iv', 'index-2.mpegts', cutShort],
    ['an empty segment', 'ts', 'index-2.mpegts', () => ''],
    ['a TS segment cut short', 'ts', 'index-2.mpegts', cutShort],
    ['a TS segment that ends in zeros', 'ts', 'index-1.mpegts', (bytes) => bytes.fill(0, 188 * 10)],
    ['an fMP4 segment cut short', 'fmp4', 'index-1.m4s', cutShort],
    ['an fMP4 segment without its frames', 'fmp4', 'index-1.m4s', (bytes) => bytes.subarray(0, bytes.indexOf('mdat') - 4)],
    ['an fMP4 segment that ends in zeros', 'fmp4', 'index-1.m4s', (bytes) => bytes.fill(0, bytes.indexOf('moof') - 4)],
    ['an fMP4 segment with frames that nothing lists', 'fmp4', 'index-1.m4s', (bytes) => replacing(bytes, 'traf', 'free')],
    [
        'a sound frame that swallows the rest',
        'separate-aac',
        'sound-1.aac',
        (bytes) => replacing(bytes, [0x60, 0x40], [0x60, 0x43]),
    ],
    ['a map cut short', 'fmp4', 'index-map-0.mp4', cutShort],
]

for (const [name, kind, file, spoil] of BAD_RESOURCES) {
    test(`${name} is reported with its index`, async () => {
        const files = filesOf(kind)
        await convertFiles({ ...files, [file]: spoil(files[file]) }, ({ convert, plan }) => {
            const index = plan.resources.findIndex(({ url }) => url.endsWith(file))
            return assert.rejects(convert(), { code: 'hls-bad-segment', details: { index } })
        })
    })
}

const withStreamType = (entry, type) => streamOf(segmentsOf('ts').map((bytes) => replacing(bytes, entry, [type])))

function withMapChange(found, replacement) {
    const files = filesOf('fmp4')
    return { ...files, 'index-map-0.mp4': replacing(files['index-map-0.mp4'], found, replacement) }
}

function withSilentRendition() {
    const tables = without(without(segmentsOf('ts')[0], PID.picture), PID.sound)
    const silence = streamOf([tables])
    return { ...silence, ...filesOf('separate-ts'), 'sound.m3u8': silence['index.m3u8'] }
}

const UNCONVERTIBLE = [
    ['MPEG-2 video in TS', 'unknown-codec', () => withStreamType([0x1b, 0xe1, 0x00], 0x02)],
    ['LATM sound in TS', 'unknown-codec', () => withStreamType([0x0f, 0xe1, 0x01], 0x11)],
    ['an unknown picture codec in fMP4', 'unknown-codec', () => withMapChange('avc1\0', 'zzzz')],
    ['an fMP4 track with no description', 'unknown-codec', () => withMapChange('stsd', 'free')],
    ['an unknown sound codec in fMP4', 'unknown-codec', () => withMapChange([0x40, 0x15], [0xe1])],
    ['a change of codec', 'codec-changed', () => streamOf([...segmentsOf('ts'), ...segmentsOf('ts-mp3')])],
    ['a sound rendition with no sound', 'no-frames', withSilentRendition],
]

for (const [name, reason, makeFiles] of UNCONVERTIBLE) {
    test(`${name} fails the conversion instead of losing the track`, async () => {
        await assert.rejects(convertFiles(makeFiles()), { code: 'hls-conversion', details: { reason } })
    })
}

test('an abort cancels the conversion', async () => {
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }
    await convertFiles(filesOf('ts'), ({ convert }) => assert.rejects(convert(options), { code: 'cancelled' }))
})

test('a full disk and a missing file are reported as they are', async () => {
    await convertFiles(filesOf('fmp4'), async ({ convert, device, phone, refOf }) => {
        phone.switches.freeBytes = 1000
        await assert.rejects(convert(), { code: 'disk-full' })
        await device.files.remove(refOf(2))
        await assert.rejects(convert(), { code: 'file-missing' })
    })
})

test('a read that fails in the middle of a large fMP4 segment is reported as it is', async () => {
    const files = filesOf('fmp4')
    files['index-0.m4s'] = Buffer.concat([files['index-0.m4s'], box('free', new Uint8Array(600_000)), files['index-1.m4s']])
    await convertFiles(files, async ({ convert, device }) => {
        const { read } = device.files
        let readCount = 0
        let goodReads = Infinity
        device.files.read = (...place) =>
            readCount++ < goodReads ? read(...place) : Promise.reject(new Failure('storage-error'))
        await convert()
        for (goodReads = readCount - 1; goodReads >= 0; goodReads--) {
            readCount = 0
            await assert.rejects(convert(), { code: 'storage-error' })
        }
    })
})

test('a damaged byte anywhere gives a stream failure, or a file that still has its tracks', async () => {
    const kinds = fc.constantFrom('ts', 'ts-hevc', 'fmp4', 'sound-only-packed')
    const property = fc.asyncProperty(kinds, fc.nat(), fc.nat(), fc.nat(255), async (kind, choice, place, byte) => {
        const files = filesOf(kind)
        const media = Object.keys(files).filter((name) => !name.endsWith('.m3u8'))
        const bytes = files[media[choice % media.length]]
        bytes[place % bytes.length] = byte
        const found = await convertFiles(files).then(inspectMp4, ({ code }) =>
            assert.match(code, /^hls-(bad-segment|conversion)$/),
        )
        return !found || (found.videoCodec === KINDS[kind].videoCodec && found.audioCodec === KINDS[kind].audioCodec)
    })
    await fc.assert(property, { seed: 4, numRuns: 100 })
})
