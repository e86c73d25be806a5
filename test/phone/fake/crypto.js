import { createDecipheriv, createHash, getCipherInfo, randomFillSync } from 'node:crypto'
import nitroPackage from 'react-native-nitro-modules/package.json'

const toArrayBuffer = (buffer) => new Uint8Array(buffer).buffer

export const hash = (algorithm, contents) => createHash(algorithm).update(contents).digest('hex')

export const ExpoCrypto = {
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    getRandomValues: (bytes) => void randomFillSync(bytes),
}

const HYBRID_OBJECTS = {
    Cipher: { getCipherInfo: (name, keyLength, ivLength) => getCipherInfo(name, { keyLength, ivLength }) },
    CipherFactory: {
        createCipher({ cipherType, cipherKey, iv }) {
            const decipher = createDecipheriv(cipherType, new Uint8Array(cipherKey), new Uint8Array(iv))
            return {
                update: (data) => toArrayBuffer(decipher.update(new Uint8Array(data))),
                final: () => toArrayBuffer(decipher.final()),
            }
        },
    },
}

/** The C++ side of react-native-quick-crypto. */
export const NitroModulesProxy = { version: nitroPackage.version, createHybridObject: (name) => HYBRID_OBJECTS[name] ?? {} }
