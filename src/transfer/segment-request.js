import { Failure } from '../failure.js'
import { peek } from './body.js'
import { startsLikeHtml } from './content.js'
import { mayMeanExpired } from './faults.js'

/** Gives `ask(resource, range, signal)`. Once a segment has needed the playlist's query, the rest are asked with it first. */
export function createSegmentAsker(client) {
    let needsFallbackUrls = false

    async function send({ url, fallbackUrl }, options) {
        const [first, second] = needsFallbackUrls && fallbackUrl ? [fallbackUrl, url] : [url, fallbackUrl]
        try {
            return await client.send(first, options)
        } catch (error) {
            if (!second || !mayMeanExpired(error)) {
                throw error
            }
            const reply = await client.send(second, options)
            needsFallbackUrls = second === fallbackUrl
            return reply
        }
    }

    return async (resource, range, signal) => {
        const sent = await send(resource, { range, asSent: false, signal })
        // Segments are often given a misleading type, so only the content can show that this is a page.
        const reply = /html/i.test(sent.headers['content-type'] ?? '') ? await peek(sent) : sent
        if (startsLikeHtml(reply.opening)) {
            reply.close()
            throw new Failure('web-page')
        }
        return reply
    }
}
