import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useCore } from './use-core.js'

/** Open and Share for a file, `{ ref, name }`, as descriptions of buttons. */
export function useFileActions() {
    const { t } = useTranslation()
    const { storage } = useCore()
    const dialogs = useDialogs()

    async function share(file) {
        const showShareSheet = await dialogs.runJob(t('common.preparingShare'), (job) => storage.prepareShare(file, job))
        await showShareSheet()
    }

    return {
        open: (file) => ({
            title: t('common.open'),
            icon: 'open-in-new',
            onPress: () => dialogs.attempt(() => storage.open(file)),
        }),
        share: (file) => ({
            title: t('common.share'),
            icon: 'share-variant-outline',
            onPress: () => dialogs.attempt(() => share(file)),
        }),
    }
}
