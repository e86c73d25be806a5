import { useRef, useState } from 'react'
import { toProblem } from '../failure.js'
import { describeProblem } from '../locale/index.js'

function groupProblemsByField(problem, fallbackFieldName) {
    if (problem === null || problem.code === 'cancelled') {
        return {}
    }
    return problem.code === 'invalid' ? problem.details : { [fallbackFieldName]: problem }
}

/** A form's values and errors. It has no rules: `submit` runs an action, and shows each failure beside its field. */
export function useForm(initial) {
    const [start] = useState(initial)
    const [values, setValues] = useState(start)
    const [problems, setProblems] = useState({})
    const [invalidFieldNames, setInvalidFieldNames] = useState([])
    const isSubmitting = useRef(false)

    return {
        values,
        /** A new array after every submit. */
        invalidFieldNames,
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

        /** Gives whether the action succeeded. A failure that names no field is shown beside `fallbackFieldName`. */
        async submit(action, fallbackFieldName = 'form') {
            if (isSubmitting.current) {
                return false
            }
            isSubmitting.current = true
            const problem = await Promise.resolve(values)
                .then(action)
                .then(() => null, toProblem)
            isSubmitting.current = false
            const problemsByField = groupProblemsByField(problem, fallbackFieldName)
            setProblems(problemsByField)
            setInvalidFieldNames(Object.keys(problemsByField))
            return problem === null
        },
    }
}
