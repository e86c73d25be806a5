import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { LIMIT } from '../../../src/constant.js'
import { parseLinkList } from '../../../src/input/link-list.js'
import { parseLink } from '../../../src/input/link.js'

const FIRST_URL = 'https://files.example/a.zip'
const SECOND_URL = 'https://files.example/b.zip'

const VALID_LINKS = [
    [` ${FIRST_URL}\n`, FIRST_URL],
    ['HTTPS://Files.Example/a.zip', FIRST_URL],
    ['files.example/a.zip', FIRST_URL],
    [`\u200b${FIRST_URL}\u200e`, FIRST_URL],
    [`Get it at ${FIRST_URL}.`, FIRST_URL],
    [`(${FIRST_URL})`, FIRST_URL],
    [`<${FIRST_URL}>`, FIRST_URL],
    [`“${FIRST_URL}”`, FIRST_URL],
    [`[the file](${FIRST_URL})`, FIRST_URL],
    [`下载${FIRST_URL}，谢谢`, FIRST_URL],
    [`${FIRST_URL}#section`, FIRST_URL],
    ['https://files.example/My File.zip', 'https://files.example/My%20File.zip'],
    ['https://files.example/Game_(JP,US).nes', 'https://files.example/Game_(JP,US).nes'],
    ['see http://127.0.0.1:8080/get?id=7&x=1 now', 'http://127.0.0.1:8080/get?id=7&x=1'],
    ['see http://localhost:8080/a.zip now', 'http://localhost:8080/a.zip'],
]

for (const [input, expectedUrl] of VALID_LINKS) {
    test(`parseLink reads ${JSON.stringify(input)}`, () => assert.equal(parseLink(input), expectedUrl))
}

const INVALID_LINKS = [
    ['  ', 'link-missing'],
    ['hello', 'link-invalid'],
    ['https://', 'link-invalid'],
    ['ftp://files.example/a.zip', 'link-scheme'],
    ['magnet:?xt=urn:btih:abc', 'link-scheme'],
    [`${FIRST_URL} ${SECOND_URL}`, 'link-several'],
    [`${FIRST_URL}?${'x'.repeat(LIMIT.linkLength)}`, 'link-too-long'],
]

for (const [input, code] of INVALID_LINKS) {
    test(`parseLink rejects "${input.slice(0, 40)}" with ${code}`, () => assert.throws(() => parseLink(input), { code }))
}

test('parseLink returns its own output unchanged', () => {
    fc.assert(
        fc.property(fc.webUrl({ withQueryParameters: true }), (url) => {
            const normalizedUrl = parseLink(`${url}/file.zip`)
            assert.equal(parseLink(normalizedUrl), normalizedUrl)
        }),
        { seed: 1, numRuns: 500 },
    )
})

const LINK_LISTS = {
    'CRLF lines with a BOM': `\ufeff${FIRST_URL}\r\n\r\n${SECOND_URL}\r\n`,
    'a sentence': `Try ${FIRST_URL}, or else ${SECOND_URL}.`,
    'a repeated link': `${FIRST_URL}\n${SECOND_URL}\n${FIRST_URL}`,
    'one comma-separated line': `${FIRST_URL},${SECOND_URL}`,
    'CSV with a header': `name,link,size\nA,${FIRST_URL},12\nB,${SECOND_URL},13`,
    'CSV with quoted cells': `"A, first","${FIRST_URL}"\n"B","${SECOND_URL}"`,
    'CSV with rows of different lengths': `link,note\n${FIRST_URL},first\n${SECOND_URL}`,
    'CSV with empty trailing cells': `${FIRST_URL},,\n${SECOND_URL},,`,
    'semicolon CSV with decimal commas': `${FIRST_URL};1,5\n${SECOND_URL};2`,
    TSV: `A\t${FIRST_URL}\t1\nB\t${SECOND_URL}\t2`,
    HTML: `<a href="${FIRST_URL}">A</a><a href='${SECOND_URL}'>B</a>`,
    JSON: JSON.stringify([FIRST_URL, SECOND_URL]),
}

for (const [format, text] of Object.entries(LINK_LISTS)) {
    test(`parseLinkList reads ${format}`, async () => assert.deepEqual(await parseLinkList(text), [FIRST_URL, SECOND_URL]))
}

test('parseLinkList keeps commas that are part of a URL', async () => {
    const urls = ['https://files.example/Game_(JP,US).nes', 'https://files.example/get?ids=1,2']

    assert.deepEqual(await parseLinkList(`Hi, here they are:\n${urls.join('\n')}`), urls)
})

test('parseLinkList keeps a path parameter after a semicolon', async () => {
    assert.deepEqual(await parseLinkList(`${FIRST_URL};jsessionid=1`), [`${FIRST_URL};jsessionid=1`])
})

test('parseLinkList keeps spaces in the file name of a line', async () => {
    assert.deepEqual(await parseLinkList(`https://files.example/My File.zip\r\n${FIRST_URL}`), [
        'https://files.example/My%20File.zip',
        FIRST_URL,
    ])
})

test('parseLinkList expands a series and keeps its zero padding', async () => {
    const urls = await parseLinkList('https://files.example/part[001-120].zip')

    assert.equal(urls.length, 120)
    assert.deepEqual([urls[0], urls.at(-1)], ['https://files.example/part001.zip', 'https://files.example/part120.zip'])
})

test('parseLinkList rejects nested series past the limit', async () => {
    await assert.rejects(parseLinkList('https://files.example/[1-4000]/[1-999999999].zip'), { code: 'too-many-links' })
})

test('parseLinkList rejects text past the size limit', async () => {
    await assert.rejects(parseLinkList(' '.repeat(LIMIT.linkListLength + 1)), { code: 'list-too-large' })
})
