// A span is `{ start, end }` in bytes, and `end` is the first byte after it.

export const lengthOf = ({ start, end }) => end - start

export const byStart = (first, second) => first.start - second.start

/** The parts of `whole` that no span covers, in order. */
export function findGaps(whole, spans) {
    const gaps = []
    let position = whole.start
    for (const span of spans.filter(({ start, end }) => start < end && start < whole.end).sort(byStart)) {
        if (span.start > position) {
            gaps.push({ start: position, end: span.start })
        }
        position = Math.max(position, span.end)
    }
    return position < whole.end ? [...gaps, { start: position, end: whole.end }] : gaps
}

export function countCovered(whole, spans) {
    const lastEnd = spans.reduce((last, { end }) => Math.max(last, end), whole.start)
    const bounded = { start: whole.start, end: Math.min(whole.end, lastEnd) }
    return findGaps(bounded, spans).reduce((covered, gap) => covered - lengthOf(gap), lengthOf(bounded))
}
