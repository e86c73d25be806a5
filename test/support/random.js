/** A seeded source of choices, so that a failing run can be repeated. */
export function createRandom(seed) {
    let state = Math.imul(seed + 1, 0x9e3779b1)
    function fraction() {
        state ^= state << 13
        state ^= state >>> 17
        state ^= state << 5
        return (Math.imul(state, 0x2c1b3c6d) >>> 0) / 2 ** 32
    }
    const between = (min, max) => min + Math.floor(fraction() * (max - min + 1))
    return { fraction, between, chance: (share) => fraction() < share, pick: (items) => items[between(0, items.length - 1)] }
}
