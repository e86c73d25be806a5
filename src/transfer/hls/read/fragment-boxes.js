import { findBoxes, LONG_HEADER_BYTES, readBoxHeader } from '../box.js'
import { toText, viewOf } from '../bytes.js'
import { badSegment, cannotConvert } from '../faults.js'

const OPENING_BOXES = ['ftyp', 'styp', 'sidx', 'moof', 'moov', 'emsg', 'prft', 'free']
const BOX_TYPE = /^[ -~]{4}$/
/** Subtitles, captions, metadata and time codes, which are left out. */
const SIDE_HANDLERS = ['text', 'sbtl', 'subt', 'clcp', 'meta', 'data', 'hint', 'tmcd']
const PADDING_BYTES_IN_BOX = 16

export const isFragment = (head) => OPENING_BOXES.includes(toText(head.subarray(4, 8)))

function countFrames(fragmentBox, frameCounts) {
    for (const trackFragment of findBoxes(fragmentBox, ['moof', 'traf'])) {
        const firstFields = (type) => findBoxes(trackFragment, [type]).map((contents) => viewOf(contents).getUint32(4))
        const [trackId] = firstFields('tfhd')
        firstFields('trun').forEach((count) => frameCounts.set(trackId, (frameCounts.get(trackId) ?? 0) + count))
    }
}

/** What the boxes of a map or segment say that it holds. A segment takes the `handlers`, one a track, from its map. */
export async function surveyBoxes(resource, handlers = []) {
    const survey = { index: resource.index, handlers, frameCounts: new Map(), leastFrameBytes: 0 }
    let at = 0
    while (at < resource.size) {
        const header = readBoxHeader(await resource.read(at, at + LONG_HEADER_BYTES), resource.size - at)
        if (!header || !BOX_TYPE.test(header.type)) {
            throw badSegment(resource.index)
        }
        if (header.type === 'moov') {
            const found = findBoxes(await resource.read(at, at + header.size), ['moov', 'trak', 'mdia', 'hdlr'])
            survey.handlers = found.map((contents) => toText(contents.subarray(8, 12)))
        } else if (header.type === 'moof') {
            countFrames(await resource.read(at, at + header.size), survey.frameCounts)
        } else if (header.type === 'mdat') {
            survey.leastFrameBytes += header.size - header.headerBytes - PADDING_BYTES_IN_BOX
        }
        at += header.size
    }
    return survey
}

/** mediabunny passes in silence over a track or frame that it cannot reach, so what it gave is held against the survey. */
export function expectEverything({ index, handlers, frameCounts, leastFrameBytes }, { tracks, byteCount }) {
    const sideTrackCount = handlers.filter((handler) => SIDE_HANDLERS.includes(handler)).length
    if (tracks.length + sideTrackCount < handlers.length) {
        throw cannotConvert('unknown-codec')
    }
    const lacksFrames = tracks.some(({ id, frameCount }) => frameCount < frameCounts.get(id))
    if (lacksFrames || (sideTrackCount === 0 && byteCount < leastFrameBytes)) {
        throw badSegment(index)
    }
}
