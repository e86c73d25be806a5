import { useDialogs } from '../../comp/use-dialogs.js'
import { useFolderChoice } from '../shared/folders.js'
import { useTaskActions } from './use-task-actions.js'

/** Gives the function that shows everything that can be done to one task. */
export function useTaskMenu() {
    const dialogs = useDialogs()
    const actions = useTaskActions()
    const describeFolderChoice = useFolderChoice()
    return (task, firstItem) =>
        dialogs.menu({
            title: task.fileName,
            items: [
                firstItem,
                actions.startNow(task),
                actions.pause([task]),
                actions.resume([task]),
                actions.open(task),
                actions.share(task),
                actions.copyLink(task),
                actions.renew(task),
                actions.hide([task]),
                actions.exportTo(task, describeFolderChoice),
                { ...actions.remove([task]), tone: 'bad' },
            ],
        })
}
