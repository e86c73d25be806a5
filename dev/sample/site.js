import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { contentOf, createContent } from '../../test/server/content.js'
import { HLS_FIXTURES, serveFolder } from '../../test/server/folder.js'
import { replyWith, replyWithPage, serveFile } from '../../test/server/replies.js'

export const SAMPLE_FILE = createContent(2_000_000)

const STREAM = '/qualities/index.m3u8'
const COOKIE = 'member=yes'

const serveStreams = serveFolder(HLS_FIXTURES)

const page = (title, body, headers) => (request) =>
    replyWithPage(
        `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>${title}</title>
        <style>body { font: 16px/1.5 system-ui; margin: 16px; background: #fff } video, iframe { width: 100%; height: 220px }
        a { display: block; padding: 10px 0 }</style>
        <h1>${title}</h1>${typeof body === 'function' ? body(request) : body}`,
        headers,
    )

const library = (file) => () =>
    replyWith(200, { 'content-type': 'text/javascript' }, fs.readFileSync(createRequire(import.meta.url).resolve(file)))

/** A fragmented stream's files, end to end, are an MP4. */
function readTrailer() {
    const folder = path.join(HLS_FIXTURES, 'fmp4')
    const names = fs.readFileSync(path.join(folder, 'index.m3u8'), 'utf8').match(/(?<=URI=")[^"]+|^[^#\s]+$/gm)
    return contentOf(Buffer.concat(names.map((name) => fs.readFileSync(path.join(folder, name)))))
}

const hlsPlayer = (source) => `<video controls muted></video><script src="/hls.js"></script>
    <script>const hls = new Hls(); hls.loadSource('${source}'); hls.attachMedia(document.querySelector('video'))</script>`

const ROUTES = {
    '/': page(
        'Sample site',
        `<a href="/video">A page with an mp4</a>
        <a href="/player">An hls.js player</a>
        <a href="/video-js">A video.js player</a>
        <a href="/framed">A framed player</a>
        <a href="/problem-sets.zip">A file link</a>
        <a href="/get?id=7">A file that only its headers show</a>
        <a href="/members">A cookie-protected file</a>
        <a href="/windows">Pop-ups and other apps</a>
        <a href="https://www.youtube.com/watch?v=sample">YouTube, answered locally</a>`,
    ),
    '/video': page('Course trailer', '<video controls src="/course-trailer.mp4"></video>'),
    '/player': page('Lecture 07, Fourier series', hlsPlayer(STREAM)),
    '/video-js': page(
        'Lecture 08, Sampling',
        `<video id="player" controls muted></video><script src="/video.js"></script>
        <script>videojs('player', { children: ['mediaLoader'], nativeControlsForTouch: true })
            .src({ src: '${STREAM}', type: 'application/x-mpegURL' })</script>`,
    ),
    '/framed': page(
        'Lecture 09, Convolution',
        ({ url }) => `<iframe title="Player" src="http://localhost:${url.port}/embed"></iframe>`,
    ),
    '/embed': page('Player', hlsPlayer('/qualities/watch')),
    '/members': page('Members', '<a href="/notes.pdf">Members’ notes</a>', { 'set-cookie': `${COOKIE}; HttpOnly` }),
    '/windows': page(
        'Windows',
        `<a href="/video" target="_blank">A link to a new window</a>
        <button onclick="window.open('/player')">A pop-up</button>
        <a href="mailto:nobody@example.com">Another app</a>`,
    ),

    '/hls.js': library('hls.js/dist/hls.min.js'),
    '/video.js': library('video.js/dist/video.min.js'),
    '/qualities/watch': (request) => serveStreams({ ...request, url: new URL(STREAM, request.url) }),
    '/course-trailer.mp4': (request) => serveFile(request, readTrailer(), { 'content-type': 'video/mp4' }),
    '/problem-sets.zip': (request) => serveFile(request, SAMPLE_FILE),
    '/get': (request) =>
        serveFile(request, SAMPLE_FILE, { 'content-disposition': 'attachment; filename="field-photos.zip"' }),
    '/notes.pdf': (request) => (request.headers.cookie === COOKIE ? serveFile(request, SAMPLE_FILE) : replyWith(403)),
}

export const serveSite = (request) => (ROUTES[request.url.pathname] ?? serveStreams)(request)
