import { useTranslation } from 'react-i18next'
import { Notice } from '../../../comp/notice.js'
import { toPortionInput } from '../../../input/portion.js'
import { formatBytes } from '../../../locale/size.js'
import { adviseOnSpace } from '../../../storage/advice.js'

export function SpaceWarning({ form, file, freeBytes }) {
    const { t } = useTranslation()
    const advice = file?.totalBytes ? adviseOnSpace({ ...form.values, totalBytes: file.totalBytes, freeBytes }) : null
    if (!advice) {
        return null
    }
    const takePortion = file.acceptsRanges &&
        advice.portion && {
            title: t('space.usePortion', { size: formatBytes(advice.fittingBytes) }),
            icon: 'content-cut',
            onPress: () => form.set({ portion: toPortionInput(advice.portion) }),
        }
    return <Notice title={t(`space.${advice.reason}.0`)} text={t(`space.${advice.reason}.1`)} actions={[takePortion]} />
}
