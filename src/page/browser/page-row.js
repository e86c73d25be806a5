import { View } from 'react-native'
import { IconButton } from '../../comp/button.js'
import { layout, Row } from '../../comp/layout.js'
import { ItemRow } from '../../comp/rows.js'
import { hostOf } from '../../util/url.js'

export function PageRow({ url, title, icon, onPress, removeLabel, onRemove }) {
    const name = title || hostOf(url)
    return (
        <Row gap={0}>
            <View style={layout.fill}>
                <ItemRow icon={icon} title={name} detail={hostOf(url)} mark={null} onPress={onPress} />
            </View>
            {onRemove ? <IconButton icon="close" tone="dim" label={`${removeLabel} ${name}`} onPress={onRemove} /> : null}
        </Row>
    )
}
