import { StyleSheet, View } from 'react-native'
import { type StoreApi, useStore } from 'zustand'

import BottomSheet from '@/components/common/BottomSheet'
import Glyph from '@/components/common/Glyph'
import GlyphButton from '@/components/common/GlyphButton'
import LabelWithHint from '@/components/common/LabelWithHint'
import SegmentedControl from '@/components/common/SegmentedControl'
import SettingRow from '@/components/common/SettingRow'
import { useFolderEncoding } from '@/components/preview/useFolderEncoding'
import { useCore } from '@/context/useCore'
import { ENCODINGS } from '@/lib/preview/encodings'
import type { SourcePath } from '@/types/fileSource'
import type { PlaybackState } from '@/types/player'
import type { SubtitleSize } from '@/types/subtitles'

const DELAY_STEP_SECONDS = 0.25
const SIZES: { value: SubtitleSize; label: string }[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
]

interface Props {
  folder: SourcePath
  store: StoreApi<PlaybackState>
  onClose: () => void
}

export default function SubtitleSheet({ folder, store, onClose }: Props) {
  const { player } = useCore()
  const size = useStore(player.subtitleSize)
  const delay = useStore(store, ({ subtitleDelay }) => subtitleDelay)
  const { encoding, askForEncoding } = useFolderEncoding(folder)
  const shiftBy = (seconds: number) => store.setState({ subtitleDelay: delay + seconds })
  return (
    <BottomSheet title="Subtitles" onDismiss={onClose}>
      <View style={styles.delay}>
        <Glyph name="clock" size={22} tone="accent" />
        <LabelWithHint label="Delay" hint={describeDelay(delay)} />
        <GlyphButton
          glyph="subtract"
          label="Show earlier"
          tone="accent"
          isRepeatable
          onPress={() => shiftBy(-DELAY_STEP_SECONDS)}
        />
        <GlyphButton
          glyph="add"
          label="Show later"
          tone="accent"
          isRepeatable
          onPress={() => shiftBy(DELAY_STEP_SECONDS)}
        />
      </View>
      <SettingRow
        glyph="text"
        label="Encoding"
        hint={ENCODINGS[encoding].name}
        onPress={askForEncoding}
      />
      <SegmentedControl
        label="Size"
        choices={SIZES}
        value={size}
        onChange={player.setSubtitleSize}
      />
    </BottomSheet>
  )
}

function describeDelay(seconds: number): string {
  if (seconds === 0) return 'None'
  return `${Math.abs(seconds)} s ${seconds > 0 ? 'later' : 'earlier'}`
}

const styles = StyleSheet.create({
  delay: { flexDirection: 'row', alignItems: 'center', gap: 12 },
})
