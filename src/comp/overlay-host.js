import { createContext, use, useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { Button } from './button.js'
import { Column, layout, Row } from './layout.js'
import { Text } from './text.js'

const TOAST_MS = 5000
const MAX_TOAST_COUNT = 3

const OverlayContext = createContext(null)

export const useOverlay = () => use(OverlayContext)

function Toast({ toast: { key, text, action, ms = TOAST_MS }, onDismiss }) {
    useEffect(() => {
        const timer = setTimeout(() => onDismiss(key), ms)
        return () => clearTimeout(timer)
    }, [key, ms, onDismiss])

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text)
    }, [text])

    function runAction() {
        action.onPress()
        onDismiss(key)
    }

    return (
        <Row role="status" style={styles.toast}>
            <Text style={[layout.fill, styles.toastText]}>{text}</Text>
            {action ? <Button kind="quiet" title={action.title} onPress={runAction} /> : null}
        </Row>
    )
}

/**
 * Draws sheets and toasts over the app. They are plain views, as a native modal on iOS cannot open a picker or another
 * modal while it closes. `open(render)` shows `render(close)`, and resolves to what is passed to `close`.
 */
export function OverlayHost({ children }) {
    const [sheets, setSheets] = useState([])
    const [toasts, setToasts] = useState([])

    const overlay = useMemo(() => {
        const closers = new Set()
        return {
            open: (render, { isLasting = false } = {}) =>
                new Promise((resolve) => {
                    function close(answer) {
                        closers.delete(close)
                        setSheets((shown) => shown.filter((sheet) => sheet.close !== close))
                        resolve(answer)
                    }
                    if (!isLasting) {
                        closers.add(close)
                    }
                    Keyboard.dismiss()
                    const sheet = { key: Math.random(), element: render(close), close }
                    setSheets((shown) => [...shown, sheet])
                }),
            /** Replaces earlier toasts, except those that offer an action such as Undo. */
            toast(text, options) {
                const toast = { key: Math.random(), text, ...options }
                setToasts((shownToasts) => [...shownToasts.filter(({ action }) => action), toast].slice(-MAX_TOAST_COUNT))
            },
            dismissToast: (toastKey) => setToasts((shownToasts) => shownToasts.filter(({ key }) => key !== toastKey)),
            closeAll() {
                closers.forEach((close) => close())
                setToasts([])
            },
        }
    }, [])

    const covered = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered, collapsable: false })
    return (
        <OverlayContext value={overlay}>
            <View style={layout.fill}>
                <View style={layout.fill} {...covered(sheets.length > 0)}>
                    {children}
                </View>
                <Column style={styles.toasts}>
                    {toasts.map((toast) => (
                        <Toast key={toast.key} toast={toast} onDismiss={overlay.dismissToast} />
                    ))}
                </Column>
                {sheets.map((sheet) => (
                    <View key={sheet.key} style={StyleSheet.absoluteFill} {...covered(sheet !== sheets.at(-1))}>
                        {sheet.element}
                    </View>
                ))}
            </View>
        </OverlayContext>
    )
}

const styles = StyleSheet.create({
    toasts: {
        position: 'absolute',
        left: space.gutter,
        right: space.gutter,
        bottom: 3 * space.touch + space.gap,
        pointerEvents: 'box-none',
    },
    toast: {
        paddingLeft: space.inset,
        borderRadius: space.radius,
        backgroundColor: color.raised,
        pointerEvents: 'box-none',
    },
    toastText: { paddingVertical: 14, pointerEvents: 'none' },
})
