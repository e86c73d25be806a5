import assert from 'node:assert/strict'
import { createCipheriv, createHash } from 'node:crypto'
import { AWKWARD_NAMES } from './files.js'
import { assertFails, createFile, toBytes, toText } from './support.js'

const hashOf = (text, algorithm) => createHash(algorithm).update(text).digest('hex')

export function testCrypto(test) {
    for (const algorithm of ['md5', 'sha1', 'sha256']) {
        test(`${algorithm} hashes own and picked files, whatever their names`, async ({ device, pickedFolder }) => {
            for (const folder of ['app', pickedFolder]) {
                for (const name of AWKWARD_NAMES) {
                    const { ref } = await createFile(device.files, folder, name, name)
                    assert.equal(await device.crypto.hashFile(ref, algorithm), hashOf(name, algorithm))
                }
            }
        })
    }

    test('a missing file has no hash', ({ device }) =>
        assertFails(device.crypto.hashFile('app/gone', 'md5'), 'file-missing'))

    test('text is hashed as UTF-8', async ({ device }) => {
        assert.equal(await device.crypto.hashText('sél:1234'), hashOf('sél:1234', 'sha256'))
    })

    test('random hex has two digits a byte, and differs each time', async ({ device }) => {
        const hex = await device.crypto.randomHex(200)
        assert.match(hex, /^[0-9a-f]{400}$/)
        assert.notEqual(await device.crypto.randomHex(200), hex)
    })

    test('AES-128 takes views into larger buffers, strips the padding and rejects a wrong key', async ({ device }) => {
        const secret = toBytes('0123456789abcdefFEDCBA9876543210')
        const [key, iv] = [secret.subarray(0, 16), secret.subarray(16)]
        const text = 'a segment that is longer than two blocks'
        const cipher = createCipheriv('aes-128-cbc', key, iv)
        const bytes = new Uint8Array([0, ...cipher.update(text), ...cipher.final()]).subarray(1)
        assert.equal(toText(await device.crypto.decryptAes128({ bytes, key, iv })), text)
        await assert.rejects(device.crypto.decryptAes128({ bytes, key: iv, iv }))
    })
}
