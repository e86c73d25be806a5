import { fitName, splitName } from '../file/names.js'
import { isSameSourceFile, portionName, readPortionName } from '../file/portion.js'
import { byStart, findGaps, lengthOf } from '../file/spans.js'
import { maxBy } from '../util/list.js'
import { layEndToEnd } from './part-sequence.js'

const about = (code, { name }) => ({ code, details: { name } })
const aboutGap = (code, gap) => ({ code, details: { from: gap.start, to: gap.end - 1 } })

function describe(file) {
    const portion = readPortionName(file.name)
    return portion && { ...file, ...portion, start: portion.rangeStart, end: portion.rangeEnd + 1 }
}

/** Returns each of the sorted `parts` that repeats bytes of an earlier one, with that part and the span they share. */
function findOverlaps(parts) {
    const overlaps = []
    let earlier = parts[0]
    for (const part of parts.slice(1)) {
        if (earlier.end > part.start) {
            overlaps.push({ part, earlier, start: part.start, end: Math.min(part.end, earlier.end) })
        }
        earlier = part.end > earlier.end ? part : earlier
    }
    return overlaps
}

/** Returns a portion that does not belong to the file that most of `portions` belong to, if there is one. */
function findForeignPortion(portions) {
    const groups = []
    for (const portion of portions) {
        const group = groups.find(([member]) => isSameSourceFile(member, portion))
        if (group) {
            group.push(portion)
        } else {
            groups.push([portion])
        }
    }
    const largestGroup = maxBy(groups, (group) => group.length)
    return groups.find((group) => group !== largestGroup)?.[0]
}

function planByName(portions) {
    const parts = [...portions].sort(byStart)
    const { wholeName, totalBytes } = parts[0]
    const whole = { start: parts[0].start, end: Math.max(...parts.map(({ end }) => end)) }
    const [gap] = findGaps(whole, parts)
    const overlaps = findOverlaps(parts)
    return {
        parts,
        whole,
        overlaps,
        isSelfOrdering: true,
        name: portionName(wholeName, { rangeStart: whole.start, rangeEnd: whole.end - 1, totalBytes }),
        problem: gap ? aboutGap('portions-gap', gap) : null,
        warnings: [
            ...overlaps.map((overlap) => ({
                code: 'portions-overlap',
                details: { name: overlap.part.name, sharedBytes: lengthOf(overlap) },
            })),
            ...findGaps({ start: 0, end: totalBytes }, [whole]).map((outside) => aboutGap('portions-partial', outside)),
        ],
    }
}

/** Files that do not say where they belong go in the user's order, which must agree with any that do. */
function planByOrder(files, portions) {
    const { parts, whole } = layEndToEnd(files)
    const misplaced = parts.find((part) => describe(part) && describe(part).start !== part.start)
    const isWrongTotal = portions.length > 0 && whole.end !== portions[0].totalBytes
    const { stem, extension } = splitName(files[0].name)
    const wrongTotal =
        isWrongTotal &&
        about(
            'portions-mixed',
            files.find((file) => !describe(file)),
        )
    return {
        parts,
        whole,
        overlaps: [],
        isSelfOrdering: false,
        name: portions[0]?.wholeName ?? fitName(stem, ` joined${extension.replace(/\.(part|\d+)$/, '')}`),
        problem: wrongTotal || (misplaced ? about('portions-misplaced', misplaced) : null),
        warnings: [],
    }
}

/** The join plan for partial files, `{ ref, name, size }`. Our own portions carry their place in their names. */
export function planPortionJoin(files) {
    const portions = files.map(describe).filter(Boolean)
    const plan = portions.length === files.length ? planByName(portions) : planByOrder(files, portions)
    const foreignPortion = findForeignPortion(portions)
    const wrongSizePortion = portions.find((portion) => portion.size !== lengthOf(portion))
    const problems = [
        foreignPortion && about('portions-mixed', foreignPortion),
        wrongSizePortion && about('portions-cut', wrongSizePortion),
        files.length < 2 && { code: 'parts-too-few' },
    ]
    return { ...plan, problem: problems.find(Boolean) ?? plan.problem }
}
