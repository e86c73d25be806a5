const CONNECTION_FAULTS = ['host-not-found', 'connection-refused', 'connection-lost', 'timeout']
const ODD_REPLIES = ['other-version', 'bad-range']

const hasStatus = (error, statuses) => error.code === 'http' && statuses.includes(error.details.status)

/** The server's doing, or the network's, so another try may go better. */
export const isRemoteFault = ({ code }) =>
    [...CONNECTION_FAULTS, ...ODD_REPLIES, 'http', 'web-page', 'no-ranges'].includes(code)

/** One node of several may answer so, and the next request may reach another. */
export const isOddReply = ({ code }) => ODD_REPLIES.includes(code)

/** How hosts turn away one connection too many. */
export const mayMeanCrowded = (error) => CONNECTION_FAULTS.includes(error.code) || hasStatus(error, [403, 429, 503, 509])

export const mayMeanExpired = (error) => hasStatus(error, [400, 401, 403, 404, 410])

export const meansRangeRefused = (error) => hasStatus(error, [400, 406, 413, 416, 501])

export const mayMeanRangeRefused = (error) => meansRangeRefused(error) || hasStatus(error, [403])
