import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useCore } from './use-core.js'

export function useCopy() {
    const { t } = useTranslation()
    const { clipboard } = useCore().device
    const dialogs = useDialogs()
    return async (text) => {
        await clipboard.write(text)
        dialogs.toast(t('common.copied'))
    }
}
