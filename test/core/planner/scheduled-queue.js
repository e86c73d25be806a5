import { openPlannerApp } from './planner-app.js'

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]

/** Opens the app with one task in a queue that is scheduled with `fields`. */
export async function openScheduledQueue(t, fields, { taskName = 'large', ...options } = {}) {
    const app = await openPlannerApp(t, options)
    const queueId = app.queue.save({ name: 'Night' })
    const input = { targetType: 'queue', targetId: queueId, ...fields }
    const scheduleId = app.schedule.save(input)
    const [taskId] = await app.addTasks([taskName], { queueId })
    return {
        app,
        queueId,
        scheduleId,
        taskId,
        editSchedule: (changes) => app.schedule.save({ ...input, id: scheduleId, ...changes }),
        async getStatusAt(dateTime) {
            await app.jumpTo(dateTime)
            return app.getStatus(taskId)
        },
    }
}
