import { Failure } from '../failure.js'

export const UNIT_BYTES = { kB: 1e3, MB: 1e6, GB: 1e9 }

const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/
const GROUPED_WITH_DECIMALS = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d+)$/
const SIZE = /^(.*?)(?:([kmgt])(i)?b?|(b|bytes?))?(?:\/s)?$/i

const compact = (input) => input.normalize('NFKC').replace(/[\s'’_]/g, '')

/** Reads "1,5", "1.5" and "1 500". "1,500" could be either, unless `isWhole` rules a fraction out. */
export function parseNumber(input, { isWhole = false, isSmall = false } = {}) {
    const text = compact(input)
    const mixed = GROUPED_WITH_DECIMALS.exec(text)
    const grouped = !isSmall && GROUPED.exec(text)
    if (grouped && !grouped[2] && !isWhole) {
        throw new Failure('number-ambiguous', {
            text,
            whole: text.replace(/[.,]/, ''),
            fraction: Number(text.replace(',', '.')),
        })
    }
    const ungroup = (digits) => digits.replace(/[.,]/g, '')
    const plain = mixed ? `${ungroup(mixed[1])}.${mixed[3]}` : grouped ? ungroup(text) : text.replace(',', '.')
    const number = /^\+?(\d{1,15}\.?|\d{0,15}\.\d+)$/.test(plain) ? Number(plain) : NaN
    if (Number.isNaN(number) || (isWhole && !Number.isInteger(number))) {
        throw new Failure(isWhole ? 'number-not-whole' : 'number-invalid')
    }
    return number
}

/** A number of bytes. A unit typed after the number wins over `unitBytes`. */
export function parseSize(input, unitBytes = 1) {
    const [, number, prefix, binary, bytes] = SIZE.exec(compact(input).slice(0, 40))
    const typedUnitBytes = prefix ? (binary ? 1024 : 1000) ** ('kmgt'.indexOf(prefix.toLowerCase()) + 1) : bytes && 1
    const scale = typedUnitBytes || unitBytes
    return Math.round(parseNumber(number, { isWhole: scale === 1 }) * scale)
}

export function checkWithin(value, { min, max }, code) {
    if (!Number.isInteger(value) || value < min || value > max) {
        throw new Failure(code, { min, max })
    }
    return value
}
