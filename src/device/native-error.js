import { Failure } from '../failure.js'

// A native error reaches JavaScript as text: a Java exception on Android, and a sentence in the app's language on iOS.
const NETWORK_CAUSES = {
    'host-not-found': /UnknownHostException|hostname could not be found/,
    'connection-refused': /ConnectException|Could not connect to the server/,
    certificate: /certificate|CertPath|Chain validation|SSLPeerUnverified|Handshake failed|TLS packet|(SSL|TLS) error/i,
}

const FILE_CAUSES = {
    'disk-full': /ENOSPC|EDQUOT|No space left|Quota exceeded|disk is full|out of space|t enough space/,
    'file-too-large': /EFBIG|File too large/,
}

function toKnownFailure(error, causes, fallbackCode) {
    if (error instanceof Failure) {
        return error
    }
    // AsyncStorage rejects with a list of errors.
    const text = String([error].flat()[0]?.message)
    return new Failure(Object.keys(causes).find((code) => causes[code].test(text)) ?? fallbackCode)
}

export const toNetworkFailure = (error) => toKnownFailure(error, NETWORK_CAUSES, 'connection-lost')

/** Makes each call async, and has it reject with a `Failure` only. */
export function withStorageFailures(calls) {
    const guarded = {}
    for (const [name, call] of Object.entries(calls)) {
        guarded[name] = async (...args) => {
            try {
                return await call(...args)
            } catch (error) {
                throw toKnownFailure(error, FILE_CAUSES, 'storage-error')
            }
        }
    }
    return guarded
}
