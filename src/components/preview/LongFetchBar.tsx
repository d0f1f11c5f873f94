import { StyleSheet, View } from 'react-native'

import { useHasElapsed } from '@/components/common/useHasElapsed'
import { useRootNavigation } from '@/context/useRootNavigation'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'

import FetchProgress from './FetchProgress'

const LONG_FETCH_MS = 600

interface Props {
  source: FileSource
  entry: FileEntry
}

/** Appears once a viewer has waited a while for its file. Cancel closes the viewer. */
export default function LongFetchBar({ source, entry }: Props) {
  const navigation = useRootNavigation()
  const isLong = useHasElapsed(LONG_FETCH_MS)

  return (
    <View style={isLong ? styles.bar : styles.hidden}>
      <FetchProgress source={source} entry={entry} onCancel={() => navigation.goBack()} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...READABLE_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 8 },
  hidden: { display: 'none' },
})
