import { screen } from '@testing-library/react-native'
import { pages } from '../../src/pages.js'
import { routes } from '../../src/routes.js'
import { isAndroid } from './fake/state.js'
import { enterText, findHeading, launchAppForEachTest, listRawStrings, pressButton, pressTab } from './launch-app.js'

// The fake HTTP client fails every host except loopback without opening a socket.
const UNREACHABLE_URL = 'https://files.invalid/archive.zip'

launchAppForEachTest()

async function openPlannerEditor(tabName, buttonName) {
    await pressTab('Planner')
    await pressTab(tabName)
    await pressButton(buttonName)
}

async function openTool(name) {
    await pressTab('Tools')
    await pressButton(name)
}

async function openAddMany() {
    await pressButton('More')
    await pressButton('Add many links')
}

async function openNewTask() {
    await pressButton('Add download')
    await enterText('Link', UNREACHABLE_URL)
    await pressButton('Download')
    if (isAndroid) {
        await pressButton('Use app folder')
    }
    await pressButton('archive.zip')
}

async function openNewQueue() {
    await openPlannerEditor('Queues', 'New queue')
    await enterText('Name', 'Night')
    await pressButton('Save')
    await pressButton('Night')
}

const ROUTE_CASES = [
    { route: routes.home, heading: 'Downloads', open: () => pressTab('Downloads') },
    { route: routes.addDownload, heading: 'Add download', open: () => pressButton('Add download') },
    { route: routes.addMany, heading: 'Add many links', open: openAddMany },
    { route: routes.taskDetail, heading: 'archive.zip', open: openNewTask },
    { route: routes.queueDetail, heading: 'Night', open: openNewQueue },
    { route: routes.queueEdit, heading: 'New queue', open: () => openPlannerEditor('Queues', 'New queue') },
    { route: routes.scheduleEdit, heading: 'New schedule', open: () => openPlannerEditor('Schedules', 'New schedule') },
    { route: routes.labelEdit, heading: 'New label', open: () => openPlannerEditor('Labels', 'New label') },
    { route: routes.fileJoiner, heading: 'File Joiner', open: () => openTool('File Joiner') },
    { route: routes.rangeJoiner, heading: 'Range Joiner', open: () => openTool('Range Joiner') },
    { route: routes.hashChecker, heading: 'Hash Checker', open: () => openTool('Hash Checker') },
    { route: routes.privateBox, heading: 'Private Box', open: () => openTool('Private Box') },
]

test('every route has a test case', () => {
    expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(Object.values(routes)))
})

test.each(ROUTE_CASES)('the $route route renders its screen', async ({ route, heading, open }) => {
    await open()
    expect(await findHeading(heading)).toBeVisible()
    expect(screen.UNSAFE_getAllByType(pages[route])).toHaveLength(1)
    expect(listRawStrings(screen.root)).toEqual([])
})

test.each([
    ['Downloads', 'Total speed'],
    ['Browser', 'Find files and videos'],
    ['Planner', 'Schedules'],
    ['Tools', 'File Joiner'],
    ['Settings', 'Default threads'],
])('the %s tab renders its screen', async (tabName, expectedText) => {
    await pressTab(tabName)
    expect(await screen.findByText(expectedText)).toBeVisible()
    expect(listRawStrings(screen.root)).toEqual([])
})
