import assert from 'node:assert/strict'
import { assertFails, nextEvent } from './support.js'

const CALLS = {
    clock: ['now', 'elapsed', 'after'],
    screen: ['setSecret'],
    pickers: ['folder', 'files'],
    sharing: ['open', 'share'],
    cookies: ['get', 'clear'],
    links: ['openExternal'],
    background: ['keepAwake', 'release', 'canWakeExactly', 'wakeAt', 'openAlarmSettings', 'openBatterySettings'],
}

export function testSystem(test) {
    test('every call that only the system can answer is there', ({ device }) => {
        for (const [part, names] of Object.entries(CALLS)) {
            names.forEach((name) => assert.equal(typeof device[part][name], 'function', `${part}.${name}`))
        }
    })

    test('the store keeps, replaces and removes values', async ({ device: { store } }) => {
        await store.setMany(Object.entries({ 'task/1': 'old', 'task/2': 'gone' }))
        await store.setMany([['task/1', 'né']])
        await store.removeMany(['task/2', 'never'])
        assert.deepEqual(await store.keys(), ['task/1'])
        assert.deepEqual(await store.getMany(['task/2', 'task/1']), Object.entries({ 'task/2': null, 'task/1': 'né' }))
    })

    test('the store takes empty lists', async ({ device: { store } }) => {
        await store.setMany([])
        await store.removeMany([])
        assert.deepEqual(await store.getMany([]), [])
    })

    test('a secret is kept apart from the store until it is removed', async ({ device: { secrets, store } }) => {
        await secrets.set('private-box.pin_1', 'hash')
        assert.deepEqual([await secrets.get('private-box.pin_1'), await store.keys()], ['hash', []])
        await secrets.remove('private-box.pin_1')
        assert.equal(await secrets.get('private-box.pin_1'), null)
    })

    for (const [part, change, values] of [
        [
            'battery',
            'setBattery',
            [
                { percent: 15, isCharging: true },
                { percent: null, isCharging: false },
            ],
        ],
        ['network', 'setNetwork', ['mobile', 'none', 'wifi']],
        ['lifecycle', 'setLifecycle', ['background', 'foreground']],
    ]) {
        test(`a change of ${part} is announced and can be read`, async ({ device, phone }) => {
            for (const value of values) {
                const event = nextEvent(device[part])
                phone[change](value)
                assert.deepEqual([await event, await device[part].read()], [value, value])
            }
        })
    }

    test('biometrics give each of their three answers', async ({ device: { biometrics }, phone }) => {
        for (const result of ['confirmed', 'refused', 'unavailable']) {
            phone.setBiometricResult(result)
            assert.equal(await biometrics.isAvailable(), result !== 'unavailable')
            assert.equal(await biometrics.confirm({ prompt: 'Unlock', allowPasscode: false }), result)
        }
    })

    test('the clipboard gives back what was written', async ({ device: { clipboard } }) => {
        await clipboard.write('a link')
        assert.equal(await clipboard.read(), 'a link')
    })

    test('a picked file cannot be shared', async ({ device, pickedFolder }) => {
        const { ref } = await device.files.create(pickedFolder, 'file.zip')
        await assertFails(device.sharing.share(ref, 'application/zip'), 'storage-error')
    })

    test('shared text arrives as it was shared', async ({ device, phone }) => {
        const event = nextEvent(device.links)
        phone.shareText('Look: https://example.com/a.zip')
        assert.equal(await event, 'Look: https://example.com/a.zip')
    })

    test('a notification is replaced and cancelled by its id, and opens its task', async ({ device, phone }) => {
        const { notifications } = device
        assert.equal(await notifications.requestPermission(), true)
        await notifications.show({ id: 'done', title: 'First', body: '', taskId: 'a', at: Date.now() + 3_600_000 })
        await notifications.show({ id: 'done', title: 'Second', body: '', taskId: 'b' })
        assert.deepEqual(phone.listNotificationTitles(), ['Second'])

        const tap = nextEvent(notifications)
        phone.tapNotification('done')
        assert.deepEqual(await tap, { action: 'open', taskId: 'b' })

        await notifications.cancel('done')
        assert.deepEqual(phone.listNotificationTitles(), [])
    })

    test('without permission a notification is dropped, not an error', async ({ device: { notifications }, phone }) => {
        phone.refuseNotifications()
        assert.equal(await notifications.requestPermission(), false)
        await notifications.show({ id: 'done', title: 'Done', body: '' })
        assert.deepEqual(phone.listNotificationTitles(), [])
    })
}
