import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { createCipheriv } from 'node:crypto'
import { mock, test } from 'node:test'
import * as fc from 'fast-check'
import { BufferSource, Input, MPEG_TS } from 'mediabunny'
import { findBoxes } from '../../../src/transfer/hls/box.js'
import { inspectMp4 } from '../../support/mp4.js'
import { convertFiles, filesOf, KINDS, packetsOf, PID, pidOf, readTracks, segmentsOf, streamOf, without } from './streams.js'

/** An encoder pads each clip's sound by up to two frames, and the fixtures' frames are long. */
const PADDING_SECONDS = 0.25
const SAMPLE_TABLE = ['moov', 'trak', 'mdia', 'minf', 'stbl']

const tracksOf = async (files) => readTracks(await convertFiles(files))

function assertNear(actual, expected, margin = 0.001) {
    assert.ok(Math.abs(actual - expected) <= margin, `${actual} is not within ${margin} of ${expected}`)
}

/** The tracks of a transport stream, as a reader other than ours finds them. */
const readSource = (bytes) => readTracks(new Input({ source: new BufferSource(bytes), formats: [MPEG_TS] }))

for (const [kind, { durationSeconds: expectedSeconds, ...expected }] of Object.entries(KINDS)) {
    test(`${kind} gives an MP4 with every frame, its sound and the right duration`, async () => {
        const { durationSeconds, ...found } = await inspectMp4(await convertFiles(filesOf(kind)))
        assert.deepEqual(found, expected)
        assertNear(durationSeconds, expectedSeconds, PADDING_SECONDS)
    })
}

for (const kind of ['ts', 'ts-hevc', 'ts-mp3', 'ts-ac3', 'ts-eac3']) {
    test(`each frame of ${kind} keeps its time, its type and its last bytes`, async () => {
        const source = await readSource(Buffer.concat(segmentsOf(kind)))
        const origin = Math.min(...source.map(([first]) => first.timestamp))
        const copies = (await tracksOf(filesOf(kind))).flat()
        source.flat().forEach(({ timestamp, type, data }, index) => {
            assertNear(copies[index].timestamp, timestamp - origin)
            assert.equal(copies[index].type, type)
            assert.deepEqual([...copies[index].data.subarray(-4)], [...data.subarray(-4)])
        })
    })
}

test('encryption, byte ranges, disguises, wraps and odd cuts leave no trace in the frames', async () => {
    const plain = await tracksOf(filesOf('ts'))
    for (const kind of ['aes-one-iv', 'aes-no-iv', 'aes-rotating', 'byte-ranges', 'disguised', 'wrap', 'straddling']) {
        assert.deepEqual(await tracksOf(filesOf(kind)), plain, kind)
    }
    assert.deepEqual(await tracksOf(filesOf('aes-fmp4-map')), await tracksOf(filesOf('fmp4')))
})

test('a transport stream gives the same frames wherever it is cut into segments', async () => {
    const packets = packetsOf(Buffer.concat(segmentsOf('ts')))
    const expected = await tracksOf(filesOf('ts'))
    const property = fc.asyncProperty(fc.uniqueArray(fc.integer({ min: 1, max: packets.length - 1 })), async (cuts) => {
        const starts = [0, ...cuts.sort((one, other) => one - other)]
        const segments = starts.map((start, index) => Buffer.concat(packets.slice(start, starts[index + 1])))
        assert.deepEqual(await tracksOf(streamOf(segments)), expected)
    })
    await fc.assert(property, { seed: 3, numRuns: 30 })
})

test('a key written into the playlist is used', async () => {
    const files = filesOf('aes-no-iv')
    const inline = `data:application/octet-stream;base64,${files['a.key'].toString('base64')}`
    files['index.m3u8'] = String(files['index.m3u8']).replace('a.key', inline)
    assert.deepEqual(await tracksOf(files), await tracksOf(filesOf('ts')))
})

test('packed sound starts where its ID3 timestamp says, also across a wrap', async () => {
    const leadOf = async (kind) =>
        (await tracksOf(filesOf(kind))).map(([first]) => first.timestamp).reduce((one, other) => other - one)
    const usualLead = await leadOf('separate-ts')
    assertNear(await leadOf('separate-aac'), usualLead + 0.5)
    assertNear(await leadOf('separate-wrap'), usualLead)
})

test('packed sound without timestamps may be cut anywhere', async () => {
    const bare = Buffer.concat(segmentsOf('sound-only-packed').map((bytes) => bytes.subarray(10 + bytes[9])))
    const [expected] = await tracksOf(filesOf('sound-only-packed'))
    assert.deepEqual(await tracksOf(streamOf([bare.subarray(0, 1001), bare.subarray(1001)])), [expected])
})

for (const kind of ['discontinuity', 'separate-discontinuity']) {
    test(`picture and sound stay in sync across the jump in ${kind}, whether or not the playlist marks it`, async () => {
        const [picture, sound] = await tracksOf(filesOf(kind))
        const { videoFrames, audioFrames } = KINDS['separate-ts']
        assertNear(picture[videoFrames].timestamp - sound[audioFrames].timestamp, picture[0].timestamp - sound[0].timestamp)
        const unmarked = Object.entries(filesOf(kind)).map(([name, content]) => [
            name,
            name.endsWith('.m3u8') ? String(content).replace('#EXT-X-DISCONTINUITY', '') : content,
        ])
        assert.deepEqual(await tracksOf(Object.fromEntries(unmarked)), [picture, sound])
    })
}

test('what follows a gap, or a stretch without sound, keeps its time', async () => {
    const lastTimes = async (files) => (await tracksOf(files)).map((packets) => packets.at(-1).timestamp)
    const [first, second, third] = segmentsOf('ts')
    const expected = await lastTimes(filesOf('ts'))
    assert.deepEqual(await lastTimes(filesOf('gap')), expected)
    assert.deepEqual(await lastTimes(streamOf([first, without(second, PID.sound), third])), expected)
})

test('sound that joins after the first segment is kept, in sync', async () => {
    const [first, ...rest] = segmentsOf('ts')
    const endGapOf = ([picture, sound]) => picture.at(-1).timestamp - sound.at(-1).timestamp
    const late = await tracksOf(streamOf([without(first, PID.sound), ...rest]))
    assert.equal(late[1].length, (await readSource(Buffer.concat(rest)))[1].length)
    assertNear(endGapOf(late), endGapOf(await tracksOf(filesOf('ts'))))
})

test('a stream that opens at any packet, even ahead of its tables, is in sync', async () => {
    const [first, ...rest] = segmentsOf('ts')
    const fromEnd = (tracks) =>
        tracks.map((packets) => packets.map(({ timestamp }) => tracks[1].at(-1).timestamp - timestamp).reverse())
    const expected = fromEnd(await tracksOf(filesOf('ts')))
    const packets = packetsOf(first)
    for (let start = packets.findIndex((packet) => pidOf(packet) === PID.picture); start < packets.length; start++) {
        const found = fromEnd(await tracksOf(streamOf([Buffer.concat(packets.slice(start)), ...rest])))
        found.forEach((times, track) => times.forEach((time, index) => assertNear(time, expected[track][index])))
        assert.ok(found[0].length >= 20)
    }
})

test('sound inside the picture segments is kept behind a separate rendition', async () => {
    const files = filesOf('separate-ac3')
    segmentsOf('ts-mp3').forEach((bytes, index) => (files[`picture-${index}.mpegts`] = bytes))
    const mp4 = await convertFiles(files)
    const counts = (await readTracks(mp4)).map((packets) => packets.length)
    assert.deepEqual(counts, [20, KINDS['separate-ac3'].audioFrames, KINDS['ts-mp3'].audioFrames])
    assert.equal((await inspectMp4(mp4)).audioCodec, 'ac3')
})

for (const kind of ['ts-map-change', 'fmp4-map-change']) {
    test(`${kind} states both sets of codec parameters, and repeats the picture's at each key frame`, async () => {
        const mp4 = await convertFiles(filesOf(kind))
        const [pictures, sounds] = findBoxes(mp4, [...SAMPLE_TABLE, 'stsd']).map((entries) => entries.subarray(8))
        const records = findBoxes(pictures, ['avc1']).map((entry) => findBoxes(entry.subarray(78), ['avcC'])[0])
        assert.deepEqual(
            findBoxes(pictures, ['avc1']).map((entry) => entry.readUInt16BE(26)),
            [36, 54],
        )
        assert.deepEqual(
            findBoxes(sounds, ['mp4a']).map((entry) => entry.readUInt16BE(24)),
            [16_000, 22_050],
        )
        const keyFrames = (await readTracks(mp4))[0].filter(({ type }) => type === 'key')
        keyFrames.forEach(({ data }, index) => {
            const record = index < keyFrames.length - 1 ? records[0] : records[1]
            assert.ok(Buffer.from(data).includes(record.subarray(8, 8 + record.readUInt16BE(6))))
        })
    })
}

test('progress rises to one, and the fetched files stay', async () => {
    await convertFiles(filesOf('separate-fmp4'), async ({ convert, device, plan, refOf }) => {
        const fractions = []
        await convert({ onProgress: (fraction) => fractions.push(fraction) })
        assert.ok(fractions.length > 1 && fractions.every((fraction, index) => fraction > (fractions[index - 1] ?? 0)))
        assert.equal(fractions.at(-1), 1)
        for (const index of plan.resources.keys()) {
            assert.ok(await device.files.exists(refOf(index)))
        }
    })
})

test('a large encrypted segment is read in small steps, with a turn for the screen between them', async () => {
    const filler = Buffer.alloc(188 * 4000, Buffer.concat([Buffer.of(0x47, 0x1f, 0xff, 0x10)], 188))
    const files = filesOf('aes-no-iv')
    const cipher = createCipheriv('aes-128-cbc', files['a.key'], Buffer.alloc(16))
    const large = Buffer.concat([
        ...segmentsOf('ts').map((bytes) => cipher.update(Buffer.concat([bytes, filler]))),
        cipher.final(),
    ])
    const stream = { ...files, ...streamOf([large], '#EXT-X-KEY:METHOD=AES-128,URI="a.key"') }
    const mp4 = await convertFiles(stream, async ({ convert, device }) => {
        const read = mock.method(device.files, 'read')
        const after = mock.method(device.clock, 'after')
        mock.method(device.clock, 'elapsed', () => 20 * read.mock.callCount())
        await convert()
        assert.ok(read.mock.calls.every(({ arguments: [, , length] }) => length < large.length / 8))
        assert.ok(after.mock.callCount() >= 8)
    })
    assert.deepEqual(await readTracks(mp4), await tracksOf(filesOf('ts')))
})
