import { Failure } from '../../failure.js'
import { createBreather } from '../../util/abort.js'
import { cannotConvert } from './faults.js'
import { readRendition } from './read/rendition.js'
import { createMp4Writer } from './write/mp4-writer.js'
import { createTrack } from './write/track.js'

/** The rest of the progress bar is for the index. */
const COPYING_SHARE = 0.98
const PROGRESS_STEP = 0.002

function startRendition(context, segments, writer) {
    const tracks = { video: [], audio: [] }
    const trackOf = (kind, number) => (tracks[kind][number] ??= createTrack(kind, writer))
    return { tracks, steps: readRendition(context, segments, trackOf), doneSeconds: 0 }
}

/** Always advances the rendition that is behind, so that picture and sound lie side by side in the file. */
async function copyFrames(renditions, betweenSteps) {
    let unfinished = renditions
    while (unfinished.length > 0) {
        const behind = unfinished.reduce((one, other) => (other.doneSeconds < one.doneSeconds ? other : one))
        await betweenSteps(behind.doneSeconds)
        const { value, done } = await behind.steps.next()
        behind.doneSeconds = value
        unfinished = unfinished.filter((rendition) => !done || rendition !== behind)
    }
}

/** Pictures first, then the sound of a separate rendition ahead of any that came with the picture. */
function listTracks(renditions) {
    const hasFrames = ({ sizes }) => sizes.length > 0
    const pictures = renditions.map(({ tracks }) => tracks.video.filter(hasFrames))
    const sounds = renditions.map(({ tracks }) => tracks.audio.filter(hasFrames))
    const [ownSounds, ...separateSounds] = sounds
    if ([[...pictures[0], ...ownSounds], ...separateSounds].some((expected) => expected.length === 0)) {
        throw cannotConvert('no-frames')
    }
    const tracks = [...pictures, ...separateSounds, ownSounds].flat()
    if (tracks.some(({ formats }) => formats.length === 0)) {
        throw cannotConvert('unknown-codec')
    }
    return tracks
}

/** Joins the fetched resources of a plan into one MP4 in `output`, an empty own file. Frames are copied, not re-encoded. */
export async function convertStream({ device, plan, refOf, output, signal, onProgress }) {
    const breathe = createBreather(device.clock, signal)
    const writer = createMp4Writer({ files: device.files, output })
    const renditions = plan.renditions.map((segments) => startRendition({ device, refOf }, segments, writer))
    let reported = 0
    try {
        await copyFrames(renditions, async (doneSeconds) => {
            await writer.flushIfFull()
            await breathe()
            const fraction = COPYING_SHARE * Math.min(doneSeconds / plan.durationSeconds, 1)
            if (fraction >= reported + PROGRESS_STEP) {
                reported = fraction
                onProgress?.(fraction)
            }
        })
        await writer.finish(listTracks(renditions), breathe)
    } catch (error) {
        throw error instanceof Failure ? error : Object.assign(cannotConvert('unreadable'), { cause: error })
    }
    onProgress?.(1)
}
