import { useSnapshot } from 'valtio'

/** Stands in for the viewer, share sheet or system page that the app has opened. */
export function ExternalApp({ switches }) {
    const { handedOver } = useSnapshot(switches)
    if (!handedOver) {
        return null
    }
    return (
        <div role="dialog" aria-label="Another app" className="dev picker">
            <h2>Another app</h2>
            <p>
                On a phone, the system would now {handedOver.action} {handedOver.target}.
            </p>
            <button onClick={() => Object.assign(switches, { handedOver: null })}>Return to Tributary</button>
        </div>
    )
}
