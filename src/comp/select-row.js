import { Field } from './field.js'
import { ItemRow } from './rows.js'
import { useDialogs } from './use-dialogs.js'

/** A choice among too many options to show as buttons. */
export function SelectRow({ icon, placeholder, error, ...choice }) {
    const dialogs = useDialogs()
    const chosen = choice.options.find(({ value }) => value === choice.value)
    return (
        <Field error={error}>
            <ItemRow
                icon={icon}
                title={choice.label}
                value={chosen?.title ?? placeholder}
                onPress={() => dialogs.select(choice)}
            />
        </Field>
    )
}
