import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PIN_DIGITS } from '../../constant.js'
import { useCore } from '../shared/use-core.js'
import { PinScreen } from './pin-screen.js'

export function ChoosePin({ onChosen }) {
    const { t } = useTranslation()
    const { privateBox } = useCore()
    const [firstPin, setFirstPin] = useState(null)

    async function confirm(repeatedPin) {
        setFirstPin(null)
        await privateBox.setPin(firstPin, repeatedPin)
        onChosen()
    }

    return firstPin === null ? (
        <PinScreen
            prompt={t('box.choosePin')}
            hint={t('box.pinHint', PIN_DIGITS)}
            submitTitle={t('common.continue')}
            onSubmit={setFirstPin}
        />
    ) : (
        <PinScreen prompt={t('box.repeatPin')} submitTitle={t('box.savePin')} onSubmit={confirm} />
    )
}
