import { ParseStream } from 'm3u8-parser'
import { Failure } from '../../../failure.js'
import { resolveAddress } from './address.js'

/** Over two days of two-second segments. */
export const MOST_SEGMENTS = 100_000

const USED_TAG = /^#EXT(INF|-X-(BYTERANGE|DEFINE|DISCONTINUITY|ENDLIST|GAP|KEY|MAP|MEDIA|PLAYLIST-TYPE|STREAM-INF))\b/
const KEY_TAG = /^#EXT-X-(SESSION-)?KEY:/
const LICENSED_METHOD = /[:,]\s*METHOD=(?!"?(NONE|AES-128)"?\s*(,|$))/
const LICENSED_KEY = /URI="?skd:|KEYFORMAT=(?!"?identity\b|"")/i
const INLINE_KEY = /^data:[^,]*;base64,/i

const isAddress = (line) => !line.startsWith('#')
const isLicensedKey = (line) => KEY_TAG.test(line) && LICENSED_KEY.test(line)
const toHex = (number, digitCount) => number.toString(16).padStart(digitCount, '0')

function refuseUnusable(lines) {
    if (!lines[0]?.startsWith('#EXTM3U')) {
        throw new Failure('hls-unreadable')
    }
    const keyLines = lines.filter((line) => KEY_TAG.test(line))
    // Some streams offer each key twice, on neighbouring lines: through a licence server, and plainly.
    const isPlainKey = (line = '') => KEY_TAG.test(line) && line.includes('URI=') && !isLicensedKey(line)
    const needsLicence = (line, index) => isLicensedKey(line) && ![lines[index - 1], lines[index + 1]].some(isPlainKey)
    if (keyLines.some((line) => LICENSED_METHOD.test(line)) || lines.some(needsLicence)) {
        throw new Failure('hls-drm')
    }
    if (lines.filter(isAddress).length > MOST_SEGMENTS) {
        throw new Failure('hls-too-long', { limit: MOST_SEGMENTS })
    }
}

/** Mends what players accept and the library does not: a space after the colon, a last comma, a short IV. */
function tidyTag(line) {
    return line
        .replace(/^([^:]*:)\s+/, '$1')
        .replace(/,$/, '')
        .replace(/([:,]\s*IV=0x)([\da-f]+)/i, (_, name, digits) => name + digits.padStart(32, '0'))
}

function keyInForce({ key, sequence }) {
    return key && { ...key, iv: key.iv ?? toHex(sequence, 32) }
}

function toRange({ offset, length }, defaultOffset) {
    const start = offset ?? defaultOffset
    if (!(length > 0) || !Number.isSafeInteger(start + length)) {
        throw new Failure('hls-unreadable')
    }
    return { start, end: start + length }
}

function readKey({ METHOD, URI, IV }, base) {
    if (METHOD === 'NONE') {
        return null
    }
    const iv = IV && Array.from(IV, (word) => toHex(word, 8)).join('')
    if (!URI || (iv && iv.length !== 32)) {
        throw new Failure('hls-unreadable')
    }
    if (!INLINE_KEY.test(URI)) {
        return { url: resolveAddress(URI, base), iv }
    }
    const secret = atob(decodeURIComponent(URI.replace(INLINE_KEY, '')))
    if (secret.length !== 16) {
        throw new Failure('hls-unreadable')
    }
    return { hex: Array.from(secret, (character) => toHex(character.charCodeAt(0), 2)).join(''), iv }
}

/** Each gives what its tag changes in the reader's state. */
const TAG_READERS = {
    inf: ({ duration }) => ({ duration: Number.isFinite(duration) ? duration : 0 }),
    byterange: (byterange) => ({ byterange }),
    gap: () => ({ isGap: true }),
    discontinuity: (_, { period }) => ({ period: period + 1 }),
    'media-sequence': ({ number }) => ({ sequence: number > 0 && Number.isSafeInteger(number) ? number : 0 }),
    endlist: () => ({ isComplete: true }),
    'playlist-type': ({ playlistType }, { isComplete }) => ({ isComplete: isComplete || playlistType === 'VOD' }),
    'stream-inf': ({ attributes = {} }) => ({ variantAttributes: attributes }),
    key: ({ attributes }, { url }) => ({ key: readKey(attributes, url) }),
    map({ uri, byterange }, state) {
        if (!uri) {
            throw new Failure('hls-unreadable')
        }
        const range = byterange ? toRange(byterange, 0) : null
        return { map: { url: resolveAddress(uri, state.url), range, key: keyInForce(state) } }
    },
    media({ attributes }, { url, sounds }) {
        if (attributes.TYPE !== 'AUDIO') {
            return {}
        }
        const sound = {
            group: attributes['GROUP-ID'],
            url: attributes.URI ? resolveAddress(attributes.URI, url) : null,
            isDefault: attributes.DEFAULT === 'YES',
            isAutomatic: attributes.AUTOSELECT === 'YES',
        }
        return { sounds: [...sounds, sound] }
    },
    define({ attributes: { NAME, VALUE, QUERYPARAM } }, { url, variables }) {
        const value = QUERYPARAM ? new URL(url).searchParams.get(QUERYPARAM) : VALUE
        return { variables: new Map(variables).set(QUERYPARAM ?? NAME, value) }
    },
}

function addVariant(url, state) {
    const attributes = state.variantAttributes
    const toCount = (value) => (Number(value) > 0 && Number.isFinite(Number(value)) ? Number(value) : null)
    state.variants.push({
        url,
        height: toCount(attributes.RESOLUTION?.height),
        bandwidth: toCount(attributes.BANDWIDTH),
        averageBandwidth: toCount(attributes['AVERAGE-BANDWIDTH']),
        codecs: attributes.CODECS?.split(',').map((codec) => codec.trim()) ?? [],
        soundGroup: attributes.AUDIO ?? null,
    })
    state.variantAttributes = null
}

function addSegment(url, state) {
    const { duration, byterange, period, map, rangeEnds, durationSeconds: start } = state
    if (duration === null) {
        throw new Failure('hls-unreadable')
    }
    const mapEnd = map?.url === url ? map.range?.end : 0
    const range = byterange && toRange(byterange, rangeEnds.get(url) ?? mapEnd ?? 0)
    if (range) {
        rangeEnds.set(url, range.end)
    }
    if (!state.isGap) {
        state.segments.push({ url, range, key: keyInForce(state), map, period, start, duration })
    }
    state.sequence += 1
    Object.assign(state, { durationSeconds: start + duration, duration: null, byterange: null, isGap: false })
}

/**
 * The library splits lines into tags, and the state between them is ours: its `Parser` hides DRM keys, and lets an audio
 * group named `__proto__` write to every object.
 */
function readLines(lines, url, variables) {
    const state = {
        url,
        variables,
        variants: [],
        sounds: [],
        segments: [],
        rangeEnds: new Map(),
        durationSeconds: 0,
        period: 0,
        sequence: 0,
        duration: null,
        byterange: null,
        key: null,
        map: null,
    }
    const tags = new ParseStream()
    tags.addParser({ expression: /^#EXT-X-GAP$/, customType: 'gap' })
    tags.on('data', (tag) => Object.assign(state, TAG_READERS[tag.tagType ?? tag.customType]?.(tag, state)))
    for (const written of lines) {
        const line = written.replace(/\{\$([\w-]+)\}/g, (whole, name) => state.variables.get(name) ?? whole)
        if (isAddress(written)) {
            const add = state.variantAttributes ? addVariant : addSegment
            add(resolveAddress(line, url), state)
        } else if (USED_TAG.test(line) && !isLicensedKey(line)) {
            tags.push(tidyTag(line))
        }
    }
    return state
}

/** A master playlist has `variants` and `sounds`. A media playlist has `segments`, each discontinuity starting a `period`. */
export function parsePlaylist({ text, url }, inheritedVariables = new Map()) {
    const lines = text
        .split(/[\r\n]+/)
        .map((line) => line.trim())
        .filter(Boolean)
    refuseUnusable(lines)
    try {
        const { variants, sounds, segments, durationSeconds, variables, isComplete } = readLines(
            lines,
            url,
            inheritedVariables,
        )
        if (variants.length === 0 && segments.length === 0) {
            throw new Failure('hls-unreadable')
        }
        if (variants.length === 0 && !isComplete) {
            throw new Failure('hls-live')
        }
        return { variants, sounds, segments, durationSeconds, variables }
    } catch (error) {
        throw error instanceof Failure ? error : new Failure('hls-unreadable')
    }
}
