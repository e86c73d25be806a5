import { StyleSheet } from 'react-native'
import { color, space } from '../theme.js'
import { Icon } from './icon.js'
import { Row } from './layout.js'
import { Text } from './text.js'

export function Chip({ title, dotColor }) {
    return (
        <Row gap={space.tight} style={styles.chip}>
            <Icon name="circle" size={9} tone={dotColor} />
            <Text size="small" lines={1}>
                {title}
            </Text>
        </Row>
    )
}

const styles = StyleSheet.create({
    chip: {
        maxWidth: 96,
        paddingHorizontal: 6,
        paddingVertical: space.rule,
        borderRadius: space.radius,
        backgroundColor: color.raised,
    },
})
