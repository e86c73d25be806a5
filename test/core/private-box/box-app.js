import { openStorageApp } from '../storage/storage-app.js'

export const PIN = '24681357'
export const PRIVATE_NAME = 'secret.bin'

/** Opens the app with the PIN set and the box unlocked. */
export async function openBoxApp(t, options) {
    const app = await openStorageApp(t, options)
    await app.privateBox.setPin(PIN, PIN)
    return app
}

/** As `openBoxApp`, with one completed public download in `directory`. */
export async function openWithPublicFile(t, directory, options) {
    const app = await openBoxApp(t, options)
    const { id } = await app.downloadFile(PRIVATE_NAME, { folder: directory })
    return { app, id, boxPath: `private/box/${id}/${PRIVATE_NAME}` }
}

/** As `openBoxApp`, with one completed download in the box. */
export async function openWithPrivateFile(t, options) {
    const context = await openWithPublicFile(t, undefined, options)
    await context.app.waitFor(context.app.privateBox.moveIn([context.id]))
    return context
}

export function setLifecycle(app, lifecycle) {
    app.switches.lifecycle = lifecycle
    return app.clock.advance(0)
}
