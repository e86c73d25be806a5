import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { NativeModules } from 'react-native'
import { WebView } from '../../src/device/web-view.js'

const HOME = 'https://example.com/'
const HANDLERS = ['onMessage', 'onRequest', 'onOpenWindow', 'onNavigate', 'onProgress', 'onError']

const findNativeView = () => screen.UNSAFE_getByType('RNCWebView')

function send(name, nativeEvent) {
    act(() => findNativeView().props[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }))
}

function mount() {
    const props = { ref: createRef(), ...Object.fromEntries(HANDLERS.map((name) => [name, jest.fn()])) }
    render(<WebView url={HOME} script="watch()" {...props} />)
    return props
}

test('the script runs early and late, in every frame', () => {
    mount()
    expect(findNativeView().props).toMatchObject({
        newSource: { uri: HOME },
        messagingEnabled: true,
        injectedJavaScript: 'watch()',
        injectedJavaScriptBeforeContentLoaded: 'watch()',
        injectedJavaScriptForMainFrameOnly: false,
        injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    })
})

test.each([
    ['onMessage', { data: 'text' }, 'onMessage', 'text'],
    ['onOpenWindow', { targetUrl: HOME }, 'onOpenWindow', HOME],
    ['onLoadingProgress', { progress: 0.5 }, 'onProgress', 0.5],
    ['onLoadingError', { description: 'offline' }, 'onError', 'offline'],
    ['onLoadingFinish', { url: HOME, title: 'Home', target: 1 }, 'onNavigate', { url: HOME, title: 'Home' }],
    ['onFileDownload', { downloadUrl: HOME }, 'onMessage', expect.stringContaining(`{"type":"file","url":"${HOME}"`)],
])('the native %s is passed on', (name, event, handler, value) => {
    const props = mount()
    send(name, event)
    expect(props[handler]).toHaveBeenCalledWith(value)
})

test('a link to another app is asked about, and can be refused', () => {
    const { onRequest } = mount()
    const request = { url: 'market://details?id=a', isTopFrame: false }
    onRequest.mockReturnValue(false)
    send('onShouldStartLoadWithRequest', { ...request, lockIdentifier: 7 })
    expect(onRequest).toHaveBeenCalledWith(request)
    expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 7)
})

test('the first address loads again after the page has moved on', () => {
    const { ref } = mount()
    const firstSource = findNativeView().props.newSource
    send('onLoadingStart', { url: `${HOME}other` })
    act(() => ref.current.load(HOME))
    expect(findNativeView().props.newSource.uri).toBe(HOME)
    expect(findNativeView().props.newSource).not.toEqual(firstSource)
})

test('a page whose renderer has gone is reported, and reloads in a new view', () => {
    const { ref, onError } = mount()
    const deadView = findNativeView()
    send('onLoadingStart', { url: `${HOME}heavy` })
    send('onRenderProcessGone', { didCrash: true })
    expect(onError).toHaveBeenCalledTimes(1)
    act(() => ref.current.reload())
    expect(findNativeView() === deadView).toBe(false)
    expect(findNativeView().props.newSource.uri).toBe(`${HOME}heavy`)
})
