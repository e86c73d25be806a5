import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto'
import BlobUtil from 'react-native-blob-util'
import { createDecipheriv } from 'react-native-quick-crypto'
import { findFile } from './files.js'
import { withStorageFailures } from './native-error.js'
import { toPath } from './uri.js'

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')

export const nativeCrypto = {
    ...withStorageFailures({
        hashFile: (ref, algorithm) => BlobUtil.fs.hash(toPath(findFile(ref).uri), algorithm),
    }),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    randomHex: async (byteCount) => toHex(getRandomValues(new Uint8Array(byteCount))),
    async decryptAes128({ bytes, key, iv }) {
        const decipher = createDecipheriv('aes-128-cbc', key, iv)
        const body = decipher.update(bytes)
        const lastBlock = decipher.final()
        const plain = new Uint8Array(body.length + lastBlock.length)
        plain.set(body)
        plain.set(lastBlock, body.length)
        return plain
    },
}
