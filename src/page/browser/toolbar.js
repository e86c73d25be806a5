import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSnapshot } from 'valtio'
import { listVideos } from '../../browser/media-actions.js'
import { IconButton } from '../../comp/button.js'
import { layout, Row } from '../../comp/layout.js'
import { ProgressBar } from '../../comp/progress-bar.js'
import { Text } from '../../comp/text.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { color, space } from '../../theme.js'
import { useCore } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { AddressBar } from './address-bar.js'
import { MediaSheet } from './media-sheet.js'
import { TabSheet } from './tab-sheet.js'
import { useTab } from './use-tab.js'

function Count({ count, tone, style }) {
    return (
        <View style={[layout.centered, style]}>
            <Text size="small" isStrong tone={tone} maxFontSizeMultiplier={1}>
                {count}
            </Text>
        </View>
    )
}

export function Toolbar({ tabId, controls }) {
    const { t } = useTranslation()
    const { browser } = useCore()
    const dialogs = useDialogs()
    const go = useGo()
    const tabCount = useSnapshot(browser.state).tabs.length
    const { url, progress, canGoForward, media } = useTab(tabId)
    const videoCount = listVideos(media).length
    const isLoading = progress < 1
    const [typedAddress, setTypedAddress] = useState(null)
    const isEditingAddress = typedAddress !== null

    async function showVideos() {
        const draft = await dialogs.open((close) => <MediaSheet tabId={tabId} close={close} />)
        return draft && go.toAdd(draft)
    }
    const showTabs = () => dialogs.open((close) => <TabSheet close={close} />)

    return (
        <View>
            <Row gap={0} style={[styles.toolbar, isEditingAddress && layout.gutters]}>
                {isEditingAddress ? null : (
                    <>
                        <IconButton
                            icon="chevron-left"
                            label={t('browser.back')}
                            isDisabled={!url}
                            onPress={controls.goBack}
                        />
                        <IconButton
                            icon="chevron-right"
                            label={t('browser.forward')}
                            isDisabled={!canGoForward}
                            onPress={controls.goForward}
                        />
                    </>
                )}
                <AddressBar
                    url={url}
                    isLoading={isLoading}
                    typedText={typedAddress}
                    controls={controls}
                    onChangeText={setTypedAddress}
                />
                {isEditingAddress ? null : (
                    <>
                        <IconButton label={t('browser.tabs', { count: tabCount })} onPress={showTabs}>
                            <Count count={tabCount} style={styles.tabCount} />
                        </IconButton>
                        <IconButton
                            icon="download"
                            tone={videoCount > 0 ? 'accent' : 'dim'}
                            label={t('media.button', { count: videoCount })}
                            onPress={showVideos}
                        >
                            {videoCount > 0 ? <Count count={videoCount} tone="onAccent" style={styles.badge} /> : null}
                        </IconButton>
                    </>
                )}
            </Row>
            <View style={styles.progress}>
                {isLoading ? <ProgressBar label={t('browser.loading')} fraction={progress} height={space.rule} /> : null}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    toolbar: { paddingVertical: space.tight },
    progress: { height: space.rule },
    tabCount: { minWidth: 24, height: 24, borderWidth: space.rule, borderRadius: space.radius, borderColor: color.text },
    badge: {
        position: 'absolute',
        top: space.rule,
        right: space.tight,
        minWidth: 18,
        height: 18,
        borderRadius: 9,
        backgroundColor: color.text,
    },
})
