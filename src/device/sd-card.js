import { requireNativeModule } from 'expo'
import { withStorageFailures } from './native-error.js'
import { isAndroid } from './platform.js'

export const sdCard = withStorageFailures({
    getFreeBytes: () => (isAndroid ? requireNativeModule('SdCard').getFreeBytesAsync() : null),
})
