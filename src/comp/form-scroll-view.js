import { createContext, use, useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { space } from '../theme.js'

const ScrollViewRefContext = createContext(null)

export function FormScrollView({ children, ...props }) {
    const scrollViewRef = useRef(null)
    return (
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props}>
            <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
        </ScrollView>
    )
}

/** Scrolls the enclosing FormScrollView to its children whenever a submit of `form` fails first on `fieldName`. */
export function ScrollToError({ form, fieldName, children }) {
    const scrollViewRef = use(ScrollViewRefContext)
    const viewRef = useRef(null)
    const { invalidFieldNames } = form

    useEffect(() => {
        const scrollView = scrollViewRef?.current
        if (scrollView && invalidFieldNames[0] === fieldName) {
            viewRef.current.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
                scrollView.scrollTo({ y: Math.max(0, top - space.gutter) }),
            )
        }
    }, [scrollViewRef, invalidFieldNames, fieldName])

    return (
        <View ref={viewRef} collapsable={false}>
            {children}
        </View>
    )
}
