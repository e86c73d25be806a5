import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { WebView } from '../../src/device/web-view.js'

export const HOME = 'https://example.com/'
const HANDLERS = ['onMessage', 'onRequest', 'onOpenWindow', 'onNavigate', 'onProgress', 'onError']

export const findNativeView = () => screen.UNSAFE_getByType('RNCWebView')

export function sendNativeEvent(name, nativeEvent) {
    act(() => findNativeView().props[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }))
}

/** Mounts the adapter at `HOME`, and returns its ref and its mock handlers. */
export function mountWebView() {
    const props = { ref: createRef(), ...Object.fromEntries(HANDLERS.map((name) => [name, jest.fn()])) }
    render(<WebView url={HOME} script="watch()" {...props} />)
    return props
}
