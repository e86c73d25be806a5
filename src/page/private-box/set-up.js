import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../comp/icon.js'
import { Column, layout } from '../../comp/layout.js'
import { Notice } from '../../comp/notice.js'
import { Screen } from '../../comp/screen.js'
import { Text } from '../../comp/text.js'
import { ChoosePin } from './choose-pin.js'

export function SetUp({ onDone }) {
    const { t } = useTranslation()
    const [hasRead, setHasRead] = useState(false)
    if (hasRead) {
        return <ChoosePin onChosen={onDone} />
    }
    return (
        <Screen
            title={t('box.title')}
            actions={[{ title: t('box.choosePin'), kind: 'main', onPress: () => setHasRead(true) }]}
        >
            <Column style={[layout.centered, layout.padded]}>
                <Icon name="lock" size={52} tone="accent" />
                <Text size="title" isCentered>
                    {t('box.setUpTitle')}
                </Text>
                <Text tone="dim" isCentered>
                    {t('box.setUpText')}
                </Text>
            </Column>
            <Notice title={t('box.uninstallTitle')} text={t('box.uninstallText')} />
            <Notice title={t('box.recoveryTitle')} text={t('box.recoveryText')} />
        </Screen>
    )
}
