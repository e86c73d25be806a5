import { SECOND_MS } from '../constant.js'
import { Failure, toProblem } from '../failure.js'
import { suggestName, toVideoName } from '../file/names.js'
import { withDeadline } from '../util/abort.js'
import { createClient } from './client.js'
import { isPageInstead, isPlaylist } from './content.js'
import { createTextFetcher } from './playlist-text.js'
import { describeReply } from './reply.js'

const PROBE_TIMEOUT_MS = 10 * SECOND_MS

/** What can be told of a file from its address, and from a reply's headers where there are any. */
export function guessFile({ url, finalUrl = url, disposition, mimeType = null }) {
    const isStream = isPlaylist({ url: finalUrl, mimeType })
    const name = suggestName({ urls: [finalUrl, url], disposition, mimeType })
    return { fileName: isStream ? toVideoName(name) : name, mimeType, isStream, totalBytes: null, acceptsRanges: isStream }
}

/** A HEAD request, for the form. It is only a hint, so a refusal comes back as `problem` beside the guesses. */
export async function probeFile({ device, url, context, signal }) {
    try {
        const reply = await withDeadline({ clock: device.clock, ms: PROBE_TIMEOUT_MS, signal }, (deadline) =>
            createClient(device, context).send(url, { method: 'HEAD', signal: deadline }),
        )
        const { mimeType, totalBytes } = describeReply(reply).remote
        if (isPageInstead(reply, { mimeType, name: suggestName({ urls: [url] }) })) {
            throw new Failure('web-page')
        }
        const file = guessFile({ url, finalUrl: reply.url, disposition: reply.headers['content-disposition'], mimeType })
        const acceptsRanges = /\bbytes\b/i.test(reply.headers['accept-ranges'] ?? '')
        return { ...file, ...(!file.isStream && { totalBytes: totalBytes || null, acceptsRanges }), problem: null }
    } catch (error) {
        return { ...guessFile({ url }), problem: toProblem(error) }
    }
}

export async function probeStream({ device, url, context, signal, onBytes }) {
    const { describeStream } = await import('./hls/playlist.js')
    const client = createClient(device, context)
    return describeStream({ url, fetchText: createTextFetcher({ client, clock: device.clock, signal, onBytes }) })
}
