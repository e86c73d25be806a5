import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, Buttons } from '../../../comp/button.js'
import { FormError, FormFields } from '../../../comp/form-fields.js'
import { layout, Row } from '../../../comp/layout.js'
import { List } from '../../../comp/list.js'
import { CheckRow } from '../../../comp/rows.js'
import { Screen } from '../../../comp/screen.js'
import { Caption } from '../../../comp/text.js'
import { useDialogs } from '../../../comp/use-dialogs.js'
import { useForm } from '../../../comp/use-form.js'
import { useLeaveGuard } from '../../../comp/use-leave-guard.js'
import { suggestName } from '../../../file/names.js'
import { joinFacts } from '../../../locale/format.js'
import { toggleItem } from '../../../util/list.js'
import { hostOf } from '../../../util/url.js'
import { useFolderOffer } from '../../shared/folders.js'
import { useCore } from '../../shared/use-core.js'
import { GROUPING_FIELDS } from './option-rows.js'
import { useShowAddedTask } from './use-show-added-task.js'

function Checklist({ form, found: { links, duplicates }, skipped, onSkip }) {
    const { t } = useTranslation()
    const header = (
        <View>
            <FormFields form={form} fields={GROUPING_FIELDS} />
            <FormError form={form} />
            <Row isSpread>
                <Caption>{t('many.found', { count: links.length })}</Caption>
                <Button
                    kind="quiet"
                    title={skipped.size > 0 ? t('common.selectAll') : t('common.selectNone')}
                    onPress={() => onSkip(skipped.size > 0 ? [] : links)}
                />
            </Row>
        </View>
    )
    const renderLink = (link) => (
        <CheckRow
            title={suggestName({ urls: [link] })}
            detail={joinFacts(hostOf(link), duplicates.has(link) && t('many.duplicate'))}
            value={!skipped.has(link)}
            onChange={() => onSkip(toggleItem([...skipped], link))}
        />
    )
    return (
        <List
            items={links}
            extraData={skipped}
            renderItem={renderLink}
            ListHeaderComponent={header}
            isOnPanel={false}
            contentContainerStyle={layout.gutters}
        />
    )
}

export function AddManyPage({ route }) {
    const { t } = useTranslation()
    const { device, download, storage } = useCore()
    const dialogs = useDialogs()
    const showAddedTask = useShowAddedTask()
    const settleFolder = useFolderOffer()
    const form = useForm(() => ({ text: route.params.text, folder: storage.defaultFolder(), queueId: null, labelId: null }))
    const [found, setFound] = useState(null)
    const [skipped, setSkipped] = useState(new Set())
    const allowLeaving = useLeaveGuard(form.isChanged || found !== null)

    const find = (readText) =>
        form.submit(async () => {
            const text = await readText()
            const result = await dialogs.runJob(t('many.finding'), (job) => download.findLinkList(text, job))
            setSkipped(new Set(result.duplicates.keys()))
            setFound(result)
        }, 'text')

    if (!found) {
        const sources = [
            { title: t('common.paste'), icon: 'clipboard-outline', onPress: () => find(device.clipboard.read) },
            { title: t('many.pickFile'), icon: 'file-document-outline', onPress: () => find(download.pickLinkFile) },
        ]
        return (
            <Screen
                title={t('many.title')}
                actions={[
                    { title: t('many.find'), icon: 'magnify', kind: 'main', onPress: () => find(() => form.values.text) },
                ]}
            >
                <FormFields form={form} fields={[{ name: 'text', label: t('many.text'), hint: t('many.hint'), lines: 8 }]} />
                <Buttons items={sources} />
            </Screen>
        )
    }

    const chosen = found.links.filter((link) => !skipped.has(link))
    async function save({ text: _text, ...draft }) {
        const folder = await settleFolder(draft.folder)
        const [firstTaskId] = await dialogs.runJob(t('many.adding'), (job) =>
            download.addMany(chosen, { ...draft, folder }, job),
        )
        allowLeaving()
        showAddedTask(firstTaskId)
    }
    const actions = [
        {
            title: t('many.download', { count: chosen.length }),
            icon: 'download',
            kind: 'main',
            isDisabled: chosen.length === 0,
            onPress: () => form.submit(save),
        },
        { title: t('many.edit'), onPress: () => setFound(null) },
    ]
    return (
        <Screen title={t('many.title')} scrolls={false} actions={actions}>
            <Checklist form={form} found={found} skipped={skipped} onSkip={(links) => setSkipped(new Set(links))} />
        </Screen>
    )
}
