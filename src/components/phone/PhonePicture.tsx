import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import FileGlyph from '@/components/files/FileGlyph'
import { useCore } from '@/context/useCore'
import { fileKindOf } from '@/lib/files/fileKinds'
import { usePhoto } from '@/queries/usePreviews'
import type { FileEntry } from '@/types/files'

interface Props {
  entry: FileEntry
}

/** A photo is its own thumbnail. The icon lies under it, so it shows for one that cannot be drawn. */
export default function PhonePicture({ entry }: Props) {
  const kind = fileKindOf(entry)
  const { data: uri } = usePhoto(useCore().phoneFiles.source, entry, kind === 'image')
  return (
    <View aria-hidden style={styles.frame}>
      <FileGlyph kind={kind} size={28} />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="none"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: 8,
    overflow: 'hidden',
  },
})
