import { useSnapshot } from 'valtio'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constant.js'

const ON_OFF = { On: true, Off: false }

const SWITCHES = {
    network: ['Network', { 'Wi-Fi': 'wifi', Mobile: 'mobile', Offline: 'none' }],
    isCharging: ['Charger', ON_OFF],
    lifecycle: ['App', { Foreground: 'foreground', Background: 'background' }],
    hasCard: ['SD card', { In: true, Out: false }],
    hasFolderAccess: ['Folder access', { Granted: true, Revoked: false }],
    freeBytes: ['Free space', { Real: null, '50 MB': 50e6, None: 0 }],
    biometricResult: ['Biometrics', { Pass: 'confirmed', Fail: 'refused', None: 'unavailable' }],
    allowsNotifications: ['Notifications', ON_OFF],
    allowsExactAlarms: ['Exact alarms', ON_OFF],
}

const CLOCK_STEPS = { '+1 min': MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS }

const timeOf = (instant) =>
    new Date(instant).toLocaleString('en-GB', { weekday: 'short', hour: '2-digit', minute: '2-digit' })

function Line({ title, children }) {
    return (
        <div role="group" aria-label={title} className="line">
            <span>{title}</span>
            {children}
        </div>
    )
}

function Switches({ switches }) {
    const shown = useSnapshot(switches, { sync: true })
    const set = (changes) => Object.assign(switches, changes)
    return (
        <>
            <Line title={`Battery ${shown.batteryPercent}%`}>
                <input
                    type="range"
                    aria-label="Battery level"
                    value={shown.batteryPercent}
                    onChange={({ target }) => set({ batteryPercent: target.valueAsNumber })}
                />
            </Line>
            {Object.entries(SWITCHES).map(([name, [title, options]]) => (
                <Line key={name} title={title}>
                    {Object.entries(options).map(([option, value]) => (
                        <button key={option} aria-pressed={shown[name] === value} onClick={() => set({ [name]: value })}>
                            {option}
                        </button>
                    ))}
                </Line>
            ))}
            <Line title={`Clock +${shown.clockOffsetMs / MINUTE_MS} min`}>
                {Object.entries(CLOCK_STEPS).map(([option, ms]) => (
                    <button key={option} onClick={() => set({ clockOffsetMs: shown.clockOffsetMs + ms })}>
                        {option}
                    </button>
                ))}
            </Line>
        </>
    )
}

function Shade({ switches, tapNotification }) {
    const { service, alarm, notifications, isScreenSecret } = useSnapshot(switches)
    return (
        <>
            {service && (
                <Line title={`${service.title} · ${service.body}`}>
                    {service.pauseLabel && (
                        <button onClick={() => tapNotification({ action: 'pause-all' })}>{service.pauseLabel}</button>
                    )}
                </Line>
            )}
            {notifications.map(({ id, title, body, taskId, at }) => (
                <Line key={id} title={`${at ? `At ${timeOf(at)}: ` : ''}${title} · ${body}`}>
                    <button onClick={() => tapNotification({ action: 'open', taskId })}>Tap</button>
                </Line>
            ))}
            {!service && notifications.length === 0 && <p>No notifications.</p>}
            {alarm && <p>An alarm is set for {timeOf(alarm.at)}.</p>}

            {isScreenSecret && <p>The screen is hidden from the app switcher.</p>}
        </>
    )
}

export function Panel({ host, phone }) {
    return (
        <aside aria-label="Dev panel" className="dev panel">
            <h2>Sample links</h2>
            {host.samples.map(({ title, url, isPage }) => (
                <Line key={url} title={title}>
                    <input readOnly aria-label={`${title} address`} value={url} onFocus={({ target }) => target.select()} />
                    {isPage ? (
                        <button onClick={() => navigator.clipboard.writeText(url)}>Copy</button>
                    ) : (
                        <button onClick={() => phone.shareLink(url)}>Share</button>
                    )}
                </Line>
            ))}
            <h2>The phone</h2>
            <Switches {...phone} />
            <h2>Outside the app</h2>
            <Shade {...phone} />
            <p>Files are in {host.dataFolder}.</p>
        </aside>
    )
}
