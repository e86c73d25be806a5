import { MINUTE_MS, PIN_DIGITS, SECOND_MS } from '../constant.js'
import { Failure } from '../failure.js'
import { t } from '../locale/index.js'
import { sleep } from '../util/abort.js'
import { createTurns } from '../util/turns.js'

const CONFIG_KEY = 'private-box'
const ALLOWED_TRIES = 5
const LOCKOUT_MS = 5 * MINUTE_MS
const LOCKOUT_SAVE_MS = 10 * SECOND_MS
const FOREGROUND_TIMEOUT_MS = SECOND_MS
const FOREGROUND_POLL_MS = 50
const NO_LOCKOUT = { failedAttempts: 0, lockedUntil: null, lockoutLeftMs: 0 }

function checkPin(pin, repeatedPin) {
    if (pin !== repeatedPin) {
        throw new Failure('pin-differs')
    }
    if (!new RegExp(`^\\d{${PIN_DIGITS.min},${PIN_DIGITS.max}}$`).test(pin)) {
        throw new Failure('pin-format', PIN_DIGITS)
    }
}

/** The PIN, biometrics and the lockout. The lockout runs on the elapsed clock, so setting the date does not shorten it. */
export function createGateActions({ secrets, crypto, clock, biometrics, lifecycle, screen }, state) {
    const inTurn = createTurns()
    let config = null
    let lockoutEndsAt = 0
    let lockCount = 0

    const lockoutLeftMs = () => Math.max(0, lockoutEndsAt - clock.elapsed())
    const hashPin = (salt, pin) => crypto.hashText(`${salt}:${pin}`)

    function adopt(next) {
        config = next
        lockoutEndsAt = clock.elapsed() + (next?.lockoutLeftMs ?? 0)
        Object.assign(state, { isLoaded: true, hasPin: next !== null, biometricEnabled: Boolean(next?.biometricEnabled) })
    }

    function showLockout() {
        state.lockedSeconds = Math.ceil(lockoutLeftMs() / SECOND_MS)
    }

    async function store(changes) {
        const next = { ...config, ...changes }
        await secrets.set(CONFIG_KEY, JSON.stringify(next))
        adopt(next)
    }

    async function load() {
        if (!state.isLoaded) {
            adopt(JSON.parse(await secrets.get(CONFIG_KEY)))
            showLockout()
        }
    }

    const withConfig = (job) => inTurn(() => load().then(job).finally(showLockout))

    function refuseIfLockedOut() {
        if (lockoutLeftMs() > 0) {
            throw new Failure('box-locked-out')
        }
    }

    function requireUnlocked() {
        if (!state.isUnlocked) {
            throw new Failure('box-locked')
        }
    }

    const isInForeground = async () => (await lifecycle.read()) === 'foreground'

    /** Some Android phones report the background during the biometric prompt, and the foreground only after its result. */
    async function waitForForeground() {
        const deadline = clock.elapsed() + FOREGROUND_TIMEOUT_MS
        while (clock.elapsed() <= deadline) {
            if (await isInForeground()) {
                return true
            }
            await sleep(clock, FOREGROUND_POLL_MS)
        }
        return false
    }

    /** Stays locked if the app is in the background, or if `lock` was called since `lockCount` was `initialLockCount`. */
    async function openBox(initialLockCount) {
        if ((await isInForeground()) && initialLockCount === lockCount) {
            await screen.setSecret(true)
            state.isUnlocked = initialLockCount === lockCount
        }
    }

    /** The try is stored as wrong before it is judged, so killing the app gives no free guess. */
    async function judge(pin) {
        refuseIfLockedOut()
        const failedAttempts = (config.failedAttempts % ALLOWED_TRIES) + 1
        const left = ALLOWED_TRIES - failedAttempts
        const lockout = { lockedUntil: new Date(clock.now() + LOCKOUT_MS).toISOString(), lockoutLeftMs: LOCKOUT_MS }
        await store({ ...(left === 0 ? lockout : NO_LOCKOUT), failedAttempts })
        if ((await hashPin(config.salt, pin)) !== config.pinHash) {
            throw new Failure(['box-locked-out', 'pin-last-try'][left] ?? 'pin-wrong', { left })
        }
        await store(NO_LOCKOUT)
    }

    return {
        requireUnlocked,
        load: () => withConfig(() => {}),

        /** Sets the first PIN, or changes it while the box is open. */
        setPin: (pin, repeatedPin) =>
            withConfig(async () => {
                if (config) {
                    requireUnlocked()
                }
                checkPin(pin, repeatedPin)
                const initialLockCount = lockCount
                const salt = await crypto.randomHex(16)
                await store({
                    biometricEnabled: state.biometricEnabled,
                    ...NO_LOCKOUT,
                    salt,
                    pinHash: await hashPin(salt, pin),
                })
                await openBox(initialLockCount)
            }),

        unlock(pin) {
            const initialLockCount = lockCount
            return withConfig(() => judge(pin).then(() => openBox(initialLockCount)))
        },

        unlockWithBiometrics: () =>
            withConfig(async () => {
                refuseIfLockedOut()
                const prompt = t('box.biometricPrompt')
                if (
                    !config.biometricEnabled ||
                    (await biometrics.confirm({ prompt, allowPasscode: false })) !== 'confirmed'
                ) {
                    throw new Failure('biometric-refused')
                }
                await store(NO_LOCKOUT)
                if (await waitForForeground()) {
                    await openBox(lockCount)
                }
            }),

        setBiometrics: (biometricEnabled) =>
            withConfig(() => {
                requireUnlocked()
                return store({ biometricEnabled })
            }),

        lock() {
            lockCount++
            state.isUnlocked = false
        },

        forgetPin: () =>
            inTurn(() =>
                secrets
                    .remove(CONFIG_KEY)
                    .then(() => adopt(null))
                    .finally(showLockout),
            ),

        async countDown() {
            showLockout()
            const isDue = () =>
                config?.lockoutLeftMs > 0 &&
                (lockoutLeftMs() === 0 || config.lockoutLeftMs - lockoutLeftMs() >= LOCKOUT_SAVE_MS)
            if (isDue()) {
                await withConfig(
                    () => isDue() && store(lockoutLeftMs() === 0 ? NO_LOCKOUT : { lockoutLeftMs: lockoutLeftMs() }),
                )
            }
        },
    }
}
