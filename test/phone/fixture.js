import { createDevice } from '../../src/device/index.js'
import { phone } from './fake/phone.js'

/** The real adapters on a new fake phone, with a folder picked. */
export async function createFixture() {
    phone.reset()
    phone.willPickFolder('Download/Tributary')
    const device = createDevice()
    return { device, phone, pickedFolder: (await device.pickers.folder()).ref }
}
