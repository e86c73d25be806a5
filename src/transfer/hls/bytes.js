export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
export const sizeOf = (parts) => parts.reduce((sum, part) => sum + part.length, 0)

/** For names and headers, which are short. */
export const toText = (bytes) => String.fromCharCode.apply(null, bytes)
export const fromText = (text) => Uint8Array.from(text.split(''), (character) => character.charCodeAt(0))
export const fromHex = (hex) => Uint8Array.from(hex.match(/../g), (pair) => parseInt(pair, 16))

export function concat(parts) {
    const whole = new ByteQueue(sizeOf(parts))
    parts.forEach((part) => whole.push(part))
    return whole.bytes
}

/** Bytes go in at the end and leave from the front. It reuses its memory, so a view of it lasts until the next `drop`. */
export class ByteQueue {
    constructor(capacity = 64 * 1024) {
        this.memory = new Uint8Array(capacity)
        this.length = 0
    }

    get bytes() {
        return this.memory.subarray(0, this.length)
    }

    makeRoom(byteCount) {
        if (this.length + byteCount > this.memory.length) {
            const held = this.bytes
            this.memory = new Uint8Array(2 * (this.length + byteCount))
            this.memory.set(held)
        }
    }

    push(bytes) {
        this.makeRoom(bytes.length)
        this.memory.set(bytes, this.length)
        this.length += bytes.length
    }

    pushNumber(number, byteCount) {
        this.makeRoom(byteCount)
        for (let shift = 8 * (byteCount - 1); shift >= 0; shift -= 8) {
            this.memory[this.length++] = number >>> shift
        }
    }

    drop(byteCount) {
        this.memory.copyWithin(0, byteCount, this.length)
        this.length -= byteCount
    }
}
