import { proxy } from 'valtio/vanilla'

export const createStorageState = (stored) => ({
    /** `places` are the folders picked so far, latest first. `outputs` are the files that tools and moves have begun. */
    saved: proxy({ places: [], hasOfferedFolder: false, outputs: {}, ...stored }),
    state: proxy({ unreachableRefs: [], isAccessDenied: false }),
})
