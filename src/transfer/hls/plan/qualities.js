const SOUND_CODEC = /^(mp4a|mp3|ac-[34]|ec-3|opus|flac|alac|dts)/i
const CONVERTIBLE_CODEC = /^(avc[13]|hvc1|hev1|av01|vp09|mp4a|mp3|ac-3|ec-3|opus|flac|wvtt|stpp)/i

export const ONLY_QUALITY = { id: 'only', height: null, bandwidth: null, averageBandwidth: null }

const isSoundOnly = ({ height, codecs }) => !height && codecs.length > 0 && codecs.every((codec) => SOUND_CODEC.test(codec))
const isConvertible = ({ codecs }) => codecs.every((codec) => CONVERTIBLE_CODEC.test(codec))

function preferring(variants, isWanted) {
    return variants.some(isWanted) ? variants.filter(isWanted) : variants
}

function idOf({ height, bandwidth }) {
    if (height) {
        return `${height}p`
    }
    return bandwidth ? `${bandwidth}bps` : ONLY_QUALITY.id
}

/** The richest variant of each height, best first. Variants that state no height are told apart by bandwidth. */
export function listQualities(variants) {
    const withPicture = preferring(variants, (variant) => !isSoundOnly(variant))
    return preferring(withPicture, isConvertible)
        .map((variant, order) => ({ ...variant, id: idOf(variant), order }))
        .sort((one, other) => other.height - one.height || other.bandwidth - one.bandwidth || one.order - other.order)
        .filter(({ id }, index, sorted) => id !== sorted[index - 1]?.id)
}

/** The playlist of the sound that a player would start with, or null when the sound is in the variant's own segments. */
export function findSoundUrl(variant, sounds) {
    const offered = sounds.filter(({ group }) => group === variant.soundGroup)
    const sound = offered.find(({ isDefault }) => isDefault) ?? offered.find(({ isAutomatic }) => isAutomatic) ?? offered[0]
    return sound?.url && sound.url !== variant.url ? sound.url : null
}

export function estimateBytes({ averageBandwidth, bandwidth }, durationSeconds) {
    return Math.round(((averageBandwidth ?? bandwidth) * durationSeconds) / 8) || null
}
