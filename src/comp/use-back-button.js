import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `onBack` is given, Android's back button calls it and does nothing else. The latest to ask wins. */
export function useBackButton(onBack) {
    const isWanted = Boolean(onBack) && Platform.OS === 'android'
    const answer = useEffectEvent(() => {
        onBack()
        return true
    })
    useEffect(() => {
        const subscription = isWanted ? BackHandler.addEventListener('hardwareBackPress', () => answer()) : null
        return () => subscription?.remove()
    }, [isWanted])
}
