import { createDevice } from '../../src/device/index.js'
import { assertFails, nextEvent } from '../contract/support.js'
import { isAndroid } from './fake/state.js'
import { createFixture } from './fixture.js'

const LINK = 'https://example.com/a.zip'

test('an unknown host is named as such', async () => {
    const { device } = await createFixture()
    await assertFails(device.http.request({ url: 'https://nowhere.invalid/' }), 'host-not-found')
})

test.each(['openLink', 'shareText'])('a link that launched the app by %s waits for its listener', async (launch) => {
    const { phone } = await createFixture()
    phone.reset()
    phone[launch](LINK)
    expect(await nextEvent(createDevice().links)).toBe(LINK)
})

test('each link arrives once, with or without an event, and those of Expo do not', async () => {
    const { device, phone } = await createFixture()
    const heard = []
    device.links.subscribe((text) => heard.push(text))
    phone.openLink(`exp+tributary://expo-development-client/?url=${LINK}`)
    phone.openLink(`tributary://add?url=${LINK}`)
    phone.shareText('shared')
    phone.setLifecycle('background')
    phone.state.link = LINK
    phone.setLifecycle('foreground')
    expect(heard).toEqual([`tributary://add?url=${LINK}`, 'shared', LINK])
})

test('a link goes to another app, if there is one for it', async () => {
    const { device, phone } = await createFixture()
    await device.links.openExternal('tel:123')
    expect(phone.state.handedOver).toEqual({ action: 'open', url: 'tel:123' })
    phone.state.hasViewer = false
    await assertFails(device.links.openExternal('magnet:?xt=1'), 'no-viewer')
})

test('the tap that launched the app waits for its listener', async () => {
    const { device, phone } = await createFixture()
    await device.notifications.requestPermission()
    await device.notifications.show({ id: 'done', title: 'Done', body: '', taskId: 'a' })
    const { shownNotifications } = phone.state
    phone.reset()
    Object.assign(phone.state, { shownNotifications })
    phone.tapNotification('done')
    expect(await nextEvent(createDevice().notifications)).toEqual({ action: 'open', taskId: 'a' })
})

test('a notification waits for its time, unless that has come, and a cancel cannot overtake it', async () => {
    const { device, phone } = await createFixture()
    const show = (id, at) => device.notifications.show({ id, title: id, body: '', at })
    const tomorrow = Date.now() + 86_400_000
    await device.notifications.requestPermission()
    await Promise.all([
        show('due', Date.now()),
        show('later', tomorrow),
        show('dropped'),
        device.notifications.cancel('dropped'),
    ])
    expect([...phone.state.shownNotifications.keys()]).toEqual(['due'])
    expect(phone.state.waitingNotifications.get('later').at).toBe(tomorrow)
})

test('the periodic task wakes the core, and succeeds when it is done', async () => {
    const { device, phone } = await createFixture()
    const wake = jest.fn()
    await device.background.onWake(wake)
    expect(await phone.runPeriodicTask()).toBe(1)
    expect(wake).toHaveBeenCalledTimes(1)
})

test('only Android can wake exactly, and only when allowed', async () => {
    const { device, phone } = await createFixture()
    expect(await device.background.canWakeExactly()).toBe(isAndroid)
    phone.state.allowsExactAlarms = false
    expect(await device.background.canWakeExactly()).toBe(false)
})

test('a prompt over the app is not the background', async () => {
    const { device, phone } = await createFixture()
    phone.setAppState('inactive')
    expect(await device.lifecycle.read()).toBe('foreground')
})

test('the inactive state of iOS emits no lifecycle event', async () => {
    const { device, phone } = await createFixture()
    const listener = jest.fn()
    device.lifecycle.subscribe(listener)
    for (const appState of ['inactive', 'active', 'inactive', 'background', 'active']) {
        phone.setAppState(appState)
    }
    expect(listener.mock.calls).toEqual([['background'], ['foreground']])
})

test('a secret screen is guarded until it is not', async () => {
    const { device, phone } = await createFixture()
    await device.screen.setSecret(true)
    expect([...phone.state.screenGuards]).toEqual(isAndroid ? ['capture'] : ['capture', 'switcher'])
    await device.screen.setSecret(false)
    expect([...phone.state.screenGuards]).toEqual([])
})

test('cookies are those of the web view', async () => {
    const { device, phone } = await createFixture()
    phone.state.cookies.set('example.com', 'a=1; b=2')
    expect(await device.cookies.get(LINK)).toBe('a=1; b=2')
    await device.cookies.clear()
    expect(await device.cookies.get(LINK)).toBe('')
})
