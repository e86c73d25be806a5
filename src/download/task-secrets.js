import { Failure } from '../failure.js'
import { splitName } from '../file/names.js'

const SECRET_NAME =
    /token|sig|key|auth|pass|pwd|secret|credential|session|policy|hmac|hash|md5|code|ticket|jwt|^s?id$|^[a-z]{1,2}$/i
const OPAQUE_VALUE_LENGTH = 16
// A name=value pair, 16 letters and digits in a row, or 20 base64url characters that include a digit.
const TOKEN_SEGMENT = /=|[a-z\d]{16}|(?=[a-z_-]{0,19}\d)[\w-]{20}/i
const HIDDEN = '…'

const keyOf = (id) => `task.${id}`

/** The link as it may be stored and shown: parameters that could let someone else in are blanked. */
export function maskLink(url) {
    return url.replace(/([?&;])(?:([^=&;?]*)=)?([^&;]*)/g, (parameter, mark, name, value) => {
        const isSecret = value.length >= OPAQUE_VALUE_LENGTH || (SECRET_NAME.test(name ?? '') && !/^\d{0,3}$/.test(value))
        return isSecret ? `${mark}${name === undefined ? '' : `${name}=`}${HIDDEN}` : parameter
    })
}

/** As `maskLink`, and also blanks path segments that look like tokens. A final segment with an extension is a file name. */
function maskStoredLink(url) {
    const [, origin = '', path, query] = /^(\w+:\/\/[^/]*)?([^?;]*)(.*)$/.exec(maskLink(url))
    const segments = path.split('/')
    const isFileName = (index) => index === segments.length - 1 && splitName(segments[index]).extension !== ''
    const masked = segments.map((segment, index) => (TOKEN_SEGMENT.test(segment) && !isFileName(index) ? HIDDEN : segment))
    return origin + masked.join('/') + query
}

/** A request is `{ url, context, pageUrl }`. Unless it is a plain link, it lives in the secure store. */
export function createTaskSecrets({ secrets, crypto }) {
    /** Tells links apart without holding their secrets. */
    const keyLink = async (url) => (maskStoredLink(url) === url ? url : crypto.hashText(url))

    return {
        keyLink,
        /** Stores a task's request, and gives the fields that its record keeps. */
        async save(id, request) {
            const url = maskStoredLink(request.url)
            const hasSecrets = Boolean(url !== request.url || request.context || request.pageUrl)
            if (hasSecrets) {
                await secrets.set(keyOf(id), JSON.stringify(request))
            }
            return { url, linkHash: url === request.url ? null : await keyLink(request.url), hasSecrets }
        },
        async load(task) {
            const text = task.hasSecrets ? await secrets.get(keyOf(task.id)) : JSON.stringify({ url: task.url })
            if (text === null) {
                throw new Failure('secrets-missing')
            }
            return JSON.parse(text)
        },
        remove: (task) => task.hasSecrets && secrets.remove(keyOf(task.id)),
    }
}
