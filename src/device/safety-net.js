import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'wake'
const SHORTEST_INTERVAL_MINUTES = 15

/** Has the system call `wake` now and then, at times of its own choosing, to catch what an alarm could not start. */
export function registerSafetyNet(wake) {
    defineTask(TASK_NAME, async () => {
        await wake()
        return BackgroundTaskResult.Success
    })
    return registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
}
