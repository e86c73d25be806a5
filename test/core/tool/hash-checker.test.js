import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openStorageApp, PUBLIC_DIRECTORY } from '../storage/storage-app.js'

// The published test vectors for "abc".
const HASHES = {
    md5: '900150983cd24fb0d6963f7d28e17f72',
    sha1: 'a9993e364706816aba3e25717850c26c9cd0d89d',
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
}

const EXPECTED_FORMATS = {
    'in capitals': HASHES.sha1.toUpperCase(),
    'with spaces': HASHES.sha1.replace(/(..)/g, '$1 '),
    'with a prefix': `sha256:${HASHES.sha256}`,
    'as a sha256sum line': `${HASHES.sha256}  file.txt`,
}

async function checkHash(t, input, signal) {
    const app = await openStorageApp(t)
    const { ref } = app.createFile(PUBLIC_DIRECTORY, 'file.txt', 'abc')
    return app.waitFor(app.tool.checkHash({ ref, algorithm: 'md5', ...input }, signal))
}

for (const [algorithm, expectedHash] of Object.entries(HASHES)) {
    test(`${algorithm} is computed without an expected value`, async (t) => {
        const { hash, isMatch } = await checkHash(t, { algorithm })

        assert.equal(hash, expectedHash)
        assert.equal(isMatch, null)
    })
}

for (const [format, expected] of Object.entries(EXPECTED_FORMATS)) {
    test(`an expected value ${format} selects its algorithm and matches`, async (t) => {
        assert.equal((await checkHash(t, { expected })).isMatch, true)
    })
}

test('a different expected value is a mismatch', async (t) => {
    assert.equal((await checkHash(t, { expected: '0'.repeat(64) })).isMatch, false)
})

test('an expected value of no known length is rejected', async (t) => {
    await assert.rejects(checkHash(t, { expected: 'abc123' }), (error) => error.details.expected.code === 'hash-length')
})

test('a hash check can be cancelled', async (t) => {
    await assert.rejects(checkHash(t, {}, AbortSignal.abort()), { code: 'cancelled' })
})
