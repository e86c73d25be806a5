/** A reply's body. It keeps what nobody has asked for yet, because the phone has no backpressure either. */
export function createBody(signal) {
    const early = []
    let deliver = (bytes) => early.push(bytes)
    let end
    const ended = new Promise((resolve) => (end = resolve))
    return {
        write: (bytes) => signal?.aborted || deliver(bytes),
        /** Takes the failure that cut it short, if any. */
        end,
        read(onBytes) {
            early.splice(0).forEach((bytes) => onBytes(bytes))
            deliver = onBytes
            return ended.then((failure) => (failure ? Promise.reject(failure) : undefined))
        },
    }
}
