import { subscribeKey } from 'valtio/vanilla/utils'
import { SECOND_MS } from '../constant.js'
import { Failure } from '../failure.js'
import { t } from '../locale/index.js'
import { BOX_FOLDER } from '../storage/places.js'
import { createCleanUps, repeatEvery } from '../util/repeat.js'
import { createGateActions } from './gate-actions.js'
import { createMoveActions } from './move-actions.js'
import { createPrivateBoxState } from './private-box-state.js'

export function createPrivateBox(core, { isFirstRun }) {
    const { biometrics, clock, files, lifecycle, screen } = core.device
    const state = createPrivateBoxState()
    const { countDown, forgetPin, ...gate } = createGateActions(core.device, state)
    const { recover, ...moves } = createMoveActions(core, gate)
    const cleanUps = createCleanUps()

    /** The app switcher takes its screenshot as the app leaves, so the screen stays protected until the app is back. */
    async function updateScreenProtection() {
        if ((await lifecycle.read()) === 'foreground') {
            await screen.setSecret(state.isUnlocked).catch(() => {})
        }
    }

    return {
        state,
        ...gate,
        ...moves,

        /** The way out of a forgotten PIN, behind the phone's own lock. Gives whether the box was erased. */
        async erase() {
            const answer = await biometrics.confirm({ prompt: t('box.erasePrompt'), allowPasscode: true })
            if (answer === 'unavailable') {
                throw new Failure('no-screen-lock')
            }
            if (answer === 'confirmed') {
                await core.download.remove(
                    core.download
                        .list()
                        .filter(({ isPrivate }) => isPrivate)
                        .map(({ id }) => id),
                )
                await files.remove(BOX_FOLDER)
                // Without a PIN anyone can set a new one, so no private task record may outlast it.
                await core.save()
                await forgetPin()
                gate.lock()
            }
            return answer === 'confirmed'
        },

        async start() {
            // On iOS the secure store outlives an uninstall, which the box does not. A failure shows when the box is opened.
            await (isFirstRun && !(await files.exists(BOX_FOLDER)) ? forgetPin() : gate.load()).catch(() => {})
            await recover().catch(() => {})
            cleanUps.add(
                lifecycle.subscribe((stage) => (stage === 'background' ? gate.lock() : updateScreenProtection())),
                subscribeKey(state, 'isUnlocked', updateScreenProtection),
                repeatEvery(clock, SECOND_MS, () => countDown().catch(() => {})),
            )
        },
        stop: cleanUps.run,
    }
}
