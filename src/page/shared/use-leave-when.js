import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSnapshot } from 'valtio'
import { useCore } from './use-core.js'

/** Closes a screen whose subject has gone. */
export function useLeaveWhen(isGone) {
    const navigation = useNavigation()
    const isFocused = useIsFocused()
    useEffect(() => {
        if (isGone && isFocused) {
            navigation.goBack()
        }
    }, [isGone, isFocused, navigation])
}

/** Whether a task or a draft is private while the box is locked, and so must not be shown. */
export function useIsConcealed(subject) {
    return !useSnapshot(useCore().privateBox.state).isUnlocked && Boolean(subject?.isPrivate)
}
