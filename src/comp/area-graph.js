import { View } from 'react-native'
import Svg, { Polygon, Polyline } from 'react-native-svg'
import { color, space } from '../theme.js'

const HEIGHT = 72
const FEWEST_STEPS = 10

export function AreaGraph({ values, label }) {
    const top = Math.max(1, ...values) * 1.1
    const line = values.map((value, index) => `${index},${(HEIGHT - 1) * (1 - value / top)}`).join(' ')
    const lastStep = Math.max(0, values.length - 1)
    return (
        <View accessible role="img" aria-label={label}>
            <Svg
                width="100%"
                height={HEIGHT}
                viewBox={`0 0 ${Math.max(FEWEST_STEPS, lastStep)} ${HEIGHT}`}
                preserveAspectRatio="none"
            >
                <Polygon points={`0,${HEIGHT} ${line} ${lastStep},${HEIGHT}`} fill={color.accent} fillOpacity={0.22} />
                <Polyline
                    points={line}
                    fill="none"
                    stroke={color.accent}
                    strokeWidth={space.rule}
                    vectorEffect="non-scaling-stroke"
                />
            </Svg>
        </View>
    )
}
