import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useThumbnail } from '@/queries/useThumbnail'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  entry: FileEntry
  fallback: ReactNode
}

export default function Thumbnail({ serverId, entry, fallback }: Props) {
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
