import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useStableCallback } from './use-stable-callback.js'

/** While `onBack` is truthy, Android's back button calls it and nothing else. The latest subscriber takes priority. */
export function useBackButton(onBack) {
    const isEnabled = Boolean(onBack) && Platform.OS === 'android'
    const handleBackPress = useStableCallback(() => {
        onBack()
        return true
    })

    useEffect(() => {
        const subscription = isEnabled ? BackHandler.addEventListener('hardwareBackPress', handleBackPress) : null
        return () => subscription?.remove()
    }, [isEnabled, handleBackPress])
}
