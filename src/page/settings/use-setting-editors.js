import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../comp/use-dialogs.js'
import { UNIT_BYTES } from '../../input/number.js'
import { PERIODS } from '../../quota/period.js'
import { useCore } from '../shared/use-core.js'

/** A saved size as a number and a unit: the larger unit, unless that would take more than two decimals. */
function toAmount(bytes, [small, large]) {
    const unit = bytes !== null && (bytes < UNIT_BYTES[large] || bytes % (UNIT_BYTES[large] / 100) !== 0) ? small : large
    return { amount: bytes === null ? '' : String(Number((bytes / UNIT_BYTES[unit]).toFixed(2))), unit }
}

export function useSettingEditors() {
    const { t } = useTranslation()
    const { quota, settings } = useCore()
    const dialogs = useDialogs()

    const amountFields = (units, suffix = '') => [
        { name: 'amount', label: t('settings.amount'), placeholder: t('settings.noLimit'), inputMode: 'decimal' },
        {
            name: 'unit',
            control: 'choice',
            label: t('settings.unit'),
            options: units.map((value) => ({ value, title: value + suffix })),
        },
    ]

    return {
        editQuota: () =>
            dialogs.ask({
                title: t('quota.title'),
                text: t('quota.text'),
                fields: [
                    ...amountFields(['MB', 'GB']),
                    {
                        name: 'period',
                        control: 'choice',
                        label: t('quota.period'),
                        options: PERIODS.map((value) => ({ value, title: t(`quota.periods.${value}`) })),
                    },
                ],
                initial: { ...toAmount(quota.saved.limitBytes, ['MB', 'GB']), period: quota.saved.period },
                onSubmit(values) {
                    quota.setLimit(values)
                    quota.setPeriod(values.period)
                },
            }),

        editSpeedLimit: () =>
            dialogs.ask({
                title: t('settings.speedLimit'),
                text: t('settings.speedLimitText'),
                fields: amountFields(['kB', 'MB'], '/s'),
                initial: toAmount(settings.saved.speedLimit, ['kB', 'MB']),
                onSubmit: (values) => settings.set('speedLimit', values),
            }),

        editSearchAddress: (text = t('settings.searchText')) =>
            dialogs.ask({
                title: t('settings.searchAddress'),
                text,
                fields: [
                    {
                        name: 'address',
                        label: t('browser.address'),
                        hint: t('settings.searchHint'),
                        placeholder: 'https://search.example/?q=%s',
                        inputMode: 'url',
                    },
                ],
                initial: { address: settings.saved.searchAddress ?? '' },
                onSubmit: ({ address }) => settings.set('searchAddress', address),
            }),
    }
}
