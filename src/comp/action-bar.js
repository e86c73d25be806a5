import { useEffect, useState } from 'react'
import { Buttons } from './button.js'

const DOUBLE_TAP_TIMEOUT_MS = 350

/**
 * The buttons at the bottom of a screen or a sheet. They appear where the previous ones were, so they ignore presses at
 * first: the second tap of a double tap must not confirm a dialog that was never read.
 */
export function ActionBar({ actions }) {
    const [isEnabled, setIsEnabled] = useState(false)

    useEffect(() => {
        const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS)
        return () => clearTimeout(timer)
    }, [])

    return <Buttons items={actions.filter(Boolean).map((action) => ({ ...action, ignoresPresses: !isEnabled }))} />
}
