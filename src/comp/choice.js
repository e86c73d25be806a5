import { StyleSheet } from 'react-native'
import { space } from '../theme.js'
import { Button } from './button.js'
import { Row } from './layout.js'

/** Every option, `{ value, title }`, as a visible button. */
export function Choice({ label, options, value, onChange }) {
    const longest = Math.max(...options.map(({ title }) => title.length))
    return (
        <Row role="radiogroup" aria-label={label} gap={space.tight} style={styles.choice}>
            {options.map((option) => (
                <Button
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    title={option.title}
                    kind={option.value === value ? 'main' : 'plain'}
                    style={[styles.option, { flexBasis: longest > 2 ? 84 : space.touch }]}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    )
}

const styles = StyleSheet.create({
    choice: { alignItems: 'stretch', flexWrap: 'wrap' },
    // The maximum width keeps a lone option from looking like the screen's main button.
    option: { flexGrow: 1, maxWidth: '50%', paddingHorizontal: space.tight },
})
