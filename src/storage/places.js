import { APP_ROOT, PRIVATE_ROOT } from '../file/ref.js'

// A place is a folder that files can go to: `{ ref, name, volume }`.

export const APP_FOLDER = { ref: APP_ROOT, name: 'Tributary', volume: 'internal' }

export const BOX_FOLDER = `${PRIVATE_ROOT}/box`

export const boxFolderOf = (task) => ({ ref: `${BOX_FOLDER}/${task.id}`, name: '', volume: 'internal' })
