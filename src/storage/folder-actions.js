import { isRunning } from '../download/task.js'
import { Failure } from '../failure.js'
import { isOwnRef } from '../file/ref.js'
import { APP_FOLDER, boxFolderOf } from './places.js'

const REMEMBERED_PLACES = 8

const isWritingToCard = (task) => isRunning(task) && task.volume === 'sd' && !task.isPrivate

export function createFolderActions(core, { saved, state }) {
    const { files, pickers, platform } = core.device
    const isReachable = ({ ref }) => !state.unreachableRefs.includes(ref)
    const exists = async ({ ref }) => isOwnRef(ref) || files.exists(ref).catch(() => false)

    /** Gives undefined if the picker is refused, and raises the banner if that leaves only the app's own folder. */
    async function pickFolder() {
        const place = await pickers.folder()
        state.isAccessDenied = place === null && isOwnRef(defaultFolder().ref)
        if (place) {
            saved.places = [place, ...saved.places.filter(({ ref }) => ref !== place.ref)].slice(0, REMEMBERED_PLACES)
            state.unreachableRefs = state.unreachableRefs.filter((ref) => ref !== place.ref)
        }
        return place ? { ...place } : undefined
    }

    function defaultFolder() {
        const chosen = core.settings.saved.defaultFolder
        return { ...(chosen && isReachable(chosen) ? chosen : APP_FOLDER) }
    }

    return {
        pickFolder,
        defaultFolder,
        // iOS forgets a picked folder when the app closes, and shows the app's own in Files.
        canPickFolders: platform === 'android',

        dismissBanner() {
            state.isAccessDenied = false
        },

        /** File managers cannot see the app's folder and uninstalling erases it, so the first download offers a better one. */
        shouldOfferFolder: () => platform === 'android' && !saved.hasOfferedFolder && !core.settings.saved.defaultFolder,

        settleDefaultFolder(place) {
            saved.hasOfferedFolder = true
            core.settings.set('defaultFolder', place ? { ...place } : null)
            return defaultFolder()
        },

        /** The place that a task's file goes to now. */
        async resolveFolder(task) {
            if (task.isPrivate) {
                return boxFolderOf(task)
            }
            if (await exists(task.folder)) {
                return task.folder
            }
            if (task.volume === 'sd') {
                throw new Failure('storage-unavailable')
            }
            state.isAccessDenied = true
            core.download.update(task.id, { folder: APP_FOLDER })
            return APP_FOLDER
        },

        /** No event reports a removed card or revoked access, so every directory in use is polled. */
        async refresh() {
            const { defaultFolder: defaultDirectory } = core.settings.saved
            const listCardTasks = () => core.download.runner.runningIds().map(core.download.get).filter(isWritingToCard)
            // `places` holds only the latest picks, so it may lack the default directory or a task's.
            const directories = [
                ...saved.places,
                defaultDirectory ?? APP_FOLDER,
                ...listCardTasks().map(({ folder }) => folder),
            ]
            const refs = [...new Set(directories.map(({ ref }) => ref))]
            const existsByIndex = await Promise.all(refs.map((ref) => exists({ ref })))
            const unreachableRefs = refs.filter((_, index) => !existsByIndex[index])

            const isDefaultNewlyRevoked =
                unreachableRefs.includes(defaultDirectory?.ref) &&
                defaultDirectory.volume !== 'sd' &&
                isReachable(defaultDirectory)
            state.isAccessDenied ||= isDefaultNewlyRevoked
            if (unreachableRefs.join() !== state.unreachableRefs.join()) {
                state.unreachableRefs = unreachableRefs
            }
            for (const { id } of listCardTasks().filter(({ folder }) => !isReachable(folder))) {
                await core.download.runner.fail(id, new Failure('storage-unavailable'))
            }
        },
    }
}
