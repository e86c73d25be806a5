import { testCrypto } from './crypto.js'
import { testFiles } from './files.js'
import { testHttp } from './http.js'
import { testSystem } from './system.js'

/**
 * What docs/device.md promises, for any device. `createFixture` gives a fresh one for each test, as
 * `{ device, pickedFolder, phone, close }`, where `phone` acts as the user and the system would.
 */
export function testDeviceContract(test, createFixture) {
    function testWithFixture(title, run) {
        test(title, async () => {
            const fixture = await createFixture()
            try {
                await run(fixture)
            } finally {
                await fixture.close?.()
            }
        })
    }

    for (const testPart of [testHttp, testFiles, testCrypto, testSystem]) {
        testPart(testWithFixture)
    }
}
