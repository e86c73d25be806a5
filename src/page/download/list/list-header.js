import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../comp/button.js'
import { PlaceHeader } from '../../../comp/screen.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { SORTS } from '../../../download/task-views.js'
import { isPausedByUser } from '../../../download/task.js'
import { useGo } from '../../shared/use-go.js'
import { useTaskActions } from '../use-task-actions.js'

export function ListHeader({ tasks, sort, onSort, onSearch, onSelect }) {
    const { t } = useTranslation()
    const dialogs = useDialogs()
    const actions = useTaskActions()
    const go = useGo()

    function showMenu() {
        const inState = (state) => tasks.filter((task) => task.state === state)
        const options = Object.keys(SORTS).map((value) => ({ value, title: t(`downloads.sorts.${value}`) }))
        const chooseSort = () => dialogs.select({ label: t('downloads.sort'), options, value: sort, onChange: onSort })
        const items = [
            { title: t('many.title'), icon: 'playlist-plus', onPress: () => go.toAddMany('') },
            onSelect && { title: t('downloads.select'), icon: 'checkbox-multiple-marked-outline', onPress: onSelect },
            { title: t('downloads.sort'), icon: 'sort', onPress: chooseSort },
            actions.pause(tasks, t('downloads.pauseAll')),
            actions.resume(tasks.filter(isPausedByUser), t('downloads.resumeAll')),
            actions.resume(inState('failed'), t('downloads.retryAll')),
            actions.clear(inState('completed').filter(({ hashResult }) => hashResult !== 'mismatch')),
        ]
        return dialogs.menu({ title: t('downloads.title'), items })
    }

    return (
        <PlaceHeader title={t('downloads.title')}>
            <IconButton icon="magnify" label={t('downloads.search')} onPress={onSearch} />
            <IconButton icon="lock-outline" label={t('box.title')} onPress={go.toBox} />
            <IconButton icon="dots-vertical" label={t('common.more')} onPress={showMenu} />
        </PlaceHeader>
    )
}
