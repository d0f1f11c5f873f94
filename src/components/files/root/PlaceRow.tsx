import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import FileName from '@/components/common/FileName'
import GlyphButton from '@/components/common/GlyphButton'
import Touchable from '@/components/common/Touchable'

interface Props {
  kind: 'favourite' | 'recent file'
  name: string
  path: string
  picture: ReactNode
  badge?: ReactNode
  onOpen: () => void
  onMore: () => void
}

export default function PlaceRow({ kind, name, path, picture, badge, onOpen, onMore }: Props) {
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.place}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.text}>
          <FileName variant="row">{name}</FileName>
          <AppText variant="detail" tone="inkFaint" numberOfLines={1} ellipsizeMode="middle">
            {path}
          </AppText>
        </View>
        <View>{badge}</View>
      </Touchable>
      <GlyphButton glyph="more" label={`More for ${kind} ${name}`} onPress={onMore} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 4 },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  picture: { width: 44, alignItems: 'center' },
  text: { flex: 1, gap: 1, paddingHorizontal: 12, paddingVertical: 6 },
})
