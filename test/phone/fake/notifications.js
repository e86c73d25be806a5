import { createExpoModule, isAndroid, nativeError, state } from './state.js'

function describePermission() {
    const status = state.notificationPermission
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' }
}

export const ExpoNotificationPermissionsModule = {
    getPermissionsAsync: async () => describePermission(),
    async requestPermissionsAsync() {
        if (state.notificationPermission === 'undetermined') {
            state.notificationPermission = 'granted'
        }
        return describePermission()
    },
}

export const ExpoNotificationChannelManager = { setNotificationChannelAsync: async (id) => void state.channels.add(id) }

export const ExpoNotificationChannelGroupManager = {}

export const ExpoNotificationScheduler = {
    async scheduleNotificationAsync(identifier, content, trigger) {
        const at = trigger?.timestamp
        if (isAndroid ? !state.channels.has(trigger.channelId) : Math.floor(at / 1000) * 1000 <= Date.now()) {
            throw nativeError('Failed to schedule the notification.')
        }
        const notifications = at ? state.waitingNotifications : state.shownNotifications
        notifications.set(identifier, { ...content, at })
        return identifier
    },
    cancelScheduledNotificationAsync: async (id) => void state.waitingNotifications.delete(id),
}

export const ExpoNotificationPresenter = { dismissNotificationAsync: async (id) => void state.shownNotifications.delete(id) }

export const ExpoNotificationsHandlerModule = createExpoModule()

export const NotificationsServerRegistrationModule = { getRegistrationInfoAsync: async () => null }

export const ExpoNotificationsEmitter = createExpoModule({
    getLastNotificationResponse: () => state.lastTap,
    clearLastNotificationResponse: () => void (state.lastTap = null),
})

export function tapNotification(identifier) {
    const { data, ...text } = state.shownNotifications.get(identifier)
    const content = isAndroid ? { ...text, dataString: JSON.stringify(data) } : { ...text, data }
    state.lastTap = { notification: { request: { identifier, content } } }
    ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', state.lastTap)
}
