import { Choice } from './choice.js'
import { Field, Input } from './field.js'
import { ScrollToError } from './form-scroll-view.js'
import { Hint } from './notice.js'
import { SwitchRow } from './rows.js'
import { SteppedSlider } from './stepped-slider.js'
import { Text } from './text.js'

function TextField({ label, hint, error, ...props }) {
    return (
        <Field label={label} hint={hint} error={error}>
            <Input label={label} hasError={Boolean(error)} {...props} />
        </Field>
    )
}

export function ChoiceField({ label, aside, hint, error, ...props }) {
    return (
        <Field label={label} aside={aside} hint={hint} error={error}>
            <Choice label={label} {...props} />
        </Field>
    )
}

export function SliderField({ label, hint, error, unit = '', ...props }) {
    return (
        <Field label={label} aside={<Text isStrong isTabular>{`${props.value}${unit}`}</Text>} hint={hint} error={error}>
            <SteppedSlider label={label} {...props} />
        </Field>
    )
}

function SwitchField({ label, hint, value, icon, onChange }) {
    return <SwitchRow title={label} detail={hint} icon={icon} value={value} onChange={onChange} />
}

const CONTROLS = { text: TextField, choice: ChoiceField, slider: SliderField, switch: SwitchField }

/** Draws fields from descriptions: `{ name, label, control }`, where `control` names one of the above or is a component. */
export function FormFields({ form, fields }) {
    return fields.filter(Boolean).map(({ name, control = 'text', ...props }) => {
        const Control = CONTROLS[control] ?? control
        return (
            <ScrollToError key={name} form={form} fieldName={name}>
                <Control
                    value={form.values[name]}
                    error={form.errorOf(name)}
                    onChange={(value) => form.set({ [name]: value })}
                    {...props}
                />
            </ScrollToError>
        )
    })
}

export function FormError({ form }) {
    return form.errorOf('form') ? (
        <ScrollToError form={form} fieldName="form">
            <Hint tone="bad">{form.errorOf('form')}</Hint>
        </ScrollToError>
    ) : null
}
