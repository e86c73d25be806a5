import { Buffer } from 'node:buffer'

const MIN_BATCH_BYTES = 8 * 1024
const MAX_DELAY_MS = 50

/** Combines small writes into batches of the size that Android delivers, since each costs the page a WebSocket message. */
export function createBatchWriter(onBatch) {
    let pendingBuffers = []
    let pendingByteCount = 0
    let timer = null

    function flush() {
        clearTimeout(timer)
        timer = null
        if (pendingByteCount > 0) {
            // A Buffer would be serialised through its toJSON.
            onBatch(new Uint8Array(Buffer.concat(pendingBuffers)))
        }
        pendingBuffers = []
        pendingByteCount = 0
    }

    function write(buffer) {
        pendingBuffers.push(buffer)
        pendingByteCount += buffer.length
        if (pendingByteCount >= MIN_BATCH_BYTES) {
            flush()
        } else {
            timer ??= setTimeout(flush, MAX_DELAY_MS)
        }
    }

    return { write, flush }
}
