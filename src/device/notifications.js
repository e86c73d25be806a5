import * as Notifications from 'expo-notifications'
import { createTurns } from '../util/turns.js'
import { isAndroid } from './platform.js'

const CHANNEL_ID = 'results'
const CHANNEL = { name: 'Results and reminders', importance: Notifications.AndroidImportance.DEFAULT }
const WHILE_APP_IS_OPEN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }

// iOS rounds a time down to the second, and refuses one that is then in the past.
const SHORTEST_DELAY_MS = 2000

function toTrigger(at) {
    if (at && at - Date.now() > SHORTEST_DELAY_MS) {
        return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID }
    }
    return isAndroid ? { channelId: CHANNEL_ID } : null
}

async function requestPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted)
}

async function show({ id, title, body, taskId, at }) {
    if (!(await Notifications.getPermissionsAsync()).granted) {
        return
    }
    if (isAndroid) {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL)
    }
    // On Android, one that is posted now leaves a waiting one of the same id in place.
    await Notifications.cancelScheduledNotificationAsync(id)
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { action: 'open', ...(taskId && { taskId }) } },
        trigger: toTrigger(at),
    })
}

async function cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id)
    await Notifications.dismissNotificationAsync(id)
}

export function createNotifications(taps) {
    const inTurn = createTurns()

    function reportTap(response) {
        const { action, taskId = null } = response?.notification.request.content.data ?? {}
        if (action === 'open') {
            Notifications.clearLastNotificationResponse()
            taps.emit({ action, taskId })
        }
    }

    Notifications.setNotificationHandler({ handleNotification: async () => WHILE_APP_IS_OPEN })
    Notifications.addNotificationResponseReceivedListener(reportTap)
    reportTap(Notifications.getLastNotificationResponse())

    return {
        requestPermission,
        show: (notification) => inTurn(() => show(notification)),
        cancel: (id) => inTurn(() => cancel(id)),
        subscribe: taps.subscribe,
    }
}
