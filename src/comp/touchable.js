import { Pressable } from 'react-native'
import { color } from '../theme.js'

export function Touchable({ role = 'button', label, isDisabled, style, ...props }) {
    const look = ({ pressed }) => [style, { outlineColor: color.focus, opacity: isDisabled ? 0.4 : pressed ? 0.6 : 1 }]
    return <Pressable role={role} aria-label={label} disabled={isDisabled} style={look} {...props} />
}
