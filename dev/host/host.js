import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { WebSocketServer } from 'ws'
import { createNodeParts } from '../device/node-parts.js'
import { PUBLIC_FOLDERS } from '../device/volumes.js'
import { lockFolder } from '../folder-lock.js'
import { startSamples } from '../sample/samples.js'
import { REPLACED_BY_ANOTHER_TAB } from '../wire.js'
import { serveDevice } from './device-session.js'
import { createPageGateway } from './page-gateway.js'

/** Gives the app's page, which is served on `appPort`, real sockets and a real folder over one WebSocket. */
export async function startHost({ dataFolder, appPort, firstSamplePort }) {
    const unlock = await lockFolder(dataFolder)
    const parts = createNodeParts({ dataFolder })
    PUBLIC_FOLDERS.forEach(({ diskRef }) => fs.mkdirSync(path.join(dataFolder, diskRef), { recursive: true }))
    const samples = await startSamples(firstSamplePort)

    const server = http.createServer((request, response) => pages.answer(request, response) || response.writeHead(403).end())
    await once(server.listen(0, '127.0.0.1'), 'listening')
    const { port } = server.address()
    let sendToPage = () => {}
    const pages = createPageGateway({ port, sampleOrigin: samples.origin, onFile: (file) => sendToPage({ file }) })

    const appOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`]
    const sockets = new WebSocketServer({ server, verifyClient: ({ origin }) => appOrigins.includes(origin) })
    sockets.on('connection', (socket) => {
        sockets.clients.forEach((other) => other !== socket && other.close(REPLACED_BY_ANOTHER_TAB))
        const describe = () => ({ gateway: pages.gateway, samples: samples.links, dataFolder })
        sendToPage = serveDevice(socket, {
            ...parts,
            cookies: pages.cookies,
            host: { describe, setScript: pages.setScript },
        })
    })

    return {
        port,
        samples,
        close() {
            sockets.clients.forEach((socket) => socket.terminate())
            server.close().closeAllConnections()
            samples.close()
            unlock()
        },
    }
}
