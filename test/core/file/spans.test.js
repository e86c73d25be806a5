import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { countCovered, findGaps, lengthOf } from '../../../src/file/spans.js'

fc.configureGlobal({ seed: 1, numRuns: 500 })

const anySpan = fc.tuple(fc.nat(60), fc.nat(30)).map(([start, length]) => ({ start, end: start + length }))

const listOffsets = (span) => Array.from({ length: lengthOf(span) }, (_, index) => span.start + index)
const isCovered = (offset, spans) => spans.some(({ start, end }) => start <= offset && offset < end)

test('findGaps returns exactly the uncovered offsets, in order', () => {
    fc.assert(
        fc.property(anySpan, fc.array(anySpan), (whole, spans) => {
            const expectedOffsets = listOffsets(whole).filter((offset) => !isCovered(offset, spans))
            assert.deepEqual(findGaps(whole, spans).flatMap(listOffsets), expectedOffsets)
        }),
    )
})

test('findGaps returns no empty or adjacent gaps', () => {
    fc.assert(
        fc.property(anySpan, fc.array(anySpan), (whole, spans) => {
            const bounds = findGaps(whole, spans).flatMap(({ start, end }) => [start, end])
            assert.equal(new Set(bounds).size, bounds.length)
        }),
    )
})

test('countCovered counts each covered offset once', () => {
    fc.assert(
        fc.property(anySpan, fc.array(anySpan), (whole, spans) => {
            assert.equal(countCovered(whole, spans), listOffsets(whole).filter((offset) => isCovered(offset, spans)).length)
        }),
    )
})

test('countCovered accepts a span of unknown length', () => {
    fc.assert(
        fc.property(fc.array(anySpan), (spans) => {
            assert.equal(countCovered({ start: 0, end: Infinity }, spans), new Set(spans.flatMap(listOffsets)).size)
        }),
    )
})
