import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { test } from 'node:test'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/constant.js'
import { sleep } from '../../../src/util/abort.js'
import { openStorageApp } from '../storage/storage-app.js'
import { openBoxApp, openWithPrivateFile, PIN, setLifecycle } from './box-app.js'

const WRONG_PIN = '0000'

const readConfig = async (app) => JSON.parse(await app.device.secrets.get('private-box'))

async function openLockedBox(t, { hasBiometrics = false } = {}) {
    const app = await openBoxApp(t)
    await app.privateBox.setBiometrics(hasBiometrics)
    app.privateBox.lock()
    return app
}

/** Returns the error code of each attempt. */
async function enterWrongPins(app, attemptCount) {
    const results = await Promise.allSettled(Array.from({ length: attemptCount }, () => app.privateBox.unlock(WRONG_PIN)))
    return results.map(({ reason }) => reason.code)
}

test('the PIN is stored only as a salted hash', async (t) => {
    const app = await openBoxApp(t)
    await app.save()

    const { salt, pinHash } = await readConfig(app)

    assert.equal(pinHash, createHash('sha256').update(`${salt}:${PIN}`).digest('hex'))
    assert.notEqual(salt, (await readConfig(await openBoxApp(t))).salt)
    assert.ok(app.filesIn('.').every((path) => !fs.readFileSync(app.pathOf(path)).includes(PIN)))
})

test('a PIN must be 4 to 8 digits, entered twice', async (t) => {
    const { privateBox } = await openStorageApp(t)

    for (const pin of ['123', '123456789', '12a4', '1234\n']) {
        await assert.rejects(privateBox.setPin(pin, pin), { code: 'pin-format' })
    }
    await assert.rejects(privateBox.setPin('1234', '1235'), { code: 'pin-differs' })
})

test('a changed PIN replaces the old one', async (t) => {
    const app = await openBoxApp(t)

    await app.privateBox.setPin('9999', '9999')
    await app.waitFor(app.restart())

    await assert.rejects(app.privateBox.unlock(PIN), { code: 'pin-wrong' })
    await app.privateBox.unlock('9999')
    assert.equal(app.privateBox.state.isUnlocked, true)
})

test('a locked box refuses a new PIN, biometric enrolment and export', async (t) => {
    const { privateBox } = await openLockedBox(t)

    await assert.rejects(privateBox.setPin('9999', '9999'), { code: 'box-locked' })
    await assert.rejects(privateBox.setBiometrics(true), { code: 'box-locked' })
    assert.throws(() => privateBox.allowExport('id'), { code: 'box-locked' })
})

test('biometrics unlock the box once enabled', async (t) => {
    const { privateBox } = await openLockedBox(t, { hasBiometrics: true })

    await privateBox.unlockWithBiometrics()

    assert.equal(privateBox.state.isUnlocked, true)
})

test('biometrics do not unlock the box unless enabled', async (t) => {
    const { privateBox } = await openLockedBox(t)

    await assert.rejects(privateBox.unlockWithBiometrics(), { code: 'biometric-refused' })
})

test('a refused biometric leaves the box locked', async (t) => {
    const { privateBox, switches } = await openLockedBox(t, { hasBiometrics: true })
    switches.biometricResult = 'refused'

    await assert.rejects(privateBox.unlockWithBiometrics(), { code: 'biometric-refused' })

    assert.equal(privateBox.state.isUnlocked, false)
})

for (const [backgroundMs, expected] of [
    [200, true],
    [5000, false],
]) {
    test(`a biometric result ${backgroundMs} ms before the app returns leaves isUnlocked ${expected}`, async (t) => {
        const app = await openLockedBox(t, { hasBiometrics: true })
        await setLifecycle(app, 'background')

        const unlocking = app.privateBox.unlockWithBiometrics()
        await app.clock.advance(backgroundMs)
        await setLifecycle(app, 'foreground')
        await app.waitFor(unlocking)

        assert.equal(app.privateBox.state.isUnlocked, expected)
    })
}

test('the box relocks in the background', async (t) => {
    const app = await openBoxApp(t)

    await setLifecycle(app, 'background')

    assert.equal(app.privateBox.state.isUnlocked, false)
})

for (const [action, submit] of [
    ['checked', ({ privateBox }) => privateBox.unlock(PIN)],
    ['changed', ({ privateBox }) => privateBox.setPin('9999', '9999')],
]) {
    test(`the box stays locked if the app leaves while the PIN is being ${action}`, async (t) => {
        const app = await openBoxApp(t)
        const { set } = app.device.secrets
        app.device.secrets.set = (...args) => sleep(app.clock, 100).then(() => set(...args))

        const submitting = submit(app)
        await app.clock.advance(50)
        await setLifecycle(app, 'background')
        await app.waitFor(submitting)

        assert.equal(app.privateBox.state.isUnlocked, false)
    })
}

test('the screen stays protected until the app is back in the foreground', async (t) => {
    const app = await openBoxApp(t)

    await setLifecycle(app, 'background')
    assert.equal(app.switches.isScreenSecret, true)

    await setLifecycle(app, 'foreground')
    assert.equal(app.switches.isScreenSecret, false)
})

test('the screen is protected after set-up, also when the native call is slow', async (t) => {
    const app = await openStorageApp(t)
    const { setSecret } = app.device.screen
    app.device.screen.setSecret = (isSecret) => setSecret(isSecret).then(() => sleep(app.clock, 20))
    app.device.lifecycle.read = () => sleep(app.clock, 1).then(() => 'foreground')

    await app.waitFor(app.privateBox.setPin(PIN, PIN))
    await app.clock.advance(100)

    assert.equal(app.switches.isScreenSecret, true)
})

test('five wrong PINs lock the box for five minutes', async (t) => {
    const app = await openLockedBox(t)

    assert.deepEqual(await enterWrongPins(app, 5), ['pin-wrong', 'pin-wrong', 'pin-wrong', 'pin-last-try', 'box-locked-out'])
    await app.clock.advance(5 * MINUTE_MS - SECOND_MS)
    await assert.rejects(app.privateBox.unlock(PIN), { code: 'box-locked-out' })

    await app.clock.advance(SECOND_MS)
    await app.privateBox.unlock(PIN)
    assert.equal(app.privateBox.state.isUnlocked, true)
})

test('the lockout also refuses biometrics', async (t) => {
    const app = await openLockedBox(t, { hasBiometrics: true })
    await enterWrongPins(app, 5)

    await assert.rejects(app.privateBox.unlockWithBiometrics(), { code: 'box-locked-out' })
})

test('the right PIN on the fifth attempt resets the count', async (t) => {
    const app = await openLockedBox(t)
    await enterWrongPins(app, 4)

    await app.privateBox.unlock(PIN)

    await assert.rejects(app.privateBox.unlock(WRONG_PIN), { code: 'pin-wrong', details: { left: 4 } })
})

test('the lockout survives a kill and a changed clock', async (t) => {
    const app = await openLockedBox(t)
    await enterWrongPins(app, 5)
    await app.clock.advance(MINUTE_MS)

    await app.waitFor(app.killAndReopen(() => (app.switches.clockOffsetMs = DAY_MS)))

    assert.equal(app.privateBox.state.lockedSeconds, 240)
    await assert.rejects(app.privateBox.unlock(PIN), { code: 'box-locked-out' })
})

test('an attempt is counted before the PIN is compared', async (t) => {
    const app = await openLockedBox(t)
    app.device.crypto.hashText = () => new Promise(app.life.kill)

    app.privateBox.unlock(WRONG_PIN)
    await app.runUntil(() => app.life.isDead)
    await app.waitFor(app.killAndReopen())

    assert.equal((await readConfig(app)).failedAttempts, 1)
})

test('erase deletes the private files, their tasks and the PIN, and nothing public', async (t) => {
    const { app, id } = await openWithPrivateFile(t)
    await app.downloadFile('public.bin')

    assert.equal(await app.waitFor(app.privateBox.erase()), true)
    await app.waitFor(app.killAndReopen())

    assert.deepEqual(app.listAllFiles(), ['app/public.bin'])
    assert.equal(app.download.get(id), undefined)
    assert.equal(app.privateBox.state.hasPin, false)
})

test('erase does nothing unless the screen lock confirms it', async (t) => {
    const { app, boxPath } = await openWithPrivateFile(t)

    app.switches.biometricResult = 'refused'
    assert.equal(await app.privateBox.erase(), false)
    app.switches.biometricResult = 'unavailable'
    await assert.rejects(app.privateBox.erase(), { code: 'no-screen-lock' })

    app.assertHasContent(boxPath)
    assert.equal(app.privateBox.state.hasPin, true)
})

test('a PIN that outlived an uninstall is cleared', async (t) => {
    const app = await openBoxApp(t)

    await app.waitFor(app.killAndReopen(() => fs.rmSync(app.pathOf('store'), { recursive: true })))

    assert.equal(await readConfig(app), null)
})
