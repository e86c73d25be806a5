import { LIMIT } from '../constant.js'
import { Failure } from '../failure.js'
import { findLinks, parseLink } from './link.js'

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

/** A comma or a semicolon may be part of a link. It parts cells only where every row of a table has as many. */
function spaceOutCells(text) {
    const lines = text.split(/\r\n?|\n/)
    const unquoted = lines.map((line) => line.replace(QUOTED_CELL, ''))
    const separator = [';', ','].find((mark) => {
        const countIn = (line) => line.split(mark).length - 1
        const counts = new Set(unquoted.filter((_, index) => lines[index].includes('://')).map(countIn))
        const hasHeader = unquoted.some((line, index) => !lines[index].includes('://') && counts.has(countIn(line)))
        const endsAName = new RegExp(`\\.[a-z0-9]{2,5}${mark}|${mark}https?:`, 'i').test(text)
        return counts.size === 1 && !counts.has(0) && (hasHeader || endsAName)
    })
    return separator ? text.replace(new RegExp(`("[^"\\n]*")|${separator}`, 'g'), (_, quoted) => quoted ?? ' ') : text
}

/** Every different link in a pasted text, a text file or a spreadsheet's export. It awaits `breathe` between steps. */
export async function parseLinkList(text, breathe) {
    if (text.length > LIMIT.linkListLength) {
        throw new Failure('list-too-large', { limitBytes: LIMIT.linkListLength })
    }
    const links = new Set()
    for (const word of spaceOutCells(text)
        .split(/\s+/)
        .filter((each) => each.includes('://'))) {
        for (const link of findLinks(word).flatMap(expandSeries)) {
            refuseBeyondLimit(links.add(parseLink(link)).size)
            await breathe?.()
        }
    }
    if (links.size === 0) {
        throw new Failure('list-empty')
    }
    return [...links]
}
