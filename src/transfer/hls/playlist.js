import { Failure } from '../../failure.js'
import { createFallbackFinder } from './plan/address.js'
import { fingerprintOf } from './plan/fingerprint.js'
import { parsePlaylist } from './plan/parse.js'
import { estimateBytes, findSoundUrl, listQualities, ONLY_QUALITY } from './plan/qualities.js'
import { listResources, sumRanges } from './plan/resources.js'

const isMaster = (playlist) => playlist.variants.length > 0

async function fetchWithFallback(fetchText, url, fallbackUrl) {
    try {
        return await fetchText(url)
    } catch (error) {
        if (error.code !== 'http' || !fallbackUrl) {
            throw error
        }
        return fetchText(fallbackUrl)
    }
}

async function loadPlaylist(fetchText, url, master) {
    const reply = await fetchWithFallback(fetchText, url, master?.findFallback(url))
    const playlist = parsePlaylist(reply, master?.variables)
    if (master && isMaster(playlist)) {
        throw new Failure('hls-unreadable')
    }
    const trail = [reply.url, url, ...(master?.trail ?? [])]
    return { ...playlist, url: reply.url, trail, findFallback: createFallbackFinder(trail) }
}

/** What the user chooses from. It reads at most two playlists: the given one, and its best quality. */
export async function describeStream({ url, fetchText }) {
    const top = await loadPlaylist(fetchText, url)
    const qualities = isMaster(top) ? listQualities(top.variants) : [ONLY_QUALITY]
    const best = isMaster(top) ? await loadPlaylist(fetchText, qualities[0].url, top) : top
    const children = isMaster(top) ? [...top.variants, ...top.sounds, best] : []
    const parts = best.segments.flatMap((segment) => [segment.map, segment])
    return {
        durationSeconds: best.durationSeconds,
        qualities: qualities.map((quality) => ({
            id: quality.id,
            height: quality.height,
            bandwidth: quality.bandwidth,
            estimatedBytes: isMaster(top) ? estimateBytes(quality, best.durationSeconds) : sumRanges([top]),
        })),
        childUrls: [...new Set([...children, ...parts].map((child) => child?.url).filter(Boolean))],
    }
}

/** What to fetch, and what `convertStream` needs to join it. A quality that is not on offer gives the best. */
export async function planStream({ url, quality, fetchText }) {
    const top = await loadPlaylist(fetchText, url)
    const qualities = listQualities(top.variants)
    const chosen = qualities.find(({ id }) => id === quality) ?? qualities[0] ?? ONLY_QUALITY
    const childUrls = [chosen.url, findSoundUrl(chosen, top.sounds)].filter(Boolean)
    const playlists = isMaster(top)
        ? await Promise.all(childUrls.map((child) => loadPlaylist(fetchText, child, top)))
        : [top]
    const { resources, renditions } = listResources(playlists)
    const { durationSeconds } = playlists[0]
    return {
        fingerprint: fingerprintOf({ qualityId: chosen.id, playlists, renditions, resources }),
        estimatedBytes: sumRanges(playlists) ?? estimateBytes(chosen, durationSeconds),
        durationSeconds,
        resources,
        renditions,
    }
}
