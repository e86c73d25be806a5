import { assertFails, createFile, toBytes, toText } from '../contract/support.js'
import { OPAQUE_AUTHORITY } from './fake/disk.js'
import { createFixture } from './fixture.js'

test('the first picker opens at Download/Tributary', async () => {
    const { device, phone } = await createFixture()
    phone.reset()
    await device.pickers.folder()
    expect(phone.state.pickerStart).toMatch(/primary\/Download\/Tributary$/)
})

test.each([
    ['primary', 'Download/Tributary', { name: 'Download/Tributary', volume: 'internal' }],
    ['1A2B-3C4D', 'Films: old', { name: 'Films: old', volume: 'sd' }],
    ['1A2B-3C4D', '', { name: '1A2B-3C4D', volume: 'sd' }],
])('a folder on %s at "%s" has a readable name and its volume', async (volume, folder, place) => {
    const { device, phone } = await createFixture()
    phone.willPickFolder(folder, { volume })
    expect(await device.pickers.folder()).toMatchObject(place)
})

test.each([{}, { authority: OPAQUE_AUTHORITY }])('names are those that the provider chose (%o)', async (provider) => {
    const { device, phone } = await createFixture()
    phone.willPickFolder('Papers', provider)
    const folder = await device.pickers.folder()
    const file = await device.files.create(folder.ref, 'why?.pdf')
    expect(file.name).toBe('why_.pdf')
    expect(await device.files.list(folder.ref)).toEqual([file])
})

test('a read survives the loss of its descriptor', async () => {
    const { device, phone, pickedFolder } = await createFixture()
    const { ref } = await createFile(device.files, pickedFolder, 'file', 'whole')
    phone.state.losesNextDescriptor = true
    expect(toText(await device.files.read(ref, 0, 5))).toBe('whole')
})

test('the size limit of a card is named as such', async () => {
    const { device, phone, pickedFolder } = await createFixture()
    const { ref } = await device.files.create(pickedFolder, 'file')
    phone.state.writeError = 'java.io.IOException: write failed: EFBIG (File too large)'
    await assertFails(device.files.append(ref, toBytes('x')), 'file-too-large')
})

test.each([null, 32e9])('the SD card reports %s free bytes', async (expectedFreeBytes) => {
    const { device, phone } = await createFixture()
    phone.state.cardFreeBytes = expectedFreeBytes
    expect(await device.sdCard.getFreeBytes()).toBe(expectedFreeBytes)
})
