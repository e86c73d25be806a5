import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { Failure } from '../../../src/failure.js'
import { MOST_SEGMENTS } from '../../../src/transfer/hls/plan/parse.js'
import { describeStream, planStream } from '../../../src/transfer/hls/playlist.js'

const SITE = 'https://site.test'
const TOP = `${SITE}/show/index.m3u8`

const playlist = (...lines) => ['#EXTM3U', ...lines].join('\n')
const segment = (address, seconds = 4) => `#EXTINF:${seconds},\n${address}`
const media = (...lines) => playlist(...lines, '#EXT-X-ENDLIST')
const variant = (address, attributes) => `#EXT-X-STREAM-INF:${attributes}\n${address}`
const sound = (name, attributes) => `#EXT-X-MEDIA:TYPE=AUDIO,NAME="${name}",URI="${name}.m3u8",${attributes}`
const namesOf = ({ resources }) => resources.map(({ url }) => url.replace(`${SITE}/show/`, ''))

/** Serves `text` at `url`. Any other address is a playlist of one segment that is named after it. */
function siteOf(text, url = TOP) {
    const asked = []
    async function fetchText(address) {
        asked.push(address)
        return { url: address, text: address === url ? text : media(segment(address.replace(/m3u8.*/, 'ts'), 80)) }
    }
    return { url, fetchText, asked }
}

const planOf = (text, { url, quality = null } = {}) => planStream({ ...siteOf(text, url), quality })

const LADDER = playlist(
    sound('french', 'GROUP-ID="a",AUTOSELECT=YES'),
    sound('english', 'GROUP-ID="a",DEFAULT=YES'),
    sound('surround', 'GROUP-ID="b",DEFAULT=YES'),
    variant('small.m3u8', 'BANDWIDTH=500000,RESOLUTION=640x360'),
    variant('lean.m3u8', 'BANDWIDTH=2000000,RESOLUTION=1280x720,AUDIO="a"'),
    variant('rich.m3u8', 'BANDWIDTH=3000000,AVERAGE-BANDWIDTH=2500000,RESOLUTION=1280x720,AUDIO="a"'),
    variant('vision.m3u8', 'BANDWIDTH=4000000,RESOLUTION=1280x720,CODECS="dvh1.05.01,ec-3",AUDIO="b"'),
    variant('radio.m3u8', 'BANDWIDTH=64000,CODECS="mp4a.40.2"'),
)

test('a master playlist is described in two requests, with one quality for each height, best first', async () => {
    const site = siteOf(LADDER)
    const { durationSeconds, qualities, childUrls } = await describeStream(site)
    assert.equal(durationSeconds, 80)
    assert.deepEqual(qualities, [
        { id: '720p', height: 720, bandwidth: 3_000_000, estimatedBytes: 25_000_000 },
        { id: '360p', height: 360, bandwidth: 500_000, estimatedBytes: 5_000_000 },
    ])
    assert.equal(site.asked.length, 2)
    for (const name of ['small.m3u8', 'radio.m3u8', 'french.m3u8', 'rich.ts']) {
        assert.ok(childUrls.includes(`${SITE}/show/${name}`), name)
    }
})

test('a lone media playlist has one quality, of which nothing is known', async () => {
    assert.deepEqual(await describeStream(siteOf(media('#EXT-X-MAP:URI="init.mp4"', segment('a.m4s'), segment('/b.m4s')))), {
        durationSeconds: 8,
        qualities: [{ id: 'only', height: null, bandwidth: null, estimatedBytes: null }],
        childUrls: [`${SITE}/show/init.mp4`, `${SITE}/show/a.m4s`, `${SITE}/b.m4s`],
    })
})

test('the plan holds the chosen quality, else the best, with its default sound', async () => {
    assert.deepEqual(namesOf(await planOf(LADDER)), ['rich.ts', 'english.ts'])
    assert.deepEqual(namesOf(await planOf(LADDER, { quality: '360p' })), ['small.ts'])
    assert.deepEqual(namesOf(await planOf(LADDER, { quality: '4320p' })), ['rich.ts', 'english.ts'])
})

test('variants that state no height are told apart by bandwidth', async () => {
    const text = playlist(variant('low.m3u8', 'BANDWIDTH=100'), variant('high.m3u8', 'BANDWIDTH=200,'))
    const { qualities } = await describeStream(siteOf(text))
    assert.deepEqual(namesOf(await planOf(text)), ['high.ts'])
    assert.deepEqual(namesOf(await planOf(text, { quality: qualities[1].id })), ['low.ts'])
})

test('each key, map and segment is listed once, keys and maps first, and gaps are left out', async () => {
    const lockedBy = (name) => `#EXT-X-KEY:METHOD=AES-128,URI="${name}",IV=0x1f`
    const plan = await planOf(
        media(
            lockedBy('one.key'),
            segment('advert'),
            '#EXT-X-GAP',
            segment('lost'),
            lockedBy('two.key'),
            '#EXT-X-MAP:URI="init"',
            segment('film'),
            lockedBy('one.key'),
            segment('advert'),
        ),
    )
    assert.deepEqual(namesOf(plan), ['one.key', 'two.key', 'init', 'advert', 'film'])
    assert.equal(plan.durationSeconds, 16)
    assert.deepEqual(plan.renditions[0][0].key, { resource: 0, iv: '1f'.padStart(32, '0') })
    assert.deepEqual(JSON.parse(JSON.stringify(plan)), plan)
})

test('a byte range without an offset continues from the last one of its file', async () => {
    const parts = fc.array(fc.tuple(fc.constantFrom('a', 'b'), fc.integer({ min: 1, max: 2 ** 31 - 1 })), { minLength: 1 })
    const property = fc.asyncProperty(parts, async (ranges) => {
        const plan = await planOf(media(...ranges.map(([name, length]) => segment(`#EXT-X-BYTERANGE:${length}\n${name}`))))
        const ends = { a: 0, b: 0 }
        ranges.forEach(([name, length], index) => {
            assert.deepEqual(plan.resources[index].range, { start: ends[name], end: (ends[name] += length) })
        })
        assert.equal(plan.estimatedBytes, ends.a + ends.b)
    })
    await fc.assert(property, { seed: 1, numRuns: 50 })
})

test('addresses resolve against the final address, whose query is offered to its own origin only', async () => {
    const text = media(segment('a.ts'), segment('b.ts?n=2'), segment('c.ts?token=own'), segment(`${SITE}/d.ts`))
    const fetchText = async () => ({ text, url: 'https://cdn.test/moved/list?token=a%2Fb~c' })
    const { resources } = await planStream({ url: TOP, quality: null, fetchText })
    assert.deepEqual(
        resources.map(({ url, fallbackUrl }) => [url, fallbackUrl]),
        [
            ['https://cdn.test/moved/a.ts', 'https://cdn.test/moved/a.ts?token=a%2Fb~c'],
            ['https://cdn.test/moved/b.ts?n=2', 'https://cdn.test/moved/b.ts?n=2&token=a%2Fb~c'],
            ['https://cdn.test/moved/c.ts?token=own', null],
            [`${SITE}/d.ts`, null],
        ],
    )
})

test('a refused child playlist is tried once with the query, unless it is on another origin', async () => {
    function guarded(childUrl) {
        const site = siteOf(playlist(variant(childUrl, 'BANDWIDTH=1')), `${TOP}?token=7`)
        const fetchText = (url) =>
            url.endsWith('?token=7') ? site.fetchText(url) : Promise.reject(new Failure('http', { status: 403 }))
        return planStream({ ...site, quality: null, fetchText })
    }
    assert.equal((await guarded('child.m3u8')).resources[0].fallbackUrl, `${SITE}/show/child.ts?token=7`)
    await assert.rejects(guarded('https://other.test/child.m3u8'), { code: 'http', details: { status: 403 } })
})

test('variables are filled in, from the playlist or its query', async () => {
    const text = media(
        '#EXT-X-DEFINE:NAME="name",VALUE="film"',
        '#EXT-X-DEFINE:QUERYPARAM="t"',
        segment('{$name}/{$name}?t={$t}'),
    )
    assert.deepEqual(namesOf(await planOf(text, { url: `${TOP}?t=9` })), ['film/film?t=9'])
})

test('the fingerprint outlasts tokens and hosts, but not a change of segments', async () => {
    const fingerprintOf = async (addressOf, { seconds, numbers = [1, 2], url } = {}) =>
        (await planOf(media(...numbers.map((number) => segment(addressOf(number), seconds))), { url })).fingerprint
    const plain = (number) => `${number}.ts`
    const byQuery = (number) => `part?n=${number}`
    const same = await Promise.all([
        fingerprintOf(plain),
        fingerprintOf(plain, { url: 'https://edge.test/signed/index.m3u8?token=1' }),
        fingerprintOf((number) => `${number}.ts?token=5&expires=180000000${number}`),
        fingerprintOf((number) => `https://edge.test/abc/${number}.ts`),
        fingerprintOf((number) => `exp=1~mac=2/${number}.ts`),
    ])
    const different = await Promise.all([
        fingerprintOf(plain),
        fingerprintOf(plain, { seconds: 5 }),
        fingerprintOf(plain, { numbers: [1, 3] }),
        fingerprintOf(plain, { numbers: [1, 2, 3] }),
        fingerprintOf((number) => `low/${number}.ts`),
        fingerprintOf(byQuery),
        fingerprintOf(byQuery, { numbers: [2, 3] }),
    ])
    assert.equal(new Set(same).size, 1)
    assert.equal(new Set(different).size, different.length)
})

const keyed = (attributes) => media(`#EXT-X-KEY:${attributes}`, segment('a.ts'))
const WIDEVINE = 'URI="data:text/plain;base64,AAAA",KEYFORMAT="urn:uuid:edef8ba9-79d6-4ace-a3c8-27dcd51d21ed"'
const REFUSALS = [
    ['a playlist with no end', 'hls-live', playlist(segment('a.ts'))],
    ['an event that is still on', 'hls-live', playlist('#EXT-X-PLAYLIST-TYPE:EVENT', segment('a.ts'))],
    ['SAMPLE-AES', 'hls-drm', keyed('METHOD=SAMPLE-AES,URI="a.key"')],
    ['an skd key', 'hls-drm', keyed('METHOD=AES-128,URI="skd://asset"')],
    ['Widevine', 'hls-drm', keyed(`METHOD=SAMPLE-AES-CTR,${WIDEVINE}`)],
    ['a licensed AES-128 key', 'hls-drm', keyed(`METHOD=AES-128,${WIDEVINE}`)],
    ['a licensed session', 'hls-drm', playlist(`#EXT-X-SESSION-KEY:METHOD=SAMPLE-AES,${WIDEVINE}`, variant('a.m3u8', ''))],
    ['a page', 'hls-unreadable', '<html>Sign in</html>'],
    ['an empty reply', 'hls-unreadable', ''],
    ['a playlist with no segments', 'hls-unreadable', media()],
    ['a segment on the phone itself', 'hls-unreadable', media(segment('file:///a.ts'))],
    ['a key on the phone itself', 'hls-unreadable', keyed('METHOD=AES-128,URI="content://a.key"')],
    ['a key with no address', 'hls-unreadable', keyed('METHOD=AES-128')],
    ['a range with no length', 'hls-unreadable', media('#EXT-X-BYTERANGE:@5', segment('a.ts'))],
]

for (const [name, code, text] of REFUSALS) {
    test(`${name} is refused as ${code}`, async () => {
        await assert.rejects(describeStream(siteOf(text)), { code })
        await assert.rejects(planOf(text), { code })
    })
}

test('a playlist beyond the limit is refused, stating the limit', async () => {
    const text = media(`${segment('a.ts')}\n`.repeat(MOST_SEGMENTS + 1))
    await assert.rejects(planOf(text), { code: 'hls-too-long', details: { limit: MOST_SEGMENTS } })
})

test('a key that is offered plainly beside a licensed one is used', async () => {
    const text = media('#EXT-X-KEY:METHOD=AES-128,URI="a.key"', `#EXT-X-KEY:METHOD=AES-128,${WIDEVINE}`, segment('a.ts'))
    assert.deepEqual(namesOf(await planOf(text)), ['a.key', 'a.ts'])
})

test('an audio group may have any name', async () => {
    const text = playlist(sound('leak', 'GROUP-ID="__proto__"'), variant('a.m3u8', 'AUDIO="__proto__"'))
    assert.deepEqual(namesOf(await planOf(text)), ['a.ts', 'leak.ts'])
    assert.equal({}.leak, undefined)
})

test('any jumble of tags gives a plan of web addresses or a refusal', async () => {
    const tag = fc.constantFrom('INF', '-X-KEY', '-X-MAP', '-X-BYTERANGE', '-X-MEDIA', '-X-MEDIA-SEQUENCE', '-X-DEFINE')
    const value = fc.oneof(
        fc.string(),
        fc.constantFrom('URI="a"', 'METHOD=AES-128', 'IV=0xZ', 'BYTERANGE="1@"', '-1', '9e99'),
    )
    const line = fc.oneof(
        fc.tuple(tag, fc.array(value, { maxLength: 3 })).map(([name, values]) => `#EXT${name}:${values}`),
        fc.string().map(segment),
    )
    const property = fc.asyncProperty(fc.array(line, { maxLength: 5 }), (lines) =>
        planOf(media(...lines)).then(
            (plan) => plan.durationSeconds >= 0 && plan.resources.every(({ url }) => /^https?:\/\//.test(url)),
            (error) => error instanceof Failure && error.code.startsWith('hls-'),
        ),
    )
    await fc.assert(property, { seed: 2, numRuns: 400 })
})
