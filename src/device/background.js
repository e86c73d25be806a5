import notifee, { EventType } from 'react-native-notify-kit'
import { createAlarm } from './alarm.js'
import { isAndroid } from './platform.js'
import { registerSafetyNet } from './safety-net.js'
import { isAlarm, PAUSE_ALL } from './service-notification.js'
import { createService } from './service.js'

// The library sends this event, but its `EventType` has no name for it.
const SERVICE_TIMEOUT = 9

const doNothing = async () => {}

/** iOS has no service, no exact alarm, and no settings page for either. */
const IOS_BACKGROUND = {
    keepAwake: doNothing,
    release: doNothing,
    canWakeExactly: async () => false,
    wakeAt: doNothing,
    openAlarmSettings: doNothing,
    openBatterySettings: doNothing,
    onWake: registerSafetyNet,
}

function createAndroidBackground(taps) {
    const service = createService()
    const alarm = createAlarm()

    function onWake(wake) {
        const answerAlarm = () => service.holdDuring(() => Promise.all([wake(), alarm.restore()]))

        async function handleEvent({ type, detail }) {
            if (type === EventType.ACTION_PRESS && detail.pressAction.id === PAUSE_ALL) {
                taps.emit({ action: PAUSE_ALL })
            } else if (type === SERVICE_TIMEOUT) {
                service.noteTimeout()
            } else if (type === EventType.DELIVERED && isAlarm(detail.notification)) {
                // This is the only sign of an alarm that finds the service already running.
                await answerAlarm()
            }
        }

        notifee.onForegroundEvent(handleEvent)
        notifee.onBackgroundEvent(handleEvent)
        notifee.registerForegroundService((notification) => {
            if (isAlarm(notification)) {
                answerAlarm()
            }
            return service.runTask()
        })
        return registerSafetyNet(wake)
    }

    return {
        keepAwake: service.want,
        release: () => service.want(null),
        canWakeExactly: alarm.isAllowed,
        wakeAt: alarm.set,
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
        openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
        onWake,
    }
}

/** `onWake(wake)` is for the entry point, which must call it before the bundle has finished loading. */
export const createBackground = (taps) => (isAndroid ? createAndroidBackground(taps) : IOS_BACKGROUND)
