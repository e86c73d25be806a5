import { MIB, SECOND_MS } from '../constant.js'
import { Failure } from '../failure.js'
import { withDeadline } from '../util/abort.js'
import { readText } from './body.js'
import { startsLikeHtml } from './content.js'
import { describeReply } from './reply.js'

const PLAYLIST_TIMEOUT_MS = 30 * SECOND_MS
const LARGEST_PLAYLIST_BYTES = 16 * MIB

/** Gives the `fetchText` that the playlist reader asks with. */
export function createTextFetcher({ client, clock, signal, onBytes }) {
    return (url) =>
        withDeadline({ clock, ms: PLAYLIST_TIMEOUT_MS, signal }, async (deadline) => {
            const reply = await client.send(url, { asSent: false, signal: deadline })
            const expectedBytes = describeReply(reply).remote.totalBytes
            const text = await readText(reply, { limitBytes: LARGEST_PLAYLIST_BYTES, expectedBytes, onBytes })
            if (deadline.aborted) {
                throw new Failure('timeout')
            }
            if (startsLikeHtml(text.slice(0, 512))) {
                throw new Failure('web-page')
            }
            return { text, url: reply.url }
        })
}
