import { t } from '../../locale/index.js'

const nameQuality = ({ height, bandwidth }) =>
    height ? `${height}p` : t('media.bitrate', { rate: Math.round(bandwidth / 1000) })

export const qualityOptions = (qualities) => qualities.map((quality) => ({ value: quality.id, title: nameQuality(quality) }))
