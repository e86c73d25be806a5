// Several Set-Cookie headers arrive joined by commas, and their dates hold commas too.
const BETWEEN_COOKIES = /,(?=\s*[^;,=\s]+=)/

const isWithin = (hostname, domain) => hostname === domain || hostname.endsWith(`.${domain}`)
const nameOf = (pair) => pair.split('=')[0]

/** Holds, for one transfer, the cookies that servers set on the way to a file and expect back at the next hop. */
export function createCookieJar() {
    const cookies = new Map()

    function keep(url, setCookie) {
        for (const line of setCookie?.split(BETWEEN_COOKIES) ?? []) {
            const pair = line.split(';')[0].trim()
            const domain = /;\s*domain=\.?([^;\s]+\.[^;\s]+)/i.exec(line)?.[1].toLowerCase()
            if (/^[ -~]+$/.test(pair) && (!domain || isWithin(url.hostname, domain))) {
                const isSecure = /;\s*secure\s*(;|$)/i.test(line)
                cookies.set(`${domain ?? url.hostname} ${nameOf(pair)}`, { pair, domain, hostname: url.hostname, isSecure })
            }
        }
    }

    /** The Cookie value for `url`: those in `given`, with any that a server has since replaced. */
    function headerFor(url, given) {
        const kept = [...cookies.values()]
            .filter(({ domain, hostname }) => (domain ? isWithin(url.hostname, domain) : url.hostname === hostname))
            .filter(({ isSecure }) => !isSecure || url.protocol === 'https:')
            .map(({ pair }) => pair)
        const replaced = kept.map(nameOf)
        const others = given.flatMap((header) => header?.split(/;\s*/) ?? [])
        return [...others.filter((pair) => pair && !replaced.includes(nameOf(pair))), ...kept].join('; ')
    }

    return { keep, headerFor }
}
