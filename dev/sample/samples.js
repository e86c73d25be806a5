import { KIB, MIB } from '../../src/constant.js'
import { BEHAVIOURS } from '../../test/server/behaviours.js'
import { createContent } from '../../test/server/content.js'
import { NETWORKS } from '../../test/server/networks.js'
import { startServer } from '../../test/server/socket-server.js'
import { serveSite } from './site.js'

const file = (behaviour, sizeBytes) => BEHAVIOURS[behaviour](createContent(sizeBytes))
const each = (rate) => ({ roundTripMs: 100, connection: () => ({ rate }) })

const SAMPLES = [
    { title: 'Sample site', path: '/', handle: serveSite, isPage: true },
    { title: 'Fast', path: '/fast-100MB.iso', handle: file('is well behaved', 100e6), shape: NETWORKS.steady },
    { title: 'Slow', path: '/slow-lecture.mkv', handle: file('is well behaved', 200e6), shape: each(150 * KIB) },
    { title: 'Troubled', path: '/troubled-photos.zip', handle: file('is well behaved', 300e6), shape: NETWORKS.commute },
    { title: 'No ranges', path: '/no-ranges.flac', handle: file('has no ranges', 30e6), shape: each(2 * MIB) },
]

/** Serves the samples from `firstPort` on where those are free, so that unfinished ones resume at the next run. */
export async function startSamples(firstPort) {
    const start = ({ handle, shape }, index) =>
        startServer(handle, shape, firstPort && firstPort + index).catch(() => startServer(handle, shape))
    const servers = await Promise.all(SAMPLES.map(start))
    return {
        ...servers[0],
        links: SAMPLES.map(({ title, path, isPage }, index) => ({ title, isPage, url: servers[index].origin + path })),
        close: () => servers.forEach((server) => server.close()),
    }
}
