import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { layout } from '../../comp/layout.js'
import { List } from '../../comp/list.js'
import { CheckRow, ItemRow } from '../../comp/rows.js'
import { SearchBar } from '../../comp/search-bar.js'
import { Sheet } from '../../comp/sheet.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { searchTasks } from '../../download/task-views.js'
import { toggleItem } from '../../util/list.js'
import { describeSize, iconOf } from '../download/task-status.js'
import { useTasks } from './use-core.js'

const SEARCH_FROM = 8

function TaskPicker({ title, isOffered, multiple, close }) {
    const { t } = useTranslation()
    const offered = useTasks().filter(isOffered)
    const [query, setQuery] = useState('')
    const [ids, setIds] = useState([])

    function renderTask(task) {
        const words = { title: task.fileName, detail: describeSize(task), icon: iconOf(task.fileName) }
        return multiple ? (
            <CheckRow {...words} value={ids.includes(task.id)} onChange={() => setIds(toggleItem(ids, task.id))} />
        ) : (
            <ItemRow {...words} mark={null} onPress={() => close([task])} />
        )
    }
    const actions = [
        { title: t('common.cancel'), onPress: close },
        multiple && {
            title: t('common.add'),
            kind: 'main',
            isDisabled: ids.length === 0,
            onPress: () => close(offered.filter(({ id }) => ids.includes(id))),
        },
    ]

    return (
        <Sheet title={title} scrolls={false} actions={actions} onClose={close}>
            {offered.length >= SEARCH_FROM ? <SearchBar label={t('downloads.search')} onSearch={setQuery} /> : null}
            <List
                items={[...searchTasks(offered, query)].reverse()}
                extraData={ids}
                renderItem={renderTask}
                isOnPanel={false}
                contentContainerStyle={layout.gutters}
                empty={{ icon: 'download', title: t('downloads.noneToPickTitle'), text: t('downloads.noneToPickText') }}
            />
        </Sheet>
    )
}

/** Gives the function that lets the user pick among the public tasks, and resolves to those picked. */
export function useTaskPicker() {
    const dialogs = useDialogs()
    return async (options) => (await dialogs.open((close) => <TaskPicker {...options} close={close} />)) ?? []
}
