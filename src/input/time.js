import { Failure } from '../failure.js'

const TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2})(?::00)?)? ?(?:h|([ap])\.?(?: ?m\.?)?)?$/

/** Reads "7:30", "07.30", "0730", "7h30", "7" and "7:30 pm" as HH:mm. */
export function parseTime(input) {
    const text = input
        .normalize('NFKC')
        .trim()
        .toLowerCase()
        .replace(/\s*:\s*/g, ':')
    const [, hourText, minutes = '00', half] = TIME.exec(text) ?? []
    const hour = Number(hourText)
    if (!(half ? hour >= 1 && hour <= 12 : hour < 24 || (hour === 24 && minutes === '00')) || minutes > '59') {
        throw new Failure('time-invalid')
    }
    const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24
    return `${String(hours).padStart(2, '0')}:${minutes}`
}
