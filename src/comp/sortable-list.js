import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { color, space } from '../theme.js'
import { moveItem } from '../util/list.js'
import { Icon } from './icon.js'
import { layout, Row } from './layout.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'
import { useDialogs } from './use-dialogs.js'

/**
 * A scrolling page with items, `{ id, title, detail, menu }`, that are ordered by dragging their handles. Pressing one
 * offers the same moves, for those who cannot drag.
 */
export function SortableList({ items, onReorder, header, footer, isFixed = false }) {
    const { t } = useTranslation()
    const dialogs = useDialogs()
    const scrollRef = useAnimatedRef()
    const ids = items.map(({ id }) => id)

    function offerMoves({ id, title, menu = [] }) {
        const index = ids.indexOf(id)
        const move = (name, icon, to) =>
            !isFixed &&
            to !== index &&
            ids[to] && { title: t(name), icon, onPress: () => onReorder(moveItem(ids, index, to)) }
        const moves = [
            move('common.moveToTop', 'arrow-collapse-up', 0),
            move('common.moveUp', 'arrow-up', index - 1),
            move('common.moveDown', 'arrow-down', index + 1),
        ]
        return dialogs.menu({ title, items: [...moves, ...menu] })
    }

    const renderItem = ({ item }) => (
        <Row gap={0} style={[styles.item, item.isMarked && styles.marked]}>
            <Touchable style={[layout.fill, styles.words]} onPress={() => offerMoves(item)}>
                <Text isStrong lines={1} ellipsizeMode="middle">
                    {item.title}
                </Text>
                {item.detail}
            </Touchable>
            {isFixed ? null : (
                <Sortable.Handle>
                    <View
                        accessible
                        role="img"
                        aria-label={t('common.drag', { name: item.title })}
                        style={[layout.centered, styles.handle]}
                    >
                        <Icon name="drag-horizontal-variant" tone={item.isMarked ? 'accent' : 'dim'} />
                    </View>
                </Sortable.Handle>
            )}
        </Row>
    )

    return (
        <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {header}
            <Sortable.Grid
                data={items}
                renderItem={renderItem}
                rowGap={6}
                customHandle
                overDrag="vertical"
                activeItemScale={1.02}
                activeItemShadowOpacity={0}
                dragActivationDelay={0}
                itemEntering={null}
                itemExiting={null}
                scrollableRef={scrollRef}
                onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
            />
            {footer}
        </Animated.ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { gap: space.inset, padding: space.gutter, paddingTop: space.tight },
    item: { backgroundColor: color.raised, borderRadius: space.radius, borderWidth: space.rule, borderColor: color.raised },
    marked: { borderColor: color.accent },
    words: { minHeight: 54, justifyContent: 'center', paddingHorizontal: 10 },
    handle: { width: space.touch, height: 54 },
})
