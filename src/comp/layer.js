import { StyleSheet, View } from 'react-native'

/** One of several views in the same spot. A hidden one is moved aside, as `display: none` would destroy a web view in it. */
export function Layer({ isShown, children }) {
    return (
        <View
            aria-hidden={!isShown}
            inert={!isShown}
            collapsable={false}
            style={[StyleSheet.absoluteFill, !isShown && styles.aside]}
        >
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    aside: { opacity: 0, pointerEvents: 'none', transform: [{ translateX: -10_000 }] },
})
