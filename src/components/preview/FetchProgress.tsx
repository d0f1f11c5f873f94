import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import ProgressTrack from '@/components/common/ProgressTrack'
import { describeSize } from '@/lib/format'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'

interface Props {
  source: FileSource
  entry: FileEntry
  onCancel: () => void
}

export default function FetchProgress({ source, entry, onCancel }: Props) {
  const [bytesDone, setBytesDone] = useState(0)
  useEffect(() => source.onProgress(entry.path, setBytesDone), [source, entry.path])
  // The file may have grown since it was listed.
  const bytesTotal = Math.max(entry.size, bytesDone)

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ProgressTrack label={entry.name} fraction={bytesTotal > 0 ? bytesDone / bytesTotal : 0} />
        <AppText variant="detail" tone="inkSoft" style={styles.figures}>
          {`${describeSize(bytesDone)} of ${describeSize(bytesTotal)}`}
        </AppText>
      </View>
      <Button look="tinted" label="Cancel" onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  progress: { flex: 1, gap: 6 },
  figures: { fontVariant: ['tabular-nums'] },
})
