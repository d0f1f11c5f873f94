import { Fragment, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import FileName from '@/components/common/FileName'
import Glyph from '@/components/common/Glyph'
import Touchable from '@/components/common/Touchable'
import { shownNameOf } from '@/lib/files/describeEntry'
import { pathWithAncestors, ROOT } from '@/lib/files/paths'

interface Props {
  path: string
  onChoose: (path: string) => void
}

export default function PathBar({ path, onChoose }: Props) {
  const scroller = useRef<ScrollView>(null)
  const showLastStep = () => scroller.current?.scrollToEnd({ animated: false })
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={showLastStep}
      onContentSizeChange={showLastStep}
      contentContainerStyle={styles.trail}
    >
      {pathWithAncestors(path).map((step) => (
        <Fragment key={step}>
          {step !== ROOT && <Glyph name="chevronRight" size={14} tone="inkFaint" />}
          <Touchable
            role="link"
            aria-label={labelOf(step)}
            onPress={() => onChoose(step)}
            style={[styles.step, step !== ROOT && styles.folder]}
          >
            {step === ROOT && path !== ROOT ? (
              <Glyph name="disk" size={20} tone="accent" />
            ) : (
              <FileName variant="label" tone={step === path ? 'ink' : 'accent'}>
                {labelOf(step)}
              </FileName>
            )}
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  )
}

function labelOf(step: string): string {
  return step === ROOT ? 'Shared folders' : shownNameOf(step)
}

const styles = StyleSheet.create({
  trail: { alignItems: 'center', paddingHorizontal: 10 },
  step: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6 },
  folder: { maxWidth: 200 },
})
