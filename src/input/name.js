import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'

export const foldText = (text) => text.normalize('NFKC').trim().toLowerCase()

/** The name of a label or a queue, which no other in `others` may have in any letter case. */
export function parseName(input, others) {
    const name = input.replace(/\s+/g, ' ').trim()
    if (name === '' || [...name].length > LIMIT.nameLength) {
        throw new Failure('name-length', { limit: LIMIT.nameLength })
    }
    if (others.some((other) => foldText(other.name) === foldText(name))) {
        throw new Failure('name-in-use')
    }
    return name
}
