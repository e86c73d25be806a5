import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDialogs } from './use-dialogs.js'

/** Asks before a screen with unsaved typing is left. Gives the function to call once leaving loses nothing. */
export function useLeaveGuard(isChanged) {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const dialogs = useDialogs()
    const mayLeave = useRef(false)

    usePreventRemove(isChanged, async ({ data }) => {
        const question = {
            title: t('common.discardTitle'),
            cancelTitle: t('common.keepEditing'),
            submitTitle: t('common.discard'),
            kind: 'danger',
        }
        if (mayLeave.current || (await dialogs.ask(question))) {
            navigation.dispatch(data.action)
        }
    })

    return () => {
        mayLeave.current = true
    }
}
