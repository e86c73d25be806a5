import { cannotConvert } from '../faults.js'
import { noteFrame } from './timeline.js'

const USUAL_LENGTH_BYTES = 4
const MOST_FRAMES_IN_CHUNK = 256

/** Writes a track's frames to `media`, and keeps of each only the few numbers that the index needs. */
export function createTrack(kind, media) {
    const track = { kind, formats: [], runs: [], times: [], sizes: [], keyFrames: [], chunks: [], add }
    let lastFormat = null
    let formatIndex = 0
    let chunk = null

    function switchFormat(format) {
        if (track.formats.some(({ codec }) => codec !== format.codec)) {
            throw cannotConvert('codec-changed')
        }
        if (!track.formats.some(({ id }) => id === format.id)) {
            track.formats.push(format)
        }
        formatIndex = track.formats.findIndex(({ id }) => id === format.id)
        lastFormat = format
    }

    function add(frame, segment) {
        if (frame.format && frame.format !== lastFormat) {
            switchFormat(frame.format)
        }
        const offset = media.position()
        media.write(frame, frame.format?.lengthBytes ?? USUAL_LENGTH_BYTES)
        if (chunk?.end !== offset || chunk.formatIndex !== formatIndex || chunk.frameCount === MOST_FRAMES_IN_CHUNK) {
            chunk = { offset, end: offset, formatIndex, frameCount: 0 }
            track.chunks.push(chunk)
        }
        chunk.end = media.position()
        chunk.frameCount++
        track.sizes.push(chunk.end - offset)
        track.times.push(noteFrame(track.runs, frame, segment))
        if (frame.isKey && kind === 'video') {
            track.keyFrames.push(track.sizes.length)
        }
    }

    return track
}
