import { useEffect, useState } from 'react'
import { useDebounce } from 'use-debounce'
import { toProblem } from '../../../failure.js'
import { useCore } from '../../shared/use-core.js'
import { NO_REQUEST_DETAILS } from '../request-fields.js'

const QUIET_MS = 400
const REQUEST_FIELDS = ['url', 'usesBrowserCookies', ...Object.keys(NO_REQUEST_DETAILS)]

async function probe(download, request, signal) {
    const file = await download.probe(request, signal)
    if (!file.isStream) {
        return file
    }
    return download.probeStream(request, signal).then(
        ({ qualities, durationSeconds }) => ({ ...file, qualities, durationSeconds, problem: null }),
        (error) => ({ ...file, problem: toProblem(error) }),
    )
}

/** What the server says of a draft's link, or null until it has. Nothing is contacted unless `isWanted`. */
export function useProbe(draft, isWanted) {
    const { download } = useCore()
    const request = isWanted ? JSON.stringify(draft, REQUEST_FIELDS) : null
    const [settledRequest] = useDebounce(request, QUIET_MS)
    const [answer, setAnswer] = useState(null)

    useEffect(() => {
        const controller = new AbortController()
        const keep = (file) => controller.signal.aborted || setAnswer({ request: settledRequest, file })
        if (settledRequest) {
            probe(download, JSON.parse(settledRequest), controller.signal).then(keep, () => {})
        }
        return () => controller.abort()
    }, [download, settledRequest])

    return request && answer?.request === request ? answer.file : null
}
