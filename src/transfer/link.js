import { hostOf } from '../util/url.js'
import { mayMeanExpired } from './faults.js'

/** Remembers where a link redirects to, and follows it afresh when that address stops working. */
export function createLink(client, url) {
    let address = url

    async function follow(options) {
        const reply = await client.send(url, options)
        address = reply.url
        return reply
    }

    async function open(options) {
        if (address === url) {
            return follow(options)
        }
        try {
            return await client.send(address, options)
        } catch (error) {
            if (!mayMeanExpired(error)) {
                throw error
            }
            return follow(options).catch(() => Promise.reject(error))
        }
    }

    /** Starts from the link itself, in case the address was a bad mirror. A link that worked only once keeps its address. */
    async function reopen(options) {
        try {
            return await follow(options)
        } catch (error) {
            if (address === url || !mayMeanExpired(error)) {
                throw error
            }
            return client.send(address, options)
        }
    }

    return { open, reopen, host: () => hostOf(address) }
}
