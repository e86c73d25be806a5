const identityOf = ({ url, range }) => (range ? `${url} ${range.start}-${range.end}` : url)

/**
 * Lists each distinct key, map and segment once, keys and maps first. `renditions` holds each playlist's segments, which
 * point into that list.
 */
export function listResources(playlists) {
    const resources = []
    const indexes = new Map()

    function register(pick) {
        for (const { segments, findFallback } of playlists) {
            for (const item of segments.flatMap(pick)) {
                if (item?.url && !indexes.has(identityOf(item))) {
                    indexes.set(identityOf(item), resources.length)
                    resources.push({ url: item.url, fallbackUrl: findFallback(item.url), range: item.range ?? null })
                }
            }
        }
    }
    register(({ key, map }) => [map?.key, key, map])
    register((segment) => [segment])

    const indexOf = (item) => indexes.get(identityOf(item))
    const toKey = (key) => (key?.url ? { resource: indexOf(key), iv: key.iv } : key)
    const toPart = (item) => item && { resource: indexOf(item), key: toKey(item.key) }
    const toSegment = ({ map, period, start, duration, ...item }) => ({
        ...toPart(item),
        map: toPart(map),
        period,
        start,
        duration,
    })
    return { resources, renditions: playlists.map(({ segments }) => segments.map(toSegment)) }
}

/** The size of the segments, when the playlists state it through byte ranges. */
export function sumRanges(playlists) {
    const ranges = playlists.flatMap(({ segments }) => segments.map(({ range }) => range))
    return ranges.every(Boolean) ? ranges.reduce((sum, { start, end }) => sum + end - start, 0) : null
}
