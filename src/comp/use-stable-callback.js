import { useCallback, useLayoutEffect, useRef } from 'react'

/**
 * A function with a stable identity that calls the latest `callback`. It also replaces useEffectEvent, which React 19.2
 * does not update inside a memo component.
 */
export function useStableCallback(callback) {
    const latest = useRef(callback)
    useLayoutEffect(() => {
        latest.current = callback
    })
    return useCallback((...args) => latest.current(...args), [])
}
