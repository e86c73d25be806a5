import fs from 'node:fs'
import path from 'node:path'
import { expect } from '@playwright/test'
import { startHost } from '../../../dev/host/host.js'
import { hashOf } from '../../server/content.js'
import { serveFolder } from '../../server/folder.js'
import { serveFile } from '../../server/replies.js'
import { startServer } from '../../server/socket-server.js'
import { hashFile, listFiles, makeTempFolder, removeFolder } from '../../support/disk.js'
import { createPageActions } from './page-actions.js'
import { createUserFlows } from './user-flows.js'
import { WEB_BUILD } from './web-build.js'

const OUTPUT_DIRECTORY = 'primary/Download/Tributary'
const DOCUMENTS_DIRECTORY = 'primary/Documents'
const DOWNLOAD_TIMEOUT_MS = 90_000

/** Opens the web build in `page`, on its own dev host. Directories are relative to `dataDirectory`, which `close` removes. */
export async function launchApp(page, dataDirectory = makeTempFolder()) {
    const buildServer = await startServer(serveFolder(WEB_BUILD))
    const host = await startHost({ dataFolder: dataDirectory, appPort: new URL(buildServer.origin).port })
    const servers = [buildServer, host]
    const url = `${buildServer.origin}/index.html?host=${host.port}`
    const pageActions = createPageActions(page)

    /** `bytesPerSecond` is shared by all connections to the server. Null means no limit. */
    async function serveHandler(handler, bytesPerSecond = null) {
        const networkShape = { linkRate: bytesPerSecond }
        const server = await startServer(handler, networkShape)
        servers.push(server)
        return {
            ...server,
            setRateLimit(newBytesPerSecond) {
                networkShape.linkRate = newBytesPerSecond
            },
        }
    }

    await page.goto(url)
    await pageActions.getByRole('heading', 'Downloads').waitFor()
    return {
        ...pageActions,
        ...createUserFlows(page, pageActions),
        url,
        host,
        serveHandler,
        serveContent: (content, bytesPerSecond) => serveHandler((request) => serveFile(request, content), bytesPerSecond),
        listFiles: (directory = OUTPUT_DIRECTORY) => listFiles(path.join(dataDirectory, directory)),
        readFile: (name) => fs.readFileSync(path.join(dataDirectory, OUTPUT_DIRECTORY, name)),
        writeDocument: (name, bytes) => fs.writeFileSync(path.join(dataDirectory, DOCUMENTS_DIRECTORY, name), bytes),

        async expectFile(name, expectedContent, directory = OUTPUT_DIRECTORY) {
            const readHash = () => hashFile(path.join(dataDirectory, directory, name)).catch(() => null)
            await expect.poll(readHash, { timeout: DOWNLOAD_TIMEOUT_MS }).toBe(hashOf(expectedContent))
        },

        close() {
            servers.forEach((server) => server.close())
            removeFolder(dataDirectory)
        },
    }
}
