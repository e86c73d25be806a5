import { StyleSheet, Text as NativeText } from 'react-native'
import { color, font, textSize } from '../theme.js'

export function Text({ size = 'body', tone = 'text', isStrong, isTabular, isCentered, lines, style, ...props }) {
    const textStyle = [
        styles.base,
        styles[size],
        toneStyles[tone],
        isStrong && styles.strong,
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
    ]
    return <NativeText numberOfLines={lines} maxFontSizeMultiplier={2} style={textStyle} {...props} />
}

export function Caption(props) {
    return <Text size="small" tone="dim" {...props} />
}

const styles = StyleSheet.create({
    ...textSize,
    base: { flexShrink: 1 },
    strong: { fontFamily: font.strong },
    tabular: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
})

const toneStyles = StyleSheet.create(Object.fromEntries(Object.keys(color).map((tone) => [tone, { color: color[tone] }])))
