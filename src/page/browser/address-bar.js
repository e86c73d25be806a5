import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { IconButton } from '../../comp/button.js'
import { Input } from '../../comp/field.js'
import { Icon } from '../../comp/icon.js'
import { layout } from '../../comp/layout.js'
import { space } from '../../theme.js'
import { hostOf } from '../../util/url.js'

function EncryptionIcon({ url }) {
    const { t } = useTranslation()
    const isEncrypted = url.startsWith('https:')
    return (
        <View
            accessible
            role="img"
            aria-label={isEncrypted ? t('browser.secure') : t('browser.insecure')}
            style={styles.icon}
        >
            <Icon name={isEncrypted ? 'lock' : 'lock-open-variant-outline'} size={14} tone="dim" />
        </View>
    )
}

/** `typedText` is null unless the input has focus. */
export function AddressBar({ url, isLoading, typedText, controls, onChangeText }) {
    const { t } = useTranslation()
    const isEditing = typedText !== null

    const isShowingUrl = isEditing && typedText === url
    const inputRef = useRef(null)

    // On a phone, selectTextOnFocus runs before the host name is replaced with `url`. The web input has no setSelection.
    useEffect(() => {
        if (isShowingUrl) {
            inputRef.current.setSelection?.(0, url.length)
        }
    }, [isShowingUrl, url])

    function renderButton() {
        if (isEditing) {
            return <IconButton icon="close" tone="dim" label={t('common.cancel')} onPress={Keyboard.dismiss} />
        }
        if (isLoading) {
            return <IconButton icon="close" tone="dim" label={t('browser.stop')} onPress={controls.stop} />
        }
        return url ? (
            <IconButton key="reload" icon="refresh" tone="dim" label={t('browser.reload')} onPress={controls.reload} />
        ) : null
    }

    return (
        <Input
            ref={inputRef}
            label={t('browser.address')}
            placeholder={t('browser.placeholder')}
            inputMode="url"
            enterKeyHint="go"
            selectTextOnFocus
            value={typedText ?? hostOf(url).replace(/^www\./, '')}
            before={url && !isEditing ? <EncryptionIcon url={url} /> : null}
            after={<View style={styles.button}>{renderButton()}</View>}
            style={layout.fill}
            onChange={onChangeText}
            onFocus={() => onChangeText(url ?? '')}
            onBlur={() => onChangeText(null)}
            onSubmitEditing={() => typedText?.trim() && controls.visit(typedText)}
        />
    )
}

// The negative margins overlap the input's padding, which leaves more width for the host name.
const styles = StyleSheet.create({
    icon: { marginLeft: space.gap, marginRight: -space.gap },
    button: { marginLeft: -space.gutter, marginRight: -space.tight },
})
