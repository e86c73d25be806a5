import { act } from '@testing-library/react-native'
import { findNativeView, HOME, mountWebView, sendNativeEvent } from './mount-web-view.js'

const HOME_NAVIGATION = { url: HOME, title: 'Home', canGoBack: false, canGoForward: false }

test('a reload after a failed navigation requests the failed URL', () => {
    const { ref } = mountWebView()
    const failedUrl = `${HOME}offline`
    sendNativeEvent('onLoadingFinish', HOME_NAVIGATION)
    sendNativeEvent('onLoadingStart', { url: failedUrl })
    sendNativeEvent('onLoadingError', { description: 'The Internet connection appears to be offline.' })
    act(() => ref.current.reload())
    expect(findNativeView().props.newSource.uri).toBe(failedUrl)
})

test('a reload of a loaded page keeps the source', () => {
    const { ref } = mountWebView()
    sendNativeEvent('onLoadingError', { description: 'The request timed out.' })
    sendNativeEvent('onLoadingFinish', HOME_NAVIGATION)
    act(() => ref.current.reload())
    expect(findNativeView().props.newSource).toEqual({ uri: HOME })
})

test('a navigation that ends in a file restores the URL of the loaded page', () => {
    const { onNavigate } = mountWebView()
    const fileUrl = `${HOME}download?id=1`
    sendNativeEvent('onLoadingFinish', HOME_NAVIGATION)
    sendNativeEvent('onLoadingStart', { url: fileUrl })
    sendNativeEvent('onFileDownload', { downloadUrl: fileUrl })
    expect(onNavigate).toHaveBeenLastCalledWith(HOME_NAVIGATION)
})
