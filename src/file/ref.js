export const APP_ROOT = 'app'
export const PRIVATE_ROOT = 'private'
export const CACHE_ROOT = 'cache'

/** An own ref is a path under one of the roots. Any other is a URI from a system picker. */
export const isOwnRef = (ref) => !ref.includes('://')
