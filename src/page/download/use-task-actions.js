import { useTranslation } from 'react-i18next'
import { useDialogs } from '../../comp/use-dialogs.js'
import { UNDO_MS } from '../../download/remove-actions.js'
import { canPause, canResume, isHeldBySchedule } from '../../download/task.js'
import { formatPlace } from '../../locale/format.js'
import { useConfirmInterruption } from '../shared/use-confirm-interruption.js'
import { useCopy } from '../shared/use-copy.js'
import { useCore } from '../shared/use-core.js'
import { useFileActions } from '../shared/use-file-actions.js'
import { useGo } from '../shared/use-go.js'
import { signInFields } from './request-fields.js'

const idsOf = (tasks) => tasks.map(({ id }) => id)
const fileOf = ({ storagePath, fileName }) => ({ ref: storagePath, name: fileName })

/**
 * What can be done to tasks, each as a function that gives `{ title, icon, onPress }` for a button or a menu, or something
 * falsy where it does not apply.
 */
export function useTaskActions() {
    const { t } = useTranslation()
    const { browser, download, privateBox, schedule } = useCore()
    const dialogs = useDialogs()
    const fileActions = useFileActions()
    const confirmInterruption = useConfirmInterruption()
    const copy = useCopy()
    const go = useGo()
    const action = (title, icon, run) => ({ title, icon, onPress: () => dialogs.attempt(run) })

    async function pause(tasks) {
        if (await confirmInterruption(idsOf(tasks))) {
            await download.pause(idsOf(tasks))
        }
    }

    function removeFromList(tasks) {
        const undo = download.removeWithUndo(idsOf(tasks))
        dialogs.toast(t('task.removed', { count: tasks.length }), {
            ms: UNDO_MS,
            action: { title: t('common.undo'), onPress: undo },
        })
    }

    async function remove(tasks) {
        const [{ isPrivate, fileName }] = tasks
        const hasChoice = !isPrivate && tasks.some(({ storagePath, replaces }) => storagePath || replaces)
        const answer = await dialogs.ask({
            title: t('task.deleteTitle', { count: tasks.length, name: fileName }),
            text: isPrivate
                ? t('box.deleteText')
                : tasks.some(({ state }) => state !== 'completed') && t('task.deleteUnfinished'),
            fields: [
                hasChoice && {
                    name: 'deletesFile',
                    control: 'switch',
                    label: t('task.deleteFile', { count: tasks.length }),
                },
            ],
            initial: { deletesFile: isPrivate },
            submitTitle: t('common.delete'),
            kind: 'danger',
        })
        if (answer) {
            await (answer.deletesFile ? download.remove(idsOf(tasks), answer) : removeFromList(tasks))
        }
    }

    async function hide(tasks) {
        if (!privateBox.state.hasPin) {
            return go.toBox(idsOf(tasks))
        }
        if (!(await confirmInterruption(idsOf(tasks)))) {
            return
        }
        await dialogs.runJob(t('box.moving'), (job) => privateBox.moveIn(idsOf(tasks), job))
        dialogs.toast(t('box.moved', { count: tasks.length }))
    }

    async function renew({ id }) {
        const { pageUrl } = await download.loadRequest(id).catch(() => ({}))
        const paste = () =>
            dialogs.ask({
                title: t('task.renew'),
                text: t('task.renewText'),
                fields: [
                    {
                        name: 'url',
                        label: t('task.newLink'),
                        hint: t('task.newLinkHint'),
                        inputMode: 'url',
                        autoFocus: true,
                    },
                    ...signInFields(),
                ],
                initial: { url: '', username: '', password: '' },
                submitTitle: t('task.carryOn'),
                onSubmit: (draft) => download.renewLink(id, draft),
            })
        function reopen() {
            browser.beginRenewal(id, pageUrl)
            go.toPlace('browser')
        }
        const items = [action(t('task.reopenPage'), 'web', reopen), action(t('task.pasteLink'), 'link-variant', paste)]
        await (pageUrl ? dialogs.menu({ title: t('task.renew'), items }) : paste())
    }

    const actions = {
        pause: (tasks, title = t('task.pause')) => tasks.some(canPause) && action(title, 'pause', () => pause(tasks)),
        resume(tasks, title) {
            const isRetry = tasks.every(({ state }) => state === 'failed')
            const ownTitle = isRetry ? t('task.retry') : t('task.resume')
            return (
                tasks.some(canResume) &&
                action(title ?? ownTitle, isRetry ? 'refresh' : 'play', () => download.resume(idsOf(tasks)))
            )
        },
        remove: (tasks) => action(t('common.delete'), 'trash-can-outline', () => remove(tasks)),
        clear: (tasks) => tasks.length > 0 && action(t('downloads.clearFinished'), 'broom', () => removeFromList(tasks)),
        hide: (tasks) => !tasks[0].isPrivate && action(t('box.moveIn'), 'lock-outline', () => hide(tasks)),

        startNow: (task) =>
            isHeldBySchedule(task) && action(t('schedules.startNow'), 'play', () => schedule.skipFor(task.id)),
        open: (task) => task.state === 'completed' && fileActions.open(fileOf(task)),
        share: (task) => task.state === 'completed' && fileActions.share(fileOf(task)),
        renew: (task) => task.state !== 'completed' && action(t('task.renew'), 'link-variant', () => renew(task)),
        copyLink: (task) =>
            task.url &&
            action(t('task.copyLink'), 'content-copy', async () => copy((await download.loadRequest(task.id)).url)),

        exportTo: (task, describeFolderChoice) =>
            task.isPrivate &&
            action(t('box.export'), 'export', () => {
                const exportTo = privateBox.allowExport(task.id)
                async function onChange(folder) {
                    await dialogs.runJob(t('box.exporting'), (job) => exportTo(folder, job))
                    dialogs.toast(t('box.exported', { place: formatPlace(folder) }))
                }
                return dialogs.select(describeFolderChoice({ label: t('box.exportTo'), onChange }))
            }),

        main: (task) => actions.open(task) || actions.resume([task]) || actions.startNow(task) || actions.pause([task]),
    }
    return actions
}
