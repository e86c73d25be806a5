import { Column, layout, Row } from '../../comp/layout.js'
import { Caption, Text } from '../../comp/text.js'
import { space } from '../../theme.js'
import { LabelChip } from '../shared/labels.js'

export function ItemWords({ title, labelId, detail, children }) {
    return (
        <Column gap={space.rule} style={layout.fill}>
            <Row>
                <Text isStrong lines={1}>
                    {title}
                </Text>
                <LabelChip id={labelId} />
            </Row>
            <Caption>{detail}</Caption>
            {children}
        </Column>
    )
}
