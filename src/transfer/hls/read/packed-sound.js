import { readWide } from '../box.js'
import { toText, viewOf } from '../bytes.js'
import { badSegment } from '../faults.js'
import { TICKS_PER_SECOND } from '../mpeg-clock.js'
import { STEP_BYTES } from './resource.js'
import { createSoundCutter } from './sound-cutter.js'

const TAG_HEADER_BYTES = 10
const TRAILING_TAG_BYTES = 128
const TIMESTAMP_OWNER = 'com.apple.streaming.transportStreamTimestamp\0'

function findTimestamp(tag) {
    const initial = TIMESTAMP_OWNER.charCodeAt(0)
    for (let at = tag.indexOf(initial); at !== -1; at = tag.indexOf(initial, at + 1)) {
        const end = at + TIMESTAMP_OWNER.length
        if (end + 8 <= tag.length && toText(tag.subarray(at, end)) === TIMESTAMP_OWNER) {
            return readWide(viewOf(tag), end) / TICKS_PER_SECOND
        }
    }
    return null
}

/** The offset after the ID3 tags that open a resource, and the time that they state, if any. */
export async function readLeadingTags(resource) {
    let offset = 0
    let time = null
    while (offset + TAG_HEADER_BYTES <= resource.size) {
        const header = await resource.read(offset, offset + TAG_HEADER_BYTES)
        if (!toText(header).startsWith('ID3')) {
            break
        }
        const footerBytes = header[5] & 0x10 ? TAG_HEADER_BYTES : 0
        const size = TAG_HEADER_BYTES + ((header[6] << 21) | (header[7] << 14) | (header[8] << 7) | header[9]) + footerBytes
        time ??= findTimestamp(await resource.read(offset, offset + Math.min(size, STEP_BYTES)))
        offset += size
    }
    return { offset, time }
}

/** Reads segments that are bare audio frames. */
export function createPackedSoundReader(openTrack) {
    let resourceIndex = null
    const { queue, cut } = createSoundCutter({
        onFrame: openTrack('audio', 0),
        mayLackStamps: true,
        onDamage() {
            throw badSegment(resourceIndex)
        },
    })

    return {
        async *read({ resource, offset, time }) {
            resourceIndex = resource.index
            if (time !== null) {
                queue.stamp(time)
            }
            const tagStart = Math.max(offset, resource.size - TRAILING_TAG_BYTES)
            const end = toText(await resource.read(tagStart, tagStart + 3)) === 'TAG' ? tagStart : resource.size
            for (let at = offset; at < end; at += STEP_BYTES) {
                const block = await resource.read(at, Math.min(at + STEP_BYTES, end))
                queue.push(block)
                cut(false)
                yield (at + block.length) / end
            }
        },
        finish: () => cut(true),
    }
}
