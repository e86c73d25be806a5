import { registerRootComponent } from 'expo'
import { Suspense, use } from 'react'
import { proxy, useSnapshot } from 'valtio'
import { App } from '../../src/app.js'
import { startCore } from '../../src/core.js'
import { Failure } from '../../src/failure.js'
import { createStandInDevice } from '../device/stand-in-device.js'
import { createSwitches } from '../device/switches.js'
import { REPLACED_BY_ANOTHER_TAB } from '../wire.js'
import './desk.css'
import { ExternalApp } from './external-app.js'
import { connectToHost } from './host-link.js'
import { Panel } from './panel.js'
import { createPickers, SystemPicker } from './pickers.js'
import { createWebView } from './web-view.js'

const link = proxy({ closeCode: null })

async function boot() {
    // An exported build, as the browser tests use, is told its host in the address.
    const port = process.env.EXPO_PUBLIC_HOST_PORT ?? Number(new URLSearchParams(location.search).get('host'))
    const host = await connectToHost(port, (code) => (link.closeCode = code))
    const switches = createSwitches()
    const parts = {
        ...host.parts,
        http: {
            request: (options) =>
                switches.network === 'none'
                    ? Promise.reject(new Failure('host-not-found'))
                    : host.parts.http.request(options),
        },
        pickers: createPickers(host.parts.files, switches),
        clipboard: { read: () => navigator.clipboard.readText(), write: (text) => navigator.clipboard.writeText(text) },
        WebView: createWebView(host),
    }
    const { device, phone } = createStandInDevice(parts, switches)
    // For the console and the browser tests, where a phone-sized window has no room for the panel.
    window.phone = phone
    return { host, phone, starting: startCore(device) }
}

const booting = boot()

function Desk() {
    const { host, phone, starting } = use(booting)
    return (
        <>
            <main className="phone">
                <App starting={starting} />
                <SystemPicker />
                <ExternalApp switches={phone.switches} />
            </main>
            <Panel host={host} phone={phone} />
        </>
    )
}

function Root() {
    const { closeCode } = useSnapshot(link)
    if (closeCode !== null) {
        const reason =
            closeCode === REPLACED_BY_ANOTHER_TAB ? 'Tributary is open in another tab.' : 'The dev host is not running.'
        return <p className="dev">{reason} Reload to use it here.</p>
    }
    return (
        <Suspense>
            <Desk />
        </Suspense>
    )
}

registerRootComponent(Root)
