import { StyleSheet, View } from 'react-native'

import CheckMark from '@/components/common/CheckMark'
import GlyphButton from '@/components/common/GlyphButton'
import LabelWithHint from '@/components/common/LabelWithHint'
import Touchable from '@/components/common/Touchable'
import { useDialogs } from '@/components/common/useDialogs'
import { describeAmount } from '@/lib/downloadStation/describeTask'
import { describeSize, joinDetails } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'
import type { FilePriority, TorrentFile } from '@/types/taskDetails'

interface Props {
  file: TorrentFile
  isChangeable: boolean
  onChange: (priority: FilePriority) => void
  /** Given once the file is on the NAS. */
  onOpen?: () => void
}

const PRIORITIES = [
  { priority: 'high', glyph: 'arrowUp', label: 'High priority' },
  { priority: 'normal', glyph: 'subtract', label: 'Normal priority' },
  { priority: 'low', glyph: 'arrowDown', label: 'Low priority' },
] as const

export default function TorrentFileRow({ file, isChangeable, onChange, onOpen }: Props) {
  const { showMenu } = useDialogs()
  const chosen = PRIORITIES.find(({ priority }) => priority === file.priority)
  const isWanted = chosen !== undefined
  const hint = isWanted
    ? joinDetails(describeAmount(file), file.priority !== 'normal' && chosen.label)
    : joinDetails(describeSize(file.size), 'Skipped')

  function openPriorityMenu(): void {
    const actions = PRIORITIES.map(({ priority, ...looks }) => ({
      ...looks,
      isChosen: priority === file.priority,
      onPress: () => onChange(priority),
    }))
    showMenu({ title: file.name, actions })
  }

  const label = <LabelWithHint label={file.name} hint={hint} />
  return (
    <View style={styles.row}>
      {isChangeable ? (
        <Touchable
          role="checkbox"
          aria-checked={isWanted}
          onPress={() => onChange(isWanted ? 'skip' : 'normal')}
          style={styles.file}
        >
          <CheckMark isChecked={isWanted} />
          {label}
        </Touchable>
      ) : (
        <View accessible style={styles.file}>
          {label}
        </View>
      )}
      {onOpen && (
        <GlyphButton glyph="openIn" label={`Open ${file.name}`} tone="accent" onPress={onOpen} />
      )}
      {!onOpen && isChangeable && isWanted && (
        <GlyphButton glyph="more" label={`Priority of ${file.name}`} onPress={openPriorityMenu} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingVertical: 10,
  },
})
