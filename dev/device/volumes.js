import { Failure } from '../../src/failure.js'
import { isOwnRef } from '../../src/file/ref.js'
import { sleep } from '../../src/util/abort.js'

const PROVIDER = 'content://stand-in/document/'

export const PUBLIC_FOLDERS = [
    { diskRef: 'primary/Download/Tributary', name: 'Download/Tributary', volume: 'internal' },
    { diskRef: 'primary/Documents', name: 'Documents', volume: 'internal' },
    { diskRef: 'sd/Tributary', name: 'Tributary', volume: 'sd' },
]

export const toPickedRef = (diskRef) => PROVIDER + encodeURIComponent(diskRef)
export const toDiskRef = (ref) => (isOwnRef(ref) ? ref : decodeURIComponent(ref.slice(PROVIDER.length)))

/** Puts a phone's rules over a plain disk: slow picked folders with no renaming, a removable FAT32 card, limited space. */
export function createVolumes({ disk, switches, clock }) {
    const isOnCard = (ref) => toDiskRef(ref).split('/')[0] === 'sd'
    const isReachable = (ref) => isOwnRef(ref) || (switches.hasFolderAccess && (switches.hasCard || !isOnCard(ref)))
    const asSeenFrom = (folder, file) => (isOwnRef(folder) ? file : { ...file, ref: toPickedRef(file.ref) })

    async function reach(ref) {
        if (!isOwnRef(ref)) {
            await sleep(clock, switches.providerDelayMs)
        }
        if (!isReachable(ref)) {
            throw new Failure('storage-error')
        }
        return toDiskRef(ref)
    }

    function ownOnly(ref) {
        if (!isOwnRef(ref)) {
            throw new Failure('storage-error')
        }
        return ref
    }

    async function spendSpace(ref, byteCount) {
        if (!isOwnRef(ref) && isOnCard(ref)) {
            if ((await disk.size(toDiskRef(ref))) + byteCount > switches.largestCardFileBytes) {
                throw new Failure('file-too-large')
            }
        } else if (switches.freeBytes !== null) {
            if (byteCount > switches.freeBytes) {
                throw new Failure('disk-full')
            }
            switches.freeBytes -= byteCount
        }
    }

    async function measure(diskRef) {
        const entries = await disk.list(diskRef).catch(() => null)
        const sizes = await Promise.all(entries ? entries.map(({ ref }) => measure(ref)) : [disk.size(diskRef)])
        return sizes.reduce((sum, size) => sum + size, 0)
    }

    const files = {
        exists: async (ref) => isReachable(ref) && disk.exists(await reach(ref)),
        size: async (ref) => (isReachable(ref) ? disk.size(await reach(ref)) : null),
        list: async (folder) => (await disk.list(await reach(folder))).map((file) => asSeenFrom(folder, file)),
        async create(folder, name) {
            const diskFolder = await reach(folder)
            let freeName = name
            for (let copy = 1; !isOwnRef(folder) && (await disk.exists(`${diskFolder}/${freeName}`)); copy++) {
                freeName = `${name} (${copy})`
            }
            return asSeenFrom(folder, await disk.create(diskFolder, freeName))
        },
        async append(ref, bytes) {
            const diskRef = await reach(ref)
            await spendSpace(ref, bytes.length)
            await disk.append(diskRef, bytes)
        },
        read: async (ref, offset, length, buffer) => disk.read(await reach(ref), offset, length, buffer),
        writeAt: async (ref, offset, bytes) => disk.writeAt(ownOnly(ref), offset, bytes),
        rename: async (ref, folder, name) => disk.rename(ownOnly(ref), ownOnly(folder), name),
        async remove(ref) {
            const diskRef = await reach(ref)
            const freedBytes = switches.freeBytes === null || isOnCard(ref) ? 0 : await measure(diskRef)
            await disk.remove(diskRef)
            if (freedBytes > 0) {
                switches.freeBytes += freedBytes
            }
        },
        freeBytes: async () => switches.freeBytes ?? disk.freeBytes(),
    }

    return { files, reach }
}
