import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '../theme.js'
import { ActionBar } from './action-bar.js'
import { IconButton } from './button.js'
import { FormScrollView } from './form-scroll-view.js'
import { layout, Row } from './layout.js'
import { Text } from './text.js'

/** The top of one of the five places. */
export function PlaceHeader({ title, children }) {
    return (
        <Row gap={0} style={[styles.header, styles.placeHeader]}>
            <Text size="display" role="heading" lines={1} style={layout.fill}>
                {title}
            </Text>
            {children}
        </Row>
    )
}

export function Header({ title, backIcon = 'arrow-left', backLabel, onBack, children }) {
    return (
        <Row gap={space.tight} style={styles.header}>
            <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
            <Text size="title" role="heading" lines={1} style={layout.fill}>
                {title}
            </Text>
            {children}
        </Row>
    )
}

export function Scroll({ children }) {
    return (
        <FormScrollView style={layout.fill} contentContainerStyle={styles.content}>
            {children}
        </FormScrollView>
    )
}

export function Section({ title, end, children }) {
    return (
        <View>
            <Row isSpread style={styles.section}>
                <Text size="small" tone="accent" isStrong role="heading" aria-level={2}>
                    {title}
                </Text>
                {end}
            </Row>
            {children}
        </View>
    )
}

/** A screen that opens over the places: a way back, its content, and its `actions` as buttons along the bottom. */
export function Screen({ title, headerEnd, actions = [], scrolls = true, children }) {
    const { t } = useTranslation()
    const navigation = useNavigation()
    return (
        <View style={layout.fill}>
            <Header title={title} backLabel={t('common.back')} onBack={navigation.goBack}>
                {headerEnd}
            </Header>
            {scrolls ? <Scroll>{children}</Scroll> : <View style={layout.fill}>{children}</View>}
            {actions.some(Boolean) ? (
                <View style={styles.footer}>
                    <ActionBar actions={actions} />
                </View>
            ) : null}
        </View>
    )
}

const styles = StyleSheet.create({
    header: { minHeight: 60, paddingHorizontal: space.tight },
    placeHeader: { paddingLeft: space.gutter },
    content: { flexGrow: 1, gap: space.inset, padding: space.gutter, paddingTop: space.tight },
    section: { minHeight: 28 },
    footer: { paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: space.inset },
})
