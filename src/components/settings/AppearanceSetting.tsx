import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import SegmentedControl from '@/components/common/SegmentedControl'
import { useCore } from '@/context/useCore'
import { usePrefs } from '@/context/usePrefs'
import type { AppearanceChoice } from '@/types/prefs'

const CHOICES: { value: AppearanceChoice; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

export default function AppearanceSetting() {
  const { prefs } = useCore()
  const chosen = usePrefs(({ appearance }) => appearance)
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="section">
        Appearance
      </AppText>
      <SegmentedControl
        label="Appearance"
        choices={CHOICES}
        value={chosen}
        onChange={(appearance) => prefs.set({ appearance })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 8 },
})
