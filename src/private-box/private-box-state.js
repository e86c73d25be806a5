import { proxy } from 'valtio/vanilla'

export const createPrivateBoxState = () =>
    proxy({ isLoaded: false, hasPin: false, isUnlocked: false, biometricEnabled: false, lockedSeconds: 0 })
