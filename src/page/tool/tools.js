import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '../../comp/icon.js'
import { Column, layout } from '../../comp/layout.js'
import { PlaceHeader, Scroll } from '../../comp/screen.js'
import { Caption, Text } from '../../comp/text.js'
import { Touchable } from '../../comp/touchable.js'
import { routes } from '../../routes.js'
import { space } from '../../theme.js'
import { useGo } from '../shared/use-go.js'

const TOOLS = [
    { strings: 'fileJoiner', icon: 'file-multiple-outline', route: routes.fileJoiner },
    { strings: 'rangeJoiner', icon: 'puzzle-outline', route: routes.rangeJoiner },
    { strings: 'hashChecker', icon: 'shield-check-outline', route: routes.hashChecker },
    { strings: 'box', icon: 'lock-outline', route: routes.privateBox },
]

export function ToolsPage() {
    const { t } = useTranslation()
    const go = useGo()
    return (
        <>
            <PlaceHeader title={t('tools.title')} />
            <Scroll>
                {TOOLS.map(({ strings, icon, route }) => (
                    <Touchable key={route} style={[layout.card, styles.tool]} onPress={() => go.to(route, {})}>
                        <Icon name={icon} size={28} tone="accent" />
                        <Column gap={space.rule} style={layout.fill}>
                            <Text isStrong>{t(`${strings}.title`)}</Text>
                            <Caption>{t(`${strings}.summary`)}</Caption>
                        </Column>
                        <Icon name="chevron-right" tone="dim" />
                    </Touchable>
                ))}
            </Scroll>
        </>
    )
}

const styles = StyleSheet.create({
    tool: { flexDirection: 'row', alignItems: 'center', gap: space.gutter, padding: space.gutter, minHeight: 80 },
})
