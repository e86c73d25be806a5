import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { WRAP_SECONDS } from '../../../src/transfer/hls/mpeg-clock.js'
import { noteFrame, placeRuns } from '../../../src/transfer/hls/write/timeline.js'

const FRAME_SECONDS = 0.5

/** Frames for `seconds` from `start` in the playlist, in one-second segments, with timestamps from `clock` on. */
function framesOf({ start, seconds, clock, period = 0 }) {
    return Array.from({ length: seconds / FRAME_SECONDS }, (_, index) => ({
        time: clock === null ? null : (clock + index * FRAME_SECONDS) % WRAP_SECONDS,
        segment: { start: start + Math.floor(index * FRAME_SECONDS), duration: 1, period },
        playlistTime: start + index * FRAME_SECONDS,
    }))
}

function placeFrames(tracks) {
    const runsOfTracks = tracks.map(() => [])
    const noted = tracks.map((frames, track) =>
        frames.map(({ time, segment }) => ({
            time: noteFrame(runsOfTracks[track], { time, duration: FRAME_SECONDS, isKey: true }, segment),
            run: runsOfTracks[track].length - 1,
        })),
    )
    const shifts = placeRuns(runsOfTracks)
    return noted.map((frames, track) =>
        frames.map(({ time, run }) => Math.abs(Number((time + shifts[track][run]).toFixed(3)))),
    )
}

function assertFollowPlaylist(...tracks) {
    assert.deepEqual(
        placeFrames(tracks),
        tracks.map((frames) => frames.map(({ playlistTime }) => playlistTime)),
    )
}

test('clips with any clocks, and with either track missing, follow each other without a hole or an overlap', () => {
    const clip = fc.record({
        seconds: fc.integer({ min: 1, max: 8 }),
        clock: fc.oneof(fc.nat(20), fc.nat(95_000), fc.constant(WRAP_SECONDS - 1)),
        lacks: fc.constantFrom(null, null, 'picture', 'sound'),
    })
    const property = fc.property(fc.array(clip, { minLength: 1 }), (clips) => {
        const startOf = (period) => clips.slice(0, period).reduce((sum, { seconds }) => sum + seconds, 0)
        const trackOf = (name) =>
            clips.flatMap((one, period) => (one.lacks === name ? [] : framesOf({ ...one, period, start: startOf(period) })))
        assertFollowPlaylist(trackOf('picture'), trackOf('sound'))
    })
    fc.assert(property, { seed: 5, numRuns: 300 })
})

test('sound that starts after a wrap meets a picture that started before it', () => {
    assertFollowPlaylist(
        framesOf({ start: 0, seconds: 5, clock: WRAP_SECONDS - 1 }),
        framesOf({ start: 2, seconds: 3, clock: 1 }),
    )
})

test('sound on an unrelated clock, or on none, goes where its playlist says', () => {
    const picture = framesOf({ start: 0, seconds: 6, clock: 1.5 })
    assertFollowPlaylist(picture, framesOf({ start: 0, seconds: 6, clock: 9000 }))
    assertFollowPlaylist(
        picture,
        [0, 4].flatMap((start) => framesOf({ start, seconds: 2, clock: null })),
    )
})

test('a discontinuity that only one playlist marks moves nothing', () => {
    const picture = [0, 1].flatMap((period) => framesOf({ start: 3 * period, seconds: 3, clock: 10 + 3 * period, period }))
    assertFollowPlaylist(picture, framesOf({ start: 0, seconds: 6, clock: 10 }))
})

test('sound that steps back a little while the picture runs on stays on the same clock', () => {
    const sound = [...framesOf({ start: 0, seconds: 3, clock: 10 }), ...framesOf({ start: 3, seconds: 3, clock: 12 })]
    assert.equal(placeFrames([framesOf({ start: 0, seconds: 6, clock: 10 }), sound])[1].at(-1), 4.5)
})

test('sound whose clock starts over in each segment is laid end to end', () => {
    const sound = [0, 1, 2].flatMap((start) => framesOf({ start, seconds: 1, clock: 0 }))
    assertFollowPlaylist(framesOf({ start: 0, seconds: 3, clock: 0 }), sound)
})
