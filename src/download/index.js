import { createAddActions } from './add-actions.js'
import { createDownloadActions } from './download-actions.js'
import { createDownloadState } from './download-state.js'
import { createLinkActions } from './link-actions.js'
import { recoverTasks } from './recovery.js'
import { createRemoveActions } from './remove-actions.js'
import { createTaskRunner } from './task-runner.js'
import { createTaskSecrets } from './task-secrets.js'

export function createDownloads(core, loaded) {
    const tasks = createDownloadState(loaded.tasks, core.save)
    const secrets = createTaskSecrets(core.device)
    const runner = createTaskRunner({ core, tasks, secrets })
    const parts = { core, tasks, secrets, runner }
    const { erase, ...removeActions } = createRemoveActions(parts)
    return {
        ...tasks,
        ...createAddActions(parts),
        ...createLinkActions(parts),
        ...createDownloadActions(parts),
        ...removeActions,
        runner,
        start: () => recoverTasks({ ...parts, erase }, loaded),
    }
}
