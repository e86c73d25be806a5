import { box, LONG_HEADER_BYTES, wide, words } from '../box.js'
import { ByteQueue, concat, fromText } from '../bytes.js'
import { buildMovieBox } from './movie-box.js'

const WRITE_BYTES = 1024 * 1024
const FILE_TYPE = box('ftyp', fromText('isom'), words([0x200]), fromText('isomiso2mp41'))

/**
 * Appends frames to `output` as they come, then their index. mediabunny's writer keeps an object for each frame, builds
 * the index in one long turn, and allows a track only one set of codec parameters.
 */
export function createMp4Writer({ files, output }) {
    const queue = new ByteQueue(2 * WRITE_BYTES)
    let writtenBytes = 0
    queue.push(concat([FILE_TYPE, new Uint8Array(LONG_HEADER_BYTES)]))

    async function flush() {
        await files.append(output, queue.bytes)
        writtenBytes += queue.length
        queue.drop(queue.length)
    }

    return {
        position: () => writtenBytes + queue.length,
        write({ units, bytes }, lengthBytes) {
            units?.forEach((unit) => {
                queue.pushNumber(unit.length, lengthBytes)
                queue.push(unit)
            })
            if (bytes) {
                queue.push(bytes)
            }
        },
        async flushIfFull() {
            if (queue.length >= WRITE_BYTES) {
                await flush()
            }
        },
        async finish(tracks, breathe) {
            await flush()
            const mediaHeader = concat([words([1]), fromText('mdat'), words(wide(writtenBytes - FILE_TYPE.length))])
            await files.writeAt(output, FILE_TYPE.length, mediaHeader)
            await files.append(output, await buildMovieBox(tracks, breathe))
        },
    }
}
