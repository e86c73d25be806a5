export const FORMAT_VERSION = 1
export const FORMAT_KEY = 'format'

// Android cannot read back a value over 2 MB, so each task has a key of its own.
export const TASK_PREFIX = 'task:'
export const DAMAGED_PREFIX = 'damaged:'
