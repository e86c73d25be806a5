import { StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'

export const layout = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    rigid: { flexShrink: 0 },
    padded: { padding: space.gutter },
    gutters: { paddingHorizontal: space.gutter },
    centered: { alignItems: 'center', justifyContent: 'center' },
    card: { backgroundColor: color.panel, borderRadius: space.radius, padding: space.inset },
})

export function Row({ gap = space.gap, isSpread, style, ...props }) {
    return <View style={[layout.row, isSpread && layout.spread, { gap }, style]} {...props} />
}

export function Column({ gap = space.gap, style, ...props }) {
    return <View style={[{ gap }, style]} {...props} />
}

export function Card({ style, ...props }) {
    return <Column style={[layout.card, style]} {...props} />
}
