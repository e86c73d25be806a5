import prettyBytes from 'pretty-bytes'

/** Decimal units, as Android shows them. */
export const formatBytes = (bytes) => prettyBytes(Math.round(bytes))

export const formatSpeed = (bytesPerSecond) => `${formatBytes(bytesPerSecond)}/s`
