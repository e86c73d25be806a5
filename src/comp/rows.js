import { StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { Icon } from './icon.js'
import { Column, layout } from './layout.js'
import { Caption, Text } from './text.js'
import { Touchable } from './touchable.js'

function RowShell({ icon, iconTone, tone, title, detail, value, children, ...props }) {
    const Shell = props.onPress ? Touchable : View
    return (
        <Shell style={styles.row} {...props}>
            {icon ? <Icon name={icon} size={20} tone={iconTone ?? tone ?? 'dim'} /> : null}
            <Column gap={space.rule} style={value ? styles.titleBesideValue : layout.fill}>
                <Text tone={tone} lines={2}>
                    {title}
                </Text>
                {detail ? <Caption lines={4}>{detail}</Caption> : null}
            </Column>
            {value ? (
                <Text tone="dim" lines={1} ellipsizeMode="middle" style={styles.value}>
                    {value}
                </Text>
            ) : null}
            {children}
        </Shell>
    )
}

/** A line of a list or a menu. `mark` is the icon at its end, a chevron unless given. */
export function ItemRow({ mark = 'chevron-right', ...props }) {
    return (
        <RowShell {...props}>
            {mark && props.onPress ? (
                <Icon name={mark} size={20} tone={mark === 'chevron-right' ? 'dim' : 'accent'} />
            ) : null}
        </RowShell>
    )
}

export const checkboxIcon = (isChecked) => (isChecked ? 'checkbox-marked' : 'checkbox-blank-outline')

export function CheckRow({ value, onChange, ...props }) {
    return (
        <ItemRow
            role="checkbox"
            aria-checked={value}
            mark={checkboxIcon(value)}
            onPress={() => onChange(!value)}
            {...props}
        />
    )
}

export function SwitchMark({ isOn }) {
    return (
        <View style={[styles.switch, isOn && styles.switchOn]}>
            <View style={[layout.centered, styles.knob, isOn && styles.knobOn]}>
                {isOn ? <Icon name="check" size={14} tone="accent" /> : null}
            </View>
        </View>
    )
}

export function SwitchRow({ value, onChange, ...props }) {
    return (
        <RowShell role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
            <SwitchMark isOn={value} />
        </RowShell>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.inset,
        minHeight: space.touch,
        paddingVertical: space.gap,
        borderBottomWidth: 1,
        borderColor: color.raised,
    },
    titleBesideValue: { maxWidth: '60%' },
    value: { flex: 1, textAlign: 'right' },
    switch: { width: 44, padding: 3, borderRadius: space.radius, backgroundColor: color.track },
    switchOn: { backgroundColor: color.accent, alignItems: 'flex-end' },
    knob: { width: 20, height: 20, borderRadius: space.tight, backgroundColor: color.dim },
    knobOn: { backgroundColor: color.onAccent },
})
