import { useState } from 'react'
import { StyleSheet, TextInput } from 'react-native'
import { color, space, textSize } from '../theme.js'
import { Column, layout, Row } from './layout.js'
import { Hint } from './notice.js'
import { Caption } from './text.js'

/** A control with its label above, and its error or hint below. */
export function Field({ label, aside, hint, error, children }) {
    return (
        <Column gap={6}>
            {label ? (
                <Row isSpread>
                    <Caption>{label}</Caption>
                    {typeof aside === 'string' ? <Caption>{aside}</Caption> : aside}
                </Row>
            ) : null}
            {children}
            {error ? <Hint tone="bad">{error}</Hint> : typeof hint === 'string' ? <Caption>{hint}</Caption> : hint}
        </Column>
    )
}

export function Input({ label, onChange, onFocus, onBlur, hasError, lines = 1, before, after, style, ...props }) {
    const [isFocused, setIsFocused] = useState(false)
    const noteFocus = (hasFocus, listener) => () => {
        setIsFocused(hasFocus)
        listener?.()
    }
    return (
        <Row
            gap={0}
            style={[styles.box, { borderColor: hasError ? color.bad : isFocused ? color.accent : color.track }, style]}
        >
            {before}
            <TextInput
                aria-label={label}
                autoCapitalize="none"
                autoCorrect={false}
                keyboardAppearance="dark"
                multiline={lines > 1}
                placeholderTextColor={color.dim}
                selectionColor={color.accentDark}
                cursorColor={color.accent}
                style={[layout.fill, styles.input, lines > 1 && [styles.tall, { height: lines * 20 + 2 * space.inset }]]}
                onChangeText={onChange}
                onFocus={noteFocus(true, onFocus)}
                onBlur={noteFocus(false, onBlur)}
                {...props}
            />
            {after}
        </Row>
    )
}

const styles = StyleSheet.create({
    box: { backgroundColor: color.panel, borderWidth: space.rule, borderRadius: space.radius },
    input: {
        fontSize: textSize.body.fontSize,
        fontFamily: textSize.body.fontFamily,
        color: color.text,
        minHeight: space.touch,
        paddingHorizontal: space.inset,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    tall: { paddingVertical: space.inset, textAlignVertical: 'top' },
})
