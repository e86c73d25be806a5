import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '../../comp/icon.js'
import { Column, layout } from '../../comp/layout.js'
import { PinDots, PinPad } from '../../comp/pin-pad.js'
import { Screen } from '../../comp/screen.js'
import { Caption, Text } from '../../comp/text.js'
import { useForm } from '../../comp/use-form.js'
import { PIN_DIGITS } from '../../constant.js'

/** Asks for a PIN and gives it to `onSubmit`. While `lockout` has a message, nothing can be entered. */
export function PinScreen({ prompt, hint, lockout, submitTitle, onSubmit, corner, headerEnd }) {
    const { t } = useTranslation()
    const form = useForm({ pin: '' })
    const { pin } = form.values
    const error = lockout ?? form.errorOf('pin')

    function submit() {
        form.set({ pin: '' })
        return form.submit(() => onSubmit(pin), 'pin')
    }

    return (
        <Screen
            title={t('box.title')}
            headerEnd={headerEnd}
            actions={[{ title: submitTitle, kind: 'main', isDisabled: pin.length < PIN_DIGITS.min, onPress: submit }]}
        >
            <Column style={[layout.centered, styles.prompt]}>
                <Icon name="lock" size={52} tone="accent" />
                <Text size="title" isCentered>
                    {prompt}
                </Text>
                <PinDots count={pin.length} />
                <Caption
                    role="alert"
                    aria-live="polite"
                    tone={error ? 'bad' : 'dim'}
                    isCentered
                    isTabular
                    style={styles.message}
                >
                    {error || hint}
                </Caption>
            </Column>
            <PinPad
                isDisabled={Boolean(lockout)}
                corner={corner && { ...corner, onPress: () => form.submit(corner.onPress, 'pin') }}
                onDigit={(digit) => form.set({ pin: (pin + digit).slice(0, PIN_DIGITS.max) })}
                onErase={() => form.set({ pin: pin.slice(0, -1) })}
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    prompt: { flexGrow: 1 },
    message: { minHeight: 32 },
})
