import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { BackButtonHandler } from '../../../comp/back-button-handler.js'
import { List } from '../../../comp/list.js'
import { SearchBar } from '../../../comp/search-bar.js'
import { Tabs } from '../../../comp/tabs.js'
import { useStableCallback } from '../../../comp/use-stable-callback.js'
import { useValueAfterPaint } from '../../../comp/use-value-after-paint.js'
import { searchTasks, SORTS, splitIntoTabs, tabOf, TABS } from '../../../download/task-views.js'
import { toggleItem } from '../../../util/list.js'
import { LabelFilterBar, useLabelFilter } from '../../shared/labels.js'
import { useCore, useTasks } from '../../shared/use-core.js'
import { useGo } from '../../shared/use-go.js'
import { TaskRow } from '../task-row.js'
import { useTaskMenu } from '../use-task-menu.js'
import { ListHeader } from './list-header.js'
import { SelectionHeader } from './selection-header.js'
import { Summary } from './summary.js'

/** The open tab, which follows a task that was just added. */
function useOpenTab(shownTaskId) {
    const { download } = useCore()
    const [tab, setTab] = useState('active')
    const [followedId, setFollowedId] = useState(null)
    if (shownTaskId !== followedId && download.get(shownTaskId)) {
        setFollowedId(shownTaskId)
        setTab(tabOf(download.get(shownTaskId)))
    }
    return [tab, setTab]
}

function useEmptyState({ hasTasks, isFiltered, byTab, tab, setTab }) {
    const { t } = useTranslation()
    const go = useGo()
    if (!hasTasks) {
        const actions = [
            { title: t('downloads.addUrl'), icon: 'plus', onPress: go.toAdd },
            { title: t('downloads.openBrowser'), icon: 'web', onPress: () => go.toPlace('browser') },
        ]
        return { icon: 'download', title: t('downloads.emptyTitle'), text: t('downloads.emptyText'), actions }
    }
    const other = TABS.find((each) => byTab[each].length > 0)
    const actions = other
        ? [
              {
                  title: t('downloads.showTab', { tab: t(`downloads.tabs.${other}`) }),
                  kind: 'plain',
                  onPress: () => setTab(other),
              },
          ]
        : []
    return isFiltered
        ? { icon: 'magnify', title: t('downloads.noMatchTitle'), text: t('downloads.noMatchText'), actions }
        : {
              icon: 'check-circle-outline',
              title: t(`downloads.empty.${tab}.0`),
              text: t(`downloads.empty.${tab}.1`),
              actions,
          }
}

export function DownloadsPage({ shownTaskId }) {
    const { t } = useTranslation()
    const go = useGo()
    const showMenu = useTaskMenu()
    const [tab, setTab] = useOpenTab(shownTaskId)
    const [query, setQuery] = useState(null)
    const { settings } = useCore()
    const { sortOrder } = useSnapshot(settings.saved)
    const [selection, setSelection] = useState(null)

    const tasks = useTasks()
    const labelled = useLabelFilter(tasks)
    const found = useMemo(() => searchTasks(labelled, query ?? ''), [labelled, query])
    const byTab = useMemo(() => splitIntoTabs(found), [found])
    const listedTab = useValueAfterPaint(tab)
    const shown = useMemo(() => SORTS[sortOrder](byTab[listedTab]), [byTab, listedTab, sortOrder])
    const empty = useEmptyState({ hasTasks: tasks.length > 0, isFiltered: found !== tasks, byTab, tab: listedTab, setTab })

    const endSelection = () => setSelection(null)
    const endSearch = () => setQuery(null)
    const select = (chosen) => setSelection(new Set(chosen.map(({ id }) => id)))
    const toggle = ({ id }) => setSelection(new Set(toggleItem([...selection], id)))
    const onPress = useStableCallback((task) => (selection ? toggle(task) : go.toTask(task.id)))
    const onLongPress = useStableCallback((task) =>
        selection
            ? toggle(task)
            : showMenu(task, {
                  title: t('downloads.select'),
                  icon: 'checkbox-multiple-marked-outline',
                  onPress: () => select([task]),
              }),
    )

    const tabs = TABS.map((value) => ({
        value,
        title: t(`downloads.tabs.${value}`),
        count: value === 'completed' && found === tasks ? 0 : byTab[value].length,
        countTone: value === 'failed' ? 'bad' : 'accent',
    }))

    return (
        <>
            {selection ? (
                <SelectionHeader
                    tasks={found.filter(({ id }) => selection.has(id))}
                    onSelectAll={() => select(shown)}
                    onEnd={endSelection}
                />
            ) : null}
            {query !== null ? <SearchBar label={t('downloads.search')} onSearch={setQuery} onClose={endSearch} /> : null}
            {selection || query !== null ? null : (
                <ListHeader
                    tasks={found}
                    sort={sortOrder}
                    onSort={(order) => settings.set('sortOrder', order)}
                    onSearch={() => setQuery('')}
                    onSelect={shown.length > 0 && (() => select([]))}
                />
            )}
            {query === null ? <Summary /> : null}
            <BackButtonHandler onBack={selection ? endSelection : query !== null && endSearch} />
            <LabelFilterBar />
            <Tabs tabs={tabs} value={tab} onChange={setTab} />
            <List
                items={shown}
                view={`${listedTab} ${sortOrder} ${query}`}
                extraData={selection}
                renderItem={({ id }) => (
                    <TaskRow id={id} isSelected={selection?.has(id)} onPress={onPress} onLongPress={onLongPress} />
                )}
                empty={empty}
                add={{ title: t('add.title'), onPress: go.toAdd }}
            />
        </>
    )
}
