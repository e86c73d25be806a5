import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useTaskPicker } from '../shared/task-picker.js'
import { useCore } from '../shared/use-core.js'

/** Two buttons that bring files, `{ ref, name, size }`, to a tool. A finished download also knows its `folder`. */
export function useFileSources({ multiple = false, accepts = () => true, onPick }) {
    const { t } = useTranslation()
    const { device, tool } = useCore()
    const dialogs = useDialogs()
    const pickTasks = useTaskPicker()

    async function pickDownloads() {
        const isOffered = ({ state, storagePath, fileName }) => state === 'completed' && storagePath && accepts(fileName)
        const tasks = await pickTasks({ title: t('tools.finished'), multiple, isOffered })
        return tasks.map(({ storagePath, fileName, folder }) => ({ ref: storagePath, name: fileName, folder }))
    }

    const from = (pick) => () =>
        dialogs.attempt(async () => {
            const files = await tool.measure(await pick({ multiple }))
            return files.length > 0 && onPick(files)
        })

    return [
        { title: t('tools.fromDownloads'), icon: 'download', onPress: from(pickDownloads) },
        { title: t('tools.fromFiles'), icon: 'folder-outline', onPress: from(device.pickers.files) },
    ]
}
