import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { Button } from '../../comp/button.js'
import { Chip } from '../../comp/chip.js'
import { layout, Row } from '../../comp/layout.js'
import { Caption } from '../../comp/text.js'
import { useCore } from './use-core.js'

export function LabelChip({ id }) {
    const label = useSnapshot(useCore().label.saved).items.find((item) => item.id === id)
    return label ? <Chip title={label.name} dotColor={label.color} /> : null
}

/** The items that have the label being filtered by, or all of them. */
export function useLabelFilter(items) {
    const { filterId } = useSnapshot(useCore().label.state)
    return useMemo(() => (filterId ? items.filter(({ labelId }) => labelId === filterId) : items), [items, filterId])
}

export function LabelFilterBar() {
    const { t } = useTranslation()
    const { label } = useCore()
    const { filterId } = useSnapshot(label.state)
    return filterId ? (
        <Row isSpread style={layout.gutters}>
            <Row style={layout.fill}>
                <Caption>{t('labels.filter')}</Caption>
                <LabelChip id={filterId} />
            </Row>
            <Button kind="quiet" icon="close" title={t('labels.clearFilter')} onPress={() => label.filterBy(null)} />
        </Row>
    ) : null
}
