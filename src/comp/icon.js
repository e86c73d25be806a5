import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js'
import { memo } from 'react'
import { color } from '../theme.js'

export const ICON_FONT = MaterialCommunityIcons.font

export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }) {
    return <MaterialCommunityIcons name={name} size={size} color={color[tone] ?? tone} aria-hidden />
})
