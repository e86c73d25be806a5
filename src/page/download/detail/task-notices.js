import { useTranslation } from 'react-i18next'
import { Notice } from '../../../comp/notice.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { isHeldBySchedule } from '../../../download/task.js'
import { nextPortion } from '../../../file/portion.js'
import { formatPortion } from '../../../locale/format.js'
import { hostOf } from '../../../util/url.js'
import { useFolderChoice } from '../../shared/folders.js'
import { ProblemNotice } from '../../shared/problem-notice.js'
import { useCopy } from '../../shared/use-copy.js'
import { useCore } from '../../shared/use-core.js'
import { useGo } from '../../shared/use-go.js'
import { NextRun } from '../next-run.js'
import { describeSize, describeStatus, describeTrouble, isStorageProblem } from '../task-status.js'
import { useTaskActions } from '../use-task-actions.js'
import { useHashActions } from './use-hash-actions.js'

function FailureNotice({ task }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const dialogs = useDialogs()
    const taskActions = useTaskActions()
    const describeFolderChoice = useFolderChoice()
    const copy = useCopy()
    const { id, error } = task

    const chooseFolder = () =>
        dialogs.select(
            describeFolderChoice({ onChange: (folder) => download.setFolder(id, folder).then(() => download.resume([id])) }),
        )
    const startOver = () =>
        dialogs.ask({
            title: t('task.startOver'),
            text: t('task.deleteUnfinished'),
            submitTitle: t('task.startOver'),
            kind: 'danger',
            onSubmit: () => download.redownload(id),
        })
    // The host alone, because a path can be a secret too.
    const details = [
        task.errorMessage,
        `${error.code} ${JSON.stringify(error.details)}`,
        hostOf(task.url),
        describeSize(task),
    ]

    const actions = [
        isStorageProblem(error)
            ? !task.isPrivate && { title: t('storage.choose'), icon: 'folder-outline', onPress: chooseFolder }
            : taskActions.renew(task),
        { title: t('task.copyDetails'), icon: 'content-copy', onPress: () => copy(details.join('\n')) },
        task.downloadedBytes > 0 && { title: t('task.startOver'), icon: 'restart', onPress: startOver },
    ]
    return <ProblemNotice problem={error} actions={actions} />
}

function HashNotice({ task }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const dialogs = useDialogs()
    const { editExpected } = useHashActions(task)
    const copy = useCopy()
    const algorithm = t(`hash.${task.hashAlgo ?? 'sha256'}`)

    if (task.hashResult === 'mismatch') {
        const actions = [
            task.url && {
                title: t('task.redownload'),
                icon: 'download',
                kind: 'main',
                onPress: () => dialogs.attempt(() => download.redownload(task.id)),
            },
            { title: t('hash.correct'), onPress: editExpected },
        ]
        return (
            <Notice
                tone="bad"
                title={t('hash.mismatchTitle', { algorithm })}
                text={t('hash.mismatchText', { expected: task.expectedHash, actual: task.actualHash })}
                actions={actions}
            />
        )
    }
    if (task.hashResult === 'match') {
        return <Notice tone="good" title={t('hash.matchTitle', { algorithm })} text={task.actualHash} />
    }
    const actions = [
        { title: t('common.copy'), icon: 'content-copy', onPress: () => copy(task.actualHash) },
        { title: t('hash.compare'), onPress: editExpected },
    ]
    return <Notice tone="dim" title={algorithm} text={task.actualHash} actions={actions} />
}

export function TaskNotices({ task }) {
    const { t } = useTranslation()
    const { download } = useCore()
    const dialogs = useDialogs()
    const go = useGo()
    const nextPart = {
        title: t('portion.next'),
        icon: 'download',
        onPress: () => dialogs.attempt(async () => go.toAdd(await download.draftNextPart(task.id))),
    }
    return (
        <>
            {isHeldBySchedule(task) ? <NextRun task={task} /> : null}
            {task.error ? <FailureNotice task={task} /> : null}
            {task.retry ? <Notice title={describeTrouble(task)} text={describeStatus(task)} /> : null}
            {task.actualHash ? <HashNotice task={task} /> : null}
            {task.portion && task.hashResult === 'mismatch' ? (
                <Notice title={t('portion.hashHint')} text={t('portion.hashText')} />
            ) : null}
            {task.isPublicCopyLeft && task.isPrivate ? <ProblemNotice problem={{ code: 'public-copy-left' }} /> : null}
            {task.notes.map((note) => (
                <Notice
                    key={note}
                    tone={note === 'restarted' ? 'accent' : 'dim'}
                    title={t(`note.${note}.0`)}
                    text={t(`note.${note}.1`)}
                />
            ))}
            {task.portion && task.state === 'completed' ? (
                <Notice
                    tone="dim"
                    title={t('portion.done', { portion: formatPortion(task.portion) })}
                    text={t('portion.joinLater')}
                    actions={[nextPortion(task) && nextPart]}
                />
            ) : null}
        </>
    )
}
