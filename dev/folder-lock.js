import { createHash } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import path from 'node:path'

const MACOS_O_EXLOCK = 0x20

function lockWithFile(folder) {
    const { O_CREAT, O_NONBLOCK } = fs.constants
    const descriptor = fs.openSync(path.join(folder, 'lock'), O_CREAT | O_NONBLOCK | MACOS_O_EXLOCK)
    return () => fs.closeSync(descriptor)
}

async function lockWithSocketName(folder) {
    const name = `tributary-${createHash('sha1').update(fs.realpathSync(folder)).digest('hex')}`
    const server = net.createServer((socket) => socket.destroy()).unref()
    await once(server.listen(process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : `\0${name}`), 'listening')
    return () => server.close()
}

/** Takes a data folder for this process. The system holds the lock, so it goes with the process however that ends. */
export async function lockFolder(folder) {
    fs.mkdirSync(folder, { recursive: true })
    try {
        return process.platform === 'darwin' ? lockWithFile(folder) : await lockWithSocketName(folder)
    } catch (error) {
        throw ['EADDRINUSE', 'EAGAIN'].includes(error.code) ? new Error(`Another Tributary is using ${folder}.`) : error
    }
}
