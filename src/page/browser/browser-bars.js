import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSnapshot } from 'valtio'
import { Button, IconButton } from '../../comp/button.js'
import { layout, Row } from '../../comp/layout.js'
import { Text } from '../../comp/text.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { color, space } from '../../theme.js'
import { useCore } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { useTab } from './use-tab.js'

function Bar({ text, action, onDismiss }) {
    const { t } = useTranslation()
    const dialogs = useDialogs()
    return (
        <Row role="status" aria-live="polite" gap={0} style={styles.bar}>
            <Text lines={2} style={layout.fill}>
                {text}
            </Text>
            {action ? <Button kind="quiet" title={action.title} onPress={() => dialogs.attempt(action.onPress)} /> : null}
            <IconButton icon="close" tone="dim" label={t('common.dismiss')} onPress={onDismiss} />
        </Row>
    )
}

/** What waits for the user under the address bar: a held pop-up, a link to another app, or a download's new link. */
export function BrowserBars({ tabId }) {
    const { t } = useTranslation()
    const { browser } = useCore()
    const go = useGo()
    const { renewal } = useSnapshot(browser.state)
    const { held } = useTab(tabId)

    async function adopt() {
        await browser.endRenewal({ isAccepted: true })
        go.toPlace('downloads', { shownTaskId: renewal.taskId })
    }

    return (
        <>
            {held ? (
                <Bar
                    text={t(`browser.held.${held.kind}`)}
                    action={{ title: t('common.open'), onPress: () => browser.openHeld(tabId) }}
                    onDismiss={() => browser.updateTab(tabId, { held: null })}
                />
            ) : null}
            {renewal ? (
                <Bar
                    text={renewal.draft ? t('browser.renewalFound') : t('browser.renewalWaiting')}
                    action={renewal.draft && { title: t('browser.useLink'), onPress: adopt }}
                    onDismiss={() => browser.endRenewal({ isAccepted: false })}
                />
            ) : null}
        </>
    )
}

const styles = StyleSheet.create({
    bar: { paddingLeft: space.gutter, backgroundColor: color.panel },
})
