import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { GIB, KIB, MIB } from '../../../src/constant.js'
import { lengthOf } from '../../../src/file/spans.js'
import { planChunks } from '../../../src/transfer/chunk-plan.js'
import { chooseCut } from '../../../src/transfer/ledger.js'
import { parseContentRange } from '../../../src/transfer/reply.js'

fc.configureGlobal({ seed: 1, numRuns: 500 })

const anyOffset = fc.oneof(fc.nat(8 * MIB), fc.integer({ min: 0, max: 1024 * GIB }))
const anySpan = fc.tuple(anyOffset, anyOffset).map(([start, length]) => ({ start, end: start + length + 1 }))
const anyThreadCount = fc.integer({ min: 1, max: 16 })

test('chunks cover their span exactly, with at most one a thread and none empty', () => {
    fc.assert(
        fc.property(anySpan, anyThreadCount, (span, threads) => {
            const chunks = planChunks(span, threads)
            assert.deepEqual([...chunks.map(({ start }) => start), span.end], [span.start, ...chunks.map(({ end }) => end)])
            assert.ok(chunks.length <= threads && chunks.every((chunk) => lengthOf(chunk) > 0))
        }),
    )
})

test('a span with 256 KiB for each thread has chunks of ceil(length / threads)', () => {
    fc.assert(
        fc.property(anySpan, anyThreadCount, (span, threads) => {
            fc.pre(lengthOf(span) >= threads * 256 * KIB)
            const expectedLengths = Array(threads - 1).fill(Math.ceil(lengthOf(span) / threads))
            assert.deepEqual(planChunks(span, threads).slice(0, -1).map(lengthOf), expectedLengths)
        }),
    )
})

const anyRate = fc.integer({ min: 1, max: 100 * MIB })
const anySeconds = fc.nat(2000).map((ms) => ms / 1000)
const anyFlight = fc.record({ rate: fc.oneof(fc.constant(0), anyRate), waitSeconds: anySeconds })
const anyClaim = fc.tuple(anySpan, anyFlight).map(([span, flight]) => ({ ...span, flight }))

const createForecast = (helperRate, startSeconds) => ({
    helperRate,
    startSeconds,
    rateOf: ({ rate }) => rate,
    waitOf: ({ waitSeconds }) => waitSeconds,
})

test('a cut is at a whole offset inside its claim', () => {
    fc.assert(
        fc.property(fc.array(anyClaim), anyThreadCount, anyRate, anySeconds, (claims, idleCount, rate, startSeconds) => {
            const cut = chooseCut(claims, idleCount, createForecast(rate, startSeconds))
            fc.pre(cut !== null)
            assert.ok(Number.isInteger(cut.start) && cut.claim.start <= cut.start && cut.start < cut.claim.end)
        }),
    )
})

test('after a cut, both connections finish at the same time', () => {
    const anyHealthyRate = fc.integer({ min: 100 * KIB, max: 10 * MIB })
    fc.assert(
        fc.property(anyHealthyRate, anyHealthyRate, anySeconds, (rate, helperRate, startSeconds) => {
            const claim = { start: 0, end: 10 * GIB, flight: { rate, waitSeconds: 0 } }
            const { start } = chooseCut([claim], 1, createForecast(helperRate, startSeconds))
            assert.ok(Math.abs(start / rate - (startSeconds + (claim.end - start) / helperRate)) < 0.001)
        }),
    )
})

test('Content-Range is parsed in every harmless spelling', () => {
    const anyUnit = fc.constantFrom('bytes ', 'bytes=', 'Bytes  ', 'bytes: ', '')
    fc.assert(
        fc.property(anySpan, fc.option(anyOffset), anyUnit, fc.constantFrom('', ' '), (span, bytesAfter, unit, space) => {
            const totalBytes = bytesAfter === null ? null : span.end + bytesAfter
            const header = [`${unit}${span.start}`, '-', span.end - 1, '/', totalBytes ?? '*'].join(space)
            assert.deepEqual(parseContentRange(header), { ...span, totalBytes })
        }),
    )
})

test('a parsed Content-Range is a non-empty span of safe integers inside the file', () => {
    const anyField = fc.oneof(fc.nat(20), fc.constantFrom('*', '', '-1', '1e3', '0x10', '9'.repeat(20)))
    fc.assert(
        fc.property(anyField, anyField, anyField, (first, last, total) => {
            const range = parseContentRange(`bytes ${first}-${last}/${total}`)
            fc.pre(range !== null)
            assert.ok(Number.isSafeInteger(range.end) && range.start === first && range.start < range.end)
            assert.ok(range.end <= (range.totalBytes ?? Infinity))
        }),
    )
})
