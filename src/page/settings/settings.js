import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { SliderField } from '../../comp/form-fields.js'
import { ItemRow, SwitchRow } from '../../comp/rows.js'
import { PlaceHeader, Scroll, Section } from '../../comp/screen.js'
import { BATTERY_THRESHOLD, THREADS } from '../../constant.js'
import { formatShare } from '../../locale/format.js'
import { formatBytes, formatSpeed } from '../../locale/size.js'
import { APP_FOLDER } from '../../storage/places.js'
import { hostOf } from '../../util/url.js'
import { AccessBanner, FolderRow } from '../shared/folders.js'
import { useCore } from '../shared/use-core.js'
import { useSettingEditors } from './use-setting-editors.js'

function QuotaRow({ onPress }) {
    const { t } = useTranslation()
    const { limitBytes, usedBytes, period } = useSnapshot(useCore().quota.saved)
    return (
        <ItemRow
            icon="chart-donut"
            title={t('quota.title')}
            detail={`${t(`quota.current.${period}`)}: ${formatShare(usedBytes, limitBytes)}`}
            value={limitBytes === null ? t('settings.noLimit') : t(`quota.per.${period}`, { size: formatBytes(limitBytes) })}
            onPress={onPress}
        />
    )
}

function BackgroundRows() {
    const { t } = useTranslation()
    const { background, device } = useCore()
    const { canWakeExactly } = useSnapshot(background.state)
    if (device.platform === 'ios') {
        return <ItemRow icon="information-outline" title={t('settings.iosTitle')} detail={t('settings.iosBackground')} />
    }
    return (
        <>
            <ItemRow
                icon="battery-heart-variant"
                title={t('settings.batteryPage')}
                detail={t('settings.batteryPageHint')}
                mark="open-in-new"
                onPress={() => device.background.openBatterySettings()}
            />
            <ItemRow
                icon="alarm"
                title={t('settings.alarms')}
                detail={canWakeExactly ? t('settings.alarmsOn') : t('settings.alarmsOff')}
                mark="open-in-new"
                onPress={() => device.background.openAlarmSettings()}
            />
        </>
    )
}

export function SettingsPage() {
    const { t } = useTranslation()
    const { settings, storage } = useCore()
    const saved = useSnapshot(settings.saved, { sync: true })
    const editors = useSettingEditors()
    const bind = (name) => ({ value: saved[name], onChange: (value) => settings.set(name, value) })

    return (
        <>
            <PlaceHeader title={t('settings.title')} />
            <Scroll>
                <AccessBanner />
                <Section title={t('settings.newDownloads')}>
                    <FolderRow
                        label={t('settings.defaultFolder')}
                        value={saved.defaultFolder ?? APP_FOLDER}
                        onChange={storage.settleDefaultFolder}
                    />
                </Section>
                <SliderField
                    label={t('settings.defaultThreads')}
                    min={THREADS.min}
                    max={THREADS.max}
                    {...bind('defaultThreads')}
                />
                <Section title={t('settings.limits')}>
                    <SwitchRow
                        icon="wifi"
                        title={t('settings.wifiOnly')}
                        detail={t('settings.wifiOnlyHint')}
                        {...bind('wifiOnly')}
                    />
                    <QuotaRow onPress={editors.editQuota} />
                    <ItemRow
                        icon="speedometer"
                        title={t('settings.speedLimit')}
                        value={saved.speedLimit ? formatSpeed(saved.speedLimit) : t('settings.noLimit')}
                        onPress={editors.editSpeedLimit}
                    />
                </Section>
                <SliderField
                    label={t('settings.batteryThreshold')}
                    hint={t('settings.batteryHint')}
                    unit="%"
                    min={BATTERY_THRESHOLD.min}
                    max={BATTERY_THRESHOLD.max}
                    {...bind('batteryThreshold')}
                />
                <Section title={t('settings.background')}>
                    <BackgroundRows />
                </Section>
                <Section title={t('settings.app')}>
                    <SwitchRow icon="gauge" title={t('settings.showsTotalSpeed')} {...bind('showsTotalSpeed')} />
                    <ItemRow
                        icon="magnify"
                        title={t('settings.searchAddress')}
                        value={saved.searchAddress ? hostOf(saved.searchAddress) : t('common.none')}
                        onPress={() => editors.editSearchAddress()}
                    />
                    <SwitchRow
                        icon="chart-box-outline"
                        title={t('settings.analytics')}
                        detail={t('settings.analyticsHint')}
                        {...bind('analyticsOptIn')}
                    />
                </Section>
            </Scroll>
        </>
    )
}
