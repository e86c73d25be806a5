import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDebouncedCallback } from 'use-debounce'
import { space } from '../theme.js'
import { IconButton } from './button.js'
import { Input } from './field.js'
import { layout, Row } from './layout.js'

const SEARCH_DEBOUNCE_MS = 150

/** `onSearch` is debounced, so that filtering a long list does not delay a keystroke. */
export function SearchBar({ label, onSearch, onClose }) {
    const { t } = useTranslation()
    const [text, setText] = useState('')

    const search = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS)

    function handleChange(nextText) {
        setText(nextText)
        search(nextText)
    }

    return (
        <Row gap={space.tight} style={[styles.bar, !onClose && layout.gutters]}>
            <Input
                label={label}
                placeholder={label}
                inputMode="search"
                autoFocus={Boolean(onClose)}
                value={text}
                onChange={handleChange}
                style={layout.fill}
            />
            {onClose ? <IconButton icon="close" label={t('common.closeSearch')} onPress={onClose} /> : null}
        </Row>
    )
}

const styles = StyleSheet.create({
    bar: { minHeight: 60, paddingLeft: space.gutter },
})
