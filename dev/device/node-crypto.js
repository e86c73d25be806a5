import { Buffer } from 'node:buffer'
import { createDecipheriv, createHash, randomBytes } from 'node:crypto'
import fs from 'node:fs'
import { withFileFailures } from './node-disk.js'

export function createNodeCrypto(pathOf) {
    return {
        ...withFileFailures({
            async hashFile(ref, algorithm) {
                const hash = createHash(algorithm)
                for await (const block of fs.createReadStream(pathOf(ref), { highWaterMark: 1024 * 1024 })) {
                    hash.update(block)
                }
                return hash.digest('hex')
            },
        }),
        hashText: async (text) => createHash('sha256').update(text).digest('hex'),
        randomHex: async (byteCount) => randomBytes(byteCount).toString('hex'),
        async decryptAes128({ bytes, key, iv }) {
            const decipher = createDecipheriv('aes-128-cbc', key, iv)
            return new Uint8Array(Buffer.concat([decipher.update(bytes), decipher.final()]))
        },
    }
}
