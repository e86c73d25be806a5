import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSnapshot } from 'valtio'
import { List } from '../../comp/list.js'
import { PlaceHeader } from '../../comp/screen.js'
import { Tabs } from '../../comp/tabs.js'
import { routes } from '../../routes.js'
import { LabelFilterBar, useLabelFilter } from '../shared/labels.js'
import { useCore, useTasks } from '../shared/use-core.js'
import { useGo } from '../shared/use-go.js'
import { LabelItem } from './label-item.js'
import { QueueItem } from './queue-item.js'
import { ScheduleItem } from './schedule-item.js'

const SECTIONS = {
    queues: { feature: 'queue', icon: 'format-list-numbered', Item: QueueItem, editRoute: routes.queueEdit },
    schedules: { feature: 'schedule', icon: 'clock-outline', Item: ScheduleItem, editRoute: routes.scheduleEdit },
    labels: { feature: 'label', icon: 'tag-outline', Item: LabelItem, editRoute: routes.labelEdit },
}

function SectionList({ section }) {
    const { t } = useTranslation()
    const core = useCore()
    const go = useGo()
    const tasks = useTasks()
    const { feature, icon, Item, editRoute } = SECTIONS[section]
    const all = useSnapshot(core[feature].saved).items.filter(({ targetId }) => !core.download.get(targetId)?.isPrivate)
    const labelled = useLabelFilter(all)
    const add = { title: t(`${section}.new`), icon: 'plus', onPress: () => go.to(editRoute, {}) }
    const empty =
        all.length > 0
            ? { title: t('downloads.noMatchTitle'), text: t('labels.noMatch') }
            : { title: t(`${section}.emptyTitle`), text: t(`${section}.emptyText`), actions: [add] }
    return (
        <List
            items={(section === 'labels' ? all : labelled).map((item) => ({ ...item }))}
            extraData={tasks}
            renderItem={(item) => <Item item={item} tasks={tasks} />}
            empty={{ icon, ...empty }}
            add={all.length > 0 ? add : null}
        />
    )
}

export function PlannerPage() {
    const { t } = useTranslation()
    const [section, setSection] = useState('queues')
    return (
        <>
            <PlaceHeader title={t('planner.title')} />
            <LabelFilterBar />
            <Tabs
                tabs={Object.keys(SECTIONS).map((value) => ({ value, title: t(`${value}.title`) }))}
                value={section}
                onChange={setSection}
            />
            <SectionList key={section} section={section} />
        </>
    )
}
