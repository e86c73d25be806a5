// A message between the page and the host: the length of its JSON, the JSON, and then each byte array that it held.

export const REPLACED_BY_ANOTHER_TAB = 4000

const textDecoder = new TextDecoder()

export function encodeMessage(message) {
    const arrays = []
    const json = JSON.stringify(message, (_, value) =>
        value instanceof Uint8Array ? { $bytes: arrays.push(value) && value.length } : value,
    )
    const head = new TextEncoder().encode(json)
    const frame = new Uint8Array([head, ...arrays].reduce((sum, { length }) => sum + length, 4))
    new DataView(frame.buffer).setUint32(0, head.length)
    let offset = 4
    for (const bytes of [head, ...arrays]) {
        frame.set(bytes, offset)
        offset += bytes.length
    }
    return frame
}

export function decodeMessage(frame) {
    let offset = 4 + new DataView(frame.buffer, frame.byteOffset).getUint32(0)
    const json = textDecoder.decode(frame.subarray(4, offset))
    return JSON.parse(json, (_, value) =>
        typeof value?.$bytes === 'number' ? frame.subarray(offset, (offset += value.$bytes)) : value,
    )
}
