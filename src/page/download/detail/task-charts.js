import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AreaGraph } from '../../../comp/area-graph.js'
import { Card, Column, layout, Row } from '../../../comp/layout.js'
import { ProgressBar } from '../../../comp/progress-bar.js'
import { Caption, Text } from '../../../comp/text.js'
import { chunksOf } from '../../../download/progress.js'
import { formatDuration, joinFacts } from '../../../locale/format.js'
import { formatBytes, formatSpeed } from '../../../locale/size.js'
import { space } from '../../../theme.js'
import { describeSize, describeStatus, fractionOf, toneOf } from '../task-status.js'

const CHUNK_TONES = { done: 'good', running: 'accent', pending: 'dim', failed: 'bad' }

export function Headline({ task }) {
    const { t } = useTranslation()
    const fraction = fractionOf(task)
    const tone = toneOf(task)
    const isFlowing = task.state === 'running' && task.speed > 0 && !task.step && !task.retry
    const timeLeft = isFlowing && task.etaSeconds !== null && t('task.timeLeft', { time: formatDuration(task.etaSeconds) })
    return (
        <Column gap={6}>
            <Row isSpread style={styles.headline}>
                <Text size="display" tone={tone} isTabular style={layout.rigid}>
                    {fraction === null ? formatBytes(task.downloadedBytes) : Math.floor(fraction * 100)}
                    {fraction === null ? null : (
                        <Text isStrong tone={tone}>
                            %
                        </Text>
                    )}
                </Text>
                <Column gap={0} style={styles.facts}>
                    <Caption tone="text">{isFlowing ? t('state.running') : describeStatus(task)}</Caption>
                    <Caption isTabular>{joinFacts(describeSize(task), timeLeft)}</Caption>
                </Column>
            </Row>
            <ProgressBar label={t('task.progress')} fraction={fraction} tone={tone} height={12} />
        </Column>
    )
}

export function SpeedCard({ task: { speed = 0, history = [] } }) {
    const { t } = useTranslation()
    return (
        <Card>
            <Row isSpread>
                <Caption>{t('task.speedGraph')}</Caption>
                <Text isStrong isTabular>
                    {formatSpeed(speed)}
                </Text>
            </Row>
            <AreaGraph label={t('task.speedGraph')} values={[...history, speed]} />
        </Card>
    )
}

export function ChunkCard({ task }) {
    const { t } = useTranslation()
    const chunks = chunksOf(task)
    const { segments } = task
    if (chunks.length === 0 && !segments) {
        return null
    }
    return (
        <Card>
            <Row isSpread>
                <Caption isTabular>
                    {segments
                        ? t('task.segments', { done: segments.doneCount, total: segments.count })
                        : t('task.chunks', { count: chunks.length })}
                </Caption>
                {task.connections > 0 ? (
                    <Caption isTabular>{t('task.connections', { count: task.connections })}</Caption>
                ) : null}
            </Row>
            {segments ? <ProgressBar fraction={segments.doneCount / segments.count} tone={toneOf(task)} /> : null}
            <Row isSpread gap={space.tight} style={styles.chunks}>
                {chunks.map(({ index, startByte, endByte, doneBytes, state }) => (
                    <Row key={index} gap={space.tight} style={{ width: chunks.length > 1 ? '47%' : '100%' }}>
                        <Caption isTabular style={styles.number}>
                            {index + 1}
                        </Caption>
                        <ProgressBar
                            label={t('task.chunk', { number: index + 1 })}
                            fraction={state === 'done' ? 1 : doneBytes / (endByte - startByte + 1)}
                            tone={CHUNK_TONES[state]}
                            style={layout.fill}
                        />
                    </Row>
                ))}
            </Row>
        </Card>
    )
}

const styles = StyleSheet.create({
    headline: { alignItems: 'flex-end' },
    facts: { alignItems: 'flex-end', flexShrink: 1 },
    chunks: { flexWrap: 'wrap' },
    number: { minWidth: 17 },
})
