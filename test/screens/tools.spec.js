import { bytesOf, createContent, hashOf } from '../server/content.js'
import { test } from './support/test.js'

const CONTENT = createContent(300_000)

test('File Joiner joins numbered parts into a file without the number', async ({ app }) => {
    app.writeDocument('backup.7z.001', bytesOf(CONTENT, 0, 200_000))
    app.writeDocument('backup.7z.002', bytesOf(CONTENT, 200_000))

    await app.openPartsInFileJoiner('backup.7z.001')
    await app.press('Join')

    await app.expectFile('backup.7z', CONTENT, 'app')
})

test('Range Joiner joins files in the dragged order', async ({ app }) => {
    app.writeDocument('head.bin', bytesOf(CONTENT, 0, 200_000))
    app.writeDocument('tail.bin', bytesOf(CONTENT, 200_000))
    await app.openTab('Tools')
    await app.pressRow('Range Joiner')
    await app.press('From files')
    for (const buttonName of ['tail.bin', 'head.bin', 'Done']) {
        await app.pressInPicker(buttonName)
    }

    await app.dragAbove('head.bin', 'tail.bin')
    await app.fillField('Joined file’s name', 'whole.bin')
    await app.press('Join')

    await app.expectFile('whole.bin', CONTENT, 'app')
})

const HASH_CASES = [
    { expectedHash: `SHA1: ${hashOf(CONTENT, 'sha1').toUpperCase()}`, expectedResult: 'SHA-1 matches' },
    { expectedHash: '0'.repeat(32), expectedResult: 'MD5 does not match' },
]

for (const { expectedHash, expectedResult } of HASH_CASES) {
    test(`Hash Checker reports "${expectedResult}"`, async ({ app }) => {
        app.writeDocument('image.iso', bytesOf(CONTENT))
        await app.openTab('Tools')
        await app.pressRow('Hash Checker')
        await app.press('From files')
        await app.pressInPicker('image.iso')

        await app.fillField('Expected value (optional)', expectedHash)
        await app.press('Check')

        await app.expectText(expectedResult)
    })
}
