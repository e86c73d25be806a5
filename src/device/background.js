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
        const handleAlarm = () => service.holdDuring(() => Promise.all([wake(), alarm.restore()]))

        async function handleEvent({ type, detail }) {
            if (type === EventType.ACTION_PRESS && detail.pressAction.id === PAUSE_ALL) {
                taps.emit({ action: PAUSE_ALL })
            } else if (type === SERVICE_TIMEOUT) {
                service.handleTimeout()
            } else if (type === EventType.DELIVERED && isAlarm(detail.notification)) {
                // This is the only sign of an alarm that finds the service already running.
                await handleAlarm()
            }
        }

        notifee.onForegroundEvent(handleEvent)
        notifee.onBackgroundEvent(handleEvent)
        notifee.registerForegroundService((notification) => {
            if (isAlarm(notification)) {
                handleAlarm()
            }
            return service.runTask()
        })
        return registerSafetyNet(async () => {
            await wake()
            // If this task launched the process, expo-task-manager destroys the JavaScript runtime 2 s after it finishes.
            // A service that outlived the runtime would hold its wake lock with nothing left to stop it.
            await service.waitUntilStopped()
        })
    }

    return {
        keepAwake: service.setStatus,
        release: () => service.setStatus(null),
        canWakeExactly: alarm.isAllowed,
        wakeAt: alarm.set,
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
        openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
        onWake,
    }
}

/** `onWake(wake)` is for the entry point, which must call it before the bundle has finished loading. */
export const createBackground = (taps) => (isAndroid ? createAndroidBackground(taps) : IOS_BACKGROUND)
