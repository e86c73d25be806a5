import { ScrollView, StyleSheet } from 'react-native'
import { space } from '../theme.js'
import { Button } from './button.js'
import { Icon } from './icon.js'
import { layout, Row } from './layout.js'
import { Text } from './text.js'

export function EmptyState({ icon, title, text, actions = [] }) {
    return (
        <ScrollView contentContainerStyle={[layout.centered, styles.empty]} keyboardShouldPersistTaps="handled">
            <Icon name={icon} size={48} tone="accent" />
            <Text size="title" isCentered>
                {title}
            </Text>
            <Text tone="dim" isCentered>
                {text}
            </Text>
            <Row style={styles.actions}>
                {actions.map((action, index) => (
                    <Button key={action.title} kind={index === 0 ? 'main' : 'plain'} {...action} />
                ))}
            </Row>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, gap: space.gap, padding: 1.5 * space.gutter, paddingBottom: 2 * space.touch },
    actions: { flexWrap: 'wrap', justifyContent: 'center', marginTop: space.gap },
})
