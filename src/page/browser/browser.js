import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSnapshot } from 'valtio'
import { Layer, useIsLayerVisible } from '../../comp/layer.js'
import { layout } from '../../comp/layout.js'
import { useBackButton } from '../../comp/use-back-button.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useStableCallback } from '../../comp/use-stable-callback.js'
import { useSettingEditors } from '../settings/use-setting-editors.js'
import { useCopy } from '../shared/use-copy.js'
import { useCore } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { BrowserBars } from './browser-bars.js'
import { PageView } from './page-view.js'
import { StartPage } from './start-page.js'
import { Toolbar } from './toolbar.js'

/** Shows what a page has offered. A page that is out of sight is not answered. */
function useOffers(isShown) {
    const { t } = useTranslation()
    const { browser } = useCore()
    const dialogs = useDialogs()
    const copy = useCopy()
    const go = useGo()
    const [isMenuOpen, setIsMenuOpen] = useState(false)

    const handleOffer = useStableCallback(async ({ kind, draft }) => {
        if (kind === 'file') {
            return go.toAdd(draft)
        }
        const items = [
            { title: t('common.download'), icon: 'download', onPress: () => go.toAdd(draft) },
            { title: t('browser.openInTab'), icon: 'tab-plus', onPress: () => browser.openTab(draft.url) },
            { title: t('task.copyLink'), icon: 'content-copy', onPress: () => copy(draft.url) },
        ]
        setIsMenuOpen(true)
        await dialogs.menu({ title: t('task.link'), text: draft.url.slice(0, 200), items })
        setIsMenuOpen(false)
    })
    useEffect(
        () => (isShown && !isMenuOpen ? browser.onOffer(handleOffer) : undefined),
        [browser, isShown, isMenuOpen, handleOffer],
    )
}

export function BrowserPage() {
    const isShown = useIsLayerVisible()
    const { t } = useTranslation()
    const { browser } = useCore()
    const dialogs = useDialogs()
    const go = useGo()
    const { editSearchAddress } = useSettingEditors()
    const { tabs, activeId } = useSnapshot(browser.state)
    const [views] = useState(() => new Map())
    const tab = tabs.find(({ id }) => id === activeId)
    useOffers(isShown)

    async function visit(text) {
        try {
            const view = views.get(activeId)
            const url = browser.go(activeId, text)
            view?.load(url)
        } catch (error) {
            if (error.code !== 'search-not-set') {
                throw error
            }
            const answer = await editSearchAddress(t('problem.search-not-set.0'))
            return answer?.address.trim() && visit(text)
        }
    }

    const controls = {
        visit: (text) => dialogs.attempt(() => visit(text)),
        goBack: () => (browser.getTab(activeId).canGoBack ? views.get(activeId).goBack() : browser.showStartPage(activeId)),
        goForward: () => views.get(activeId).goForward(),
        stop: () => views.get(activeId).stop(),
        reload() {
            browser.updateTab(activeId, { error: null })
            views.get(activeId).reload()
        },
    }
    useBackButton(isShown && (tab.url ? controls.goBack : () => go.toPlace('downloads')))

    return (
        <>
            <Toolbar tabId={activeId} controls={controls} />
            <BrowserBars tabId={activeId} />
            <View style={layout.fill}>
                {tabs.map(({ id, url }) => (
                    <Layer key={id} isShown={id === activeId}>
                        {url ? (
                            <PageView tabId={id} views={views} onRetry={controls.reload} />
                        ) : (
                            <StartPage onVisit={controls.visit} />
                        )}
                    </Layer>
                ))}
            </View>
        </>
    )
}
