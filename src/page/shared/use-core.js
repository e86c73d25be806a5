import { createContext, use, useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { subscribe } from 'valtio'
import { MINUTE_MS } from '../../constant.js'
import { repeatEvery } from '../../util/repeat.js'
import { toWall } from '../../util/wall-time.js'

export const CoreContext = createContext(null)

export const useCore = () => use(CoreContext)

/** Task records are immutable, so they are read as they are. A snapshot would copy thousands of keys at every change. */
function useRead(state, read) {
    return useSyncExternalStore(
        useCallback((listener) => subscribe(state, listener), [state]),
        read,
    )
}

/** A task with its live figures. It redraws only when they or its record change. */
export function useTask(id) {
    const { state, get } = useCore().download
    const task = useRead(state.tasks, () => get(id))
    const progress = useRead(state.progress, () => state.progress[id])
    return useMemo(() => task && { ...task, ...progress }, [task, progress])
}

/** The public tasks, or else the private ones, oldest first. Progress does not redraw it. */
export function useTasks({ isPrivate = false } = {}) {
    const { state, list } = useCore().download
    const tasks = useRead(state.tasks, list)
    return useMemo(() => tasks.filter((task) => task.isPrivate === isPrivate), [tasks, isPrivate])
}

export function useWallNow() {
    const { clock } = useCore().device
    const [now, setNow] = useState(clock.now)
    useEffect(() => repeatEvery(clock, MINUTE_MS, () => setNow(clock.now())), [clock])
    return toWall(now)
}
