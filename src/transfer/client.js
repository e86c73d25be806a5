import { LIMIT, SECOND_MS } from '../constant.js'
import { Failure } from '../failure.js'
import { onAbort, stopIfAborted } from '../util/abort.js'
import { isWebUrl, parseUrl } from '../util/url.js'
import { catchConsumerErrors } from './body.js'
import { createCookieJar } from './cookie-jar.js'

const REDIRECTS = [301, 302, 303, 307, 308]
const SUCCESSES = [200, 203, 206]
const DEFAULT_USER_AGENT = 'Mozilla/5.0 (Mobile) Tributary/1.0'
const SHORT_BODY_BYTES = 4096

/** Whether credentials for `origin` may be sent to `url`: the same origin, or its upgrade to https. */
export function isWithinOrigin(origin, url) {
    return url.origin === origin || url.origin === origin?.replace(/^http:/, 'https:')
}

function basicAuthorization({ username = '', password = '' }) {
    const bytes = new TextEncoder().encode(`${username}:${password}`)
    return (username || password) && `Basic ${btoa(String.fromCharCode(...bytes))}`
}

function readRetryAfterMs(headers, clock) {
    const value = headers['retry-after']?.trim() ?? ''
    // A date is measured on the server's clock, because the phone's may be wrong.
    const waitMs = /^\d+(\.\d+)?$/.test(value)
        ? value * SECOND_MS
        : Date.parse(value) - (Date.parse(headers.date) || clock.now())
    return waitMs > 0 ? { retryAfterMs: waitMs } : {}
}

/**
 * Sends a task's requests. It follows redirects itself, so that the secrets in `context` reach `context.origin` and no
 * other host.
 */
export function createClient(device, context = {}) {
    const jar = createCookieJar()

    async function headersFor(url, range) {
        const isHome = isWithinOrigin(context.origin, url)
        const browserCookies = context.usesBrowserCookies ? await device.cookies.get(url.href) : null
        const headers = {
            accept: '*/*',
            'user-agent': context.userAgent || DEFAULT_USER_AGENT,
            referer: isHome ? context.referer : context.referer && `${new URL(context.referer).origin}/`,
            ...(isHome && { authorization: basicAuthorization(context), ...context.headers }),
            cookie: jar.headerFor(url, [browserCookies, isHome ? context.cookies : null]),
            'accept-encoding': 'identity',
            range: range && `bytes=${range.start}-${range.end === Infinity ? '' : range.end - 1}`,
        }
        return Object.fromEntries(Object.entries(headers).filter(([, value]) => value))
    }

    async function sendOnce(url, { method = 'GET', range, asSent = true, signal }) {
        const headers = await headersFor(url, range)
        stopIfAborted(signal)
        const controller = new AbortController()
        const stopListening = onAbort(signal, () => controller.abort())
        const close = () => {
            stopListening()
            controller.abort()
        }
        try {
            const address = url.origin + url.pathname + url.search
            const reply = await device.http.request({ url: address, method, headers, asSent, signal: controller.signal })
            jar.keep(url, reply.headers['set-cookie'])
            const read = (onBytes) => reply.read(onBytes).finally(stopListening)
            return catchConsumerErrors({ ...reply, url: address, close, read })
        } catch (error) {
            close()
            throw error
        }
    }

    /** Reading a short body to its end keeps the connection for the next request. */
    function discard(reply) {
        if (Number(reply.headers['content-length']) <= SHORT_BODY_BYTES) {
            reply.read(() => {}).catch(() => {})
        } else {
            reply.close()
        }
    }

    /** Gives a successful reply, with its final `url` and `close()`. Any other status is an `http` failure. */
    async function send(link, options) {
        let url = new URL(link)
        for (let hop = 0; hop <= LIMIT.redirects; hop++) {
            const reply = await sendOnce(url, options)
            const { status, headers } = reply
            if (SUCCESSES.includes(status)) {
                return reply
            }
            discard(reply)
            if (!REDIRECTS.includes(status) || !headers.location) {
                throw new Failure('http', { status, ...readRetryAfterMs(headers, device.clock) })
            }
            url = parseUrl(headers.location, url.href)
            if (!isWebUrl(url) || url.href.length > LIMIT.linkLength) {
                throw new Failure('bad-redirect')
            }
        }
        throw new Failure('too-many-redirects', { limit: LIMIT.redirects })
    }

    return { send }
}
