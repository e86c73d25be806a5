import { memo, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSnapshot } from 'valtio'
import { BackButtonHandler } from '../comp/back-button-handler.js'
import { BottomBar } from '../comp/bottom-bar.js'
import { layout } from '../comp/layout.js'
import { Layer } from '../comp/layer.js'
import { isLinkList } from '../input/link-list.js'
import { BrowserPage } from './browser/browser.js'
import { DownloadsPage } from './download/list/downloads.js'
import { PlannerPage } from './planner/planner.js'
import { SettingsPage } from './settings/settings.js'
import { useCore } from './shared/use-core.js'
import { useGo } from './shared/use-go.js'
import { ToolsPage } from './tool/tools.js'

const PLACES = [
    { value: 'downloads', icon: 'download', Page: memo(DownloadsPage) },
    { value: 'browser', icon: 'web', Page: memo(BrowserPage) },
    { value: 'planner', icon: 'calendar-clock', Page: memo(PlannerPage) },
    { value: 'tools', icon: 'toolbox-outline', Page: memo(ToolsPage) },
    { value: 'settings', icon: 'cog-outline', Page: memo(SettingsPage) },
]

/** Goes where a shared link or a tapped notification points. A link only ever fills in a form. */
function useVisits() {
    const { background, download } = useCore()
    const go = useGo()
    const { visit } = useSnapshot(background.state)
    useEffect(() => {
        const { text, taskId } = (visit && background.takeVisit()) ?? {}
        if (text !== undefined && isLinkList(text)) {
            go.toAddMany(text)
        } else if (text !== undefined) {
            go.toAdd({ url: text })
        } else if (download.get(taskId)?.isPrivate === false) {
            go.toTask(taskId)
        }
    }, [visit, background, download, go])
}

/** The five places. Each stays mounted once visited, so that pages and scroll positions are kept. */
export function HomePage({ navigation, route }) {
    const { t } = useTranslation()
    const { place = 'downloads', shownTaskId } = route.params ?? {}
    const [visited, setVisited] = useState([place])

    function showTab(tabName) {
        // The hidden tab stays mounted, so its input would keep the keyboard open.
        Keyboard.dismiss()
        navigation.setParams({ place: tabName })
    }

    if (!visited.includes(place)) {
        setVisited([...visited, place])
    }
    useVisits()

    return (
        <View style={layout.fill}>
            <View style={layout.fill}>
                {PLACES.filter(({ value }) => visited.includes(value)).map(({ value, Page }) => (
                    <Layer key={value} isShown={value === place}>
                        <Page shownTaskId={shownTaskId} />
                    </Layer>
                ))}
            </View>
            <BackButtonHandler onBack={place !== 'downloads' && place !== 'browser' && (() => showTab('downloads'))} />
            <BottomBar
                items={PLACES.map((item) => ({ ...item, title: t(`${item.value}.title`) }))}
                value={place}
                onChange={showTab}
            />
        </View>
    )
}
