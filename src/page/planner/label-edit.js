import { useTranslation } from 'react-i18next'
import { IconButton } from '../../comp/button.js'
import { Field } from '../../comp/field.js'
import { FormScreen } from '../../comp/form-screen.js'
import { Icon } from '../../comp/icon.js'
import { Row } from '../../comp/layout.js'
import { useForm } from '../../comp/use-form.js'
import { LABEL_COLORS } from '../../label/label-actions.js'
import { nameField } from '../shared/grouping-rows.js'
import { useCore } from '../shared/use-core.js'

function ColorField({ value, onChange }) {
    const { t } = useTranslation()
    return (
        <Field label={t('labels.color')}>
            <Row role="radiogroup" aria-label={t('labels.color')} isSpread gap={0}>
                {Object.entries(LABEL_COLORS).map(([name, color]) => (
                    <IconButton
                        key={name}
                        role="radio"
                        aria-checked={color === value}
                        label={t(`labels.colors.${name}`)}
                        onPress={() => onChange(color)}
                    >
                        <Icon name={color === value ? 'checkbox-marked' : 'checkbox-blank'} size={44} tone={color} />
                    </IconButton>
                ))}
            </Row>
        </Field>
    )
}

export function LabelEditPage({ route }) {
    const { t } = useTranslation()
    const { label } = useCore()
    const { id } = route.params
    const form = useForm({ name: '', color: label.suggestColor(), ...label.get(id) })
    return (
        <FormScreen
            title={id ? t('labels.edit') : t('labels.new')}
            form={form}
            fields={[nameField({ autoFocus: !id }), { name: 'color', control: ColorField }]}
            onSave={label.save}
            removal={
                id && { title: t('labels.deleteTitle'), text: t('labels.deleteText'), onSubmit: () => label.remove(id) }
            }
        />
    )
}
