import { decodePercents } from '../util/url.js'

/** The text to prefill from a share, an "open with", or a `tributary://add?url=…` link. */
export function readIncomingText(text) {
    const carried = /^tributary:\/\/(?:[^?]*\?(?:.*?&)??url=)?(.*)$/is.exec(text.trim())
    if (!carried) {
        return text
    }
    const afterScheme = text.trim().slice('tributary://'.length)
    const plain = [afterScheme, carried[1]].find((rest) => /^https?:\/\//i.test(rest))
    return plain ?? (carried[1] === afterScheme ? '' : decodePercents(carried[1].split('&')[0]))
}
