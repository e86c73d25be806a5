import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { isYouTube } from '../../src/browser/address.js'
import { createCookieJar } from '../../src/transfer/cookie-jar.js'
import { isWebUrl, parseUrl } from '../../src/util/url.js'
import { throughGateway, withRealAddresses } from '../page-address.js'
import { bridgePage } from './page-bridge.js'

const SENT_ON = ['accept', 'accept-language', 'content-length', 'content-type', 'range', 'user-agent']
const SENT_BACK = ['accept-ranges', 'access-control-allow-origin', 'content-encoding', 'content-range', 'content-type']
const SHOWN_TYPES = /^(text|image|video|audio)\/|json|xml/
const ABSOLUTE_ATTRIBUTE = /(\s(?:src|href|action)=["'])((?:https?:)?\/\/[\w.:-]+)\/?/gi

const pick = (headers, names) => Object.fromEntries(Object.entries(headers).filter(([name]) => names.includes(name)))

/** Shows web pages to the stand-in web view. YouTube's names are answered by the sample site. */
export function createPageGateway({ port, sampleOrigin, onFile }) {
    const gateway = `g${randomBytes(8).toString('hex')}.localhost:${port}`
    let jar = createCookieJar()
    let script = ''

    function withScripts(html, error = null) {
        const scripts = `<script>(${bridgePage})(${JSON.stringify(error)});${script}</script>`
        return html.replace(/^\s*(<!doctype[^>]*>)?/i, (doctype) => doctype + scripts)
    }

    async function fetchUpstream(url, request) {
        const target = isYouTube(url.href)
            ? new URL(url.pathname.includes('.') ? url.pathname : '/video', sampleOrigin)
            : url
        const cookie = jar.headerFor(url, [])
        const referer = request.headers.referer?.includes(gateway) && withRealAddresses(request.headers.referer, gateway)
        const headers = { ...pick(request.headers, SENT_ON), ...(cookie && { cookie }), ...(referer && { referer }) }
        const outgoing = (target.protocol === 'https:' ? https : http).request(target, { method: request.method, headers })
        const [reply] = await once(request.pipe(outgoing), 'response')
        jar.keep(url, reply.headers['set-cookie']?.join(', '))
        return reply
    }

    async function relay(url, request, response) {
        const reply = await fetchUpstream(url, request)
        const {
            location,
            'content-type': mimeType = '',
            'content-disposition': disposition,
            'content-length': length,
        } = reply.headers
        const isPage = request.headers['sec-fetch-dest'] === 'iframe'
        if (location) {
            reply.destroy()
            response.writeHead(reply.statusCode, { location: throughGateway(new URL(location, url), gateway) }).end()
        } else if (isPage && reply.statusCode === 200 && (/attachment/i.test(disposition) || !SHOWN_TYPES.test(mimeType))) {
            reply.destroy()
            response.writeHead(204).end()
            onFile({
                type: 'file',
                url: url.href,
                userAgent: request.headers['user-agent'],
                disposition,
                mimeType,
                sizeBytes: Number(length),
            })
        } else if (isPage && (mimeType.includes('html') || mimeType === '')) {
            const reroute = (_, attribute, origin) => attribute + throughGateway(new URL(origin, url), gateway)
            const html = (await buffer(reply)).toString('latin1').replace(ABSOLUTE_ATTRIBUTE, reroute)
            response
                .writeHead(reply.statusCode, { 'content-type': mimeType || 'text/html' })
                .end(withScripts(html), 'latin1')
        } else {
            await pipeline(
                reply,
                response.writeHead(reply.statusCode, pick(reply.headers, [...SENT_BACK, 'content-length'])),
            )
        }
    }

    return {
        gateway,
        setScript: (text) => void (script = text),
        cookies: { get: (url) => jar.headerFor(new URL(url), []), clear: () => void (jar = createCookieJar()) },

        /** Gives whether the request was for the gateway. */
        answer(request, response) {
            const url =
                request.headers.host?.endsWith(`.${gateway}`) &&
                parseUrl(withRealAddresses(`http://${request.headers.host}`, gateway) + request.url)
            if (isWebUrl(url) && !url.host.endsWith(gateway)) {
                const showError = ({ code = 'FAILED' }) =>
                    response.writeHead(502, { 'content-type': 'text/html' }).end(withScripts('', code))
                relay(url, request, response).catch((error) =>
                    response.headersSent ? response.destroy() : showError(error),
                )
                return true
            }
            return false
        },
    }
}
