import { StyleSheet } from 'react-native'
import { color, space } from '../theme.js'
import { Icon } from './icon.js'
import { layout, Row } from './layout.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const KINDS = {
    main: { ground: color.accent, tone: 'onAccent' },
    plain: { ground: color.raised, tone: 'text' },
    danger: { ground: color.bad, tone: 'onAccent' },
    quiet: { ground: 'transparent', tone: 'accent' },
}

export function Button({ title, icon, kind = 'plain', style, onPress, ...props }) {
    const { ground, tone } = KINDS[kind]
    return (
        <Touchable
            style={[layout.centered, styles.button, { backgroundColor: ground }, style]}
            onPress={() => onPress()}
            {...props}
        >
            {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
            <Text isStrong isCentered tone={tone}>
                {title}
            </Text>
        </Touchable>
    )
}

/** Buttons side by side, from descriptions. Falsy entries are left out. */
export function Buttons({ items }) {
    return (
        <Row style={styles.buttons}>
            {items.filter(Boolean).map((item) => (
                <Button key={item.title} style={layout.fill} {...item} />
            ))}
        </Row>
    )
}

export function IconButton({ icon, tone, onPress, children, ...props }) {
    return (
        <Touchable style={[layout.centered, styles.iconButton]} onPress={() => onPress()} {...props}>
            {icon ? <Icon name={icon} size={24} tone={tone} /> : null}
            {children}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        gap: space.gap,
        minHeight: space.touch,
        minWidth: space.touch,
        padding: space.gap,
        paddingHorizontal: space.inset,
        borderRadius: space.radius,
    },
    buttons: { alignItems: 'stretch' },
    iconButton: { width: space.touch, height: space.touch },
})
