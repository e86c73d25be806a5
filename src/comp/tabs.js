import { ScrollView, StyleSheet } from 'react-native'
import { color, space } from '../theme.js'
import { layout } from './layout.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

/** Folder tabs, each `{ value, title, count, countTone }`. They scroll when they do not fit. */
export function Tabs({ tabs, value, onChange }) {
    return (
        <ScrollView
            horizontal
            role="tablist"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tabs}
        >
            {tabs.map((tab) => {
                const isOpen = tab.value === value
                return (
                    <Touchable
                        key={tab.value}
                        role="tab"
                        aria-selected={isOpen}
                        style={[layout.centered, styles.tab, isOpen && styles.open]}
                        onPress={() => onChange(tab.value)}
                    >
                        <Text isStrong tone={isOpen ? 'text' : 'dim'} lines={1} style={styles.title}>
                            {tab.title}
                            {tab.count > 0 ? (
                                <Text
                                    isStrong
                                    isTabular
                                    tone={tab.countTone ?? 'accent'}
                                    style={styles.title}
                                >{` ${tab.count}`}</Text>
                            ) : null}
                        </Text>
                    </Touchable>
                )
            })}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    tabs: { flexGrow: 1, paddingHorizontal: space.gap },
    tab: {
        flexGrow: 1,
        minHeight: space.touch,
        minWidth: space.touch,
        paddingHorizontal: space.tight,
        borderTopWidth: space.rule,
        borderColor: 'transparent',
        borderTopLeftRadius: space.radius,
        borderTopRightRadius: space.radius,
    },
    open: { backgroundColor: color.panel, borderColor: color.accent },
    title: { fontSize: 14 },
})
