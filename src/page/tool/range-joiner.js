import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../comp/empty-state.js'
import { Screen } from '../../comp/screen.js'
import { SortableList } from '../../comp/sortable-list.js'
import { Caption } from '../../comp/text.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { formatPortion, joinFacts } from '../../locale/format.js'
import { formatBytes } from '../../locale/size.js'
import { planPortionJoin } from '../../tool/portion-plan.js'
import { useFileSources } from './use-file-sources.js'
import { useJoin } from './use-join.js'

export function RangeJoinerPage() {
    const { t } = useTranslation()
    const dialogs = useDialogs()
    const [files, setFiles] = useState([])
    const plan = useMemo(() => (files.length > 0 ? planPortionJoin(files) : null), [files])
    const { summary, action } = useJoin(plan)

    const without = (unwanted) => files.filter((file) => !unwanted.some(({ ref }) => ref === file.ref))
    const sources = useFileSources({ multiple: true, onPick: (picked) => setFiles([...without(picked), ...picked]) })
    const addMore = {
        title: t('rangeJoiner.add'),
        icon: 'plus',
        onPress: () => dialogs.menu({ title: t('rangeJoiner.add'), items: sources }),
    }

    const items = plan?.parts.map((part) => ({
        id: part.ref,
        title: part.name,
        detail: (
            <Caption>
                {joinFacts(formatBytes(part.size), plan.isSelfOrdering && formatPortion({ from: part.start, to: part.end }))}
            </Caption>
        ),
        menu: [{ title: t('rangeJoiner.remove'), icon: 'playlist-remove', onPress: () => setFiles(without([part])) }],
    }))
    const header = (
        <>
            {summary}
            <Caption>{plan?.isSelfOrdering ? t('rangeJoiner.selfOrdered') : t('rangeJoiner.orderHint')}</Caption>
        </>
    )

    return (
        <Screen title={t('rangeJoiner.title')} scrolls={false} actions={[action, plan && addMore]}>
            {plan ? (
                <SortableList
                    items={items}
                    header={header}
                    isFixed={plan.isSelfOrdering}
                    onReorder={(refs) => setFiles(refs.map((ref) => files.find((file) => file.ref === ref)))}
                />
            ) : (
                <EmptyState
                    icon="puzzle-outline"
                    title={t('rangeJoiner.emptyTitle')}
                    text={t('rangeJoiner.emptyText')}
                    actions={sources}
                />
            )}
        </Screen>
    )
}
