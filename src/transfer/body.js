import { Failure } from '../failure.js'

const SNIFFED_BYTES = 512

const sniff = (bytes) => new TextDecoder().decode(bytes.subarray(0, SNIFFED_BYTES))

/**
 * Wraps `reply.read` so that an exception from `onBytes` aborts the request and rejects the read. The device calls
 * `onBytes` from its own event handler, where the exception would be uncaught or reported as a network error.
 */
export function catchConsumerErrors(reply) {
    const read = (onBytes) =>
        new Promise((resolve, reject) => {
            function consumeBytes(bytes) {
                try {
                    onBytes(bytes)
                } catch (error) {
                    reject(error)
                    reply.close()
                }
            }
            reply.read(consumeBytes).then(resolve, reject)
        })
    return { ...reply, read }
}

/** Waits for a reply's first bytes, and gives the reply with their text as `opening`. Its `read` still has every byte. */
export async function peek(reply) {
    const early = []
    let deliver
    const begun = new Promise((resolve) => {
        deliver = (bytes) => resolve(early.push(bytes))
    })
    const ended = reply.read((bytes) => deliver(bytes))
    await Promise.race([begun, ended])
    return catchConsumerErrors({
        ...reply,
        opening: early.length > 0 ? sniff(early[0]) : '',
        read(onBytes) {
            early.splice(0).forEach((bytes) => onBytes(bytes))
            deliver = onBytes
            return ended
        },
    })
}

/** The first `byteCount` bytes of a body, or fewer if it ends early. The caller aborts the request. */
export function readOpening(reply, byteCount) {
    const opening = new Uint8Array(byteCount)
    let filledBytes = 0
    return new Promise((resolve, reject) => {
        function onBytes(bytes) {
            const taken = bytes.subarray(0, byteCount - filledBytes)
            opening.set(taken, filledBytes)
            filledBytes += taken.length
            if (filledBytes === byteCount) {
                resolve(opening)
            }
        }
        reply.read(onBytes).then(() => resolve(opening.subarray(0, filledBytes)), reject)
    })
}

export async function readText(reply, { limitBytes, expectedBytes, onBytes }) {
    const decoder = new TextDecoder()
    let text = ''
    let byteCount = 0
    const reading = reply.read((bytes) => {
        onBytes?.(bytes.length)
        byteCount += bytes.length
        text += decoder.decode(bytes, { stream: true })
        if (byteCount > limitBytes) {
            reply.close()
        }
    })
    await reading.catch((error) => byteCount > limitBytes || Promise.reject(error))
    if (byteCount > limitBytes) {
        throw new Failure('playlist-too-large', { limitBytes })
    }
    if (expectedBytes !== null && byteCount !== expectedBytes) {
        throw new Failure('connection-lost')
    }
    return text + decoder.decode()
}
