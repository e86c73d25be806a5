import { unwrap } from '../mpeg-clock.js'

/** Segments that were encoded one by one overlap by a frame or two. */
const OVERLAP_SECONDS = 0.25
/** How far a frame may lie from where the playlist and its neighbours put it. */
const LEEWAY_SECONDS = 2
/** Streams that began as Flash video have timestamps rounded to the millisecond, which must not become uneven sound. */
const JITTER_SECONDS = 0.003
const LONE_FRAME_SECONDS = 1 / 30

function timeOf({ time, format }, run) {
    if (!run) {
        return time ?? 0
    }
    const expected = endOf(run)
    const stated = unwrap(time ?? expected, expected)
    return format?.sampleRate && Math.abs(stated - expected) <= JITTER_SECONDS ? expected : stated
}

function continues(run, time, isKey, segment) {
    const reach = segment.start + segment.duration - run.earliestSource + LEEWAY_SECONDS
    const step = time - run.latest
    // Only a frame that leans on others is shown before frames that came ahead of it.
    return segment.period === run.lastSegment.period && step <= reach && step >= (isKey ? -OVERLAP_SECONDS : -reach)
}

/**
 * Notes a track's next frame in its `runs`, the stretches in which its clock does not jump. Gives the frame's time on the
 * clock of its run, with any wrap undone.
 */
export function noteFrame(runs, frame, segment) {
    const run = runs[runs.length - 1]
    const time = timeOf(frame, run)
    const hasClock = frame.time !== null
    const skipsGap = run && !hasClock && segment.start > playlistEndOf(run)
    if (!run || skipsGap || !continues(run, time, frame.isKey, segment)) {
        const bounds = { start: time, latest: time, secondLatest: -Infinity, lastDuration: frame.duration }
        runs.push({
            ...bounds,
            frameCount: 1,
            hasClock,
            playlistStart: segment.start,
            earliestSource: segment.start,
            lastSegment: segment,
        })
        return time
    }
    if (time > run.latest) {
        run.secondLatest = run.latest
        run.latest = time
        run.lastDuration = frame.duration
    } else if (time < run.latest) {
        run.secondLatest = Math.max(run.secondLatest, time)
        run.start = Math.min(run.start, time)
    }
    run.frameCount++
    // A segment's last frame is known to be whole only in the next, so this one may have begun where the one before ended.
    run.earliestSource = run.lastSegment.start
    run.lastSegment = segment
    return time
}

export function endOf({ latest, secondLatest, lastDuration }) {
    return latest + (lastDuration || (secondLatest === -Infinity ? LONE_FRAME_SECONDS : latest - secondLatest))
}

const playlistEndOf = ({ lastSegment }) => lastSegment.start + lastSegment.duration

function playTogether(one, other) {
    const shared = Math.min(playlistEndOf(one), playlistEndOf(other)) - Math.max(one.playlistStart, other.playlistStart)
    return shared >= Math.min(...[one, other].map((run) => playlistEndOf(run) - run.playlistStart)) / 2
}

/** What puts `run` on the clock of `leader`. Where their timestamps have nothing in common, the playlists decide. */
function clockDifference(run, leader) {
    const wraps = unwrap(run.start, leader.start) - run.start
    const overlaps = run.start + wraps < endOf(leader) && endOf(run) + wraps > leader.start
    if (run.hasClock && leader.hasClock && overlaps) {
        return wraps
    }
    return leader.start - leader.playlistStart - (run.start - run.playlistStart)
}

/** One track's clock stumbled while another's ran on through the same stretch, so moving it would break their sync. */
function keepsItsClock({ placed, waiting: [run] }, others) {
    if (!placed || !run.hasClock) {
        return false
    }
    const start = run.start + placed.shift
    const startsOver = run.start <= placed.start || start <= placed.end - LEEWAY_SECONDS
    const runsOn = (other) => other && playTogether(other, run) && start < other.end
    return !startsOver && others.some((lane) => runsOn(lane.placed))
}

function shiftsOfGroup(group, leader, lanes) {
    const others = lanes.filter((lane) => !group.includes(lane))
    if (group.every((lane) => keepsItsClock(lane, others))) {
        return group.map(({ placed }) => placed.shift)
    }
    const differences = group.map(({ waiting: [run] }) => clockDifference(run, leader))
    const earlierEnds = others.map(({ placed }) => (placed && !playTogether(placed, leader) ? placed.end : 0))
    const needs = group.map(({ placed, waiting: [run] }, index) => {
        const joinsOthers = others.some((lane) => lane.placed && playTogether(lane.placed, run))
        const earliest = Math.max(placed?.end ?? 0, joinsOthers ? run.playlistStart : 0, ...earlierEnds)
        return earliest - run.start - differences[index]
    })
    return differences.map((difference) => difference + Math.max(...needs))
}

/**
 * Lays the runs of all tracks on one timeline that starts at zero, and gives for each run the seconds to add to its times.
 * Runs that play together move together, as early as they can without overlapping what came before.
 */
export function placeRuns(runsOfTracks) {
    const lanes = runsOfTracks.map((runs) => ({ waiting: [...runs], placed: null, shifts: [] }))
    const unfinished = () => lanes.filter(({ waiting }) => waiting.length > 0)
    while (unfinished().length > 0) {
        const heads = unfinished().map(({ waiting }) => waiting[0])
        const leader = heads.reduce((first, run) => (run.playlistStart < first.playlistStart ? run : first))
        const group = unfinished().filter(({ waiting: [run] }) => run === leader || playTogether(run, leader))
        shiftsOfGroup(group, leader, lanes).forEach((shift, index) => {
            const run = group[index].waiting.shift()
            group[index].placed = { ...run, shift, end: endOf(run) + shift }
            group[index].shifts.push(shift)
        })
    }
    return lanes.map(({ shifts }) => shifts)
}
