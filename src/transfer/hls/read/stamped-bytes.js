import { ByteQueue } from '../bytes.js'

/** A track's bytes before they are cut into frames. A stamp gives the time of the first frame that starts at or after it. */
export class StampedBytes extends ByteQueue {
    stamps = []

    stamp(time) {
        this.stamps.push({ offset: this.length, time })
    }

    /** The time of the frame that starts at `offset`, or null if the stream does not state it. */
    takeTime(offset) {
        let time = null
        while (this.stamps.length > 0 && this.stamps[0].offset <= offset) {
            time = this.stamps.shift().time
        }
        return time
    }

    drop(byteCount) {
        super.drop(byteCount)
        this.stamps.forEach((stamp) => (stamp.offset -= byteCount))
    }
}
