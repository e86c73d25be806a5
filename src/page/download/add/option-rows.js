import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Field } from '../../../comp/field.js'
import { FormFields } from '../../../comp/form-fields.js'
import { ItemRow } from '../../../comp/rows.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { checkRequestDetails, lacksRangeSupport } from '../../../download/draft.js'
import { parseHash } from '../../../input/hash.js'
import { parsePortion } from '../../../input/portion.js'
import { formatPortion } from '../../../locale/format.js'
import { FolderRow } from '../../shared/folders.js'
import { LabelRow, QueueRow } from '../../shared/grouping-rows.js'
import { hashQuestion, NO_REQUEST_DETAILS, requestFields } from '../request-fields.js'

export const GROUPING_FIELDS = [
    { name: 'folder', control: FolderRow },
    { name: 'queueId', control: QueueRow },
    { name: 'labelId', control: LabelRow },
]

function PortionRow({ form, file }) {
    const { t } = useTranslation()
    const dialogs = useDialogs()
    const portion = form.values.portion && parsePortion(form.values.portion)
    const isOff = lacksRangeSupport(file)

    function fields({ unit }) {
        const isPercent = unit === 'percent'
        const inputMode = isPercent ? 'decimal' : 'text'
        return [
            {
                name: 'unit',
                control: 'choice',
                label: t('portion.unit'),
                options: ['percent', 'bytes'].map((value) => ({ value, title: t(`portion.${value}`) })),
            },
            { name: 'from', label: t('portion.from'), placeholder: '0', inputMode },
            {
                name: 'to',
                label: t('portion.to'),
                placeholder: isPercent ? '100' : t('portion.lastByte'),
                hint: isPercent ? null : t('portion.bytesHint'),
                inputMode,
            },
        ]
    }
    const edit = () =>
        dialogs.ask({
            title: t('portion.title'),
            text: t('portion.text'),
            fields,
            initial: form.values.portion ?? { unit: 'percent', from: '', to: '' },
            onSubmit: (typed) => form.set({ portion: parsePortion(typed, file?.totalBytes) && typed }),
        })

    const value = portion ? formatPortion(portion) : isOff ? t('portion.off') : t('portion.whole')
    return (
        <Field error={form.errorOf('portion')}>
            <ItemRow
                icon="content-cut"
                title={t('portion.title')}
                value={value}
                onPress={isOff && !portion ? undefined : edit}
            />
        </Field>
    )
}

/** The choices that most downloads leave alone, a row each. */
export function OptionRows({ form, file }) {
    const { t } = useTranslation()
    const dialogs = useDialogs()
    const expected = parseHash(form.values.expectedHash)
    const details = Object.fromEntries(Object.keys(NO_REQUEST_DETAILS).map((name) => [name, form.values[name] ?? '']))
    const detailsSummary = form.values.usesBrowserCookies
        ? t('request.fromBrowser')
        : Object.values(details).some(Boolean)
          ? t('request.set')
          : t('common.none')

    const edit = async (question) => form.set((await dialogs.ask(question)) ?? {})
    const editHash = () =>
        edit({ ...hashQuestion(form.values.expectedHash), onSubmit: ({ expectedHash }) => parseHash(expectedHash) })
    const editDetails = () =>
        edit({
            title: t('request.title'),
            text: t('request.text'),
            fields: requestFields(),
            initial: details,
            onSubmit: checkRequestDetails,
        })

    return (
        <View>
            <FormFields form={form} fields={[...GROUPING_FIELDS, { name: 'portion', control: PortionRow, form, file }]} />
            <ItemRow
                icon="shield-check-outline"
                title={t('hash.expected')}
                detail={expected && form.values.portion && t('portion.hashHint')}
                value={expected ? `${t(`hash.${expected.algorithm}`)} ${expected.hash}` : t('common.none')}
                onPress={editHash}
            />
            <ItemRow icon="key-outline" title={t('request.title')} value={detailsSummary} onPress={editDetails} />
        </View>
    )
}
