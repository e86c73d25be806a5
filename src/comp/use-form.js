import { useRef, useState } from 'react'
import { toProblem } from '../failure.js'
import { describeProblem } from '../locale/index.js'

/** A form's values and errors. It has no rules: `submit` runs an action, and shows each failure beside its field. */
export function useForm(initial) {
    const [start] = useState(initial)
    const [values, setValues] = useState(start)
    const [problems, setProblems] = useState({})
    const isSubmitting = useRef(false)

    return {
        values,
        isChanged: JSON.stringify(values) !== JSON.stringify(start),
        errorOf: (name) => problems[name] && describeProblem(problems[name]).text,

        set(changes) {
            setValues((last) => ({ ...last, ...changes }))
            setProblems((last) =>
                Object.fromEntries(Object.entries(last).filter(([name]) => !(name in changes) && name !== 'form')),
            )
        },

        /** Shows what `read` finds wrong with one field, ahead of submitting. */
        check(name, read) {
            try {
                read(values[name])
            } catch (error) {
                setProblems((last) => ({ ...last, [name]: toProblem(error) }))
            }
        },

        /** Gives whether the action succeeded. A failure that names no field is shown beside `blamed`. */
        async submit(action, blamed = 'form') {
            if (isSubmitting.current) {
                return false
            }
            isSubmitting.current = true
            const problem = await Promise.resolve(values)
                .then(action)
                .then(() => null, toProblem)
            isSubmitting.current = false
            setProblems(
                problem?.code === 'invalid' ? problem.details : { [blamed]: problem?.code === 'cancelled' ? null : problem },
            )
            return problem === null
        },
    }
}
