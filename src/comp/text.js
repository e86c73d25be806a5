import { Text as NativeText } from 'react-native'
import { color, font, textSize } from '../theme.js'

export function Text({ size = 'body', tone = 'text', isStrong, isTabular, isCentered, lines, style, ...props }) {
    const look = [
        textSize[size],
        { color: color[tone], flexShrink: 1 },
        isStrong && { fontFamily: font.strong },
        isTabular && { fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
    ]
    return <NativeText numberOfLines={lines} maxFontSizeMultiplier={2} style={[look, style]} {...props} />
}

export function Caption(props) {
    return <Text size="small" tone="dim" {...props} />
}
