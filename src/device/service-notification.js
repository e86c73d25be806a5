import notifee, { AndroidCategory, AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit'

// The alarm and the progress share one id, because a running service refuses a notification with another.
export const SERVICE_ID = 'service'
export const PAUSE_ALL = 'pause-all'

const CHANNEL = {
    id: 'progress',
    name: 'Download progress',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
}
const PROGRESS_STEPS = 1000

// The library reads every text as HTML.
const toHtml = (text) => (text ?? '').replace(/&/g, '&amp;').replace(/</g, '&lt;')

function toProgress(fraction) {
    if (!Number.isFinite(fraction)) {
        return { indeterminate: true }
    }
    return { max: PROGRESS_STEPS, current: Math.round(Math.min(Math.max(fraction, 0), 1) * PROGRESS_STEPS) }
}

function describe({ title, body }, kind, extras) {
    return {
        id: SERVICE_ID,
        title: toHtml(title),
        body: toHtml(body),
        data: { kind },
        android: {
            channelId: CHANNEL.id,
            asForegroundService: true,
            foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
            category: AndroidCategory.PROGRESS,
            // The plugin of expo-notifications writes this drawable.
            smallIcon: 'notification_icon',
            autoCancel: false,
            ongoing: true,
            onlyAlertOnce: true,
            ...extras,
        },
    }
}

export const createServiceChannel = () => notifee.createChannel(CHANNEL)

export const describeAlarm = (alarm) => describe(alarm, 'alarm')

export const isAlarm = (notification) => notification?.data?.kind === 'alarm'

export function describeProgress(status) {
    const actions = status.pauseLabel ? [{ title: toHtml(status.pauseLabel), pressAction: { id: PAUSE_ALL } }] : []
    return describe(status, 'progress', { progress: toProgress(status.fraction), actions })
}
