import { SECOND_MS } from '../constant.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'
import { createFileActions } from './file-actions.js'
import { createFolderActions } from './folder-actions.js'
import { createStorageState } from './storage-state.js'

const CARD_POLL_MS = 3 * SECOND_MS

export function createStorage(core, { collections }) {
    const { clock, lifecycle } = core.device
    const states = createStorageState(collections.storage)
    const folderActions = createFolderActions(core, states)
    const { removeTemporaryFiles, removePartialOutputs, ...fileActions } = createFileActions(core, states)
    const cleanUps = createCleanUps()
    const isUsingCard = () => core.download.runner.runningIds().some((id) => core.download.get(id).volume === 'sd')
    return {
        ...states,
        ...folderActions,
        ...fileActions,
        async start() {
            await removeTemporaryFiles()
            await folderActions.refresh()
            cleanUps.add(
                lifecycle.subscribe(folderActions.refresh),
                lifecycle.subscribe(removePartialOutputs),
                repeatEvery(clock, CARD_POLL_MS, () => isUsingCard() && folderActions.refresh()),
            )
        },
        stop: cleanUps.run,
    }
}
