import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { color } from '../theme.js'
import { FormError, FormFields } from './form-fields.js'
import { ProgressBar } from './progress-bar.js'
import { ItemRow } from './rows.js'
import { Sheet } from './sheet.js'
import { Text } from './text.js'
import { useForm } from './use-form.js'

/** Closes with the item that was pressed. Items with `isChosen` are options of one choice. */
export function MenuSheet({ title, text, items, close }) {
    return (
        <Sheet title={title} text={text} onClose={close}>
            <View>
                {items.filter(Boolean).map((item, index) => (
                    <ItemRow
                        key={index}
                        title={item.title}
                        detail={item.detail}
                        icon={item.icon}
                        iconTone={item.iconTone}
                        tone={item.tone}
                        mark={item.isChosen ? 'check' : null}
                        {...('isChosen' in item && { role: 'radio', 'aria-checked': item.isChosen })}
                        onPress={() => close(item)}
                    />
                ))}
            </View>
        </Sheet>
    )
}

/** A question, with any fields. It closes with their values once `onSubmit` has accepted them. */
export function FormSheet({
    title,
    text,
    fields = [],
    initial = {},
    submitTitle,
    cancelTitle,
    kind = 'main',
    onSubmit,
    close,
}) {
    const { t } = useTranslation()
    const form = useForm(initial)
    const shown = (typeof fields === 'function' ? fields(form.values) : fields).filter(Boolean)
    const typed = shown.filter(({ control }) => !control)
    const submit = async () => (await form.submit(onSubmit, typed.at(-1)?.name)) && close(form.values)
    const withEnter = (field) => (typed.includes(field) && !field.lines ? { onSubmitEditing: submit, ...field } : field)
    const actions = [
        { title: cancelTitle ?? t('common.cancel'), onPress: close },
        { title: submitTitle ?? t('common.save'), kind, onPress: submit },
    ]
    return (
        <Sheet title={title} text={text} actions={actions} onClose={close}>
            <FormFields form={form} fields={shown.map(withEnter)} />
            <FormError form={form} />
        </Sheet>
    )
}

const JOB_REFRESH_MS = 200

export function JobSheet({ title, readFraction, onCancel }) {
    const { t } = useTranslation()
    const [fraction, setFraction] = useState(readFraction)
    useEffect(() => {
        const timer = setInterval(() => setFraction(readFraction()), JOB_REFRESH_MS)
        return () => clearInterval(timer)
    }, [readFraction])
    return (
        <Sheet
            title={title}
            closesOutside={false}
            actions={[{ title: t('common.cancel'), onPress: onCancel }]}
            onClose={onCancel}
        >
            {fraction === null ? (
                <ActivityIndicator aria-label={title} size="large" color={color.accent} />
            ) : (
                <>
                    <Text size="display" tone="accent" isTabular>{`${Math.floor(fraction * 100)}%`}</Text>
                    <ProgressBar label={title} fraction={fraction} height={12} />
                </>
            )}
        </Sheet>
    )
}
