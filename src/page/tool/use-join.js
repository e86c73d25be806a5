import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormError, FormFields } from '../../comp/form-fields.js'
import { Notice } from '../../comp/notice.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useForm } from '../../comp/use-form.js'
import { formatPlace, joinFacts } from '../../locale/format.js'
import { formatBytes } from '../../locale/size.js'
import { routes } from '../../routes.js'
import { FolderRow } from '../shared/folders.js'
import { ProblemNotice } from '../shared/problem-notice.js'
import { useCore } from '../shared/use-core.js'
import { useFileActions } from '../shared/use-file-actions.js'
import { useGo } from '../shared/use-go.js'

function Joined({ file }) {
    const { t } = useTranslation()
    const fileActions = useFileActions()
    const go = useGo()
    const checkHash = { title: t('hash.verify'), icon: 'shield-search', onPress: () => go.to(routes.hashChecker, { file }) }
    return (
        <Notice
            tone="good"
            title={t('tools.joined', { name: file.name })}
            text={joinFacts(formatBytes(file.size), formatPlace(file.folder), t('tools.partsKept'))}
            actions={[fileActions.open(file), fileActions.share(file), checkHash]}
        />
    )
}

/** What both joiners show for a plan: its `summary` of problems and output, and the Join `action`. */
export function useJoin(plan) {
    const { t } = useTranslation()
    const { storage, tool } = useCore()
    const dialogs = useDialogs()
    const form = useForm(() => ({ name: null, folder: storage.defaultFolder() }))
    const [result, setResult] = useState(null)
    if (!plan) {
        return {}
    }
    if (result?.plan === plan) {
        return { summary: <Joined file={result.file} /> }
    }

    async function join({ name, folder }) {
        const file = await dialogs.runJob(t('tools.joining'), (job) =>
            tool.join({ ...plan, name: name?.trim() || plan.name }, { ...job, folder }),
        )
        form.set({ name: null })
        setResult({ plan, file: { ...file, folder } })
    }

    const fields = [
        { name: 'name', label: t('tools.outputName'), value: form.values.name ?? plan.name },
        { name: 'folder', control: FolderRow },
    ]
    return {
        action: {
            title: t('tools.join'),
            icon: 'call-merge',
            kind: 'main',
            isDisabled: Boolean(plan.problem),
            onPress: () => form.submit(join),
        },
        summary: plan.problem ? (
            <ProblemNotice problem={plan.problem} />
        ) : (
            <>
                {plan.warnings.map((warning, index) => (
                    <ProblemNotice key={index} tone="accent" problem={warning} />
                ))}
                <FormFields form={form} fields={fields} />
                <FormError form={form} />
            </>
        ),
    }
}
