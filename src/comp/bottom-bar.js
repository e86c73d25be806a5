import { StyleSheet } from 'react-native'
import { color, space } from '../theme.js'
import { Icon } from './icon.js'
import { layout, Row } from './layout.js'
import { Caption } from './text.js'
import { Touchable } from './touchable.js'

export function BottomBar({ items, value, onChange }) {
    return (
        <Row role="tablist" gap={0} style={styles.bar}>
            {items.map((item) => {
                const tone = item.value === value ? 'accent' : 'dim'
                return (
                    <Touchable
                        key={item.value}
                        role="tab"
                        aria-selected={item.value === value}
                        style={[layout.centered, styles.item]}
                        onPress={() => onChange(item.value)}
                    >
                        <Icon name={item.icon} size={24} tone={tone} />
                        <Caption
                            tone={tone}
                            isStrong={item.value === value}
                            lines={1}
                            maxFontSizeMultiplier={1}
                            style={styles.title}
                        >
                            {item.title}
                        </Caption>
                    </Touchable>
                )
            })}
        </Row>
    )
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: space.rule, borderColor: color.accentDark, backgroundColor: color.page },
    item: { flex: 1, minHeight: 62, gap: space.rule },
    // Keeps "Downloads" within a fifth of a screen 320 wide.
    title: { letterSpacing: -0.3 },
})
