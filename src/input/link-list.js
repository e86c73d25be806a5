import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'
import { findLinks, parseLink, SPACED_FILE_LINK } from './link.js'

const SERIES = /\[(\d{1,9})-(\d{1,9})\]/
const QUOTED_CELL = /"[^"]*"/g

function refuseBeyondLimit(count) {
    if (count > LIMIT.links) {
        throw new Failure('too-many-links', { limit: LIMIT.links })
    }
}

/** Whether a text stands for more than one link. */
export function isLinkList(text) {
    const links = findLinks(text.slice(0, 4 * LIMIT.linkLength))
    return new Set(links).size > 1 || links.some((link) => SERIES.test(link))
}

/** `part[001-120].zip` stands for 120 links, numbered with the width of the first. */
function expandSeries(link) {
    let links = [link]
    for (let match = SERIES.exec(link); match; match = SERIES.exec(links[0])) {
        const [series, first, last] = match
        const count = Math.abs(last - first) + 1
        refuseBeyondLimit(count * links.length)
        const width = Math.min(first.length, last.length)
        const numberAt = (index) => String(Number(first) + index * Math.sign(last - first)).padStart(width, '0')
        links = links.flatMap((each) => Array.from({ length: count }, (_, index) => each.replace(series, numberAt(index))))
    }
    return links
}

/** A comma or a semicolon is legal inside a URL, so it counts as a delimiter only if `lines` look like a table. */
function isCellDelimiter(delimiter, lines) {
    const countCells = (line) => line.replace(QUOTED_CELL, '').split(delimiter).length
    const linkRows = lines.filter((line) => line.includes('://'))
    const cellCounts = new Set(linkRows.map(countCells))
    const maxCellCount = Math.max(...cellCounts)
    // In a sentence a space follows the delimiter.
    const isHeaderRow = (line) => !line.includes('://') && countCells(line.replaceAll(`${delimiter} `, '')) >= maxCellCount
    // The delimiter follows a file extension, unless as in `a.zip;jsessionid=1`, or precedes a URL.
    const cellBoundary = new RegExp(`\\.[a-z0-9]{2,5}${delimiter}(?!\\w+=)|${delimiter}"?https?:`, 'i')
    return lines.some(isHeaderRow) || (cellCounts.size === 1 && linkRows.some((row) => cellBoundary.test(row)))
}

function splitIntoCells(text) {
    const lines = text.split(/[\r\n]+/)
    const delimiter = [';', ','].find((candidate) => text.includes(candidate) && isCellDelimiter(candidate, lines)) ?? ''
    return text.match(new RegExp(`"[^"\\n]*"|[^"\\t\\r\\n${delimiter}]+`, 'g')) ?? []
}

/** A generator, so that the caller can yield to the UI thread within one very long line. */
function* iterateLinks(text) {
    for (const cell of splitIntoCells(text).filter((candidate) => candidate.includes('://'))) {
        const cellText = cell.replaceAll('"', '').trim()
        if (cellText.includes(' ') && SPACED_FILE_LINK.test(cellText)) {
            yield cellText
        } else {
            for (const word of cellText.split(/\s+/).filter((candidate) => candidate.includes('://'))) {
                yield* findLinks(word)
            }
        }
    }
}

/** Every different link in a pasted text, a text file or a spreadsheet's export. It awaits `breathe` between steps. */
export async function parseLinkList(text, breathe) {
    if (text.length > LIMIT.linkListLength) {
        throw new Failure('list-too-large', { limitBytes: LIMIT.linkListLength })
    }
    const links = new Set()
    for (const linkPattern of iterateLinks(text)) {
        for (const link of expandSeries(linkPattern)) {
            refuseBeyondLimit(links.add(parseLink(link)).size)
            await breathe?.()
        }
    }
    if (links.size === 0) {
        throw new Failure('list-empty')
    }
    return [...links]
}
