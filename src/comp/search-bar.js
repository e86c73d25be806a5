import { startTransition, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { space } from '../theme.js'
import { IconButton } from './button.js'
import { Input } from './field.js'
import { layout, Row } from './layout.js'

/** Keeps the typed text to itself, so that a letter shows at once and a long list follows. */
export function SearchBar({ label, onSearch, onClose }) {
    const { t } = useTranslation()
    const [text, setText] = useState('')

    function type(typed) {
        setText(typed)
        startTransition(() => onSearch(typed))
    }

    return (
        <Row gap={space.tight} style={[styles.bar, !onClose && layout.gutters]}>
            <Input
                label={label}
                placeholder={label}
                inputMode="search"
                autoFocus={Boolean(onClose)}
                value={text}
                onChange={type}
                style={layout.fill}
            />
            {onClose ? <IconButton icon="close" label={t('common.closeSearch')} onPress={onClose} /> : null}
        </Row>
    )
}

const styles = StyleSheet.create({
    bar: { minHeight: 60, paddingLeft: space.gutter },
})
