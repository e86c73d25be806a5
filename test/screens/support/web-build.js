import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { spawnExpo } from '../../../dev/expo.js'

export const WEB_BUILD = fileURLToPath(new URL('../../../dev/dist', import.meta.url))

export default async function buildWeb() {
    const [exitCode] = await once(
        spawnExpo(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'] }),
        'exit',
    )
    if (exitCode !== 0) {
        throw new Error('The web build failed.')
    }
}
