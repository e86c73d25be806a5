import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { Screen } from '../../comp/screen.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useTaskActions } from '../download/use-task-actions.js'
import { useCore } from '../shared/use-core.js'
import { Contents } from './contents.js'
import { Gate } from './gate.js'
import { SetUp } from './set-up.js'

/** `movingIds` are tasks that were sent here before there was a PIN. */
export function PrivateBoxPage({ route }) {
    const { t } = useTranslation()
    const { download, privateBox } = useCore()
    const dialogs = useDialogs()
    const actions = useTaskActions()
    const { isLoaded, hasPin, isUnlocked } = useSnapshot(privateBox.state)

    useEffect(() => {
        dialogs.attempt(privateBox.load)
        return privateBox.lock
    }, [dialogs, privateBox])
    // A sheet may be showing a private name when the box locks.
    useEffect(() => (isUnlocked ? dialogs.closeAll : undefined), [dialogs, isUnlocked])

    function moveWaitingTasks() {
        const tasks = (route.params.movingIds ?? []).map(download.get).filter(Boolean)
        return tasks.length > 0 && actions.hide(tasks).onPress()
    }

    if (!isLoaded) {
        return <Screen title={t('box.title')} />
    }
    return isUnlocked ? <Contents /> : hasPin ? <Gate /> : <SetUp onDone={moveWaitingTasks} />
}
