export const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0)

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value))

export function maxBy(items, measure) {
    return items.reduce((best, item) => (best === undefined || measure(item) > measure(best) ? item : best), undefined)
}

/** The value that `fraction` of the numbers lie below, or undefined when there are none. */
export function quantile(numbers, fraction) {
    return [...numbers].sort((first, second) => first - second)[Math.floor(numbers.length * fraction)]
}

export function moveItem(items, from, to) {
    const moved = [...items]
    moved.splice(to, 0, ...moved.splice(from, 1))
    return moved
}

export const toggleItem = (items, item) =>
    items.includes(item) ? items.filter((other) => other !== item) : [...items, item]
