import { MINUTE_MS } from '../constant.js'
import { isUnfinished } from '../download/task.js'
import { Failure } from '../failure.js'
import { readFields } from '../input/fields.js'
import { parseTime } from '../input/time.js'
import { toInstant, toWall } from '../util/wall-time.js'
import { advance, nextStart, stopAfter } from './occurrence.js'

export function createScheduleActions(core, schedules) {
    const { clock } = core.device
    const wallNow = () => toWall(clock.now())
    const enabledOnes = () => schedules.saved.items.filter(({ enabled }) => enabled)
    const enabledFor = (targetId) => enabledOnes().filter((schedule) => schedule.targetId === targetId)
    const queueOf = ({ targetType, targetId }) => targetType === 'queue' && core.queue.get(targetId)
    const tasksOf = (schedule) => (queueOf(schedule)?.order ?? [schedule.targetId]).map(core.download.get).filter(Boolean)
    // A start in the current minute still counts.
    const armed = () => ({ handledUntil: wallNow() - MINUTE_MS, hasHadItsTurn: false, isMissed: false, run: null })

    function beginRun(schedule, run) {
        Object.assign(schedule, { run, isMissed: false })
        Object.assign(queueOf(schedule) || {}, { active: true })
        tasksOf(schedule).forEach(
            ({ id, skipsSchedule }) => skipsSchedule && core.download.update(id, { skipsSchedule: false }),
        )
    }

    /** Whatever a schedule was holding back stays stopped when the schedule goes, and does not start by surprise. */
    function letGo(schedule) {
        const wasHolding = schedule.enabled && !schedule.run
        Object.assign(schedule, { enabled: false, run: null })
        if (!wasHolding || enabledFor(schedule.targetId).length > 0) {
            return
        }
        if (queueOf(schedule)) {
            core.queue.deactivate(schedule.targetId)
        } else {
            core.download.pause([schedule.targetId])
        }
    }

    function catchUp() {
        const wall = wallNow()
        schedules.removeWhere(
            ({ targetType, targetId }) => targetType === 'task' && core.download.get(targetId)?.state === 'completed',
        )
        for (const schedule of enabledOnes()) {
            const { run } = Object.assign(schedule, advance(schedule, wall))
            if (run && schedule.handledUntil === wall) {
                beginRun(schedule, run)
            }
            // With no stop time a run lasts until its work is done, so that what is added later waits for the next one.
            if (run?.stopsAt === null && queueOf(schedule) && !tasksOf(schedule).some(isUnfinished)) {
                schedule.run = null
            }
        }
    }

    function readSchedule(input) {
        return readFields({
            targetId() {
                if (!queueOf(input) && !core.download.get(input.targetId)) {
                    throw new Failure('target-missing')
                }
                return input.targetId
            },
            startAt: () => parseTime(input.startAt),
            stopAt({ startAt }) {
                const stopAt = input.stopAt?.trim() ? parseTime(input.stopAt) : null
                if (stopAt === startAt) {
                    throw new Failure('stop-at-start')
                }
                return stopAt
            },
        })
    }

    const startNow = (schedule) => beginRun(schedule, { stopsAt: stopAfter(schedule, wallNow()) })

    return {
        catchUp,
        startNow: (id) => startNow(schedules.get(id)),

        save(input) {
            const { targetType, wifiOnly = false, labelId = null, repeatDays = [] } = input
            const fields = { ...readSchedule(input), targetType, wifiOnly, labelId, repeatDays: [...repeatDays].sort() }
            const old = schedules.get(input.id)
            const startOf = (schedule) => [schedule.targetId, schedule.startAt, ...schedule.repeatDays].join()
            const keepsRunning = old?.run && startOf(old) === startOf(fields)
            if (old && old.targetId !== fields.targetId) {
                letGo(old)
            }
            const timing = keepsRunning ? { run: { stopsAt: stopAfter(fields, wallNow()) } } : armed()
            const id = schedules.put(input.id, { ...fields, ...timing, enabled: true })
            if (targetType === 'task' && !keepsRunning) {
                core.download.update(fields.targetId, { skipsSchedule: false })
                core.download.resume([fields.targetId])
            }
            catchUp()
            return id
        },

        setEnabled(id, enabled) {
            return enabled ? void Object.assign(schedules.get(id), armed(), { enabled }) : letGo(schedules.get(id))
        },

        remove(id) {
            letGo(schedules.get(id))
            schedules.removeWhere((schedule) => schedule.id === id)
        },

        startTargetNow(targetId) {
            const own = enabledFor(targetId)
            if (own.length > 0 && !own.some(({ run }) => run)) {
                startNow(own[0])
            }
        },

        /** Lets one task run outside its own or its queue's schedule, until it is paused or the schedule next starts. */
        skipFor: (taskId) => core.download.update(taskId, { skipsSchedule: true }),

        forgetTargets(ids) {
            const gone = new Set(ids)
            schedules.removeWhere(({ targetId }) => gone.has(targetId))
        },

        /** The instant of the next start that has something to download, or Infinity. */
        nextStartAt() {
            const useful = enabledOnes().filter(
                (schedule) => nextStart(schedule) !== null && tasksOf(schedule).some(isUnfinished),
            )
            return Math.min(...useful.map((schedule) => toInstant(nextStart(schedule), clock.now())))
        },
    }
}
