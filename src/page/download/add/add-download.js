import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormError, FormFields } from '../../../comp/form-fields.js'
import { Notice } from '../../../comp/notice.js'
import { Screen } from '../../../comp/screen.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { useForm } from '../../../comp/use-form.js'
import { useLeaveGuard } from '../../../comp/use-leave-guard.js'
import { THREADS } from '../../../constant.js'
import { isLinkList } from '../../../input/link-list.js'
import { endsInFileName, parseLink, tidyLink } from '../../../input/link.js'
import { routes } from '../../../routes.js'
import { useFolderOffer } from '../../shared/folders.js'
import { PasteButton } from '../../shared/paste-button.js'
import { qualityOptions } from '../../shared/qualities.js'
import { timeField } from '../../shared/time-field.js'
import { useCore } from '../../shared/use-core.js'
import { useGo } from '../../shared/use-go.js'
import { useIsConcealed, useLeaveWhen } from '../../shared/use-leave-when.js'
import { NO_REQUEST_DETAILS } from '../request-fields.js'
import { LinkStatus } from './link-status.js'
import { OptionRows } from './option-rows.js'
import { SpaceWarning } from './space-warning.js'
import { useProbe } from './use-probe.js'
import { useShowAddedTask } from './use-show-added-task.js'
import { useFreeBytesByVolume, VolumeField } from './volume-field.js'

// More than a keyboard's ".com" key or a word that it completes.
const PASTED_LENGTH = 12

const BLANK = {
    url: '',
    fileName: null,
    queueId: null,
    labelId: null,
    portion: null,
    expectedHash: '',
    isScheduled: false,
    startAt: '',
    ...NO_REQUEST_DETAILS,
}

export function AddDownloadPage({ navigation, route }) {
    const { t } = useTranslation()
    const { browser, download, settings, storage } = useCore()
    const dialogs = useDialogs()
    const go = useGo()
    const showAddedTask = useShowAddedTask()
    const settleFolder = useFolderOffer()
    const freeBytesByVolume = useFreeBytesByVolume()
    const form = useForm(() => {
        const draft = {
            ...BLANK,
            folder: storage.defaultFolder(),
            threads: settings.saved.defaultThreads,
            ...route.params.draft,
        }
        return { ...draft, url: tidyLink(draft.url) ?? draft.url }
    })
    const { values } = form
    const isConcealed = useIsConcealed(values)
    const allowLeaving = useLeaveGuard(form.isChanged && !isConcealed)
    useLeaveWhen(isConcealed)

    // A half-typed link may name someone else's host, so it is not contacted.
    const [isTyping, setIsTyping] = useState(false)
    const link = tidyLink(values.url)
    const isList = isLinkList(values.url)
    const isProbed = Boolean(link) && !isList && (!isTyping || endsInFileName(link))
    const file = useProbe(values, isProbed)

    function replaceWith(name, params) {
        allowLeaving()
        navigation.replace(name, params)
    }

    function openInBrowser() {
        browser.openTab(link)
        allowLeaving()
        go.toPlace('browser')
    }

    function enterLink(text, isPasted = text.length - values.url.length >= PASTED_LENGTH) {
        setIsTyping(!isPasted)
        form.set({ url: (isPasted && tidyLink(text)) || text })
    }

    function finishTyping() {
        setIsTyping(false)
        if (values.url && !isList) {
            form.check('url', parseLink)
        }
    }

    async function save() {
        const draft = { ...values, file }
        download.check(draft)
        const [duplicate] = (await download.findDuplicates([link], draft)).values()
        async function add() {
            const taskId = await download.add({ ...draft, folder: await settleFolder(values.folder) })
            allowLeaving()
            showAddedTask(taskId)
        }
        const items = [
            {
                title: t('add.showDuplicate'),
                icon: 'eye-outline',
                onPress: () => replaceWith(routes.taskDetail, { id: duplicate.id }),
            },
            { title: t('task.redownload'), icon: 'download', onPress: add },
        ]
        await (duplicate ? dialogs.menu({ title: t('add.duplicateTitle'), text: duplicate.fileName, items }) : add())
    }

    const addAsList = {
        title: t('add.asList'),
        icon: 'playlist-plus',
        onPress: () => replaceWith(routes.addMany, { text: values.url }),
    }

    const linkFields = [
        {
            name: 'url',
            label: t('task.link'),
            placeholder: 'https://',
            inputMode: 'url',
            autoFocus: !route.params.draft,
            after: <PasteButton onPaste={(text) => enterLink(text, true)} />,
            hint: isProbed ? <LinkStatus file={file} onOpenInBrowser={() => dialogs.attempt(openInBrowser)} /> : null,
            onChange: (text) => enterLink(text),
            onBlur: finishTyping,
        },
    ]
    const fields = [
        {
            name: 'fileName',
            label: t('add.fileName'),
            placeholder: t('add.fromServer'),
            value: values.fileName ?? file?.fileName ?? '',
        },
        file?.qualities?.length > 1 && {
            name: 'quality',
            control: 'choice',
            label: t('media.quality'),
            options: qualityOptions(file.qualities),
            value: values.quality ?? file.qualities[0].id,
        },
        { name: 'folder', control: VolumeField, freeBytesByVolume },
        { name: 'threads', control: 'slider', label: t('task.threads'), min: THREADS.min, max: THREADS.max },
        {
            name: 'isScheduled',
            control: 'choice',
            label: t('add.start'),
            options: [
                { value: false, title: t('add.now') },
                { value: true, title: t('add.later') },
            ],
        },
        values.isScheduled && timeField({ name: 'startAt', label: t('schedules.startAt'), autoFocus: true }),
    ]

    return isConcealed ? null : (
        <Screen
            title={t('add.title')}
            actions={[{ title: t('common.download'), icon: 'download', kind: 'main', onPress: () => form.submit(save) }]}
        >
            <FormError form={form} />
            <FormFields form={form} fields={linkFields} />
            {isList ? <Notice tone="dim" title={t('add.isList')} actions={[addAsList]} /> : null}
            <SpaceWarning form={form} file={file} freeBytes={freeBytesByVolume[values.folder.volume]} />
            <FormFields form={form} fields={fields} />
            <OptionRows form={form} file={file} />
        </Screen>
    )
}
