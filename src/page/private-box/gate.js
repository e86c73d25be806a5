import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { Button } from '../../comp/button.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { formatCountdown } from '../../locale/format.js'
import { useCore } from '../shared/use-core.js'
import { PinScreen } from './pin-screen.js'

export function Gate() {
    const { t } = useTranslation()
    const { privateBox } = useCore()
    const dialogs = useDialogs()
    const { biometricEnabled, lockedSeconds } = useSnapshot(privateBox.state)

    const offerErasing = () =>
        dialogs.ask({
            title: t('box.eraseTitle'),
            text: t('box.eraseText'),
            submitTitle: t('box.erase'),
            kind: 'danger',
            onSubmit: privateBox.erase,
        })

    return (
        <PinScreen
            key={lockedSeconds > 0}
            prompt={lockedSeconds > 0 ? t('box.lockedTitle') : t('box.enterPin')}
            lockout={lockedSeconds > 0 ? t('box.lockedText', { time: formatCountdown(lockedSeconds) }) : null}
            submitTitle={t('box.unlock')}
            corner={
                biometricEnabled && {
                    icon: 'fingerprint',
                    label: t('box.biometrics'),
                    onPress: privateBox.unlockWithBiometrics,
                }
            }
            headerEnd={<Button kind="quiet" title={t('box.forgot')} onPress={offerErasing} />}
            onSubmit={privateBox.unlock}
        />
    )
}
