import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import GlyphButton from '@/components/common/GlyphButton'
import { useSpaceAction } from '@/components/space/useSpaceAction'
import { useSheets } from '@/context/useSheets'
import type { ServerPath } from '@/types/files'

import PathBar from './PathBar'
import ViewSheet from './ViewSheet'

interface Props {
  folder: ServerPath
  onChoose: (path: string) => void
  style: StyleProp<ViewStyle>
}

/** The breadcrumbs, with the buttons for the folder as a whole. */
export default function FolderToolbar({ folder, onChoose, style }: Props) {
  const sheets = useSheets()
  const space = useSpaceAction(folder.serverId)(folder.path)
  return (
    <View style={[styles.toolbar, style]}>
      <PathBar path={folder.path} onChoose={onChoose} />
      <GlyphButton glyph={space.glyph} label={space.label} onPress={space.onPress} />
      <GlyphButton
        glyph="sort"
        label="View and sort"
        onPress={() => sheets.open((close) => <ViewSheet folder={folder} onClose={close} />)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
})
