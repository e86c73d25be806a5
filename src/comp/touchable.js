import { Pressable, StyleSheet } from 'react-native'
import { color } from '../theme.js'

export function Touchable({ role = 'button', label, isDisabled, ignoresPresses, style, ...props }) {
    const getStyle = ({ pressed }) => [styles.base, style, pressed && styles.pressed, isDisabled && styles.disabled]
    return <Pressable role={role} aria-label={label} disabled={isDisabled || ignoresPresses} style={getStyle} {...props} />
}

const styles = StyleSheet.create({
    base: { outlineColor: color.focus },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
})
