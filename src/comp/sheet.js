import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { ActionBar } from './action-bar.js'
import { FormScrollView } from './form-scroll-view.js'
import { layout } from './layout.js'
import { Text } from './text.js'
import { useBackButton } from './use-back-button.js'

export function Sheet({ title, text, actions, onClose, scrolls = true, closesOutside = true, children }) {
    const { t } = useTranslation()
    useBackButton(onClose)
    return (
        <View style={styles.cover}>
            <Pressable
                role="button"
                aria-label={t('common.close')}
                disabled={!closesOutside}
                style={styles.outside}
                onPress={() => onClose()}
            />
            <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, !scrolls && styles.tall]}>
                <View style={styles.grip} />
                <Text size="title" role="heading" lines={2} style={[layout.gutters, layout.rigid]}>
                    {title}
                </Text>
                {scrolls ? (
                    <FormScrollView style={styles.scroll} contentContainerStyle={styles.content}>
                        {text ? <Text tone="dim">{text}</Text> : null}
                        {children}
                    </FormScrollView>
                ) : (
                    children
                )}
                {actions ? (
                    <View style={layout.gutters}>
                        <ActionBar actions={actions} />
                    </View>
                ) : null}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    cover: { flex: 1, backgroundColor: color.scrim },
    outside: { flexGrow: 1, minHeight: space.touch },
    sheet: {
        flexShrink: 1,
        gap: space.inset,
        paddingTop: space.gap,
        paddingBottom: space.gutter,
        backgroundColor: color.page,
        borderTopWidth: space.rule,
        borderColor: color.accentDark,
    },
    tall: { height: '80%' },
    grip: { alignSelf: 'center', width: 40, height: space.tight, borderRadius: space.rule, backgroundColor: color.track },
    scroll: { flexGrow: 0 },
    content: { gap: space.inset, paddingHorizontal: space.gutter },
})
