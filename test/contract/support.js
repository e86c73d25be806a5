import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { once } from 'node:events'
import http from 'node:http'

export const toBytes = (text) => new Uint8Array(Buffer.from(text))
export const toText = (bytes) => Buffer.from(bytes).toString()

export const assertFails = (promise, code) => assert.rejects(promise, { name: 'Failure', code })

export async function createFile(files, folder, name, text) {
    const file = await files.create(folder, name)
    await files.append(file.ref, toBytes(text))
    return file
}

export async function readBody(reply) {
    const pieces = []
    await reply.read((bytes) => pieces.push(bytes))
    return Buffer.concat(pieces)
}

export function nextEvent(source) {
    return new Promise((resolve) => {
        const unsubscribe = source.subscribe((value) => {
            unsubscribe()
            resolve(value)
        })
    })
}

/** Runs `job(url, requests)` against a loopback server that answers with `respond(response, request)`. */
export async function withServer(respond, job) {
    const requests = []
    const server = http.createServer((request, response) => {
        requests.push(request)
        respond(response, request)
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    try {
        return await job(`http://127.0.0.1:${server.address().port}/file`, requests)
    } finally {
        server.closeAllConnections()
        await once(server.close(), 'close')
    }
}
