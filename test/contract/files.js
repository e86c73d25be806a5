import assert from 'node:assert/strict'
import { assertFails, createFile, toBytes, toText } from './support.js'

export const AWKWARD_NAMES = ['Movie [1080p].mkv', '100% a%20b.zip', '#1 & {co} ^+;=.txt', 'Café 日本語 🎬.mp4', '.hidden']

// A picked folder may replace these, as FAT cannot hold them.
const NAMES_BEYOND_FAT = ['this|that.bin', 'why?.pdf', 'a: "b".txt']

const namesIn = async (files, folder) => Array.from(await files.list(folder), ({ name }) => name).sort()
const textOf = async (files, ref) => toText(await files.read(ref, 0, 1000))

function testAnyFolder(test, kind, names) {
    const testInFolder = (title, run) =>
        test(`${kind} folder: ${title}`, ({ device, pickedFolder }) =>
            run(device.files, kind === 'picked' ? pickedFolder : 'private/a [b]/c'))

    testInFolder('a file starts empty, grows by appends and is read by offset', async (files, folder) => {
        const { ref } = await files.create(folder, 'file.bin')
        assert.deepEqual([await files.exists(folder), await files.exists(ref), await files.size(ref)], [true, true, 0])
        await files.append(ref, toBytes('0123'))
        await files.append(ref, toBytes('..456789..').subarray(2, 8))
        assert.equal(await files.size(ref), 10)
        assert.equal(toText(await files.read(ref, 3, 4)), '3456')
        assert.equal(toText(await files.read(ref, 8, 100)), '89')
        assert.equal(toText(await files.read(ref, 20, 5)), '')
    })

    testInFolder('awkward names come back as they were given', async (files, folder) => {
        for (const name of names) {
            assert.equal((await createFile(files, folder, name, name)).name, name)
        }
        assert.deepEqual(await namesIn(files, folder), [...names].sort())
        for (const { ref, name } of await files.list(folder)) {
            assert.equal(await textOf(files, ref), name)
        }
    })

    testInFolder('a file is listed under the ref that it was made with', async (files, folder) => {
        const file = await files.create(folder, names[0])
        assert.deepEqual([...(await files.list(folder))], [file])
    })

    testInFolder('a removed file stays missing, even after an append', async (files, folder) => {
        const { ref } = await files.create(folder, 'file.bin')
        await files.remove(ref)
        await files.remove(ref)
        await assertFails(files.append(ref, toBytes('late')), 'file-missing')
        await assertFails(files.read(ref, 0, 1), 'file-missing')
        assert.deepEqual([await files.exists(ref), await files.size(ref)], [false, null])
    })
}

function testOwnFolders(test) {
    const testOwn = (title, run) => test(`own folder: ${title}`, ({ device }) => run(device.files))

    testOwn('the roots exist, start empty and do not hold one another', async (files) => {
        const roots = ['app', 'private', 'cache']
        for (const root of roots) {
            assert.equal(await files.exists(root), true)
            await files.create(root, `in-${root}`)
        }
        for (const root of roots) {
            assert.deepEqual(await namesIn(files, root), [`in-${root}`])
        }
        assert.ok((await files.freeBytes()) > 0)
    })

    testOwn('a folder is listed, and goes with its contents', async (files) => {
        await files.create('private/task/version', '0')
        assert.deepEqual([...(await files.list('private'))], [{ ref: 'private/task', name: 'task' }])
        await files.remove('private/task')
        assert.equal(await files.exists('private/task'), false)
        assert.deepEqual(await namesIn(files, 'private/task'), [])
    })

    testOwn('a rename crosses roots and makes its folders', async (files) => {
        const { ref } = await createFile(files, 'private', 'output', 'whole')
        const moved = await files.rename(ref, 'app/Films', 'Movie [1].mkv')
        assert.deepEqual(moved, { ref: 'app/Films/Movie [1].mkv', name: 'Movie [1].mkv' })
        assert.equal(await textOf(files, moved.ref), 'whole')
        await assertFails(files.rename(ref, 'app', 'again'), 'file-missing')
    })

    testOwn('a name that a file or a folder has is refused, and nothing is lost', async (files) => {
        const source = await createFile(files, 'private', 'output', 'new')
        const kept = [await createFile(files, 'app', 'file', 'old'), await createFile(files, 'app/folder', 'inner', 'old')]
        for (const name of ['file', 'folder']) {
            await assertFails(files.create('app', name), 'name-taken')
            await assertFails(files.rename(source.ref, 'app', name), 'name-taken')
        }
        assert.deepEqual(await Promise.all([source, ...kept].map(({ ref }) => textOf(files, ref))), ['new', 'old', 'old'])
    })

    testOwn('writeAt changes bytes in place, and makes no file', async (files) => {
        const { ref } = await createFile(files, 'private', 'video', '0123456789')
        await files.writeAt(ref, 2, toBytes('ab'))
        await files.writeAt(ref, 9, toBytes('cd'))
        assert.equal(await textOf(files, ref), '01ab45678cd')
        await assertFails(files.writeAt('private/missing', 0, toBytes('x')), 'file-missing')
    })

    testOwn('no ref leaves its root', async (files) => {
        await assertFails(files.create('app', '..'), 'storage-error')
        await assertFails(files.create('app/../private', 'file'), 'storage-error')
        await assertFails(files.list('elsewhere'), 'storage-error')
    })
}

function testPickedFolders(test) {
    test('picked folder: there is no rename and no writeAt', async ({ device: { files }, pickedFolder }) => {
        const picked = await files.create(pickedFolder, 'picked')
        const own = await files.create('app', 'own')
        await assertFails(files.rename(picked.ref, 'app', 'moved'), 'storage-error')
        await assertFails(files.rename(own.ref, pickedFolder, 'moved'), 'storage-error')
        await assertFails(files.writeAt(picked.ref, 0, toBytes('x')), 'storage-error')
    })

    test('picked folder: a taken name is altered, and the first file kept', async ({ device: { files }, pickedFolder }) => {
        const first = await createFile(files, pickedFolder, 'file.zip', 'first')
        const second = await createFile(files, pickedFolder, 'file.zip', 'second')
        assert.deepEqual(await namesIn(files, pickedFolder), [first.name, second.name].sort())
        assert.equal(await textOf(files, first.ref), 'first')
    })

    test('picked folder: without access it is missing, not empty', async ({ device: { files }, pickedFolder, phone }) => {
        const { ref } = await files.create(pickedFolder, 'file')
        phone.revokeFolderAccess()
        assert.deepEqual([await files.exists(pickedFolder), await files.size(ref)], [false, null])
        await assertFails(files.list(pickedFolder), 'storage-error')
        await assertFails(files.create(pickedFolder, 'other'), 'storage-error')
        await assertFails(files.append(ref, toBytes('x')), 'storage-error')
        await assertFails(files.remove(ref), 'storage-error')
    })
}

export function testFiles(test) {
    testAnyFolder(test, 'own', [...AWKWARD_NAMES, ...NAMES_BEYOND_FAT])
    testAnyFolder(test, 'picked', AWKWARD_NAMES)
    testOwnFolders(test)
    testPickedFolders(test)
}
