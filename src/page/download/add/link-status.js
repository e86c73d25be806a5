import { useTranslation } from 'react-i18next'
import { Hint } from '../../../comp/notice.js'
import { formatDuration, joinFacts } from '../../../locale/format.js'
import { describeProblem } from '../../../locale/index.js'
import { formatBytes } from '../../../locale/size.js'
import { ProblemNotice } from '../../shared/problem-notice.js'

export function LinkStatus({ file, onOpenInBrowser }) {
    const { t } = useTranslation()
    if (!file) {
        return <Hint>{t('add.checking')}</Hint>
    }
    if (file.problem?.code === 'web-page') {
        return (
            <ProblemNotice
                tone="accent"
                problem={file.problem}
                actions={[{ title: t('add.openInBrowser'), icon: 'web', onPress: onOpenInBrowser }]}
            />
        )
    }
    if (file.problem) {
        const { cause, text } = describeProblem(file.problem)
        return <Hint tone="accent">{file.isStream ? text : `${cause} ${t('add.unchecked')}`}</Hint>
    }
    if (file.isStream) {
        return (
            <Hint tone="good">
                {joinFacts(t('media.stream'), formatDuration(file.durationSeconds), t('add.savedAsMp4'))}
            </Hint>
        )
    }
    const size = file.totalBytes === null ? t('task.unknownSize') : formatBytes(file.totalBytes)
    return (
        <Hint tone={file.acceptsRanges ? 'good' : 'accent'}>
            {joinFacts(size, file.acceptsRanges ? t('add.hasRanges') : t('add.noRanges'))}
        </Hint>
    )
}
