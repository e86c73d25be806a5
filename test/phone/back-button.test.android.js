import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { findHeading, launchAppForEachTest, pressButton, pressTab } from './launch-app.js'

launchAppForEachTest()

function pressBackButton() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

test('the back button closes a screen', async () => {
    await pressButton('Add download')
    await findHeading('Add download')
    pressBackButton()
    expect(await findHeading('Downloads')).toBeVisible()
})

test('the back button closes a sheet', async () => {
    await pressButton('More')
    await screen.findByText('Add many links')
    pressBackButton()
    expect(screen.queryByText('Add many links')).toBeNull()
})

test.each(['Browser', 'Settings'])('the back button returns from the %s tab to Downloads', async (tabName) => {
    await pressTab(tabName)
    pressBackButton()
    expect(await findHeading('Downloads')).toBeVisible()
})

test('the back button closes the search bar', async () => {
    await pressButton('Search')
    await screen.findByLabelText('Close search')
    pressBackButton()
    expect(await findHeading('Downloads')).toBeVisible()
})
