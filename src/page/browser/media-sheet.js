import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { isYouTube } from '../../browser/address.js'
import { listVideos, nameVideo } from '../../browser/media-actions.js'
import { Button } from '../../comp/button.js'
import { Choice } from '../../comp/choice.js'
import { Card, Column, layout, Row } from '../../comp/layout.js'
import { Hint } from '../../comp/notice.js'
import { Sheet } from '../../comp/sheet.js'
import { Caption, Text } from '../../comp/text.js'
import { splitName } from '../../file/names.js'
import { formatDuration, joinFacts } from '../../locale/format.js'
import { describeProblem } from '../../locale/index.js'
import { formatBytes } from '../../locale/size.js'
import { space } from '../../theme.js'
import { hostOf } from '../../util/url.js'
import { qualityOptions } from '../shared/qualities.js'
import { useCore } from '../shared/use-core.js'
import { useTab } from './use-tab.js'

function VideoCard({ video, name, onDownload }) {
    const { t } = useTranslation()
    const [qualityId, setQualityId] = useState(null)
    const { qualities = [], durationSeconds, sizeBytes, isStream, isProbing, problem } = video
    const quality = qualities.find(({ id }) => id === qualityId) ?? qualities[0]
    const hasChoice = qualities.length > 1

    const knownSize = sizeBytes
        ? formatBytes(sizeBytes)
        : quality?.estimatedBytes && t('media.about', { size: formatBytes(quality.estimatedBytes) })
    const facts = joinFacts(
        isStream ? t('media.stream') : splitName(name).extension.slice(1).toUpperCase(),
        durationSeconds && formatDuration(durationSeconds),
        knownSize || (isProbing ? t('add.checking') : t('task.unknownSize')),
    )
    const download = {
        title: t('common.download'),
        label: `${t('common.download')} ${name}`,
        onPress: () => onDownload(quality?.id),
    }

    return (
        <Card>
            <Row>
                <Column gap={space.rule} style={layout.fill}>
                    <Text isStrong lines={2}>
                        {name}
                    </Text>
                    <Caption>{facts}</Caption>
                    <Caption lines={1}>{hostOf(video.url)}</Caption>
                </Column>
                {hasChoice || problem?.code.startsWith('hls-') ? null : <Button {...download} />}
            </Row>
            {problem ? <Hint tone="accent">{describeProblem(problem).cause}</Hint> : null}
            {hasChoice ? (
                <Choice
                    label={t('media.quality')}
                    options={qualityOptions(qualities)}
                    value={quality.id}
                    onChange={setQualityId}
                />
            ) : null}
            {hasChoice ? <Button kind="main" icon="download" {...download} /> : null}
        </Card>
    )
}

/** Closes with the draft of the video that was chosen. */
export function MediaSheet({ tabId, close }) {
    const { t } = useTranslation()
    const { browser } = useCore()
    const tab = useTab(tabId)
    const videos = listVideos(tab.media)
    const emptyText = isYouTube(tab.url) ? t('media.youTube') : t('media.none')
    return (
        <Sheet title={t('media.title')} text={videos.length === 0 && emptyText} onClose={close}>
            {videos.map((video) => (
                <VideoCard
                    key={video.key}
                    video={video}
                    name={nameVideo(video, tab.title)}
                    onDownload={(quality) => close(browser.draftForVideo(tab, video, quality))}
                />
            ))}
        </Sheet>
    )
}
