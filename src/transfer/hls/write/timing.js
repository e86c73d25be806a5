import { TICKS_PER_SECOND } from '../mpeg-clock.js'
import { endOf } from './timeline.js'

const FRAMES_IN_STEP = 4096
/** Twice the most pictures that H.264 and HEVC may hold back. */
const DEEPEST_REORDERING = 32

/** Calls `visit(start, end)` over a long list in steps, so that the screen can draw between them. */
export async function inSteps(count, breathe, visit) {
    for (let start = 0; start < count; start += FRAMES_IN_STEP) {
        visit(start, Math.min(start + FRAMES_IN_STEP, count))
        await breathe()
    }
}

function forEachIndex(count, breathe, visit) {
    return inSteps(count, breathe, (start, end) => {
        for (let index = start; index < end; index++) {
            visit(index)
        }
    })
}

/** Adds to a flat list of count and value pairs. */
function tally(pairs, value) {
    if (pairs[pairs.length - 1] === value) {
        pairs[pairs.length - 2]++
    } else {
        pairs.push(1, value)
    }
}

async function toShownTicks({ runs, times }, shifts, timescale, breathe) {
    const shown = new Float64Array(times.length)
    let runIndex = -1
    let runEnd = 0
    await forEachIndex(times.length, breathe, (index) => {
        if (index === runEnd) {
            runEnd += runs[++runIndex].frameCount
        }
        shown[index] = Math.round((times[index] + shifts[runIndex]) * timescale)
    })
    return shown
}

/** Frames are decoded at the pace at which they are shown, so the same times serve, made to rise. */
async function toDecodedTicks(shown, reordering, breathe) {
    const decoded = new Float64Array(shown.length)
    await forEachIndex(shown.length, breathe, (index) => {
        let place = index
        for (; place > 0 && index - place < reordering && decoded[place - 1] > shown[index]; place--) {
            decoded[place] = decoded[place - 1]
        }
        decoded[place] = shown[index]
    })
    await forEachIndex(shown.length - 1, breathe, (index) => {
        decoded[index + 1] = Math.max(decoded[index + 1], decoded[index] + 1)
    })
    return decoded
}

async function measureReordering(shown, decoded, breathe) {
    let delay = 0
    await forEachIndex(shown.length, breathe, (index) => {
        delay = Math.max(delay, decoded[index] - shown[index])
    })
    const offsets = []
    await forEachIndex(shown.length, breathe, (index) => tally(offsets, shown[index] - decoded[index] + delay))
    return { delay, offsets }
}

/**
 * A track's times as an MP4 states them, in ticks of `timescale`. `durations` and `offsets` (from decoding a frame to
 * showing it) are count and value pairs. The first frame is shown `delay` after decoding begins, at `start` in the movie.
 */
export async function timeTrack(track, shifts, breathe) {
    const timescale = track.formats[0].sampleRate ?? TICKS_PER_SECOND
    const shown = await toShownTicks(track, shifts, timescale, breathe)
    const isPicture = track.kind === 'video'
    const decoded = await toDecodedTicks(shown, isPicture ? DEEPEST_REORDERING : 0, breathe)
    const { delay, offsets } = isPicture ? await measureReordering(shown, decoded, breathe) : { delay: 0, offsets: [] }
    const last = decoded.length - 1
    const lastRun = track.runs.length - 1
    const end = Math.max(Math.round((endOf(track.runs[lastRun]) + shifts[lastRun]) * timescale), decoded[last] + 1)
    const durations = []
    await forEachIndex(decoded.length, breathe, (index) =>
        tally(durations, (index < last ? decoded[index + 1] : end) - decoded[index]),
    )
    return { timescale, start: decoded[0], duration: end - decoded[0], delay, durations, offsets }
}
