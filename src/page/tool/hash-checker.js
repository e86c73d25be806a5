import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../comp/empty-state.js'
import { FormError, FormFields } from '../../comp/form-fields.js'
import { Notice } from '../../comp/notice.js'
import { ItemRow } from '../../comp/rows.js'
import { Screen } from '../../comp/screen.js'
import { useDialogs } from '../../comp/use-dialogs.js'
import { useForm } from '../../comp/use-form.js'
import { guessAlgorithm, HASH_ALGORITHMS } from '../../input/hash.js'
import { formatBytes } from '../../locale/size.js'
import { iconOf } from '../download/task-status.js'
import { PasteButton } from '../shared/paste-button.js'
import { useCopy } from '../shared/use-copy.js'
import { useCore } from '../shared/use-core.js'
import { useFileSources } from './use-file-sources.js'

function Result({ result: { hash, isMatch, expectedHash, ...result } }) {
    const { t } = useTranslation()
    const copy = useCopy()
    const algorithm = t(`hash.${result.algorithm}`)
    const actions = [{ title: t('common.copy'), icon: 'content-copy', onPress: () => copy(hash) }]
    if (isMatch === false) {
        return (
            <Notice
                tone="bad"
                title={t('hash.mismatchTitle', { algorithm })}
                text={t('hash.mismatchText', { expected: expectedHash, actual: hash })}
                actions={actions}
            />
        )
    }
    return (
        <Notice
            tone={isMatch ? 'good' : 'dim'}
            title={isMatch ? t('hash.matchTitle', { algorithm }) : algorithm}
            text={hash}
            actions={actions}
        />
    )
}

export function HashCheckerPage({ route }) {
    const { t } = useTranslation()
    const { tool } = useCore()
    const dialogs = useDialogs()
    const form = useForm({ file: route.params.file, algorithm: 'sha256', expected: '' })
    const [result, setResult] = useState(null)
    const sources = useFileSources({ onPick: ([file]) => form.set({ file }) })
    const { values } = form

    if (!values.file) {
        return (
            <Screen title={t('hashChecker.title')} scrolls={false}>
                <EmptyState
                    icon="shield-check-outline"
                    title={t('hashChecker.emptyTitle')}
                    text={t('hashChecker.emptyText')}
                    actions={sources}
                />
            </Screen>
        )
    }

    const impliedAlgorithm = guessAlgorithm(values.expected)
    async function check() {
        const checked = await dialogs.runJob(t('hash.computing'), ({ signal }) =>
            tool.checkHash({ ...values, ref: values.file.ref }, signal),
        )
        setResult({ ...checked, values })
    }

    const fields = [
        {
            name: 'algorithm',
            control: 'choice',
            label: t('hash.algorithm'),
            value: impliedAlgorithm ?? values.algorithm,
            hint: impliedAlgorithm && t('hashChecker.algorithmHint'),
            options: HASH_ALGORITHMS.map((value) => ({ value, title: t(`hash.${value}`) })),
        },
        {
            name: 'expected',
            label: t('hashChecker.expected'),
            hint: t('hash.hint'),
            lines: 3,
            after: <PasteButton onPaste={(expected) => form.set({ expected })} />,
        },
    ]
    return (
        <Screen
            title={t('hashChecker.title')}
            actions={[
                { title: t('hashChecker.check'), icon: 'shield-search', kind: 'main', onPress: () => form.submit(check) },
            ]}
        >
            <ItemRow
                icon={iconOf(values.file.name)}
                title={values.file.name}
                detail={formatBytes(values.file.size)}
                onPress={() => dialogs.menu({ title: t('hashChecker.emptyTitle'), items: sources })}
            />
            {result?.values === values ? <Result result={result} /> : null}
            <FormFields form={form} fields={fields} />
            <FormError form={form} />
        </Screen>
    )
}
