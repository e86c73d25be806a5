import { StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { clamp } from '../util/list.js'

/** Without a `label` it is decoration, for places where the text beside it gives the figures. */
export function ProgressBar({ fraction, tone = 'accent', height = 8, label, style }) {
    const percent = clamp(fraction ?? 0, 0, 1) * 100
    const meaning = label && {
        role: 'progressbar',
        accessible: true,
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(percent),
    }
    return (
        <View {...meaning} style={[styles.track, style]}>
            <View style={{ height, width: `${percent}%`, backgroundColor: color[tone] }} />
        </View>
    )
}

const styles = StyleSheet.create({
    track: { borderRadius: space.radius, backgroundColor: color.track, overflow: 'hidden' },
})
