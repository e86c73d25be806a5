import { useEffect, useState } from 'react'

/** Follows `value` one frame later, so that a press is acknowledged on screen before the slower content that it opens. */
export function useValueAfterPaint(value, initialValue = value) {
    const [deferredValue, setDeferredValue] = useState(initialValue)

    useEffect(() => {
        let timer
        // A frame callback runs before the paint, and the timer after it.
        const frameId = requestAnimationFrame(() => {
            timer = setTimeout(() => setDeferredValue(value))
        })
        return () => {
            cancelAnimationFrame(frameId)
            clearTimeout(timer)
        }
    }, [value])

    return deferredValue
}
