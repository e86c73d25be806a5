import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSnapshot } from 'valtio'
import { Sheet } from '../../comp/sheet.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useCore } from '../shared/use-core.js'
import { PageRow } from './page-row.js'

export function TabSheet({ close }) {
    const { t } = useTranslation()
    const { browser } = useCore()
    const dialogs = useDialogs()
    const { tabs, activeId } = useSnapshot(browser.state)
    const active = tabs.find(({ id }) => id === activeId)
    const isBookmarked = useSnapshot(browser.saved).bookmarks.some(({ url }) => url === active.url)

    const closeAnd = (action) => () => {
        close()
        dialogs.attempt(action)
    }
    const actions = [
        { title: t('browser.newTab'), icon: 'plus', kind: 'main', onPress: closeAnd(browser.openTab) },
        active.url && {
            title: isBookmarked ? t('browser.bookmarked') : t('browser.bookmark'),
            icon: isBookmarked ? 'star' : 'star-outline',
            onPress: () => dialogs.attempt(() => browser.toggleBookmark(active)),
        },
    ]

    return (
        <Sheet title={t('browser.tabsTitle')} actions={actions} onClose={close}>
            <View>
                {tabs.map(({ id, url, title }) => (
                    <PageRow
                        key={id}
                        url={url}
                        title={url ? title : t('browser.startPage')}
                        icon={id === activeId ? 'radiobox-marked' : 'radiobox-blank'}
                        removeLabel={t('browser.closeTab')}
                        onPress={closeAnd(() => browser.selectTab(id))}
                        onRemove={() => browser.closeTab(id)}
                    />
                ))}
            </View>
        </Sheet>
    )
}
