import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isYouTube, parseAddress } from '../../../src/browser/address.js'
import { listVideos } from '../../../src/browser/media-actions.js'
import { LIMIT } from '../../../src/constant.js'
import { HLS_FIXTURES, serveFolder } from '../../server/folder.js'
import { openApp, serve } from '../../support/app.js'

/** Opens a tab on a loopback server. `postMessage` acts as the page, and takes a `url` relative to that server. */
async function openTestTab(t) {
    const server = await serve(t, serveFolder(HLS_FIXTURES))
    const app = await openApp(t)
    const pageUrl = `${server.origin}/page`
    app.browser.openTab(pageUrl)
    const tab = app.browser.getTab(app.browser.state.activeId)

    function postMessage({ url, ...fields }) {
        const message = { type: 'media', frameUrl: pageUrl, url: new URL(url, pageUrl).href, ...fields }
        return app.browser.noteMessage(tab.id, JSON.stringify(message))
    }

    return { app, server, tab, postMessage }
}

const ADDRESSES = [
    [' Lectures.Example ', 'https://lectures.example/'],
    ['lectures.example/a?b=1#c', 'https://lectures.example/a?b=1#c'],
    ['localhost:8080', 'http://localhost:8080/'],
    ['fourier & $1', 'https://search.example/?q=fourier%20%26%20%241'],
]

for (const [input, expectedUrl] of ADDRESSES) {
    test(`parseAddress reads "${input}"`, () =>
        assert.equal(parseAddress(input, 'https://search.example/?q=%s'), expectedUrl))
}

test('parseAddress rejects a javascript: URL', () => {
    assert.throws(() => parseAddress('javascript:alert(1)', null), { code: 'link-scheme' })
})

test('isYouTube matches whole domains and their subdomains only', () => {
    const expectedHosts = [
        'youtube.com',
        'm.youtube.com',
        'WWW.YouTube.com.',
        'youtu.be',
        'youtube-nocookie.com',
        'r1.googlevideo.com',
    ]
    const hosts = [...expectedHosts, 'notyoutube.com', 'youtube.com.example']

    assert.deepEqual(
        hosts.filter((host) => isYouTube(`https://${host}/`)),
        expectedHosts,
    )
})

test('a video reported by a YouTube frame is not captured', async (t) => {
    const { tab, postMessage } = await openTestTab(t)

    await postMessage({ url: '/clip.mp4', frameUrl: 'https://www.youtube-nocookie.com/embed/1' })

    assert.equal(tab.media.length, 0)
})

test('one video under two tokens counts once and keeps the newer URL', async (t) => {
    const { tab, server, postMessage } = await openTestTab(t)

    await postMessage({ url: '/clip.mp4?token=first' })
    await postMessage({ url: '/clip.mp4?token=second' })

    assert.deepEqual(
        listVideos(tab.media).map(({ url }) => url),
        [`${server.origin}/clip.mp4?token=second`],
    )
})

test('segments and blob: URLs are not captured', async (t) => {
    const { tab, server, postMessage } = await openTestTab(t)

    for (const url of ['/init.mp4', '/segment-12.mp4', '/1.m4s', `blob:${server.origin}/1`]) {
        await postMessage({ url, isRequest: true })
    }

    assert.equal(tab.media.length, 0)
})

test('a page that reports 500 videos has only the first 40 captured', async (t) => {
    const { tab, postMessage } = await openTestTab(t)

    await Promise.all(Array.from({ length: 500 }, (_, index) => postMessage({ url: `/clip-${index}.mp4` })))

    assert.equal(tab.media.length, 40)
})

test('malformed and oversized messages are ignored', async (t) => {
    const { app, tab, postMessage } = await openTestTab(t)

    for (const text of ['', '{', 'null', '[]', '{"type":"media","url":7}']) {
        await app.browser.noteMessage(tab.id, text)
    }
    await postMessage({ url: '/clip.mp4', title: 'x'.repeat(100_000) })

    assert.equal(tab.media.length, 0)
})

test('a file message offers a form and adds no task', async (t) => {
    const { app, server, postMessage } = await openTestTab(t)
    const offeredUrls = []
    app.browser.onOffer(({ draft }) => offeredUrls.push(draft.url))

    postMessage({ type: 'file', url: '/setup.apk' })

    assert.deepEqual(offeredUrls, [`${server.origin}/setup.apk`])
    assert.deepEqual(app.download.list(), [])
})

test('a page cannot navigate to a file: URL', async (t) => {
    const { app, tab } = await openTestTab(t)

    assert.equal(app.browser.shouldLoad(tab.id, { url: 'file:///notes.txt', isTopFrame: true }), false)
    assert.equal(tab.held, null)
})

test('a tab past the limit is refused', async (t) => {
    const { app, server } = await openTestTab(t)
    while (app.browser.state.tabs.length < LIMIT.tabs) {
        app.browser.openTab(server.origin)
    }

    assert.throws(() => app.browser.openTab(server.origin), { code: 'too-many-tabs' })
})
