import { useTranslation } from 'react-i18next'
import { IconButton } from '../../comp/button.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useCore } from './use-core.js'

export function PasteButton({ onPaste }) {
    const { t } = useTranslation()
    const { clipboard } = useCore().device
    const dialogs = useDialogs()

    async function paste() {
        const text = await clipboard.read().catch(() => '')
        return text ? onPaste(text) : dialogs.toast(t('common.nothingToPaste'))
    }

    return <IconButton icon="clipboard-outline" tone="accent" label={t('common.paste')} onPress={paste} />
}
