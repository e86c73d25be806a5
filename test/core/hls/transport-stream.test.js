import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { createPictureCutter } from '../../../src/transfer/hls/read/picture-cutter.js'
import { convertFiles, packetsOf, PID, pidOf, readTracks, segmentsOf, streamOf } from './streams.js'

const DELIMITER = [0x09, 0xf0]
const FIRST_SLICE = [0x41, 0x9a]
const LATER_SLICE = [0x41, 0x2a]

const tracksOf = async (segments) => readTracks(await convertFiles(streamOf(segments)))
const withStartCodes = (units) =>
    Uint8Array.from(units.flatMap((unit, index) => [...(index % 2 ? [] : [0]), 0, 0, 1, ...unit]))

function startCutter() {
    const frames = []
    const onFrame = ({ time, units }) => frames.push({ time, units: units.map((unit) => [...unit]) })
    return { frames, ...createPictureCutter({ codec: 'avc', onFrame }) }
}

test('pictures are found in a byte stream however it arrives, with or without delimiters', () => {
    const body = fc.array(fc.constantFrom([1], [0, 1], [0, 0, 3], [0xff])).map((pieces) => pieces.flat())
    const picture = fc
        .tuple(fc.boolean(), fc.array(body, { minLength: 1, maxLength: 3 }))
        .map(([isDelimited, bodies]) => [
            ...(isDelimited ? [DELIMITER] : []),
            ...bodies.map((bytes, index) => [...(index === 0 ? FIRST_SLICE : LATER_SLICE), ...bytes]),
        ])
    const property = fc.property(fc.array(picture, { minLength: 1 }), fc.integer({ min: 1, max: 30 }), (pictures, step) => {
        const { queue, cut, frames } = startCutter()
        const bytes = withStartCodes(pictures.flat())
        for (let at = 0; at < bytes.length; at += step) {
            queue.push(bytes.subarray(at, at + step))
            cut(false)
        }
        cut(true)
        assert.deepEqual(
            frames.map(({ units }) => units),
            pictures,
        )
    })
    fc.assert(property, { seed: 6, numRuns: 300 })
})

test('pictures without a timestamp are spaced evenly around those that have one', () => {
    const { queue, cut, frames } = startCutter()
    for (const time of [null, 10, null, null, 13, null]) {
        if (time !== null) {
            queue.stamp(time)
        }
        queue.push(withStartCodes([DELIMITER, FIRST_SLICE]))
    }
    cut(true)
    assert.deepEqual(
        frames.map(({ time }) => time),
        [9, 10, 11, 12, 13, 14],
    )
})

/** The same payload in two packets, the first holding only `firstBytes` of it. */
function splitPacket(packet, firstBytes) {
    const payload = packet.subarray(packet[3] & 0x20 ? 5 + packet[4] : 4)
    return [payload.subarray(0, firstBytes), payload.subarray(firstBytes)].map((part, index) => {
        const header = Buffer.of(0x47, index === 0 ? packet[1] : packet[1] & 0x1f, packet[2], 0x30, 183 - part.length, 0)
        return Buffer.concat([Buffer.concat([header], 188 - part.length), part])
    })
}

test('a PES header or a program map may be split between packets', async () => {
    const expected = await tracksOf(segmentsOf('ts'))
    for (const firstBytes of [2, 8, 12]) {
        const split = (packet) => (pidOf(packet) === PID.association ? [packet] : splitPacket(packet, firstBytes))
        const segments = segmentsOf('ts').map((bytes) => Buffer.concat(packetsOf(bytes).flatMap(split)))
        assert.deepEqual(await tracksOf(segments), expected)
    }
})
