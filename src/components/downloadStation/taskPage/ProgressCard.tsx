import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/common/AppText'
import GroupCard from '@/components/common/GroupCard'
import ProgressTrack from '@/components/common/ProgressTrack'
import { STATUS_TONES } from '@/components/downloadStation/tones'
import { useLocale } from '@/context/useLocale'
import { describeDate } from '@/lib/dates'
import {
  describeAmount,
  describePercent,
  describeRatio,
  fractionDone,
} from '@/lib/downloadStation/describeTask'
import { describeSize, describeSpeed } from '@/lib/format'
import type { DetailedTask } from '@/types/downloadStation'

interface Props {
  task: DetailedTask
}

const FIGURE_WIDTH = 120

export default function ProgressCard({ task }: Props) {
  const locale = useLocale()
  const { fontScale } = useWindowDimensions()
  const isTorrent = task.type === 'bt'
  const dateOf = (time: number) => time > 0 && describeDate(time, locale)
  const figures = [
    { label: 'Download', value: task.status !== 'finished' && describeSpeed(task.speed) },
    {
      label: 'Upload',
      value: isTorrent && task.status !== 'finished' && describeSpeed(task.uploadSpeed),
    },
    { label: 'Ratio', value: isTorrent && describeRatio(task) },
    { label: 'Uploaded', value: isTorrent && describeSize(task.uploaded) },
    { label: 'Added', value: dateOf(task.createdAt) },
    { label: 'Started', value: dateOf(task.startedAt) },
    { label: 'Completed', value: dateOf(task.completedAt) },
  ].filter(({ value }) => value)

  return (
    <GroupCard>
      <View style={styles.amount}>
        <AppText variant="label">{describeAmount(task)}</AppText>
        <AppText variant="section">{describePercent(task)}</AppText>
      </View>
      <ProgressTrack
        label="Downloaded"
        fraction={fractionDone(task)}
        tone={STATUS_TONES[task.status]}
        height={6}
      />
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}
          >
            <AppText variant="detail" tone="inkSoft">
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
      </View>
    </GroupCard>
  )
}

const styles = StyleSheet.create({
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  figure: { flexGrow: 1, width: '50%', gap: 1, paddingRight: 8 },
})
