import { problem } from './problem.js'

export const strings = { problem }
