import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from 'react-native-notify-kit'
import { createTurns } from '../util/turns.js'
import { createServiceChannel, describeAlarm, SERVICE_ID } from './service-notification.js'

// The library refuses a time that has passed.
const SHORTEST_DELAY_MS = 1000

async function schedule(alarm) {
    if (!alarm) {
        await notifee.cancelTriggerNotification(SERVICE_ID)
        return
    }
    await createServiceChannel()
    await notifee.createTriggerNotification(describeAlarm(alarm), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(alarm.at, Date.now() + SHORTEST_DELAY_MS),
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    })
}

/** Android's exact alarm, which is one of the few things that may start the service with the app closed. */
export function createAlarm() {
    const inTurn = createTurns()
    let latest = null

    function set(alarm) {
        latest = alarm
        return inTurn(() => schedule(alarm))
    }

    return {
        set,
        isAllowed: async () =>
            (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED,
        /** The library deletes a fired alarm by its id, and so also a next one that was set in the same moment. */
        async restore() {
            if (latest?.at > Date.now()) {
                await set(latest)
            }
        },
    }
}
