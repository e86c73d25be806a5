import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../comp/button.js'
import { List } from '../../comp/list.js'
import { Screen } from '../../comp/screen.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { TaskRow } from '../download/task-row.js'
import { useTaskMenu } from '../download/use-task-menu.js'
import { useCore, useTasks } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { ChoosePin } from './choose-pin.js'

export function Contents() {
    const { t } = useTranslation()
    const { device, privateBox } = useCore()
    const dialogs = useDialogs()
    const go = useGo()
    const showTaskMenu = useTaskMenu()
    const tasks = useTasks({ isPrivate: true })
    const [isChangingPin, setIsChangingPin] = useState(false)

    function finishChangingPin() {
        setIsChangingPin(false)
        dialogs.toast(t('box.pinChanged'))
    }

    async function showSettings() {
        const { biometricEnabled } = privateBox.state
        const items = [
            { title: t('box.changePin'), icon: 'dialpad', onPress: () => setIsChangingPin(true) },
            (biometricEnabled || (await device.biometrics.isAvailable())) && {
                title: biometricEnabled ? t('box.biometricsOff') : t('box.biometricsOn'),
                icon: 'fingerprint',
                onPress: () => privateBox.setBiometrics(!biometricEnabled),
            },
        ]
        await dialogs.menu({ title: t('box.settings'), items })
    }

    const showMenu = (task) =>
        showTaskMenu(task, { title: t('queues.showTask'), icon: 'eye-outline', onPress: () => go.toTask(task.id) })
    const headerEnd = (
        <>
            <IconButton icon="lock-outline" label={t('box.lock')} onPress={privateBox.lock} />
            <IconButton icon="cog-outline" label={t('box.settings')} onPress={showSettings} />
        </>
    )

    return isChangingPin ? (
        <ChoosePin onChosen={finishChangingPin} />
    ) : (
        <Screen title={t('box.title')} headerEnd={headerEnd} scrolls={false}>
            <List
                items={[...tasks].reverse()}
                renderItem={({ id }) => <TaskRow id={id} onPress={showMenu} onLongPress={showMenu} />}
                empty={{ icon: 'lock-open-variant-outline', title: t('box.emptyTitle'), text: t('box.emptyText') }}
            />
        </Screen>
    )
}
