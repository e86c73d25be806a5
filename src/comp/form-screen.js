import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { FormError, FormFields } from './form-fields.js'
import { Screen } from './screen.js'
import { useDialogs } from './use-dialogs.js'
import { useLeaveGuard } from './use-leave-guard.js'

/** An editor from field descriptions. `removal`, as `{ title, text, onSubmit }`, adds Delete with that question. */
export function FormScreen({ title, form, fields, onSave, removal, children }) {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const dialogs = useDialogs()
    const allowLeaving = useLeaveGuard(form.isChanged)

    async function leaveAfter(step) {
        if (await step) {
            allowLeaving()
            navigation.goBack()
        }
    }

    const remove = () => leaveAfter(dialogs.ask({ ...removal, submitTitle: t('common.delete'), kind: 'danger' }))
    const actions = [
        { title: t('common.save'), icon: 'check', kind: 'main', onPress: () => leaveAfter(form.submit(onSave)) },
        removal && { title: t('common.delete'), icon: 'trash-can-outline', onPress: remove },
    ]
    return (
        <Screen title={title} actions={actions}>
            <FormFields form={form} fields={fields} />
            <FormError form={form} />
            {children}
        </Screen>
    )
}
