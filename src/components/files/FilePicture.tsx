import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import Glyph from '@/components/common/Glyph'
import { fileKindOf } from '@/lib/files/fileKinds'
import { isShareRecycleBin } from '@/lib/files/recycleBin'
import { useThumbnail } from '@/queries/useThumbnail'
import type { FileEntry } from '@/types/files'

import FileGlyph from './FileGlyph'

interface Props {
  serverId: string
  entry: FileEntry
  glyphSize: number
  style: StyleProp<ViewStyle>
}

/** An entry's thumbnail where the NAS has one, and otherwise the icon of its kind. */
export default function FilePicture({ serverId, entry, glyphSize, style }: Props) {
  const kind = fileKindOf(entry)
  const glyph = isShareRecycleBin(entry.path) ? (
    <Glyph name="delete" size={glyphSize} tone="inkSoft" />
  ) : (
    <FileGlyph kind={kind} size={glyphSize} />
  )
  const mayHaveThumbnail = kind === 'image' || kind === 'video'
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {mayHaveThumbnail ? <Thumbnail serverId={serverId} entry={entry} fallback={glyph} /> : glyph}
    </View>
  )
}

interface ThumbnailProps {
  serverId: string
  entry: FileEntry
  fallback: ReactNode
}

function Thumbnail({ serverId, entry, fallback }: ThumbnailProps) {
  const { uri, discard } = useThumbnail(serverId, entry)
  if (!uri) return fallback
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      onError={discard}
      style={StyleSheet.absoluteFill}
    />
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
