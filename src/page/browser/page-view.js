import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CAPTURE_SCRIPT } from '../../browser/capture-script.js'
import { EmptyState } from '../../comp/empty-state.js'
import { Layer } from '../../comp/layer.js'
import { layout } from '../../comp/layout.js'
import { useCore } from '../shared/use-core.js'
import { useTab } from './use-tab.js'

export function PageView({ tabId, views, onRetry }) {
    const { t } = useTranslation()
    const { browser, device } = useCore()
    const { url, error } = useTab(tabId)
    const [firstUrl] = useState(url)
    const register = useCallback((view) => void (view ? views.set(tabId, view) : views.delete(tabId)), [views, tabId])
    return (
        <>
            <Layer isShown={!error}>
                <device.WebView
                    ref={register}
                    url={firstUrl}
                    script={CAPTURE_SCRIPT}
                    style={layout.fill}
                    onMessage={(text) => browser.noteMessage(tabId, text)}
                    onRequest={(request) => browser.shouldLoad(tabId, request)}
                    onOpenWindow={(link) => browser.noteNewWindow(tabId, link)}
                    onNavigate={(page) => browser.noteNavigation(tabId, page)}
                    onProgress={(progress) => browser.updateTab(tabId, { progress })}
                    onError={(description) => browser.updateTab(tabId, { error: description, progress: 1, media: [] })}
                />
            </Layer>
            {error ? (
                <EmptyState
                    icon="web-off"
                    title={t('browser.errorTitle')}
                    text={/cert|ssl/i.test(error) ? t('problem.certificate.0') : t('browser.errorText')}
                    actions={[{ title: t('browser.tryAgain'), icon: 'refresh', onPress: onRetry }]}
                />
            ) : null}
        </>
    )
}
