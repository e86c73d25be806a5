import { once } from 'node:events'
import net from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { spawnExpo } from './expo.js'
import { startHost } from './host/host.js'

const FIRST_SAMPLE_PORT = 8190

const { values } = parseArgs({
    options: {
        port: { type: 'string', default: '8081' },
        data: { type: 'string', default: fileURLToPath(new URL('../.dev-data', import.meta.url)) },
    },
})

async function findFreePort(port) {
    const server = net.createServer().listen(port, 'localhost')
    const isFree = await once(server, 'listening').then(
        () => once(server.close(), 'close'),
        () => false,
    )
    return isFree ? port : findFreePort(port + 1)
}

const appPort = await findFreePort(Number(values.port))
const address = `http://localhost:${appPort}`
const host = await startHost({ dataFolder: values.data, appPort, firstSamplePort: FIRST_SAMPLE_PORT }).catch((error) => {
    console.error(error.message)
    process.exit(1)
})

const env = {
    EXPO_PUBLIC_HOST_PORT: String(host.port),
    // Metro cannot serve a lazy bundle for an import() outside its project root, which is dev/.
    EXPO_NO_METRO_LAZY: '1',
    // CI=1 disables fast refresh.
    CI: undefined,
}
const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(appPort)], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
})
expo.on('exit', (code) => process.exit(code ?? 0))
for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => expo.kill())
}

while (!(await fetch(address).catch(() => null))) {
    await sleep(300)
}
console.log(`\nTributary is at ${address}, with its files in ${values.data}. Ctrl-C stops it.\n`)
