import fs from 'node:fs'
import { assertFails, createFile, toBytes, toText } from '../contract/support.js'
import { CACHE_FOLDER, DOCUMENTS_FOLDER, isAndroid } from './fake/state.js'
import { createFixture } from './fixture.js'

const DISK_FULL = isAndroid
    ? 'write failed: ENOSPC (No space left on device)'
    : 'The file couldn’t be saved because there isn’t enough space.'

test('private files are neither in the cache nor in the folder that iOS shows', async () => {
    const { device } = await createFixture()
    await device.files.create('private', 'secret')
    const exposedFolders = isAndroid ? [CACHE_FOLDER] : [CACHE_FOLDER, DOCUMENTS_FOLDER]
    expect(exposedFolders.flatMap((folder) => fs.readdirSync(folder))).toEqual([])
})

test('a full disk is named as such by own files, picked files and the store', async () => {
    const { device, phone, pickedFolder } = await createFixture()
    const created = [await device.files.create('private', 'piece'), await device.files.create(pickedFolder, 'file')]
    phone.state.writeError = DISK_FULL
    for (const { ref } of created) {
        await assertFails(device.files.append(ref, toBytes('x')), 'disk-full')
    }
    await assertFails(device.store.setMany([['key', 'text']]), 'disk-full')
})

test('a dismissed picker gives nothing', async () => {
    const { device, phone } = await createFixture()
    phone.state.folderToPick = null
    expect(await device.pickers.folder()).toBeNull()
    expect(await device.pickers.files({ multiple: true })).toEqual([])
})

test('picked files have their names and sizes, and are read where they are', async () => {
    const { device, phone } = await createFixture()
    phone.willPickFiles({ 'Film [1].001': 'first', 'Film [1].002': 'second' })
    const [, second] = await device.pickers.files({ multiple: true })
    expect(second).toMatchObject({ name: 'Film [1].002', size: 6 })
    expect(toText(await device.files.read(second.ref, 3, 10))).toBe('ond')
})

test('the right file reaches a viewer and the share sheet', async () => {
    const { device, phone, pickedFolder } = await createFixture()
    for (const [action, folder] of [
        ['open', 'app'],
        ['open', pickedFolder],
        ['share', 'cache'],
    ]) {
        const { ref } = await createFile(device.files, folder, 'Café [1] 100%.pdf', folder)
        await device.sharing[action](ref, 'application/pdf')
        expect(phone.state.handedOver.action).toBe(action)
        expect(fs.readFileSync(phone.state.handedOver.file, 'utf8')).toBe(folder)
    }
})

test('opening says whether the viewer or the file is missing', async () => {
    const { device, phone } = await createFixture()
    const { ref } = await device.files.create('app', 'file.xyz')
    phone.state.hasViewer = false
    await assertFails(device.sharing.open(ref, 'chemical/x-xyz'), 'no-viewer')
    await assertFails(device.sharing.open('app/gone.pdf', 'application/pdf'), 'file-missing')
})
