import { isUnfinished, wantsToRun } from '../download/task.js'
import { Failure } from '../failure.js'
import { readFields } from '../input/fields.js'
import { parseTime } from '../input/time.js'
import { toInstant, toWall } from '../util/wall-time.js'
import { createInitialTiming, createRun, getTimingChanges, isRepeating, nextStart, rescheduleRun } from './occurrence.js'

export function createScheduleActions(core, schedules) {
    const { clock } = core.device
    const getWallTime = () => toWall(clock.now())
    const listEnabled = () => schedules.saved.items.filter(({ enabled }) => enabled)
    const listEnabledForTarget = (targetId) => listEnabled().filter((schedule) => schedule.targetId === targetId)
    const getTargetQueue = ({ targetType, targetId }) => (targetType === 'queue' ? core.queue.get(targetId) : undefined)
    const getTargetTask = ({ targetType, targetId }) => (targetType === 'task' ? core.download.get(targetId) : undefined)
    const listTaskIds = (schedule) => getTargetQueue(schedule)?.order ?? [schedule.targetId]

    function hasTask(schedule, predicate) {
        return listTaskIds(schedule).some((id) => {
            const task = core.download.get(id)
            return task !== undefined && !task.removal && predicate(task)
        })
    }

    function beginRun(schedule, run) {
        Object.assign(schedule, { run, isMissed: false })
        const queue = getTargetQueue(schedule)
        if (queue) {
            queue.active = true
        }
        listTaskIds(schedule)
            .filter((id) => core.download.get(id)?.skipsSchedule)
            .forEach((id) => core.download.update(id, { skipsSchedule: false }))
    }

    const beginRunNow = (schedule) => beginRun(schedule, createRun(schedule, getWallTime()))

    function closeIdleQueueSchedule(schedule) {
        if (schedule.hasHadItsTurn && !schedule.run?.stopsAt && !hasTask(schedule, isUnfinished)) {
            // It has no next start, so tasks added later would wait for ever.
            Object.assign(schedule, { enabled: false, isMissed: false, run: null })
        } else if (schedule.run?.stopsAt === null && !hasTask(schedule, isRepeating(schedule) ? wantsToRun : isUnfinished)) {
            // A run without a stop time ends with its work, so that tasks added later wait for the next start.
            schedule.run = null
        }
    }

    function updateTiming(schedule, wallTime) {
        const changes = getTimingChanges(schedule, wallTime)
        Object.assign(schedule, changes)
        if (changes.run) {
            beginRun(schedule, changes.run)
        }
        if (getTargetQueue(schedule)) {
            closeIdleQueueSchedule(schedule)
        }
    }

    function catchUp() {
        const wallTime = getWallTime()
        schedules.removeWhere((schedule) => getTargetTask(schedule)?.state === 'completed')
        listEnabled().forEach((schedule) => updateTiming(schedule, wallTime))
    }

    /** A target that only `schedule` was blocking is stopped, so that disabling the schedule does not start it. */
    function disableSchedule(schedule) {
        const wasBlocking = schedule.enabled && !schedule.run
        Object.assign(schedule, { enabled: false, run: null })
        if (!wasBlocking || listEnabledForTarget(schedule.targetId).length > 0) {
            return
        }
        if (getTargetQueue(schedule)) {
            core.queue.deactivate(schedule.targetId)
        } else if (!getTargetTask(schedule)?.skipsSchedule) {
            core.download.pause([schedule.targetId])
        }
    }

    /** A target task is resumed, because a schedule never starts a task that is paused. */
    function enableSchedule(schedule) {
        Object.assign(schedule, createInitialTiming(getWallTime()), { enabled: true })
        const task = getTargetTask(schedule)
        if (task) {
            core.download.update(task.id, { skipsSchedule: false })
            core.download.resume([task.id])
        }
        updateTiming(schedule, getWallTime())
    }

    function parseSchedule(input) {
        const { targetType, wifiOnly = false, labelId = null, repeatDays = [] } = input
        const validatedFields = readFields({
            targetId() {
                if (!getTargetQueue(input) && !getTargetTask(input)) {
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
        return { ...validatedFields, targetType, wifiOnly, labelId, repeatDays: [...repeatDays].sort() }
    }

    return {
        catchUp,
        listEnabledForTarget,
        startNow: (id) => beginRunNow(schedules.get(id)),

        save(input) {
            const fields = parseSchedule(input)
            const existing = schedules.get(input.id)
            const getStartKey = ({ targetId, startAt, repeatDays }) => [targetId, startAt, ...repeatDays].join()
            const continuedRun = existing && getStartKey(existing) === getStartKey(fields) ? existing.run : null
            if (existing && existing.targetId !== fields.targetId) {
                disableSchedule(existing)
            }
            const schedule = schedules.get(schedules.put(input.id, fields))
            if (continuedRun) {
                schedule.run = rescheduleRun(schedule, continuedRun, getWallTime())
                updateTiming(schedule, getWallTime())
            } else {
                enableSchedule(schedule)
            }
            return schedule.id
        },

        setEnabled: (id, enabled) => (enabled ? enableSchedule(schedules.get(id)) : disableSchedule(schedules.get(id))),

        remove(id) {
            disableSchedule(schedules.get(id))
            schedules.removeWhere((schedule) => schedule.id === id)
        },

        startTargetNow(targetId) {
            const targetSchedules = listEnabledForTarget(targetId)
            if (targetSchedules.length > 0 && !targetSchedules.some(({ run }) => run)) {
                beginRunNow(targetSchedules[0])
            }
        },

        /** Lets one task run outside its own or its queue's schedule, until it is paused or the schedule next starts. */
        skipFor: (taskId) => core.download.update(taskId, { skipsSchedule: true }),

        forgetTargets(ids) {
            const removedIds = new Set(ids)
            schedules.removeWhere(({ targetId }) => removedIds.has(targetId))
        },

        /** Returns the epoch time of the next start that has a task to run, or Infinity. */
        nextStartAt() {
            const starts = listEnabled()
                .filter((schedule) => !schedule.hasHadItsTurn && hasTask(schedule, wantsToRun))
                .map(nextStart)
            return starts.length > 0 ? toInstant(Math.min(...starts), clock.now()) : Infinity
        },
    }
}
