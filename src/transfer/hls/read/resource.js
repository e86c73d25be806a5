import { Failure } from '../../../failure.js'
import { concat, fromHex } from '../bytes.js'
import { badSegment } from '../faults.js'

const AES_BLOCK = 16

/** The most that is read, decrypted and taken apart between two chances for the screen to draw. */
export const STEP_BYTES = 256 * 1024

async function openStored({ device, refOf }, index) {
    const size = await device.files.size(refOf(index))
    if (size === null) {
        throw new Failure('file-missing')
    }
    return { index, size, read: (start, end) => device.files.read(refOf(index), start, end - start) }
}

async function loadKey(context, { hex, resource }) {
    if (hex) {
        return fromHex(hex)
    }
    const stored = await openStored(context, resource)
    if (stored.size !== AES_BLOCK) {
        throw badSegment(resource)
    }
    return stored.read(0, AES_BLOCK)
}

/**
 * The device decrypts only what ends in padding. In CBC a block needs just the one before it, so any stretch can be
 * decrypted alone by putting the file's last two blocks after it.
 */
async function openEncrypted({ crypto }, stored, key, iv) {
    if (stored.size === 0 || stored.size % AES_BLOCK !== 0) {
        throw badSegment(stored.index)
    }
    const readChain = async (start, end) =>
        start > 0 ? stored.read(start - AES_BLOCK, end) : concat([iv, await stored.read(0, end)])
    const decrypt = (chain) => crypto.decryptAes128({ key, iv: chain.slice(0, AES_BLOCK), bytes: chain.subarray(AES_BLOCK) })
    const ending = await readChain(stored.size - AES_BLOCK, stored.size)
    const lastBytes = await decrypt(ending).catch(() => Promise.reject(badSegment(stored.index)))

    async function read(start, end) {
        const alignedStart = start - (start % AES_BLOCK)
        const chain = await readChain(alignedStart, Math.ceil(end / AES_BLOCK) * AES_BLOCK)
        return (await decrypt(concat([chain, ending]))).subarray(start - alignedStart, end - alignedStart)
    }
    return { index: stored.index, size: stored.size - AES_BLOCK + lastBytes.length, read }
}

/** File calls are dear on the phone, so a small read fetches a whole step and the next ones are served from it. */
function withReadAhead({ index, size, read }) {
    let held = { start: 0, bytes: new Uint8Array(0) }
    return {
        index,
        size,
        async read(start, wantedEnd) {
            const end = Math.min(wantedEnd, size)
            if (start < held.start || end > held.start + held.bytes.length) {
                held = { start, bytes: await read(start, Math.min(Math.max(end, start + STEP_BYTES), size)) }
            }
            return held.bytes.subarray(start - held.start, end - held.start)
        },
    }
}

/** A segment or a map as `{ index, size, read(start, end) }`, decrypted if need be. It is never held whole. */
export async function openResource(context, { resource, key }) {
    const stored = await openStored(context, resource)
    return withReadAhead(
        key ? await openEncrypted(context.device, stored, await loadKey(context, key), fromHex(key.iv)) : stored,
    )
}
