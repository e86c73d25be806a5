import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { useCore } from '../../shared/use-core.js'
import { hashQuestion } from '../request-fields.js'

export function useHashActions({ id, expectedHash }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const dialogs = useDialogs()

    const verify = () =>
        dialogs.attempt(() => dialogs.runJob(t('hash.computing'), ({ signal }) => download.verify(id, signal)))

    /** A finished file is checked against the new value, with no need to download it again. */
    async function editExpected() {
        const isSaved = await dialogs.ask({
            ...hashQuestion(expectedHash),
            onSubmit: (typed) => download.setExpectedHash(id, typed.expectedHash),
        })
        if (isSaved && download.get(id).state === 'completed' && download.get(id).expectedHash) {
            await verify()
        }
    }

    return { verify, editExpected }
}
