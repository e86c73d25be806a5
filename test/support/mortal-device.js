import { onAbort } from '../../src/util/abort.js'

const CHANGES = ['create', 'append', 'writeAt', 'rename', 'remove', 'setMany', 'removeMany', 'set']

/**
 * Lets a test kill a core as the system would: from then on no call of its device starts or returns, and no timer fires.
 * `killAtChange(n)` does so just before the nth change to a file, a record or a secret.
 */
export function makeMortal(device) {
    const never = new Promise(() => {})
    const endings = new Set()
    let changesLeft = Infinity
    const life = {
        isDead: false,
        kill() {
            life.isDead = true
            endings.forEach((end) => end())
        },
        killAtChange: (count) => void (changesLeft = count),
    }

    const unlessDead = (promise) => promise.finally(() => life.isDead && never)

    function guard(part) {
        const guarded = (name) =>
            function call(...args) {
                if (CHANGES.includes(name) && --changesLeft === 0) {
                    life.kill()
                }
                return life.isDead ? never : unlessDead(part[name](...args))
            }
        return Object.fromEntries(Object.keys(part).map((name) => [name, guarded(name)]))
    }

    async function request(options) {
        const controller = new AbortController()
        const abort = () => controller.abort()
        onAbort(options.signal, abort)
        endings.add(abort)
        const reply = await (life.isDead
            ? never
            : unlessDead(device.http.request({ ...options, signal: controller.signal })))
        return { ...reply, read: (onBytes) => unlessDead(reply.read(onBytes)) }
    }

    function after(ms, run) {
        if (life.isDead) {
            return () => {}
        }
        const cancel = device.clock.after(ms, () => endings.delete(cancel) && run())
        endings.add(cancel)
        return cancel
    }

    const guardedParts = ['files', 'store', 'secrets', 'crypto', 'background'].map((name) => [name, guard(device[name])])
    life.device = { ...device, ...Object.fromEntries(guardedParts), http: { request }, clock: { ...device.clock, after } }
    return life
}
