import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { Icon } from './icon.js'
import { Column, layout, Row } from './layout.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

export function PinDots({ count }) {
    const { t } = useTranslation()
    return (
        <Row accessible role="img" aria-label={t('box.digits', { count })} gap={space.inset} style={styles.dots}>
            {Array.from({ length: count }, (_, index) => (
                <Icon key={index} name="circle" size={20} tone="accent" />
            ))}
        </Row>
    )
}

/** `corner`, as `{ icon, label, onPress }`, is the key left of the zero. */
export function PinPad({ onDigit, onErase, corner, isDisabled }) {
    const { t } = useTranslation()
    const digits = (text) => [...text].map((digit) => ({ digit, onPress: () => onDigit(digit) }))
    const erase = { icon: 'backspace-outline', label: t('box.eraseDigit'), onPress: onErase }
    const rows = [digits('123'), digits('456'), digits('789'), [corner, ...digits('0'), erase]]

    const renderKey = (key, index) =>
        key ? (
            <Touchable
                key={index}
                label={key.label}
                isDisabled={isDisabled}
                style={[layout.fill, layout.centered, styles.key]}
                onPress={key.onPress}
            >
                {key.icon ? (
                    <Icon name={key.icon} size={26} tone={key === corner ? 'accent' : 'text'} />
                ) : (
                    <Text size="display" isStrong>
                        {key.digit}
                    </Text>
                )}
            </Touchable>
        ) : (
            <View key={index} style={layout.fill} />
        )

    return (
        <Column gap={6}>
            {rows.map((keys, index) => (
                <Row key={index} gap={6}>
                    {keys.map(renderKey)}
                </Row>
            ))}
        </Column>
    )
}

const styles = StyleSheet.create({
    dots: { height: 24 },
    key: { minHeight: 64, borderRadius: space.radius, backgroundColor: color.panel },
})
