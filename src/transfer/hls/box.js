import { concat, fromText, sizeOf, toText, viewOf } from './bytes.js'

export const LONG_HEADER_BYTES = 16

/** Big-endian 32-bit numbers, which is what nearly every field of an MP4 is made of. */
export function words(numbers) {
    const view = new DataView(new ArrayBuffer(4 * numbers.length))
    for (let index = 0; index < numbers.length; index++) {
        view.setUint32(4 * index, numbers[index])
    }
    return new Uint8Array(view.buffer)
}

/** A 64-bit number as two words. */
export const wide = (number) => [Math.floor(number / 2 ** 32), number >>> 0]
export const readWide = (view, offset) => view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4)

export function box(type, ...contents) {
    return concat([words([8 + sizeOf(contents)]), fromText(type), ...contents])
}

/** Gives null unless `bytes` start a box that fits in the `roomBytes` left of its parent. */
export function readBoxHeader(bytes, roomBytes = bytes.length) {
    if (bytes.length < 8) {
        return null
    }
    const view = viewOf(bytes)
    const isLong = view.getUint32(0) === 1 && bytes.length >= LONG_HEADER_BYTES
    const headerBytes = isLong ? LONG_HEADER_BYTES : 8
    const size = isLong ? readWide(view, 8) : view.getUint32(0) || roomBytes
    return size >= headerBytes && size <= roomBytes ? { type: toText(bytes.subarray(4, 8)), headerBytes, size } : null
}

/** The contents of every box at the end of a path of types. */
export function findBoxes(bytes, [type, ...innerPath]) {
    const found = []
    let rest = bytes
    for (let header = readBoxHeader(rest); header; header = readBoxHeader(rest)) {
        if (header.type === type) {
            found.push(rest.subarray(header.headerBytes, header.size))
        }
        rest = rest.subarray(header.size)
    }
    return innerPath.length > 0 ? found.flatMap((contents) => findBoxes(contents, innerPath)) : found
}
