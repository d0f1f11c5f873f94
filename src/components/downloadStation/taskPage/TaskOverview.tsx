import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useCopyText } from '@/components/common/useCopyText'
import { useDialogs } from '@/components/common/useDialogs'
import { useShowDestination } from '@/components/downloadStation/useShowDestination'
import { titleOf } from '@/lib/downloadStation/describeTask'
import { isComplete } from '@/lib/downloadStation/taskRules'
import type { DetailedServerTask } from '@/types/downloadStation'

import DiagnosisCard from './DiagnosisCard'
import ProgressCard from './ProgressCard'
import { useRemedies } from './useRemedies'

interface Props {
  task: DetailedServerTask
}

export default function TaskOverview({ task }: Props) {
  const copyText = useCopyText()
  const { showMenu } = useDialogs()
  const remedies = useRemedies(task)
  const showDestination = useShowDestination()
  const isSaved = isComplete(task) || task.status === 'finishing'
  // The task of an uploaded torrent has a plain name in place of a link.
  const hasLink = /^\w+:\S/.test(task.uri)

  const showInFiles = () => showDestination(task)
  const copyLink = () => copyText(task.uri, 'Link copied')

  function openDestinationMenu(): void {
    showMenu({
      title: task.destination,
      actions: [
        { glyph: 'folderOpen', label: 'Show in Files', onPress: showInFiles },
        {
          glyph: 'edit',
          label: 'Choose another folder…',
          onPress: () => remedies.apply('changeDestination'),
        },
      ],
    })
  }

  return (
    <View style={styles.overview}>
      <AppText role="heading" variant="header" selectable numberOfLines={5}>
        {titleOf(task)}
      </AppText>
      <DiagnosisCard task={task} remedies={remedies} />
      <ProgressCard task={task} />
      <GroupCard style={styles.rows}>
        <SettingRow
          glyph="folder"
          label={isSaved ? 'Show in Files' : 'Destination'}
          hint={task.destination}
          onPress={isSaved ? showInFiles : openDestinationMenu}
        />
        {hasLink && <SettingRow glyph="link" label="Copy link" isImmediate onPress={copyLink} />}
      </GroupCard>
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
  rows: { gap: 0, paddingVertical: 6 },
})
