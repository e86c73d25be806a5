import { useTranslation } from 'react-i18next'
import { color, space } from '../theme.js'
import { Button, IconButton } from './button.js'
import { Icon } from './icon.js'
import { Card, Column, layout, Row } from './layout.js'
import { Caption, Text } from './text.js'

const ICONS = { good: 'check-circle', bad: 'alert-circle', accent: 'alert', dim: 'information-outline' }

/** One line beside a field. */
export function Hint({ tone = 'dim', children }) {
    return (
        <Row
            gap={space.tight}
            role={tone === 'bad' ? 'alert' : undefined}
            aria-live="polite"
            style={{ alignItems: 'flex-start' }}
        >
            <Icon name={ICONS[tone]} size={15} tone={tone} />
            <Caption tone={tone}>{children}</Caption>
        </Row>
    )
}

export function Notice({ tone = 'accent', title, text, actions = [], onDismiss }) {
    const { t } = useTranslation()
    return (
        <Card role={tone === 'bad' ? 'alert' : undefined} style={{ borderLeftWidth: space.rule, borderColor: color[tone] }}>
            <Row style={{ alignItems: 'flex-start' }}>
                <Icon name={ICONS[tone]} size={20} tone={tone} />
                <Column gap={space.rule} style={layout.fill}>
                    <Text isStrong tone={tone === 'bad' || tone === 'good' ? tone : 'text'}>
                        {title}
                    </Text>
                    {text ? <Caption>{text}</Caption> : null}
                </Column>
                {onDismiss ? <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} /> : null}
            </Row>
            {actions.some(Boolean) ? (
                <Row style={{ flexWrap: 'wrap' }}>
                    {actions.filter(Boolean).map((action) => (
                        <Button key={action.title} style={{ flexGrow: 1, maxWidth: '100%' }} {...action} />
                    ))}
                </Row>
            ) : null}
        </Card>
    )
}
