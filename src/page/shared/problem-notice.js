import { Notice } from '../../comp/notice.js'
import { describeProblem } from '../../locale/index.js'

export function ProblemNotice({ problem, tone = 'bad', actions }) {
    const { cause, next } = describeProblem(problem)
    return <Notice tone={tone} title={cause} text={next} actions={actions} />
}
