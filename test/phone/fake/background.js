import { AppState, DeviceEventEmitter } from 'react-native'
import { createExpoModule, nativeError, state } from './state.js'

const EVENT_TASK = 'app.notifee.notification-event'
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task'
const EVENT_TYPES = { actionPress: 2, delivered: 3, timeout: 9 }
const BACKGROUND_TASKS_AVAILABLE = 2

export const headlessTasks = new Map()

const isOnScreen = () => AppState.currentState === 'active'

async function runHeadlessTask(name, data) {
    state.headlessTaskCount++
    await headlessTasks.get(name)()(data)
    state.headlessTaskCount--
}

function sendEvent(type, detail) {
    if (isOnScreen()) {
        DeviceEventEmitter.emit(EVENT_TASK, { type, detail })
    } else {
        runHeadlessTask(EVENT_TASK, { type, detail })
    }
}

/** ForegroundService.java: the first notification starts the task, and a later one of its id is an update. */
function startService(notification) {
    if (!state.service) {
        setTimeout(() => runHeadlessTask(SERVICE_TASK, { notification }))
    }
    if (!state.service || state.service.id === notification.id) {
        state.service = notification
    }
    sendEvent(EVENT_TYPES.delivered, { notification })
}

function checkChannel({ android }) {
    if (!android.asForegroundService || !state.channels.has(android.channelId)) {
        throw nativeError('Bad notification for startForeground')
    }
}

export const NotifeeApiModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    createChannel: async ({ id }) => void state.channels.add(id),
    async displayNotification(notification) {
        checkChannel(notification)
        if (!state.service && !isOnScreen()) {
            throw nativeError('android.app.ForegroundServiceStartNotAllowedException')
        }
        startService(notification)
    },
    stopForegroundService: jest.fn(async () => void (state.service = null)),
    async createTriggerNotification(notification, trigger) {
        checkChannel(notification)
        state.alarm = { notification, trigger }
    },
    cancelAllNotificationsWithIds: async () => void (state.alarm = null),
    getNotificationSettings: async () => ({ android: { alarm: Number(state.allowsExactAlarms) } }),
    openAlarmPermissionSettings: async () => void (state.handedOver = { action: 'alarm settings' }),
    openBatteryOptimizationSettings: async () => void (state.handedOver = { action: 'battery settings' }),
}

export function fireAlarm() {
    const { notification } = state.alarm
    state.alarm = null
    startService(notification)
}

export function pressServiceButton() {
    sendEvent(EVENT_TYPES.actionPress, {
        notification: state.service,
        pressAction: state.service.android.actions[0].pressAction,
    })
}

export function timeOutService() {
    const notification = state.service
    state.service = null
    sendEvent(EVENT_TYPES.timeout, { notification })
}

export const ExpoBackgroundTask = {
    getStatusAsync: async () => BACKGROUND_TASKS_AVAILABLE,
    registerTaskAsync: async (name, options) => void (state.periodicTask = { name, ...options }),
}

export const ExpoTaskManager = createExpoModule({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => state.periodicTask?.name === name,
    notifyTaskFinishedAsync: async (name, { result }) => state.periodicTask.finish(result),
})

/** Resolves to the result that the task reports. */
export function runPeriodicTask() {
    return new Promise((resolve) => {
        state.periodicTask.finish = resolve
        ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, {
            executionInfo: { eventId: '1', taskName: state.periodicTask.name },
        })
    })
}
