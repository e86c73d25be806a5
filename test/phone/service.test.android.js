import { waitFor } from '@testing-library/react-native'
import { BackgroundTaskResult } from 'expo-background-task'
import { setImmediate as flushPromises } from 'node:timers/promises'
import { nextEvent } from '../contract/support.js'
import { NotifeeApiModule } from './fake/background.js'
import { phone } from './fake/phone.js'
import { createFixture } from './fixture.js'

const STATUS = { title: '2 downloads', body: '4 MB/s', fraction: 0.25, pauseLabel: 'Pause all' }
const { state } = phone

const inAnHour = () => ({ at: Date.now() + 3_600_000, title: 'Starting', body: '' })
const until = (expectation) => waitFor(expectation, { timeout: 30_000 })
const untilTaskCount = (count) => until(() => expect(state.headlessTaskCount).toBe(count))

async function setUp() {
    const { device } = await createFixture()
    let finishWaking
    const waking = new Promise((resolve) => (finishWaking = resolve))
    const wake = jest.fn(() => waking)
    await device.background.onWake(wake)
    return { ...device, wake, finishWaking }
}

async function setUpRunning() {
    const parts = await setUp()
    await parts.background.keepAwake(STATUS)
    await untilTaskCount(1)
    return parts
}

test('the service shows progress in the background until it is released', async () => {
    const { background, wake } = await setUpRunning()
    expect(state.service).toMatchObject({ title: '2 downloads', android: { progress: { max: 1000, current: 250 } } })

    phone.setLifecycle('background')
    await background.keepAwake({ ...STATUS, body: 'a <b> & c', fraction: null })
    expect(state.service).toMatchObject({ body: 'a &lt;b> &amp; c', android: { progress: { indeterminate: true } } })

    await background.release()
    await untilTaskCount(0)
    expect(state.service).toBeNull()
    expect(wake).not.toHaveBeenCalled()
})

test('a release that comes before the service has started still stops it', async () => {
    const { background } = await setUp()
    await background.keepAwake(STATUS)
    await background.release()
    await until(() => expect(state.service).toBeNull())
})

test('a service that is not running is not told to stop, which would start it', async () => {
    const { background } = await setUp()
    NotifeeApiModule.stopForegroundService.mockClear()
    await background.release()
    expect(NotifeeApiModule.stopForegroundService).not.toHaveBeenCalled()
})

test.each(['foreground', 'background'])('Pause all is heard in the %s', async (lifecycle) => {
    const { notifications } = await setUpRunning()
    phone.setLifecycle(lifecycle)
    phone.pressServiceButton()
    expect(await nextEvent(notifications)).toEqual({ action: 'pause-all' })
    await untilTaskCount(1)
})

test('a start that Android refuses is made on the return to the app', async () => {
    const { background } = await setUp()
    phone.setLifecycle('background')
    await background.keepAwake(STATUS)
    expect(state.service).toBeNull()
    phone.setLifecycle('foreground')
    await untilTaskCount(1)
})

test('a service that ran out of hours comes back with the app, and one release ends both tasks', async () => {
    const { background } = await setUpRunning()
    phone.setLifecycle('background')
    phone.timeOutService()
    await untilTaskCount(1)
    phone.setLifecycle('foreground')
    await untilTaskCount(2)
    expect(state.service.title).toBe(STATUS.title)
    await background.release()
    await untilTaskCount(0)
})

test('there is one alarm, which may be overdue, and null clears it', async () => {
    const { background } = await setUp()
    const alarm = inAnHour()
    await background.wakeAt({ ...alarm, at: Date.now() - 1 })
    await background.wakeAt(alarm)
    expect(state.alarm.trigger.timestamp).toBe(alarm.at)
    await background.wakeAt(null)
    expect(state.alarm).toBeNull()
})

test('an alarm starts the service, and holds it for as long as the core is waking', async () => {
    const { background, wake, finishWaking } = await setUp()
    await background.wakeAt(inAnHour())
    phone.setLifecycle('background')
    phone.fireAlarm()
    await untilTaskCount(2)
    expect(wake).toHaveBeenCalled()

    await background.release()
    await background.keepAwake(STATUS)
    expect(state.service.title).toBe(STATUS.title)

    await background.release()
    finishWaking()
    await untilTaskCount(0)
    expect(state.service).toBeNull()
})

test('an alarm during a download wakes the core, and leaves the progress and the next alarm in place', async () => {
    const { background, wake, finishWaking } = await setUpRunning()
    const next = inAnHour()
    await background.wakeAt(next)
    phone.fireAlarm()
    finishWaking()
    await until(() => expect(state.service.title).toBe(STATUS.title))
    expect(wake).toHaveBeenCalledTimes(1)
    expect(state.alarm.trigger.timestamp).toBe(next.at)
})

test('the periodic task does not finish until the service has stopped', async () => {
    const { background, wake, finishWaking } = await setUpRunning()
    finishWaking()
    const onTaskFinished = jest.fn()
    const periodicTask = phone.runPeriodicTask().then(onTaskFinished)
    await until(() => expect(wake).toHaveBeenCalled())
    await flushPromises()
    expect(onTaskFinished).not.toHaveBeenCalled()

    await background.release()
    await periodicTask
    expect(state.service).toBeNull()
})

test('the periodic task finishes when Android has refused to start the service', async () => {
    const { background, finishWaking } = await setUp()
    phone.setLifecycle('background')
    await background.keepAwake(STATUS)
    finishWaking()
    expect(await phone.runPeriodicTask()).toBe(BackgroundTaskResult.Success)
})
