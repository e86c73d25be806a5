import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Buttons, IconButton } from '../../comp/button.js'
import { Icon } from '../../comp/icon.js'
import { Column, layout, Row } from '../../comp/layout.js'
import { ListItem } from '../../comp/list.js'
import { ProgressBar } from '../../comp/progress-bar.js'
import { checkboxIcon } from '../../comp/rows.js'
import { Caption, Text } from '../../comp/text.js'
import { isHeldBySchedule } from '../../download/task.js'
import { color, space } from '../../theme.js'
import { LabelChip } from '../shared/labels.js'
import { useTask } from '../shared/use-core.js'
import { NextRun } from './next-run.js'
import {
    describeSize,
    describeStatus,
    describeTrouble,
    fractionOf,
    iconOf,
    isStorageProblem,
    toneOf,
} from './task-status.js'
import { useTaskActions } from './use-task-actions.js'

/** `isSelected` is undefined unless several are being selected. */
export const TaskRow = memo(function TaskRow({ id, isSelected, onPress, onLongPress }) {
    const { t } = useTranslation()
    const task = useTask(id)
    const actions = useTaskActions()
    if (!task) {
        return null
    }
    const isSelecting = isSelected !== undefined
    const hasFailed = task.state === 'failed'
    const main = !isSelecting && actions.main(task)
    const trouble = describeTrouble(task)
    const isSingleConnection = task.state === 'running' && task.notes.includes('one-connection')

    return (
        <ListItem
            {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
            end={
                main &&
                !hasFailed && <IconButton icon={main.icon} label={`${main.title} ${task.fileName}`} onPress={main.onPress} />
            }
            below={main && hasFailed && <Buttons items={[main, !isStorageProblem(task.error) && actions.renew(task)]} />}
            onPress={() => onPress(task)}
            onLongPress={() => onLongPress(task)}
        >
            <View style={[layout.centered, styles.tile]}>
                <Icon name={isSelecting ? checkboxIcon(isSelected) : iconOf(task.fileName)} tone="accent" />
            </View>
            <Column gap={6} style={layout.fill}>
                <Row isSpread>
                    <Text isStrong lines={1}>
                        {task.fileName}
                    </Text>
                    {task.labelId ? <LabelChip id={task.labelId} /> : null}
                </Row>
                <ProgressBar fraction={task.step?.fraction ?? fractionOf(task)} tone={toneOf(task)} />
                <Row isSpread gap={0} style={styles.facts}>
                    <Caption isTabular>{describeSize(task)}</Caption>
                    <Caption isTabular tone={toneOf(task) === 'bad' ? 'bad' : 'dim'}>
                        {describeStatus(task)}
                    </Caption>
                </Row>
                {isSingleConnection ? <Caption>{t('note.one-connection.0')}</Caption> : null}
                {isHeldBySchedule(task) ? <NextRun task={task} /> : null}
                {trouble ? <Caption tone={hasFailed ? 'bad' : 'dim'}>{trouble}</Caption> : null}
            </Column>
        </ListItem>
    )
})

const styles = StyleSheet.create({
    tile: { width: 40, height: 40, borderRadius: space.radius, backgroundColor: color.raised },
    facts: { flexWrap: 'wrap', columnGap: space.gap },
})
