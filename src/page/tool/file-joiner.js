import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, layout } from '../../comp/layout.js'
import { List } from '../../comp/list.js'
import { ItemRow } from '../../comp/rows.js'
import { Screen } from '../../comp/screen.js'
import { Caption } from '../../comp/text.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { joinFacts } from '../../locale/format.js'
import { formatBytes } from '../../locale/size.js'
import { space } from '../../theme.js'
import { readPartName } from '../../tool/part-sequence.js'
import { useCore } from '../shared/use-core.js'
import { useFileSources } from './use-file-sources.js'
import { useJoin } from './use-join.js'

export function FileJoinerPage() {
    const { t } = useTranslation()
    const { tool } = useCore()
    const dialogs = useDialogs()
    const [plan, setPlan] = useState(null)
    const { summary, action } = useJoin(plan)

    const mayAskForFolder = () =>
        dialogs.ask({
            title: t('fileJoiner.folderTitle'),
            text: t('fileJoiner.folderText'),
            submitTitle: t('storage.choose'),
        })
    const sources = useFileSources({
        accepts: readPartName,
        onPick: async ([file]) => setPlan(await tool.planParts(file, mayAskForFolder)),
    })

    const header = plan && (
        <Column gap={space.inset}>
            {summary}
            <Caption>{joinFacts(t('tools.parts', { count: plan.parts.length }), formatBytes(plan.whole.end))}</Caption>
        </Column>
    )
    return (
        <Screen
            title={t('fileJoiner.title')}
            scrolls={false}
            actions={[action, plan && { title: t('fileJoiner.another'), onPress: () => setPlan(null) }]}
        >
            <List
                items={plan?.parts ?? []}
                keyOf={({ ref }) => ref}
                renderItem={({ name, size }) => <ItemRow icon="file-outline" title={name} value={formatBytes(size)} />}
                ListHeaderComponent={header}
                isOnPanel={false}
                contentContainerStyle={layout.gutters}
                empty={{
                    icon: 'file-multiple-outline',
                    title: t('fileJoiner.emptyTitle'),
                    text: t('fileJoiner.emptyText'),
                    actions: sources,
                }}
            />
        </Screen>
    )
}
