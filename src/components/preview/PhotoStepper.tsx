import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import GlyphButton from '@/components/common/GlyphButton'
import { describeNumber } from '@/lib/format'

interface Props {
  index: number
  count: number
  /** False while the folder has further pages, which may hold more photos. */
  isCountFinal: boolean
  onStep: (index: number) => void
}

/** Says which photo shows, and moves on for those who cannot swipe. */
export default function PhotoStepper({ index, count, isCountFinal, onStep }: Props) {
  const position = describeNumber(index + 1)
  return (
    <View style={styles.stepper}>
      <GlyphButton
        glyph="back"
        label="Previous photo"
        tone="ink"
        isRepeatable
        disabled={index === 0}
        onPress={() => onStep(index - 1)}
      />
      <AppText variant="label" style={styles.position}>
        {isCountFinal ? `${position} of ${describeNumber(count)}` : `Photo ${position}`}
      </AppText>
      <GlyphButton
        glyph="chevronRight"
        label="Next photo"
        tone="ink"
        isRepeatable
        disabled={index === count - 1}
        onPress={() => onStep(index + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  position: { minWidth: 120, textAlign: 'center', fontVariant: ['tabular-nums'] },
})
