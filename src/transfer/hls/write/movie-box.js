import { box, wide, words } from '../box.js'
import { concat, fromText } from '../bytes.js'
import { TICKS_PER_SECOND } from '../mpeg-clock.js'
import { describeFormat } from './describe-format.js'
import { placeRuns } from './timeline.js'
import { inSteps, timeTrack } from './timing.js'

/** The version of a box whose times have 64 bits. Its flags share the word. */
const WIDE_VERSION = 1 << 24
const NO_DATES = [...wide(0), ...wide(0)]
const ONE = 0x10000
const FULL_VOLUME = 0x1000000
const NO_LANGUAGE = 0x55c40000
const IS_ENABLED = 1
const IS_IN_MOVIE = 2
const IS_IN_THIS_FILE = 1
const NO_MEDIA = -1
const UNTURNED = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000]
const KINDS = {
    video: { handler: 'vide', group: 0, volume: 0, header: ['vmhd', words([1, 0, 0])] },
    audio: { handler: 'soun', group: 1, volume: FULL_VOLUME, header: ['smhd', words([0, 0])] },
}

async function buildSampleTable({ kind, sizes, keyFrames, chunks }, entries, timing, breathe) {
    async function table(type, rows, { rowCount = rows.length, leading = [], toNumbers }) {
        const parts = []
        await inSteps(rows.length, breathe, (start, end) => {
            const some = rows.slice(start, end)
            parts.push(words(toNumbers ? some.flatMap((row, index) => toNumbers(row, start + index)) : some))
        })
        return box(type, words([0, ...leading, rowCount]), concat(parts))
    }
    const pairTable = (type, pairs) => table(type, pairs, { rowCount: pairs.length / 2 })
    const tables = [
        box('stsd', words([0, entries.length]), ...entries),
        await pairTable('stts', timing.durations),
        timing.delay > 0 && (await pairTable('ctts', timing.offsets)),
        // A player refuses a picture with nowhere to start.
        kind === 'video' && (await table('stss', keyFrames.length > 0 ? keyFrames : [1], {})),
        await table('stsc', chunks, { toNumbers: (chunk, index) => [index + 1, chunk.frameCount, chunk.formatIndex + 1] }),
        await table('stsz', sizes, { leading: [0] }),
        await table('co64', chunks, { toNumbers: ({ offset }) => wide(offset) }),
    ]
    return box('stbl', ...tables.filter(Boolean))
}

function buildEdits(start, duration, delay) {
    const edits = [
        [start, NO_MEDIA],
        [duration, delay],
    ].filter(([length]) => length > 0)
    const rows = edits.flatMap(([length, mediaTime]) => [...wide(length), ...wide(mediaTime), ONE])
    return box('edts', box('elst', words([WIDE_VERSION, edits.length, ...rows])))
}

async function buildTrack(track, { id, isEnabled, shifts, breathe }) {
    const { handler, group, volume, header } = KINDS[track.kind]
    const descriptions = []
    for (const format of track.formats) {
        descriptions.push(await describeFormat(track.kind, format))
        await breathe()
    }
    const timing = await timeTrack(track, shifts, breathe)
    const start = Math.round((timing.start * TICKS_PER_SECOND) / timing.timescale)
    const duration = Math.ceil((timing.duration * TICKS_PER_SECOND) / timing.timescale)
    const flags = IS_IN_MOVIE | (isEnabled ? IS_ENABLED : 0)
    const entries = descriptions.map(({ entry }) => entry)
    const bytes = box(
        'trak',
        box(
            'tkhd',
            words([WIDE_VERSION | flags, ...NO_DATES, id, 0, ...wide(start + duration), 0, 0, group, volume]),
            descriptions[0].geometry,
        ),
        buildEdits(start, duration, timing.delay),
        box(
            'mdia',
            box('mdhd', words([WIDE_VERSION, ...NO_DATES, timing.timescale, ...wide(timing.duration), NO_LANGUAGE])),
            box('hdlr', words([0, 0]), fromText(handler), words([0, 0, 0]), fromText('\0')),
            box(
                'minf',
                box(...header),
                box('dinf', box('dref', words([0, 1]), box('url ', words([IS_IN_THIS_FILE])))),
                await buildSampleTable(track, entries, timing, breathe),
            ),
        ),
    )
    return { bytes, end: start + duration }
}

/** The index of an MP4, laid out as ISO/IEC 14496-12 says. Of each kind of track, the first is the one that plays. */
export async function buildMovieBox(tracks, breathe) {
    const shiftsOfTracks = placeRuns(tracks.map(({ runs }) => runs))
    const built = []
    for (const [index, track] of tracks.entries()) {
        const isEnabled = track === tracks.find(({ kind }) => kind === track.kind)
        built.push(await buildTrack(track, { id: index + 1, isEnabled, shifts: shiftsOfTracks[index], breathe }))
    }
    const duration = wide(Math.max(...built.map(({ end }) => end)))
    const playback = [ONE, FULL_VOLUME, 0, 0, ...UNTURNED, 0, 0, 0, 0, 0, 0]
    const header = words([WIDE_VERSION, ...NO_DATES, TICKS_PER_SECOND, ...duration, ...playback, tracks.length + 1])
    return box('moov', box('mvhd', header), ...built.map(({ bytes }) => bytes))
}
