import { Failure } from '../../../failure.js'

export const pairsOf = (address) => address.search.slice(1).split('&').filter(Boolean)
const nameOf = (pair) => pair.split('=')[0]

export function resolveAddress(reference, base) {
    const { protocol, href } = new URL(reference, base)
    if (protocol !== 'http:' && protocol !== 'https:') {
        throw new Failure('hls-unreadable')
    }
    return href.split('#')[0]
}

/**
 * Gives the function that adds to an address the query of the nearest playlist on the same origin, or gives null when
 * that adds nothing. Pairs are copied as written, because encoding them afresh would break a signature.
 */
export function createFallbackFinder(playlistUrls) {
    const lenders = playlistUrls.map((url) => new URL(url)).filter(({ search }) => search)
    return (url) => {
        if (lenders.length === 0) {
            return null
        }
        const address = new URL(url)
        const lender = lenders.find(({ origin }) => origin === address.origin)
        const ownPairs = pairsOf(address)
        const lentPairs = lender ? pairsOf(lender).filter((pair) => !ownPairs.map(nameOf).includes(nameOf(pair))) : []
        return lentPairs.length > 0 ? `${url.split('?')[0]}?${[...ownPairs, ...lentPairs].join('&')}` : null
    }
}
