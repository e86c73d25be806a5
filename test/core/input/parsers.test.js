import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { Failure } from '../../../src/failure.js'
import { parseHash } from '../../../src/input/hash.js'
import { parseHeaders } from '../../../src/input/headers.js'
import { parseLink } from '../../../src/input/link.js'
import { parseNumber, parseSize } from '../../../src/input/number.js'
import { parseTime } from '../../../src/input/time.js'

const MD5 = { hash: '0123456789abcdef'.repeat(2), algorithm: 'md5' }
const SHA1 = { hash: '01234567ab'.repeat(4), algorithm: 'sha1' }
const SHA256 = { hash: '0123456789abcdef'.repeat(4), algorithm: 'sha256' }

const VALID_INPUTS = [
    [parseNumber, ['1.5', '1,5', ' 1,50 ', '１．５'], 1.5],
    [parseNumber, ['1 500', '1’500', '1,500.0', '1.500,00'], 1500],
    [parseSize, ['1500000', '1,500,000', '1.5 MB', '1,5mb', '1500 kB', '1.5M'], 1_500_000],
    [parseSize, ['1 MiB', '1024kib'], 1_048_576],
    [parseTime, ['7:30', '07.30', '0730', '730', '7h30', '7,30', '7:30 AM', ' 7 : 30 ', '07:30:00'], '07:30'],
    [parseTime, ['19', '7pm', '7 p.m.'], '19:00'],
    [parseTime, ['0', '24:00', '12 am'], '00:00'],
    [parseHash, [MD5.hash.toUpperCase(), MD5.hash.replace(/..../g, '$& '), `MD5 (a.zip) = ${MD5.hash}`], MD5],
    [parseHash, [`SHA-1: ${SHA1.hash}`, SHA1.hash.match(/../g).join(':')], SHA1],
    [parseHash, [`sha256:${SHA256.hash}`, `${SHA256.hash}  a.zip`, `${SHA256.hash} *${MD5.hash}`], SHA256],
    [parseHeaders, ['X-Token: a:b', '\r\n x-token :a:b \r\n', 'Range: bytes=0-1\nX-TOKEN: a:b'], { 'x-token': 'a:b' }],
]

for (const [parse, inputs, expectedValue] of VALID_INPUTS) {
    for (const input of inputs) {
        test(`${parse.name} reads ${JSON.stringify(input)}`, () => assert.deepEqual(parse(input), expectedValue))
    }
}

const INVALID_INPUTS = [
    [parseNumber, ['1,500', '1.500'], 'number-ambiguous'],
    [parseNumber, ['', '-1', '1e3', '1,5,5', 'two'], 'number-invalid'],
    [parseSize, ['1.5'], 'number-not-whole'],
    [parseTime, ['', '25', '7:60', '13 pm', '7.5'], 'time-invalid'],
    [parseHash, ['not a hash'], 'hash-invalid'],
    [parseHash, [SHA256.hash.slice(1)], 'hash-length'],
    [parseHash, [`${MD5.hash}  a.zip\n${SHA1.hash}  b.zip`], 'hash-several'],
    [parseHeaders, ['no colon'], 'header-line'],
    [parseHeaders, ['X-Name: Zoë'], 'header-characters'],
]

for (const [parse, inputs, code] of INVALID_INPUTS) {
    for (const input of inputs) {
        test(`${parse.name} rejects ${JSON.stringify(input)} with ${code}`, () =>
            assert.throws(() => parse(input), { code }))
    }
}

for (const parse of [parseNumber, parseSize, parseTime, parseHash, parseHeaders, parseLink]) {
    test(`${parse.name} throws only a Failure, whatever the input`, () => {
        const fragment = fc.oneof(
            fc.string({ unit: 'binary' }),
            fc.constantFrom('http://', '1', ',', '.', ':', '%', '\n', '['),
        )
        fc.assert(
            fc.property(fc.array(fragment), (fragments) => {
                try {
                    parse(fragments.join(''))
                } catch (error) {
                    assert.ok(error instanceof Failure, error)
                }
            }),
            { seed: 1, numRuns: 1000 },
        )
    })
}

test('a decimal comma and a decimal point give the same size', () => {
    fc.assert(
        fc.property(fc.nat(9999), fc.nat(99), (integerPart, fractionPart) => {
            assert.equal(parseSize(`${integerPart},${fractionPart} GB`), parseSize(`${integerPart}.${fractionPart}gb`))
        }),
        { seed: 1 },
    )
})
