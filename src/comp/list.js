import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { EmptyState } from './empty-state.js'
import { Icon } from './icon.js'
import { layout } from './layout.js'
import { Touchable } from './touchable.js'

const ADD_BUTTON_SIZE = 56
// Rows this far outside the viewport are rendered too, which delays every change of tab.
const DRAW_DISTANCE = 150
// New items arrive at the top, and should be seen there.
const SHOW_NEW_ITEMS = { disabled: true }

const idOf = (item) => item.id ?? item

/**
 * A list of any length, with its empty state and, given `add` as `{ title, onPress }`, a floating button. It goes back to
 * its top when `view` changes.
 */
export function List({ items, renderItem, keyOf = idOf, empty, add, view, isOnPanel = true, ...props }) {
    const listRef = useRef(null)
    useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [view])
    return (
        <View style={[layout.fill, isOnPanel && styles.panel]}>
            {items.length === 0 && empty ? (
                <EmptyState {...empty} />
            ) : (
                <FlashList
                    ref={listRef}
                    data={items}
                    keyExtractor={keyOf}
                    drawDistance={DRAW_DISTANCE}
                    renderItem={({ item, index }) => renderItem(item, index)}
                    keyboardShouldPersistTaps="handled"
                    maintainVisibleContentPosition={SHOW_NEW_ITEMS}
                    contentContainerStyle={add && styles.clearOfButton}
                    {...props}
                />
            )}
            {add ? (
                <Touchable label={add.title} style={[layout.centered, styles.add]} onPress={() => add.onPress()}>
                    <Icon name="plus" size={28} tone="onAccent" />
                </Touchable>
            ) : null}
        </View>
    )
}

/** A row of a list on a panel: a pressable body, and `end` beside it for a control of its own. */
export function ListItem({ end, below, children, ...props }) {
    return (
        <View style={styles.item}>
            <View style={layout.row}>
                <Touchable style={[layout.fill, layout.row, styles.body, !end && layout.gutters]} {...props}>
                    {children}
                </Touchable>
                {end ? <View style={styles.end}>{end}</View> : null}
            </View>
            {below ? <View style={styles.below}>{below}</View> : null}
        </View>
    )
}

const styles = StyleSheet.create({
    panel: { backgroundColor: color.panel },
    clearOfButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * space.gutter },
    add: {
        position: 'absolute',
        right: space.gutter,
        bottom: space.gutter,
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        borderRadius: space.radius,
        backgroundColor: color.accent,
    },
    item: { borderBottomWidth: space.rule, borderColor: color.page },
    body: { gap: space.inset, minHeight: 64, paddingVertical: space.inset, paddingLeft: space.gutter },
    end: { paddingHorizontal: space.tight },
    below: { paddingHorizontal: space.gutter, paddingBottom: space.inset },
})
