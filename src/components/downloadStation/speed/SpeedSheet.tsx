import { StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import ErrorText from '@/components/common/ErrorText'
import SettingRow from '@/components/common/SettingRow'
import { useTaskCommands } from '@/components/downloadStation/useTaskCommands'
import { useServer } from '@/context/useServers'
import { useSheets } from '@/context/useSheets'
import { describeLimits } from '@/lib/downloadStation/speedLimits'
import { canPause } from '@/lib/downloadStation/taskRules'
import { describeError } from '@/lib/errors'
import { describeCount } from '@/lib/format'
import { useSpeedLimits } from '@/queries/useSpeedLimits'
import type { ServerTask } from '@/types/downloadStation'

import SpeedLimitSheet from './SpeedLimitSheet'

interface Props {
  serverIds: string[]
  tasks: ServerTask[]
  onClose: () => void
}

export default function SpeedSheet({ serverIds, tasks, onClose }: Props) {
  const { change } = useTaskCommands()
  const running = tasks.filter(canPause)
  const paused = tasks.filter(({ status }) => status === 'paused')

  function changeAll(action: 'pause' | 'resume', chosen: ServerTask[]): void {
    onClose()
    void change(action, chosen)
  }

  return (
    <BottomSheet title="Speed" onDismiss={onClose}>
      <SettingRow
        glyph="pause"
        label="Pause all"
        isImmediate
        hint={describeCount(running.length, 'running task')}
        disabled={running.length === 0}
        onPress={() => changeAll('pause', running)}
      />
      <SettingRow
        glyph="play"
        label="Resume all"
        isImmediate
        hint={describeCount(paused.length, 'paused task')}
        disabled={paused.length === 0}
        onPress={() => changeAll('resume', paused)}
      />
      {serverIds.map((serverId) => (
        <LimitRow
          key={serverId}
          serverId={serverId}
          namesServer={serverIds.length > 1}
          onOpen={onClose}
        />
      ))}
    </BottomSheet>
  )
}

interface LimitRowProps {
  serverId: string
  namesServer: boolean
  onOpen: () => void
}

/** DSM accepts an ordinary account's limit and ignores it, so only a manager gets this row. */
function LimitRow({ serverId, namesServer, onOpen }: LimitRowProps) {
  const sheets = useSheets()
  const server = useServer(serverId)
  const { data: limits, error } = useSpeedLimits(serverId)
  const title = namesServer ? `Speed limit on ${server?.name}` : 'Speed limit'
  if (error) return <ErrorText message={`${title}: ${describeError(error)}`} />
  if (!limits) {
    return (
      <AppText variant="hint" tone="inkSoft" style={styles.note}>
        {limits === null
          ? `Only an administrator can set a speed limit on ${server?.name}.`
          : 'Reading the speed limit…'}
      </AppText>
    )
  }

  const openForm = () => {
    onOpen()
    void sheets.open((close) => (
      <SpeedLimitSheet title={title} serverId={serverId} limits={limits} onClose={close} />
    ))
  }
  return <SettingRow glyph="speed" label={title} hint={describeLimits(limits)} onPress={openForm} />
}

const styles = StyleSheet.create({
  // As tall as the row that replaces it, so that Pause all does not move under the finger.
  note: { minHeight: 48, paddingTop: 14 },
})
