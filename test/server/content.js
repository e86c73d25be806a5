import { Buffer } from 'node:buffer'
import { createCipheriv, createHash } from 'node:crypto'

// A prime, so that bytes put at a wrong offset do not happen to be right.
const PERIOD_BYTES = 262_147

export const contentOf = (bytes) => ({ sizeBytes: bytes.length, slice: (start, end) => bytes.subarray(start, end) })

/** A file of any size that takes no memory. `slice` may give fewer bytes than asked for. */
export function createContent(sizeBytes, seed = 1) {
    const key = createHash('md5').update(String(seed)).digest()
    const period = createCipheriv('aes-128-ctr', key, key).update(Buffer.alloc(PERIOD_BYTES))
    const doubled = Buffer.concat([period, period])
    const slice = (start, end) => doubled.subarray(start % PERIOD_BYTES).subarray(0, Math.min(end - start, PERIOD_BYTES))
    return { sizeBytes, slice }
}

export function* blocksOf(content, start = 0, end = content.sizeBytes) {
    for (let position = start; position < end;) {
        const block = content.slice(position, end)
        position += block.length
        yield block
    }
}

export const bytesOf = (content, start, end) => Buffer.concat([...blocksOf(content, start, end)])

export function hashOf(content, algorithm = 'sha256') {
    const hash = createHash(algorithm)
    for (const block of blocksOf(content)) {
        hash.update(block)
    }
    return hash.digest('hex')
}
