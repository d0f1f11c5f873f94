import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import GlyphButton from '@/components/common/GlyphButton'
import { useFileDownloads } from '@/components/transfers/useFileDownloads'
import { useRootNavigation } from '@/context/useRootNavigation'
import { describeEntry } from '@/lib/files/describeEntry'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  entry: FileEntry
  /** Buttons that come before Download. */
  children?: ReactNode
}

/** The top of the player and of a preview: Close, the file's name, and Download. */
export default function ViewerBar({ serverId, entry, children }: Props) {
  const navigation = useRootNavigation()
  const { download } = useFileDownloads(serverId)
  return (
    <View style={styles.bar}>
      <GlyphButton glyph="close" label="Close" tone="ink" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        <AppText role="heading" variant="action" numberOfLines={1} ellipsizeMode="middle">
          {entry.name}
        </AppText>
        <AppText variant="detail" tone="inkSoft" numberOfLines={1}>
          {describeEntry(entry)}
        </AppText>
      </View>
      {children}
      <GlyphButton
        glyph="download"
        label={`Download ${entry.name}`}
        tone="ink"
        onPress={() => download([entry])}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, padding: 4 },
})
