import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { routes } from '../../../routes.js'
import { useCore } from '../../shared/use-core.js'
import { useGo } from '../../shared/use-go.js'

/** Returns the function that leaves a form once it has added a task. */
export function useShowAddedTask() {
    const { t } = useTranslation()
    const { download, label } = useCore()
    const dialogs = useDialogs()
    const navigation = useNavigation()
    const go = useGo()

    return function showAddedTask(taskId) {
        const previousRouteName = navigation.getState().routes.at(-2).name
        // A shared link opens its form over any screen, and that screen may hold unsaved input.
        if (previousRouteName !== routes.home && previousRouteName !== routes.taskDetail) {
            navigation.goBack()
            dialogs.toast(t('add.added'))
            return
        }
        if (download.get(taskId).labelId !== label.state.filterId) {
            label.filterBy(null)
        }
        go.toPlace('downloads', { shownTaskId: taskId })
    }
}
