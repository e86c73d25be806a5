/** An emitter that keeps what nobody has heard yet, because the event that launches the app comes before any listener. */
export function createMailbox() {
    const listeners = new Set()
    const unheard = []

    function deliver() {
        while (listeners.size > 0 && unheard.length > 0) {
            const value = unheard.shift()
            Array.from(listeners).forEach((listener) => listener(value))
        }
    }

    return {
        emit(value) {
            unheard.push(value)
            deliver()
        },
        subscribe(listener) {
            listeners.add(listener)
            queueMicrotask(deliver)
            return () => void listeners.delete(listener)
        },
    }
}
