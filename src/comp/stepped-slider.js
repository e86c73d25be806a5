import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { color, space } from '../theme.js'
import { IconButton } from './button.js'
import { layout, Row } from './layout.js'
import { ProgressBar } from './progress-bar.js'

/** The system's track is thin and cannot be styled, so it is hidden and ours is drawn behind the thumb. */
export function SteppedSlider({ label, value, min, max, onChange }) {
    const { t } = useTranslation()
    return (
        <Row gap={0} style={styles.row}>
            <IconButton
                icon="minus"
                label={t('common.decrease', { label })}
                isDisabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <View style={[layout.fill, styles.lane]}>
                <ProgressBar fraction={(value - min) / (max - min)} height={12} style={styles.track} />
                <Slider
                    aria-label={label}
                    aria-valuemin={min}
                    aria-valuemax={max}
                    aria-valuenow={value}
                    accessibilityLabel={label}
                    value={value}
                    minimumValue={min}
                    maximumValue={max}
                    step={1}
                    tapToSeek
                    thumbSize={24}
                    minimumTrackTintColor="transparent"
                    maximumTrackTintColor="transparent"
                    thumbTintColor={color.accent}
                    style={styles.slider}
                    onValueChange={(next) => onChange(Math.round(next))}
                />
            </View>
            <IconButton
                icon="plus"
                label={t('common.increase', { label })}
                isDisabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    row: { marginHorizontal: -space.inset, marginVertical: -space.gap },
    lane: { justifyContent: 'center' },
    track: { position: 'absolute', left: space.gap, right: space.gap },
    slider: { height: space.touch },
})
