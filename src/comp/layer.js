import { useIsFocused } from '@react-navigation/native'
import { createContext, use } from 'react'
import { StyleSheet, View } from 'react-native'

const IsLayerShownContext = createContext(true)

/** Whether the nearest Layer is shown and its screen has focus. */
export function useIsLayerVisible() {
    const isScreenFocused = useIsFocused()
    return use(IsLayerShownContext) && isScreenFocused
}

/** One of several views in the same spot. A hidden one is moved aside, as `display: none` would destroy a web view in it. */
export function Layer({ isShown, children }) {
    return (
        <View
            aria-hidden={!isShown}
            inert={!isShown}
            collapsable={false}
            style={[StyleSheet.absoluteFill, !isShown && styles.aside]}
        >
            <IsLayerShownContext value={isShown}>{children}</IsLayerShownContext>
        </View>
    )
}

const styles = StyleSheet.create({
    aside: { opacity: 0, pointerEvents: 'none', transform: [{ translateX: -10_000 }] },
})
