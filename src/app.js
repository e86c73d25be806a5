import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { EmptyState } from './comp/empty-state.js'
import { ErrorBoundary } from './comp/error-boundary.js'
import { ICON_FONT } from './comp/icon.js'
import { OverlayHost } from './comp/overlay-host.js'
import { toProblem } from './failure.js'
import { describeProblem, i18n } from './locale/index.js'
import { CoreContext } from './page/shared/use-core.js'
import { pages } from './pages.js'
import { color, space } from './theme.js'

const Stack = createNativeStackNavigator()
const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...ICON_FONT }
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page, primary: color.accent } }

function Screens({ core, problem }) {
    if (problem) {
        const { cause, next } = describeProblem(problem)
        return <EmptyState icon="alert-circle-outline" title={cause} text={next} />
    }
    return (
        <CoreContext value={core}>
            <OverlayHost>
                <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        {Object.entries(pages).map(([name, page]) => (
                            <Stack.Screen key={name} name={name} component={page} />
                        ))}
                    </Stack.Navigator>
                </NavigationContainer>
            </OverlayHost>
        </CoreContext>
    )
}

/** `starting` is the promise of the core. `onReady` is called once there is something to see. */
export function App({ starting, onReady }) {
    const [areFontsLoaded, fontError] = useFonts(FONTS)
    const [started, setStarted] = useState(null)
    const isReady = Boolean(started && (areFontsLoaded || fontError))

    useEffect(() => {
        starting.then(
            (core) => setStarted({ core }),
            (error) => setStarted({ problem: toProblem(error) }),
        )
    }, [starting])
    useEffect(() => {
        if (isReady) {
            onReady?.()
        }
    }, [isReady, onReady])

    return (
        <GestureHandlerRootView style={styles.page}>
            <StatusBar style="light" />
            {/* Outside the provider, so that the bottom inset is 0 while the keyboard is open. */}
            <KeyboardAvoidingView behavior="padding" style={styles.page}>
                <SafeAreaProvider>
                    <SafeAreaView style={styles.column}>
                        <I18nextProvider i18n={i18n}>
                            <ErrorBoundary>{isReady ? <Screens {...started} /> : null}</ErrorBoundary>
                        </I18nextProvider>
                    </SafeAreaView>
                </SafeAreaProvider>
            </KeyboardAvoidingView>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: color.page },
    column: { flex: 1, width: '100%', maxWidth: space.widest, alignSelf: 'center' },
})
