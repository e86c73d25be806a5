import { useMemo } from 'react'
import { toProblem } from '../failure.js'
import { describeProblem, t } from '../locale/index.js'
import { FormSheet, JobSheet, MenuSheet } from './dialogs.js'
import { useOverlay } from './overlay-host.js'
import { Sheet } from './sheet.js'

// A job that ends sooner than this shows no sheet.
const JOB_SHEET_DELAY_MS = 120

function createDialogs({ open, toast, closeAll }) {
    /** Runs an action, and shows its failure if it has one. */
    async function attempt(action) {
        try {
            return await action()
        } catch (error) {
            const { cause, next } = describeProblem(toProblem(error))
            if (error.code !== 'cancelled') {
                open((close) => (
                    <Sheet
                        title={t('common.notDone')}
                        text={`${cause} ${next}`}
                        actions={[{ title: t('common.ok'), onPress: close }]}
                        onClose={close}
                    />
                ))
            }
        }
    }

    const choose = (menu) => open((close) => <MenuSheet {...menu} close={close} />)

    return {
        open,
        toast,
        closeAll,
        attempt,
        choose,
        menu: (menu) => attempt(async () => (await choose(menu))?.onPress()),

        /** Options are `{ value, title }`. `extra` is a last item, whose `onPress` makes a new one and gives its value. */
        select: ({ label, options, value, extra, onChange }) =>
            attempt(async () => {
                const items = options.map((option) => ({
                    ...option,
                    isChosen: option.value === value,
                    onPress: () => option.value,
                }))
                const chosen = await (await choose({ title: label, items: [...items, extra] }))?.onPress()
                return chosen === undefined || onChange(chosen)
            }),

        /** Resolves to the form's values, or to undefined if it was cancelled. */
        ask: (form) => open((close) => <FormSheet {...form} close={close} />),

        /** Runs `job({ signal, onProgress })` under a sheet with its progress and Cancel. */
        async runJob(title, job) {
            const controller = new AbortController()
            let fraction = null
            let closeSheet = null
            function render(close) {
                closeSheet = close
                return <JobSheet title={title} readFraction={() => fraction} onCancel={() => controller.abort()} />
            }
            const timer = setTimeout(() => open(render, { isLasting: true }), JOB_SHEET_DELAY_MS)
            try {
                return await job({ signal: controller.signal, onProgress: (done) => (fraction = done) })
            } finally {
                clearTimeout(timer)
                closeSheet?.()
            }
        },
    }
}

export function useDialogs() {
    const overlay = useOverlay()
    return useMemo(() => createDialogs(overlay), [overlay])
}
