import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { Button } from '../../comp/button.js'
import { EmptyState } from '../../comp/empty-state.js'
import { Scroll, Section } from '../../comp/screen.js'
import { Caption } from '../../comp/text.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useCore } from '../shared/use-core.js'
import { PageRow } from './page-row.js'

export function StartPage({ onVisit }) {
    const { t } = useTranslation()
    const { browser } = useCore()
    const dialogs = useDialogs()
    const { bookmarks, history } = useSnapshot(browser.saved)
    if (bookmarks.length + history.length === 0) {
        return <EmptyState icon="web" title={t('browser.emptyTitle')} text={t('browser.emptyText')} />
    }

    function removeBookmark(page) {
        const toggle = () => browser.toggleBookmark(page)
        toggle()
        dialogs.toast(t('browser.bookmarkRemoved'), { action: { title: t('common.undo'), onPress: toggle } })
    }
    const clearHistory = () =>
        dialogs.ask({
            title: t('browser.clearTitle'),
            fields: [
                {
                    name: 'withCookies',
                    control: 'switch',
                    label: t('browser.clearCookies'),
                    hint: t('browser.clearCookiesHint'),
                },
            ],
            initial: { withCookies: false },
            submitTitle: t('browser.clear'),
            kind: 'danger',
            onSubmit: browser.clearHistory,
        })

    return (
        <Scroll>
            <Section title={t('browser.bookmarks')}>
                {bookmarks.length === 0 ? <Caption>{t('browser.noBookmarks')}</Caption> : null}
                {bookmarks.map((page) => (
                    <PageRow
                        key={page.url}
                        {...page}
                        icon="star"
                        removeLabel={t('browser.removeBookmark')}
                        onPress={() => onVisit(page.url)}
                        onRemove={() => removeBookmark(page)}
                    />
                ))}
            </Section>
            {history.length > 0 ? (
                <Section
                    title={t('browser.history')}
                    end={<Button kind="quiet" title={t('browser.clearHistory')} onPress={clearHistory} />}
                >
                    {history.map((page) => (
                        <PageRow key={page.url} {...page} icon="history" onPress={() => onVisit(page.url)} />
                    ))}
                </Section>
            ) : null}
        </Scroll>
    )
}
