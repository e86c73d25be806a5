import { act } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import { findNativeView, HOME, mountWebView, sendNativeEvent } from './mount-web-view.js'

test('the script runs early and late, in every frame', () => {
    mountWebView()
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
    const props = mountWebView()
    sendNativeEvent(name, event)
    expect(props[handler]).toHaveBeenCalledWith(value)
})

test('a link to another app is asked about, and can be refused', () => {
    const { onRequest } = mountWebView()
    const request = { url: 'market://details?id=a', isTopFrame: false }
    onRequest.mockReturnValue(false)
    sendNativeEvent('onShouldStartLoadWithRequest', { ...request, lockIdentifier: 7 })
    expect(onRequest).toHaveBeenCalledWith(request)
    expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 7)
})

test('the first address loads again after the page has moved on', () => {
    const { ref } = mountWebView()
    const firstSource = findNativeView().props.newSource
    sendNativeEvent('onLoadingStart', { url: `${HOME}other` })
    act(() => ref.current.load(HOME))
    expect(findNativeView().props.newSource.uri).toBe(HOME)
    expect(findNativeView().props.newSource).not.toEqual(firstSource)
})

test('a page whose renderer has gone is reported, and reloads in a new view', () => {
    const { ref, onError } = mountWebView()
    const deadView = findNativeView()
    sendNativeEvent('onLoadingStart', { url: `${HOME}heavy` })
    sendNativeEvent('onRenderProcessGone', { didCrash: true })
    expect(onError).toHaveBeenCalledTimes(1)
    act(() => ref.current.reload())
    expect(findNativeView() === deadView).toBe(false)
    expect(findNativeView().props.newSource.uri).toBe(`${HOME}heavy`)
})
