import { useSnapshot } from 'valtio'
import { createTab } from '../../browser/browser-state.js'
import { useCore } from '../shared/use-core.js'

/** A tab's snapshot. One that has just been closed reads as empty until its views unmount. */
export function useTab(tabId) {
    return useSnapshot(useCore().browser.state).tabs.find(({ id }) => id === tabId) ?? createTab(tabId)
}
