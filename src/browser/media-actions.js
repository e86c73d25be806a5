import { maskLink } from '../download/task-secrets.js'
import { toProblem } from '../failure.js'
import { cleanName, splitName } from '../file/names.js'
import { guessFile } from '../transfer/probe.js'
import { parseUrl } from '../util/url.js'
import { isYouTube, withoutFragment } from './address.js'

const MOST_MEDIA = 40
const SEGMENT = /\.(m4s|ts|cmf[va])$|(^|[/_.-])(init|(seg(ment)?|chunk|frag(ment)?)[_-]?\d+)([_.-][^/]*)?$/i
const SAYS_NOTHING =
    /^(index|master|playlist|manifest|main|stream|video|media|file|download|videoplayback|\d+p?|[\da-f-]{16,})$/i

function pathOf(link) {
    const { origin, pathname } = parseUrl(link)
    return origin + pathname
}

/** The same for one video under fresh tokens, or asked for a range at a time. */
function keyOf(link) {
    const plain = withoutFragment(link).replace(/[?&](range|bytestart|byteend|_)=[^&]*/g, '')
    return /\.\w{3,4}$/.test(parseUrl(link).pathname.replace(/\.(php|aspx?)$/, '')) ? maskLink(plain) : plain
}

/** One video counts once: a stream's child playlists and segments are left out. */
export function listVideos(media) {
    const hasStream = (frameUrl) => media.some((item) => item.isStream && item.frameUrl === frameUrl)
    const isChild = (item) => media.some((other) => other !== item && other.childKeys.includes(item.key))
    const followsUnknownStream = (item, index) =>
        item.isStream && media.slice(0, index).some((other) => other.isStream && other.isProbing)
    const isSegment = (item) => !item.isStream && item.isRequest && hasStream(item.frameUrl)
    return media.filter((item, index) => !isChild(item) && !isSegment(item) && !followsUnknownStream(item, index))
}

/** Addresses of videos often say nothing, and the page's title then does better. */
export function nameVideo(item, pageTitle) {
    const { stem, extension } = splitName(item.fileName)
    const title = item.title ?? ((item.isStream || SAYS_NOTHING.test(stem)) && pageTitle)
    return cleanName((title || stem) + (extension || '.mp4'))
}

export function createMediaActions(core, { toDraft, onFound }) {
    async function describe(item) {
        const draft = toDraft(item)
        if (!item.isStream) {
            const { totalBytes, mimeType } = await core.download.probe(draft)
            return { sizeBytes: totalBytes, mimeType: item.mimeType ?? mimeType }
        }
        const { childUrls, ...stream } = await core.download.probeStream(draft)
        return {
            ...stream,
            childKeys: childUrls
                .filter((url) => !SEGMENT.test(pathOf(url)))
                .slice(0, 200)
                .map(keyOf),
        }
    }

    return {
        async capture(tab, message) {
            const { url, frameUrl, mimeType, title, isRequest } = message
            if ([tab.url, frameUrl, url].some(isYouTube) || (isRequest && SEGMENT.test(pathOf(url)))) {
                return
            }
            const { fileName, isStream } = guessFile(message)
            const known = tab.media.find(({ key }) => key === keyOf(url))
            if (known && (known.isStream || !isStream)) {
                Object.assign(known, { url, title: known.title ?? title, isRequest: known.isRequest && isRequest })
                return
            }
            if (tab.media.length >= MOST_MEDIA) {
                return
            }
            const found = {
                key: keyOf(url),
                url,
                frameUrl,
                pageUrl: tab.url,
                mimeType,
                title,
                isRequest,
                fileName,
                isStream,
            }
            tab.media = [
                ...tab.media.filter((other) => other !== known),
                { ...found, sizeBytes: null, isProbing: true, childKeys: [] },
            ]
            const item = tab.media.at(-1)
            Object.assign(item, await describe(item).catch((error) => ({ problem: toProblem(error) })), { isProbing: false })
            if (listVideos(tab.media).includes(item)) {
                onFound(item)
            }
        },
    }
}
