import { useIsLayerVisible } from './layer.js'
import { useBackButton } from './use-back-button.js'

/** Handles Android's back button while its layer is visible. As a component, it spares its parent a render when that changes. */
export function BackButtonHandler({ onBack }) {
    useBackButton(useIsLayerVisible() && onBack)
    return null
}
