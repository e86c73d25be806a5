import { screen, waitFor } from '@testing-library/react-native'
import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { withServer } from '../contract/support.js'
import { hash } from './fake/crypto.js'
import { DOWNLOAD_FOLDER } from './fake/disk.js'
import { phone } from './fake/phone.js'
import { DOCUMENTS_FOLDER, isAndroid } from './fake/state.js'
import { enterText, launchAppForEachTest, pressButton, pressTab } from './launch-app.js'

// Android's file API throws on unencoded brackets.
const FILE_NAME = 'Movie [1080p].mkv'
// Large enough for eight chunks, and not divisible by eight.
const FILE_BYTES = randomBytes(3_000_001)
const FIRST_RESPONSE_BYTE_COUNT = 500_000
const OUTPUT_DIRECTORY = isAndroid ? path.join(DOWNLOAD_FOLDER, 'Tributary') : DOCUMENTS_FOLDER

launchAppForEachTest()

function serveFile(response, request) {
    const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range)
    const startByte = Number(range?.[1] ?? 0)
    const endByte = Math.min(Number(range?.[2] || Infinity), FILE_BYTES.length - 1)
    response.writeHead(range ? 206 : 200, {
        'accept-ranges': 'bytes',
        'content-disposition': `attachment; filename="${FILE_NAME}"`,
        'content-length': endByte - startByte + 1,
        etag: '"v1"',
        ...(range && { 'content-range': `bytes ${startByte}-${endByte}/${FILE_BYTES.length}` }),
    })
    if (request.headers.range === 'bytes=0-') {
        // On loopback this first response could deliver the whole file before a second connection opens.
        response.write(FILE_BYTES.subarray(0, FIRST_RESPONSE_BYTE_COUNT))
    } else {
        response.end(FILE_BYTES.subarray(startByte, endByte + 1))
    }
}

async function addDownload(url) {
    await pressButton('Add download')
    await enterText('Link', url)
    await screen.findByDisplayValue(FILE_NAME)
    await pressButton('Download')
    if (isAndroid) {
        phone.willPickFolder('Download/Tributary')
        await pressButton('Choose folder')
    }
}

test('a link is downloaded in ranges and saved byte for byte', async () => {
    await withServer(serveFile, async (url, requests) => {
        await addDownload(url)
        await waitFor(() => expect(phone.listNotificationTitles()).toContain(FILE_NAME))
        expect(new Set(requests.map(({ headers }) => headers.range)).size).toBeGreaterThan(2)
    })

    expect(fs.readdirSync(OUTPUT_DIRECTORY)).toEqual([FILE_NAME])
    expect(hash('sha256', fs.readFileSync(path.join(OUTPUT_DIRECTORY, FILE_NAME)))).toBe(hash('sha256', FILE_BYTES))
    await pressTab('Completed')
    expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen()
})

test('a shared link prefills Add download', async () => {
    const url = 'https://files.invalid/shared.zip'
    phone.shareText(url)
    expect(await screen.findByLabelText('Link')).toHaveDisplayValue(url)
})
