import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import ProgressTrack from '@/components/common/ProgressTrack'
import { useServer } from '@/context/useServers'
import {
  describeActivity,
  describeAmount,
  describePercent,
  fractionDone,
  STATUS_LABELS,
  titleOf,
} from '@/lib/downloadStation/describeTask'
import { joinDetails } from '@/lib/format'
import type { ServerTask } from '@/types/downloadStation'

import { STATUS_TONES } from './tones'

interface Props {
  task: ServerTask
  namesServer: boolean
}

export default function TaskSummary({ task, namesServer }: Props) {
  const server = useServer(namesServer ? task.serverId : null)
  const tone = STATUS_TONES[task.status]
  const activity = joinDetails(server?.name, describeActivity(task))

  return (
    <View style={styles.summary}>
      <AppText testID="task-title" variant="label" numberOfLines={2}>
        {titleOf(task)}
      </AppText>
      <ProgressTrack label="Downloaded" fraction={fractionDone(task)} tone={tone} height={6} />
      <View style={styles.figures}>
        <Badge label={STATUS_LABELS[task.status]} tone={tone} />
        <AppText variant="detail" tone="inkSoft" style={styles.amount}>
          {describeAmount(task)}
        </AppText>
        <AppText variant="badge">{describePercent(task)}</AppText>
      </View>
      {!!activity && (
        <AppText variant="detail" tone={task.status === 'error' ? 'error' : 'inkSoft'}>
          {activity}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 7 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  amount: { flexGrow: 1, flexBasis: 90 },
})
