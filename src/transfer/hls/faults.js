import { Failure } from '../../failure.js'

export const badSegment = (index) => new Failure('hls-bad-segment', { index })
export const cannotConvert = (reason) => new Failure('hls-conversion', { reason })
