import { pairsOf } from './address.js'

const SIGNED_FOLDER = /=|.{16}/
const COUNTER_PAIR = /=\d{1,6}$/

/** The file's name, and the plainly named folders between the playlist and it. Tokens live in the rest of an address. */
function lastingPathOf({ pathname }, playlistFolder) {
    const isBelow = pathname.startsWith(playlistFolder)
    const folders = pathname.slice(isBelow ? playlistFolder.length : pathname.lastIndexOf('/') + 1).split('/')
    const name = folders.pop().split(';')[0]
    return [...folders.filter((folder) => !SIGNED_FOLDER.test(folder)), name].join('/')
}

function nameSegments({ url, segments }) {
    const playlistFolder = new URL('.', url).pathname
    const addresses = segments.map((segment) => new URL(segment.url))
    // A small number in the query that changes along the playlist says which segment it is, as in `/part?n=3`.
    const counters = addresses.map((address) => pairsOf(address).filter((pair) => COUNTER_PAIR.test(pair)))
    const constants = counters[0].filter((pair) => counters.every((pairs) => pairs.includes(pair)))
    return addresses.map((address, index) =>
        [lastingPathOf(address, playlistFolder), ...counters[index].filter((pair) => !constants.includes(pair))].join('&'),
    )
}

/** Equal fingerprints mean that the files fetched for one plan serve the other, index for index. */
export function fingerprintOf({ qualityId, playlists, renditions, resources }) {
    return JSON.stringify([
        qualityId,
        playlists.map(nameSegments),
        renditions.map((segments) => segments.map(Object.values)),
        resources.filter(({ range }) => range).map(({ range }) => [range.start, range.end]),
    ])
}
