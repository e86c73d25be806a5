import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSnapshot } from 'valtio'
import { Column, layout, Row } from '../../../comp/layout.js'
import { Notice } from '../../../comp/notice.js'
import { ProgressBar } from '../../../comp/progress-bar.js'
import { Caption, Text } from '../../../comp/text.js'
import { formatShare } from '../../../locale/format.js'
import { formatSpeed } from '../../../locale/size.js'
import { space } from '../../../theme.js'
import { AccessBanner } from '../../shared/folders.js'
import { useCore } from '../../shared/use-core.js'

function TotalSpeed() {
    const { t } = useTranslation()
    const [amount, unit] = formatSpeed(useSnapshot(useCore().download.state.totals).speed).split(' ')
    return (
        <View style={styles.speed}>
            <Caption>{t('downloads.totalSpeed')}</Caption>
            <Text size="display" tone="accent" isTabular lines={1}>
                {amount}
                <Text isStrong tone="accent">{` ${unit}`}</Text>
            </Text>
        </View>
    )
}

function QuotaUse() {
    const { t } = useTranslation()
    const { usedBytes, limitBytes, period } = useSnapshot(useCore().quota.saved)
    const periodName = t(`quota.current.${period}`)
    const usageText = formatShare(usedBytes, limitBytes)
    if (limitBytes === null) {
        return (
            <View style={styles.usage}>
                <Caption>{periodName}</Caption>
                <Text isStrong isTabular>
                    {usageText}
                </Text>
            </View>
        )
    }
    return (
        <Column gap={6} style={[layout.fill, styles.quota]}>
            <Row isSpread gap={0} style={styles.quotaText}>
                <Caption>{periodName}</Caption>
                <Caption isTabular>{usageText}</Caption>
            </Row>
            <ProgressBar
                label={t('quota.title')}
                fraction={usedBytes / limitBytes}
                tone={usedBytes >= limitBytes ? 'bad' : 'accent'}
            />
        </Column>
    )
}

/** The figures at the top of Downloads, and anything that is wrong with storage. */
export const Summary = memo(function Summary() {
    const { t } = useTranslation()
    const core = useCore()
    const { showsTotalSpeed } = useSnapshot(core.settings.saved)
    const { lostRecords, isSavingBlocked } = useSnapshot(core.health)
    return (
        <Column style={styles.summary}>
            <Row isSpread gap={space.gutter} style={styles.figures}>
                {showsTotalSpeed ? <TotalSpeed /> : null}
                <QuotaUse />
            </Row>
            <AccessBanner />
            {isSavingBlocked ? (
                <Notice tone="bad" title={t('downloads.unsavedTitle')} text={t('downloads.unsavedText')} />
            ) : null}
            {lostRecords > 0 ? (
                <Notice
                    title={t('downloads.lostTitle', { count: lostRecords })}
                    text={t('downloads.lostText')}
                    onDismiss={core.dismissLostRecords}
                />
            ) : null}
        </Column>
    )
})

const styles = StyleSheet.create({
    summary: { paddingHorizontal: space.gutter, paddingBottom: space.inset },
    figures: { alignItems: 'flex-end' },
    speed: { width: '44%' },
    usage: { alignItems: 'flex-end', paddingBottom: space.rule },
    quota: { maxWidth: 240, paddingBottom: 6 },
    quotaText: { flexWrap: 'wrap', columnGap: space.gap },
})
